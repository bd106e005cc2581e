import {
	MAX_BUDGET_KRW,
	MIN_BUDGET_KRW,
	parseBudgetKrw,
} from "@hanjari/functions/domain/budget";
import { useFormik } from "formik";
import { useTranslation } from "react-i18next";
import { setBudgetKrw } from "../../../queries/budget";
import { formatKrw } from "../../../utils/formatters";
import AppText from "../../common/AppText";
import Button from "../../common/Button";
import Chip from "../../common/Chip";
import FormField from "../../common/FormField";
import Row from "../../common/Row";
import Sheet from "../../common/Sheet";

const PRESETS_KRW = [30_000, 50_000, 80_000];

const BudgetSheet = ({ budgetKrw, onClose }) => {
	const { t } = useTranslation();

	const saveBudget = (amountKrw) => {
		setBudgetKrw(amountKrw);
		onClose();
	};

	const invalidMessage = t("budget.invalid", {
		min: formatKrw(MIN_BUDGET_KRW),
		max: formatKrw(MAX_BUDGET_KRW),
	});
	const form = useFormik({
		initialValues: { amount: String(budgetKrw ?? "") },
		validate: ({ amount }) =>
			parseBudgetKrw(amount) ? {} : { amount: invalidMessage },
		onSubmit: ({ amount }) => saveBudget(parseBudgetKrw(amount)),
	});

	const footer = (
		<>
			<Button label={t("common.save")} onPress={form.submitForm} />
			{budgetKrw !== null && (
				<Button
					label={t("budget.remove")}
					variant="text"
					onPress={() => saveBudget(null)}
				/>
			)}
		</>
	);

	return (
		<Sheet title={t("budget.title")} footer={footer} onClose={onClose}>
			<AppText color="onSurfaceVariant">{t("budget.message")}</AppText>
			<FormField
				form={form}
				name="amount"
				label={t("budget.amount")}
				inputMode="numeric"
			/>
			<Row gap="sm" isWrapping>
				{PRESETS_KRW.map((presetKrw) => (
					<Chip
						key={presetKrw}
						label={formatKrw(presetKrw)}
						isSelected={presetKrw === parseBudgetKrw(form.values.amount)}
						onPress={() => form.setFieldValue("amount", String(presetKrw))}
					/>
				))}
			</Row>
		</Sheet>
	);
};

export default BudgetSheet;

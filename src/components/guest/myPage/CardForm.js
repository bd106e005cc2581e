import { listInvalidCardFields } from "@hanjari/functions/domain/cards";
import { omit } from "es-toolkit";
import { useFormik } from "formik";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useCreditCardForm } from "react-native-credit-card-input";
import { useNow } from "../../../queries/clock";
import { useRegisterCard } from "../../../queries/paymentMethods";
import { showSuccessToast } from "../../../utils/toast";
import Button from "../../common/Button";
import DiscardGuard from "../../common/DiscardGuard";
import ErrorNotice from "../../common/ErrorNotice";
import FormContent from "../../common/FormContent";
import FormField from "../../common/FormField";
import Row from "../../common/Row";
import Stack from "../../common/Stack";
import { useExitAfterSave } from "../../common/useExitAfterSave";
import IconCaption from "../IconCaption";

/** Registers a card, then returns to the previous screen. */
const CardForm = ({ header }) => {
	const { t } = useTranslation();
	const now = useNow();
	const registration = useRegisterCard({
		onSuccess: () => showSuccessToast(t("cards.added")),
	});

	useExitAfterSave(registration.isSuccess);

	const form = useFormik({
		initialValues: { number: "", expiry: "", cvc: "" },
		validate: (values) =>
			Object.fromEntries(
				listInvalidCardFields(values, now).map((name) => [
					name,
					t(`cards.invalid.${name}`),
				]),
			),
		onSubmit: (values) => registration.mutate(values),
	});
	// The library only formats: its own validation refuses Korean domestic numbers.
	const { onChangeValue } = useCreditCardForm(({ values }) =>
		form.setValues(omit(values, ["type"])),
	);

	const renderField = (name, inputProps) => (
		<FormField
			form={form}
			name={name}
			label={t(`cards.fields.${name}`)}
			placeholder={t(`cards.placeholders.${name}`)}
			inputMode="numeric"
			onChangeText={(text) => onChangeValue(name, text)}
			{...inputProps}
		/>
	);

	const footer = (
		<>
			<ErrorNotice error={registration.error} />
			<Button
				label={t("cards.submit")}
				isLoading={registration.isPending || registration.isSuccess}
				onPress={form.submitForm}
			/>
		</>
	);

	return (
		<FormContent footer={footer}>
			{header}
			{renderField("number", { autoComplete: "cc-number" })}
			<Row gap="md" style={styles.shortFields}>
				<Stack isFlexible>
					{renderField("expiry", { autoComplete: "cc-exp" })}
				</Stack>
				<Stack isFlexible>
					{renderField("cvc", {
						autoComplete: "cc-csc",
						secureTextEntry: true,
					})}
				</Stack>
			</Row>
			<IconCaption icon="lock-closed-outline" text={t("cards.privacy")} />
			<DiscardGuard hasUnsavedInput={form.dirty && !registration.isSuccess} />
		</FormContent>
	);
};

const styles = StyleSheet.create({
	shortFields: { alignItems: "flex-start" },
});

export default CardForm;

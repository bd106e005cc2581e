import { Mood } from "@hanjari/functions/domain/enums";
import { useField } from "formik";
import { useTranslation } from "react-i18next";
import Card from "../common/Card.jsx";
import SegmentedControl from "../common/SegmentedControl.jsx";
import CheckboxField from "../form/CheckboxField.jsx";
import NumberField from "../form/NumberField.jsx";

const SoloFactsCard = () => {
	const { t } = useTranslation();
	const [{ value: mood }, , { setValue: setMood }] = useField("mood");

	return (
		<Card
			title={t("barForm.soloFacts")}
			description={t("barForm.soloFactsHint")}
		>
			<div className="field-grid">
				<div className="field">
					<span className="field-label">{t("barFields.mood")}</span>
					<SegmentedControl
						label={t("barFields.mood")}
						options={[null, ...Object.values(Mood)]}
						getOptionLabel={(value) =>
							value ? t(`moods.${value}`) : t("barForm.noMood")
						}
						value={mood}
						onChange={setMood}
					/>
				</div>
				<NumberField
					name="counterSeatCount"
					label={t("barFields.counterSeatCount")}
				/>
				<NumberField
					name="coverChargeKrw"
					label={t("barFields.coverChargeKrw")}
					hint={t("barForm.coverChargeHint")}
					step={1000}
				/>
				<div>
					<CheckboxField
						name="hasDrinksByGlass"
						label={t("barFields.hasDrinksByGlass")}
					/>
					<CheckboxField
						name="hasSinglePortions"
						label={t("barFields.hasSinglePortions")}
					/>
				</div>
			</div>
		</Card>
	);
};

export default SoloFactsCard;

import { FoodType } from "@hanjari/functions/domain/enums";
import { useTranslation } from "react-i18next";
import Card from "../common/Card.jsx";
import FormField from "../form/FormField.jsx";
import NumberField from "../form/NumberField.jsx";

const BasicsCard = () => {
	const { t } = useTranslation();
	return (
		<Card title={t("barForm.basics")}>
			<div className="field-grid">
				<FormField name="name" label={t("barFields.name")} />
				<FormField name="foodType" as="select" label={t("barFields.foodType")}>
					<option value="" disabled>
						{t("barForm.choose")}
					</option>
					{Object.values(FoodType).map((foodType) => (
						<option key={foodType} value={foodType}>
							{t(`foodTypes.${foodType}`)}
						</option>
					))}
				</FormField>
				<NumberField
					name="priceBand"
					label={t("barFields.priceBand")}
					step={1000}
				/>
				<FormField name="phone" type="tel" label={t("barFields.phone")} />
			</div>
			<FormField
				name="description"
				as="textarea"
				rows={2}
				label={t("barFields.description")}
			/>
		</Card>
	);
};

export default BasicsCard;

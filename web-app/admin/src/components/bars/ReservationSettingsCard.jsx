import { useTranslation } from "react-i18next";
import Card from "../common/Card.jsx";
import NumberField from "../form/NumberField.jsx";

const ReservationSettingsCard = () => {
	const { t } = useTranslation();
	return (
		<Card title={t("barForm.reservationSettings")}>
			<div className="field-grid">
				<NumberField
					name="seats"
					label={t("barFields.seats")}
					hint={t("barForm.seatsHint")}
				/>
				<NumberField
					name="confirmWindowMin"
					label={t("barFields.confirmWindowMin")}
					hint={t("barForm.confirmWindowHint")}
					step={5}
				/>
			</div>
		</Card>
	);
};

export default ReservationSettingsCard;

import { ReservationStatus } from "@hanjari/functions/domain/enums";
import { useTranslation } from "react-i18next";
import Button from "../../common/Button";
import GuestCard from "../GuestCard";
import StaffCheckIn from "./StaffCheckIn";

const ArrivalCard = ({ reservation, onOpenTable, onCancel }) => {
	const { t } = useTranslation();
	return (
		<GuestCard reservation={reservation} onCancel={onCancel}>
			{reservation.status === ReservationStatus.CHECKED_IN ? (
				<Button
					label={t("owner.arrivals.verifyId")}
					icon="id-card-outline"
					onPress={() => onOpenTable(reservation)}
				/>
			) : (
				<StaffCheckIn reservation={reservation} />
			)}
		</GuestCard>
	);
};

export default ArrivalCard;

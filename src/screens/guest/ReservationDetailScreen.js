import { useTranslation } from "react-i18next";
import QueryFallback from "../../components/common/QueryFallback";
import Screen from "../../components/common/Screen";
import ScreenHeader from "../../components/common/ScreenHeader";
import ReservationDetailContent from "../../components/guest/reservations/ReservationDetailContent";
import ReservationDetailSkeleton from "../../components/guest/reservations/ReservationDetailSkeleton";
import { useReservation } from "../../queries/reservations";

const ReservationDetailScreen = ({ route }) => {
	const { t } = useTranslation();
	const reservationQuery = useReservation(route.params.reservationId);
	const reservation = reservationQuery.data;

	return (
		<Screen header={<ScreenHeader title={t("reservationDetail.title")} />}>
			{reservation ? (
				<ReservationDetailContent
					key={reservation.id}
					reservation={reservation}
				/>
			) : (
				<QueryFallback
					query={reservationQuery}
					skeleton={<ReservationDetailSkeleton />}
				/>
			)}
		</Screen>
	);
};

export default ReservationDetailScreen;

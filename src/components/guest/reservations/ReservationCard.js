import { useNavigation } from "@react-navigation/native";
import Card from "../../common/Card";
import VisitSummary from "../VisitSummary";
import ReservationBadge from "./ReservationBadge";
import { useReservationPhase } from "./useReservationPhase";

const ReservationCard = ({ reservation }) => {
	const navigation = useNavigation();
	const { phase } = useReservationPhase(reservation);
	const openDetail = () =>
		navigation.navigate("ReservationDetail", { reservationId: reservation.id });

	return (
		<Card onPress={openDetail}>
			<VisitSummary
				visit={reservation}
				photoSize={72}
				badge={<ReservationBadge phase={phase} />}
			/>
		</Card>
	);
};

export default ReservationCard;

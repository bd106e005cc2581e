import { useBar } from "../../../queries/bars";
import { ReservationPhase } from "../../../utils/reservationPhase";
import Footer from "../../common/Footer";
import ScrollContent from "../../common/ScrollContent";
import SuspensionNotice from "../SuspensionNotice";
import CheckInNotice from "./CheckInNotice";
import CompletedVisitDetails from "./CompletedVisitDetails";
import ReservationActions from "./ReservationActions";
import ReservationHero from "./ReservationHero";
import ReservationNotice from "./ReservationNotice";
import ReservationReminders from "./ReservationReminders";
import ReservationTimeline from "./ReservationTimeline";
import { useCheckInFailure } from "./useCheckInFailure";
import { useReservationPhase } from "./useReservationPhase";

const ReservationDetailContent = ({ reservation }) => {
	const { data: bar } = useBar(reservation.barId);
	const { phase, now } = useReservationPhase(reservation);
	const detail = { reservation, bar, phase, now };
	const checkInFailure = useCheckInFailure(detail);

	return (
		<>
			<ScrollContent>
				<ReservationHero {...detail} />
				<ReservationNotice reservation={reservation} phase={phase} />
				{checkInFailure && (
					<CheckInNotice
						failure={checkInFailure}
						startAt={reservation.startAt}
						now={now}
					/>
				)}
				{phase === ReservationPhase.NO_SHOW && <SuspensionNotice />}
				{phase === ReservationPhase.COMPLETED && (
					<CompletedVisitDetails reservationId={reservation.id} />
				)}
				<ReservationTimeline reservation={reservation} phase={phase} />
				<ReservationReminders
					reservation={reservation}
					phase={phase}
					now={now}
				/>
			</ScrollContent>
			{phase !== ReservationPhase.OVERDUE && (
				<Footer>
					<ReservationActions {...detail} checkInFailure={checkInFailure} />
				</Footer>
			)}
		</>
	);
};

export default ReservationDetailContent;

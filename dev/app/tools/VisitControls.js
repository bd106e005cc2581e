import { getCheckInOpeningTime } from "@hanjari/functions/domain/deadlines";
import Chip from "../../../src/components/common/Chip";
import { useBar } from "../../../src/queries/bars";
import { useNow } from "../../../src/queries/clock";
import { useActiveReservations } from "../../../src/queries/reservations";
import { formatDayAndTime } from "../../../src/utils/formatters";
import { createPositionNear } from "../../fakes/fakeDevice";
import { services } from "../services";
import ControlGroup from "./ControlGroup";
import { moveClock } from "./devActions";

const ReservationControls = ({ reservation, runAction }) => {
	const { data: bar } = useBar(reservation.barId);
	const now = useNow();
	if (!bar) return null;

	const standAtDistance = (distanceMeters) =>
		services.location.setPosition(createPositionNear(bar, distanceMeters));
	const arriveAtBar = async () => {
		const checkInOpensAt = getCheckInOpeningTime(reservation.startAt);
		standAtDistance(10);
		if (now < checkInOpensAt) await moveClock(checkInOpensAt);
	};

	return (
		<ControlGroup
			title={`Next visit: ${bar.name}, ${formatDayAndTime(reservation.startAt)}`}
		>
			<Chip
				label="Arrive for check-in"
				icon="walk"
				onPress={() => runAction(arriveAtBar)}
			/>
			<Chip
				label="Stand at the bar"
				onPress={() => runAction(() => standAtDistance(10))}
			/>
			<Chip
				label="Stand 120 m away"
				onPress={() => runAction(() => standAtDistance(120))}
			/>
		</ControlGroup>
	);
};

const VisitControls = ({ runAction }) => {
	const nextReservation = useActiveReservations().data?.[0];
	return nextReservation ? (
		<ReservationControls reservation={nextReservation} runAction={runAction} />
	) : null;
};

export default VisitControls;

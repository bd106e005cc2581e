import { getCheckInOpeningTime } from "@hanjari/functions/domain/deadlines";
import { useIsFocused } from "@react-navigation/native";
import { useCheckInLocation } from "../../../queries/checkIn";
import {
	CheckInFailureReason,
	findLocationFailure,
} from "../../../utils/checkInFailure";
import { isAwaitingCheckIn } from "../../../utils/reservationPhase";

/** Returns `{ reason, distanceMeters }` while a check-in would fail, or null. */
export const useCheckInFailure = ({ reservation, bar, phase, now }) => {
	const isFocused = useIsFocused();
	const isAwaited = isAwaitingCheckIn(phase);
	const isTooEarly = now < getCheckInOpeningTime(reservation.startAt);
	const location = useCheckInLocation({
		enabled: isFocused && isAwaited && !isTooEarly,
	});

	if (!isAwaited) return null;
	if (isTooEarly) return { reason: CheckInFailureReason.TOO_EARLY };
	return location ? findLocationFailure(bar, location) : null;
};

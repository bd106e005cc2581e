import { useHasPassed, useNow } from "../../../queries/clock";
import { getReservationPhase } from "../../../utils/reservationPhase";

/** Returns `{ phase, now }`, updated each minute and at the confirmation deadline. */
export const useReservationPhase = (reservation) => {
	const { confirmDeadlineAt } = reservation;
	const currentMinute = useNow();
	// This is the only deadline that does not fall on a whole minute.
	const now = useHasPassed(confirmDeadlineAt)
		? new Date(Math.max(currentMinute, confirmDeadlineAt))
		: currentMinute;
	return { phase: getReservationPhase(reservation, now), now };
};

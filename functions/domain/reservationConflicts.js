import { sortBy } from "es-toolkit";
import { findOpeningPeriod } from "./openingHours.js";
import { listHeldSlots } from "./seats.js";

const ConflictReason = { CLOSED: "closed", NO_SEAT: "noSeat" };

/**
 * Returns the active reservations that the hours or seats of `bar` do not
 * cover, each with a `conflictReason`. Earlier requests get the seats first.
 */
export const listReservationConflicts = (bar, activeReservations) => {
	const heldCountBySlotMs = new Map();
	const getHeldCount = (slot) => heldCountBySlotMs.get(slot.getTime()) ?? 0;
	const conflicts = [];

	for (const reservation of sortBy(activeReservations, ["requestedAt"])) {
		const { startAt, partySize } = reservation;
		const slots = listHeldSlots(startAt);
		if (!findOpeningPeriod(bar, startAt)) {
			conflicts.push({ ...reservation, conflictReason: ConflictReason.CLOSED });
		} else if (
			slots.some((slot) => getHeldCount(slot) + partySize > bar.seats)
		) {
			conflicts.push({
				...reservation,
				conflictReason: ConflictReason.NO_SEAT,
			});
		} else {
			for (const slot of slots)
				heldCountBySlotMs.set(slot.getTime(), getHeldCount(slot) + partySize);
		}
	}
	return sortBy(conflicts, ["startAt"]);
};

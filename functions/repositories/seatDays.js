import { compact, groupBy } from "es-toolkit";
import { FieldValue } from "firebase-admin/firestore";
import { toRecord } from "../domain/records.js";
import { getSeatDayId, listSeatDayIds } from "../domain/seats.js";
import { toSeoulTime } from "../domain/seoulTime.js";

export const listSeatDayPaths = (barId, startTimes) =>
	listSeatDayIds(barId, startTimes).map((id) => `seatAvailability/${id}`);

export const toSeatDays = (snapshots) => compact(snapshots.map(toRecord));

/** Adds `delta` to each of `slots` in `fieldName`: "heldSeats" or "blockedSeats". */
export const incrementSeats = (
	{ firestore },
	writer,
	{ barId, fieldName, slots, delta },
) => {
	const slotsBySeatDayId = groupBy(slots, (slot) => getSeatDayId(barId, slot));
	for (const [seatDayId, daySlots] of Object.entries(slotsBySeatDayId)) {
		const increments = daySlots.map((slot) => [
			toSeoulTime(slot),
			FieldValue.increment(delta),
		]);
		writer.set(
			firestore.doc(`seatAvailability/${seatDayId}`),
			{ barId, [fieldName]: Object.fromEntries(increments) },
			{ merge: true },
		);
	}
};

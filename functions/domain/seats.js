import { uniq } from "es-toolkit";
import { addMinutes, toSeoulDate, toSeoulTime } from "./seoulTime.js";
import { listSlotsBetween } from "./slots.js";

export const HOLD_MINUTES = 120;
export const PARTY_SIZES = [1, 2];

// A seat day is one `seatAvailability` document: a bar from 06:00 to 06:00,
// with `heldSeats` and `blockedSeats` keyed by "HH:mm".
const SEAT_DAY_START_MINUTES = 6 * 60;

export const getSeatDayId = (barId, slot) =>
	`${barId}_${toSeoulDate(addMinutes(slot, -SEAT_DAY_START_MINUTES))}`;

/** Returns the slots that a reservation starting at `startAt` occupies. */
export const listHeldSlots = (startAt) =>
	listSlotsBetween(startAt, addMinutes(startAt, HOLD_MINUTES));

/** Returns the ids of the seat days that getFreeSeatCount needs for `startTimes`. */
export const listSeatDayIds = (barId, startTimes) =>
	uniq(
		startTimes.flatMap(listHeldSlots).map((slot) => getSeatDayId(barId, slot)),
	);

/** `seatDays` holds the records that exist; a missing one has no seat taken. */
export const getTakenSeatCount = (barId, seatDays, slot) => {
	const seatDayId = getSeatDayId(barId, slot);
	const { heldSeats, blockedSeats } =
		seatDays.find(({ id }) => id === seatDayId) ?? {};
	const time = toSeoulTime(slot);
	return (heldSeats?.[time] ?? 0) + (blockedSeats?.[time] ?? 0);
};

/** Returns the number of seats that stay free for a whole visit from `startAt`. */
export const getFreeSeatCount = (bar, seatDays, startAt) => {
	const takenCounts = listHeldSlots(startAt).map((slot) =>
		getTakenSeatCount(bar.id, seatDays, slot),
	);
	return Math.max(0, bar.seats - Math.max(...takenCounts));
};

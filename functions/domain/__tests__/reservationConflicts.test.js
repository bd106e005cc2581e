import { buildBar, buildDailyHours } from "../../../dev/seed/builders.js";
import {
	FRIDAY,
	getFridayTime,
	getSaturdayTime,
} from "../../../test/support/time.js";
import { listReservationConflicts } from "../reservationConflicts.js";

const buildRequest = (id, startAt, requestTime = "12:00") => ({
	id,
	startAt,
	partySize: 1,
	requestedAt: getFridayTime(requestTime),
});

test("lists a reservation outside the new hours", () => {
	const bar = buildBar({ openingHours: buildDailyHours("20:00", "02:00") });

	const conflicts = listReservationConflicts(bar, [
		buildRequest("early", getFridayTime("19:30")),
		buildRequest("covered", getFridayTime("20:00")),
	]);

	expect(conflicts).toMatchObject([{ id: "early", conflictReason: "closed" }]);
});

test("lists a reservation after midnight of a closed date", () => {
	const bar = buildBar({ closedDates: [FRIDAY] });

	const conflicts = listReservationConflicts(bar, [
		buildRequest("late", getSaturdayTime("00:30")),
	]);

	expect(conflicts).toMatchObject([{ id: "late", conflictReason: "closed" }]);
});

test("lists the later request when two overlap on the last seat", () => {
	const conflicts = listReservationConflicts(buildBar({ seats: 1 }), [
		buildRequest("second", getFridayTime("19:00"), "13:00"),
		buildRequest("first", getFridayTime("20:30"), "12:00"),
	]);

	expect(conflicts).toMatchObject([{ id: "second", conflictReason: "noSeat" }]);
});

test("lets consecutive reservations share a seat", () => {
	const conflicts = listReservationConflicts(buildBar({ seats: 1 }), [
		buildRequest("first", getFridayTime("19:00")),
		buildRequest("second", getFridayTime("21:00")),
	]);

	expect(conflicts).toEqual([]);
});

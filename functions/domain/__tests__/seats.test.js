import {
	FRIDAY,
	getFridayTime,
	getSaturdayTime,
	SATURDAY,
} from "../../../test/support/time.js";
import { getFreeSeatCount, listSeatDayIds } from "../seats.js";

const bar = { id: "bar", seats: 8 };
const FRIDAY_ID = `bar_${FRIDAY}`;
const SATURDAY_ID = `bar_${SATURDAY}`;

test.each([
	["17:00", 8],
	["18:00", 0],
	["20:30", 0],
	["21:00", 8],
])("with 19:00 full, %s has %i free seats", (time, expected) => {
	const heldSeats = { "19:00": 8, "19:30": 8, "20:00": 8, "20:30": 8 };
	const seatDays = [{ id: FRIDAY_ID, heldSeats }];

	expect(getFreeSeatCount(bar, seatDays, getFridayTime(time))).toBe(expected);
});

test("counts blocked seats together with held ones", () => {
	const seatDays = [
		{ id: FRIDAY_ID, heldSeats: { "20:00": 2 }, blockedSeats: { "20:00": 5 } },
	];

	expect(getFreeSeatCount(bar, seatDays, getFridayTime("19:00"))).toBe(1);
});

test("returns zero when more seats are held than the bar now has", () => {
	const seatDays = [{ id: FRIDAY_ID, heldSeats: { "19:00": 10 } }];

	expect(getFreeSeatCount(bar, seatDays, getFridayTime("19:00"))).toBe(0);
});

test.each([
	["04:00", [FRIDAY_ID]],
	["04:30", [FRIDAY_ID, SATURDAY_ID]],
	["06:00", [SATURDAY_ID]],
])("a hold from Saturday %s lies in %j", (time, expected) => {
	expect(listSeatDayIds(bar.id, [getSaturdayTime(time)])).toEqual(expected);
});

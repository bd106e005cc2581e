import { buildBar, buildDailyHours } from "../../../dev/seed/builders.js";
import {
	DEFAULT_NOW,
	FRIDAY,
	getFridayTime,
	getSaturdayTime,
	SATURDAY,
} from "../../../test/support/time.js";
import { toInstant, toSeoulTime } from "../seoulTime.js";
import { isBookableSlot, listBookableDates, listSlots } from "../slots.js";

const bar = buildBar();

test("lists :00 and :30 from opening to the last one before closing", () => {
	const openingHours = buildDailyHours("18:10", "20:00");

	const slots = listSlots(buildBar({ openingHours }), FRIDAY, DEFAULT_NOW);

	expect(slots.map(toSeoulTime)).toEqual(["18:30", "19:00", "19:30"]);
});

test("lists Friday night's slots after midnight under Friday", () => {
	const slots = listSlots(bar, FRIDAY, getFridayTime("23:45"));

	expect(slots).toEqual(
		["00:00", "00:30", "01:00", "01:30"].map(getSaturdayTime),
	);
});

test.each([
	["19:59:59", "20:00"],
	["20:00:00", "20:30"],
])("at %s, the first slot is %s", (time, expected) => {
	const [firstSlot] = listSlots(bar, FRIDAY, getFridayTime(time));

	expect(toSeoulTime(firstSlot)).toBe(expected);
});

test("lists no slot on a closed date", () => {
	expect(
		listSlots(buildBar({ closedDates: [FRIDAY] }), FRIDAY, DEFAULT_NOW),
	).toEqual([]);
});

test("lists 48 slots for a bar that is open for 24 hours", () => {
	const openingHours = buildDailyHours("00:00", "00:00");

	expect(
		listSlots(buildBar({ openingHours }), SATURDAY, DEFAULT_NOW),
	).toHaveLength(48);
});

test("offers today and the next 30 dates", () => {
	const dates = listBookableDates(bar, DEFAULT_NOW);

	expect([dates[0], dates.at(-1), dates.length]).toEqual([
		FRIDAY,
		"2027-02-14",
		31,
	]);
});

test("offers yesterday's date while its hours still run", () => {
	expect(listBookableDates(bar, getSaturdayTime("00:10"))[0]).toBe(FRIDAY);
});

test.each([
	["a later slot tonight", FRIDAY, "19:30", true],
	["the current instant", FRIDAY, "19:00", false],
	["a time between slots", FRIDAY, "19:45", false],
	["the closing time", SATURDAY, "02:00", false],
	["a time before opening", SATURDAY, "17:30", false],
	["the last slot of the 30th day", "2027-02-15", "01:30", true],
	["the first slot of the 31st day", "2027-02-15", "18:00", false],
])("%s (%s %s) is bookable: %s", (_, date, time, expected) => {
	expect(
		isBookableSlot(bar, toInstant(date, time), getFridayTime("19:00")),
	).toBe(expected);
});

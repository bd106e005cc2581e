import { buildBar, buildDailyHours } from "../../../dev/seed/builders.js";
import {
	FRIDAY,
	getFridayTime,
	getSaturdayTime,
	SATURDAY,
} from "../../../test/support/time.js";
import { getBusinessDate, getOpenState } from "../openingHours.js";

const FRIDAY_HOURS = [{ weekday: 5, opens: "18:00", closes: "02:00" }];

const getStatus = (barFields, now) =>
	getOpenState(buildBar(barFields), now).status;

test.each([
	["01:59:59", "open"],
	["02:00:00", "opensLater"],
	["16:59:59", "opensLater"],
	["17:00:00", "openingSoon"],
	["17:59:59", "openingSoon"],
	["18:00:00", "open"],
])("at %s, a bar with hours of 18:00-02:00 is %s", (time, expected) => {
	expect(getStatus({}, getFridayTime(time))).toBe(expected);
});

test.each([
	["20:59:59", "open"],
	["21:00:00", "closed"],
])("at %s, a bar with hours of 12:00-21:00 is %s", (time, expected) => {
	const openingHours = buildDailyHours("12:00", "21:00");

	expect(getStatus({ openingHours }, getFridayTime(time))).toBe(expected);
});

test("reads a closing time of 00:00 as the end of the day", () => {
	const openingHours = buildDailyHours("18:00", "00:00");

	expect(getStatus({ openingHours }, getFridayTime("23:59:59"))).toBe("open");
});

describe.each([
	["weekday", { openingHours: FRIDAY_HOURS }],
	["date", { closedDates: [SATURDAY] }],
])("with Friday open and Saturday a closed %s", (_, barFields) => {
	test.each([
		["00:30", "open"],
		["02:00", "closedToday"],
		["17:30", "closedToday"],
		["20:00", "closedToday"],
	])("Saturday %s is %s", (time, expected) => {
		expect(getStatus(barFields, getSaturdayTime(time))).toBe(expected);
	});
});

test("closes the hours after midnight together with their date", () => {
	expect(getStatus({ closedDates: [FRIDAY] }, getSaturdayTime("00:30"))).toBe(
		"opensLater",
	);
});

test.each(["00:00:00", "08:59:59", "09:00:00", "23:59:59"])(
	"a bar with equal opening and closing times is open at %s",
	(time) => {
		const openingHours = buildDailyHours("09:00", "09:00");

		expect(getStatus({ openingHours }, getFridayTime(time))).toBe("open");
	},
);

test("reports a bar with no hours as closed today", () => {
	expect(getStatus({ openingHours: [] }, getFridayTime("20:00"))).toBe(
		"closedToday",
	);
});

test("returns the opening and closing instants for the badge", () => {
	expect(getOpenState(buildBar(), getFridayTime("12:00"))).toMatchObject({
		opensAt: getFridayTime("18:00"),
		closesAt: getSaturdayTime("02:00"),
	});
});

test.each([
	["01:59:59", FRIDAY],
	["02:00:00", SATURDAY],
])("Saturday %s has the business date %s", (time, expected) => {
	expect(getBusinessDate(buildBar(), getSaturdayTime(time))).toBe(expected);
});

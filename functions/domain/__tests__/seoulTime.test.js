import {
	addDays,
	getWeekday,
	isValidDate,
	toInstant,
	toSeoulDate,
	toSeoulTime,
} from "../seoulTime.js";

test("converts a date and a time in Seoul to an instant", () => {
	expect(toInstant("2027-01-16", "00:30")).toEqual(
		new Date("2027-01-15T15:30:00Z"),
	);
});

test.each([
	["2026-12-31T14:59:59Z", "2026-12-31", "23:59"],
	["2026-12-31T15:00:00Z", "2027-01-01", "00:00"],
	["2027-07-01T03:00:00Z", "2027-07-01", "12:00"],
])("reads %s as %s %s in Seoul", (isoString, date, time) => {
	const instant = new Date(isoString);

	expect([toSeoulDate(instant), toSeoulTime(instant)]).toEqual([date, time]);
});

test("adds days across a leap day", () => {
	expect(addDays("2028-02-28", 2)).toBe("2028-03-01");
});

test("numbers Sunday as weekday 0", () => {
	expect(getWeekday("2027-01-17")).toBe(0);
});

test.each([
	["2028-02-29", true],
	["2027-02-29", false],
	["2027-1-5", false],
	["2027-01-05T00:00", false],
	[undefined, false],
])("isValidDate(%p) is %p", (date, expected) => {
	expect(isValidDate(date)).toBe(expected);
});

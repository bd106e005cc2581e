import { isAdult, parseBirthDate } from "../age.js";
import { toInstant } from "../seoulTime.js";

const NOW = toInstant("2027-01-15", "00:30");

test.each([
	["2008-12-31", "2026-12-31", "23:59:59", false],
	["2008-12-31", "2027-01-01", "00:00:00", true],
	["2009-01-01", "2027-12-31", "23:59:59", false],
	["2010-01-01", "2027-01-15", "20:00:00", false],
])(
	"born %s, on %s at %s in Seoul, isAdult=%s",
	(birthDate, date, time, expected) => {
		expect(isAdult(birthDate, toInstant(date, time))).toBe(expected);
	},
);

test("an account without a birth date is not an adult", () => {
	expect(isAdult(null, NOW)).toBe(false);
});

test.each([
	"19950307",
	"1995-03-07",
	"1995.3.7",
	" 1995. 3. 7. ",
	"1995/03/07",
	"1995년 3월 7일",
	"１９９５０３０７",
])("reads %j as 1995-03-07", (text) => {
	expect(parseBirthDate(text, NOW)).toBe("1995-03-07");
});

test.each(["1996-02-29", "2027-01-15"])(
	"accepts the boundary date %s",
	(date) => {
		expect(parseBirthDate(date, NOW)).toBe(date);
	},
);

test.each([
	"",
	"950307",
	"1995037",
	"1995-02-29",
	"1995-13-01",
	"1995-00-10",
	"1899-12-31",
	"2027-01-16",
])("rejects %j", (text) => {
	expect(parseBirthDate(text, NOW)).toBeNull();
});

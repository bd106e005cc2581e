import {
	getPreviousMonth,
	isValidPeriod,
	listSettlementDays,
} from "../settlement.js";

test("leaves out a date that had only a no-show", () => {
	expect(
		listSettlementDays([{ businessDate: "2027-01-15", noShowCount: 1 }]),
	).toEqual([]);
});

test("keeps a date whose only order was refunded", () => {
	const days = listSettlementDays([
		{
			businessDate: "2027-01-15",
			orderCount: 0,
			salesKrw: 0,
			refundCount: 1,
			refundedKrw: 9000,
		},
	]);

	expect(days).toMatchObject([{ paidCount: 1, grossKrw: 9000, netKrw: 0 }]);
});

test("finds the previous month across a new year", () => {
	expect(getPreviousMonth("2027-01-15")).toEqual({
		startDate: "2026-12-01",
		endDate: "2026-12-31",
	});
});

test.each([
	["2027-12-31", false],
	["2028-01-01", true],
	["2028-12-31", true],
	["2029-01-01", false],
])(
	"judges the period from 2028-01-01 to %s as valid=%s",
	(endDate, expected) => {
		expect(isValidPeriod({ startDate: "2028-01-01", endDate })).toBe(expected);
	},
);

import { calculateBudgetExcessKrw, parseBudgetKrw } from "../budget.js";

test.each([
	["50000", 50_000],
	[" 50,000 ", 50_000],
	["1000", 1000],
	["10000000", 10_000_000],
	["999", null],
	["10000001", null],
	["", null],
	["5e4", null],
	["5000.5", null],
	["-5000", null],
])("parseBudgetKrw(%j) returns %j", (text, expectedKrw) => {
	expect(parseBudgetKrw(text)).toBe(expectedKrw);
});

test.each([
	[{ budgetKrw: 30_000, spentKrw: 20_000, cartKrw: 10_000 }, 0],
	[{ budgetKrw: 30_000, spentKrw: 20_000, cartKrw: 10_100 }, 100],
	[{ budgetKrw: 30_000, spentKrw: 40_000, cartKrw: 0 }, 0],
	[{ budgetKrw: null, spentKrw: 40_000, cartKrw: 10_000 }, 0],
])("calculateBudgetExcessKrw(%j) returns %i", (amounts, expectedKrw) => {
	expect(calculateBudgetExcessKrw(amounts)).toBe(expectedKrw);
});

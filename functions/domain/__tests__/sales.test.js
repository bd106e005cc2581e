import {
	listReportDates,
	listTopItems,
	summarizeSales,
	summarizeSalesByDate,
} from "../sales.js";

const createItem = (name, qty, salesKrw = qty * 1000) => ({
	name,
	qty,
	salesKrw,
});

const listTopItemNames = (dailySales) =>
	listTopItems(dailySales).map(({ name }) => name);

test("lists 14 dates that end on the last date, across a new year", () => {
	const dates = listReportDates("2027-01-05");

	expect([dates.length, dates[0], dates.at(-1)]).toEqual([
		14,
		"2026-12-23",
		"2027-01-05",
	]);
});

describe("summarizeSales", () => {
	test("adds every counter, and counts a missing one as zero", () => {
		const summary = summarizeSales([
			{
				orderCount: 2,
				salesKrw: 30_000,
				cardChargedKrw: 29_750,
				pointsUsed: 250,
			},
			{
				orderCount: 1,
				salesKrw: 10_000,
				cardChargedKrw: 10_000,
				refundCount: 1,
				refundedKrw: 9000,
			},
			{ noShowCount: 2 },
		]);

		expect(summary).toEqual({
			salesKrw: 40_000,
			orderCount: 3,
			averageOrderKrw: 13_333,
			cardChargedKrw: 39_750,
			pointsUsed: 250,
			refundCount: 1,
			refundedKrw: 9000,
			noShowCount: 2,
		});
	});

	test("gives an average of zero without orders", () => {
		expect(summarizeSales([]).averageOrderKrw).toBe(0);
	});
});

test("summarizes a date without a record as zero", () => {
	const days = summarizeSalesByDate(
		[{ businessDate: "2027-01-15", salesKrw: 9000 }],
		["2027-01-14", "2027-01-15"],
	);

	expect(days).toMatchObject([
		{ businessDate: "2027-01-14", salesKrw: 0 },
		{ businessDate: "2027-01-15", salesKrw: 9000 },
	]);
});

describe("listTopItems", () => {
	test("adds up an item across dates under its latest name", () => {
		const topItems = listTopItems([
			{ items: { highball: createItem("하이볼", 2) } },
			{ noShowCount: 1 },
			{ items: { highball: createItem("유자 하이볼", 3) } },
		]);

		expect(topItems).toEqual([
			{ menuItemId: "highball", name: "유자 하이볼", qty: 5, salesKrw: 5000 },
		]);
	});

	test("keeps the five largest quantities", () => {
		const items = Object.fromEntries(
			[3, 10, 1, 6, 2, 5].map((qty) => [
				`item-${qty}`,
				createItem(`${qty}`, qty),
			]),
		);

		expect(listTopItemNames([{ items }])).toEqual(["10", "6", "5", "3", "2"]);
	});

	test("ranks equal quantities by sales", () => {
		const items = {
			beer: createItem("맥주", 2, 12_000),
			sake: createItem("사케", 2, 24_000),
		};

		expect(listTopItemNames([{ items }])).toEqual(["사케", "맥주"]);
	});

	test("omits an item whose every order was refunded", () => {
		expect(listTopItems([{ items: { sake: createItem("사케", 0) } }])).toEqual(
			[],
		);
	});
});

import { range, sortBy } from "es-toolkit";
import stations from "../../../data/stations.json" with { type: "json" };
import { buildDailyHours } from "../../../dev/seed/builders.js";
import {
	buildBarSummary,
	buildCatalog,
	listNames,
} from "../../../test/support/barSummaries.js";
import {
	FRIDAY,
	getFridayTime,
	getSaturdayTime,
	SATURDAY,
} from "../../../test/support/time.js";
import {
	BAR_PAGE_SIZE,
	BarSort,
	filterBars,
	listNextFreeSlots,
	listPageSeatDayIds,
	sortBars,
} from "../barList.js";
import { SHARD_IDS } from "../catalog.js";
import { listSeatDayIds } from "../seats.js";
import { addMinutes, toSeoulTime } from "../seoulTime.js";

describe("filterBars", () => {
	const catalog = buildCatalog(10_000);

	// The atan2 form, written apart from domain/distance.js.
	const measureHaversineMeters = (from, to) => {
		const [lat1, lng1, lat2, lng2] = [from.lat, from.lng, to.lat, to.lng].map(
			(degrees) => (degrees / 180) * Math.PI,
		);
		const latitudeSine = Math.sin((lat2 - lat1) / 2);
		const longitudeSine = Math.sin((lng2 - lng1) / 2);
		const halfChordSquared =
			latitudeSine ** 2 + Math.cos(lat1) * Math.cos(lat2) * longitudeSine ** 2;
		return (
			12_742_000 *
			Math.atan2(Math.sqrt(halfChordSquared), Math.sqrt(1 - halfChordSquared))
		);
	};

	test.each([
		["홍대입구", 500, {}, () => true],
		["홍대입구", 5000, {}, () => true],
		["공덕", 3000, { mood: "quiet" }, (bar) => bar.mood === "quiet"],
		[
			"강남",
			1500,
			{ foodTypes: ["korean", "asian"] },
			(bar) => /korean|asian/.test(bar.foodType),
		],
		["종각", 1000, { maxPriceKrw: 30_000 }, (bar) => bar.priceBand <= 30_000],
	])(
		"equals a brute-force scan of 10,000 bars at %s within %i m for %j",
		(stationName, radiusMeters, criteria, isMatch) => {
			const origin = stations.find(({ name }) => name === stationName);
			const expectedIds = sortBy(
				catalog.filter(
					(bar) =>
						isMatch(bar) && measureHaversineMeters(origin, bar) <= radiusMeters,
				),
				[(bar) => measureHaversineMeters(origin, bar)],
			).map(({ id }) => id);

			const bars = sortBars(
				filterBars(catalog, { origin, radiusMeters, ...criteria }),
				BarSort.DISTANCE,
				getFridayTime("19:00"),
			);

			expect(expectedIds.length).toBeGreaterThan(BAR_PAGE_SIZE);
			expect(bars.map(({ id }) => id)).toEqual(expectedIds);
		},
	);
});

describe("sortBars", () => {
	const buildListedBar = (name, distanceMeters, fields) => ({
		...buildBarSummary({ name, reviewCount: 10, ...fields }),
		distanceMeters,
	});
	const bars = [
		buildListedBar("far", 900, { ratingSum: 40, priceBand: 10_000 }),
		buildListedBar("closed", 100, { ratingSum: 50, closedDates: [FRIDAY] }),
		buildListedBar("soon", 300, {
			ratingSum: 48,
			openingHours: buildDailyHours("20:00", "02:00"),
		}),
		buildListedBar("unrated", 200, { reviewCount: 0, priceBand: 50_000 }),
		buildListedBar("near", 400, { ratingSum: 40 }),
	];

	test.each([
		[BarSort.DISTANCE, ["closed", "unrated", "soon", "near", "far"]],
		[BarSort.RECOMMENDED, ["near", "far", "unrated", "soon", "closed"]],
		[BarSort.RATING, ["closed", "soon", "near", "far", "unrated"]],
		[BarSort.PRICE, ["far", "closed", "soon", "near", "unrated"]],
	])("orders by %s", (sort, expectedNames) => {
		expect(listNames(sortBars(bars, sort, getFridayTime("19:00")))).toEqual(
			expectedNames,
		);
	});
});

describe("listNextFreeSlots", () => {
	const ALL_DAY = { openingHours: buildDailyHours("00:00", "00:00") };

	test.each([
		["before opening", {}, getFridayTime("12:00"), ["18:00", "18:30", "19:00"]],
		[
			"on a slot boundary",
			{},
			getFridayTime("19:00"),
			["19:30", "20:00", "20:30"],
		],
		["near closing", {}, getSaturdayTime("01:10"), ["01:30", "18:00", "18:30"]],
		[
			"across midnight",
			ALL_DAY,
			getFridayTime("23:10"),
			["23:30", "00:00", "00:30"],
		],
		["on a closed date", { closedDates: [FRIDAY] }, getFridayTime("12:00"), []],
		[
			"while requests are paused",
			{ isAcceptingRequests: false },
			getFridayTime("19:00"),
			[],
		],
	])("lists the times %s", (_, fields, now, expectedTimes) => {
		expect(
			listNextFreeSlots(buildBarSummary(fields), [], now).map(toSeoulTime),
		).toEqual(expectedTimes);
	});

	test("skips every start whose visit meets a full slot", () => {
		const bar = buildBarSummary();
		const seatDay = {
			id: `${bar.id}_${FRIDAY}`,
			heldSeats: { "20:00": 5 },
			blockedSeats: { "20:00": 3 },
		};

		const slots = listNextFreeSlots(bar, [seatDay], getFridayTime("17:00"));

		expect(slots.map(toSeoulTime)).toEqual(["18:00", "20:30", "21:00"]);
	});

	test("sees seats that are held after the 06:00 cut", () => {
		const bar = buildBarSummary(ALL_DAY);
		const seatDay = { id: `${bar.id}_${SATURDAY}`, heldSeats: { "06:00": 8 } };

		const slots = listNextFreeSlots(bar, [seatDay], getSaturdayTime("03:45"));

		expect(slots.map(toSeoulTime)).toEqual(["04:00", "06:30", "07:00"]);
	});
});

describe.each([
	["18:00", "02:00"],
	["22:00", "08:00"],
	["00:00", "00:00"],
	["05:30", "05:30"],
])(
	"listPageSeatDayIds for bars open %s–%s, at every time of day",
	(opens, closes) => {
		const pageBars = range(BAR_PAGE_SIZE).map(() =>
			buildBarSummary({ openingHours: buildDailyHours(opens, closes) }),
		);
		const instants = range(0, 24 * 60, 15).map((minute) =>
			addMinutes(getFridayTime("00:00"), minute),
		);

		test("keeps the first page within 40 document reads", () => {
			// The stations, the user, the wishlist, the active reservations and the latest notification.
			const otherReadCount = 5;

			const readCounts = instants.map(
				(now) =>
					SHARD_IDS.length +
					otherReadCount +
					listPageSeatDayIds(pageBars, now).length,
			);

			expect(Math.max(...readCounts)).toBeLessThanOrEqual(40);
		});

		test("covers every time that a card offers", () => {
			const [bar] = pageBars;

			for (const now of instants) {
				expect(listPageSeatDayIds([bar], now)).toEqual(
					expect.arrayContaining(
						listSeatDayIds(bar.id, listNextFreeSlots(bar, [], now)),
					),
				);
			}
		});
	},
);

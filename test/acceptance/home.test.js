import { act, fireEvent, screen } from "@testing-library/react-native";
import { range, sumBy } from "es-toolkit";
import { buildDailyHours } from "../../dev/seed/builders";
import { queryClient } from "../../src/config/queryClient";
import { setUpApp } from "../support/app";
import {
	listShownBarNames,
	openHome,
	waitForBarNames,
} from "../support/barListScreen";
import {
	chooseOption,
	pressButton,
	scrollToListEnd,
	waitForRowCount,
} from "../support/interactions";
import { renderedIds } from "../support/renderProfiler";
import { FRIDAY, getFridayTime, getSaturdayTime } from "../support/time";

jest.mock("../../src/components/guest/discovery/BarCard", () => {
	const cardModule = jest.requireActual(
		"../../src/components/guest/discovery/BarCard",
	);
	return {
		...cardModule,
		...jest
			.requireActual("../support/renderProfiler")
			.profileModule(cardModule),
	};
});

const app = setUpApp();

const NEAR_AND_FAR = [{ name: "Near" }, { name: "Far", distanceMeters: 3000 }];

describe("cards", () => {
	test("show the rating, type, distance and price band", async () => {
		await openHome(app, [
			{ distanceMeters: 120, ratingSum: 48, reviewCount: 10 },
		]);

		expect(screen.getByText("4.8")).toBeOnTheScreen();
		expect(screen.getByText("Japanese · 120m · ₩20–30k")).toBeOnTheScreen();
	});

	test("show all five open states", async () => {
		await openHome(app, [
			{ openingHours: buildDailyHours("16:00", "02:00") },
			{ openingHours: buildDailyHours("18:00", "02:00") },
			{ openingHours: buildDailyHours("20:00", "02:00") },
			{ openingHours: buildDailyHours("11:00", "15:00") },
			{ closedDates: [FRIDAY] },
		]);

		for (const label of [
			"Open",
			"Opening soon",
			"Opens 20:00",
			"Closed",
			"Closed today",
		]) {
			expect(await screen.findByText(label)).toBeOnTheScreen();
		}
	});

	test("open Bar detail", async () => {
		const [bar] = await openHome(app, [{ name: "Moon" }]);

		await pressButton("Moon");

		expect(app.getRoute()).toMatchObject({
			name: "BarDetail",
			params: { barId: bar.id },
		});
	});

	test("open Bar detail at a free time", async () => {
		const [bar] = await openHome(app, [{ name: "Moon" }]);

		await pressButton("Book Moon at 18:30");

		expect(app.getRoute().params).toEqual({
			barId: bar.id,
			startAtMs: getFridayTime("18:30").getTime(),
		});
	});

	test("move on to later times when another guest takes the last seat", async () => {
		const [bar] = await openHome(app, [{ name: "Moon", seats: 1 }]);
		await screen.findByLabelText("Book Moon at 18:00");

		await app.seedReservation(await app.seedGuest(), bar, {
			startAt: getFridayTime("18:00"),
		});

		expect(
			await screen.findByLabelText("Book Moon at 20:00"),
		).toBeOnTheScreen();
		expect(screen.queryByLabelText("Book Moon at 18:00")).not.toBeOnTheScreen();
	});
});

describe("filters", () => {
	test("keep the selected food types", async () => {
		await openHome(
			app,
			["korean", "western", "asian"].map((foodType, index) => ({
				name: foodType,
				foodType,
				distanceMeters: 100 + index,
			})),
		);

		await pressButton("Korean");
		await pressButton("Asian");

		await waitForBarNames(["korean", "asian"]);
	});

	test("keep the selected mood", async () => {
		await openHome(app, [
			{ name: "Hushed" },
			{ name: "Chatty", mood: "social" },
		]);

		fireEvent.press(screen.getByLabelText("Social"));

		await waitForBarNames(["Chatty"]);
	});

	test("apply the distance when the slider is released", async () => {
		await openHome(app, NEAR_AND_FAR);

		fireEvent(screen.getByLabelText("Distance"), "slidingComplete", 3500);

		await waitForBarNames(["Near", "Far"]);
	});

	test("apply a screen reader's step of the distance", async () => {
		await openHome(app, NEAR_AND_FAR);

		fireEvent(screen.getByLabelText("Distance"), "valueChange", 3500);

		await waitForBarNames(["Near", "Far"]);
	});

	test("render no card while the slider is dragged", async () => {
		await openHome(app, NEAR_AND_FAR);
		await screen.findByLabelText("Book Near at 18:00");
		await app.waitForQueries();
		const slider = screen.getByLabelText("Distance");
		fireEvent(slider, "slidingStart", 1500);
		renderedIds.clear();

		for (const meters of range(2000, 4500, 500))
			fireEvent(slider, "valueChange", meters);

		expect(screen.getByText("Within 4km")).toBeOnTheScreen();
		expect([...renderedIds]).toEqual([]);
	});

	test("offer a wider distance when no bar matches", async () => {
		await openHome(app, [{ name: "Far", distanceMeters: 3000 }]);
		await screen.findByText("No bars match; widen distance.");

		await pressButton("Widen to 5km");

		await waitForBarNames(["Far"]);
	});

	test("sort by the chosen order", async () => {
		await openHome(app, [
			{ name: "Near" },
			{ name: "Cheap", distanceMeters: 900, priceBand: 9000 },
		]);

		await pressButton("Sort by: Nearest");
		await chooseOption("Lowest price");

		await waitForBarNames(["Cheap", "Near"]);
	});
});

describe("paging", () => {
	const ALL_DAY_BARS = range(15).map((index) => ({
		name: `Bar ${index}`,
		distanceMeters: 100 + index,
		openingHours: buildDailyHours("00:00", "00:00"),
	}));

	// Firestore bills one read for a missing document or an empty result too.
	const countDocumentReads = () =>
		sumBy(
			queryClient.getQueriesData({
				predicate: ({ meta, queryKey }) =>
					meta !== undefined && queryKey[0] !== "clockOffset",
			}),
			([, data]) =>
				Array.isArray(data)
					? Math.max(1, data.length)
					: Number(data !== undefined),
		);

	test("reads at most 40 documents for the first page, across the 06:00 boundary", async () => {
		await app.setServerNow(getSaturdayTime("04:40"));

		await openHome(app, ALL_DAY_BARS);
		await screen.findByLabelText("Book Bar 9 at 06:00");
		await app.waitForQueries();

		expect(countDocumentReads()).toBeLessThanOrEqual(40);
	});

	test("adds a page at the end of the list", async () => {
		await openHome(app, ALL_DAY_BARS);
		expect(listShownBarNames()).toHaveLength(10);

		scrollToListEnd("bar-list");

		await waitForRowCount("bar-list", 15);
	});

	test("ends a pull to refresh with the list unchanged", async () => {
		await openHome(app, [{ name: "Moon" }]);

		await act(() => screen.getByTestId("bar-list").props.onRefresh());

		expect(screen.getByTestId("bar-list").props.refreshing).toBe(false);
		expect(listShownBarNames()).toEqual(["Moon"]);
	});
});

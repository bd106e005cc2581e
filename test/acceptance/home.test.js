import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { range, sumBy } from "es-toolkit";
import { Linking } from "react-native";
import { buildDailyHours } from "../../dev/seed/builders";
import { queryClient } from "../../src/config/queryClient";
import { setUpApp } from "../support/app";
import { listShownBarNames, waitForBarNames } from "../support/barListScreen";
import {
	getPositionNearStation,
	seedBarsNearStations,
} from "../support/discoverySeeds";
import {
	chooseOption,
	pressButton,
	scrollToListEnd,
	typeText,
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
const TWO_STATIONS = [
	{ name: "In Euljiro" },
	{ name: "In Hongdae", stationId: "hongik-university" },
];

const openHome = async (barSpecs) => {
	const bars = await seedBarsNearStations(app, barSpecs);
	await app.launchAs(await app.seedGuest());
	await screen.findByText(/^Bars tonight \d/);
	return bars;
};

describe("cards", () => {
	test("show the rating, type, distance and price band", async () => {
		await openHome([{ distanceMeters: 120, ratingSum: 48, reviewCount: 10 }]);

		expect(screen.getByText("4.8")).toBeOnTheScreen();
		expect(screen.getByText("Japanese · 120m · ₩20–30k")).toBeOnTheScreen();
	});

	test("show all five open states", async () => {
		await openHome([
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
		const [bar] = await openHome([{ name: "Moon" }]);

		await pressButton("Moon");

		expect(app.getRoute()).toMatchObject({
			name: "BarDetail",
			params: { barId: bar.id },
		});
	});

	test("open Bar detail at a free time", async () => {
		const [bar] = await openHome([{ name: "Moon" }]);

		await pressButton("Book Moon at 18:30");

		expect(app.getRoute().params).toEqual({
			barId: bar.id,
			startAtMs: getFridayTime("18:30").getTime(),
		});
	});

	test("move on to later times when another guest takes the last seat", async () => {
		const [bar] = await openHome([{ name: "Moon", seats: 1 }]);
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
		await openHome([{ name: "Hushed" }, { name: "Chatty", mood: "social" }]);

		fireEvent.press(screen.getByLabelText("Social"));

		await waitForBarNames(["Chatty"]);
	});

	test("apply the distance when the slider is released", async () => {
		await openHome(NEAR_AND_FAR);

		fireEvent(screen.getByLabelText("Distance"), "slidingComplete", 3500);

		await waitForBarNames(["Near", "Far"]);
	});

	test("apply a screen reader's step of the distance", async () => {
		await openHome(NEAR_AND_FAR);

		fireEvent(screen.getByLabelText("Distance"), "valueChange", 3500);

		await waitForBarNames(["Near", "Far"]);
	});

	test("render no card while the slider is dragged", async () => {
		await openHome(NEAR_AND_FAR);
		const slider = screen.getByLabelText("Distance");
		fireEvent(slider, "slidingStart", 1500);
		renderedIds.clear();

		for (const meters of range(2000, 4500, 500))
			fireEvent(slider, "valueChange", meters);

		expect(screen.getByText("Within 4km")).toBeOnTheScreen();
		expect([...renderedIds]).toEqual([]);
	});

	test("offer a wider distance when no bar matches", async () => {
		await openHome([{ name: "Far", distanceMeters: 3000 }]);
		await screen.findByText("No bars match; widen distance.");

		await pressButton("Widen to 5km");

		await waitForBarNames(["Far"]);
	});

	test("sort by the chosen order", async () => {
		await openHome([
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

		await openHome(ALL_DAY_BARS);
		await screen.findByLabelText("Book Bar 9 at 06:00");
		await app.waitForQueries();

		expect(countDocumentReads()).toBeLessThanOrEqual(40);
	});

	test("adds a page at the end of the list", async () => {
		await openHome(ALL_DAY_BARS);
		expect(listShownBarNames()).toHaveLength(10);

		scrollToListEnd("bar-list");

		await waitForRowCount("bar-list", 15);
	});

	test("ends a pull to refresh with the list unchanged", async () => {
		await openHome([{ name: "Moon" }]);

		await act(() => screen.getByTestId("bar-list").props.onRefresh());

		expect(screen.getByTestId("bar-list").props.refreshing).toBe(false);
		expect(listShownBarNames()).toEqual(["Moon"]);
	});
});

describe("station", () => {
	test("is the nearest one when the position is known", async () => {
		app.services.location.setPosition(
			getPositionNearStation("hongik-university", 50),
		);

		await openHome(TWO_STATIONS);

		await waitForBarNames(["In Hongdae"]);
	});

	test("is the default one while the position is slow", async () => {
		app.services.location.getPosition = () => new Promise(() => {});

		await openHome(TWO_STATIONS);

		await waitForBarNames(["In Euljiro"]);
	});

	test("is changed in the picker, by initial consonants", async () => {
		await openHome(TWO_STATIONS);
		await pressButton("Euljiro 3-ga, change station");

		await typeText("Search stations", "ㅎㄷㅇㄱ");
		await pressButton("Hongik University");

		await waitForBarNames(["In Hongdae"]);
	});

	test("stays as chosen when a position arrives later", async () => {
		await openHome(TWO_STATIONS);
		app.navigateTo("StationPicker");
		await typeText("Search stations", "hongdae");
		await pressButton("Hongik University");
		app.services.location.setPosition(getPositionNearStation("gangnam", 80));

		app.navigateTo("StationPicker");
		await pressButton("Find stations near me");
		await screen.findByText("80m");
		await pressButton("Back");

		await waitForBarNames(["In Hongdae"]);
	});

	test("is listed as recent after it was chosen", async () => {
		await app.launchAs(await app.seedGuest(), "StationPicker");
		await typeText("Search stations", "망원");
		await pressButton("Mangwon");

		await pressButton("Mangwon, change station");

		expect(await screen.findByText("Recent")).toBeOnTheScreen();
		expect(screen.getByText("망원")).toBeOnTheScreen();
	});

	test("picker links to Settings when location is denied", async () => {
		await app.launchAs(await app.seedGuest(), "StationPicker");

		await pressButton("Find stations near me");

		await waitFor(() => expect(Linking.openSettings).toHaveBeenCalled());
	});
});

import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { BackHandler, Linking } from "react-native";
import { createPositionNear } from "../../dev/fakes/fakeDevice";
import { toCoordinates } from "../../functions/domain/map/geoJson";
import { FeatureKind } from "../../src/utils/mapPins";
import { setUpApp } from "../support/app";
import { seedBarsNearStations } from "../support/discoverySeeds";
import { chooseOption, pressButton } from "../support/interactions";

const app = setUpApp();

const EULJIRO = { lat: 37.5663, lng: 126.9917 };
const GANGNAM = { lat: 37.4979, lng: 127.0276 };
const BUSAN = { lat: 35.1796, lng: 129.0756 };

const openMap = async (barSpecs = []) => {
	const bars = await seedBarsNearStations(app, barSpecs);
	await app.launchAs(await app.seedGuest());
	await pressButton("Map");
	await screen.findByTestId("map-view");
	return bars;
};

const getMap = () => screen.getByTestId("map-view");

const listFeatures = (kind) =>
	getMap().props.overlay.features.filter(
		({ properties }) => properties.kind === kind,
	);

const listLabels = (kind) =>
	listFeatures(kind).map(({ properties }) => properties.label);

const pressMap = (features) =>
	fireEvent.press(getMap(), { lngLat: toCoordinates(EULJIRO), features });

const dragMapTo = ({ lat, lng }) =>
	fireEvent(getMap(), "viewportChange", {
		center: [lng, lat],
		zoom: 14,
		bounds: [lng - 0.01, lat - 0.01, lng + 0.01, lat + 0.01],
	});

describe("pins", () => {
	test("opens Bar detail through a pin's preview card", async () => {
		const [bar] = await openMap([{ name: "Moonlight" }]);

		pressMap(listFeatures(FeatureKind.PIN));
		await pressButton(/Moonlight/);

		expect(app.getRoute()).toMatchObject({
			name: "BarDetail",
			params: { barId: bar.id },
		});
	});

	test("centres on a pressed pin", async () => {
		const [bar] = await openMap([{ lat: 37.5738, lng: 126.9898 }]);

		pressMap(listFeatures(FeatureKind.PIN));

		expect(getMap().props.camera.center).toEqual(toCoordinates(bar));
	});

	test("closes the preview on a press beside the pins", async () => {
		await openMap([{ name: "Moonlight" }]);
		pressMap(listFeatures(FeatureKind.PIN));

		pressMap(listFeatures(FeatureKind.SEARCH_AREA));

		expect(screen.queryByText("Moonlight")).not.toBeOnTheScreen();
	});

	test("closes the preview on Android Back", async () => {
		const addBackListener = jest.spyOn(BackHandler, "addEventListener");
		await openMap([{ name: "Moonlight" }]);
		pressMap(listFeatures(FeatureKind.PIN));

		const [, handleBack] = addBackListener.mock.lastCall;
		await act(async () => handleBack());

		expect(listFeatures(FeatureKind.SELECTED_PIN)).toEqual([]);
	});

	test("leaves out pins far outside the viewport", async () => {
		await openMap([{ name: "Moonlight" }]);

		dragMapTo(GANGNAM);

		expect(listFeatures(FeatureKind.PIN)).toEqual([]);
	});

	test("zooms until a pressed cluster splits", async () => {
		await openMap([{ distanceMeters: 0 }, { distanceMeters: 60 }]);

		pressMap(listFeatures(FeatureKind.CLUSTER));

		expect(getMap().props.camera.zoom).toBe(16);
	});

	test("pages through the bars of one building", async () => {
		await openMap([{ name: "Basement" }, { name: "Rooftop" }]);
		pressMap(listFeatures(FeatureKind.CLUSTER));

		await pressButton("Next bar");

		expect(screen.getByText("2 of 2 bars here")).toBeOnTheScreen();
	});
});

describe("filters", () => {
	test("shows only the pins of the chosen food type", async () => {
		await openMap([
			{ name: "Izakaya", foodType: "japanese" },
			{ name: "Pocha", foodType: "korean", distanceMeters: 900 },
		]);

		await pressButton("Korean");

		expect(listLabels(FeatureKind.PIN)).toEqual(["Pocha"]);
	});

	test("shares the food type with Home", async () => {
		await openMap([{ foodType: "japanese" }]);

		await pressButton("Korean");
		await pressButton("Back");

		expect(
			await screen.findByText("No bars match; widen distance."),
		).toBeOnTheScreen();
	});

	test("adds the pins of a wider radius", async () => {
		await openMap([{ name: "Uptown", distanceMeters: 2500 }]);

		await pressButton("Within 1.5km");
		await chooseOption("Within 3km");

		expect(listLabels(FeatureKind.PIN)).toEqual(["Uptown"]);
	});

	test("offers a wider radius when no bar matches", async () => {
		await openMap([{ name: "Uptown", distanceMeters: 2500 }]);

		await pressButton(/Widen to/);

		expect(listLabels(FeatureKind.PIN)).toEqual(["Uptown"]);
	});

	test("searches near the station that the map was dragged to", async () => {
		await openMap([{ name: "Southside", stationId: "gangnam" }]);
		dragMapTo(GANGNAM);

		await pressButton("Search near Gangnam");

		expect(listLabels(FeatureKind.PIN)).toEqual(["Southside"]);
	});
});

describe("location", () => {
	test("centres on the station, with no dot, when location is denied", async () => {
		await openMap();

		expect(getMap().props.camera.center).toEqual(toCoordinates(EULJIRO));
		expect(listFeatures(FeatureKind.USER)).toEqual([]);
	});

	test("draws the guest's dot", async () => {
		const position = createPositionNear(EULJIRO, 100);
		app.services.location.setPosition(position);

		await openMap();

		await waitFor(() =>
			expect(listFeatures(FeatureKind.USER)).toMatchObject([
				{ geometry: { coordinates: toCoordinates(position) } },
			]),
		);
	});

	test("recentres on the guest", async () => {
		await openMap();
		const position = createPositionNear(EULJIRO, 100);
		app.services.location.setPosition(position);

		await pressButton("Go to my location");

		await waitFor(() =>
			expect(getMap().props.camera.center).toEqual(toCoordinates(position)),
		);
	});

	test("links to Settings when recentring is denied", async () => {
		await openMap();

		await pressButton("Go to my location");
		await pressButton("Open Settings");

		expect(Linking.openSettings).toHaveBeenCalled();
	});

	test("tells a guest in Busan that the map does not reach them", async () => {
		app.services.location.setPosition(createPositionNear(BUSAN));
		await openMap();

		await pressButton("Go to my location");

		expect(
			await screen.findByText("You're outside the map of Seoul."),
		).toBeOnTheScreen();
	});
});

test("keeps the pins while offline", async () => {
	await openMap([{ name: "Moonlight" }]);

	app.setOnline(false);

	expect(listLabels(FeatureKind.PIN)).toEqual(["Moonlight"]);
});

test("retries a map that failed to load", async () => {
	await openMap();
	fireEvent(getMap(), "error", new Error("ENOSPC"));

	await pressButton("Retry");

	expect(getMap()).toBeOnTheScreen();
});

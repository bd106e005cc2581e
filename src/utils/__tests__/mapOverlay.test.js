import { getDistanceMeters } from "@hanjari/functions/domain/distance";
import { MAP_BOUNDS } from "@hanjari/functions/domain/map/extent";
import { toPosition } from "@hanjari/functions/domain/map/geoJson";
import { range, sumBy } from "es-toolkit";
import { createCircleRing, getCircleCamera } from "../mapGeometry";
import { createOverlay } from "../mapOverlay";
import {
	createPinFeature,
	createPinIndex,
	FeatureKind,
	findPressedFeature,
} from "../mapPins";

const STATION = { lat: 37.5663, lng: 126.9917 };

const buildSummary = (fields) => ({
	id: "bar",
	name: "달빛한잔",
	foodType: "korean",
	...STATION,
	...fields,
});

describe("10,000 bars on a grid", () => {
	const bars = range(10_000).map((index) =>
		buildSummary({
			id: `bar-${index}`,
			lat: 37.55 + Math.floor(index / 100) * 0.0004,
			lng: 126.97 + (index % 100) * 0.0005,
		}),
	);
	const pinIndex = createPinIndex(bars);

	test.each([9, 12.4, 15, 18])("counts each bar once at zoom %d", (zoom) => {
		const features = pinIndex.listFeatures({ bounds: MAP_BOUNDS, zoom });

		expect(sumBy(features, ({ properties }) => properties.barCount ?? 1)).toBe(
			10_000,
		);
	});

	test("draws fewer than 100 features when all are in view", () => {
		const features = pinIndex.listFeatures({ bounds: MAP_BOUNDS, zoom: 12 });

		expect(features.length).toBeLessThan(100);
	});

	test("lists the same pins as a scan of the bounds", () => {
		const bounds = [126.9902, 37.5651, 126.9932, 37.5683];
		const [west, south, east, north] = bounds;
		const expectedIds = bars
			.filter(
				({ lat, lng }) =>
					lng > west && lng < east && lat > south && lat < north,
			)
			.map(({ id }) => id);

		const features = pinIndex.listFeatures({ bounds, zoom: 18 });

		expect(features.map(({ properties }) => properties.barId).sort()).toEqual(
			expectedIds.sort(),
		);
	});
});

test("draws the selected bar once", () => {
	const selectedBar = buildSummary();

	const { features } = createOverlay({
		station: STATION,
		radiusMeters: 1000,
		pinIndex: createPinIndex([selectedBar]),
		viewport: { bounds: MAP_BOUNDS, zoom: 15 },
		selectedBar,
	});

	expect(features.map(({ properties }) => properties.kind)).toEqual([
		FeatureKind.SEARCH_AREA,
		FeatureKind.SELECTED_PIN,
	]);
});

test("resolves a press between two pins to the nearer one", () => {
	const features = [126.991, 126.992].map((lng) =>
		createPinFeature(buildSummary({ lng }), FeatureKind.PIN),
	);

	const feature = findPressedFeature({
		lngLat: [126.9918, STATION.lat],
		features,
	});

	expect(feature).toBe(features[1]);
});

test.each([
	["Moe’s 🍸 Café", "Moe's Café"],
	["달빛한잔".normalize("NFD"), "달빛한잔"],
	["The Old Print Shop Whisky Bar", "The Old Print S..."],
	["居酒屋 ひとり", "居酒屋 ひとり"],
])("labels the pin of %s as %s", (name, expectedLabel) => {
	const { properties } = createPinFeature(
		buildSummary({ name }),
		FeatureKind.PIN,
	);

	expect(properties.label).toBe(expectedLabel);
});

test("draws the search circle at its haversine radius", () => {
	const ring = createCircleRing(STATION, 5000);

	const errorsMeters = ring.map((vertex) =>
		Math.abs(getDistanceMeters(STATION, toPosition(vertex)) - 5000),
	);
	expect(Math.max(...errorsMeters)).toBeLessThan(2);
});

test("zooms out one level when the radius doubles", () => {
	const [near, far] = [1000, 2000].map((radiusMeters) =>
		getCircleCamera(STATION, radiusMeters, 390),
	);

	expect(near.zoom - far.zoom).toBeCloseTo(1);
});

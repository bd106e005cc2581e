import { execFileSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { chunk, uniq } from "es-toolkit";
import { bytesToHeader } from "pmtiles";
import { MAP_BOUNDS } from "../../functions/domain/map/extent.js";
import {
	createFeature,
	createFeatureCollection,
} from "../../functions/domain/map/geoJson.js";
import { BADGE_OFFSETS } from "../../functions/domain/map/subwayLayers.js";
import { readTileFeatures } from "../../test/support/mapAssets.js";
import { interpolateCurve } from "../mapTiles/curves.js";
import { loadLayers } from "../mapTiles/layers.js";

const CORNER = [
	[126.99, 37.565],
	[126.994, 37.565],
	[126.994, 37.568],
];
const TRIANGLE = [...CORNER, CORNER[0]];
// The Han ends just past the bounds, so that its ends are never in view.
const MAX_OVERFLOW_DEGREES = 0.02;

let layerDirectory;

beforeEach(() => {
	layerDirectory = mkdtempSync(join(tmpdir(), "hanjari-layers-"));
});
afterEach(() => rmSync(layerDirectory, { recursive: true }));

const writeLayer = (layerName, feature) =>
	writeFileSync(
		join(layerDirectory, `${layerName}.geojson`),
		JSON.stringify(createFeatureCollection([feature])),
	);

/** Runs the script and returns the path of its archive. */
const buildArchive = (sourceDirectory) => {
	const outputPath = join(layerDirectory, "output.pmtiles");
	execFileSync(process.execPath, [
		"scripts/buildMapTiles.js",
		`--layers=${sourceDirectory}`,
		`--output=${outputPath}`,
	]);
	return outputPath;
};

const buildRoadArchive = () => {
	writeLayer(
		"roads",
		createFeature("LineString", CORNER, { class: "primary" }),
	);
	return buildArchive(layerDirectory);
};

describe("interpolateCurve", () => {
	test("passes through every point", () => {
		expect(interpolateCurve(CORNER)).toEqual(expect.arrayContaining(CORNER));
	});

	test("keeps a ring closed", () => {
		const ring = interpolateCurve(TRIANGLE);

		expect(ring.at(-1)).toEqual(ring[0]);
	});

	test("does not reverse on a short segment between long ones", () => {
		const curve = interpolateCurve([0, 100, 101, 200].map((x) => [x, 0]));

		const xValues = curve.map(([x]) => x);
		expect(xValues).toEqual([...xValues].sort((left, right) => left - right));
	});
});

describe("loadLayers", () => {
	test("keeps the geometry of a feature without isCurved", () => {
		writeLayer("roads", createFeature("LineString", CORNER, null));

		const [road] = loadLayers(layerDirectory).roads.features;

		expect(road.geometry.coordinates).toEqual(CORNER);
	});

	test("smooths a feature with isCurved", () => {
		writeLayer(
			"roads",
			createFeature("LineString", CORNER, { isCurved: true }),
		);

		const [road] = loadLayers(layerDirectory).roads.features;

		expect(road.geometry.coordinates).toEqual(interpolateCurve(CORNER));
	});

	test("labels a named park at one point", () => {
		writeLayer(
			"parks",
			createFeature("Polygon", [TRIANGLE], { name: "서울숲" }),
		);

		expect(loadLayers(layerDirectory).parkLabels.features).toMatchObject([
			{ geometry: { type: "Point" }, properties: { name: "서울숲" } },
		]);
	});

	test("removes characters that have no glyph from a name", () => {
		writeLayer(
			"roads",
			createFeature("LineString", CORNER, { name: "종로 → 1가" }),
		);

		const [road] = loadLayers(layerDirectory).roads.features;

		expect(road.properties.name).toBe("종로 1가");
	});

	test("rejects a directory without layers", () => {
		expect(() => loadLayers(layerDirectory)).toThrow("has no .geojson file");
	});
});

describe("buildMapTiles", () => {
	test("stores a feature at its coordinates", async () => {
		const features = await readTileFeatures(buildRoadArchive());

		const coordinates = CORNER.map((point) =>
			point.map((degrees) => expect.closeTo(degrees, 4)),
		);
		expect(
			features.filter(({ layerName }) => layerName === "roads"),
		).toMatchObject([
			{ properties: { class: "primary" }, geometry: { coordinates } },
		]);
	});

	test("starts with the whole magic number, which MapLibre Native requires", () => {
		const archive = readFileSync(buildRoadArchive());

		expect(archive.toString("ascii", 0, 7)).toBe("PMTiles");
	});

	test("declares the map's bounds", () => {
		const archive = readFileSync(buildRoadArchive());

		const { minLon, minLat, maxLon, maxLat } = bytesToHeader(
			new Uint8Array(archive).buffer,
		);
		expect([minLon, minLat, maxLon, maxLat]).toEqual(MAP_BOUNDS);
	});
});

describe("the bundled layers", () => {
	test("name Seoul's 25 districts", () => {
		expect(loadLayers("data/map").districts.features).toHaveLength(25);
	});

	test("have no vertex far outside the map's bounds", () => {
		const [west, south, east, north] = MAP_BOUNDS;
		const vertices = Object.values(loadLayers("data/map"))
			.flatMap(({ features }) => features)
			.flatMap(({ geometry }) => chunk(geometry.coordinates.flat(2), 2));

		const outliers = vertices.filter(
			([lng, lat]) =>
				Math.max(west - lng, lng - east, south - lat, lat - north) >
				MAX_OVERFLOW_DEGREES,
		);

		expect(outliers).toEqual([]);
	});

	test("use only the badge offsets that the style draws", () => {
		const { features } = loadLayers("data/map").stationBadges;

		const offsets = uniq(
			features.map(({ properties }) => properties.badgeOffset),
		);
		expect(BADGE_OFFSETS).toEqual(expect.arrayContaining(offsets));
	});

	test("match assets/map/seoul.pmtiles", async () => {
		const expectedFeatures = await readTileFeatures(buildArchive("data/map"));

		const features = await readTileFeatures("assets/map/seoul.pmtiles");

		expect(features).toEqual(expectedFeatures);
	});
});

import { readdirSync } from "node:fs";
import { FoodType } from "@hanjari/functions/domain/enums";
import {
	MAP_FONT_STACK,
	MAP_GLYPH_RANGE,
	toMapLabel,
} from "@hanjari/functions/domain/map/glyphs";
import { createMapStyle } from "@hanjari/functions/domain/mapStyle";
import { validateStyleMin } from "@maplibre/maplibre-gl-style-spec";
import { compact, difference, range, uniq } from "es-toolkit";
import {
	listGlyphCharacters,
	readTileFeatures,
} from "../../../test/support/mapAssets";
import { createOverlayLayers, PIN_IMAGES } from "../../utils/mapOverlayLayers";
import { DARK_COLORS, LIGHT_COLORS } from "../../utils/styles/colors";

// A browser substitutes its own fonts for a missing glyph, so no screenshot shows these faults.

const GLYPH_DIRECTORY = "assets/map/glyphs";
const DEVICE_FONT_CHARACTERS = /[\u3040-\u30FF\u4E00-\u9FFF\uAC00-\uD7AF]/g;

let tileFeatures;

beforeAll(async () => {
	tileFeatures = await readTileFeatures("assets/map/seoul.pmtiles");
});

const createPhoneStyle = ({ isDark = false, language = "ko" } = {}) => {
	const style = createMapStyle({
		isDark,
		language,
		tilesUrl: "file:///seoul.pmtiles",
		glyphsUrl: "file:///{fontstack}/{range}.pbf",
	});
	const overlayLayers = createOverlayLayers(
		isDark ? DARK_COLORS : LIGHT_COLORS,
	);
	style.sources.overlay = { type: "geojson", data: {} };
	style.layers.push(
		...overlayLayers.map((layer) => ({ ...layer, source: "overlay" })),
	);
	return style;
};

const listLayoutValues = (propertyName) =>
	compact(
		createPhoneStyle().layers.map(({ layout }) => layout?.[propertyName]),
	);

const findMissingGlyphs = (text) =>
	difference(
		uniq([...text.replace(DEVICE_FONT_CHARACTERS, "")]),
		listGlyphCharacters(
			`${GLYPH_DIRECTORY}/${MAP_FONT_STACK}/${MAP_GLYPH_RANGE}.pbf`,
		),
	);

test.each([
	{ isDark: false, language: "ko" },
	{ isDark: true, language: "en" },
])("is a valid MapLibre style with %o", (options) => {
	expect(validateStyleMin(createPhoneStyle(options))).toEqual([]);
});

test("refers to no URL but the bundled tiles and glyphs", () => {
	const urls = JSON.stringify(createPhoneStyle()).match(/\w+:\/\/[^"]+/g);

	expect(urls).toEqual([
		"file:///{fontstack}/{range}.pbf",
		"pmtiles://file:///seoul.pmtiles",
	]);
});

test("draws exactly the layers of the bundled tiles", () => {
	const sourceLayers = compact(
		createPhoneStyle().layers.map((layer) => layer["source-layer"]),
	);

	expect(new Set(sourceLayers)).toEqual(
		new Set(tileFeatures.map(({ layerName }) => layerName)),
	);
});

test("sets every text in a bundled font stack", () => {
	const fontStacks = createPhoneStyle()
		.layers.filter(({ layout }) => layout?.["text-field"])
		.map(({ layout }) => layout["text-font"]?.join(","));

	expect(uniq(fontStacks)).toEqual(readdirSync(GLYPH_DIRECTORY));
});

test("has a glyph for every character in the tiles", () => {
	const text = tileFeatures
		.flatMap(({ properties }) => Object.values(properties))
		.join("");

	expect(findMissingGlyphs(text)).toEqual([]);
});

test("has a glyph for every character that a pin's label can keep", () => {
	const labels = range(0x10000).map((code) =>
		toMapLabel(String.fromCharCode(code)),
	);

	expect(findMissingGlyphs(labels.join(" "))).toEqual([]);
});

test("names every icon by food type", () => {
	expect(uniq(listLayoutValues("icon-image").map(String))).toEqual([
		"get,foodType",
	]);
});

test("bundles an image for every food type", () => {
	expect(Object.keys(PIN_IMAGES)).toEqual(Object.values(FoodType));
});

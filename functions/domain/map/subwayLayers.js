import { SUBWAY_LINE_COLORS } from "../subwayLines.js";
import {
	createTextLayer,
	createTileLayer,
	interpolateByZoom,
} from "./layerBuilders.js";

/** From this zoom, a station is a row of numbered badges instead of a dot. */
const BADGE_ZOOM = 12.5;
const BADGE_RADIUS = 7;
const BADGE_SPACING = 15;
const BADGE_TEXT_SIZE = 10;
// White is unreadable on the gold of line 9.
const BADGE_TEXT_COLOR = [
	"match",
	["get", "subwayLine"],
	"9",
	"#1B1C2E",
	"#FFFFFF",
];

/** The `badgeOffset` values of stations with up to three lines. */
export const BADGE_OFFSETS = [-1, -0.5, 0, 0.5, 1];

const getLineColor = (palette) => [
	"match",
	["get", "subwayLine"],
	...Object.entries(SUBWAY_LINE_COLORS).flat(),
	palette.rail,
];

// circle-translate cannot read a feature's properties, so each offset has its own layers.
const createBadgeLayers = (palette, badgeOffset) => {
	const offsetX = badgeOffset * BADGE_SPACING;
	const selection = {
		minzoom: BADGE_ZOOM,
		filter: ["==", ["get", "badgeOffset"], badgeOffset],
	};
	return [
		{
			id: `station-badges:${badgeOffset}`,
			type: "circle",
			...selection,
			paint: {
				"circle-radius": BADGE_RADIUS,
				"circle-color": getLineColor(palette),
				"circle-stroke-color": palette.halo,
				"circle-stroke-width": 1,
				"circle-translate": [offsetX, 0],
			},
		},
		createTextLayer({
			id: `station-badge-numbers:${badgeOffset}`,
			...selection,
			text: ["get", "subwayLine"],
			size: BADGE_TEXT_SIZE,
			color: BADGE_TEXT_COLOR,
			layout: {
				"text-offset": [offsetX / BADGE_TEXT_SIZE, 0],
				"text-allow-overlap": true,
			},
		}),
	].map((layer) => createTileLayer("stationBadges", layer));
};

export const createSubwayLineLayer = (palette) =>
	createTileLayer("subwayLines", {
		id: "subway-lines",
		type: "line",
		layout: { "line-cap": "round", "line-join": "round" },
		paint: {
			"line-color": getLineColor(palette),
			"line-width": interpolateByZoom({ 9: 1, 12: 1.8, 15: 2.4, 18: 5 }),
			"line-opacity": interpolateByZoom({ 11: 0.75, 14: 0.55 }),
		},
	});

export const createStationLayers = (palette, nameExpression) => [
	createTileLayer("stations", {
		id: "station-dots",
		type: "circle",
		minzoom: 11,
		maxzoom: BADGE_ZOOM,
		paint: {
			"circle-radius": interpolateByZoom({ 10: 1.2, 13: 3.5 }),
			"circle-color": palette.halo,
			"circle-stroke-color": getLineColor(palette),
			"circle-stroke-width": interpolateByZoom({ 10: 1, 13: 2 }),
		},
	}),
	...BADGE_OFFSETS.flatMap((offset) => createBadgeLayers(palette, offset)),
	createTileLayer(
		"stations",
		createTextLayer({
			id: "station-labels",
			minzoom: 11.5,
			text: nameExpression,
			size: interpolateByZoom({ 11: 10, 15: 12.5 }),
			color: palette.stationLabel,
			haloColor: palette.halo,
			layout: {
				"text-variable-anchor": ["top", "bottom"],
				"text-radial-offset": [
					"step",
					["zoom"],
					0.6,
					Math.floor(BADGE_ZOOM),
					0.9,
				],
				"text-max-width": 9,
				// A transfer station keeps its label when two collide.
				"symbol-sort-key": ["*", -1, ["get", "lineCount"]],
			},
		}),
	),
];

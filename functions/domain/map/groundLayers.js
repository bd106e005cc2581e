import { mapValues } from "es-toolkit";
import {
	createTileLayer,
	interpolateByZoom,
	matchClasses,
} from "./layerBuilders.js";

const CASING_WIDTH = 1.6;

// The `class` values are those of OpenMapTiles, from the lowest rank to the highest.
const ROAD_RANKS = [
	{
		classes: ["tertiary", "minor"],
		minzoom: 13,
		widthByZoom: { 13: 1.5, 15: 5, 18: 22 },
	},
	{
		classes: ["secondary"],
		minzoom: 11,
		widthByZoom: { 11: 0.8, 13: 3, 15: 8, 18: 34 },
	},
	{
		classes: ["primary"],
		minzoom: 9,
		widthByZoom: { 9: 0.6, 11: 2.2, 13: 5.5, 15: 14, 18: 64 },
	},
	{
		classes: ["motorway", "trunk"],
		minzoom: 9,
		widthByZoom: { 9: 1, 11: 2.4, 13: 5, 15: 12, 18: 56 },
		isMotorway: true,
	},
];

const createLineLayer = (sourceLayer, { color, widthByZoom, ...layer }) =>
	createTileLayer(sourceLayer, {
		type: "line",
		layout: { "line-cap": "round", "line-join": "round" },
		paint: {
			"line-color": color,
			"line-width": interpolateByZoom(widthByZoom),
		},
		...layer,
	});

const createWaterLayers = (palette) => [
	createLineLayer("water", {
		id: "streams",
		filter: matchClasses(["stream"]),
		color: palette.water,
		widthByZoom: { 10: 0.8, 13: 3, 15: 8, 18: 44 },
	}),
	createLineLayer("water", {
		id: "rivers",
		filter: matchClasses(["river"]),
		color: palette.water,
		widthByZoom: { 10: 2, 13: 9, 15: 30, 18: 180 },
	}),
	createTileLayer("water", {
		id: "water",
		type: "fill",
		filter: ["==", ["geometry-type"], "Polygon"],
		paint: { "fill-color": palette.water },
	}),
];

// Every casing lies below every surface, so that roads merge at a junction.
const createRoadLayers = (palette) => [
	...ROAD_RANKS.map(({ classes, minzoom, widthByZoom, isMotorway }) =>
		createLineLayer("roads", {
			id: `${classes[0]}-casings`,
			minzoom,
			filter: matchClasses(classes),
			color: isMotorway ? palette.motorwayCasing : palette.roadCasing,
			widthByZoom: mapValues(
				widthByZoom,
				(width) => width + Math.min(width, CASING_WIDTH),
			),
		}),
	),
	...ROAD_RANKS.map(({ classes, minzoom, widthByZoom, isMotorway }) =>
		createLineLayer("roads", {
			id: `${classes[0]}-roads`,
			minzoom,
			filter: matchClasses(classes),
			color: isMotorway ? palette.motorway : palette.road,
			widthByZoom,
		}),
	),
];

export const createGroundLayers = (palette) => [
	{
		id: "land",
		type: "background",
		paint: { "background-color": palette.land },
	},
	createTileLayer("parks", {
		id: "parks",
		type: "fill",
		paint: {
			"fill-color": [
				"case",
				matchClasses(["mountain"]),
				palette.mountain,
				palette.park,
			],
		},
	}),
	...createWaterLayers(palette),
	createLineLayer("roads", {
		id: "railways",
		minzoom: 12,
		filter: matchClasses(["rail"]),
		color: palette.rail,
		widthByZoom: { 12: 0.5, 18: 3 },
	}),
	...createRoadLayers(palette),
];

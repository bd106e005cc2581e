import { MAP_FONT_STACK } from "./glyphs.js";

export const TILE_SOURCE_ID = "seoul";

/** Returns an expression that runs through `valueByZoom`, whose keys are integer zooms. */
export const interpolateByZoom = (valueByZoom) => [
	"interpolate",
	["exponential", 1.4],
	["zoom"],
	...Object.entries(valueByZoom).flatMap(([zoom, value]) => [
		Number(zoom),
		value,
	]),
];

export const matchClasses = (classes) => [
	"match",
	["get", "class"],
	classes,
	true,
	false,
];

/** Binds a style layer to the layer of the tiles that is named `sourceLayer`. */
export const createTileLayer = (sourceLayer, layer) => ({
	source: TILE_SOURCE_ID,
	"source-layer": sourceLayer,
	...layer,
});

export const createTextLayer = ({
	text,
	size,
	color,
	haloColor,
	layout,
	...layer
}) => ({
	type: "symbol",
	layout: {
		"text-field": text,
		"text-font": [MAP_FONT_STACK],
		"text-size": size,
		...layout,
	},
	paint: {
		"text-color": color,
		...(haloColor && { "text-halo-color": haloColor, "text-halo-width": 1.4 }),
	},
	...layer,
});

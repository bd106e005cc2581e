import {
	createTextLayer,
	createTileLayer,
	interpolateByZoom,
	matchClasses,
} from "./layerBuilders.js";

const listLabels = (palette) => [
	{
		id: "road-labels",
		sourceLayer: "roads",
		minzoom: 12.5,
		size: interpolateByZoom({ 13: 9.5, 17: 13 }),
		color: palette.roadLabel,
		layout: { "symbol-placement": "line", "symbol-spacing": 280 },
	},
	{
		id: "stream-labels",
		sourceLayer: "water",
		minzoom: 12,
		filter: matchClasses(["river", "stream"]),
		size: 11,
		color: palette.waterLabel,
		layout: { "symbol-placement": "line", "symbol-spacing": 360 },
	},
	{
		id: "centerline-labels",
		sourceLayer: "water",
		filter: matchClasses(["centerline"]),
		size: interpolateByZoom({ 10: 10, 14: 15 }),
		color: palette.waterLabel,
		haloColor: palette.water,
		layout: {
			"symbol-placement": "line",
			"symbol-spacing": 420,
			"text-letter-spacing": 0.2,
		},
	},
	{
		id: "park-labels",
		sourceLayer: "parkLabels",
		minzoom: 12,
		filter: ["!", matchClasses(["mountain"])],
		size: interpolateByZoom({ 12: 10, 16: 12.5 }),
		color: palette.parkLabel,
		layout: { "text-max-width": 8 },
	},
	{
		id: "mountain-labels",
		sourceLayer: "parkLabels",
		filter: matchClasses(["mountain"]),
		size: interpolateByZoom({ 10: 10, 14: 13 }),
		color: palette.parkLabel,
	},
	{
		id: "district-labels",
		sourceLayer: "districts",
		maxzoom: 12.5,
		size: interpolateByZoom({ 9: 10, 12: 14 }),
		color: palette.districtLabel,
		layout: { "text-letter-spacing": 0.04 },
	},
];

/** Of two labels that collide, MapLibre keeps the one in the later layer. */
export const createLabelLayers = (palette, nameExpression) =>
	listLabels(palette).map(({ sourceLayer, ...label }) =>
		createTileLayer(
			sourceLayer,
			createTextLayer({
				text: nameExpression,
				haloColor: palette.halo,
				...label,
			}),
		),
	);

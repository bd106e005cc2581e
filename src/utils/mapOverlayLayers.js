import { FoodType } from "@hanjari/functions/domain/enums";
import { createTextLayer } from "@hanjari/functions/domain/map/layerBuilders";
import { FeatureKind } from "./mapPins";

// The food illustrations, with a margin that makes each as wide as its pin, so that labels avoid the whole pin.
export const PIN_IMAGES = {
	[FoodType.KOREAN]: require("../../assets/map/pins/korean.png"),
	[FoodType.WESTERN]: require("../../assets/map/pins/western.png"),
	[FoodType.JAPANESE]: require("../../assets/map/pins/japanese.png"),
	[FoodType.ASIAN]: require("../../assets/map/pins/asian.png"),
	[FoodType.OTHER]: require("../../assets/map/pins/other.png"),
};
const PIN_IMAGE_SIZE = 96;
const PIN_LABEL_SIZE = 12;
const PIN_LABEL_GAP = 4;

const matchKind = (kind) => ["==", ["get", "kind"], kind];

const createCircleLayer = ({
	id,
	kind,
	radius,
	color,
	strokeColor,
	strokeWidth,
	strokeOpacity = 1,
}) => ({
	id,
	type: "circle",
	filter: matchKind(kind),
	paint: {
		"circle-radius": radius,
		"circle-color": color,
		"circle-stroke-color": strokeColor,
		"circle-stroke-width": strokeWidth,
		"circle-stroke-opacity": strokeOpacity,
	},
});

const createSearchAreaLayers = (colors) => [
	{
		id: "search-area",
		type: "fill",
		filter: matchKind(FeatureKind.SEARCH_AREA),
		paint: { "fill-color": colors.primary, "fill-opacity": 0.04 },
	},
	{
		id: "search-area-outline",
		type: "line",
		filter: matchKind(FeatureKind.SEARCH_AREA),
		paint: {
			"line-color": colors.primary,
			"line-opacity": 0.4,
			"line-width": 1.5,
		},
	},
];

const createPinLayers = (colors, { kind, radius, color, strokeColor }) => [
	// Below the icons, so that a name gives way to another bar's pin.
	createTextLayer({
		id: `${kind}-names`,
		filter: matchKind(kind),
		text: ["get", "label"],
		size: PIN_LABEL_SIZE,
		color: colors.primary,
		haloColor: colors.surface,
		layout: {
			"text-anchor": "top",
			"text-offset": [0, (radius + PIN_LABEL_GAP) / PIN_LABEL_SIZE],
			"text-max-width": 9,
			"text-padding": 0,
		},
	}),
	createCircleLayer({
		id: `${kind}-circles`,
		kind,
		radius,
		color,
		strokeColor,
		strokeWidth: 2,
	}),
	{
		id: `${kind}-icons`,
		type: "symbol",
		filter: matchKind(kind),
		layout: {
			"icon-image": ["get", "foodType"],
			"icon-size": (2 * radius) / PIN_IMAGE_SIZE,
			"icon-allow-overlap": true,
		},
	},
];

const createClusterLayers = (colors) => [
	createCircleLayer({
		id: "cluster-circles",
		kind: FeatureKind.CLUSTER,
		radius: ["step", ["get", "barCount"], 15, 10, 17, 100, 20],
		color: colors.primary,
		strokeColor: colors.primary,
		strokeWidth: 4,
		strokeOpacity: 0.22,
	}),
	createTextLayer({
		id: "cluster-counts",
		filter: matchKind(FeatureKind.CLUSTER),
		text: ["get", "label"],
		size: 14,
		color: colors.onPrimary,
		layout: { "text-allow-overlap": true, "text-padding": 9 },
	}),
];

const createUserLayers = (colors) => {
	const dot = { kind: FeatureKind.USER, radius: 6, color: colors.accent };
	return [
		createCircleLayer({
			...dot,
			id: "user-halo",
			strokeColor: colors.accent,
			strokeWidth: 12,
			strokeOpacity: 0.22,
		}),
		createCircleLayer({
			...dot,
			id: "user-dot",
			strokeColor: colors.onScrim,
			strokeWidth: 2.5,
		}),
	];
};

/** Returns the style layers of createOverlay's features, from bottom to top. */
export const createOverlayLayers = (colors) => [
	...createSearchAreaLayers(colors),
	...createPinLayers(colors, {
		kind: FeatureKind.PIN,
		radius: 16,
		color: colors.surface,
		strokeColor: colors.primary,
	}),
	...createClusterLayers(colors),
	...createUserLayers(colors),
	...createPinLayers(colors, {
		kind: FeatureKind.SELECTED_PIN,
		radius: 22,
		color: colors.primary,
		strokeColor: colors.surface,
	}),
];

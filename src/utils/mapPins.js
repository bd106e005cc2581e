import { getDistanceMeters } from "@hanjari/functions/domain/distance";
import {
	MAX_MAP_ZOOM,
	MIN_MAP_ZOOM,
} from "@hanjari/functions/domain/map/extent";
import {
	createPointFeature,
	toPosition,
} from "@hanjari/functions/domain/map/geoJson";
import { toMapLabel } from "@hanjari/functions/domain/map/glyphs";
import { minBy } from "es-toolkit";
import truncate from "es-toolkit/compat/truncate";
import Supercluster from "supercluster";

const CLUSTER_RADIUS_POINTS = 50;
const MAX_LABEL_LENGTH = 18;

/** The `kind` property of a feature in the map's overlay. */
export const FeatureKind = {
	SEARCH_AREA: "searchArea",
	CLUSTER: "cluster",
	PIN: "pin",
	SELECTED_PIN: "selectedPin",
	USER: "user",
};

const PRESSABLE_KINDS = [
	FeatureKind.CLUSTER,
	FeatureKind.PIN,
	FeatureKind.SELECTED_PIN,
];

export const createPinFeature = (bar, kind) =>
	createPointFeature(bar, {
		kind,
		barId: bar.id,
		foodType: bar.foodType,
		label: truncate(toMapLabel(bar.name), { length: MAX_LABEL_LENGTH }),
	});

const toOverlayFeature = ({ geometry, properties }) =>
	properties.cluster
		? createPointFeature(toPosition(geometry.coordinates), {
				kind: FeatureKind.CLUSTER,
				clusterId: properties.cluster_id,
				barCount: properties.point_count,
				label: String(properties.point_count_abbreviated),
			})
		: createPinFeature(properties.bar, FeatureKind.PIN);

/** Clusters `bars` once for every zoom, so that moving the map costs only a lookup. */
export const createPinIndex = (bars) => {
	const clusterIndex = new Supercluster({
		radius: CLUSTER_RADIUS_POINTS,
		minZoom: MIN_MAP_ZOOM,
		maxZoom: MAX_MAP_ZOOM,
	}).load(bars.map((bar) => createPointFeature(bar, { bar })));

	return {
		/** Returns the pins and clusters inside `bounds`, [west, south, east, north]. */
		listFeatures: ({ bounds, zoom }) =>
			clusterIndex.getClusters(bounds, Math.round(zoom)).map(toOverlayFeature),
		/** Exceeds MAX_MAP_ZOOM for bars that no zoom separates, such as the floors of one building. */
		getExpansionZoom: (clusterId) =>
			clusterIndex.getClusterExpansionZoom(clusterId),
		listBarIds: (clusterId) =>
			clusterIndex
				.getLeaves(clusterId, Infinity)
				.map(({ properties }) => properties.bar.id),
	};
};

/** Returns the pin or cluster nearest to a press, or undefined for a press on the base map. */
export const findPressedFeature = ({ lngLat, features }) =>
	minBy(
		features.filter(({ properties }) =>
			PRESSABLE_KINDS.includes(properties.kind),
		),
		({ geometry }) =>
			getDistanceMeters(toPosition(lngLat), toPosition(geometry.coordinates)),
	);

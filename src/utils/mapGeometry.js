import { toCoordinates } from "@hanjari/functions/domain/map/geoJson";
import { range } from "es-toolkit";

const METERS_PER_LATITUDE_DEGREE = 111_195;
const WORLD_WIDTH_AT_ZOOM_0 = 512;
const CIRCLE_WIDTH_RATIO = 0.94;
const CIRCLE_VERTEX_COUNT = 96;

/** Returns the degrees of each axis that `meters` spans at `position`. */
const toDegreeSpans = (position, meters) => {
	const latSpan = meters / METERS_PER_LATITUDE_DEGREE;
	return {
		latSpan,
		lngSpan: latSpan / Math.cos((position.lat * Math.PI) / 180),
	};
};

/** Returns the camera at which a circle just fits a view that is `viewWidth` points wide. */
export const getCircleCamera = (center, radiusMeters, viewWidth) => {
	const { lngSpan } = toDegreeSpans(center, 2 * radiusMeters);
	const worldWidth = (viewWidth * CIRCLE_WIDTH_RATIO * 360) / lngSpan;
	return {
		center: toCoordinates(center),
		zoom: Math.log2(worldWidth / WORLD_WIDTH_AT_ZOOM_0),
	};
};

/** Returns a circle as the closed ring of a GeoJSON polygon. */
export const createCircleRing = (center, radiusMeters) => {
	const { latSpan, lngSpan } = toDegreeSpans(center, radiusMeters);
	const vertices = range(CIRCLE_VERTEX_COUNT).map((index) => {
		const angle = (2 * Math.PI * index) / CIRCLE_VERTEX_COUNT;
		return [
			center.lng + lngSpan * Math.cos(angle),
			center.lat + latSpan * Math.sin(angle),
		];
	});
	return [...vertices, vertices[0]];
};

/** Extends each side of [west, south, east, north] by `ratio` of its size. */
export const padBounds = ([west, south, east, north], ratio) => {
	const lngPadding = (east - west) * ratio;
	const latPadding = (north - south) * ratio;
	return [
		west - lngPadding,
		south - latPadding,
		east + lngPadding,
		north + latPadding,
	];
};

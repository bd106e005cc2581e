import { range } from "es-toolkit";
import { MAP_BOUNDS, MIN_MAP_ZOOM } from "../../functions/domain/map/extent.js";

// MapLibre magnifies these tiles at higher zooms; their grid is 0.5 m.
export const MAX_TILE_ZOOM = 14;

const getTileX = (lng, zoom) => Math.floor((lng / 360 + 0.5) * 2 ** zoom);

const getTileY = (lat, zoom) => {
	const mercatorY = Math.asinh(Math.tan((lat * Math.PI) / 180));
	return Math.floor((0.5 - mercatorY / (2 * Math.PI)) * 2 ** zoom);
};

/** Returns the [zoom, x, y] of every tile that MAP_BOUNDS touches. */
export const listTileAddresses = () => {
	const [west, south, east, north] = MAP_BOUNDS;
	return range(MIN_MAP_ZOOM, MAX_TILE_ZOOM + 1).flatMap((zoom) =>
		range(getTileX(west, zoom), getTileX(east, zoom) + 1).flatMap((x) =>
			range(getTileY(north, zoom), getTileY(south, zoom) + 1).map((y) => [
				zoom,
				x,
				y,
			]),
		),
	);
};

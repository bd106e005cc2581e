/** What the tiles cover, as [west, south, east, north]. */
export const MAP_BOUNDS = [126.6, 37.25, 127.4, 37.85];

export const MIN_MAP_ZOOM = 9;
export const MAX_MAP_ZOOM = 18;

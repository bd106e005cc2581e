/** Converts a `{ lat, lng }` position to GeoJSON's [lng, lat]. */
export const toCoordinates = ({ lat, lng }) => [lng, lat];

export const toPosition = ([lng, lat]) => ({ lat, lng });

export const createFeature = (type, coordinates, properties = {}) => ({
	type: "Feature",
	properties,
	geometry: { type, coordinates },
});

export const createPointFeature = (position, properties) =>
	createFeature("Point", toCoordinates(position), properties);

export const createFeatureCollection = (features) => ({
	type: "FeatureCollection",
	features,
});

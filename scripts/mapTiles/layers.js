import { readdirSync, readFileSync } from "node:fs";
import { basename, join } from "node:path";
import { mapValues, meanBy, pick, pickBy } from "es-toolkit";
import {
	createFeature,
	createFeatureCollection,
} from "../../functions/domain/map/geoJson.js";
import { toMapLabel } from "../../functions/domain/map/glyphs.js";
import { smoothGeometry } from "./curves.js";
import { createSubwayFeatures } from "./subwayFeatures.js";

const LAYER_EXTENSION = ".geojson";

const readFeaturesByLayer = (layerDirectory) => {
	const fileNames = readdirSync(layerDirectory).filter((fileName) =>
		fileName.endsWith(LAYER_EXTENSION),
	);
	if (fileNames.length === 0) {
		throw new Error(
			`layerDirectory=${layerDirectory} has no ${LAYER_EXTENSION} file`,
		);
	}
	return Object.fromEntries(
		fileNames.map((fileName) => [
			basename(fileName, LAYER_EXTENSION),
			JSON.parse(readFileSync(join(layerDirectory, fileName), "utf8")).features,
		]),
	);
};

// MapLibre would label a polygon once in every tile that it crosses.
const createLabelPoints = (features) =>
	features
		.filter(
			({ geometry, properties }) =>
				geometry.type === "Polygon" && properties?.name,
		)
		.map(({ geometry, properties }) => {
			const vertices = geometry.coordinates[0].slice(1);
			const center = [
				meanBy(vertices, ([lng]) => lng),
				meanBy(vertices, ([, lat]) => lat),
			];
			return createFeature(
				"Point",
				center,
				pick(properties, ["class", "name", "nameEn"]),
			);
		});

const prepareFeature = (feature) => {
	const { isCurved, name, nameEn, ...properties } = feature.properties ?? {};
	const labels = mapValues(pickBy({ name, nameEn }, Boolean), toMapLabel);
	return {
		type: "Feature",
		properties: { ...properties, ...labels },
		geometry: isCurved ? smoothGeometry(feature.geometry) : feature.geometry,
	};
};

/**
 * Returns a FeatureCollection by layer name: one for each GeoJSON file of
 * `layerDirectory`, the park labels, and the subway's.
 */
export const loadLayers = (layerDirectory) => {
	const featuresByLayer = readFeaturesByLayer(layerDirectory);
	return mapValues(
		{
			...featuresByLayer,
			parkLabels: createLabelPoints(featuresByLayer.parks ?? []),
			...createSubwayFeatures(),
		},
		(features) => createFeatureCollection(features.map(prepareFeature)),
	);
};

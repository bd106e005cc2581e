import { readFileSync } from "node:fs";
import { VectorTile } from "@mapbox/vector-tile";
import { range } from "es-toolkit";
import Pbf from "pbf";
import { PMTiles } from "pmtiles";
import {
	listTileAddresses,
	MAX_TILE_ZOOM,
} from "../../scripts/mapTiles/tileAddresses.js";

// Field numbers of glyphs.proto: a file has stacks, a stack has glyphs, and a glyph has an id.
const STACK_FIELD = 1;
const GLYPH_FIELD = 3;
const GLYPH_ID_FIELD = 1;

const openArchive = (archivePath) => {
	const { buffer } = new Uint8Array(readFileSync(archivePath));
	return new PMTiles({
		getKey: () => archivePath,
		getBytes: async (offset, length) => ({
			data: buffer.slice(offset, offset + length),
		}),
	});
};

const decodeTile = (data, [zoom, x, y]) =>
	Object.entries(new VectorTile(new Pbf(data)).layers).flatMap(
		([layerName, layer]) =>
			range(layer.length).map((index) => ({
				layerName,
				...layer.feature(index).toGeoJSON(x, y, zoom),
			})),
	);

/** Returns the GeoJSON features of an archive's most detailed tiles, each with its `layerName`. */
export const readTileFeatures = async (archivePath) => {
	const archive = openArchive(archivePath);
	const addresses = listTileAddresses().filter(
		([zoom]) => zoom === MAX_TILE_ZOOM,
	);
	const features = [];
	for (const address of addresses) {
		const tile = await archive.getZxy(...address);
		if (tile) features.push(...decodeTile(tile.data, address));
	}
	return features;
};

/** Returns the characters that a MapLibre glyph file can draw. */
export const listGlyphCharacters = (filePath) => {
	const readGlyph = (field, characters, pbf) => {
		if (field === GLYPH_ID_FIELD)
			characters.push(String.fromCodePoint(pbf.readVarint()));
	};
	const readStack = (field, characters, pbf) => {
		if (field === GLYPH_FIELD) pbf.readMessage(readGlyph, characters);
	};
	const readFile = (field, characters, pbf) => {
		if (field === STACK_FIELD) pbf.readMessage(readStack, characters);
	};
	return new Pbf(readFileSync(filePath)).readFields(readFile, []);
};

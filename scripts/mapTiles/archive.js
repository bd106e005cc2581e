import { mapValues, pickBy } from "es-toolkit";
import GeoJSONVT from "geojson-vt";
import { BufferWriter, S2PMTilesWriter, TileType } from "s2-pmtiles";
import vtPbf from "vt-pbf";
import { MAP_BOUNDS } from "../../functions/domain/map/extent.js";
import { listTileAddresses, MAX_TILE_ZOOM } from "./tileAddresses.js";

// https://github.com/protomaps/PMTiles/blob/main/spec/v3/spec.md#3-header
const HEADER_MAGIC_NUMBER = "PMTiles";
const HEADER_BOUNDS_OFFSET = 102;
const HEADER_COORDINATE_SCALE = 1e7;

/**
 * s2-pmtiles writes two bytes of the magic number and no bounds. MapLibre Native
 * requires all seven bytes, and no renderer requests a tile outside the bounds.
 */
const completeHeader = (archive) => {
	archive.write(HEADER_MAGIC_NUMBER);
	MAP_BOUNDS.forEach((degrees, index) =>
		archive.writeInt32LE(
			Math.round(degrees * HEADER_COORDINATE_SCALE),
			HEADER_BOUNDS_OFFSET + index * Int32Array.BYTES_PER_ELEMENT,
		),
	);
	return archive;
};

/** Returns the bytes of a PMTiles archive. `layers` has a FeatureCollection by layer name. */
export const createTileArchive = async (layers) => {
	const tileIndexes = mapValues(
		layers,
		(collection) => new GeoJSONVT(collection, { maxZoom: MAX_TILE_ZOOM }),
	);
	const output = new BufferWriter();
	const writer = new S2PMTilesWriter(output, TileType.Pbf);

	for (const address of listTileAddresses()) {
		const tileLayers = pickBy(
			mapValues(tileIndexes, (tileIndex) => tileIndex.getTile(...address)),
			(tileLayer) => tileLayer?.features.length > 0,
		);
		if (Object.keys(tileLayers).length === 0) continue;
		await writer.writeTileXYZ(
			...address,
			vtPbf.fromGeojsonVt(tileLayers, { version: 2 }),
		);
	}
	await writer.commit({
		vector_layers: Object.keys(layers).map((id) => ({ id, fields: {} })),
	});
	return completeHeader(Buffer.from(output.commit()));
};

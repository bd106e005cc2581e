// Builds the bundled map tiles from a directory of GeoJSON layers. See docs/map.md.
// Usage: node scripts/buildMapTiles.js [--layers DIRECTORY] [--output FILE]
import { writeFileSync } from "node:fs";
import { parseArgs } from "node:util";
import { createTileArchive } from "./mapTiles/archive.js";
import { loadLayers } from "./mapTiles/layers.js";

const { layers: layerDirectory, output: outputPath } = parseArgs({
	options: {
		layers: { type: "string", default: "data/map" },
		output: { type: "string", default: "assets/map/seoul.pmtiles" },
	},
}).values;

const archive = await createTileArchive(loadLayers(layerDirectory));
writeFileSync(outputPath, archive);
console.log(`Wrote ${archive.length} bytes to ${outputPath}`);

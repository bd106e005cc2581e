import { Language } from "./enums.js";
import { createGroundLayers } from "./map/groundLayers.js";
import { createLabelLayers } from "./map/labelLayers.js";
import { TILE_SOURCE_ID } from "./map/layerBuilders.js";
import { DARK_MAP_PALETTE, LIGHT_MAP_PALETTE } from "./map/palettes.js";
import {
	createStationLayers,
	createSubwayLineLayer,
} from "./map/subwayLayers.js";

/**
 * Returns the MapLibre style of the base map. `tilesUrl` is the absolute URL of
 * assets/map/seoul.pmtiles, and `glyphsUrl` is a URL template for
 * assets/map/glyphs with the tokens {fontstack} and {range}.
 */
export const createMapStyle = ({ isDark, language, tilesUrl, glyphsUrl }) => {
	const palette = isDark ? DARK_MAP_PALETTE : LIGHT_MAP_PALETTE;
	const nameExpression =
		language === Language.KOREAN
			? ["get", "name"]
			: ["coalesce", ["get", "nameEn"], ["get", "name"]];

	return {
		version: 8,
		glyphs: glyphsUrl,
		sources: {
			[TILE_SOURCE_ID]: { type: "vector", url: `pmtiles://${tilesUrl}` },
		},
		layers: [
			...createGroundLayers(palette),
			createSubwayLineLayer(palette),
			...createLabelLayers(palette, nameExpression),
			...createStationLayers(palette, nameExpression),
		],
	};
};

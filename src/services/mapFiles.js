import {
	MAP_FONT_STACK,
	MAP_GLYPH_RANGE,
} from "@hanjari/functions/domain/map/glyphs";
import { Asset } from "expo-asset";
import { Directory, File, Paths } from "expo-file-system";
import { GLYPHS_ASSET, TILES_ASSET } from "./mapAssets";

/** Resolves to the file URLs that createMapStyle needs. */
export const prepareMapFiles = async () => {
	const [tiles, glyphs] = await Asset.loadAsync([TILES_ASSET, GLYPHS_ASSET]);

	// An asset's file name is a hash, but MapLibre finds glyphs by font stack and range.
	const fontDirectory = new Directory(Paths.cache, MAP_FONT_STACK);
	fontDirectory.create({ idempotent: true });
	const glyphFile = new File(fontDirectory, `${MAP_GLYPH_RANGE}.pbf`);
	await new File(glyphs.localUri).copy(glyphFile, { overwrite: true });

	return {
		tilesUrl: tiles.localUri,
		glyphsUrl: glyphFile.uri.replace(
			`${MAP_FONT_STACK}/${MAP_GLYPH_RANGE}`,
			"{fontstack}/{range}",
		),
	};
};

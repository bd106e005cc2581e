import { normalizeText } from "../text.js";

/** The one font stack, and the one range of it, under assets/map/glyphs. */
export const MAP_FONT_STACK = "Pretendard-SemiBold";
export const MAP_GLYPH_RANGE = "0-255";

// The bundled range is Latin-1. MapLibre draws kana, Han and Hangul syllables with device fonts.
const UNSUPPORTED_CHARACTERS =
	/[^\u0020-\u007E\u00A1-\u00FF\u3041-\u30FF\u4E00-\u9FFF\uAC00-\uD7A3]/g;

/**
 * Removes the characters that have no glyph. On a phone, one request for a
 * missing glyph range hides every symbol of the tile that made it.
 */
export const toMapLabel = (text) =>
	normalizeText(text)
		.replace(/[‘’]/g, "'")
		.replace(UNSUPPORTED_CHARACTERS, " ")
		.replace(/ +/g, " ")
		.trim();

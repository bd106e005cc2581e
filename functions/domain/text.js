// Hangul fillers and the blank braille cell render as nothing, but trim() keeps them.
const BLANK_CHARACTERS = /[\u115F\u1160\u3164\uFFA0\u2800]/g;
const ZERO_WIDTH_CHARACTERS = /[\u200B\u2060\uFEFF]/g;

/** Returns the form in which users' text is counted, stored and searched. */
export const normalizeText = (text) =>
	text
		.replace(ZERO_WIDTH_CHARACTERS, "")
		.normalize("NFC")
		.replace(BLANK_CHARACTERS, " ")
		.trim();

export const countCharacters = (text) => [...normalizeText(text)].length;

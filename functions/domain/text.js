// Hangul fillers and the blank braille cell render as nothing, but trim() keeps them.
const BLANK_CHARACTERS = /[\u115F\u1160\u3164\uFFA0\u2800]/g;
// Soft hyphens, zero-width spaces and direction marks.
const ZERO_WIDTH_CHARACTERS =
	/[\u00AD\u061C\u180E\u200B\u200C\u200E\u200F\u202A-\u202E\u2060-\u206F\uFEFF]/g;
// Emoji need joiners and variation selectors, but only after a visible character.
const UNATTACHED_MODIFIERS = /(^|\s)(?:\u200D|[\uFE00-\uFE0F])+/g;

/** Returns the form in which users' text is counted, stored and searched. */
export const normalizeText = (text) =>
	text
		.replace(ZERO_WIDTH_CHARACTERS, "")
		.normalize("NFC")
		.replace(BLANK_CHARACTERS, " ")
		.replace(UNATTACHED_MODIFIERS, "$1")
		.trim();

export const countCharacters = (text) => [...normalizeText(text)].length;

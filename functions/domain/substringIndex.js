import { range, uniq } from "es-toolkit";
import { normalizeText } from "./text.js";

// Firestore cannot match part of a string, so bars and users store every short
// substring of their name in `searchKeys`.

const MAX_KEY_LENGTH = 10;

/** Returns `text` without the differences of case, character width and spacing. */
export const toComparableText = (text) =>
	normalizeText(text).normalize("NFKC").toLowerCase().replace(/\s/g, "");

export const toSearchKey = (searchText) =>
	[...toComparableText(searchText)].slice(0, MAX_KEY_LENGTH).join("");

export const listSearchKeys = (name) => {
	const characters = [...toComparableText(name)];
	return uniq(
		characters.flatMap((_character, startIndex) =>
			range(1, MAX_KEY_LENGTH + 1).map((length) =>
				characters.slice(startIndex, startIndex + length).join(""),
			),
		),
	);
};

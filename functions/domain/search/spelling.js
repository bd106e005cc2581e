import { disassemble } from "es-hangul";
import { memoize } from "es-toolkit";
import { normalizeText } from "../text.js";

const FULL_WIDTH_CHARACTERS = /[\uFF01-\uFF5E\uFFE6]/g;
const DIACRITICS_AND_APOSTROPHES = /[\u0300-\u036F]|['`‘’ʼ]/g;
// Kana and Han characters stay, since bar names use them.
const SEPARATORS = /[^0-9a-z가-힣ㄱ-ㅣぁ-ヺ一-鿿]/g;

/** Returns lower-case NFC text with no full-width form, diacritic or apostrophe. */
export const normalizeQuery = (text) =>
	normalizeText(text)
		// NFKC on the whole text would also turn ㅎ into a conjoining jamo.
		.replace(FULL_WIDTH_CHARACTERS, (character) => character.normalize("NFKC"))
		.normalize("NFD")
		.replace(DIACRITICS_AND_APOSTROPHES, "")
		.normalize("NFC")
		.toLowerCase()
		.replace(/\s+/g, " ");

export const removeSeparators = (text) => text.replace(SEPARATORS, "");

/** Returns the form in which names are compared. */
export const toSearchKey = (text) => removeSeparators(normalizeQuery(text));

export const hasHangul = (text) => /[가-힣ㄱ-ㅣ]/.test(text);

/** Turns a comma-separated word list into lexicon keys. */
export const splitWordList = (wordList) =>
	wordList.split(",").map(removeSeparators);

const disassembleCharacter = memoize(disassemble);

/** Spells Hangul as it is typed, so that a half-typed syllable is a prefix of the whole. */
export const toJamo = (text) =>
	text.replace(/[가-힣ㄱ-ㅣ]/g, (character) => disassembleCharacter(character));

const ROMANIZATION_RULES = [
	[/t?ch|z/g, "j"],
	[/sh/g, "s"],
	[/c?k|c/g, "g"],
	[/p/g, "b"],
	[/t/g, "d"],
	[/r/g, "l"],
	[/ee/g, "i"],
	[/a[eiy](?![aeiou])/g, "e"],
	[/e?[ou]+/g, "u"],
	[/ngl/g, "ngn"],
	[/nl|ln/g, "l"],
	[/[bm]l/g, "mn"],
	[/(.)\1/g, "$1"],
];

/** Revised Romanization, McCune–Reischauer and ad-hoc spellings of a name share this key. */
export const toRomanizationKey = (text) =>
	ROMANIZATION_RULES.reduce(
		(key, [pattern, replacement]) => key.replace(pattern, replacement),
		text,
	);

/** An edit is an insertion, a deletion, a substitution or a transposition. */
export const isWithinEditDistance = (left, right, maxEditCount) => {
	if (Math.abs(left.length - right.length) > maxEditCount) return false;
	if (left === right) return true;
	if (maxEditCount === 0) return false;

	let index = 0;
	while (left[index] === right[index]) index += 1;

	const matchesAfterSkip = (leftCount, rightCount) =>
		isWithinEditDistance(
			left.slice(index + leftCount),
			right.slice(index + rightCount),
			maxEditCount - 1,
		);
	const isTransposed =
		left[index] === right[index + 1] && left[index + 1] === right[index];
	return (
		matchesAfterSkip(1, 1) ||
		matchesAfterSkip(1, 0) ||
		matchesAfterSkip(0, 1) ||
		(isTransposed && matchesAfterSkip(2, 2))
	);
};

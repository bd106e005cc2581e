import { memoize, range, uniq } from "es-toolkit";
import Fuse from "fuse.js";
import {
	BarSort,
	DEFAULT_RADIUS_METERS,
	filterBars,
	sortBars,
} from "./barList.js";
import { toJamo, toSearchKey } from "./search/spelling.js";

const MAX_CANDIDATE_COUNT = 100;
const MAX_RESULT_COUNT = 50;
// The longest pattern that Fuse matches in one piece.
const MAX_SPELLING_LENGTH = 32;
const FUSE_OPTIONS = {
	keys: ["spelling"],
	threshold: 0.3,
	ignoreLocation: true,
};

/**
 * Ranks by open state, rating and distance. Without `station` it covers the
 * whole city, and distances are from `defaultOrigin`.
 */
export const searchBarsByCriteria = (
	bars,
	{ station, maxPriceKrw, foodType, defaultOrigin },
	now,
) =>
	sortBars(
		filterBars(bars, {
			origin: station ?? defaultOrigin,
			radiusMeters: station ? DEFAULT_RADIUS_METERS : null,
			foodTypes: foodType ? [foodType] : [],
			maxPriceKrw,
		}),
		BarSort.RECOMMENDED,
		now,
	);

// Thousands of names share a few hundred characters.
const spellCharacter = memoize((character) => toJamo(toSearchKey(character)));

const toSpelling = (text) =>
	[...text.normalize("NFC")]
		.map((character) => spellCharacter(character))
		.join("");

const getNameIndex = memoize(
	(bars) => bars.map((bar) => ({ bar, spelling: toSpelling(bar.name) })),
	{ cache: new WeakMap() },
);

/** Fuse is too slow for the whole city on a keystroke, so it scores the names that share the most bigrams. */
const listCandidates = (bars, spelling) => {
	const bigrams = uniq(
		range(Math.max(1, spelling.length - 1)).map((index) =>
			spelling.slice(index, index + 2),
		),
	);
	const candidates = [];
	for (const entry of getNameIndex(bars)) {
		const sharedCount = bigrams.filter((bigram) =>
			entry.spelling.includes(bigram),
		).length;
		if (sharedCount >= bigrams.length / 3)
			candidates.push({ entry, sharedCount });
	}
	return candidates
		.sort(
			(left, right) =>
				right.sharedCount - left.sharedCount ||
				left.entry.spelling.length - right.entry.spelling.length,
		)
		.slice(0, MAX_CANDIDATE_COUNT)
		.map(({ entry }) => entry);
};

/** Returns the bars whose names resemble `text`, best first. */
export const searchBarsByName = (bars, text) => {
	const spelling = toSpelling(text).slice(0, MAX_SPELLING_LENGTH);
	if (spelling === "") return [];
	return new Fuse(listCandidates(bars, spelling), FUSE_OPTIONS)
		.search(spelling)
		.slice(0, MAX_RESULT_COUNT)
		.map(({ item }) => item.bar);
};

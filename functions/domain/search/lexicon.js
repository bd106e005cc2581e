import { memoize, uniqBy } from "es-toolkit";
import { FOOD_TERMS } from "./foodLexicon.js";
import { GRAMMAR_TERMS } from "./grammarLexicon.js";
import { ORDINARY_TERMS } from "./ordinaryLexicon.js";
import { listStationTerms } from "./stationLexicon.js";
import { isCriterion } from "./tokens.js";
import { createTypoIndex } from "./typos.js";

/** Returns `{ findTerm(key), typoIndex }`, built once per `stations` array. */
export const getLexicon = memoize(
	(stations) => {
		const terms = uniqBy(
			[
				...listStationTerms(stations),
				...FOOD_TERMS,
				...GRAMMAR_TERMS,
				...ORDINARY_TERMS,
			],
			({ key }) => key,
		);
		const termByKey = new Map(terms.map((term) => [term.key, term]));
		const findSingularTerm = (key) =>
			key.length > 3 && key.endsWith("s")
				? termByKey.get(key.slice(0, -1))
				: undefined;

		return {
			findTerm: (key) => termByKey.get(key) ?? findSingularTerm(key),
			typoIndex: createTypoIndex(terms.filter(isCriterion)),
		};
	},
	{ cache: new WeakMap() },
);

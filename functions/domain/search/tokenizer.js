import { range } from "es-toolkit";
import { listAmountTokens } from "./amounts.js";
import { GRAMMAR_PATTERNS } from "./grammarLexicon.js";
import { ORDINARY_PATTERNS } from "./ordinaryLexicon.js";
import { segmentText } from "./segmentation.js";
import { isCriterion, isUnknown } from "./tokens.js";
import { findMisspelledTerm } from "./typos.js";

// A term starts and ends on a unit: a Latin word, a number or a Hangul character.
const UNIT_PATTERN = /[a-z]+|\d+|[가-힣ㄱ-ㅣ]/g;
const MAX_TERM_UNIT_COUNT = 11;
const MAX_LATIN_TERM_LENGTH = 30;
const COMPOUND_WORD_PATTERN = /[a-z]{6,}/g;
const PATTERNS = [...GRAMMAR_PATTERNS, ...ORDINARY_PATTERNS];

const isInsideHangulWord = (text, index) =>
	index > 0 && /^[가-힣]{2}$/.test(text.slice(index - 1, index + 1));

/** "홍대 입구에서" holds 홍대입구, but "분위기 타는" holds no 기타 and "이 수준" no 이수. */
const joinsUnrelatedWords = (text, { start, end }) => {
	const phrase = text.slice(start, end);
	if (/[,/!?]/.test(phrase)) return true;
	if (!phrase.includes(" ")) return false;
	if (/^[안못만] /.test(phrase)) return false;
	return (
		(/^. /.test(phrase) && isInsideHangulWord(text, start)) ||
		(/ [^역]$/.test(phrase) && isInsideHangulWord(text, end))
	);
};

/** Two short words are too often one edit from a term: "fine bar" is no wine bar. */
const isAccidentalJoin = (text, { start, end, editCount }) =>
	editCount >= 1 && /^(?=.* )\D{1,10}$/.test(text.slice(start, end));

/** Returns each `{ start, end, key }` of `text` that could be a term. */
const listSpans = (text) => {
	const units = [...text.matchAll(UNIT_PATTERN)];
	return units.flatMap(({ index: start }, unitIndex) => {
		let key = "";
		return units
			.slice(unitIndex, unitIndex + MAX_TERM_UNIT_COUNT)
			.map(({ index, 0: unit }) => {
				key += unit;
				return { start, end: index + unit.length, key };
			});
	});
};

const listTermTokens = (text, spans, findTerm) =>
	spans.flatMap((span) => {
		const term = findTerm(span.key);
		return term && !joinsUnrelatedWords(text, span) ? { ...term, ...span } : [];
	});

const listPatternTokens = (text) =>
	PATTERNS.flatMap(({ kind, pattern }) =>
		[...text.matchAll(pattern)].map(({ index, 0: phrase }) => ({
			kind,
			start: index,
			end: index + phrase.length,
		})),
	);

const listSubstringSpans = (word) =>
	range(word.length).flatMap((start) =>
		range(
			start + 1,
			Math.min(word.length, start + MAX_LATIN_TERM_LENGTH) + 1,
		).map((end) => ({
			start,
			end,
			key: word.slice(start, end),
		})),
	);

/** Puts spaces into each Latin word that consists wholly of terms, such as "hongdaesushi". */
export const splitCompoundWords = (text, { findTerm }) =>
	text.replace(COMPOUND_WORD_PATTERN, (word) => {
		if (findTerm(word)) return word;
		const tokens = segmentText(
			word,
			listTermTokens(word, listSubstringSpans(word), findTerm),
		);
		const isCompound =
			!tokens.some(isUnknown) &&
			tokens.some((token) => isCriterion(token) && token.key.length > 3);
		return isCompound ? tokens.map(({ key }) => key).join(" ") : word;
	});

/** Splits normalized `text` into tokens. Only text that no term covers is checked for typos. */
export const tokenizeQuery = (text, { findTerm, typoIndex }) => {
	const spans = listSpans(text);
	const candidates = [
		...listTermTokens(text, spans, findTerm),
		...listAmountTokens(text),
		...listPatternTokens(text),
	];

	const unknownTokens = segmentText(text, candidates).filter(
		// No word starts with a particle, so 건데입구 is not understood as 건 + 데 + 입구.
		(token) =>
			isUnknown(token) ||
			(token.key?.length === 1 &&
				!isInsideHangulWord(text, token.start) &&
				isInsideHangulWord(text, token.end)),
	);
	const unknownSpans = spans.filter(
		({ start, end, key }) =>
			unknownTokens.some((token) => start < token.end && token.start < end) &&
			!findTerm(key),
	);
	const typoCandidates = listTermTokens(text, unknownSpans, (key) =>
		findMisspelledTerm(typoIndex, key),
	).filter((token) => !isAccidentalJoin(text, token));
	return segmentText(text, [...typoCandidates, ...candidates]);
};

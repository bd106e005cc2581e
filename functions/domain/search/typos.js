import { groupBy, sortBy } from "es-toolkit";
import {
	hasHangul,
	isWithinEditDistance,
	splitWordList,
	toJamo,
	toRomanizationKey,
} from "./spelling.js";
import { TokenKind } from "./tokens.js";

// Minimum lengths in characters for one edit in a frequent word, for one edit in
// any term, and for two edits. Shorter words have too many real neighbours.
const HANGUL_LENGTHS = { frequentWord: 2, oneEdit: 3, twoEdits: 6 };
const LATIN_LENGTHS = { frequentWord: 4, oneEdit: 6, twoEdits: 10 };
const ROMANIZATION_EDIT_COUNT = 0.5;

const FREQUENT_WORDS = new Set(
	splitWordList(`강남, 홍대, 신촌, 합정, 성수, 건대, 잠실, 종로, 망원, 연남, 사당, 신림, 역삼, 선릉, 논현, 청담, 혜화, 명동, 용산,
		공덕, 문래, 종각, 노원, 한식, 일식, 양식, 중식, 초밥, 스시, 라멘, 사케, 와인, 피자, 파전, 족발, 곱창, 딤섬, 훠궈, 짬뽕,
		gangnam, hongdae, sinchon, seongsu, jongno, jamsil, sadang, sillim, hyehwa, mullae, konkuk, sinsa,
		korean, asian, indian, thai, sushi, ramen, pasta, pizza, steak, tapas, burger, wine, soju`),
);

const removeNonDigits = (text) => text.replace(/\D/g, "");

const groupByFirstLetter = (entries) =>
	groupBy(entries, ({ spelling }) => spelling[0]);

/** A typo that fits two terms goes to the frequent one: 홍데 is 홍대, not 홍제. */
export const createTypoIndex = (terms) => {
	const sortedTerms = sortBy(terms, [({ key }) => !FREQUENT_WORDS.has(key)]);
	const entries = sortedTerms.map((term) => ({
		term,
		spelling: toJamo(term.key),
	}));
	const romanizedEntries = sortedTerms
		.filter(({ kind, key }) => kind === TokenKind.STATION && !hasHangul(key))
		.map((term) => ({ term, spelling: toRomanizationKey(term.key) }));
	return {
		frequentEntries: entries.filter(({ term }) => FREQUENT_WORDS.has(term.key)),
		entriesByFirstLetter: groupByFirstLetter(entries),
		entriesByEnding: groupBy(entries, ({ spelling }) => spelling.slice(-2)),
		romanizedEntriesByFirstLetter: groupByFirstLetter(romanizedEntries),
	};
};

const findNearTerm = (entries, spelling, editCount) => {
	const entry = entries?.find(
		(candidate) =>
			isWithinEditDistance(
				spelling,
				candidate.spelling,
				Math.floor(editCount),
			) && removeNonDigits(spelling) === removeNonDigits(candidate.spelling),
	);
	return entry && { ...entry.term, editCount };
};

const findRomanizedTerm = (typoIndex, key, editCount) => {
	if (hasHangul(key)) return undefined;
	const spelling = toRomanizationKey(key);
	const minLength =
		editCount === 0 ? LATIN_LENGTHS.frequentWord : LATIN_LENGTHS.oneEdit + 1;
	if (spelling.length < minLength) return undefined;
	return findNearTerm(
		typoIndex.romanizedEntriesByFirstLetter[spelling[0]],
		spelling,
		editCount + ROMANIZATION_EDIT_COUNT,
	);
};

/**
 * Returns the station or food term that `key` misspells, with its `editCount`,
 * or undefined. `isUncertain` marks a short match, which its context must support.
 */
export const findMisspelledTerm = (typoIndex, key) => {
	const lengths = hasHangul(key) ? HANGUL_LENGTHS : LATIN_LENGTHS;
	if (key.length < lengths.frequentWord) return undefined;

	const spelling = toJamo(key);
	if (key.length < lengths.oneEdit) {
		const term =
			findRomanizedTerm(typoIndex, key, 0) ??
			findNearTerm(typoIndex.frequentEntries, spelling, 1);
		return term && { ...term, isUncertain: true };
	}

	const sameStartEntries = typoIndex.entriesByFirstLetter[spelling[0]];
	const sameEndEntries = typoIndex.entriesByEnding[spelling.slice(-2)];
	return (
		findRomanizedTerm(typoIndex, key, 0) ??
		findNearTerm(sameStartEntries, spelling, 1) ??
		findNearTerm(
			key.length > lengths.oneEdit ? sameEndEntries : [],
			spelling,
			1,
		) ??
		findRomanizedTerm(typoIndex, key, 1) ??
		findNearTerm(
			key.length >= lengths.twoEdits ? sameStartEntries : [],
			spelling,
			2,
		)
	);
};

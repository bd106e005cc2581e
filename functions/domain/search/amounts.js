import { range, sumBy } from "es-toolkit";
import { TokenKind } from "./tokens.js";

const MIN_PRICE_KRW = 1000;
const MAX_PRICE_KRW = 10_000_000;
// With no unit, 1930 is a time and 2024 a year.
const MIN_BARE_PRICE_KRW = 3000;

const enumerateWords = (wordList, firstValue, step) =>
	wordList.split(" ").map((word, index) => [word, firstValue + index * step]);

const ONES = enumerateWords(
	"one two three four five six seven eight nine",
	1,
	1,
);
const TEENS = enumerateWords(
	"ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen",
	10,
	1,
);
const TENS = [
	...enumerateWords(
		"twenty thirty forty fifty sixty seventy eighty ninety",
		20,
		10,
	),
	["fourty", 40],
];
const VALUE_BY_NUMERAL = new Map([
	...TEENS,
	...TENS,
	...ONES,
	...enumerateWords("일 이 삼 사 오 육 칠 팔 구", 1, 1),
	...enumerateWords("두 세 네", 2, 1),
]);
const VALUE_BY_MULTIPLIER = new Map(
	Object.entries({
		십: 10,
		백: 100,
		천: 1000,
		만: 10_000,
		hundred: 100,
		thousand: 1000,
		grand: 1000,
		k: 1000,
		man: 10_000,
	}),
);

const joinWords = (entries) => [...entries].map(([word]) => word).join("|");

const DIGITS = String.raw`(?:\d{1,3}(?:,\d{3,4}|[. ]000|\.500)+|\d{1,8}(?:\.\d{1,2})?)`;
const KOREAN_DIGIT = "[1-9일이삼사오육칠팔구]";
const KOREAN_COUNT = `(?:${DIGITS}|${KOREAN_DIGIT}?[십백]${KOREAN_DIGIT}?|${KOREAN_DIGIT}|[두세네])`;
const KOREAN_THOUSANDS = `(?:${KOREAN_COUNT} ?)?천(?: ?${KOREAN_DIGIT}백)?`;
const KOREAN_NUMBER = String.raw`(?:${KOREAN_COUNT} ?)?만(?: ?(?:${KOREAN_DIGIT} ?)?천(?: ?${KOREAN_DIGIT}백)?| ?\d,?\d00|[1-9])?|${KOREAN_THOUSANDS}`;
const ENGLISH_BELOW_HUNDRED = `(?:(?:${joinWords(TENS)})(?:[ -]?(?:${joinWords(ONES)}))?|${joinWords(TEENS)}|${joinWords(ONES)})`;
const ENGLISH_COUNT = `(?:(?:(?:${joinWords(ONES)}) )?hundred(?: (?:and )?${ENGLISH_BELOW_HUNDRED})?|${ENGLISH_BELOW_HUNDRED})`;
const ENGLISH_NUMBER = String.raw`(?:\d{1,3}(?:\.\d)?|${ENGLISH_COUNT})[ -]?(?:thousand(?: (?:and )?(?:${joinWords(ONES)}) hundred)?|grand|k|man(?= ?won))`;
const CURRENCY_PREFIX = "(?:₩|krw|w) ?";
const CURRENCY_SUFFIX = " ?(?:원|(?:korean )?won|krw|₩|w)";
const AMOUNT = `(${CURRENCY_PREFIX})?(${KOREAN_NUMBER}|${ENGLISH_NUMBER}|${DIGITS})(${CURRENCY_SUFFIX})?`;

// The lookahead also yields matches that overlap, such as 이만원 and 만원 in 떡볶이만원.
const AMOUNT_START_PATTERN = new RegExp(`(?=(${AMOUNT}))`, "g");
const WHOLE_AMOUNT_PATTERN = new RegExp(`^${AMOUNT}$`);
const NUMBER_PART_PATTERN = new RegExp(
	`${DIGITS}|${joinWords(VALUE_BY_MULTIPLIER)}|${joinWords(VALUE_BY_NUMERAL)}`,
	"g",
);

const parseNumeral = (part) =>
	VALUE_BY_NUMERAL.get(part) ?? Number(part.replace(/[, ]|\.(?=\d{3})/g, ""));

/** Splits at the largest multiplier: 2만5천 is 2 × 10,000 + 5천. */
const evaluateParts = (parts) => {
	const multipliers = parts.map((part) => VALUE_BY_MULTIPLIER.get(part) ?? 0);
	const multiplier = Math.max(0, ...multipliers);
	if (multiplier === 0) return sumBy(parts, parseNumeral);

	const index = multipliers.indexOf(multiplier);
	const count = index === 0 ? 1 : evaluateParts(parts.slice(0, index));
	return count * multiplier + evaluateParts(parts.slice(index + 1));
};

/** Returns the amount in won that the whole of `phrase` states, or null. */
const parseAmount = (phrase) => {
	const [, prefix, number, suffix] = WHOLE_AMOUNT_PATTERN.exec(phrase) ?? [];
	if (!number) return null;

	const hasCurrency = Boolean(prefix || suffix);
	// Alone, 만 is the particle "only".
	if (/^[만천]$/.test(number) && !hasCurrency) return null;

	// 3만5 is short for 3만5천.
	const parts = number.replace(/만\d$/, "$&천").match(NUMBER_PART_PATTERN);
	const amountKrw = Math.round(evaluateParts(parts));
	const isBare = !hasCurrency && parts.length === 1;
	if (isBare && (amountKrw < MIN_BARE_PRICE_KRW || !/(00|99)$/.test(number)))
		return null;
	return amountKrw >= MIN_PRICE_KRW && amountKrw <= MAX_PRICE_KRW
		? amountKrw
		: null;
};

const splitsWord = (text, index) =>
	index > 0 && /^(\d\d|[a-z][a-z])$/.test(text.slice(index - 1, index + 1));

// In "가격이 만원" and "일식만 원해", the syllable before the space is a particle.
const startsWithParticle = (text, start) =>
	start > 0 &&
	/^[가-힣][일이사오구만네세] /.test(text.slice(start - 1, start + 2));

/** Returns a token for every reading of an amount in `text`; they may overlap. */
export const listAmountTokens = (text) =>
	[...text.matchAll(AMOUNT_START_PATTERN)]
		.filter(
			({ index }) =>
				!splitsWord(text, index) && !startsWithParticle(text, index),
		)
		.flatMap(({ index: start, 1: longestPhrase }) =>
			range(start + 1, start + longestPhrase.length + 1)
				.filter((end) => !splitsWord(text, end))
				.map((end) => ({
					kind: TokenKind.AMOUNT,
					start,
					end,
					value: parseAmount(text.slice(start, end)),
				})),
		)
		.filter(({ value }) => value !== null);

/** Rewrites the casual spellings of 만원. After a digit, 망원 is one too. */
export const correctCurrencySpelling = (text) =>
	text
		.replace(/마[넌눤]|만[웡웜눤]|만언(?!더|저리|주)/g, "만원")
		.replace(/(\d)[망먼민]원/g, "$1만원");

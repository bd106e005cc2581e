import { sortBy } from "es-toolkit";
import { MAX_SEARCH_TEXT_LENGTH } from "./limits.js";
import { isSupportedByContext } from "./search/ambiguity.js";
import { correctCurrencySpelling } from "./search/amounts.js";
import { getLexicon } from "./search/lexicon.js";
import { findMaxPrice } from "./search/maxPrice.js";
import { listNegatedTokens } from "./search/negation.js";
import { normalizeQuery } from "./search/spelling.js";
import { splitCompoundWords, tokenizeQuery } from "./search/tokenizer.js";
import { TokenKind } from "./search/tokens.js";
import { countCharacters } from "./text.js";

// Where the guest works, lives or sets out from, as in "강남에서 퇴근하고 성수".
const ORIGIN_PREFIX =
	/\b(from|(work|working|live|living|staying|im|i am) (in|at|near)|leaving) $/;
const ORIGIN_SUFFIX =
	/^ ?(에서|에|서)? ?(퇴근|출발|일하|일 ?끝|근무|살[아고]|사는|인데|있는데)/;

// "Korean-style Chinese" and "한국식 중화요리" are Chinese.
const STYLE_MODIFIER = /^([a-z]+[ -]style|[가-힣]{2,3}[식풍] )/;

// Longer text is refused without being normalized. A decomposed syllable has three code units.
const MAX_CODE_UNIT_COUNT = 4 * MAX_SEARCH_TEXT_LENGTH;

export const isSearchTextTooLong = (text) =>
	text.length > MAX_CODE_UNIT_COUNT ||
	countCharacters(text) > MAX_SEARCH_TEXT_LENGTH;

const listRequestedTokens = (tokens, kind) => {
	const negatedTokens = listNegatedTokens(tokens);
	return tokens.filter(
		(token, index) =>
			token.kind === kind &&
			!negatedTokens.includes(token) &&
			isSupportedByContext(tokens, index),
	);
};

const findStationId = (text, tokens) => {
	const stationTokens = listRequestedTokens(tokens, TokenKind.STATION);
	const isDestination = ({ start, end }) =>
		!ORIGIN_PREFIX.test(text.slice(0, start)) &&
		!ORIGIN_SUFFIX.test(text.slice(end));
	const [bestToken] = sortBy(stationTokens, [
		(token) => Boolean(token.isUncertain),
		(token) => !isDestination(token),
		(token) => Boolean(token.isHomonym),
	]);
	return bestToken?.value ?? null;
};

const findFoodType = (text, tokens) => {
	const [bestToken] = sortBy(listRequestedTokens(tokens, TokenKind.FOOD), [
		(token) => Boolean(token.isUncertain),
		(token) => -token.priority,
		(token) => STYLE_MODIFIER.test(text.slice(token.start)),
	]);
	return bestToken?.value ?? null;
};

/**
 * Returns `{ stationId, maxPriceKrw, foodType }`. A field is null when `text`
 * does not ask for it, and all are when `text` is too long.
 */
export const parseSearchQuery = (text, stations) => {
	if (text === "" || isSearchTextTooLong(text))
		return { stationId: null, maxPriceKrw: null, foodType: null };

	const lexicon = getLexicon(stations);
	const query = splitCompoundWords(
		correctCurrencySpelling(normalizeQuery(text)),
		lexicon,
	);
	const tokens = tokenizeQuery(query, lexicon);
	return {
		stationId: findStationId(query, tokens),
		maxPriceKrw: findMaxPrice(query, tokens),
		foodType: findFoodType(query, tokens),
	};
};

import { takeWhile } from "es-toolkit";
import { TokenKind } from "./tokens.js";

const {
	COMMA,
	CONJUNCTION,
	FOOD,
	NEGATION_PREFIX,
	NEGATION_SUFFIX,
	STATION,
	VENUE,
} = TokenKind;

const TRANSPARENT_KINDS = [
	TokenKind.FUNCTION_WORD,
	TokenKind.LOCATIVE_PREFIX,
	TokenKind.LOCATIVE_SUFFIX,
];

const isNegatable = (token) => [STATION, FOOD].includes(token?.kind);

/**
 * Returns the list of stations or foods that `scope` starts with. `scope` runs
 * away from the negation, and `continuesList` decides on a next item that no
 * conjunction joins.
 */
const takeList = (scope, continuesList) => {
	const [firstItem, ...rest] = scope;
	if (!isNegatable(firstItem)) return [];

	const separators = takeWhile(rest, ({ kind }) =>
		[COMMA, CONJUNCTION].includes(kind),
	);
	const remainder = rest.slice(separators.length);
	const isJoined =
		remainder[0]?.kind === firstItem.kind &&
		(separators.some(({ kind }) => kind === CONJUNCTION) ||
			continuesList({
				item: firstItem,
				hasComma: separators.length > 0,
				remainder,
			}));
	return isJoined
		? [firstItem, ...takeList(remainder, continuesList)]
		: [firstItem];
};

const removeTransparentTokens = (tokens) =>
	tokens.filter(({ kind }) => !TRANSPARENT_KINDS.includes(kind));

/** "No sushi, ramen or pasta" negates three foods; "no sushi, pasta please" negates one. */
const listPrefixTargets = (followingTokens) =>
	takeList(
		removeTransparentTokens(followingTokens),
		({ hasComma, remainder }) => hasComma && /^n?or$/.test(remainder[1]?.key),
	);

/** In "강남은 붐벼서 싫고", the topic particle ties 강남 to a negation further on. */
const findTopic = (precedingTokens) => {
	const clause = takeWhile(
		[...precedingTokens].reverse(),
		({ kind }) => ![COMMA, NEGATION_SUFFIX, TokenKind.AMOUNT].includes(kind),
	);
	const index = clause.findIndex(isNegatable);
	const wordsBetween = clause
		.slice(0, Math.max(index, 0))
		.map(({ key }) => key);
	const isTopic = /^[은는]$/.test(wordsBetween.at(-1));
	// In "강남은 비싼 데 말고", the negation has a noun of its own.
	const hasOwnNoun = wordsBetween.some((key) =>
		/^(데|곳|거|건|것|집|술집|좋고|좋은)$/.test(key),
	);
	return isTopic && !hasOwnNoun ? [clause[index]] : [];
};

/** "일식 중식 말고" negates both; "이자카야 초밥 말고" keeps the izakaya. */
const listSuffixTargets = (precedingTokens) => {
	const scope = removeTransparentTokens(precedingTokens).reverse();
	// "일식 술집 말고" negates the food, but "강남 술집 말고" keeps the station.
	if (scope[0]?.kind === VENUE && scope[1]?.kind === FOOD) scope.shift();

	const targets = takeList(
		scope,
		({ item, remainder }) => remainder[0].priority === item.priority,
	);
	return targets.length > 0 ? targets : findTopic(precedingTokens);
};

/** Returns the station and food tokens that the query rules out. */
export const listNegatedTokens = (tokens) =>
	tokens.flatMap(({ kind }, index) => {
		if (kind === NEGATION_PREFIX)
			return listPrefixTargets(tokens.slice(index + 1));
		if (kind === NEGATION_SUFFIX)
			return listSuffixTargets(tokens.slice(0, index));
		return [];
	});

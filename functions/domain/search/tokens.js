// A token is `{ kind, start, end }` over the normalized query. A station, a food
// and an amount also have a `value`.

export const TokenKind = {
	STATION: "station",
	FOOD: "food",
	AMOUNT: "amount",
	/** The 대 of 3만원대. */
	PRICE_BAND: "priceBand",
	/** Marks the word before it as a location: 근처, 2번 출구, station. */
	LOCATIVE_SUFFIX: "locativeSuffix",
	/** Marks the word after it as a location: near, 2호선. */
	LOCATIVE_PREFIX: "locativePrefix",
	NEGATION_SUFFIX: "negationSuffix",
	NEGATION_PREFIX: "negationPrefix",
	CONJUNCTION: "conjunction",
	COMMA: "comma",
	/** 술집, bar, restaurant. */
	VENUE: "venue",
	/** A particle or another word that a negation reaches across. */
	FUNCTION_WORD: "functionWord",
	/** A known word that is no criterion. It hides a name inside it, such as 구의 in 친구의. */
	ORDINARY_WORD: "ordinaryWord",
	UNKNOWN: "unknown",
};

export const isCriterion = (token) => token?.value !== undefined;

export const isUnknown = (token) => token?.kind === TokenKind.UNKNOWN;

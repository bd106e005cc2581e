import { groupBy } from "es-toolkit";
import { removeSeparators } from "./spelling.js";
import { TokenKind } from "./tokens.js";

// A token scores its characters, less these. So the best reading covers the most
// text (역삼 + 만원, not 삼만원), then has the fewest tokens (강남구청, not 강남).
const TOKEN_PENALTY = 0.5;
const EDIT_PENALTY = 0.75;

const WORD_PATTERN = /[a-z]+|[가-힣ㄱ-ㅣ]+/g;

const scoreToken = (text, { start, end, editCount = 0 }) =>
	Math.max(1, removeSeparators(text.slice(start, end)).length) -
	TOKEN_PENALTY -
	editCount * EDIT_PENALTY;

const selectBestTokens = (text, candidates) => {
	const candidatesByStart = groupBy(candidates, ({ start }) => start);
	// readings[index] is the best reading of the text from that index on.
	const readings = [];
	readings[text.length] = { score: 0, tokens: [] };

	for (let index = text.length - 1; index >= 0; index -= 1) {
		readings[index] = readings[index + 1];
		for (const token of candidatesByStart[index] ?? []) {
			const rest = readings[token.end];
			const score = scoreToken(text, token) + rest.score;
			if (score >= readings[index].score) {
				readings[index] = { score, tokens: [token, ...rest.tokens] };
			}
		}
	}
	return readings[0].tokens;
};

const listUnknownTokens = (text, start, end) =>
	[...text.slice(start, end).matchAll(WORD_PATTERN)].map(
		({ index, 0: word }) => ({
			kind: TokenKind.UNKNOWN,
			start: start + index,
			end: start + index + word.length,
		}),
	);

/**
 * Returns the best non-overlapping `candidates` in order, with an UNKNOWN token
 * for each word between them. Of two equal readings, the later candidate wins.
 */
export const segmentText = (text, candidates) => {
	const tokens = selectBestTokens(text, candidates);
	return [
		...tokens.flatMap((token, index) => [
			...listUnknownTokens(text, tokens[index - 1]?.end ?? 0, token.start),
			token,
		]),
		...listUnknownTokens(text, tokens.at(-1)?.end ?? 0, text.length),
	];
};

import { hasHangul } from "./spelling.js";
import { isCriterion, isUnknown, TokenKind } from "./tokens.js";

const { FUNCTION_WORD, LOCATIVE_PREFIX, LOCATIVE_SUFFIX, STATION, VENUE } =
	TokenKind;

/** `left` and `right` are the neighbours that no space separates from the token. */
const getNeighbours = (tokens, index) => {
	const { start, end } = tokens[index];
	const [previous, next] = [tokens[index - 1], tokens[index + 1]];
	return {
		previous,
		next,
		left: previous?.end === start ? previous : undefined,
		right: next?.start === end ? next : undefined,
	};
};

/** Returns whether the token's word goes on with text that no term covers: 신사 + 이 + 신. */
const hasUnknownEnding = (tokens, index) => {
	const { right } = getNeighbours(tokens, index);
	return right?.kind === FUNCTION_WORD && right.key.length === 1
		? hasUnknownEnding(tokens, index + 1)
		: isUnknown(right);
};

/** Returns whether the station or food token at `index` is meant as one, judging by its neighbours. */
export const isSupportedByContext = (tokens, index) => {
	const token = tokens[index];
	const { previous, next, left, right } = getNeighbours(tokens, index);
	const isWholeWord = !isUnknown(left) && !hasUnknownEnding(tokens, index);
	const isMarkedAsLocation =
		token.kind === STATION &&
		(next?.kind === LOCATIVE_SUFFIX || previous?.kind === LOCATIVE_PREFIX);

	if (token.isUncertain) {
		const isInRequest = tokens.some(
			(other) =>
				(isCriterion(other) && !other.isUncertain) || other.kind === VENUE,
		);
		return isWholeWord && (isMarkedAsLocation || isInRequest);
	}
	if (isMarkedAsLocation) return true;
	if (token.isHomonym) {
		// "오금이 저리게" and "길동이랑" use the ordinary word; "수유가 좋아" does not.
		const hasNounParticle =
			/^([이가을를]|이랑)$/.test(right?.key) &&
			!/^(좋|괜찮)/.test(tokens[index + 2]?.key) &&
			tokens[index + 2]?.kind !== STATION;
		const isAmongUnknownWords = isUnknown(previous) && isUnknown(next);
		return isWholeWord && !hasNounParticle && !isAmongUnknownWords;
	}
	if (!hasHangul(token.key) || token.key.length > 2) return true;
	if (token.key.length === 1) return isWholeWord;
	return !isUnknown(left) || !hasUnknownEnding(tokens, index);
};

import { TokenKind } from "./tokens.js";

// A `prefix` is tested on the text before an amount, and a `suffix` on the text after it.

const RANGE_SEPARATOR = /^ ?(?:[~∼〜–—-]|에서|부터|내지|이나|to|and|or) ?$/;

const UPPER_BOUND = {
	prefix:
		/(?:under|below|less than|cheaper than|up ?to|within|at most|max|maximum|budget(?: is| of)?|최대|맥스|예산[은이]?|<=?|≤|~)[ :]*$/,
	suffix:
		/^ ?(?:이하|이내|미만|까지|안[쪽으에]|아래|밑|내로|언더|한도|or (?:less|under|below)|max|tops|budget)/,
};

const LOWER_BOUND = {
	prefix:
		/(?:\b(?:over|above|beyond|past|exceed(?:ing)?|(?:more|higher|pricier|more expensive) than|at least|from|upwards of|start(?:s|ing)? at|min|minimum(?: of)?)|최소한?|최저|적어도|>=?|≥)[ :]*$/,
	suffix:
		/^[은는이가을를도]? ?(?:이상|초과|넘|부터|보다 ?(?:더 ?)?비[싸싼]|위로|오버|↑|\+|~$|plus\b|or (?:more|above|over|higher)|and (?:up|above|over)\b|minimum)/,
};

// "Not over 30k" and "3만원 넘지 않는" turn a lower bound into an upper one.
const NEGATED_LOWER_BOUND = {
	prefix:
		/\b(?:no|not|nothing|never|dont|doesnt|cant|cannot|wont|shouldnt|without|avoid)(?: (?:want|wanna|to|spend|spending|pay|paying|go|going|cost|costs|costing|be|afford|anything|much|really|looking|trying|willing|do|have|that|places?|bars?|a|penny|won))* (?:over|above|beyond|past|exceed(?:ing)?|(?:more|higher|pricier|more expensive) than) ?$/,
	suffix:
		/^[은는이가을를도]? ?(?:넘(?:지|기지|어가지|진)|(?:이상|초과|넘|보다 ?비[싸싼])[가-힣]{0,4}?(?: ?(?:곳|데|집|거|건|것|가격|쓰기|쓰고)[은는]?)? ?(?:좀 ?|너무 ?|절대 ?)?(?:안 ?[돼되됨써쓰]|않|못|싫|말고|빼|제외|부담|무리|곤란|힘들|비싸|별로|아닌|사절|금지|좀(?! ?(?:고급|좋|비싼))|패스|노노|ㄴㄴ|x\b))/,
};

const REJECTION = {
	prefix: /\b(?:not|instead of|rather than) $/,
	suffix:
		/^[은는이가]? ?(?:좀 ?|너무 ?)?(?:말고|아니[고라]|비싸(?!지)|부담(?:스|되|돼|이)|is too)/,
};

const matchesContext = ({ prefix, suffix }, { textBefore, textAfter }) =>
	prefix.test(textBefore) || suffix.test(textAfter);

/** 3만원대 ends at 39,999, and 2만5천원대 at 25,999. */
const getBandEnd = (amountKrw) =>
	amountKrw + (amountKrw % 10_000 === 0 ? 9999 : 999);

const listPrices = (text, tokens) =>
	tokens.flatMap((token, index) => {
		if (token.kind !== TokenKind.AMOUNT) return [];

		const [nextToken, followingToken] = tokens.slice(index + 1, index + 3);
		// In "3만원 대박", 대 starts another word.
		const startsUnknownWord =
			nextToken?.start > token.end &&
			followingToken?.kind === TokenKind.UNKNOWN &&
			followingToken.start === nextToken.end;
		const isBand =
			nextToken?.kind === TokenKind.PRICE_BAND && !startsUnknownWord;
		const end = isBand ? nextToken.end : token.end;
		return {
			amountKrw: isBand ? getBandEnd(token.value) : token.value,
			start: token.start,
			end,
			textBefore: text.slice(0, token.start),
			textAfter: text.slice(end),
		};
	});

const isLowerBound = (price) =>
	matchesContext(LOWER_BOUND, price) &&
	!matchesContext(NEGATED_LOWER_BOUND, price);

/** Returns the most that the query allows, in won, or null. A range gives its upper end. */
export const findMaxPrice = (text, tokens) => {
	const prices = listPrices(text, tokens);
	const startsRange = (price, nextPrice) =>
		nextPrice !== undefined &&
		RANGE_SEPARATOR.test(text.slice(price.end, nextPrice.start));

	const limits = prices.filter(
		(price, index) =>
			!startsRange(price, prices[index + 1]) &&
			!isLowerBound(price) &&
			!matchesContext(REJECTION, price),
	);
	const explicitLimits = limits.filter((price) =>
		matchesContext(UPPER_BOUND, price),
	);
	return (explicitLimits.at(-1) ?? limits.at(-1))?.amountKrw ?? null;
};

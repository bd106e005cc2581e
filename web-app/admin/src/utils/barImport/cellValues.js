import { FoodType } from "@hanjari/functions/domain/enums";
import { toComparableText } from "@hanjari/functions/domain/substringIndex";
import { findKey } from "es-toolkit";
import { CellError, ImportRule } from "./importErrors.js";

const NAMES_BY_FOOD_TYPE = {
	[FoodType.KOREAN]: ["korean", "한식"],
	[FoodType.WESTERN]: ["western", "양식"],
	[FoodType.JAPANESE]: ["japanese", "일식"],
	[FoodType.ASIAN]: ["asian", "아시안", "아시아"],
	[FoodType.OTHER]: ["other", "기타"],
};

// CP949 has the won sign at the code of the backslash.
const CURRENCY_PATTERN = /^(₩|\\|krw)|(원|₩|krw|won)$/g;
// No three decimals: "30.000" is thirty in Korea and thirty thousand elsewhere.
const DIGIT_AMOUNT_PATTERN = /^(\d+|\d{1,3}(,\d{3})+)(\.0{1,2})?$/;
const KOREAN_AMOUNT_PATTERN = /^(?=.)(?:(\d+(?:\.\d{1,2})?)만)?(?:(\d)천)?$/;

export const parseText = (text) => {
	const singleLineText = text.replace(/\s+/g, " ");
	// Control and replacement characters are left by a faulty export or conversion.
	if (/[\p{Cc}\uFFFD]/u.test(singleLineText))
		throw new CellError(ImportRule.CORRUPT_TEXT);
	return singleLineText;
};

export const parseFoodType = (text) => {
	const name = toComparableText(text);
	const foodType = findKey(NAMES_BY_FOOD_TYPE, (names) => names.includes(name));
	if (!foodType) throw new CellError(ImportRule.FOOD_TYPE);
	return foodType;
};

/** A coordinate has no thousands, so a comma in it is a decimal comma. */
export const parseCoordinate = (text) => {
	const match = /^\+?(\d+(?:[.,]\d+)?)°?[ne]?$/.exec(toComparableText(text));
	if (!match) throw new CellError(ImportRule.NUMBER);
	return Number(match[1].replace(",", "."));
};

export const parseSeatCount = (text) => {
	const match = /^(\d+(?:\.\d{1,2})?)(석|개|seats?)?$/.exec(
		toComparableText(text),
	);
	if (!match) throw new CellError(ImportRule.NUMBER);
	return Number(match[1]);
};

export const parsePriceKrw = (text) => {
	const amount = toComparableText(text).replace(CURRENCY_PATTERN, "");
	if (DIGIT_AMOUNT_PATTERN.test(amount))
		return Number(amount.replaceAll(",", ""));

	const match = KOREAN_AMOUNT_PATTERN.exec(amount);
	if (!match) throw new CellError(ImportRule.PRICE);
	const [, tenThousands = 0, thousands = 0] = match;
	return Math.round(tenThousands * 10_000 + thousands * 1000);
};

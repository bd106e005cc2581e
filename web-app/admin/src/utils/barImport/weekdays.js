import { toComparableText } from "@hanjari/functions/domain/substringIndex";
import { range } from "es-toolkit";
import { CellError, ImportRule } from "./importErrors.js";

const KOREAN_NAMES = [..."일월화수목금토"];
const ENGLISH_NAMES = [
	"sundays",
	"mondays",
	"tuesdays",
	"wednesdays",
	"thursdays",
	"fridays",
	"saturdays",
];
const NO_WEEKDAY_WORDS = ["-", "없음", "무휴", "연중무휴", "none"];

const FILLER_PATTERN = /매주|요일|휴무|\b(every|and)\b/g;
const RANGE_SIGN_PATTERN = /\s*[-–~]\s*/g;
const SEPARATOR_PATTERN = /[\s,.;/|&·]+/;

const parseWeekday = (name) => {
	const weekday = range(7).find(
		(index) =>
			name === KOREAN_NAMES[index] ||
			(name.length >= 2 && ENGLISH_NAMES[index].startsWith(name)),
	);
	if (weekday === undefined) throw new CellError(ImportRule.CLOSED_WEEKDAYS);
	return weekday;
};

/** A term is a name ("sun"), a range ("월~수") or a run of Korean names ("토일"). */
const parseTerm = (term) => {
	const names = term.split("~");
	if (names.length === 2) {
		const [first, last] = names.map(parseWeekday);
		const dayCount = ((last - first + 7) % 7) + 1;
		return range(dayCount).map((offset) => (first + offset) % 7);
	}
	return KOREAN_NAMES.includes(term[0])
		? [...term].map(parseWeekday)
		: [parseWeekday(term)];
};

/** Returns 0 for Sunday. Digits are refused, since people number weekdays differently. */
export const parseWeekdays = (text) => {
	if (NO_WEEKDAY_WORDS.includes(toComparableText(text))) return [];

	const terms = text
		.normalize("NFKC")
		.toLowerCase()
		.replace(FILLER_PATTERN, " ")
		.replace(RANGE_SIGN_PATTERN, "~")
		.split(SEPARATOR_PATTERN)
		.filter(Boolean);
	if (terms.length === 0) throw new CellError(ImportRule.CLOSED_WEEKDAYS);
	return terms.flatMap(parseTerm);
};

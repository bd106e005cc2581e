import { toComparableText } from "@hanjari/functions/domain/substringIndex";
import { CellError, ImportRule } from "./importErrors.js";

const TIME_BY_NAME = new Map([
	["자정", "24:00"],
	["midnight", "24:00"],
	["정오", "12:00pm"],
	["noon", "12:00pm"],
]);
const NEXT_DAY_PATTERN = /익일|다음\s*날/;
const DAY_PERIOD_PATTERN = /^(오전|오후|새벽|저녁|밤|[ap]m)|[ap]m$/;
const CLOCK_PATTERNS = [
	// A lone 1 is left out: it is also the number that Excel stores for 24:00.
	/^(?!1$)(\d{1,2})(?::([0-5]\d)(?::00)?)?$/,
	/^(\d{1,2})시(?:([0-5]?\d)분)?$/,
	/^(\d{2})([0-5]\d)$/,
];
// 26:00 is 02:00 on the next day.
const MAX_HOUR = 35;

const applyDayPeriod = (hour, dayPeriod) => {
	// "밤 11시" is before midnight; "밤 12시" and "밤 1시" are not.
	const isAfternoon =
		["오후", "pm"].includes(dayPeriod) ||
		(["저녁", "밤"].includes(dayPeriod) && hour % 12 >= 6);
	const dayHour = (hour % 12) + (isAfternoon ? 12 : 0);
	if (hour > 12 && hour !== dayHour) throw new CellError(ImportRule.TIME);
	return dayHour;
};

/** `isAmbiguous` means that the text could also be a time on a 12-hour clock. */
const parseClock = (text) => {
	const comparableText = toComparableText(text)
		.replace(/([ap])\.m\.?/, "$1m")
		.replace("반", "30분");
	const timeText = TIME_BY_NAME.get(comparableText) ?? comparableText;
	const dayPeriod = DAY_PERIOD_PATTERN.exec(timeText)?.[0];
	const clockText = timeText.replace(DAY_PERIOD_PATTERN, "");
	const match = CLOCK_PATTERNS.map((pattern) => pattern.exec(clockText)).find(
		Boolean,
	);
	if (!match) throw new CellError(ImportRule.TIME);

	const [, hourText, minuteText = "0"] = match;
	const hour = Number(hourText);
	return {
		hour: dayPeriod ? applyDayPeriod(hour, dayPeriod) : hour,
		minute: Number(minuteText),
		isAmbiguous: !dayPeriod && !hourText.startsWith("0") && hour <= 12,
	};
};

export const formatTime = (hour, minute) =>
	[hour, minute].map((part) => String(part).padStart(2, "0")).join(":");

const createAmbiguityError = (hour, minute) =>
	new CellError(ImportRule.AMBIGUOUS_TIME, {
		eveningTime: formatTime(hour + 12, minute),
	});

/** Returns "HH:mm". A bar that opens at "6:00" probably means 18:00, so that is refused. */
export const parseOpeningTime = (text) => {
	const { hour, minute, isAmbiguous } = parseClock(text);
	if (hour >= 24) throw new CellError(ImportRule.TIME);
	if (isAmbiguous && hour < 10) throw createAmbiguityError(hour, minute);
	return formatTime(hour, minute);
};

/** Returns "HH:mm". After 18:00, "2:00" is in the night, but "11:00" probably means 23:00. */
export const parseClosingTime = (text, opens) => {
	const { hour, minute, isAmbiguous } = parseClock(
		text.replace(NEXT_DAY_PATTERN, ""),
	);
	const isNextDay = hour >= 24 || NEXT_DAY_PATTERN.test(text);
	const closes = formatTime(hour % 24, minute);
	if (hour > MAX_HOUR) throw new CellError(ImportRule.TIME);
	if (isNextDay && closes > opens)
		throw new CellError(ImportRule.OVER_24_HOURS);
	if (isAmbiguous && !isNextDay && hour >= 10 && closes < opens)
		throw createAmbiguityError(hour, minute);
	return closes;
};

import { memoize } from "es-toolkit";
import moment from "moment";
import {
	addDays,
	addMinutes,
	DAY_MINUTES,
	getWeekday,
	toInstant,
	toSeoulDate,
} from "./seoulTime.js";

export const OpenStatus = {
	OPEN: "open",
	OPENING_SOON: "openingSoon",
	OPENS_LATER: "opensLater",
	CLOSED: "closed",
	CLOSED_TODAY: "closedToday",
};

const OPENING_SOON_MINUTES = 60;

// Thousands of bars ask about the same few dates and times.
const getCalendarDay = memoize((date) => ({
	midnight: toInstant(date, "00:00"),
	weekday: getWeekday(date),
	previousDate: addDays(date, -1),
}));
const toMinuteOfDay = memoize((time) => moment.duration(time).asMinutes());

/** Equal times mean 24 hours, so they also close on the next day. */
export const isClosingNextDay = ({ opens, closes }) => closes <= opens;

/**
 * Returns `{ businessDate, opensAt, closesAt }`, or null on a closed day. Hours
 * that pass midnight belong to the date on which they start.
 */
export const getOpeningPeriod = (bar, businessDate) => {
	const { midnight, weekday } = getCalendarDay(businessDate);
	const hours = bar.openingHours.find((entry) => entry.weekday === weekday);
	if (!hours || bar.closedDates.includes(businessDate)) return null;

	const closingDayOffset = isClosingNextDay(hours) ? DAY_MINUTES : 0;
	return {
		businessDate,
		opensAt: addMinutes(midnight, toMinuteOfDay(hours.opens)),
		closesAt: addMinutes(
			midnight,
			closingDayOffset + toMinuteOfDay(hours.closes),
		),
	};
};

/** Returns the opening period that contains `instant`, or null. */
export const findOpeningPeriod = (bar, instant) => {
	const date = toSeoulDate(instant);
	const periods = [
		getOpeningPeriod(bar, date),
		getOpeningPeriod(bar, getCalendarDay(date).previousDate),
	];
	return (
		periods.find(
			(period) =>
				period && period.opensAt <= instant && instant < period.closesAt,
		) ?? null
	);
};

/** Returns the bar's "today": yesterday's date while last night's hours run. */
export const getBusinessDate = (bar, now) =>
	findOpeningPeriod(bar, now)?.businessDate ?? toSeoulDate(now);

/** Returns `{ status }`, with the day's opening period unless it is a closed day. */
export const getOpenState = (bar, now) => {
	const currentPeriod = findOpeningPeriod(bar, now);
	if (currentPeriod) return { status: OpenStatus.OPEN, ...currentPeriod };

	const period = getOpeningPeriod(bar, toSeoulDate(now));
	if (!period) return { status: OpenStatus.CLOSED_TODAY };
	if (now >= period.closesAt) return { status: OpenStatus.CLOSED, ...period };

	const isSoon = period.opensAt <= addMinutes(now, OPENING_SOON_MINUTES);
	return {
		status: isSoon ? OpenStatus.OPENING_SOON : OpenStatus.OPENS_LATER,
		...period,
	};
};

import moment from "moment";

export const SEOUL_TIME_ZONE = "Asia/Seoul";
export const MINUTE_MS = 60_000;
export const DAY_MINUTES = 24 * 60;

// Korea has no daylight saving time.
const UTC_OFFSET_MINUTES = 9 * 60;
const DATE_FORMAT = "YYYY-MM-DD";

// An instant is a Date, a date is "YYYY-MM-DD" and a time is "HH:mm".

export const addMinutes = (instant, minuteCount) =>
	new Date(instant.getTime() + minuteCount * MINUTE_MS);

export const toSeoulMoment = (instant) =>
	moment.utc(instant).utcOffset(UTC_OFFSET_MINUTES);

// Called once per bar when a list is ranked, where a moment costs too much.
const toSeoulIsoString = (instant) =>
	addMinutes(instant, UTC_OFFSET_MINUTES).toISOString();

export const toSeoulDate = (instant) => toSeoulIsoString(instant).slice(0, 10);

export const toSeoulTime = (instant) => toSeoulIsoString(instant).slice(11, 16);

/** Returns the instant at which clocks in Seoul show `time` on `date`. */
export const toInstant = (date, time) =>
	moment
		.utc(`${date} ${time}`)
		.subtract(UTC_OFFSET_MINUTES, "minutes")
		.toDate();

export const isValidDate = (date) =>
	moment.utc(date, DATE_FORMAT, true).isValid();

export const addDays = (date, dayCount) =>
	moment.utc(date).add(dayCount, "days").format(DATE_FORMAT);

/** Returns 0 for Sunday. */
export const getWeekday = (date) => moment.utc(date).day();

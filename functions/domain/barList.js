import { memoize, round, uniqBy } from "es-toolkit";
import { getDistanceMeters } from "./distance.js";
import { getOpenState, OpenStatus } from "./openingHours.js";
import { getAverageRating } from "./reviews.js";
import { getFreeSeatCount, listSeatDayIds } from "./seats.js";
import { addDays, toInstant, toSeoulDate } from "./seoulTime.js";
import { listSlots } from "./slots.js";

/** With at most two seat days a bar, the first page stays within 40 document reads. */
export const BAR_PAGE_SIZE = 10;
export const FREE_SLOT_COUNT = 3;

export const MIN_RADIUS_METERS = 500;
export const MAX_RADIUS_METERS = 5000;
export const DEFAULT_RADIUS_METERS = 1500;

export const BarSort = {
	DISTANCE: "distance",
	RECOMMENDED: "recommended",
	RATING: "rating",
	PRICE: "price",
};

// The last start whose two-hour hold ends by the 06:00 cut between seat days.
const LAST_SLOT_TIME = "04:00";

const RANK_BY_OPEN_STATUS = {
	[OpenStatus.OPEN]: 0,
	[OpenStatus.OPENING_SOON]: 1,
	[OpenStatus.OPENS_LATER]: 2,
	[OpenStatus.CLOSED]: 3,
	[OpenStatus.CLOSED_TODAY]: 3,
};

/**
 * Returns the matching summaries, each with its `distanceMeters` from `origin`.
 * A criterion that is absent, null or empty matches every bar.
 */
export const filterBars = (
	bars,
	{ origin, radiusMeters, foodTypes = [], mood, maxPriceKrw },
) =>
	bars.flatMap((bar) => {
		if (foodTypes.length > 0 && !foodTypes.includes(bar.foodType)) return [];
		if (mood && bar.mood !== mood) return [];
		if (bar.priceBand > (maxPriceKrw ?? Infinity)) return [];

		const distanceMeters = getDistanceMeters(origin, bar);
		if (distanceMeters > (radiusMeters ?? Infinity)) return [];
		return { distanceMeters, ...bar };
	});

/** Returns the average as a card shows it, or 0 for a bar with no review. */
export const getRoundedRating = (bar) => round(getAverageRating(bar) ?? 0, 1);

const createOpenStateRanker = (now) => {
	const getRank = (bar) => RANK_BY_OPEN_STATUS[getOpenState(bar, now).status];
	// The bars of a decoded shard share one array per distinct weekly schedule.
	const getScheduleRank = memoize((openingHours) =>
		getRank({ openingHours, closedDates: [] }),
	);
	return (bar) =>
		bar.closedDates.length > 0
			? getRank(bar)
			: getScheduleRank(bar.openingHours);
};

const COMPARATOR_BY_SORT = {
	[BarSort.DISTANCE]: () => 0,
	[BarSort.RECOMMENDED]: (left, right) =>
		left.openRank - right.openRank || right.rating - left.rating,
	[BarSort.RATING]: (left, right) => right.rating - left.rating,
	[BarSort.PRICE]: (left, right) => left.bar.priceBand - right.bar.priceBand,
};

/** Sorts the result of filterBars. Distance breaks every tie. */
export const sortBars = (bars, sort, now) => {
	const compareEntries = COMPARATOR_BY_SORT[sort];
	const getOpenRank = createOpenStateRanker(now);
	return bars
		.map((bar) => ({
			bar,
			rating: getRoundedRating(bar),
			openRank: sort === BarSort.RECOMMENDED ? getOpenRank(bar) : 0,
		}))
		.sort(
			(left, right) =>
				compareEntries(left, right) ||
				left.bar.distanceMeters - right.bar.distanceMeters,
		)
		.map(({ bar }) => bar);
};

/** Returns the start times from `now` to LAST_SLOT_TIME on the next date. */
const listTonightSlots = (bar, now) => {
	if (!bar.isAcceptingRequests) return [];

	const today = toSeoulDate(now);
	const tomorrow = addDays(today, 1);
	const lastSlot = toInstant(tomorrow, LAST_SLOT_TIME);
	const slots = [addDays(today, -1), today, tomorrow]
		.flatMap((businessDate) => listSlots(bar, businessDate, now))
		.filter((slot) => slot <= lastSlot);
	// One day's hours can run past the next day's opening.
	return uniqBy(slots, Number);
};

/** Returns the ids of the seat days that listNextFreeSlots needs for `pageBars`. */
export const listPageSeatDayIds = (pageBars, now) =>
	pageBars
		.flatMap((bar) => listSeatDayIds(bar.id, listTonightSlots(bar, now)))
		.sort();

/** Returns tonight's first FREE_SLOT_COUNT start times with a seat for one. */
export const listNextFreeSlots = (bar, seatDays, now) =>
	listTonightSlots(bar, now)
		.filter((slot) => getFreeSeatCount(bar, seatDays, slot) > 0)
		.slice(0, FREE_SLOT_COUNT);

import { difference, union, uniqBy } from "es-toolkit";
import { array, boolean, number, object, string } from "yup";
import { BarStatus, FoodType, Mood } from "./enums.js";
import { DomainError, ErrorCode } from "./errors.js";
import {
	MAX_CLOSED_DATE_COUNT,
	MAX_MENU_PRICE_KRW,
	MAX_SEAT_COUNT,
} from "./limits.js";
import { createEnumSchema, createTextSchema, dateSchema } from "./schemas.js";
import { addDays, SEOUL_TIME_ZONE, toSeoulDate } from "./seoulTime.js";
import { findNearestStation } from "./stations.js";
import { listSearchKeys, toComparableText } from "./substringIndex.js";

/** The most bars in one importBars call, which keeps its write under Firestore's 10 MiB. */
export const IMPORT_CHUNK_SIZE = 500;

const KOREA_BOUNDS = { south: 33, north: 39, west: 124, east: 132 };
const MIN_PRICE_BAND_KRW = 1000;

// A number with an area or country code, or a nationwide one such as 1588-0000.
const PHONE_NUMBER_PATTERN = /^((0|\+82)\d{8,11}|1[568]\d{6})$/;

const isPhoneNumberOrEmpty = (text) =>
	text === "" || PHONE_NUMBER_PATTERN.test(text.replace(/[\s().-]/g, ""));

const createIntegerSchema = (min, max) =>
	number().required().integer().min(min).max(max);

const timeSchema = string()
	.required()
	.matches(/^([01]\d|2[0-3]):[0-5]\d$/, { excludeEmptyString: true });

const dailyHoursSchema = object({
	weekday: createIntegerSchema(0, 6),
	opens: timeSchema,
	closes: timeSchema,
});

export const barPositionSchema = object({
	lat: number().required().min(KOREA_BOUNDS.south).max(KOREA_BOUNDS.north),
	lng: number().required().min(KOREA_BOUNDS.west).max(KOREA_BOUNDS.east),
});

export const closedDatesSchema = array(dateSchema)
	.max(MAX_CLOSED_DATE_COUNT)
	.default([]);

/** The fields that an import file gives. */
export const importedBarSchema = barPositionSchema.shape({
	name: createTextSchema({ maxLength: 60 }),
	foodType: createEnumSchema(FoodType),
	address: createTextSchema({ maxLength: 200 }),
	phone: createTextSchema({ minLength: 0, maxLength: 20 }).test(
		"phone",
		"${path} must be a Korean phone number",
		isPhoneNumberOrEmpty,
	),
	priceBand: createIntegerSchema(MIN_PRICE_BAND_KRW, MAX_MENU_PRICE_KRW),
	seats: createIntegerSchema(1, MAX_SEAT_COUNT),
	openingHours: array(dailyHoursSchema.required())
		.required()
		.test(
			"weekdays",
			"${path} must list at least one weekday, and none twice",
			(entries) =>
				entries?.length > 0 &&
				uniqBy(entries, (entry) => entry?.weekday).length === entries.length,
		),
});

/** The fields that the operator edits, apart from `status` and `closedDates`. */
export const barSchema = importedBarSchema.shape({
	description: createTextSchema({ minLength: 0, maxLength: 500 }),
	directions: createTextSchema({ minLength: 0, maxLength: 100 }),
	confirmWindowMin: createIntegerSchema(5, 180),
	mood: createEnumSchema(Mood).nullable(),
	counterSeatCount: createIntegerSchema(0, MAX_SEAT_COUNT),
	hasDrinksByGlass: boolean().required(),
	hasSinglePortions: boolean().required(),
	coverChargeKrw: createIntegerSchema(0, MAX_MENU_PRICE_KRW).nullable(),
});

/** These claim no solo fact: a `coverChargeKrw` of 0 would promise that there is none. */
export const BAR_DEFAULTS = {
	description: "",
	directions: "",
	confirmWindowMin: 30,
	closedDates: [],
	mood: null,
	counterSeatCount: 0,
	hasDrinksByGlass: false,
	hasSinglePortions: false,
	coverChargeKrw: null,
};

/** Returns the fields that a new `bars` document has before any input. */
export const createInitialBarFields = (now) => ({
	...BAR_DEFAULTS,
	status: BarStatus.DRAFT,
	timezone: SEOUL_TIME_ZONE,
	isAcceptingRequests: true,
	photos: [],
	ratingSum: 0,
	reviewCount: 0,
	createdAt: now,
});

export const addDerivedBarFields = (fields, stations, now) => ({
	...fields,
	nearestStationId: findNearestStation(stations, fields).id,
	searchKeys: listSearchKeys(fields.name),
	updatedAt: now,
});

/** Two records with the same natural key describe the same bar. */
export const getNaturalKey = ({ name, address }) =>
	`${toComparableText(name)} ${toComparableText(address)}`;

/** Yesterday's hours may still be running; older dates no longer matter. */
export const dropPastClosedDates = (closedDates, now) => {
	const yesterday = addDays(toSeoulDate(now), -1);
	return closedDates.filter((date) => date >= yesterday);
};

/** The owner and operators both edit closed dates, so a change names additions and removals. */
export const mergeClosedDates = (
	closedDates,
	{ addedDates = [], removedDates = [] },
	now,
) => {
	const dates = dropPastClosedDates(
		union(difference(closedDates, removedDates), addedDates),
		now,
	);
	if (dates.length > MAX_CLOSED_DATE_COUNT) {
		throw new DomainError(
			ErrorCode.CLOSED_DATE_LIMIT_REACHED,
			`closedDates count=${dates.length} exceeds limit=${MAX_CLOSED_DATE_COUNT}`,
			{ limit: MAX_CLOSED_DATE_COUNT },
		);
	}
	return dates.sort();
};

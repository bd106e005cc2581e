import { range } from "es-toolkit";
import {
	findOpeningPeriod,
	getBusinessDate,
	getOpeningPeriod,
} from "./openingHours.js";
import { addDays, MINUTE_MS, toSeoulDate } from "./seoulTime.js";

export const SLOT_MINUTES = 30;
const MAX_DAYS_AHEAD = 30;

const SLOT_MS = SLOT_MINUTES * MINUTE_MS;

export const floorToSlot = (instant) =>
	new Date(Math.floor(instant / SLOT_MS) * SLOT_MS);

/** Returns the instants on :00 and :30 within [startAt, endAt). */
export const listSlotsBetween = (startAt, endAt) =>
	range(Math.ceil(startAt / SLOT_MS), Math.ceil(endAt / SLOT_MS)).map(
		(slotIndex) => new Date(slotIndex * SLOT_MS),
	);

const getLastBookableDate = (now) => addDays(toSeoulDate(now), MAX_DAYS_AHEAD);

/** Returns the business dates that a guest can choose from, closed ones included. */
export const listBookableDates = (bar, now) => {
	const firstDate = getBusinessDate(bar, now);
	const lastDate = getLastBookableDate(now);
	const dates = [];
	for (let date = firstDate; date <= lastDate; date = addDays(date, 1)) {
		dates.push(date);
	}
	return dates;
};

/** Returns the start times of `businessDate` that lie after `now`. */
export const listSlots = (bar, businessDate, now) => {
	const period = getOpeningPeriod(bar, businessDate);
	if (!period) return [];
	return listSlotsBetween(period.opensAt, period.closesAt).filter(
		(startAt) => startAt > now,
	);
};

export const isBookableSlot = (bar, startAt, now) => {
	const period = findOpeningPeriod(bar, startAt);
	return (
		period !== null &&
		period.businessDate <= getLastBookableDate(now) &&
		startAt > now &&
		startAt % SLOT_MS === 0
	);
};

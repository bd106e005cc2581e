import { ReservationStatus } from "./enums.js";
import { findOpeningPeriod } from "./openingHours.js";
import { HOLD_MINUTES } from "./seats.js";
import { addMinutes } from "./seoulTime.js";

// A deadline has passed from the instant that it names: `now >= deadline`.

const FREE_CANCELLATION_MINUTES = 30;
const CHECK_IN_EARLY_MINUTES = 15;
export const NO_SHOW_MINUTES = 30;
const REMINDER_LEAD_MINUTES = 30;
const CLOSING_GRACE_MINUTES = 60;

export const getConfirmDeadline = (bar, startAt, requestedAt) =>
	new Date(Math.min(addMinutes(requestedAt, bar.confirmWindowMin), startAt));

export const getFreeCancellationDeadline = (startAt) =>
	addMinutes(startAt, -FREE_CANCELLATION_MINUTES);

export const getCheckInOpeningTime = (startAt) =>
	addMinutes(startAt, -CHECK_IN_EARLY_MINUTES);

export const getNoShowDeadline = (startAt) =>
	addMinutes(startAt, NO_SHOW_MINUTES);

/** Returns when to remind the guest that free cancellation ends, or null if that time has passed. */
export const getReminderTime = (startAt, now) => {
	const remindAt = addMinutes(
		getFreeCancellationDeadline(startAt),
		-REMINDER_LEAD_MINUTES,
	);
	return remindAt > now ? remindAt : null;
};

const getClosingTime = (bar, startAt) => {
	const period = findOpeningPeriod(bar, startAt);
	// The hours changed under the reservation, which still stands.
	if (!period) return addMinutes(startAt, HOLD_MINUTES);
	// A 24-hour bar runs straight into its next period.
	return (findOpeningPeriod(bar, period.closesAt) ?? period).closesAt;
};

/** Returns when a visit that nobody closed ends by itself. */
export const getCloseDeadline = (bar, startAt) =>
	addMinutes(getClosingTime(bar, startAt), CLOSING_GRACE_MINUTES);

export const canCancelFreely = ({ status, startAt }, now) =>
	status === ReservationStatus.REQUESTED ||
	(status === ReservationStatus.CONFIRMED &&
		now < getFreeCancellationDeadline(startAt));

export const isTableSessionOpen = (session, now) =>
	session.closedAt === null && now < session.closeDeadlineAt;

import { getCheckInOpeningTime, getNoShowDeadline } from "./deadlines.js";
import { getDistanceMeters } from "./distance.js";
import { DomainError, ErrorCode } from "./errors.js";

export const CHECK_IN_RADIUS_METERS = 50;
const MAX_ACCURACY_METERS = 50;
const MAX_POSITION_AGE_MS = 60_000;

/** Returns the DomainError that refuses a check-in at `now`, or null. */
export const findCheckInTimeError = (startAt, now) => {
	const values = `now=${now.toISOString()}, startAt=${startAt.toISOString()}`;
	if (now < getCheckInOpeningTime(startAt)) {
		return new DomainError(
			ErrorCode.CHECK_IN_TOO_EARLY,
			`check-in has not opened: ${values}`,
		);
	}
	if (now >= getNoShowDeadline(startAt)) {
		return new DomainError(
			ErrorCode.CHECK_IN_TOO_LATE,
			`check-in has closed: ${values}`,
		);
	}
	return null;
};

const isReliablePosition = ({ accuracyMeters, ageMs, isMocked }) =>
	accuracyMeters > 0 &&
	accuracyMeters <= MAX_ACCURACY_METERS &&
	ageMs <= MAX_POSITION_AGE_MS &&
	!isMocked;

/**
 * Returns the DomainError that refuses a check-in from `position`, or null.
 * `position` is `{ lat, lng, accuracyMeters, ageMs, isMocked }`; it carries an
 * age rather than a timestamp because the device's clock may be wrong.
 */
export const findCheckInPositionError = (bar, position) => {
	if (!isReliablePosition(position)) {
		return new DomainError(
			ErrorCode.CHECK_IN_WEAK_SIGNAL,
			`position is unreliable: accuracyMeters=${position.accuracyMeters}, ageMs=${position.ageMs}, isMocked=${position.isMocked}`,
		);
	}
	const exactDistanceMeters = getDistanceMeters(position, bar);
	if (exactDistanceMeters <= CHECK_IN_RADIUS_METERS) return null;

	// 50.3 m must not read as "50 m away".
	const distanceMeters = Math.max(
		Math.round(exactDistanceMeters),
		CHECK_IN_RADIUS_METERS + 1,
	);
	return new DomainError(
		ErrorCode.CHECK_IN_TOO_FAR,
		`distanceMeters=${distanceMeters} exceeds ${CHECK_IN_RADIUS_METERS}`,
		{ distanceMeters },
	);
};

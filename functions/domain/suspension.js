import { pick } from "es-toolkit";
import { addMinutes, DAY_MINUTES } from "./seoulTime.js";

/** A null `dayCount` is an indefinite suspension. */
const SUSPENSION_STEPS = [
	{ noShowCount: 1, dayCount: 1 },
	{ noShowCount: 3, dayCount: 7 },
	{ noShowCount: 5, dayCount: 30 },
	{ noShowCount: 10, dayCount: null },
];

/**
 * `suspensions` lists `{ reservationId, untilMs }` for each no-show that caused
 * one, so that voiding a no-show ends only its own.
 */
export const NO_SUSPENSION = {
	suspendedUntil: null,
	suspendedIndefinitely: false,
	suspensions: [],
};

export const NO_PENALTY = { noShowCount: 0, ...NO_SUSPENSION };

export const pickPenalty = (record) => pick(record, Object.keys(NO_PENALTY));

export const isSuspended = (user, now) =>
	user.suspendedIndefinitely ||
	(user.suspendedUntil !== null && now < user.suspendedUntil);

/** Returns the step that a guest with `noShowCount` reaches next, or null past the last. */
export const getNextSuspensionStep = (noShowCount) =>
	SUSPENSION_STEPS.find((step) => step.noShowCount > noShowCount) ?? null;

/** Returns the step that the no-show numbered `noShowCount` triggers, or null. */
export const getSuspensionStep = (noShowCount) => {
	const cappedCount = Math.min(
		noShowCount,
		SUSPENSION_STEPS.at(-1).noShowCount,
	);
	return (
		SUSPENSION_STEPS.find((step) => step.noShowCount === cappedCount) ?? null
	);
};

const addSuspension = (penalty, suspension) => {
	const suspensions = [...penalty.suspensions, suspension];
	if (suspension.untilMs === null)
		return { ...penalty, suspensions, suspendedIndefinitely: true };

	const latestEndMs = Math.max(penalty.suspendedUntil ?? 0, suspension.untilMs);
	return { ...penalty, suspensions, suspendedUntil: new Date(latestEndMs) };
};

/** Returns the user's penalty fields after one more no-show. */
export const addNoShow = (user, reservationId, now) => {
	const penalty = { ...pickPenalty(user), noShowCount: user.noShowCount + 1 };
	const step = getSuspensionStep(penalty.noShowCount);
	if (!step) return penalty;

	const untilMs =
		step.dayCount === null
			? null
			: addMinutes(now, step.dayCount * DAY_MINUTES).getTime();
	return addSuspension(penalty, { reservationId, untilMs });
};

/** Returns the user's penalty fields without the no-show of `reservationId`. */
export const removeNoShow = (user, reservationId) => {
	const noShowCount = Math.max(0, user.noShowCount - 1);
	const otherSuspensions = user.suspensions.filter(
		(suspension) => suspension.reservationId !== reservationId,
	);
	if (otherSuspensions.length === user.suspensions.length)
		return { ...pickPenalty(user), noShowCount };

	return otherSuspensions.reduce(addSuspension, {
		...NO_SUSPENSION,
		noShowCount,
	});
};

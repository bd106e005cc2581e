import { DEFAULT_NOW } from "../../../test/support/time.js";
import { addMinutes, DAY_MINUTES } from "../seoulTime.js";
import {
	addNoShow,
	getNextSuspensionStep,
	isSuspended,
	NO_PENALTY,
	removeNoShow,
} from "../suspension.js";

const addDaysToNow = (dayCount) =>
	addMinutes(DEFAULT_NOW, dayCount * DAY_MINUTES);

const addNoShows = (penaltyFields, ...reservationIds) =>
	reservationIds.reduce(
		(penalty, reservationId) => addNoShow(penalty, reservationId, DEFAULT_NOW),
		{ ...NO_PENALTY, ...penaltyFields },
	);

test.each([
	[1, 1],
	[3, 7],
	[5, 30],
])("no-show number %i suspends for %i days", (noShowCount, dayCount) => {
	expect(addNoShows({ noShowCount: noShowCount - 1 }, "next")).toMatchObject({
		noShowCount,
		suspendedUntil: addDaysToNow(dayCount),
		suspendedIndefinitely: false,
	});
});

test.each([2, 4, 6, 7, 8, 9])(
	"no-show number %i adds no suspension",
	(noShowCount) => {
		expect(addNoShows({ noShowCount: noShowCount - 1 }, "next")).toEqual({
			...NO_PENALTY,
			noShowCount,
		});
	},
);

test.each([10, 11])(
	"no-show number %i suspends indefinitely",
	(noShowCount) => {
		const penalty = addNoShows({ noShowCount: noShowCount - 1 }, "next");

		expect(isSuspended(penalty, addDaysToNow(10_000))).toBe(true);
	},
);

test.each([1, 2])(
	"the no-show after number %i never shortens a suspension",
	(noShowCount) => {
		const suspendedUntil = addDaysToNow(20);

		expect(addNoShows({ noShowCount, suspendedUntil }, "next")).toMatchObject({
			suspendedUntil,
		});
	},
);

test.each([
	[-1000, true],
	[0, false],
])("%i ms from suspendedUntil, isSuspended is %s", (offsetMs, expected) => {
	const now = new Date(addDaysToNow(1).getTime() + offsetMs);

	expect(isSuspended(addNoShows({}, "first"), now)).toBe(expected);
});

test.each([
	[0, { noShowCount: 1, dayCount: 1 }],
	[3, { noShowCount: 5, dayCount: 30 }],
	[9, { noShowCount: 10, dayCount: null }],
	[10, null],
])("after %i no-shows, the next step is %j", (noShowCount, expected) => {
	expect(getNextSuspensionStep(noShowCount)).toEqual(expected);
});

test("removing a no-show ends the suspension that it caused", () => {
	expect(removeNoShow(addNoShows({}, "first"), "first")).toEqual(NO_PENALTY);
});

test("removing a no-show keeps the suspension that another caused", () => {
	const penalty = addNoShows({}, "first", "second", "third");

	expect(removeNoShow(penalty, "second")).toMatchObject({
		noShowCount: 2,
		suspendedUntil: addDaysToNow(7),
	});
});

test("removing the latest suspension restores the one before it", () => {
	const penalty = addNoShows({}, "first", "second", "third");

	expect(removeNoShow(penalty, "third").suspendedUntil).toEqual(
		addDaysToNow(1),
	);
});

test("removing the tenth no-show ends the indefinite suspension", () => {
	const penalty = addNoShows({ noShowCount: 9 }, "tenth");

	expect(removeNoShow(penalty, "tenth")).toEqual({
		...NO_PENALTY,
		noShowCount: 9,
	});
});

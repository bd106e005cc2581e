import { buildBar, buildDailyHours } from "../../../dev/seed/builders.js";
import {
	FRIDAY,
	getFridayTime,
	getSaturdayTime,
} from "../../../test/support/time.js";
import {
	canCancelFreely,
	getCloseDeadline,
	getConfirmDeadline,
	getReminderTime,
	isTableSessionOpen,
} from "../deadlines.js";

const startAt = getFridayTime("20:00");

test.each([
	["17:00", 30, "17:30"],
	["17:00", 10, "17:10"],
	["19:45", 30, "20:00"],
])(
	"a request at %s with a window of %i minutes expires at %s",
	(time, confirmWindowMin, expectedTime) => {
		const deadline = getConfirmDeadline(
			{ confirmWindowMin },
			startAt,
			getFridayTime(time),
		);

		expect(deadline).toEqual(getFridayTime(expectedTime));
	},
);

test.each([
	["confirmed", "19:29:59", true],
	["confirmed", "19:30:00", false],
	["requested", "19:59:59", true],
	["cancelled", "17:00:00", false],
])(
	"a %s reservation for 20:00 is freely cancellable at %s: %s",
	(status, time, expected) => {
		expect(canCancelFreely({ status, startAt }, getFridayTime(time))).toBe(
			expected,
		);
	},
);

test("reminds 30 minutes before free cancellation ends", () => {
	expect(getReminderTime(startAt, getFridayTime("18:59:59"))).toEqual(
		getFridayTime("19:00"),
	);
});

test("sets no reminder when its time has passed", () => {
	expect(getReminderTime(startAt, getFridayTime("19:00"))).toBeNull();
});

test("ends a visit 60 minutes after closing", () => {
	expect(getCloseDeadline(buildBar(), startAt)).toEqual(
		getSaturdayTime("03:00"),
	);
});

test("does not end a visit when a 24-hour bar changes its business date", () => {
	const bar = buildBar({ openingHours: buildDailyHours("20:30", "20:30") });

	expect(getCloseDeadline(bar, startAt)).toEqual(getSaturdayTime("21:30"));
});

test("ends a visit outside the hours 60 minutes after its hold", () => {
	const bar = buildBar({ closedDates: [FRIDAY] });

	expect(getCloseDeadline(bar, startAt)).toEqual(getFridayTime("23:00"));
});

test.each([
	["02:59:59", true],
	["03:00:00", false],
])("an unclosed table session is open at %s: %s", (time, expected) => {
	const session = { closedAt: null, closeDeadlineAt: getSaturdayTime("03:00") };

	expect(isTableSessionOpen(session, getSaturdayTime(time))).toBe(expected);
});

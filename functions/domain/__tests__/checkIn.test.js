import { getFridayTime } from "../../../test/support/time.js";
import { findCheckInPositionError, findCheckInTimeError } from "../checkIn.js";
import { getErrorCode } from "../errors.js";

const METERS_PER_LATITUDE_DEGREE = 111_195;
const bar = { lat: 37.5657, lng: 126.9912 };

const findErrorAt = (distanceMeters, positionFields) =>
	findCheckInPositionError(bar, {
		lat: bar.lat + distanceMeters / METERS_PER_LATITUDE_DEGREE,
		lng: bar.lng,
		accuracyMeters: 10,
		ageMs: 0,
		isMocked: false,
		...positionFields,
	});

test.each([
	["19:44:59", "CHECK_IN_TOO_EARLY"],
	["19:45:00", null],
	["20:29:59", null],
	["20:30:00", "CHECK_IN_TOO_LATE"],
])("a check-in at %s for 20:00 has the error %s", (time, expectedCode) => {
	const error = findCheckInTimeError(
		getFridayTime("20:00"),
		getFridayTime(time),
	);

	expect(getErrorCode(error)).toBe(expectedCode);
});

test.each([0, 30, 49.9])(
	"accepts a position %d m from the bar",
	(distanceMeters) => {
		expect(findErrorAt(distanceMeters)).toBeNull();
	},
);

test.each([
	[50.1, 51],
	[120, 120],
])(
	"refuses %d m as too far and reports %i m",
	(exactMeters, distanceMeters) => {
		expect(findErrorAt(exactMeters).details).toEqual({
			code: "CHECK_IN_TOO_FAR",
			distanceMeters,
		});
	},
);

test.each([{ accuracyMeters: 50 }, { ageMs: 60_000 }])(
	"accepts a position with %p",
	(fields) => {
		expect(findErrorAt(0, fields)).toBeNull();
	},
);

test.each([
	{ accuracyMeters: 50.1 },
	{ accuracyMeters: null },
	{ accuracyMeters: undefined },
	{ accuracyMeters: 0 },
	{ accuracyMeters: -1 },
	{ ageMs: 60_001 },
	{ isMocked: true },
])("reports a weak signal, not the distance, for %p", (fields) => {
	expect(getErrorCode(findErrorAt(120, fields))).toBe("CHECK_IN_WEAK_SIGNAL");
});

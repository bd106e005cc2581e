import { FRIDAY, getFridayTime, SATURDAY } from "../../../test/support/time.js";
import {
	countSeatsInUse,
	groupArrivals,
	listUnansweredRequests,
} from "../ownerQueues.js";

describe("listUnansweredRequests", () => {
	const cancellation = {
		status: "cancelRequested",
		startAt: getFridayTime("20:00"),
		cancelRejectedAt: null,
	};

	test("orders both kinds of request by their deadline", () => {
		const earlier = {
			status: "requested",
			confirmDeadlineAt: getFridayTime("20:29"),
		};
		const later = {
			status: "requested",
			confirmDeadlineAt: getFridayTime("20:31"),
		};

		expect(listUnansweredRequests([cancellation, later, earlier])).toEqual([
			earlier,
			cancellation,
			later,
		]);
	});

	test("omits a rejected cancellation request", () => {
		expect(
			listUnansweredRequests([
				{ ...cancellation, cancelRejectedAt: getFridayTime("19:45") },
			]),
		).toEqual([]);
	});
});

describe("groupArrivals", () => {
	const confirmed = { status: "confirmed", businessDate: FRIDAY };

	test("puts checked-in guests before expected ones", () => {
		const checkedIn = { status: "checkedIn", businessDate: FRIDAY };

		expect(groupArrivals([confirmed, checkedIn], FRIDAY).today).toEqual([
			checkedIn,
			confirmed,
		]);
	});

	test("keeps a guest of the previous business date who can still arrive", () => {
		expect(groupArrivals([confirmed], SATURDAY).today).toEqual([confirmed]);
	});
});

describe("countSeatsInUse", () => {
	const countSeatsAt = (time, seatCount) =>
		countSeatsInUse({
			bar: { seats: 8 },
			reservations: [
				{ status: "seated", partySize: 2 },
				{ status: "checkedIn", partySize: 1 },
			],
			seatBlocks: [
				{
					seatCount,
					startAt: getFridayTime("18:00"),
					endAt: getFridayTime("20:00"),
				},
			],
			now: getFridayTime(time),
		});

	test.each([
		["17:59:59", 2],
		["18:00:00", 5],
		["19:59:59", 5],
		["20:00:00", 2],
	])(
		"at %s counts %i seats with 2 seated and 3 blocked from 18:00 to 20:00",
		(time, expectedCount) => {
			expect(countSeatsAt(time, 3)).toBe(expectedCount);
		},
	);

	test("never exceeds the bar's seats", () => {
		expect(countSeatsAt("19:00", 8)).toBe(8);
	});
});

import { getOutcome } from "../../support/refusals.js";
import { getFridayTime } from "../../support/time.js";
import {
	BAR,
	BAR_POSITION,
	setUpReservationServer,
	START_AT,
} from "./fixture.js";

const server = setUpReservationServer();

// Free cancellation has ended, check-in is open, and a request can still be answered.
const NOW = getFridayTime("19:50");

const seedReservation = (status) =>
	server.seedGuestReservation(status, {
		partySize: 2,
		confirmDeadlineAt: START_AT,
	});

beforeEach(() => server.setNow(NOW));

test.each([
	["confirmReservation", "requested", "confirmed", "confirmedAt"],
	["requestCancellation", "confirmed", "cancelRequested", "cancelRequestedAt"],
	[
		"rejectCancellation",
		"cancelRequested",
		"cancelRequested",
		"cancelRejectedAt",
	],
	["checkInReservation", "confirmed", "checkedIn", "checkedInAt"],
	["checkInReservation", "cancelRequested", "checkedIn", "checkedInAt"],
	["checkInGuestAsOwner", "confirmed", "checkedIn", "checkedInAt"],
	["checkInGuestAsOwner", "cancelRequested", "checkedIn", "checkedInAt"],
	["openTableSession", "checkedIn", "seated", "seatedAt"],
])(
	"%s turns %s into %s and keeps the seats",
	async (action, from, to, timestampField) => {
		const reservation = await seedReservation(from);

		await server.runAction(action, reservation);

		expect(await server.getReservation(reservation)).toMatchObject({
			status: to,
			[timestampField]: NOW,
		});
		expect(await server.countTakenSeats()).toBe(2);
	},
);

test.each([
	["rejectReservation", "requested", "rejected", null],
	["cancelReservation", "requested", "cancelled", "guestCancelled"],
	["acceptCancellation", "cancelRequested", "cancelled", "requestAccepted"],
	["cancelReservationAsOwner", "confirmed", "cancelled", "noSeat"],
	["cancelReservationAsOwner", "cancelRequested", "cancelled", "noSeat"],
	["cancelReservationAsOwner", "checkedIn", "cancelled", "noSeat"],
	["closeTableSession", "seated", "completed", null],
])(
	"%s turns %s into %s and releases the seats",
	async (action, from, to, cancelReason) => {
		const reservation = await seedReservation(from);

		await server.runAction(action, reservation);

		expect(await server.getReservation(reservation)).toMatchObject({
			status: to,
			endedAt: NOW,
			cancelReason,
		});
		expect(await server.countTakenSeats()).toBe(0);
	},
);

test.each([
	["confirmReservation", "requested", ["guest:reservationConfirmed"]],
	["rejectReservation", "requested", ["guest:reservationRejected"]],
	["cancelReservation", "requested", ["bar:reservationCancelledByGuest"]],
	["requestCancellation", "confirmed", ["bar:cancellationRequested"]],
	["acceptCancellation", "cancelRequested", ["guest:cancellationAccepted"]],
	["rejectCancellation", "cancelRequested", ["guest:cancellationRejected"]],
	[
		"cancelReservationAsOwner",
		"confirmed",
		["guest:reservationCancelledByBar"],
	],
	["checkInReservation", "confirmed", ["bar:guestCheckedIn"]],
	["checkInGuestAsOwner", "confirmed", []],
])("%s on a %s reservation notifies %j", async (action, status, expected) => {
	await server.runAction(action, await seedReservation(status));

	expect(await server.listNotifications()).toEqual(expected);
});

test.each([
	["acceptCancellation", "ILLEGAL_TRANSITION"],
	["rejectCancellation", "ILLEGAL_TRANSITION"],
	["requestCancellation", "ILLEGAL_TRANSITION"],
	["checkInReservation", "OK"],
])(
	"after a rejected cancellation request, %s gets %s",
	async (action, expected) => {
		const reservation = await seedReservation("cancelRequested");
		await server.runAction("rejectCancellation", reservation);

		expect(await getOutcome(server.runAction(action, reservation))).toBe(
			expected,
		);
	},
);

test("gives no penalty to a guest whose ID is refused", async () => {
	const reservation = await seedReservation("checkedIn");

	await server.runAction("cancelReservationAsOwner", reservation, {
		reason: "idRefused",
	});

	expect(await server.getGuest()).toMatchObject({
		noShowCount: 0,
		suspendedUntil: null,
	});
});

test.each([
	[{ lat: BAR.lat + 0.001 }, "CHECK_IN_TOO_FAR"],
	[{ accuracyMeters: undefined }, "CHECK_IN_WEAK_SIGNAL"],
	[{ accuracyMeters: 51 }, "CHECK_IN_WEAK_SIGNAL"],
	[{ ageMs: 120_000 }, "CHECK_IN_WEAK_SIGNAL"],
	[{ isMocked: true }, "CHECK_IN_WEAK_SIGNAL"],
])("a check-in with %p gets %s", async (positionFields, expected) => {
	const reservation = await seedReservation("confirmed");
	const position = { ...BAR_POSITION, ...positionFields };

	const checkInPromise = server.runAction("checkInReservation", reservation, {
		position,
	});

	expect(await getOutcome(checkInPromise)).toBe(expected);
});

test("stores no coordinates at check-in", async () => {
	const reservation = await seedReservation("confirmed");

	await server.runAction("checkInReservation", reservation);

	expect(await server.getReservation(reservation)).toEqual({
		...reservation,
		status: "checkedIn",
		checkedInAt: NOW,
	});
});

test("lets a suspended guest check in to an existing reservation", async () => {
	const reservation = await seedReservation("confirmed");
	await server.updateGuest({ suspendedIndefinitely: true });

	expect(await server.runAction("checkInReservation", reservation)).toEqual({
		status: "checkedIn",
	});
});

test("keeps a reservation when the bar's hours and seats change under it", async () => {
	const reservation = await seedReservation("confirmed");
	await server.updateBar({ openingHours: [], seats: 1 });

	expect(await server.runAction("checkInReservation", reservation)).toEqual({
		status: "checkedIn",
	});
});

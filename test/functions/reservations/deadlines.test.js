import { getOutcome } from "../../support/refusals.js";
import { getFridayTime, getSaturdayTime } from "../../support/time.js";
import { setUpReservationServer } from "./fixture.js";

// A seeded reservation was requested at 17:00 for 20:00.
const server = setUpReservationServer();

const runSweepAt = (name, now) => {
	server.setNow(now);
	return server.runSweep(name);
};

test.each([
	["confirmReservation", "requested", "17:29:59", "OK"],
	["confirmReservation", "requested", "17:30:00", "REQUEST_EXPIRED"],
	["cancelReservation", "confirmed", "19:29:59", "OK"],
	["cancelReservation", "confirmed", "19:30:00", "FREE_CANCELLATION_ENDED"],
	["requestCancellation", "confirmed", "19:29:59", "FREE_CANCELLATION_OPEN"],
	["requestCancellation", "confirmed", "19:30:00", "OK"],
	["acceptCancellation", "cancelRequested", "20:29:59", "OK"],
	["acceptCancellation", "cancelRequested", "20:30:00", "ILLEGAL_TRANSITION"],
	["checkInReservation", "confirmed", "19:44:59", "CHECK_IN_TOO_EARLY"],
	["checkInReservation", "confirmed", "19:45:00", "OK"],
	["checkInReservation", "confirmed", "20:29:59", "OK"],
	["checkInReservation", "confirmed", "20:30:00", "CHECK_IN_TOO_LATE"],
	["checkInGuestAsOwner", "confirmed", "19:44:59", "CHECK_IN_TOO_EARLY"],
	["checkInGuestAsOwner", "confirmed", "19:45:00", "OK"],
	["checkInGuestAsOwner", "confirmed", "20:29:59", "OK"],
	["checkInGuestAsOwner", "confirmed", "20:30:00", "CHECK_IN_TOO_LATE"],
])(
	"%s on a %s reservation at %s gets %s",
	async (action, status, time, expected) => {
		const reservation = await server.seedGuestReservation(status);
		server.setNow(getFridayTime(time));

		expect(await getOutcome(server.runAction(action, reservation))).toBe(
			expected,
		);
	},
);

describe.each([
	["expireReservationRequests", "requested", "expired", getFridayTime("17:30")],
	["markNoShows", "confirmed", "noShow", getFridayTime("20:30")],
	["markNoShows", "cancelRequested", "noShow", getFridayTime("20:30")],
	[
		"closeOverdueTableSessions",
		"checkedIn",
		"cancelled",
		getSaturdayTime("03:00"),
	],
	[
		"closeOverdueTableSessions",
		"seated",
		"completed",
		getSaturdayTime("03:00"),
	],
])("%s on a %s reservation", (sweepName, from, to, deadline) => {
	test("changes nothing one second before the deadline", async () => {
		const reservation = await server.seedGuestReservation(from);

		await runSweepAt(sweepName, new Date(deadline - 1000));

		expect(await server.getStatus(reservation)).toBe(from);
	});

	test(`ends it as ${to} on the deadline`, async () => {
		const reservation = await server.seedGuestReservation(from);

		await runSweepAt(sweepName, deadline);

		expect(await server.getStatus(reservation)).toBe(to);
		expect(await server.countTakenSeats()).toBe(0);
	});
});

test.each([
	["19:59:59", "requested"],
	["20:00:00", "expired"],
])(
	"at %s, a request sent ten minutes before its start is %s",
	async (time, expected) => {
		server.setNow(getFridayTime("19:50"));
		const { reservationId } = await server.sendRequest();

		await runSweepAt("expireReservationRequests", getFridayTime(time));

		expect(await server.getStatus({ id: reservationId })).toBe(expected);
	},
);

test("expires a request that the owner confirms too late", async () => {
	const reservation = await server.seedGuestReservation("requested");
	server.setNow(getFridayTime("17:30"));

	await getOutcome(server.runAction("confirmReservation", reservation));

	expect(await server.getStatus(reservation)).toBe("expired");
});

test("notifies once when a late confirmation precedes the sweep", async () => {
	const reservation = await server.seedGuestReservation("requested");
	server.setNow(getFridayTime("17:30"));
	await getOutcome(server.runAction("confirmReservation", reservation));

	await server.runSweep("expireReservationRequests");

	expect(await server.listNotifications()).toEqual([
		"guest:reservationExpired",
	]);
});

describe("the reminder before free cancellation ends", () => {
	let reservation;

	const sendRemindersAt = (time) =>
		runSweepAt("sendCancellationReminders", getFridayTime(time));
	const countReminders = async () =>
		(await server.listNotifications()).filter(
			(entry) => entry === "guest:freeCancellationEnding",
		).length;

	beforeEach(async () => {
		reservation = await server.seedGuestReservation("requested");
		await server.runAction("confirmReservation", reservation);
	});

	test.each([
		["18:59:59", 0],
		["19:00:00", 1],
		["19:30:00", 0],
	])("a first sweep at %s sends %i", async (time, expectedCount) => {
		await sendRemindersAt(time);

		expect(await countReminders()).toBe(expectedCount);
	});

	test("is not repeated by the next sweep", async () => {
		await sendRemindersAt("19:00");

		await sendRemindersAt("19:01");

		expect(await countReminders()).toBe(1);
	});

	test("is not sent after a cancellation", async () => {
		await server.runAction("cancelReservation", reservation);

		await sendRemindersAt("19:00");

		expect(await countReminders()).toBe(0);
	});
});

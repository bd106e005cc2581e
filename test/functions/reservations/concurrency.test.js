import { countBy, identity, range } from "es-toolkit";
import { getOutcome } from "../../support/refusals.js";
import { getFridayTime } from "../../support/time.js";
import {
	BAR,
	buildGuest,
	OTHER_GUEST,
	setUpReservationServer,
} from "./fixture.js";

const server = setUpReservationServer();

const countOutcomes = async (callPromises) =>
	countBy(await Promise.all(callPromises.map(getOutcome)), identity);

/**
 * Starts a sweep on `deadline` and an action one second before it. A sweep
 * reads the clock as it starts, and a callable only after it has authorized.
 */
const raceSweep = async ({ sweepName, action, reservation, deadline }) => {
	server.setNow(deadline);
	const sweepPromise = server.runSweep(sweepName);
	server.setNow(new Date(deadline - 1000));
	const [outcome] = await Promise.all([
		getOutcome(server.runAction(action, reservation)),
		sweepPromise,
	]);
	return {
		outcome,
		status: await server.getStatus(reservation),
		seatCount: await server.countTakenSeats(),
		notifications: await server.listNotifications(),
	};
};

test("gives the last seat to one of two guests", async () => {
	await server.updateBar({ seats: 1 });

	const outcomeCounts = await countOutcomes([
		server.sendRequest(),
		server.sendRequest({ guest: OTHER_GUEST }),
	]);

	expect(outcomeCounts).toEqual({ OK: 1, SLOT_FULL: 1 });
	expect(await server.countTakenSeats()).toBe(1);
});

test("gives 8 seats to 8 of 20 guests whose times overlap", async () => {
	const guests = await Promise.all(
		range(20).map(() => server.seedRecord("users", buildGuest())),
	);
	const startTimes = ["19:00", "20:00"].map(getFridayTime);

	const outcomeCounts = await countOutcomes(
		guests.map((guest, index) =>
			server.sendRequest({ guest, startAt: startTimes[index % 2] }),
		),
	);

	expect(outcomeCounts).toEqual({ OK: 8, SLOT_FULL: 12 });
	expect(await server.countTakenSeats()).toBe(8);
});

test("accepts one of a guest's two overlapping requests to different bars", async () => {
	const otherBar = await server.seedRecord("bars", { ...BAR, id: "otherBar" });

	const outcomeCounts = await countOutcomes([
		server.sendRequest(),
		server.sendRequest({ barId: otherBar.id, startAt: getFridayTime("21:30") }),
	]);

	expect(outcomeCounts).toEqual({ OK: 1, RESERVATION_OVERLAP: 1 });
});

test("accepts both of a guest's two requests that are two hours apart", async () => {
	const outcomeCounts = await countOutcomes([
		server.sendRequest(),
		server.sendRequest({ startAt: getFridayTime("22:00") }),
	]);

	expect(outcomeCounts).toEqual({ OK: 2 });
});

test("treats the same swipe for the last seat, sent twice, as one request", async () => {
	await server.updateBar({ seats: 1 });
	const request = { reservationId: "swipe" };

	const outcomeCounts = await countOutcomes([
		server.sendRequest(request),
		server.sendRequest(request),
	]);

	expect(outcomeCounts).toEqual({ OK: 2 });
	expect(await server.countTakenSeats()).toBe(1);
	expect(await server.listNotifications()).toEqual([
		"bar:reservationRequested",
	]);
});

test("gives a reservation id to one of two guests who send it to different bars", async () => {
	const otherBar = await server.seedRecord("bars", { ...BAR, id: "otherBar" });
	const reservationId = "swipe";

	const outcomeCounts = await countOutcomes([
		server.sendRequest({ reservationId }),
		server.sendRequest({
			reservationId,
			guest: OTHER_GUEST,
			barId: otherBar.id,
		}),
	]);

	expect(outcomeCounts).toEqual({ OK: 1, NOT_FOUND: 1 });
});

test("lets either the confirmation or the expiry win", async () => {
	const result = await raceSweep({
		sweepName: "expireReservationRequests",
		action: "confirmReservation",
		reservation: await server.seedGuestReservation("requested"),
		deadline: getFridayTime("17:30"),
	});

	expect([
		{
			outcome: "OK",
			status: "confirmed",
			seatCount: 1,
			notifications: ["guest:reservationConfirmed"],
		},
		{
			outcome: "REQUEST_EXPIRED",
			status: "expired",
			seatCount: 0,
			notifications: ["guest:reservationExpired"],
		},
	]).toContainEqual(result);
});

test("lets either the check-in or the no-show win", async () => {
	const result = await raceSweep({
		sweepName: "markNoShows",
		action: "checkInReservation",
		reservation: await server.seedGuestReservation("confirmed"),
		deadline: getFridayTime("20:30"),
	});

	expect([
		{
			outcome: "OK",
			status: "checkedIn",
			seatCount: 1,
			notifications: ["bar:guestCheckedIn"],
		},
		{
			outcome: "CHECK_IN_TOO_LATE",
			status: "noShow",
			seatCount: 0,
			notifications: ["guest:noShow", "guest:suspended"],
		},
	]).toContainEqual(result);
});

test("counts one no-show when two sweeps overlap", async () => {
	await server.seedGuestReservation("confirmed");
	server.setNow(getFridayTime("20:30"));

	await Promise.all([
		server.runSweep("markNoShows"),
		server.runSweep("markNoShows"),
	]);

	expect(await server.getGuest()).toMatchObject({ noShowCount: 1 });
	expect(await server.countTakenSeats()).toBe(0);
});

test("counts both no-shows of a guest that one sweep finds together", async () => {
	await server.seedGuestReservation("confirmed", {
		startAt: getFridayTime("18:00"),
	});
	await server.seedGuestReservation("confirmed");
	server.setNow(getFridayTime("20:30"));

	await server.runSweep("markNoShows");

	expect(await server.getGuest()).toMatchObject({ noShowCount: 2 });
});

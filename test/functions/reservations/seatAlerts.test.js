import { range } from "es-toolkit";
import { getSeatDayId } from "../../../functions/domain/seats.js";
import { getOutcome } from "../../support/refusals.js";
import { FRIDAY, getFridayTime } from "../../support/time.js";
import {
	BAR,
	OTHER_GUEST,
	OWNER,
	setUpReservationServer,
	START_AT,
} from "./fixture.js";

const server = setUpReservationServer();

// GUEST holds both seats of the bar, and OTHER_GUEST waits for them.
let reservation;

const createAlert = (changedPayload) =>
	server.callAs(OTHER_GUEST, "createSeatAlert", {
		barId: BAR.id,
		startAtMs: START_AT.getTime(),
		partySize: 1,
		...changedPayload,
	});

const deliverSeatChange = (change) =>
	server.functions.notifyFreedSeats.run({ data: change });

/** Frees the seats, runs the trigger and resolves to its `{ before, after }`. */
const releaseSeats = async () => {
	const seatDayRef = server.firestore.doc(
		`seatAvailability/${getSeatDayId(BAR.id, START_AT)}`,
	);
	const before = await seatDayRef.get();
	await server.runAction("cancelReservationAsOwner", reservation);
	const change = { before, after: await seatDayRef.get() };
	await deliverSeatChange(change);
	return change;
};

const listSentAlerts = async () =>
	(await server.listRecords("notifications")).filter(
		({ type }) => type === "seatFreed",
	);

beforeEach(async () => {
	await server.updateBar({ seats: 2 });
	reservation = await server.seedGuestReservation("confirmed", {
		partySize: 2,
	});
});

test("notifies the waiting guest of the time that freed up", async () => {
	await createAlert();

	await releaseSeats();

	expect(await listSentAlerts()).toMatchObject([
		{
			userId: OTHER_GUEST.id,
			params: { barId: BAR.id, startAtMs: START_AT.getTime(), partySize: 1 },
		},
	]);
});

test("notifies once when the trigger repeats", async () => {
	await createAlert();
	const change = await releaseSeats();

	await deliverSeatChange(change);

	expect(await listSentAlerts()).toHaveLength(1);
});

test.each([
	["too few seats for the party", { seats: 1 }],
	["paused requests", { isAcceptingRequests: false }],
	["closed that date", { closedDates: [FRIDAY] }],
	["been unpublished", { status: "draft" }],
])("keeps waiting when the bar has %s", async (_, barFields) => {
	await createAlert({ partySize: 2 });
	await server.updateBar(barFields);

	await releaseSeats();

	expect(await listSentAlerts()).toEqual([]);
	expect(await server.listRecords("seatAlerts")).toHaveLength(1);
});

test("notifies when the bar resumes requests after the seats freed up", async () => {
	await createAlert();
	await server.updateBar({ isAcceptingRequests: false });
	await releaseSeats();

	await server.callAs(OWNER, "setAcceptingRequests", {
		isAcceptingRequests: true,
	});

	expect(await listSentAlerts()).toHaveLength(1);
});

test("does not notify once the awaited time has come", async () => {
	await createAlert();
	server.setNow(START_AT);

	await releaseSeats();

	expect(await listSentAlerts()).toEqual([]);
});

test("deletes an alert on request", async () => {
	await createAlert();
	const [{ id }] = await server.listRecords("seatAlerts");

	await server.callAs(OTHER_GUEST, "deleteSeatAlert", { seatAlertId: id });

	expect(await server.listRecords("seatAlerts")).toEqual([]);
});

test("keeps one alert for a time, with the latest party size", async () => {
	await createAlert();

	await createAlert({ partySize: 2 });

	expect(await server.listRecords("seatAlerts")).toMatchObject([
		{ partySize: 2 },
	]);
});

test.each([
	["22:00", "SLOT_NOT_FULL"],
	["17:30", "SLOT_UNAVAILABLE"],
])("an alert for %s gets %s", async (time, expected) => {
	const alertPromise = createAlert({
		startAtMs: getFridayTime(time).getTime(),
	});

	expect(await getOutcome(alertPromise)).toBe(expected);
});

test.each([
	["future", "23:00", "SEAT_ALERT_LIMIT_REACHED"],
	["past", "01:00", "OK"],
])("with 10 %s alerts for %s, another gets %s", async (_, time, expected) => {
	await Promise.all(
		range(10).map((index) =>
			server.seedRecord("seatAlerts", {
				id: `alert-${index}`,
				userId: OTHER_GUEST.id,
				barId: `bar-${index}`,
				startAt: getFridayTime(time),
			}),
		),
	);

	expect(await getOutcome(createAlert())).toBe(expected);
});

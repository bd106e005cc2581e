import { range } from "es-toolkit";
import { buildDailyHours } from "../../../dev/seed/builders.js";
import {
	addMinutes,
	DAY_MINUTES,
} from "../../../functions/domain/seoulTime.js";
import { expectRefusal, getOutcome } from "../../support/refusals.js";
import {
	DEFAULT_NOW,
	FRIDAY,
	getFridayTime,
	getSaturdayTime,
} from "../../support/time.js";
import {
	BAR,
	GUEST,
	OTHER_GUEST,
	setUpReservationServer,
	START_AT,
} from "./fixture.js";

const server = setUpReservationServer();

const getRequestOutcome = (request) => getOutcome(server.sendRequest(request));

test("stores a request with its deadline and business date", async () => {
	const startAt = getSaturdayTime("00:30");

	const { reservationId } = await server.sendRequest({
		startAt,
		partySize: 2,
		moodPreference: "quiet",
	});

	expect(await server.getReservation({ id: reservationId })).toMatchObject({
		userId: GUEST.id,
		barId: BAR.id,
		status: "requested",
		startAt,
		businessDate: FRIDAY,
		partySize: 2,
		moodPreference: "quiet",
		requestedAt: DEFAULT_NOW,
		confirmDeadlineAt: getFridayTime("17:30"),
	});
});

test("ignores a status and a userId in the payload", async () => {
	await server.sendRequest({ status: "confirmed", userId: OTHER_GUEST.id });

	expect(await server.listRecords("reservations")).toMatchObject([
		{ status: "requested", userId: GUEST.id },
	]);
});

test("notifies the bar of a request", async () => {
	const { reservationId } = await server.sendRequest();

	expect(await server.listRecords("barNotifications")).toMatchObject([
		{
			barId: BAR.id,
			type: "reservationRequested",
			params: {
				reservationId,
				barName: BAR.name,
				startAtMs: START_AT.getTime(),
				partySize: 1,
			},
		},
	]);
});

test("holds the party's seats for two hours, across the 06:00 cut", async () => {
	await server.updateBar({ openingHours: buildDailyHours("00:00", "00:00") });

	await server.sendRequest({ startAt: getSaturdayTime("05:00"), partySize: 2 });

	const seatDays = await server.listRecords("seatAvailability");
	expect(seatDays.map(({ heldSeats }) => heldSeats)).toEqual([
		{ "05:00": 2, "05:30": 2 },
		{ "06:00": 2, "06:30": 2 },
	]);
});

test.each([
	[{ defaultPaymentMethodId: null }, "CARD_REQUIRED"],
	[{ birthDate: "2009-01-01" }, "UNDERAGE"],
	[{ birthDate: "2008-12-31" }, "OK"],
	[{ suspendedUntil: getFridayTime("17:00:01") }, "ACCOUNT_SUSPENDED"],
	[{ suspendedUntil: DEFAULT_NOW }, "OK"],
	[{ suspendedIndefinitely: true }, "ACCOUNT_SUSPENDED"],
])("a guest with %j gets %s", async (fields, expected) => {
	await server.updateGuest(fields);

	expect(await getRequestOutcome()).toBe(expected);
});

test("refuses a request to an unpublished bar", async () => {
	await server.updateBar({ status: "draft" });

	expect(await getRequestOutcome()).toBe("NOT_FOUND");
});

test.each([
	["in the past", getFridayTime("01:00")],
	["outside the hours", getFridayTime("17:30")],
	["between slots", getFridayTime("20:15")],
	["31 days ahead", addMinutes(START_AT, 31 * DAY_MINUTES)],
])("refuses a start %s", async (_, startAt) => {
	expect(await getRequestOutcome({ startAt })).toBe("SLOT_UNAVAILABLE");
});

test.each([
	["18:00", "SLOT_FULL"],
	["20:30", "SLOT_FULL"],
	["21:00", "OK"],
])("with 19:00 full, a request for %s gets %s", async (time, expected) => {
	await server.updateBar({ seats: 1 });
	await server.sendRequest({
		guest: OTHER_GUEST,
		startAt: getFridayTime("19:00"),
	});

	expect(await getRequestOutcome({ startAt: getFridayTime(time) })).toBe(
		expected,
	);
});

test("refuses a party of two for one free seat", async () => {
	await server.updateBar({ seats: 1 });

	expect(await getRequestOutcome({ partySize: 2 })).toBe("SLOT_FULL");
});

test.each([
	["18:00", "OK"],
	["18:30", "RESERVATION_OVERLAP"],
	["21:30", "RESERVATION_OVERLAP"],
	["22:00", "OK"],
])(
	"holding 20:00 at another bar, a request for %s gets %s",
	async (time, expected) => {
		await server.seedReservation(GUEST, { ...BAR, id: "otherBar" });

		expect(await getRequestOutcome({ startAt: getFridayTime(time) })).toBe(
			expected,
		);
	},
);

test("names the limit of 10 active reservations", async () => {
	await Promise.all(
		range(1, 11).map((dayCount) =>
			server.seedGuestReservation("confirmed", {
				startAt: addMinutes(START_AT, dayCount * DAY_MINUTES),
			}),
		),
	);

	await expectRefusal(server.sendRequest(), "RESERVATION_LIMIT_REACHED", {
		limit: 10,
	});
});

test("lets a guest request again once a request is overdue, before the sweep", async () => {
	await server.updateBar({ seats: 1 });
	await server.sendRequest();
	server.setNow(getFridayTime("17:30"));

	expect(await getRequestOutcome()).toBe("OK");
});

test("suspends a guest whose no-show the sweep has not yet counted", async () => {
	await server.seedGuestReservation("confirmed");
	server.setNow(getFridayTime("20:30"));

	expect(await getRequestOutcome({ startAt: getFridayTime("23:00") })).toBe(
		"ACCOUNT_SUSPENDED",
	);
});

test.each([
	["requested", 1],
	["rejected", 0],
])(
	"a repeated id leaves a %s reservation as it is",
	async (status, seatCount) => {
		const { id } = await server.seedGuestReservation(status);

		const result = await server.sendRequest({ reservationId: id });

		expect(result).toEqual({ reservationId: id });
		expect(await server.getStatus({ id })).toBe(status);
		expect(await server.countTakenSeats()).toBe(seatCount);
	},
);

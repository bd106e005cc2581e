import { mapValues, pickBy } from "es-toolkit";
import { FRIDAY } from "../../support/time.js";
import {
	BAR,
	BAR_POSITION,
	getOutcome,
	GUEST,
	OPERATOR,
	OTHER_GUEST,
	OWNER,
	RESERVATION_ACTIONS,
	setUpReservationServer,
	START_AT,
} from "./fixture.js";

/** In each of OWNED_COLLECTIONS, names a document of GUEST and BAR. */
const OWNED_ID = "owned";
const OWNED_COLLECTIONS = [
	"reservations",
	"orders",
	"serviceCalls",
	"seatAlerts",
	"seatBlocks",
	"menuItems",
];
const SLOT = { barId: BAR.id, startAtMs: START_AT.getTime(), partySize: 1 };

/** Each callable's rightful caller and a well-formed payload. */
const CALLS = {
	...mapValues(RESERVATION_ACTIONS, ({ caller, payload }) => [
		caller,
		{ reservationId: OWNED_ID, ...payload },
	]),
	requestReservation: [GUEST, { reservationId: OWNED_ID, ...SLOT }],
	createSeatAlert: [GUEST, SLOT],
	deleteSeatAlert: [GUEST, { seatAlertId: OWNED_ID }],
	registerPushToken: [GUEST, { token: "phone", platform: "ios" }],
	unregisterPushToken: [GUEST, { token: "phone" }],
	markNotificationsRead: [GUEST, {}],
	markOrderServed: [OWNER, { orderId: OWNED_ID }],
	resolveServiceCall: [OWNER, { serviceCallId: OWNED_ID }],
	blockSeats: [
		OWNER,
		{
			seatBlockId: OWNED_ID,
			startAtMs: SLOT.startAtMs,
			durationMinutes: 60,
			seatCount: 2,
		},
	],
	unblockSeats: [OWNER, { seatBlockId: OWNED_ID }],
	setAcceptingRequests: [OWNER, { isAcceptingRequests: false }],
	setClosedDate: [OWNER, { date: FRIDAY, isClosed: true }],
	setMenuItemAvailability: [OWNER, { menuItemId: OWNED_ID, available: false }],
	liftSuspension: [OPERATOR, { userId: GUEST.id }],
	voidNoShow: [OPERATOR, { reservationId: OWNED_ID }],
};

const listCallableNames = (matchesCall) =>
	Object.keys(pickBy(CALLS, matchesCall));

const server = setUpReservationServer();

const getCallOutcome = (caller, name, changedPayload) => {
	const [, payload] = CALLS[name];
	return getOutcome(
		server.callAs(caller, name, { ...payload, ...changedPayload }),
	);
};

// The token that callAs builds keeps the claims of `caller`.
const updateUserDocument = (caller, fields) =>
	server.updateRecord(`users/${caller.id}`, fields);

describe.each(Object.entries(CALLS))("%s", (name, [caller, payload]) => {
	test("refuses a signed-out caller", async () => {
		expect(await getCallOutcome(null, name)).toBe("UNAUTHENTICATED");
	});

	test("refuses a withdrawn user's token", async () => {
		await updateUserDocument(caller, { status: "withdrawn" });

		expect(await getCallOutcome(caller, name)).toBe("PERMISSION_DENIED");
	});

	test("refuses a payload with any field missing or of the wrong type", async () => {
		const payloads = Object.keys(payload).flatMap((fieldName) =>
			[undefined, {}].map((value) => ({ ...payload, [fieldName]: value })),
		);

		const outcomes = await Promise.all(
			["text", ...payloads].map((data) =>
				getOutcome(server.callAs(caller, name, data)),
			),
		);

		expect(new Set(outcomes)).toEqual(new Set(["INVALID_PAYLOAD"]));
	});
});

describe.each(listCallableNames(([caller]) => caller !== GUEST))(
	"%s",
	(name) => {
		const [caller] = CALLS[name];

		test("refuses both other roles", async () => {
			const otherStaff = caller === OWNER ? OPERATOR : OWNER;

			expect(await getCallOutcome(GUEST, name)).toBe("PERMISSION_DENIED");
			expect(await getCallOutcome(otherStaff, name)).toBe("PERMISSION_DENIED");
		});

		test("refuses a stale claim after a demotion", async () => {
			await updateUserDocument(caller, { role: "guest", barId: null });

			expect(await getCallOutcome(caller, name)).toBe("PERMISSION_DENIED");
		});
	},
);

describe("the id of a document that is not the caller's", () => {
	beforeEach(() =>
		Promise.all(
			OWNED_COLLECTIONS.map((collectionName) =>
				server.seedRecord(collectionName, {
					id: OWNED_ID,
					userId: GUEST.id,
					barId: BAR.id,
				}),
			),
		),
	);

	const listNamesTakingId = (expectedCaller) =>
		listCallableNames(
			([caller, payload]) =>
				caller === expectedCaller && Object.values(payload).includes(OWNED_ID),
		);

	test.each(listNamesTakingId(GUEST))(
		"is not found by another guest's %s",
		async (name) => {
			expect(await getCallOutcome(OTHER_GUEST, name)).toBe("NOT_FOUND");
		},
	);

	test.each([...listNamesTakingId(OWNER), "closeTableSession"])(
		"is not found by the %s of an owner who moved to another bar",
		async (name) => {
			await updateUserDocument(OWNER, { barId: "otherBar" });

			expect(await getCallOutcome(OWNER, name)).toBe("NOT_FOUND");
		},
	);

	test("is not found by the closeTableSession of an owner without the claim", async () => {
		const caller = { ...OWNER, token: { role: "guest" } };

		expect(await getCallOutcome(caller, "closeTableSession")).toBe("NOT_FOUND");
	});
});

test("refuses a signed-in caller who has not registered", async () => {
	expect(
		await getCallOutcome({ id: "unregistered" }, "requestReservation"),
	).toBe("PERMISSION_DENIED");
});

test.each([
	["requestReservation", { partySize: 0 }],
	["requestReservation", { partySize: 3 }],
	["requestReservation", { startAtMs: 1e20 }],
	["requestReservation", { moodPreference: "loud" }],
	["requestReservation", { barId: "bar/menu/item" }],
	["requestReservation", { reservationId: "__reserved__" }],
	["requestReservation", { reservationId: { toString: 1 } }],
	["requestReservation", { constructor: 1 }],
	["cancelReservationAsOwner", { reason: "guestCancelled" }],
	["checkInReservation", { position: null }],
	["checkInReservation", { position: { ...BAR_POSITION, lat: 91 } }],
	["openTableSession", { seatLabel: " " }],
	["openTableSession", { seatLabel: "1234567" }],
	["blockSeats", { seatCount: -1 }],
	["blockSeats", { durationMinutes: 1441 }],
	["setClosedDate", { date: "2027-02-30" }],
	["registerPushToken", { platform: "web" }],
])("%s refuses %j", async (name, changedPayload) => {
	const [caller] = CALLS[name];

	expect(await getCallOutcome(caller, name, changedPayload)).toBe(
		"INVALID_PAYLOAD",
	);
});

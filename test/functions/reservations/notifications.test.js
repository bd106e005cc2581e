import { captureServerLogs } from "../../support/serverLogs.js";
import { DEFAULT_NOW, getFridayTime } from "../../support/time.js";
import {
	BAR,
	GUEST,
	OTHER_GUEST,
	OWNER,
	setUpReservationServer,
} from "./fixture.js";

const server = setUpReservationServer();
captureServerLogs();

const registerToken = (user, token, platform = "android") =>
	server.callAs(user, "registerPushToken", { token, platform });

const listMessages = () => server.services.pushSender.listMessages();

const listStoredTokens = async () =>
	(await server.listRecords("pushTokens")).map(({ token }) => token);

/** Resolves to a function that delivers the creation event of the collection's first document. */
const captureTrigger = async (name, collectionName) => {
	const { docs } = await server.firestore.collection(collectionName).get();
	return () => server.functions[name].run({ data: docs[0] });
};

const runTrigger = async (name, collectionName) => {
	const deliverEvent = await captureTrigger(name, collectionName);
	await deliverEvent();
};

describe("the push of a confirmation", () => {
	let reservation;
	let deliverEvent;

	beforeEach(async () => {
		await registerToken(GUEST, "phone");
		reservation = await server.seedGuestReservation("requested");
		await server.runAction("confirmReservation", reservation);
		deliverEvent = await captureTrigger("pushNotification", "notifications");
	});

	test.each([
		["ko", "예약이 확정됐어요"],
		["en", "Your seat is confirmed"],
	])("is in the recipient's language, %s", async (language, title) => {
		await server.updateGuest({ language });

		await deliverEvent();

		expect(listMessages()).toMatchObject([{ title }]);
	});

	test("carries what a tap needs to open the reservation", async () => {
		await deliverEvent();

		expect(listMessages()[0].payload).toMatchObject({
			type: "reservationConfirmed",
			params: { reservationId: reservation.id },
		});
	});

	test("reaches each device of the recipient and no other", async () => {
		await registerToken(GUEST, "tablet", "ios");
		await registerToken(OTHER_GUEST, "otherPhone");

		await deliverEvent();

		const devices = listMessages().map(
			({ platform, token }) => `${platform}:${token}`,
		);
		expect(devices.sort()).toEqual(["android:phone", "ios:tablet"]);
	});

	test("is sent once when the trigger repeats", async () => {
		await deliverEvent();

		await deliverEvent();

		expect(listMessages()).toHaveLength(1);
	});

	test("is sent once when two deliveries of the trigger overlap", async () => {
		await Promise.all([deliverEvent(), deliverEvent()]);

		expect(listMessages()).toHaveLength(1);
	});

	test("skips a token that another account has since registered", async () => {
		await registerToken(OTHER_GUEST, "phone");

		await deliverEvent();

		expect(listMessages()).toEqual([]);
	});

	test("deletes only the token that the platform reports as invalid", async () => {
		await registerToken(GUEST, "uninstalled");
		server.services.pushSender.sendPushMessage = async ({ token }) => ({
			isTokenInvalid: token === "uninstalled",
		});

		await deliverEvent();

		expect(await listStoredTokens()).toEqual(["phone"]);
	});

	test("loses neither the token nor the listed message when push is unreachable", async () => {
		server.services.pushSender.setReachable(false);

		await deliverEvent();

		expect(await listStoredTokens()).toEqual(["phone"]);
		expect(await server.listNotifications()).toEqual([
			"guest:reservationConfirmed",
		]);
	});
});

describe("a bar's notification", () => {
	beforeEach(() => server.sendRequest());

	test("goes to each owner of that bar and to no other", async () => {
		await server.seedOwner(BAR, { id: "coOwner" });
		await server.seedOwner({ id: "otherBar" });

		await runTrigger("fanOutBarNotification", "barNotifications");

		expect(await server.listNotifications()).toEqual([
			"coOwner:reservationRequested",
			"owner:reservationRequested",
		]);
	});

	test("is unchanged when the trigger repeats later", async () => {
		const deliverEvent = await captureTrigger(
			"fanOutBarNotification",
			"barNotifications",
		);
		await deliverEvent();
		server.setNow(getFridayTime("17:05"));

		await deliverEvent();

		expect(await server.listRecords("notifications")).toMatchObject([
			{ createdAt: DEFAULT_NOW },
		]);
	});
});

test.each([
	["water", "Seat 3 · Water", false],
	["help", "Seat 3 · Help", true],
])(
	"a call for %s reaches the owner as %j with isSilent=%s",
	async (kind, body, isSilent) => {
		await registerToken(OWNER, "counter");
		await server.seedRecord("serviceCalls", {
			id: "call",
			barId: BAR.id,
			seatLabel: "3",
			kind,
		});

		await runTrigger("notifyServiceCall", "serviceCalls");
		await runTrigger("pushNotification", "notifications");

		expect(listMessages()).toMatchObject([
			{ token: "counter", body, isSilent },
		]);
	},
);

test.each([
	["deletes a token of the caller", GUEST, []],
	["keeps a token of another account", OTHER_GUEST, ["phone"]],
])("unregistering %s", async (_, caller, expectedTokens) => {
	await registerToken(GUEST, "phone");

	await server.callAs(caller, "unregisterPushToken", { token: "phone" });

	expect(await listStoredTokens()).toEqual(expectedTokens);
});

test("records when the guest read the notification list", async () => {
	await server.callAs(GUEST, "markNotificationsRead");

	expect(await server.getGuest()).toMatchObject({
		notificationsReadAt: DEFAULT_NOW,
	});
});

import { GatewayMode } from "../../../dev/fakes/fakePaymentGateway.js";
import { buildOrderLine } from "../../../dev/seed/builders.js";
import { expectRefusal } from "../../support/refusals.js";
import {
	BAR,
	GUEST,
	MENU_ITEM,
	ORDER_ID,
	setUpVisitServer,
	VISIT_ID,
} from "../../support/visitServer.js";
import { suspendAtGateway } from "./gatewayCalls.js";

const server = setUpVisitServer();
let session;

beforeEach(async () => {
	session = await server.seedVisit();
});

describe("a paid order", () => {
	test("charges 25,000 won and earns 250 points", async () => {
		const menuItem = await server.seedMenuItem(BAR, { priceKrw: 12_500 });

		await server.payOrder({ items: [buildOrderLine(menuItem, 2)] });

		expect(server.gateway.listCharges()).toMatchObject([
			{ orderId: ORDER_ID, amountKrw: 25_000 },
		]);
		expect(await server.getGuest()).toMatchObject({ pointsBalance: 250 });
	});

	test("spends 250 points on 10,000 won, charges 9,750 and leaves 97", async () => {
		await server.seedPoints(250);

		await server.payOrder({ pointsUsed: 250 });

		expect(server.gateway.listCharges()).toMatchObject([{ amountKrw: 9750 }]);
		expect(await server.getGuest()).toMatchObject({ pointsBalance: 97 });
	});

	test("needs no charge when points cover it", async () => {
		await server.seedPoints(12_000);
		server.gateway.setMode(GatewayMode.UNREACHABLE);

		await server.payOrder({ pointsUsed: 10_000 });

		expect(await server.getOrder()).toMatchObject({
			status: "paid",
			cardChargedKrw: 0,
			paymentRef: null,
		});
	});

	test("stores its lines, note and payment reference", async () => {
		await server.payOrder({ note: " 얼음 적게 ".normalize("NFD") });

		expect(await server.getOrder()).toMatchObject({
			items: [{ name: MENU_ITEM.name, qty: 1, unitPrice: 10_000 }],
			note: "얼음 적게",
			paymentRef: server.gateway.listCharges()[0].paymentRef,
		});
	});

	test("ignores amounts that the client adds", async () => {
		await server.payOrder({
			totalKrw: 1,
			cardChargedKrw: 1,
			pointsEarned: 9999,
		});

		expect(await server.getOrder()).toMatchObject({
			totalKrw: 10_000,
			cardChargedKrw: 10_000,
			pointsEarned: 100,
		});
	});

	test("is charged to the current default card", async () => {
		await server.registerCard({ paymentMethodId: "card-2" });
		await server.callAs(GUEST, "setDefaultCard", { paymentMethodId: "card-2" });
		const chargeSpy = jest.spyOn(server.gateway, "chargeCard");

		await server.payOrder();

		expect(chargeSpy.mock.calls).toMatchObject([
			[{ gatewayToken: "token-card-2" }],
		]);
	});

	test("notifies the bar", async () => {
		await server.payOrder();

		expect(await server.listRecords("barNotifications")).toMatchObject([
			{ barId: BAR.id, type: "orderPaid" },
		]);
	});

	test("is possible for a suspended guest", async () => {
		await server.updateRecord(`users/${GUEST.id}`, {
			suspendedIndefinitely: true,
		});

		expect(await server.payOrder()).toMatchObject({ status: "paid" });
	});
});

describe("an out-of-date cart", () => {
	const itemPath = `menuItems/${MENU_ITEM.id}`;
	const itemDetails = { menuItemId: MENU_ITEM.id, itemName: MENU_ITEM.name };

	test.each([
		[
			"a changed price",
			itemPath,
			{ priceKrw: 11_000 },
			"PRICE_CHANGED",
			itemDetails,
		],
		[
			"a sold-out item",
			itemPath,
			{ available: false },
			"MENU_ITEM_UNAVAILABLE",
			itemDetails,
		],
		[
			"another bar's item",
			itemPath,
			{ barId: "bar-2" },
			"MENU_ITEM_UNAVAILABLE",
			{ itemName: null },
		],
		[
			"a closed table",
			`tableSessions/${VISIT_ID}`,
			{ closedAt: new Date(0) },
			"TABLE_SESSION_CLOSED",
			{},
		],
		[
			"no card",
			`users/${GUEST.id}`,
			{ defaultPaymentMethodId: null },
			"CARD_REQUIRED",
			{},
		],
	])(
		"with %s is refused before any charge",
		async (_, path, changes, code, details) => {
			await server.updateRecord(path, changes);

			await expectRefusal(server.payOrder(), code, details);
			expect(server.gateway.listCharges()).toEqual([]);
		},
	);

	test("with a deleted item is refused", async () => {
		await server.firestore.doc(itemPath).delete();

		await expectRefusal(server.payOrder(), "MENU_ITEM_UNAVAILABLE", {
			menuItemId: MENU_ITEM.id,
		});
	});

	test("is refused at the table's close deadline, before any sweep", async () => {
		server.setNow(session.closeDeadlineAt);

		await expectRefusal(server.payOrder(), "TABLE_SESSION_CLOSED");
	});
});

test("refuses an order before staff have verified the guest's ID", async () => {
	const reservation = await server.seedReservation(GUEST, BAR, {
		status: "checkedIn",
	});

	await expectRefusal(
		server.payOrder({ sessionId: reservation.id }),
		"NOT_FOUND",
	);
});

describe("the same swipe twice", () => {
	test.each([
		["in sequence", () => server.payOrder().then(() => server.payOrder())],
		["at once", () => Promise.all([server.payOrder(), server.payOrder()])],
	])("%s makes one charge and one points entry", async (_, swipeTwice) => {
		const chargeSpy = jest.spyOn(server.gateway, "chargeCard");

		await swipeTwice();

		expect(chargeSpy).toHaveBeenCalledTimes(1);
		expect(await server.listRecords("pointEntries")).toMatchObject([
			{ reason: "payment", delta: 100, refId: ORDER_ID },
		]);
	});

	test("returns the first result after the table has closed", async () => {
		await server.payOrder();
		server.setNow(session.closeDeadlineAt);

		expect(await server.payOrder()).toEqual({
			status: "paid",
			failureCode: null,
		});
	});
});

test("holds the points of a pending order against a second order", async () => {
	await server.seedPoints(250);
	await suspendAtGateway(
		server.gateway,
		{ operation: "chargeCard", isApplied: false },
		() => server.payOrder({ pointsUsed: 250 }),
	);

	await expectRefusal(
		server.payOrder({ orderId: "order-2", pointsUsed: 250 }),
		"POINTS_CHANGED",
	);
});

describe("a declined order", () => {
	beforeEach(async () => {
		await server.seedPoints(250);
		server.gateway.setMode(GatewayMode.DECLINE);
		await server.payOrder({ pointsUsed: 250 });
		server.gateway.setMode(GatewayMode.NORMAL);
	});

	test("returns its points and earns none", async () => {
		expect(await server.getGuest()).toMatchObject({ pointsBalance: 250 });
	});

	test("stays failed when its swipe is repeated", async () => {
		expect(await server.payOrder({ pointsUsed: 250 })).toEqual({
			status: "failed",
			failureCode: "CARD_DECLINED",
		});
	});

	test("can be retried under a new id", async () => {
		expect(
			await server.payOrder({ orderId: "order-2", pointsUsed: 250 }),
		).toMatchObject({ status: "paid" });
	});
});

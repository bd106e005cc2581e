import { GatewayMode } from "../../../dev/fakes/fakePaymentGateway.js";
import { buildOrderLine } from "../../../dev/seed/builders.js";
import { expectRefusal } from "../../support/refusals.js";
import {
	GUEST,
	MENU_ITEM,
	ORDER_ID,
	OWNER,
	setUpVisitServer,
	VISIT_ID,
} from "../../support/visitServer.js";
import { suspendAtGateway } from "./gatewayCalls.js";

const server = setUpVisitServer();

// The order uses 250 points, charges 19,750 won and earns 197 points.
beforeEach(async () => {
	await Promise.all([server.seedVisit(), server.seedPoints(250)]);
	await server.payOrder({
		items: [buildOrderLine(MENU_ITEM, 2)],
		pointsUsed: 250,
	});
});

const expectRefundedOnce = async () => {
	expect(await server.getOrder()).toMatchObject({ status: "refunded" });
	expect(server.gateway.listCharges()).toMatchObject([
		{ amountKrw: 19_750, isRefunded: true },
	]);
	expect(await server.getGuest()).toMatchObject({ pointsBalance: 250 });
};

test("returns the card amount and restores the balance", async () => {
	await server.refundOrder();

	await expectRefundedOnce();
});

test("writes one ledger entry for the points used less the points earned", async () => {
	await server.refundOrder();

	const entries = await server.listRecords("pointEntries");
	expect(entries.filter(({ reason }) => reason === "refund")).toMatchObject([
		{ delta: 250 - 197, refId: ORDER_ID },
	]);
});

test("makes the balance negative when the earned points are spent", async () => {
	await server.payOrder({
		orderId: "order-2",
		items: [buildOrderLine(MENU_ITEM, 10)],
	});
	await server.payOrder({ orderId: "order-3", pointsUsed: 1197 });

	await server.refundOrder("order-2");

	expect(await server.getGuest()).toMatchObject({ pointsBalance: 88 - 1000 });
});

test("notifies the guest", async () => {
	await server.refundOrder();

	expect(await server.listRecords("notifications")).toMatchObject([
		{ userId: GUEST.id, type: "orderRefunded", params: { totalKrw: 20_000 } },
	]);
});

test("takes the order out of the day's sales", async () => {
	await server.refundOrder();

	expect(await server.listRecords("dailySales")).toMatchObject([
		{ orderCount: 0, salesKrw: 0, refundCount: 1, refundedKrw: 20_000 },
	]);
});

test.each([
	["in sequence", () => server.refundOrder().then(() => server.refundOrder())],
	["at once", () => Promise.all([server.refundOrder(), server.refundOrder()])],
])("refunds once for two calls %s", async (_, refundTwice) => {
	const refundSpy = jest.spyOn(server.gateway, "refundCharge");

	await refundTwice();

	expect(refundSpy).toHaveBeenCalledTimes(1);
	await expectRefundedOnce();
});

test.each([
	["before", false],
	["after", true],
])(
	"finishes a refund that crashed %s the gateway acted",
	async (_, isApplied) => {
		await suspendAtGateway(
			server.gateway,
			{ operation: "refundCharge", isApplied },
			server.refundOrder,
		);

		await server.reconcileAfter(2);

		await expectRefundedOnce();
	},
);

test("keeps the order paid until the gateway confirms the refund", async () => {
	server.gateway.setMode(GatewayMode.UNREACHABLE);

	await server.refundOrder();

	expect(await server.getOrder()).toMatchObject({
		status: "paid",
		refundRequestedAt: expect.any(Date),
	});
});

test("does not put a served order back in the owner's queue", async () => {
	await server.callAs(OWNER, "markOrderServed", { orderId: ORDER_ID });
	server.gateway.setMode(GatewayMode.UNREACHABLE);

	await server.refundOrder();

	expect(await server.listRecords("unservedOrders")).toEqual([]);
});

test("refunds an order that points paid for without the gateway", async () => {
	await server.seedPoints(10_000);
	await server.payOrder({ orderId: "order-2", pointsUsed: 10_000 });
	server.gateway.setMode(GatewayMode.UNREACHABLE);

	expect(await server.refundOrder("order-2")).toMatchObject({
		status: "refunded",
	});
});

test.each(["pending", "failed"])(
	"refuses to refund a %s order",
	async (status) => {
		await server.updateRecord(`orders/${ORDER_ID}`, { status });

		await expectRefusal(server.refundOrder(), "ORDER_NOT_PAID");
	},
);

test("gives a withdrawn guest the card amount and nothing else", async () => {
	await server.callAs(GUEST, "closeTableSession", { reservationId: VISIT_ID });
	await server.callAs(GUEST, "withdrawAccount");

	await server.refundOrder();

	expect(server.gateway.listCharges()).toMatchObject([{ isRefunded: true }]);
	expect(await server.getGuest()).toMatchObject({ pointsBalance: 0 });
	expect(await server.listRecords("notifications")).toEqual([]);
});

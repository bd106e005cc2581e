import { GatewayMode } from "../../../dev/fakes/fakePaymentGateway.js";
import { DAY_MINUTES } from "../../../functions/domain/seoulTime.js";
import { ORDER_ID, setUpVisitServer } from "../../support/visitServer.js";
import { suspendAtGateway } from "./gatewayCalls.js";

const server = setUpVisitServer();

beforeEach(() => server.seedVisit());

const payInMode = async (mode, fields) => {
	server.gateway.setMode(mode);
	const result = await server.payOrder(fields);
	server.gateway.setMode(GatewayMode.NORMAL);
	return result;
};

const suspendCharge = ({ isApplied }) =>
	suspendAtGateway(
		server.gateway,
		{ operation: "chargeCard", isApplied },
		server.payOrder,
	);

test.each([
	[GatewayMode.TIMEOUT_AFTER_CAPTURE, "paid", null],
	[GatewayMode.TIMEOUT_BEFORE_CAPTURE, "failed", "GATEWAY_UNAVAILABLE"],
	[GatewayMode.UNREACHABLE, "pending", null],
])("gateway mode=%s leaves the order %s", async (mode, status, failureCode) => {
	expect(await payInMode(mode)).toEqual({ status, failureCode });
});

test("keeps an order pending while the lookup is unreachable", async () => {
	server.gateway.setMode(GatewayMode.UNREACHABLE);
	await server.payOrder();

	await server.reconcileAfter(2 * DAY_MINUTES);

	expect(await server.getOrder()).toMatchObject({ status: "pending" });
});

test("returns the points of a pending order that was never captured", async () => {
	await server.seedPoints(250);
	await payInMode(GatewayMode.UNREACHABLE, { pointsUsed: 250 });

	await server.reconcileAfter(2);

	expect(await server.getGuest()).toMatchObject({ pointsBalance: 250 });
});

test.each([
	["after", "paid", true],
	["before", "failed", false],
])("settles a crash %s the capture as %s", async (_, status, isApplied) => {
	await suspendCharge({ isApplied });

	await server.reconcileAfter(2);

	expect(await server.getOrder()).toMatchObject({ status });
});

test("leaves alone a charge that is within the function's timeout", async () => {
	const { resumeCall } = await suspendCharge({ isApplied: false });

	await server.reconcileAfter(1);

	expect(await resumeCall()).toMatchObject({ status: "paid" });
});

test("credits points once when the sweep settles before a stalled call", async () => {
	const { resumeCall } = await suspendCharge({ isApplied: true });
	await server.reconcileAfter(2);

	const result = await resumeCall();

	expect(result.status).toBe("paid");
	expect(await server.getGuest()).toMatchObject({ pointsBalance: 100 });
});

describe("a capture after the order has failed", () => {
	const expectFailedAndRefunded = async () => {
		expect(await server.getOrder()).toMatchObject({
			status: "failed",
			reconcileAt: null,
		});
		expect(server.gateway.listCharges()).toMatchObject([{ isRefunded: true }]);
	};

	test("is refunded", async () => {
		await payInMode(GatewayMode.LATE_CAPTURE);

		await server.reconcileAfter(2);

		await expectFailedAndRefunded();
	});

	test("is refunded when a stalled call makes it", async () => {
		const { resumeCall } = await suspendCharge({ isApplied: false });
		await server.reconcileAfter(2);
		await resumeCall();

		await server.reconcileAfter(1);

		await expectFailedAndRefunded();
	});

	test("is refunded in the last minute before reconcileUntil", async () => {
		await payInMode(GatewayMode.TIMEOUT_BEFORE_CAPTURE);
		await server.reconcileAfter(DAY_MINUTES - 1);
		await server.gateway.chargeCard({ orderId: ORDER_ID, amountKrw: 10_000 });

		await server.reconcileAfter(1);

		await expectFailedAndRefunded();
	});

	test("is no longer looked up past reconcileUntil", async () => {
		await payInMode(GatewayMode.TIMEOUT_BEFORE_CAPTURE);
		await server.reconcileAfter(DAY_MINUTES);
		const lookupSpy = jest.spyOn(server.gateway, "findCharge");

		await server.reconcileAfter(1);

		expect(lookupSpy).not.toHaveBeenCalled();
	});
});

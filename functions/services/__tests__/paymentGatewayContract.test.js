import {
	ACCEPTED_CARD_NUMBER,
	createFakePaymentGateway,
	DECLINED_CARD_NUMBER,
	GatewayMode,
} from "../../../dev/fakes/fakePaymentGateway.js";
import { setUpLoopbackServer } from "../../../test/support/loopbackServer.js";
import { createPaymentGateway } from "../paymentGateway.js";

const loopback = setUpLoopbackServer();

const callProcessor = (processor, { method, url, body }) => {
	const [, resource, id, , paymentMethodId] = url.split("/");
	const fields = JSON.parse(body || "{}");
	const operationByRoute = {
		"PUT customers": () =>
			processor.registerCard({ customerId: id, paymentMethodId, card: fields }),
		"PUT charges": () => processor.chargeCard({ orderId: id, ...fields }),
		"GET charges": () => processor.findCharge({ orderId: id }),
		"PUT refunds": () => processor.refundCharge({ paymentRef: id }),
		"POST card-removals": () => processor.removeCard(fields),
	};
	return operationByRoute[`${method} ${resource}`]();
};

const toReply = (result) => {
	if (result === undefined) return { status: 204 };
	if (result === null) return { status: 404, body: { code: "notFound" } };
	const { isDeclined, ...body } = result;
	return isDeclined ? { status: 402, body: { code: "declined" } } : { body };
};

/** Serves docs/payment-gateway.md over HTTP, with `processor` holding the state. */
const connectOverHttp = (processor) => {
	loopback.getReply = (request) =>
		callProcessor(processor, request).then(toReply, () => ({ status: 504 }));
	return createPaymentGateway({
		getSettings: () => ({ baseUrl: loopback.origin, secret: "secret" }),
	});
};

describe.each([
	["the fake gateway", (processor) => processor],
	["the production client", connectOverHttp],
])("%s", (_, connectGateway) => {
	const orderId = "order-1";
	const cardIds = { customerId: "user-1", paymentMethodId: "card-1" };
	let processor;
	let gateway;

	beforeEach(() => {
		processor = createFakePaymentGateway();
		gateway = connectGateway(processor);
	});

	const registerCard = (number = ACCEPTED_CARD_NUMBER) =>
		gateway.registerCard({
			...cardIds,
			card: { number, expiry: "2030-12", cvc: "123" },
		});

	const chargeCard = ({ gatewayToken }) =>
		gateway.chargeCard({ orderId, gatewayToken, amountKrw: 25_000 });

	const removeCard = ({ gatewayToken }) =>
		gateway.removeCard({ ...cardIds, gatewayToken });

	test("returns a token and a brand for an accepted card", async () => {
		expect(await registerCard()).toEqual({
			isDeclined: false,
			gatewayToken: expect.any(String),
			brand: "Visa",
		});
	});

	test("declines the card 4000000000000002", async () => {
		expect(await registerCard(DECLINED_CARD_NUMBER)).toEqual({
			isDeclined: true,
		});
	});

	test("returns the same token for a repeated registration", async () => {
		const card = await registerCard();

		expect(await registerCard()).toEqual(card);
	});

	test("captures a repeated charge once", async () => {
		const card = await registerCard();
		await chargeCard(card);

		const { paymentRef } = await chargeCard(card);

		expect(processor.listCharges()).toEqual([
			{ orderId, paymentRef, amountKrw: 25_000, isRefunded: false },
		]);
	});

	test("reports a declined charge as a result", async () => {
		const card = await registerCard();
		processor.setMode(GatewayMode.DECLINE);

		expect(await chargeCard(card)).toEqual({ isDeclined: true });
	});

	test("finds a charge that timed out after its capture", async () => {
		const card = await registerCard();
		processor.setMode(GatewayMode.TIMEOUT_AFTER_CAPTURE);
		await expect(chargeCard(card)).rejects.toThrow();

		expect(await gateway.findCharge({ orderId })).toEqual({
			paymentRef: expect.any(String),
		});
	});

	test("finds no charge that timed out before its capture", async () => {
		const card = await registerCard();
		processor.setMode(GatewayMode.TIMEOUT_BEFORE_CAPTURE);
		await expect(chargeCard(card)).rejects.toThrow();

		expect(await gateway.findCharge({ orderId })).toBeNull();
	});

	test("rejects a lookup while the processor is unreachable", async () => {
		processor.setMode(GatewayMode.UNREACHABLE);

		await expect(gateway.findCharge({ orderId })).rejects.toThrow();
	});

	test("accepts a repeated refund", async () => {
		const { paymentRef } = await chargeCard(await registerCard());
		await gateway.refundCharge({ paymentRef });

		await gateway.refundCharge({ paymentRef });

		expect(processor.listCharges()).toMatchObject([{ isRefunded: true }]);
	});

	test("still finds a refunded charge", async () => {
		const { paymentRef } = await chargeCard(await registerCard());
		await gateway.refundCharge({ paymentRef });

		expect(await gateway.findCharge({ orderId })).toEqual({ paymentRef });
	});

	test("declines a charge on a removed card", async () => {
		const card = await registerCard();
		await removeCard(card);

		expect(await chargeCard(card)).toEqual({ isDeclined: true });
	});

	test("removes a card whose token never arrived", async () => {
		const card = await registerCard();

		await removeCard({ gatewayToken: null });

		expect(await chargeCard(card)).toEqual({ isDeclined: true });
	});

	test("accepts a repeated removal", async () => {
		const card = await registerCard();
		await removeCard(card);

		await expect(removeCard(card)).resolves.toBeUndefined();
	});

	test("registers the id of a removed card anew", async () => {
		await removeCard(await registerCard());

		const card = await registerCard();

		expect(await chargeCard(card)).toMatchObject({ isDeclined: false });
	});
});

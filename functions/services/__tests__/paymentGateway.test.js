import { inspect } from "node:util";
import { ACCEPTED_CARD_NUMBER } from "../../../dev/fakes/fakePaymentGateway.js";
import { setUpLoopbackServer } from "../../../test/support/loopbackServer.js";
import { createPaymentGateway, GATEWAY_TIMEOUTS } from "../paymentGateway.js";

const CALLABLE_TIMEOUT_MS = 60_000;
const CARD = { number: ACCEPTED_CARD_NUMBER, expiry: "2030-12", cvc: "123" };
const REGISTRATION = {
	paymentMethodId: "card-1",
	customerId: "user-1",
	card: CARD,
};
const CHARGE = { orderId: "order-1", gatewayToken: "token-1", amountKrw: 9000 };

const loopback = setUpLoopbackServer();

const createGateway = (timeouts) =>
	createPaymentGateway({
		getSettings: () => ({
			baseUrl: `${loopback.origin}/v1/`,
			secret: "secret-1",
		}),
		timeouts,
	});

test.each([
	[
		"registerCard",
		REGISTRATION,
		"PUT",
		"/v1/customers/user-1/cards/card-1",
		JSON.stringify(CARD),
	],
	[
		"chargeCard",
		CHARGE,
		"PUT",
		"/v1/charges/order-1",
		'{"gatewayToken":"token-1","amountKrw":9000}',
	],
	["findCharge", { orderId: "order-1" }, "GET", "/v1/charges/order-1", ""],
	["refundCharge", { paymentRef: "a/b+c" }, "PUT", "/v1/refunds/a%2Fb%2Bc", ""],
	[
		"removeCard",
		{
			customerId: "user-1",
			paymentMethodId: "card-1",
			gatewayToken: "token-1",
		},
		"POST",
		"/v1/card-removals",
		'{"customerId":"user-1","paymentMethodId":"card-1","gatewayToken":"token-1"}',
	],
])(
	"%s sends the documented request",
	async (operation, input, method, url, body) => {
		loopback.getReply = () => ({
			body: { gatewayToken: "token-1", brand: "Visa", paymentRef: "payment-1" },
		});

		await createGateway()[operation](input);

		expect(loopback.requests).toMatchObject([
			{ method, url, body, headers: { authorization: "Bearer secret-1" } },
		]);
	},
);

test.each([
	["a server error", { status: 500, body: {} }],
	["a refused secret", { status: 401, body: {} }],
	["a 402 without the decline code", { status: 402, body: "Plan expired" }],
	["a success without a paymentRef", { status: 200, body: {} }],
	["a success that is not JSON", { status: 200, body: "<html>" }],
])("treats %s as an unknown charge result", async (_, reply) => {
	loopback.getReply = () => reply;

	await expect(createGateway().chargeCard(CHARGE)).rejects.toThrow(
		`status=${reply.status}`,
	);
});

test.each(["findCharge", "refundCharge", "removeCard"])(
	"%s rejects a 404 that lacks the notFound code",
	async (operation) => {
		loopback.getReply = () => ({ status: 404, body: "Not Found" });

		const resultPromise = createGateway()[operation]({
			...CHARGE,
			paymentRef: "payment-1",
		});

		await expect(resultPromise).rejects.toThrow("status=404");
	},
);

test("counts an unknown token as removed", async () => {
	loopback.getReply = () => ({ status: 404, body: { code: "notFound" } });

	await expect(createGateway().removeCard(CHARGE)).resolves.toBeUndefined();
});

test.each([
	["chargeCard", { ...GATEWAY_TIMEOUTS, writeMs: 50 }],
	["findCharge", { ...GATEWAY_TIMEOUTS, lookupMs: 50 }],
])(
	"%s times out when the gateway does not answer",
	async (operation, timeouts) => {
		loopback.getReply = () => null;

		await expect(
			createGateway(timeouts)[operation](CHARGE),
		).rejects.toMatchObject({ name: "TimeoutError" });
	},
);

test("fits a charge and its lookup in a callable's timeout", () => {
	expect(GATEWAY_TIMEOUTS.writeMs + GATEWAY_TIMEOUTS.lookupMs).toBeLessThan(
		CALLABLE_TIMEOUT_MS,
	);
});

test("does not send a card to the target of a redirect", async () => {
	loopback.getReply = () => ({ status: 307, headers: { Location: "/other" } });

	await Promise.allSettled([createGateway().registerCard(REGISTRATION)]);

	expect(loopback.requests).toHaveLength(1);
});

test.each([
	["a JSON error", { status: 400, body: { code: CARD.number } }],
	["malformed JSON", { status: 200, body: `x${CARD.number}` }],
])(
	"keeps a card number that is echoed in %s out of the error",
	async (_, reply) => {
		loopback.getReply = () => reply;

		const [{ reason }] = await Promise.allSettled([
			createGateway().registerCard(REGISTRATION),
		]);

		expect(reason.message).toContain(`status=${reply.status}`);
		expect(inspect(reason)).not.toContain(CARD.number);
	},
);

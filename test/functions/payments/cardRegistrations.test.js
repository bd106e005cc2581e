import { expectRefusal } from "../../support/refusals.js";
import { getFridayTime } from "../../support/time.js";
import {
	CARD,
	CARD_PAYLOAD,
	GUEST,
	setUpVisitServer,
} from "../../support/visitServer.js";
import { suspendAtGateway } from "./gatewayCalls.js";

const NEW_TOKEN = `token-${CARD_PAYLOAD.paymentMethodId}`;
const RECONCILE_AT = getFridayTime("17:02");

const server = setUpVisitServer();

const listTokensRemovedAt = async (instant) => {
	server.setNow(instant);
	await server.runSweep("retryCardRemovals");
	return server.gateway.listRemovedTokens();
};

describe("a registration whose reply never arrives", () => {
	beforeEach(() =>
		suspendAtGateway(
			server.gateway,
			{ operation: "registerCard", isApplied: true },
			server.registerCard,
		),
	);

	test("is removed at the gateway after two minutes", async () => {
		expect(await listTokensRemovedAt(RECONCILE_AT)).toEqual([NEW_TOKEN]);
	});

	test("is kept one second earlier", async () => {
		expect(await listTokensRemovedAt(new Date(RECONCILE_AT - 1000))).toEqual(
			[],
		);
	});

	test("is kept once the guest has retried", async () => {
		await server.registerCard();

		expect(await listTokensRemovedAt(RECONCILE_AT)).toEqual([]);
	});

	test("is removed with the saved card of a guest who withdraws", async () => {
		await server.callAs(GUEST, "withdrawAccount");

		expect(await listTokensRemovedAt(RECONCILE_AT)).toEqual([
			`token-${CARD.id}`,
			NEW_TOKEN,
		]);
	});

	test("can be retried after its removal", async () => {
		await listTokensRemovedAt(RECONCILE_AT);

		await server.registerCard();

		expect(await server.listRecords("paymentMethods")).toHaveLength(2);
	});

	test("keeps its id from another guest", async () => {
		const otherGuest = await server.seedGuest();

		await expectRefusal(
			server.callAs(otherGuest, "registerCard", CARD_PAYLOAD),
			"NOT_FOUND",
		);
	});
});

import { inspect } from "node:util";
import { range } from "es-toolkit";
import {
	ACCEPTED_CARD_NUMBER,
	DECLINED_CARD_NUMBER,
	GatewayMode,
} from "../../../dev/fakes/fakePaymentGateway.js";
import { buildPaymentMethod } from "../../../dev/seed/builders.js";
import { expectRefusal } from "../../support/refusals.js";
import { DEFAULT_NOW } from "../../support/time.js";
import {
	BAR,
	CARD,
	CARD_PAYLOAD,
	GUEST,
	setUpVisitServer,
} from "../../support/visitServer.js";
import { suspendAtGateway } from "./gatewayCalls.js";

const NEW_CARD_ID = CARD_PAYLOAD.paymentMethodId;

const server = setUpVisitServer();

const removeCard = (paymentMethodId = CARD.id) =>
	server.callAs(GUEST, "removeCard", { paymentMethodId });

const listCardIds = async () =>
	(await server.listRecords("paymentMethods")).map(({ id }) => id);

const seedExtraCards = (cardCount) =>
	Promise.all(
		range(cardCount).map((index) =>
			server.seedRecord(
				"paymentMethods",
				buildPaymentMethod(GUEST, { id: `extra-${index}`, isDefault: false }),
			),
		),
	);

const expectDefaultCard = async (id) => {
	const cards = await server.listRecords("paymentMethods");
	expect(cards.filter(({ isDefault }) => isDefault)).toMatchObject([{ id }]);
	expect(await server.getGuest()).toMatchObject({ defaultPaymentMethodId: id });
};

describe("registerCard", () => {
	test("gives the readable document no more than the brand and last four digits", async () => {
		await server.registerCard({ number: "9410-1234-5678-9010" });

		expect(await server.getRecord(`paymentMethods/${NEW_CARD_ID}`)).toEqual({
			id: NEW_CARD_ID,
			userId: GUEST.id,
			brand: "BC",
			last4: "9010",
			isDefault: false,
			createdAt: DEFAULT_NOW,
		});
	});

	test("makes the first card the default", async () => {
		await removeCard();

		await server.registerCard();

		await expectDefaultCard(NEW_CARD_ID);
	});

	test.each([
		["CARD_DECLINED", { number: DECLINED_CARD_NUMBER }, GatewayMode.NORMAL],
		["CARD_INVALID", { expiry: "12/26" }, GatewayMode.NORMAL],
		["GATEWAY_UNAVAILABLE", {}, GatewayMode.UNREACHABLE],
	])("saves nothing on %s", async (code, fields, mode) => {
		server.gateway.setMode(mode);

		await expectRefusal(server.registerCard(fields), code);
		expect(await listCardIds()).toEqual([CARD.id]);
	});

	test("accepts a repeated call for the fifth card", async () => {
		await seedExtraCards(3);
		await server.registerCard();

		await server.registerCard();

		expect(await listCardIds()).toHaveLength(5);
	});

	test("refuses a sixth card and names the limit", async () => {
		await seedExtraCards(4);

		await expectRefusal(server.registerCard(), "CARD_LIMIT_REACHED", {
			limit: 5,
		});
	});

	test.each([
		["CARD_LIMIT_REACHED", () => seedExtraCards(4)],
		["PERMISSION_DENIED", () => server.callAs(GUEST, "withdrawAccount")],
	])(
		"drops the token of a card that meets %s after the gateway took it",
		async (code, winRace) => {
			const { resumeCall } = await suspendAtGateway(
				server.gateway,
				{ operation: "registerCard", isApplied: true },
				server.registerCard,
			);
			await winRace();
			await expectRefusal(resumeCall(), code);

			await server.runSweep("retryCardRemovals");

			expect(server.gateway.listRemovedTokens()).toContain(
				`token-${NEW_CARD_ID}`,
			);
		},
	);

	test("refuses an id whose token still awaits removal", async () => {
		jest
			.spyOn(server.gateway, "removeCard")
			.mockRejectedValue(new Error("removeCard timed out"));
		await removeCard();

		await expectRefusal(
			server.registerCard({ paymentMethodId: CARD.id }),
			"GATEWAY_UNAVAILABLE",
		);
	});

	test.each([
		["is saved", {}, GatewayMode.NORMAL],
		["is declined", {}, GatewayMode.DECLINE],
		["times out", {}, GatewayMode.UNREACHABLE],
		["has expired", { expiry: "01/20" }, GatewayMode.NORMAL],
		[
			"has its number in an array",
			{ number: [ACCEPTED_CARD_NUMBER] },
			GatewayMode.NORMAL,
		],
		[
			"has its number as the expiry",
			{ expiry: ACCEPTED_CARD_NUMBER },
			GatewayMode.NORMAL,
		],
	])(
		"leaves no number in Firestore, a log or the reply when a card %s",
		async (_, fields, mode) => {
			server.gateway.setMode(mode);

			const reply = await Promise.allSettled([server.registerCard(fields)]);

			const traces = [
				inspect(reply, { depth: null }),
				await server.dumpDatabase(),
				...server.logs.lines,
			];
			expect(traces.join()).not.toContain(ACCEPTED_CARD_NUMBER.slice(0, 12));
		},
	);
});

test("setDefaultCard leaves one default", async () => {
	await server.registerCard();

	await server.callAs(GUEST, "setDefaultCard", {
		paymentMethodId: NEW_CARD_ID,
	});

	await expectDefaultCard(NEW_CARD_ID);
});

describe("removeCard", () => {
	const expectTokenRemoved = async () => {
		expect(server.gateway.listRemovedTokens()).toEqual([`token-${CARD.id}`]);
		expect(await server.listRecords("gatewayTokens")).toEqual([]);
	};

	test("removes the token at the gateway", async () => {
		await removeCard();

		await expectTokenRemoved();
	});

	test("retries until the gateway confirms", async () => {
		server.gateway.setMode(GatewayMode.UNREACHABLE);
		await removeCard();
		await server.runSweep("retryCardRemovals");
		server.gateway.setMode(GatewayMode.NORMAL);

		await server.runSweep("retryCardRemovals");

		await expectTokenRemoved();
	});

	test("makes the newest other card the default", async () => {
		await seedExtraCards(1);
		await server.registerCard();

		await removeCard();

		await expectDefaultCard(NEW_CARD_ID);
	});

	test("keeps the default when another card goes", async () => {
		await server.registerCard();

		await removeCard(NEW_CARD_ID);

		await expectDefaultCard(CARD.id);
	});

	test.each(["requested", "confirmed", "seated"])(
		"keeps the last card during a %s reservation",
		async (status) => {
			await server.seedReservation(GUEST, BAR, { status });

			await expectRefusal(removeCard(), "LAST_CARD_IN_USE");
		},
	);

	test("removes one of two cards during a reservation", async () => {
		await server.seedReservation(GUEST, BAR);
		await server.registerCard();

		await removeCard();

		expect(await listCardIds()).toEqual([NEW_CARD_ID]);
	});

	test("removes the last card once the request has expired, before any sweep", async () => {
		const reservation = await server.seedReservation(GUEST, BAR);
		server.setNow(reservation.confirmDeadlineAt);

		await removeCard();

		expect(await server.getGuest()).toMatchObject({
			defaultPaymentMethodId: null,
		});
	});
});

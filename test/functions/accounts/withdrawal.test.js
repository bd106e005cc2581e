import { GatewayMode } from "../../../dev/fakes/fakePaymentGateway.js";
import { expectRefusal } from "../../support/refusals.js";
import { getFridayTime } from "../../support/time.js";
import {
	BAR,
	CARD,
	GUEST,
	OWNER,
	REVIEW_TEXT,
	setUpVisitServer,
} from "../../support/visitServer.js";
import { PROVIDER_SUBJECT, signUpWith } from "./identities.js";

const ORDER_NOTE = "땅콩 알레르기가 있어요";
const APPLE_PAYLOAD = {
	appleAuthorization: { code: "code-1", platform: "ios" },
};

const server = setUpVisitServer();

const withdrawAccount = (user = GUEST, payload) =>
	server.callAs(user, "withdrawAccount", payload);

const failNextCall = (client, methodName) =>
	jest
		.spyOn(client, methodName)
		.mockRejectedValueOnce(new Error(`${methodName} timed out`));

describe("is refused", () => {
	test.each([
		["checkedIn", "20:00", "WITHDRAWAL_DURING_VISIT"],
		["seated", "20:00", "WITHDRAWAL_DURING_VISIT"],
		["confirmed", "19:30", "WITHDRAWAL_PAST_CANCELLATION_DEADLINE"],
		["cancelRequested", "19:45", "WITHDRAWAL_PAST_CANCELLATION_DEADLINE"],
	])("with a %s reservation for 20:00 at %s", async (status, time, code) => {
		await server.seedReservation(GUEST, BAR, { status });
		server.setNow(getFridayTime(time));

		await expectRefusal(withdrawAccount(), code);
	});

	test("with a pending order of a closed table", async () => {
		const session = await server.seedVisit();
		server.gateway.setMode(GatewayMode.UNREACHABLE);
		await server.payOrder();
		server.setNow(session.closeDeadlineAt);

		await expectRefusal(withdrawAccount(), "WITHDRAWAL_WITH_PENDING_ORDER");
	});
});

test.each([350, -120])(
	"forfeits a balance of %i through the ledger",
	async (pointsBalance) => {
		await server.seedPoints(pointsBalance);

		await withdrawAccount();

		expect(await server.getGuest()).toMatchObject({
			status: "withdrawn",
			pointsBalance: 0,
		});
		expect(await server.listRecords("pointEntries")).toContainEqual(
			expect.objectContaining({ reason: "forfeit", delta: -pointsBalance }),
		);
	},
);

test("cancels future reservations", async () => {
	await server.seedReservation(GUEST, BAR, { status: "confirmed" });
	await server.seedReservation(GUEST, BAR, { startAt: getFridayTime("22:30") });
	server.setNow(getFridayTime("19:29:59"));

	await withdrawAccount();

	const cancellation = { status: "cancelled", cancelReason: "guestWithdrew" };
	expect(await server.listRecords("reservations")).toMatchObject([
		cancellation,
		cancellation,
	]);
});

test.each([
	"wishlistEntries",
	"pushTokens",
	"seatAlerts",
	"notifications",
	"inquiries",
])("erases only the guest's own %s", async (collectionName) => {
	for (const { id } of [GUEST, OWNER])
		await server.seedRecord(collectionName, { id, userId: id });

	await withdrawAccount();

	expect(await server.listRecords(collectionName)).toMatchObject([
		{ userId: OWNER.id },
	]);
});

describe("with a paid, reviewed visit and a future reservation", () => {
	beforeEach(async () => {
		const session = await server.seedVisit();
		await server.payOrder({ note: ORDER_NOTE });
		await server.callAs(GUEST, "closeTableSession", {
			reservationId: session.id,
		});
		await server.seedReservation(GUEST, BAR);
		const { publicReviewId } = await server.submitReview();
		await server.callAs(OWNER, "reportReview", {
			publicReviewId,
			reason: "spam",
		});
		await withdrawAccount();
	});

	test("leaves the name, birth date, provider id and order note in no document", async () => {
		const dump = await server.dumpDatabase();

		const personalValues = [
			GUEST.displayName,
			"김**",
			GUEST.birthDate,
			GUEST.providerSubject,
			ORDER_NOTE,
		];
		expect(personalValues.filter((value) => dump.includes(value))).toEqual([]);
	});

	test("keeps the public review with no link to its author", async () => {
		expect(await server.listRecords("publicReviews")).toMatchObject([
			{ authorName: null, text: REVIEW_TEXT },
		]);
		expect(await server.listRecords("reviews")).toEqual([]);
	});

	test("keeps the payment record", async () => {
		expect(await server.getOrder()).toMatchObject({
			status: "paid",
			totalKrw: 10_000,
		});
	});
});

test("deletes the sign-in", async () => {
	const user = await signUpWith(server, "google");

	await withdrawAccount(user);

	await expect(server.adminAuth.getUser(user.id)).rejects.toMatchObject({
		code: "auth/user-not-found",
	});
});

test("removes the cards here and at the gateway", async () => {
	await withdrawAccount();

	expect(await server.listRecords("paymentMethods")).toEqual([]);
	expect(server.gateway.listRemovedTokens()).toEqual([`token-${CARD.id}`]);
});

test("retries a card removal that the gateway missed", async () => {
	failNextCall(server.gateway, "removeCard");
	await withdrawAccount();

	await server.runSweep("retryCardRemovals");

	expect(server.gateway.listRemovedTokens()).toEqual([`token-${CARD.id}`]);
});

describe("unlinking the provider", () => {
	test("unlinks a Kakao account", async () => {
		await withdrawAccount(await signUpWith(server, "kakao"));

		expect(server.services.kakaoClient.listUnlinkedUserIds()).toEqual([
			PROVIDER_SUBJECT,
		]);
	});

	test("retries after a Kakao outage", async () => {
		failNextCall(server.services.kakaoClient, "unlinkUser");
		await withdrawAccount(await signUpWith(server, "kakao"));

		await server.runSweep("retryWithdrawals");

		expect(server.services.kakaoClient.listUnlinkedUserIds()).toEqual([
			PROVIDER_SUBJECT,
		]);
	});

	test("skips the retry for a Kakao user who has signed up again", async () => {
		failNextCall(server.services.kakaoClient, "unlinkUser");
		await withdrawAccount(await signUpWith(server, "kakao"));
		await signUpWith(server, "kakao");

		await server.runSweep("retryWithdrawals");

		expect(server.services.kakaoClient.listUnlinkedUserIds()).toEqual([]);
	});

	test("revokes Apple's authorization", async () => {
		await withdrawAccount(await signUpWith(server, "apple"), APPLE_PAYLOAD);

		expect(server.services.appleClient.listRevokedCodes()).toEqual(["code-1"]);
	});

	test.each([
		["Apple fails", APPLE_PAYLOAD],
		["there is no Apple code", { appleAuthorization: null }],
	])("completes when %s", async (_, payload) => {
		failNextCall(server.services.appleClient, "revokeAuthorization");
		const user = await signUpWith(server, "apple");

		await withdrawAccount(user, payload);

		expect(await server.getRecord(`users/${user.id}`)).toMatchObject({
			status: "withdrawn",
		});
	});
});

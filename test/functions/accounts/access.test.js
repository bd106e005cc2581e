import {
	CARD,
	CARD_PAYLOAD,
	expectRefusal,
	GUEST,
	ORDER_ID,
	ORDER_PAYLOAD,
	OWNER,
	setUpVisitServer,
	VISIT_ID,
} from "../../support/visitServer.js";
import { REGISTRATION_PAYLOAD } from "./identities.js";

const PUBLIC_CALLABLE_NAMES = ["exchangeKakaoToken", "getServerTime"];

// `invalidFields` makes the valid `payload` malformed. With `isOwned`, the
// payload names a document of GUEST or of OWNER's bar.
const CALLABLES = [
	{
		name: "exchangeKakaoToken",
		payload: {},
		invalidFields: { accessToken: "two\nlines" },
	},
	{
		name: "registerAccount",
		payload: REGISTRATION_PAYLOAD,
		invalidFields: { hasConsented: false },
	},
	{
		name: "setDisplayName",
		role: "guest",
		payload: { displayName: "이서준" },
		invalidFields: { displayName: "\u3164" },
	},
	{
		name: "setLanguage",
		role: "guest",
		payload: { language: "ko" },
		invalidFields: { language: "fr" },
	},
	{
		name: "withdrawAccount",
		role: "guest",
		payload: {},
		invalidFields: { appleAuthorization: "code" },
	},
	{
		name: "registerCard",
		role: "guest",
		isOwned: true,
		payload: { ...CARD_PAYLOAD, paymentMethodId: CARD.id },
		invalidFields: { number: null },
	},
	{
		name: "setDefaultCard",
		role: "guest",
		isOwned: true,
		payload: { paymentMethodId: CARD.id },
		invalidFields: { paymentMethodId: "a/b/c" },
	},
	{
		name: "removeCard",
		role: "guest",
		isOwned: true,
		payload: { paymentMethodId: CARD.id },
		invalidFields: { paymentMethodId: {} },
	},
	{
		name: "payOrder",
		role: "guest",
		isOwned: true,
		payload: ORDER_PAYLOAD,
		invalidFields: { items: null },
	},
	{
		name: "refundOrder",
		role: "owner",
		isOwned: true,
		payload: { orderId: ORDER_ID },
		invalidFields: { orderId: "" },
	},
	{
		name: "reportReview",
		role: "guest",
		payload: { publicReviewId: "review-1", reason: "spam" },
		invalidFields: { reason: "other" },
	},
	{
		name: "replyToReview",
		role: "owner",
		isOwned: true,
		payload: { publicReviewId: "review-1", reply: "감사해요" },
		invalidFields: { reply: "가".repeat(501) },
	},
	{
		name: "resolveReviewReport",
		role: "operator",
		payload: { publicReviewId: "review-1", shouldHide: true },
		invalidFields: { shouldHide: "yes" },
	},
];

const server = setUpVisitServer();

const seedCaller = (role = "guest") =>
	server.seedGuest({ role, barId: role === "owner" ? "bar-2" : null });

test.each(
	CALLABLES.filter(({ name }) => !PUBLIC_CALLABLE_NAMES.includes(name)),
)("$name refuses a signed-out caller", async ({ name, payload }) => {
	await expectRefusal(server.callAs(null, name, payload), "UNAUTHENTICATED");
});

test.each(CALLABLES.filter(({ role }) => role))(
	"$name refuses a caller who has not passed the age gate",
	async ({ name, role, payload }) => {
		await expectRefusal(
			server.callAs({ id: "unregistered", role }, name, payload),
			"PERMISSION_DENIED",
		);
	},
);

describe.each(
	CALLABLES.filter(({ role }) => ["owner", "operator"].includes(role)),
)("$name", ({ name, role, payload }) => {
	test.each(
		["guest", "owner", "operator"].filter((otherRole) => otherRole !== role),
	)("refuses role=%s", async (otherRole) => {
		const caller = await seedCaller(otherRole);

		await expectRefusal(
			server.callAs(caller, name, payload),
			"PERMISSION_DENIED",
		);
	});

	test("refuses the unexpired token of a demoted caller", async () => {
		await expectRefusal(
			server.callAs({ ...GUEST, role, barId: OWNER.barId }, name, payload),
			"PERMISSION_DENIED",
		);
	});
});

describe("with another user's id", () => {
	beforeEach(async () => {
		await server.seedVisit();
		await server.payOrder();
		await server.seedRecord("publicReviews", {
			id: "review-1",
			barId: OWNER.barId,
		});
	});

	test.each(CALLABLES.filter(({ isOwned }) => isOwned))(
		"$name finds nothing",
		async ({ name, role, payload }) => {
			const caller = await seedCaller(role);

			await expectRefusal(server.callAs(caller, name, payload), "NOT_FOUND");
		},
	);

	test("payOrder puts no new order on that user's table", async () => {
		const caller = await seedCaller();

		await expectRefusal(
			server.callAs(caller, "payOrder", {
				...ORDER_PAYLOAD,
				orderId: "order-2",
				sessionId: VISIT_ID,
			}),
			"NOT_FOUND",
		);
	});

	test.each([
		"registerAccount",
		"setDisplayName",
		"setLanguage",
		"withdrawAccount",
	])("%s leaves that user unchanged", async (name) => {
		const caller = await seedCaller();
		const earlierGuest = await server.getGuest();

		await server.callAs(caller, name, {
			...REGISTRATION_PAYLOAD,
			userId: GUEST.id,
		});

		expect(await server.getGuest()).toEqual(earlierGuest);
	});
});

describe.each(CALLABLES)("$name", ({ name, role, payload, invalidFields }) => {
	test("names a malformed field", async () => {
		const caller = await seedCaller(role);

		await expectRefusal(
			server.callAs(caller, name, { ...payload, ...invalidFields }),
			"INVALID_PAYLOAD",
			{ field: Object.keys(invalidFields)[0] },
		);
	});

	test("refuses a payload that is not an object", async () => {
		const caller = await seedCaller(role);

		await expectRefusal(server.callAs(caller, name, "text"), "INVALID_PAYLOAD");
	});
});

test.each(["guest", "owner", "operator"])(
	"every callable refuses the unexpired token of a withdrawn %s",
	async (role) => {
		const names = Object.entries(server.functions)
			.filter(
				([name, { __endpoint }]) =>
					__endpoint.callableTrigger && !PUBLIC_CALLABLE_NAMES.includes(name),
			)
			.map(([name]) => name);
		const caller = await seedCaller(role);
		await server.callAs(caller, "withdrawAccount");

		// registerAccount alone validates its payload before it reads the account.
		const results = await Promise.allSettled(
			names.map((name) => server.callAs(caller, name, REGISTRATION_PAYLOAD)),
		);

		expect(names).toContain("payOrder");
		expect(
			names.filter(
				(_, index) =>
					results[index].reason?.details?.code !== "PERMISSION_DENIED",
			),
		).toEqual([]);
	},
);

import { expectRefusal } from "../../support/refusals.js";
import { DEFAULT_NOW } from "../../support/time.js";
import { GUEST, setUpVisitServer } from "../../support/visitServer.js";
import {
	PROVIDER_SUBJECT,
	registerAccount,
	signInWith,
	signUpWith,
} from "./identities.js";

const MINOR_FIELDS = { birthDate: "2010-01-01" };

const server = setUpVisitServer();

describe("exchangeKakaoToken", () => {
	test("gives a Kakao user the same id each time", async () => {
		const firstCaller = await signInWith(server, "kakao");

		expect(await signInWith(server, "kakao")).toEqual(firstCaller);
	});

	test("stores no Kakao id before the age gate", async () => {
		await signInWith(server, "kakao");

		expect(await server.dumpDatabase()).not.toContain(PROVIDER_SUBJECT);
	});

	test("refuses a token that Kakao refuses", async () => {
		await expectRefusal(
			server.callAs(null, "exchangeKakaoToken", { accessToken: "expired" }),
			"SIGN_IN_REFUSED",
		);
	});
});

describe("registerAccount", () => {
	test.each(["kakao", "google", "apple"])(
		"creates an account for a %s identity and records consent",
		async (provider) => {
			expect(await signUpWith(server, provider)).toMatchObject({
				provider,
				providerSubject: PROVIDER_SUBJECT,
				birthDate: "1999-04-12",
				status: "active",
				memberCode: expect.stringMatching(/^[2-9A-HJKMNP-Z]{8}$/),
				consentedAt: DEFAULT_NOW,
			});
		},
	);

	test("sets the guest role as a claim", async () => {
		const { id } = await signUpWith(server, "google");

		expect((await server.adminAuth.getUser(id)).customClaims).toEqual({
			role: "guest",
			barId: null,
		});
	});

	test("ignores a role and points in the payload", async () => {
		const user = await signUpWith(server, "google", {
			role: "operator",
			pointsBalance: 9999,
		});

		expect(user).toMatchObject({ role: "guest", pointsBalance: 0 });
	});

	test("never changes an accepted birth date", async () => {
		const caller = await signInWith(server, "google");
		const user = await registerAccount(server, caller);

		expect(
			await registerAccount(server, caller, { birthDate: "1980-01-01" }),
		).toEqual(user);
	});

	test.each(["kakao", "google"])(
		"keeps nothing of a minor who signs in with %s",
		async (provider) => {
			const earlierDump = await server.dumpDatabase();

			await expectRefusal(
				signUpWith(server, provider, MINOR_FIELDS),
				"UNDERAGE",
			);

			expect(await server.dumpDatabase()).toBe(earlierDump);
			expect((await server.adminAuth.listUsers()).users).toEqual([]);
		},
	);

	test.each(["1995-02-30", "2027-01-16"])(
		"names birthDate when it is %s",
		async (birthDate) => {
			await expectRefusal(
				signUpWith(server, "google", { birthDate }),
				"INVALID_PAYLOAD",
				{ field: "birthDate" },
			);
		},
	);

	test("refuses another provider", async () => {
		await expectRefusal(signUpWith(server, "github"), "SIGN_IN_REFUSED");
	});

	test("refuses the unexpired token of a deleted sign-in", async () => {
		const caller = await signInWith(server, "google");
		await server.adminAuth.deleteUser(caller.id);

		await expectRefusal(registerAccount(server, caller), "UNAUTHENTICATED");
	});

	test("refuses a second account to an identity whose sign-in was recreated", async () => {
		const { id } = await signUpWith(server, "google");
		await server.adminAuth.deleteUser(id);

		await expectRefusal(signUpWith(server, "google"), "SIGN_IN_REFUSED");
	});

	test("does not let an outdated Kakao token unlink the current account", async () => {
		const outdatedCaller = await signInWith(server, "kakao");
		await expectRefusal(
			registerAccount(server, outdatedCaller, MINOR_FIELDS),
			"UNDERAGE",
		);
		const { id } = await signUpWith(server, "kakao");

		await expectRefusal(
			registerAccount(server, outdatedCaller, MINOR_FIELDS),
			"UNAUTHENTICATED",
		);

		expect(await signInWith(server, "kakao")).toMatchObject({ id });
	});
});

const SERVER_FIELDS = {
	birthDate: "2000-01-01",
	role: "operator",
	pointsBalance: 9999,
};

test("setLanguage changes only the language", async () => {
	await server.callAs(GUEST, "setLanguage", {
		language: "ko",
		...SERVER_FIELDS,
	});

	expect(await server.getGuest()).toEqual({ ...GUEST, language: "ko" });
});

test("setDisplayName changes only the name and its search keys", async () => {
	await server.callAs(GUEST, "setDisplayName", {
		displayName: "Jo",
		...SERVER_FIELDS,
	});

	expect(await server.getGuest()).toEqual({
		...GUEST,
		displayName: "Jo",
		searchKeys: ["j", "jo", "o"],
	});
});

test("setDisplayName does not restore a name that a concurrent withdrawal erased", async () => {
	const { firestore } = server;
	jest
		.spyOn(firestore, "runTransaction")
		.mockImplementationOnce(async (updateName) => {
			await server.callAs(GUEST, "withdrawAccount");
			return firestore.runTransaction(updateName);
		});

	await Promise.allSettled([
		server.callAs(GUEST, "setDisplayName", { displayName: "이서준" }),
	]);

	expect(await server.getGuest()).toMatchObject({ displayName: null });
});

import { hash } from "node:crypto";
import { signInAsync } from "expo-apple-authentication";
import { openAuthSessionAsync } from "expo-web-browser";
import { Platform } from "react-native";
import { createNativeError } from "../../../test/support/nativeErrors";
import { createAppleSignIn } from "../appleSignIn";

jest.mock("expo-apple-authentication", () => ({
	AppleAuthenticationScope: { FULL_NAME: 0 },
	signInAsync: jest.fn(),
}));
jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock("expo-crypto", () => {
	const nodeCrypto = jest.requireActual("node:crypto");
	return {
		CryptoDigestAlgorithm: { SHA256: "SHA-256" },
		digestStringAsync: async (algorithm, text) =>
			nodeCrypto.hash(algorithm, text),
		randomUUID: nodeCrypto.randomUUID,
	};
});

const { requestCredentials } = createAppleSignIn({
	servicesId: "kr.hanjari.signin",
	functionsUrl: "https://functions.test",
});

afterEach(() => jest.restoreAllMocks());

describe("on iOS", () => {
	const resolveSignIn = (fullName) =>
		signInAsync.mockResolvedValue({
			identityToken: "id-token",
			authorizationCode: "code-1",
			fullName,
		});

	test("returns the ID token and the authorization code", async () => {
		resolveSignIn(null);

		expect(await requestCredentials()).toEqual({
			idToken: "id-token",
			rawNonce: expect.any(String),
			displayName: null,
			authorization: { code: "code-1", platform: "ios" },
		});
	});

	test("gives Apple the digest of the raw nonce", async () => {
		resolveSignIn(null);

		const { rawNonce } = await requestCredentials();

		expect(signInAsync.mock.lastCall[0].nonce).toBe(hash("sha256", rawNonce));
	});

	test.each([
		["하늘", "김", "김하늘"],
		["Jane", "Doe", "Jane Doe"],
		["Jane", null, "Jane"],
		[null, null, null],
	])(
		"writes givenName=%s and familyName=%s as %s",
		async (givenName, familyName, displayName) => {
			resolveSignIn({ givenName, familyName });

			expect(await requestCredentials()).toMatchObject({ displayName });
		},
	);

	test("returns null when the user cancels", async () => {
		signInAsync.mockRejectedValue(createNativeError("ERR_REQUEST_CANCELED"));

		expect(await requestCredentials()).toBeNull();
	});

	test.each([
		["ERR_REQUEST_FAILED", "SIGN_IN_REFUSED"],
		["ERR_REQUEST_UNKNOWN", "PROVIDER_UNAVAILABLE"],
	])("reports %s as %s", async (nativeCode, code) => {
		signInAsync.mockRejectedValue(createNativeError(nativeCode));

		await expect(requestCredentials()).rejects.toMatchObject({
			details: { code },
		});
	});
});

describe("on Android", () => {
	const TOKEN_FIELDS = { id_token: "id-token", code: "code-1" };

	const getRequestUrl = () => openAuthSessionAsync.mock.lastCall[0];
	const getRequestFields = () =>
		Object.fromEntries(new URL(getRequestUrl()).searchParams);

	const returnFromBrowser = (fields) =>
		openAuthSessionAsync.mockImplementation(async (_, returnUrl) => {
			const query = new URLSearchParams({
				state: getRequestFields().state,
				...fields,
			});
			return { type: "success", url: `${returnUrl}?${query}` };
		});

	beforeEach(() => {
		jest.replaceProperty(Platform, "OS", "android");
		returnFromBrowser(TOKEN_FIELDS);
	});

	test("asks Apple to post a token for the nonce's digest to the callback", async () => {
		const { rawNonce } = await requestCredentials();

		expect(getRequestFields()).toEqual({
			client_id: "kr.hanjari.signin",
			redirect_uri: "https://functions.test/forwardAppleSignIn",
			response_type: "code id_token",
			response_mode: "form_post",
			scope: "name",
			state: expect.any(String),
			nonce: hash("sha256", rawNonce),
		});
	});

	test("percent-encodes a space", async () => {
		await requestCredentials();

		expect(getRequestUrl()).toContain("response_type=code%20id_token");
	});

	test("returns the ID token, the authorization code and the name", async () => {
		const user = JSON.stringify({
			name: { firstName: "하늘", lastName: "김" },
		});
		returnFromBrowser({ ...TOKEN_FIELDS, user });

		expect(await requestCredentials()).toMatchObject({
			idToken: "id-token",
			displayName: "김하늘",
			authorization: { code: "code-1", platform: "android" },
		});
	});

	test("refuses the response to an earlier request", async () => {
		await requestCredentials();
		returnFromBrowser({ ...TOKEN_FIELDS, state: getRequestFields().state });

		await expect(requestCredentials()).rejects.toMatchObject({
			details: { code: "SIGN_IN_REFUSED" },
		});
	});

	test("reports Apple's error as a refusal", async () => {
		returnFromBrowser({ error: "invalid_request" });

		await expect(requestCredentials()).rejects.toMatchObject({
			details: { code: "SIGN_IN_REFUSED" },
		});
	});

	test("returns null when the user cancels on Apple's page", async () => {
		returnFromBrowser({ error: "user_cancelled_authorize" });

		expect(await requestCredentials()).toBeNull();
	});

	test("returns null when the user closes the browser", async () => {
		openAuthSessionAsync.mockResolvedValue({ type: "dismiss" });

		expect(await requestCredentials()).toBeNull();
	});

	test("reports a phone without a browser as PROVIDER_UNAVAILABLE", async () => {
		openAuthSessionAsync.mockRejectedValue(
			createNativeError("ERR_NO_MATCHING_ACTIVITY"),
		);

		await expect(requestCredentials()).rejects.toMatchObject({
			details: { code: "PROVIDER_UNAVAILABLE" },
		});
	});
});

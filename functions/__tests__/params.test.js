import {
	getApnsOptions,
	getAppleSettings,
	getGatewaySettings,
	getIdentityHashKey,
	getKakaoSettings,
} from "../params.js";

const READER_BY_NAME = {
	PAYMENT_GATEWAY_URL: getGatewaySettings,
	PAYMENT_GATEWAY_SECRET: getGatewaySettings,
	KAKAO_APP_ID: getKakaoSettings,
	KAKAO_ADMIN_KEY: getKakaoSettings,
	APPLE_TEAM_ID: getAppleSettings,
	APPLE_SERVICES_ID: getAppleSettings,
	APPLE_SIGN_IN_KEY_ID: getAppleSettings,
	APPLE_SIGN_IN_PRIVATE_KEY: getAppleSettings,
	APNS_KEY_ID: getApnsOptions,
	APNS_PRIVATE_KEY: getApnsOptions,
	IDENTITY_HASH_KEY: getIdentityHashKey,
};

const setVariables = (variables) =>
	jest.replaceProperty(process, "env", {
		...Object.fromEntries(
			Object.keys(READER_BY_NAME).map((name) => [name, name.toLowerCase()]),
		),
		PAYMENT_GATEWAY_URL: "https://gateway.test",
		FIREBASE_CONFIG: JSON.stringify({ projectId: "demo-hanjari" }),
		...variables,
	});

afterEach(() => jest.restoreAllMocks());

test.each(Object.entries(READER_BY_NAME))(
	"names %s when it has no value",
	(name, readSettings) => {
		setVariables({ [name]: "" });

		expect(readSettings).toThrow(`Missing settings: ${name}`);
	},
);

test("refuses a gateway address without HTTPS", () => {
	setVariables({ PAYMENT_GATEWAY_URL: "http://gateway.test" });

	expect(getGatewaySettings).toThrow(
		"PAYMENT_GATEWAY_URL must start with https://",
	);
});

test("drops the newline that ends a secret", () => {
	setVariables({ PAYMENT_GATEWAY_SECRET: "secret\n" });

	expect(getGatewaySettings().secret).toBe("secret");
});

test("derives Apple's callback address from the project id", () => {
	setVariables();

	expect(getAppleSettings().callbackUrl).toBe(
		"https://asia-northeast3-demo-hanjari.cloudfunctions.net/forwardAppleSignIn",
	);
});

test.each([
	["false", true],
	["true", false],
])("APNS_USE_SANDBOX=%s gives production=%s", (value, production) => {
	setVariables({ APNS_USE_SANDBOX: value });

	expect(getApnsOptions()).toEqual({
		token: {
			teamId: "apple_team_id",
			keyId: "apns_key_id",
			key: "apns_private_key",
		},
		production,
	});
});

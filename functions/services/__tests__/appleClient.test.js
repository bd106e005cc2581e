import jwt from "jsonwebtoken";
import {
	parseForm,
	setUpLoopbackServer,
} from "../../../test/support/loopbackServer.js";
import { generateSigningKeys } from "../../../test/support/signingKeys.js";
import { createAppleClient } from "../appleClient.js";

const { privateKey, publicKey } = generateSigningKeys();
const SETTINGS = {
	teamId: "TEAM123456",
	keyId: "KEY1234567",
	servicesId: "kr.hanjari.signin",
	callbackUrl: "https://functions.test/forwardAppleSignIn",
	privateKey,
};

const loopback = setUpLoopbackServer();

const revokeWithReplies = ({
	platform = "ios",
	tokenReply = {
		body: { access_token: "access-1", refresh_token: "refresh-1" },
	},
	revokeReply = { status: 200 },
	timeoutMs,
} = {}) => {
	loopback.getReply = ({ url }) =>
		url === "/auth/token" ? tokenReply : revokeReply;
	const client = createAppleClient({
		origin: loopback.origin,
		getSettings: () => SETTINGS,
		timeoutMs,
	});
	return client.revokeAuthorization({ code: "code-1", platform });
};

const getForm = (path) =>
	parseForm(loopback.requests.find(({ url }) => url === path));

test.each([
	["ios", { client_id: "kr.hanjari.app" }],
	[
		"android",
		{ client_id: SETTINGS.servicesId, redirect_uri: SETTINGS.callbackUrl },
	],
])(
	"exchanges a code from %s as the client that requested it",
	async (platform, clientFields) => {
		await revokeWithReplies({ platform });

		expect(getForm("/auth/token")).toEqual({
			...clientFields,
			client_secret: expect.any(String),
			code: "code-1",
			grant_type: "authorization_code",
		});
	},
);

test("revokes the refresh token that the code yields", async () => {
	await revokeWithReplies();

	expect(getForm("/auth/revoke")).toEqual({
		client_id: "kr.hanjari.app",
		client_secret: expect.any(String),
		token: "refresh-1",
		token_type_hint: "refresh_token",
	});
});

test("signs the client secret with the team's key", async () => {
	await revokeWithReplies();

	const secret = jwt.verify(getForm("/auth/token").client_secret, publicKey, {
		complete: true,
	});
	expect(secret).toMatchObject({
		header: { alg: "ES256", kid: SETTINGS.keyId },
		payload: {
			iss: SETTINGS.teamId,
			sub: "kr.hanjari.app",
			aud: loopback.origin,
			exp: secret.payload.iat + 300,
		},
	});
});

test.each([
	["tokenReply", "invalid_grant"],
	["revokeReply", "invalid_client"],
])("rejects when %s has error=%s", async (replyName, error) => {
	await expect(
		revokeWithReplies({ [replyName]: { status: 400, body: { error } } }),
	).rejects.toThrow(error);
});

test("times out when Apple does not answer", async () => {
	await expect(
		revokeWithReplies({ tokenReply: null, timeoutMs: 50 }),
	).rejects.toMatchObject({ name: "TimeoutError" });
});

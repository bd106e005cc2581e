import {
	parseForm,
	setUpLoopbackServer,
} from "../../../test/support/loopbackServer.js";
import { createKakaoClient } from "../kakaoClient.js";

const TOKEN_INFO_PATH = "/v1/user/access_token_info";
const TOKEN_INFO = { id: 123456789, expires_in: 7199, app_id: 1234 };
const USER_INFO = {
	id: 123456789,
	kakao_account: { profile: { nickname: "하늘" } },
};

const loopback = setUpLoopbackServer();

const createClient = (timeoutMs) =>
	createKakaoClient({
		origin: loopback.origin,
		getSettings: () => ({ appId: "1234", adminKey: "admin-key" }),
		timeoutMs,
	});

const verifyWithReplies = ({
	tokenReply = { body: TOKEN_INFO },
	userReply = { body: USER_INFO },
	timeoutMs,
} = {}) => {
	loopback.getReply = ({ url }) =>
		url === TOKEN_INFO_PATH ? tokenReply : userReply;
	return createClient(timeoutMs).verifyAccessToken("access-token");
};

describe("verifyAccessToken", () => {
	test("returns the user id and nickname", async () => {
		expect(await verifyWithReplies()).toEqual({
			kakaoUserId: "123456789",
			nickname: "하늘",
		});
	});

	test("sends the access token as a bearer token", async () => {
		const headers = { authorization: "Bearer access-token" };

		await verifyWithReplies();

		expect(loopback.requests).toMatchObject([
			{ method: "GET", url: TOKEN_INFO_PATH, headers },
			{ method: "GET", url: "/v2/user/me", headers },
		]);
	});

	test("keeps every digit of an id above 2^53", async () => {
		const tokenReply = { body: '{"app_id":1234, "id": 1376016924429759243}' };

		const { kakaoUserId } = await verifyWithReplies({ tokenReply });

		expect(kakaoUserId).toBe("1376016924429759243");
	});

	test.each([
		["withheld", { body: { id: 123456789 } }],
		["unavailable", { status: 502, body: "Bad Gateway" }],
	])("succeeds when the nickname is %s", async (_, userReply) => {
		expect(await verifyWithReplies({ userReply })).toEqual({
			kakaoUserId: "123456789",
			nickname: null,
		});
	});

	test.each([
		[
			"another app's token",
			"SIGN_IN_REFUSED",
			{ body: { ...TOKEN_INFO, app_id: 999 } },
		],
		[
			"an expired token",
			"SIGN_IN_REFUSED",
			{ status: 401, body: { code: -401 } },
		],
		[
			"a malformed token",
			"SIGN_IN_REFUSED",
			{ status: 400, body: { code: -2 } },
		],
		[
			"a temporary outage",
			"PROVIDER_UNAVAILABLE",
			{ status: 400, body: { code: -1 } },
		],
		[
			"a reply that is not JSON",
			"PROVIDER_UNAVAILABLE",
			{ status: 503, body: "<html>" },
		],
		[
			"a reply without an id",
			"PROVIDER_UNAVAILABLE",
			{ body: { app_id: 1234 } },
		],
	])("reports %s as %s", async (_, code, tokenReply) => {
		await expect(verifyWithReplies({ tokenReply })).rejects.toMatchObject({
			details: { code },
		});
	});

	test("reports a timeout as PROVIDER_UNAVAILABLE", async () => {
		await expect(
			verifyWithReplies({ tokenReply: null, timeoutMs: 50 }),
		).rejects.toMatchObject({
			details: { code: "PROVIDER_UNAVAILABLE" },
		});
	});
});

describe("unlinkUser", () => {
	test("posts the user id with the admin key", async () => {
		await createClient().unlinkUser("1376016924429759243");

		const [request] = loopback.requests;
		expect(request).toMatchObject({
			method: "POST",
			url: "/v1/user/unlink",
			headers: { authorization: "KakaoAK admin-key" },
		});
		expect(parseForm(request)).toEqual({
			target_id_type: "user_id",
			target_id: "1376016924429759243",
		});
	});

	test("succeeds for a user who is already unlinked", async () => {
		loopback.getReply = () => ({ status: 400, body: { code: -101 } });

		await expect(createClient().unlinkUser("1")).resolves.toBeUndefined();
	});

	test("rejects during an outage", async () => {
		loopback.getReply = () => ({ status: 400, body: { code: -1 } });

		await expect(createClient().unlinkUser("1")).rejects.toThrow("code=-1");
	});
});

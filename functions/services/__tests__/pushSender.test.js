import { createServer as createHttp2Server } from "node:http2";
import { Agent } from "node:https";
import { initializeApp } from "firebase-admin/app";
import { getMessaging } from "firebase-admin/messaging";
import jwt from "jsonwebtoken";
import { LOOPBACK_HOST, PROJECT_ID } from "../../../dev/addresses.js";
import { setUpLoopbackServer } from "../../../test/support/loopbackServer.js";
import { generateSigningKeys } from "../../../test/support/signingKeys.js";
import { createPushSender } from "../pushSender.js";

// Both real SDKs run here. Each gets a socket factory that opens only a plain
// connection to the loopback server, since neither accepts an HTTP address.

const MESSAGE = {
	token: "device-token",
	title: "예약이 확정됐어요",
	body: "달빛한잔 1월 15일 20:00",
	payload: { type: "reservationConfirmed", params: { partySize: 1 } },
	isSilent: false,
};
const ALERT = { title: MESSAGE.title, body: MESSAGE.body };

describe("FCM", () => {
	const loopback = setUpLoopbackServer();
	const app = initializeApp({
		projectId: PROJECT_ID,
		credential: {
			getAccessToken: async () => ({
				access_token: "access-token",
				expires_in: 3600,
			}),
		},
		httpAgent: Object.assign(new Agent(), {
			createConnection: loopback.openSocket,
		}),
	});

	const sendMessage = (fields) =>
		createPushSender({ messaging: getMessaging(app) }).sendPushMessage({
			...MESSAGE,
			platform: "android",
			...fields,
		});

	const getSentMessage = () => JSON.parse(loopback.requests[0].body).message;

	const replyWithError = (status, errorCode) => {
		const details = [
			{
				"@type": "type.googleapis.com/google.firebase.fcm.v1.FcmError",
				errorCode,
			},
		];
		loopback.getReply = () => ({
			status,
			body: { error: { code: status, details } },
		});
	};

	test("sends the text, and the payload as JSON, on the audible channel", async () => {
		await sendMessage();

		expect(getSentMessage()).toEqual({
			token: MESSAGE.token,
			notification: ALERT,
			data: { body: JSON.stringify(MESSAGE.payload) },
			android: {
				priority: "high",
				notification: { channel_id: "audible", sound: "default" },
			},
		});
	});

	test("sends a silent push without a sound on the silent channel", async () => {
		await sendMessage({ isSilent: true });

		expect(getSentMessage().android.notification).toEqual({
			channel_id: "silent",
		});
	});

	test("reports an accepted token as valid", async () => {
		expect(await sendMessage()).toEqual({ isTokenInvalid: false });
	});

	test("reports an unregistered token as invalid", async () => {
		replyWithError(404, "UNREGISTERED");

		expect(await sendMessage()).toEqual({ isTokenInvalid: true });
	});

	test("rejects on INVALID_ARGUMENT, which a bad payload causes too", async () => {
		replyWithError(400, "INVALID_ARGUMENT");

		await expect(sendMessage()).rejects.toMatchObject({
			code: "messaging/invalid-argument",
		});
	});
});

describe("APNs", () => {
	const loopback = setUpLoopbackServer(createHttp2Server);
	const { privateKey, publicKey } = generateSigningKeys();

	const sendMessage = (fields, providerOptions) =>
		createPushSender({
			getApnsOptions: () => ({
				token: { key: privateKey, keyId: "KEY1234567", teamId: "TEAM123456" },
				address: LOOPBACK_HOST,
				createConnection: loopback.openSocket,
				...providerOptions,
			}),
		}).sendPushMessage({ ...MESSAGE, platform: "ios", ...fields });

	test("addresses an alert to the device and the app", async () => {
		await sendMessage();

		expect(loopback.requests).toMatchObject([
			{
				method: "POST",
				url: "/3/device/device-token",
				headers: { "apns-push-type": "alert", "apns-topic": "kr.hanjari.app" },
			},
		]);
	});

	test("authenticates with a token that the team's key signs", async () => {
		await sendMessage();

		const [, providerToken] =
			loopback.requests[0].headers.authorization.split(" ");
		expect(jwt.verify(providerToken, publicKey)).toMatchObject({
			iss: "TEAM123456",
		});
	});

	test("puts the payload in the top-level body object", async () => {
		await sendMessage();

		expect(JSON.parse(loopback.requests[0].body)).toEqual({
			aps: { alert: ALERT, sound: "default" },
			body: MESSAGE.payload,
		});
	});

	test("sends a silent push without a sound", async () => {
		await sendMessage({ isSilent: true });

		expect(JSON.parse(loopback.requests[0].body).aps).toEqual({ alert: ALERT });
	});

	test("reports an accepted token as valid", async () => {
		expect(await sendMessage()).toEqual({ isTokenInvalid: false });
	});

	test("reports a token as invalid on status 410", async () => {
		loopback.getReply = () => ({
			status: 410,
			body: { reason: "Unregistered" },
		});

		expect(await sendMessage()).toEqual({ isTokenInvalid: true });
	});

	test.each([
		[400, "BadDeviceToken"],
		[403, "InvalidProviderToken"],
		[503, "ServiceUnavailable"],
	])("rejects on status %i with reason %s", async (status, reason) => {
		loopback.getReply = () => ({ status, body: { reason } });

		await expect(sendMessage()).rejects.toThrow(reason);
	});

	test("times out when APNs does not answer", async () => {
		loopback.getReply = () => null;

		await expect(sendMessage({}, { requestTimeout: 50 })).rejects.toThrow(
			"timeout",
		);
	});
});

import apn from "@parse/node-apn";
import { APP_ID, PushChannel } from "../domain/appIdentity.js";

const INVALID_FCM_TOKEN_CODES = [
	"messaging/registration-token-not-registered",
	"messaging/invalid-registration-token",
];
// BadDeviceToken (400) keeps the token: a wrong APNs environment causes it too.
const UNREGISTERED_APNS_STATUS = 410;

// On both platforms, expo-notifications reads a notification's data from `body`.

const sendFcmMessage = async (
	messaging,
	{ token, title, body, payload, isSilent },
) => {
	try {
		await messaging.send({
			token,
			notification: { title, body },
			data: { body: JSON.stringify(payload) },
			android: {
				priority: "high",
				notification: isSilent
					? { channelId: PushChannel.SILENT }
					: { channelId: PushChannel.AUDIBLE, sound: "default" },
			},
		});
		return { isTokenInvalid: false };
	} catch (error) {
		if (!INVALID_FCM_TOKEN_CODES.includes(error.code)) throw error;
		return { isTokenInvalid: true };
	}
};

const sendApnsMessage = async (
	provider,
	{ token, title, body, payload, isSilent },
) => {
	const notification = new apn.Notification({
		topic: APP_ID,
		pushType: "alert",
		alert: { title, body },
		sound: isSilent ? undefined : "default",
		payload: { body: payload },
	});
	const [failure] = (await provider.send(notification, token)).failed;
	if (!failure) return { isTokenInvalid: false };
	if (failure.status === UNREGISTERED_APNS_STATUS)
		return { isTokenInvalid: true };
	throw (
		failure.error ??
		new Error(
			`APNs returned status=${failure.status}, reason=${failure.response.reason}`,
		)
	);
};

/** `messaging` is the Admin SDK's; `getApnsOptions` returns the options of an apn.Provider. */
export const createPushSender = ({ messaging, getApnsOptions }) => {
	// Apple limits how often a sender may connect and sign a new provider token.
	let apnsProvider;

	return {
		sendPushMessage: async (message) => {
			if (message.platform === "android")
				return sendFcmMessage(messaging, message);
			apnsProvider ??= new apn.Provider(getApnsOptions());
			return sendApnsMessage(apnsProvider, message);
		},
	};
};

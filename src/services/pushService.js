import { PushChannel } from "@hanjari/functions/domain/appIdentity";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import i18n from "../config/i18n";

/** Creates the Android channels, or renames them in the current language. */
const saveChannels = async () => {
	if (Platform.OS !== "android") return;

	const options = {
		importance: Notifications.AndroidImportance.HIGH,
		enableVibrate: true,
	};
	await Notifications.setNotificationChannelAsync(PushChannel.AUDIBLE, {
		...options,
		name: i18n.t("pushChannels.audible"),
	});
	await Notifications.setNotificationChannelAsync(PushChannel.SILENT, {
		...options,
		name: i18n.t("pushChannels.silent"),
		sound: null,
	});
};

const hasPermission = async (shouldPrompt) => {
	const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
	if (granted || !shouldPrompt || !canAskAgain) return granted;
	return (await Notifications.requestPermissionsAsync()).granted;
};

const toDevice = ({ type, data }) => ({ platform: type, token: data });

export const createPushService = () => {
	// A silent push stays silent: it has no sound on iOS and its own channel on Android.
	Notifications.setNotificationHandler({
		handleNotification: async () => ({
			shouldShowBanner: true,
			shouldShowList: true,
			shouldPlaySound: true,
			shouldSetBadge: false,
		}),
	});
	i18n.on("languageChanged", saveChannels);

	return {
		/** Resolves to `{ platform, token }`, or to null without permission. */
		register: async ({ shouldPrompt }) => {
			// Android shows its permission dialog only once a channel exists.
			await saveChannels();
			if (!(await hasPermission(shouldPrompt))) return null;
			return toDevice(await Notifications.getDevicePushTokenAsync());
		},
		/** Removes the delivered pushes and invalidates the token. On Android, rejects while offline. */
		unregister: async () => {
			await Notifications.dismissAllNotificationsAsync();
			// Otherwise the next account would open the push that launched the app.
			Notifications.clearLastNotificationResponse();
			await Notifications.unregisterForNotificationsAsync();
		},

		/** `handler` gets `{ platform, token }`. It must not call register, which emits this event. */
		onTokenChange: (handler) => {
			const subscription = Notifications.addPushTokenListener((pushToken) =>
				handler(toDevice(pushToken)),
			);
			return () => subscription.remove();
		},
		/** `handler` gets the `{ type, params }` of each tapped push, including one that launched the app. */
		onMessage: (handler) => {
			const handleResponse = ({ notification }) => {
				// Otherwise the next subscriber would get this tap again.
				Notifications.clearLastNotificationResponse();
				const { type, params } = notification.request.content.data ?? {};
				if (type) handler({ type, params });
			};

			const launchResponse = Notifications.getLastNotificationResponse();
			if (launchResponse) handleResponse(launchResponse);
			const subscription =
				Notifications.addNotificationResponseReceivedListener(handleResponse);
			return () => subscription.remove();
		},
	};
};

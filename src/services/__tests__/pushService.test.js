import { setImmediate as flushPromises } from "node:timers/promises";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import i18n from "../../config/i18n";
import { createPushService } from "../pushService";

jest.mock("expo-notifications", () => ({
	AndroidImportance: { HIGH: 6 },
	addNotificationResponseReceivedListener: jest.fn(),
	addPushTokenListener: jest.fn(),
	clearLastNotificationResponse: jest.fn(),
	dismissAllNotificationsAsync: jest.fn(),
	getDevicePushTokenAsync: jest.fn(),
	getLastNotificationResponse: jest.fn(),
	getPermissionsAsync: jest.fn(),
	requestPermissionsAsync: jest.fn(),
	setNotificationChannelAsync: jest.fn(),
	setNotificationHandler: jest.fn(),
	unregisterForNotificationsAsync: jest.fn(),
}));

const DEVICE = { platform: "ios", token: "apns-token" };
const PAYLOAD = {
	type: "reservationConfirmed",
	params: { reservationId: "reservation-1" },
};

const handler = jest.fn();
let pushService;

const createTapResponse = (data) => ({
	notification: { request: { content: { data } } },
});

const tapNotification = (data) =>
	Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](
		createTapResponse(data),
	);

beforeEach(async () => {
	jest.resetAllMocks();
	i18n.off("languageChanged");
	await i18n.changeLanguage("en");
	Notifications.getPermissionsAsync.mockResolvedValue({
		granted: false,
		canAskAgain: true,
	});
	Notifications.requestPermissionsAsync.mockResolvedValue({ granted: true });
	Notifications.getDevicePushTokenAsync.mockResolvedValue({
		type: "ios",
		data: DEVICE.token,
	});
	pushService = createPushService();
});

describe("register", () => {
	test("returns the device token when permission exists", async () => {
		Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });

		expect(await pushService.register({ shouldPrompt: false })).toEqual(DEVICE);
	});

	test("opens no prompt unless asked to", async () => {
		expect(await pushService.register({ shouldPrompt: false })).toBeNull();
		expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
	});

	test.each([
		[true, DEVICE],
		[false, null],
	])(
		"resolves after a prompt with granted=%s to %j",
		async (granted, expectedDevice) => {
			Notifications.requestPermissionsAsync.mockResolvedValue({ granted });

			expect(await pushService.register({ shouldPrompt: true })).toEqual(
				expectedDevice,
			);
		},
	);
});

describe("Android channels", () => {
	const getChannels = () =>
		Object.fromEntries(Notifications.setNotificationChannelAsync.mock.calls);

	beforeEach(() => {
		jest.replaceProperty(Platform, "OS", "android");
	});
	afterEach(() => jest.restoreAllMocks());

	test("exist before the permission prompt", async () => {
		await pushService.register({ shouldPrompt: true });

		expect(
			Notifications.setNotificationChannelAsync.mock.invocationCallOrder[1],
		).toBeLessThan(
			Notifications.requestPermissionsAsync.mock.invocationCallOrder[0],
		);
	});

	test("differ only in name and sound", async () => {
		await pushService.register({ shouldPrompt: false });

		const options = { importance: 6, enableVibrate: true };
		expect(getChannels()).toEqual({
			audible: { ...options, name: "Reservations and orders" },
			silent: { ...options, name: "Silent help calls", sound: null },
		});
	});

	test("are renamed when the language changes", async () => {
		await i18n.changeLanguage("ko");
		await flushPromises();

		expect(getChannels().audible.name).toBe("예약과 주문 알림");
	});
});

test("shows a push that arrives in the foreground", async () => {
	const [{ handleNotification }] =
		Notifications.setNotificationHandler.mock.lastCall;

	expect(await handleNotification()).toMatchObject({
		shouldShowBanner: true,
		shouldShowList: true,
	});
});

test("reports a rotated token", () => {
	pushService.onTokenChange(handler);

	Notifications.addPushTokenListener.mock.lastCall[0]({
		type: "android",
		data: "fcm-token",
	});

	expect(handler).toHaveBeenCalledWith({
		platform: "android",
		token: "fcm-token",
	});
});

test("reports the payload of a tapped push", () => {
	pushService.onMessage(handler);

	tapNotification(PAYLOAD);

	expect(handler).toHaveBeenCalledWith(PAYLOAD);
});

test("ignores a tapped push without a payload", () => {
	pushService.onMessage(handler);

	tapNotification(null);

	expect(handler).not.toHaveBeenCalled();
});

test("reports the push that launched the app once", () => {
	Notifications.getLastNotificationResponse.mockReturnValue(
		createTapResponse(PAYLOAD),
	);
	Notifications.clearLastNotificationResponse.mockImplementation(() =>
		Notifications.getLastNotificationResponse.mockReturnValue(null),
	);

	pushService.onMessage(handler);
	pushService.onMessage(handler);

	expect(handler.mock.calls).toEqual([[PAYLOAD]]);
});

test.each([
	["onMessage", "addNotificationResponseReceivedListener"],
	["onTokenChange", "addPushTokenListener"],
])("%s returns a function that unsubscribes", (methodName, nativeName) => {
	const subscription = { remove: jest.fn() };
	Notifications[nativeName].mockReturnValue(subscription);
	const unsubscribe = pushService[methodName](handler);

	unsubscribe();

	expect(subscription.remove).toHaveBeenCalled();
});

describe("unregister, when the token cannot be invalidated", () => {
	const error = new Error("SERVICE_NOT_AVAILABLE");

	beforeEach(() => {
		Notifications.unregisterForNotificationsAsync.mockRejectedValue(error);
	});

	test("rejects, so that the caller retries", async () => {
		await expect(pushService.unregister()).rejects.toBe(error);
	});

	test("still removes the delivered pushes and the last tap", async () => {
		await Promise.allSettled([pushService.unregister()]);

		expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
		expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
	});
});

import { mapValues } from "es-toolkit";
import { readAppSettings } from "../../config/settings";

jest.mock("@react-native-google-signin/google-signin", () => ({
	GoogleSignin: { configure: jest.fn() },
}));
jest.mock("@react-native-kakao/core", () => ({
	initializeKakaoSDK: jest.fn(),
}));
jest.mock("@react-native-kakao/user", () => ({}));
jest.mock("expo", () => ({
	...jest.requireActual("expo"),
	registerRootComponent: jest.fn(),
}));
jest.mock("expo-audio", () => ({}));
jest.mock("expo-notifications", () => ({ setNotificationHandler: jest.fn() }));
jest.mock("expo-splash-screen", () => ({ preventAutoHideAsync: jest.fn() }));
jest.mock("../mapView", () => ({ MapView: () => null }));
// Without the app tree, no Firebase client sends a request.
jest.mock("../../../App", () => () => null);

const startApp = (settings) => {
	Object.assign(
		process.env,
		mapValues(readAppSettings(), () => "demo-hanjari"),
		settings,
	);
	jest.resetModules();
	jest.requireActual("../../../index");
};

test("fails with the name of a missing setting", () => {
	expect(() => startApp({ EXPO_PUBLIC_FIREBASE_API_KEY: "" })).toThrow(
		"Missing settings: EXPO_PUBLIC_FIREBASE_API_KEY",
	);
});

describe("with every setting", () => {
	beforeAll(() => startApp());

	test("holds the splash screen", () => {
		expect(
			jest.requireMock("expo-splash-screen").preventAutoHideAsync,
		).toHaveBeenCalled();
	});

	test("hands every service to the app", () => {
		const [ProductionApp] =
			jest.requireMock("expo").registerRootComponent.mock.lastCall;

		expect(Object.keys(ProductionApp().props.services)).toEqual([
			"auth",
			"firestore",
			"functions",
			"functionsUrl",
			"signInProviders",
			"location",
			"network",
			"pushService",
			"orderSound",
			"MapView",
		]);
	});
});

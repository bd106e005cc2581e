import { randomUUID } from "node:crypto";
import { format } from "node:util";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { focusManager } from "@tanstack/react-query";
import {
	act,
	cleanupAsync,
	configure,
	render,
	waitFor,
} from "@testing-library/react-native/pure";
import { deleteApp } from "firebase/app";
import { signInWithCustomToken } from "firebase/auth";
import { setLogLevel } from "firebase/firestore";
import { ActionSheetIOS, View } from "react-native";
import App from "../../App";
import { connectClientSdk } from "../../dev/clientSdk";
import {
	createFakeLocation,
	createFakeNetwork,
} from "../../dev/fakes/fakeDevice";
import { createFakePushService } from "../../dev/fakes/fakePushService";
import { createFakeSignInProviders } from "../../dev/fakes/fakeSignInProviders";
import { queryClient } from "../../src/config/queryClient";
import { navigationRef } from "../../src/navigation/navigationRef";

const { backend } = globalThis;

configure({ asyncUtilTimeout: 30_000 });
setLogLevel("silent");

const MapView = (props) => <View testID="map-view" {...props} />;

const createServices = (chooseAccount) => {
	const firebase = connectClientSdk({ appName: randomUUID() });
	return {
		...firebase,
		signInProviders: createFakeSignInProviders(chooseAccount),
		location: createFakeLocation(),
		network: createFakeNetwork(),
		pushService: createFakePushService({
			functions: firebase.functions,
			token: randomUUID(),
		}),
		orderSound: { playChime: jest.fn(async () => {}) },
		MapView,
	};
};

/** Fails a test during which the app logs a warning or an error. */
const forbidConsoleWarnings = () => {
	let messages;
	beforeEach(() => {
		messages = [];
		for (const level of ["warn", "error"]) {
			jest
				.spyOn(console, level)
				.mockImplementation((...args) => messages.push(format(...args)));
		}
	});
	afterEach(() => expect(messages).toEqual([]));
};

const waitForQueries = () =>
	waitFor(() => expect(queryClient.isFetching()).toBe(0));

/**
 * Drives the real app tree against the emulators. Each test gets an empty
 * database, an empty phone, and the server's clock running from DEFAULT_NOW.
 */
export const setUpApp = () => {
	const app = {
		...backend,
		/** Renders the app with whatever session and storage the phone has. */
		launchApp: () => render(<App services={app.services} />),
		/** Ends the process: AsyncStorage and the session stay, and memory is lost. */
		quitApp: async () => {
			await cleanupAsync();
			queryClient.clear();
		},
		/** Signs in as `user`, launches the app and opens `routeName` if one is given. */
		launchAs: async (user, routeName, params) => {
			await signInWithCustomToken(
				app.services.auth,
				await backend.createSignInToken(user),
			);
			app.launchApp();
			await waitFor(() =>
				expect(navigationRef.current?.getRootState()?.routeNames).toContain(
					"GuestTabs",
				),
			);
			if (routeName) app.navigateTo(routeName, params);
		},
		navigateTo: (routeName, params) =>
			act(() => navigationRef.navigate(routeName, params)),
		getRoute: () => navigationRef.getCurrentRoute(),
		waitForRoute: (expectedName) =>
			waitFor(() => expect(app.getRoute().name).toBe(expectedName)),
		waitForRecord: (path, expectedFields) =>
			waitFor(async () =>
				expect(await backend.getRecord(path)).toMatchObject(expectedFields),
			),
		waitForQueries,
		/** Moves the server's clock; a running app follows, as on a return from the background. */
		setNow: async (instant) => {
			await backend.setServerNow(instant);
			await queryClient.refetchQueries({ queryKey: ["clockOffset"] });
			focusManager.onFocus();
		},
		setOnline: (isOnline) =>
			act(() => app.services.network.setOnline(isOnline)),
	};

	forbidConsoleWarnings();
	beforeEach(async () => {
		// Updates arrive from real listeners and timers, which act() cannot wrap.
		globalThis.IS_REACT_ACT_ENVIRONMENT = false;
		jest.clearAllMocks();
		jest
			.spyOn(ActionSheetIOS, "showActionSheetWithOptions")
			.mockImplementation(() => {});
		await Promise.all([backend.resetBackend(), AsyncStorage.clear()]);
		app.chooseAccount = jest.fn(async () => ({
			providerSubject: randomUUID(),
		}));
		app.services = createServices(app.chooseAccount);
	});
	afterEach(async () => {
		await app.quitApp();
		await deleteApp(app.services.auth.app);
	});

	return app;
};

import { openPhonePage } from "./phonePage.js";

// Scenes are written against the first variant's labels.
const VARIANTS = [
	{
		name: "en-dark",
		language: "en",
		colorScheme: "dark",
		viewport: { width: 320, height: 568 },
		insets: { top: 20, bottom: 0 },
	},
	{
		name: "ko-light",
		language: "ko",
		colorScheme: "light",
		viewport: { width: 390, height: 844 },
		insets: { top: 47, bottom: 34 },
	},
];
const AUTH_ROUTE_NAMES = ["SignIn", "AccountLoading"];

/** What a user does on `page`. Covered screens stay in the DOM, so each takes the last match. */
const createUserActions = (page) => ({
	pressButton: (name) => page.getByRole("button", { name }).last().click(),
	selectTab: (name) => page.getByRole("tab", { name }).last().click(),
	typeText: (name, text) => page.getByLabel(name).last().fill(text),
	waitForText: (text) => page.getByText(text).last().waitFor(),
	scrollToText: (text) => page.getByText(text).last().scrollIntoViewIfNeeded(),
});

/** Opens the dev app in `browser` and returns what a phone scene works with. */
export const openPhone = async (browser, backend) => {
	const { page, callApp, applyVariant, waitUntilStable } =
		await openPhonePage(browser);

	const setNow = async (instant) => {
		await backend.setServerNow(instant);
		await callApp("returnToForeground");
		await waitUntilStable();
	};

	const openRoute = async (routeName, params) => {
		await callApp("navigateTo", routeName, params);
		await waitUntilStable();
	};

	const signInAs = async (user, routeName, params) => {
		await callApp("signIn", await backend.createSignInToken(user));
		await page.waitForFunction(
			(names) =>
				![null, undefined, ...names].includes(
					globalThis.hanjariAutomation.getRouteName(),
				),
			AUTH_ROUTE_NAMES,
		);
		await waitUntilStable();
		if (routeName) await openRoute(routeName, params);
	};

	const resetScene = async () => {
		await page.unrouteAll();
		await callApp("resetApp");
		await backend.resetBackend();
		await callApp("returnToForeground");
		await applyVariant(VARIANTS[0]);
	};

	/**
	 * Saves the current state in each variant, as `<name>.<variant>.png`.
	 * `restoreState` redoes whatever a change of variant undoes.
	 */
	const captureScreen = async (name, { isLoading, restoreState } = {}) => {
		for (const variant of VARIANTS) {
			await applyVariant(variant);
			if (restoreState) {
				await waitUntilStable();
				await restoreState();
			}
			await waitUntilStable({ isLoading });
			await page.screenshot({
				path: `screenshots/${name}.${variant.name}.png`,
			});
		}
		await applyVariant(VARIANTS[0]);
	};

	// Formik keeps its messages in the previous language until it validates again.
	const captureInvalidForm = (name) =>
		captureScreen(name, {
			restoreState: () =>
				page.getByRole("textbox").last().dispatchEvent("focusout"),
		});

	const captureOffline = async (name) => {
		await callApp("setOnline", false);
		await captureScreen(name);
		await callApp("setOnline", true);
		await waitUntilStable();
	};

	/**
	 * Runs `startLoading` while Firestore does not answer, saves the loading and
	 * error states, and then lets the screen load.
	 */
	const captureLoadingAndError = async (name, startLoading) => {
		await callApp("stallQueries");
		await startLoading();
		await captureScreen(`${name}-loading`, { isLoading: true });
		await callApp("failStalledQueries");
		await captureScreen(`${name}-error`, { isLoading: true });

		// A reconnection restarts Firestore and the failed queries.
		await callApp("setOnline", false);
		await waitUntilStable({ isLoading: true });
		await callApp("setOnline", true);
		await waitUntilStable();
	};

	return {
		...backend,
		...createUserActions(page),
		page,
		callApp,
		waitUntilStable,
		setNow,
		openRoute,
		signInAs,
		resetScene,
		captureScreen,
		captureInvalidForm,
		captureOffline,
		captureLoadingAndError,
		/** For a route whose queries have not run yet. */
		captureFirstLoad: (name, routeName, params) =>
			captureLoadingAndError(name, () =>
				callApp("navigateTo", routeName, params),
			),
		/** For the open screen, which reads the queries under `queryKey`. */
		captureReload: (name, queryKey) =>
			captureLoadingAndError(name, () => callApp("reloadQueries", queryKey)),
	};
};

import { setTimeout as delay } from "node:timers/promises";
import { getPorts, LOOPBACK_HOST } from "../addresses.js";

// Scenes are written against the first variant's labels.
const VARIANTS = [
	{
		name: "en-dark",
		language: "en",
		colorScheme: "dark",
		viewport: { width: 320, height: 568 },
	},
	{
		name: "ko-light",
		language: "ko",
		colorScheme: "light",
		viewport: { width: 390, height: 844 },
	},
];
const AUTH_ROUTE_NAMES = ["SignIn", "AccountLoading"];
const BUNDLE_TIMEOUT_MS = 300_000;
const ANIMATION_MS = 450;

/** Opens the dev app in `browser` and returns what a phone scene works with. */
export const openPhone = async (browser, backend) => {
	const page = await browser.newPage({ deviceScaleFactor: 2, locale: "en-US" });
	page.on("pageerror", (error) =>
		console.error(`Page error: ${error.message}`),
	);
	// Fast Refresh would reload the app in the middle of a scene.
	await page.routeWebSocket(/./, () => {});
	await page.goto(`http://${LOOPBACK_HOST}:${getPorts().app}/?automated`, {
		timeout: BUNDLE_TIMEOUT_MS,
	});
	await page.waitForFunction(() =>
		globalThis.hanjariAutomation?.getRouteName(),
	);
	// A phone draws no focus ring, and iOS keeps Hangul words whole.
	await page.addStyleTag({
		content: "* { outline: none !important; word-break: keep-all }",
	});

	/** Calls a method of dev/app/automation.js in the page. */
	const callApp = (method, ...args) =>
		page.evaluate(
			([name, values]) => globalThis.hanjariAutomation[name](...values),
			[method, args],
		);

	const waitUntilLoaded = async () => {
		await delay(ANIMATION_MS);
		await page.waitForFunction(
			() => globalThis.hanjariAutomation.countFetchingQueries() === 0,
		);
	};

	const applyVariant = async ({ language, colorScheme, viewport }) => {
		await page.emulateMedia({ colorScheme });
		// react-native-web misses a theme change that coincides with another render.
		await page.evaluate(
			() =>
				new Promise((resolve) =>
					requestAnimationFrame(() => setTimeout(resolve)),
				),
		);
		await page.setViewportSize(viewport);
		await callApp("setLanguage", language);
	};

	const setNow = async (instant) => {
		await backend.setServerNow(instant);
		await callApp("returnToForeground");
	};

	const openRoute = async (routeName, params) => {
		await callApp("navigateTo", routeName, params);
		await waitUntilLoaded();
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
		await waitUntilLoaded();
		if (routeName) await openRoute(routeName, params);
	};

	const resetScene = async () => {
		await callApp("resetApp");
		await backend.resetBackend();
		await callApp("returnToForeground");
		await applyVariant(VARIANTS[0]);
	};

	/** Saves the current state in each variant, as `<name>.<variant>.png`. */
	const captureScreen = async (name) => {
		for (const variant of VARIANTS) {
			await applyVariant(variant);
			await page.waitForFunction(() =>
				[...document.images].every(
					(image) => image.complete || image.loading === "lazy",
				),
			);
			await delay(ANIMATION_MS);
			await page
				.locator('[data-testid="map-view"][aria-busy="true"]')
				.waitFor({ state: "detached" });
			await page.screenshot({
				path: `screenshots/${name}.${variant.name}.png`,
			});
		}
		await applyVariant(VARIANTS[0]);
	};

	/** Opens a route whose queries have not run yet, and saves its loading and error states. */
	const captureLoadingAndError = async (name, routeName, params) => {
		await callApp("stallQueries");
		await callApp("navigateTo", routeName, params);
		await captureScreen(`${name}-loading`);
		await callApp("failStalledQueries");
		await captureScreen(`${name}-error`);
	};

	return {
		...backend,
		page,
		callApp,
		waitUntilLoaded,
		setNow,
		openRoute,
		signInAs,
		resetScene,
		captureScreen,
		captureLoadingAndError,
	};
};

import { getPorts, LOOPBACK_HOST } from "../addresses.js";

const DARK_MEDIA_QUERY = "(prefers-color-scheme: dark)";
const STABLE_INTERVAL_MS = 120;

// A phone draws no focus ring, and iOS keeps Hangul words whole. The two
// pseudo-elements are the camera cutout and the home bar.
const PHONE_CSS = `
	* { outline: none !important; word-break: keep-all }
	html::before, html::after {
		content: ""; position: fixed; z-index: 99999; left: calc(50% - 60px);
		width: 120px; border-radius: 20px; pointer-events: none;
	}
	html::before { top: 11px; height: calc(env(safe-area-inset-top) - 20px); background: black }
	html::after { bottom: 8px; height: min(5px, env(safe-area-inset-bottom)); background: gray }
`;

/** Runs in the page: gives the app and applyColorScheme the same MediaQueryList. */
const shareMediaQueryList = (sharedQuery) => {
	const createList = window.matchMedia.bind(window);
	const sharedList = createList(sharedQuery);
	window.matchMedia = (query) =>
		query === sharedQuery ? sharedList : createList(query);
};

/** Runs in the page on each poll, with the same `state` object. */
const isPageStable = (state) => {
	const previousHtml = state.html;
	state.html = document.body.innerHTML;
	const isAnimating = document
		.getAnimations()
		.some(
			({ effect, playState }) =>
				playState === "running" && effect.getTiming().iterations !== Infinity,
		);

	return (
		state.html === previousHtml &&
		!isAnimating &&
		(state.isLoading ||
			globalThis.hanjariAutomation.countFetchingQueries() === 0) &&
		[...document.images].every(
			(image) => image.complete || image.loading === "lazy",
		) &&
		!document.querySelector('[data-testid="map-view"][aria-busy="true"]')
	);
};

/** Opens the dev app in a page that emulates a phone. */
export const openPhonePage = async (browser) => {
	const page = await browser.newPage({
		deviceScaleFactor: 2,
		locale: "en-US",
		reducedMotion: "reduce",
	});
	const devToolsSession = await page.context().newCDPSession(page);
	await page.addInitScript(shareMediaQueryList, DARK_MEDIA_QUERY);
	await page.goto(`http://${LOOPBACK_HOST}:${getPorts().app}/?automated`);
	await page.waitForFunction(() =>
		globalThis.hanjariAutomation?.getRouteName(),
	);
	await page.addStyleTag({ content: PHONE_CSS });

	/** Calls a method of dev/app/automation.js in the page. */
	const callApp = (method, ...args) =>
		page.evaluate(
			([name, values]) => globalThis.hanjariAutomation[name](...values),
			[method, args],
		);

	const applyColorScheme = async (colorScheme) => {
		await page.emulateMedia({ colorScheme });
		// Chromium drops the change event when a render reads `matches` before it is sent.
		await page.evaluate((query) => {
			const list = matchMedia(query);
			list.dispatchEvent(
				new MediaQueryListEvent("change", { matches: list.matches }),
			);
		}, DARK_MEDIA_QUERY);
	};

	return {
		page,
		callApp,
		applyVariant: async ({ language, colorScheme, viewport, insets }) => {
			await Promise.all([
				applyColorScheme(colorScheme),
				page.setViewportSize(viewport),
				devToolsSession.send("Emulation.setSafeAreaInsetsOverride", { insets }),
				callApp("setLanguage", language),
			]);
		},
		/** Waits until the screen stops changing and, unless `isLoading`, no query is fetching. */
		waitUntilStable: ({ isLoading = false } = {}) =>
			page.waitForFunction(
				isPageStable,
				{ isLoading },
				{ polling: STABLE_INTERVAL_MS },
			),
	};
};

import {
	createOperatorActions,
	openBackOfficePage,
} from "../../test/support/backOffice.js";
import { getPorts } from "../addresses.js";

// Scenes are written against the first variant's labels.
const VARIANTS = [
	{ name: "en-dark", language: "en", colorScheme: "dark" },
	{ name: "ko-light", language: "ko", colorScheme: "light" },
];
const LOADING_SELECTOR = ".skeleton, .spinner, [aria-busy=true]";
// Longer than the timeout of a read.
const READ_FAILURE_DELAY_MS = 20_000;

/** Opens the dev back office in `browser` and returns what a scene works with. */
export const openBackOffice = async (browser, backend) => {
	const page = await openBackOfficePage(browser, { reducedMotion: "reduce" });
	page.on("dialog", (dialog) => dialog.accept());
	// Hot reloading would restart the page in the middle of a scene.
	await page.routeWebSocket(/./, () => {});
	await page.clock.install();
	// Each page load starts signed out and in English.
	await page.addInitScript(() => {
		if (location.protocol === "about:") return;
		sessionStorage.clear();
		localStorage.clear();
	});
	const actions = createOperatorActions(page, backend);

	const applyVariant = async ({ language, colorScheme }) => {
		await page.emulateMedia({ colorScheme });
		// A scripted click also reaches the switch behind a modal dialog.
		await page.evaluate(
			(selector) => document.querySelector(selector)?.click(),
			`button[lang=${language}]`,
		);
	};

	/** Saves the current state in each variant, as `back-office/<name>.<variant>.png`. */
	const captureScreen = async (name, { isLoading = false } = {}) => {
		await page.mouse.move(0, 0);
		for (const variant of VARIANTS) {
			await applyVariant(variant);
			if (!isLoading)
				await page.waitForFunction(
					(selector) => !document.querySelector(selector),
					LOADING_SELECTOR,
				);
			await page.waitForFunction(() =>
				[...document.images].every((image) => image.complete),
			);
			await page.screenshot({
				path: `screenshots/back-office/${name}.${variant.name}.png`,
				style: ".save-bar { position: static }",
				fullPage: (await page.getByRole("dialog").count()) === 0,
			});
		}
		await applyVariant(VARIANTS[0]);
	};

	/** Runs `openRoute` while Firestore does not answer, and saves the loading and error states. */
	const captureLoadingAndError = async (name, openRoute) => {
		await page.route(
			({ port }) => Number(port) === getPorts().firestore,
			() => {},
		);
		await openRoute();
		await page.getByRole("status", { name: "Loading" }).waitFor();
		await captureScreen(`${name}-loading`, { isLoading: true });
		await page.clock.fastForward(READ_FAILURE_DELAY_MS);
		await captureScreen(`${name}-error`);
	};

	const resetScene = async () => {
		await page.goto("about:blank");
		await page.unrouteAll();
		await page.context().setOffline(false);
		await backend.resetBackend();
	};

	return {
		...backend,
		...actions,
		page,
		resetScene,
		captureScreen,
		captureLoadingAndError,
	};
};

import { chromium } from "playwright-core";
import which from "which";

const COMMAND_NAMES = ["chromium", "chromium-browser", "google-chrome"];

export const findChromium = () => {
	const executablePath =
		process.env.CHROMIUM_PATH ??
		COMMAND_NAMES.map((name) => which.sync(name, { nothrow: true })).find(
			Boolean,
		);
	if (!executablePath)
		throw new Error(
			"Chromium is not on PATH; install it or set CHROMIUM_PATH.",
		);
	return executablePath;
};

export const launchChromium = () =>
	chromium.launch({
		executablePath: findChromium(),
		args: ["--disable-gpu", "--disable-quic"],
	});

/** Drags the visible SwipeSlider to its end, once it is enabled. */
export const dragSlider = async (page) => {
	const track = page.locator(
		'[data-testid="swipe-track"]:not([aria-disabled="true"]):visible',
	);
	await track.hover({ position: { x: 28, y: 28 } });
	const { x, y, width } = await track.boundingBox();
	await page.mouse.down();
	await page.mouse.move(x + width, y + 28, { steps: 20 });
	await page.mouse.up();
};

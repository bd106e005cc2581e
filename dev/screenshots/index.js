// Usage: npm run screenshots [-- <pattern of scene directory, file or function names>]
import { connectBackend } from "../../test/support/backend.js";
import { launchChromium } from "../../test/support/chromium.js";
import { startAdmin } from "../runner/admin.js";
import { startEmulators } from "../runner/emulators.js";
import { runScript, trackServer } from "../runner/script.js";
import { serveWebBuild } from "../runner/webBuild.js";
import { openBackOffice } from "./backOffice.js";
import { captureScenes } from "./captureScenes.js";
import { openPhone } from "./phone.js";

await runScript(async () => {
	const filter = new RegExp(process.argv[2] ?? "");
	const browser = await launchChromium();
	trackServer({ stop: () => browser.close() });
	await Promise.all([startEmulators(), serveWebBuild(), startAdmin()]);
	const backend = connectBackend();

	const failedNames = [
		...(await captureScenes({
			directory: "dev/screenshots/scenes",
			filter,
			openDevice: () => openPhone(browser, backend),
		})),
		...(await captureScenes({
			directory: "dev/screenshots/backOfficeScenes",
			filter,
			openDevice: () => openBackOffice(browser, backend),
		})),
	];
	console.log(
		`The pictures are in screenshots/. Failed scenes: ${failedNames.length}`,
	);
	return failedNames.length === 0 ? 0 : 1;
});

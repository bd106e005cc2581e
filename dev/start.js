import { mkdirSync } from "node:fs";
import { setTimeout as delay } from "node:timers/promises";
import { getPorts } from "./addresses.js";
import { connectAdminSdk } from "./adminSdk.js";
import { callEmulatedFunction } from "./emulatedFunctions.js";
import { startAdmin } from "./runner/admin.js";
import { DATA_DIRECTORY } from "./runner/dataDirectory.js";
import { startEmulators } from "./runner/emulators.js";
import { startMetro } from "./runner/metro.js";
import { assertPortsFree, assertPrerequisites } from "./runner/preflight.js";
import { runScript } from "./runner/script.js";
import { isDatabaseEmpty, seedDemoData } from "./seed/seedDemoData.js";

const SWEEP_INTERVAL_MS = 10_000;
// A phone reaches the emulators over the local network.
const ALL_INTERFACES = "0.0.0.0";

const startBackend = async () => {
	mkdirSync(DATA_DIRECTORY, { recursive: true });
	await startEmulators({
		host: ALL_INTERFACES,
		extraArgs: [`--import=${DATA_DIRECTORY}`, "--export-on-exit"],
	});

	const adminSdk = connectAdminSdk();
	if (await isDatabaseEmpty(adminSdk.firestore)) {
		console.log("Seeding the demo data…");
		await seedDemoData(adminSdk, new Date());
	}
};

await runScript(async () => {
	const ports = getPorts();
	assertPrerequisites();
	await assertPortsFree(ports);

	console.log("Starting the emulators, Metro and the back office…");
	await Promise.all([startBackend(), startMetro(), startAdmin()]);
	console.log(`
Hanjari is running. Ctrl-C stops it and saves the data.

  App in a browser  http://localhost:${ports.app}
  App on a phone    port ${ports.app} of this computer, from the development build
  Back office       http://localhost:${ports.admin}
  Logs              .local/logs/
`);

	while (true) {
		await callEmulatedFunction("devRunSweeps").catch((error) =>
			console.error(`The sweeps failed: ${error.message}`),
		);
		await delay(SWEEP_INTERVAL_MS);
	}
});

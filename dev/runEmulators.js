// Runs empty emulators until Ctrl-C, so that one test file can be run many times.
import { startEmulators } from "./runner/emulators.js";
import { runScript } from "./runner/script.js";

await runScript(async () => {
	const { logPath } = await startEmulators();
	console.log(`Emulators are ready; log: ${logPath}`);
	await new Promise(() => {});
});

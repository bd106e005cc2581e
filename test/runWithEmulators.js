// Usage: node test/runWithEmulators.js <Jest arguments>
import { spawn } from "node:child_process";
import { once } from "node:events";
import { startEmulators } from "../dev/runner/emulators.js";
import { runScript } from "../dev/runner/script.js";
import { listMissingIndexes } from "./support/indexUsage.js";

const JEST_ARGS = [
	"--maxWorkers=1",
	// Each test file leaves a copy of React Native in memory, so the worker is replaced.
	"--workerIdleMemoryLimit=1GB",
	// Two of Firestore's timers outlive its client.
	"--forceExit",
];

await runScript(async () => {
	await startEmulators();
	const jestProcess = spawn(
		"node_modules/.bin/jest",
		[...JEST_ARGS, ...process.argv.slice(2)],
		{ stdio: "inherit" },
	);
	const [exitCode] = await once(jestProcess, "exit");

	const missingIndexes = await listMissingIndexes();
	for (const index of missingIndexes) {
		console.error(`firestore.indexes.json lacks ${JSON.stringify(index)}`);
	}
	return exitCode === 0 && missingIndexes.length === 0 ? 0 : 1;
});

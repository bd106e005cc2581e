// Runs every Jest project. Projects that share a clock cannot share emulators, so
// each group gets its own, on ports above those of `npm run dev`.
import { spawn } from "node:child_process";
import { once } from "node:events";
import { existsSync, mkdirSync, readFileSync, rmSync } from "node:fs";
import { availableParallelism } from "node:os";
import { Semaphore, sumBy } from "es-toolkit";
import { assertPrerequisites } from "../dev/runner/preflight.js";
import { runScript } from "../dev/runner/script.js";
import { findChromium } from "./support/chromium.js";

const RESULTS_DIRECTORY = ".local/test-results";
const PORTS_PER_GROUP = 20;

// `timeZone` is the device's. The emulated server always runs in UTC.
const GROUPS = [
	{ projects: ["ios"], timeZone: "Asia/Seoul" },
	{ projects: ["android"], timeZone: "America/Los_Angeles" },
	{ projects: ["unit", "components", "rules", "functions"], timeZone: "UTC" },
	{ projects: ["browser"], timeZone: "Europe/London" },
];

const groupSlots = new Semaphore(availableParallelism());

const runGroup = async ({ projects, timeZone }, index) => {
	await groupSlots.acquire();
	const resultsPath = `${RESULTS_DIRECTORY}/${projects[0]}.json`;
	const portOffset =
		Number(process.env.PORT_OFFSET ?? 0) + (index + 1) * PORTS_PER_GROUP;
	const child = spawn(
		process.execPath,
		[
			"test/runWithEmulators.js",
			"--json",
			`--outputFile=${resultsPath}`,
			"--selectProjects",
			...projects,
		],
		{
			env: { ...process.env, PORT_OFFSET: portOffset, TZ: timeZone },
			stdio: "inherit",
		},
	);
	const [exitCode] = await once(child, "exit");
	groupSlots.release();

	if (!existsSync(resultsPath))
		return { exitCode, passedCount: 0, failedCount: 1 };

	const results = JSON.parse(readFileSync(resultsPath, "utf8"));
	return {
		exitCode,
		passedCount: results.numPassedTests,
		failedCount: results.numFailedTests + results.numRuntimeErrorTestSuites,
	};
};

await runScript(async () => {
	assertPrerequisites();
	findChromium();
	rmSync(RESULTS_DIRECTORY, { recursive: true, force: true });
	mkdirSync(RESULTS_DIRECTORY, { recursive: true });

	const outcomes = await Promise.all(GROUPS.map(runGroup));
	console.log(
		`${sumBy(outcomes, ({ passedCount }) => passedCount)} passed, ${sumBy(outcomes, ({ failedCount }) => failedCount)} failed`,
	);
	return outcomes.every(({ exitCode }) => exitCode === 0) ? 0 : 1;
});

import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdirSync, openSync, readFileSync } from "node:fs";
import { setTimeout as delay } from "node:timers/promises";
import { SetupError, trackServer } from "./script.js";

const LOG_DIRECTORY = ".local/logs";
const START_TIMEOUT_MS = 300_000;
const POLL_INTERVAL_MS = 250;

/**
 * Starts a server with its output in a log file, and resolves once it prints
 * `readyText`. `stop` interrupts it and resolves when it has exited.
 */
export const startServer = async ({
	name,
	port,
	command,
	args,
	env,
	readyText,
}) => {
	mkdirSync(LOG_DIRECTORY, { recursive: true });
	const logPath = `${LOG_DIRECTORY}/${name}-${port}.log`;
	const logFile = openSync(logPath, "w");
	// In its own process group the server gets one SIGINT, from `stop`. A second
	// one, from the terminal, would make the emulators skip their data export.
	const child = spawn(command, args, {
		env: { ...process.env, ...env },
		stdio: ["ignore", logFile, logFile],
		detached: true,
	});
	const exitPromise = once(child, "exit");
	const interruptChild = () => child.killed || child.kill("SIGINT");
	process.once("exit", interruptChild);
	const server = {
		logPath,
		stop: async () => {
			interruptChild();
			await exitPromise;
		},
	};
	trackServer(server);

	const deadlineMs = Date.now() + START_TIMEOUT_MS;
	while (!readFileSync(logPath, "utf8").includes(readyText)) {
		if (child.exitCode !== null || Date.now() > deadlineMs) {
			throw new SetupError(`${name} did not start; see ${logPath}`);
		}
		await delay(POLL_INTERVAL_MS);
	}
	return server;
};

/** A problem with the machine's setup, which its one-line message explains in full. */
export class SetupError extends Error {}

const runningServers = new Set();

/** Has runScript stop `server` when the script ends. */
export const trackServer = (server) => runningServers.add(server);

/**
 * Runs a script's `runSteps`, which may resolve to an exit code. Whether it
 * ends, fails or is interrupted, every server is stopped before the process exits.
 */
export const runScript = async (runSteps) => {
	const interruption = new Promise((resolve) => {
		for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"])
			process.on(signal, () => resolve(130));
	});
	const exitCode = await Promise.race([runSteps(), interruption]).catch(
		(error) => {
			console.error(error instanceof SetupError ? error.message : error);
			return 1;
		},
	);

	await Promise.all([...runningServers].map((server) => server.stop()));
	process.exit(exitCode ?? 0);
};

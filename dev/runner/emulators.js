import { mkdirSync, writeFileSync } from "node:fs";
import { resolve } from "node:path";
import { omit } from "es-toolkit";
import firebaseConfig from "../../firebase.dev.json" with { type: "json" };
import {
	getEmulatorFunctionsUrl,
	getPorts,
	LOOPBACK_HOST,
	PROJECT_ID,
} from "../addresses.js";
import { startServer } from "./childProcess.js";
import { assertPortsFree, assertPrerequisites } from "./preflight.js";
import { SetupError } from "./script.js";

// The CLI takes ports and hosts only from a file, which must sit beside the rules.
const writeLocalConfig = (host, ports) => {
	const emulators = {
		...firebaseConfig.emulators,
		auth: { host, port: ports.auth },
		firestore: {
			host,
			port: ports.firestore,
			websocketPort: ports.firestoreWebsocket,
		},
		functions: { host, port: ports.functions },
		hub: { port: ports.hub },
		logging: { port: ports.logging },
		eventarc: { port: ports.eventarc },
		tasks: { port: ports.tasks },
	};
	const configPath = `firebase.local.${ports.firestore}.json`;
	writeFileSync(configPath, JSON.stringify({ ...firebaseConfig, emulators }));
	return configPath;
};

/** Starts Auth, Firestore and Functions, and resolves once a function answers. */
export const startEmulators = async ({
	host = LOOPBACK_HOST,
	extraArgs = [],
} = {}) => {
	const ports = getPorts();
	assertPrerequisites();
	await assertPortsFree(omit(ports, ["app", "admin"]));

	// The CLI finds a running stack through a file in the temporary directory.
	const temporaryDirectory = resolve(`.local/tmp/${ports.firestore}`);
	mkdirSync(temporaryDirectory, { recursive: true });

	const emulators = await startServer({
		name: "emulators",
		port: ports.firestore,
		command: "firebase",
		args: [
			"emulators:start",
			"--only=auth,firestore,functions",
			`--project=${PROJECT_ID}`,
			`--config=${writeLocalConfig(host, ports)}`,
			// Runs every function in one process, so that they share the fakes.
			`--inspect-functions=${ports.inspector}`,
			...extraArgs,
		],
		env: {
			TMPDIR: temporaryDirectory,
			TZ: "UTC",
			METADATA_SERVER_DETECTION: "none",
			FUNCTIONS_DISCOVERY_TIMEOUT: "120",
			npm_config_offline: "true",
			NO_UPDATE_NOTIFIER: "1",
		},
		readyText: "All emulators ready",
	});

	// The CLI reports that it is ready even when the functions failed to load.
	const response = await fetch(`${getEmulatorFunctionsUrl()}/devCheckHealth`);
	if (!response.ok)
		throw new SetupError(
			`The functions did not load; see ${emulators.logPath}`,
		);
	return emulators;
};

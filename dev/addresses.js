import firebaseConfig from "../firebase.dev.json" with { type: "json" };
import { FUNCTIONS_REGION } from "../functions/domain/settings.js";

// The "demo-" prefix keeps every Firebase SDK away from real services.
export const PROJECT_ID = "demo-hanjari";
export const LOOPBACK_HOST = "127.0.0.1";

const { emulators } = firebaseConfig;

export const DEFAULT_PORTS = {
	app: 8081,
	admin: 8082,
	auth: emulators.auth.port,
	firestore: emulators.firestore.port,
	functions: emulators.functions.port,
	firestoreWebsocket: emulators.firestore.websocketPort,
	hub: emulators.hub.port,
	logging: emulators.logging.port,
	eventarc: emulators.eventarc.port,
	tasks: emulators.tasks.port,
	inspector: 8091,
};

/** Shifts every port by `portOffset`, so that several stacks can run at once. */
export const getPorts = (portOffset = Number(process.env.PORT_OFFSET ?? 0)) =>
	Object.fromEntries(
		Object.entries(DEFAULT_PORTS).map(([name, port]) => [
			name,
			port + portOffset,
		]),
	);

export const getEmulatorFunctionsUrl = (
	host = LOOPBACK_HOST,
	ports = getPorts(),
) => `http://${host}:${ports.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}`;

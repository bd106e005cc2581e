import { getPorts } from "../addresses.js";
import { startServer } from "./childProcess.js";

/** Keeps Expo's commands from contacting Expo's servers. */
export const EXPO_ENV = {
	EXPO_OFFLINE: "1",
	EXPO_NO_TELEMETRY: "1",
	EXPO_UNSTABLE_HEADLESS: "1",
};

/** Serves the dev app to phones and to the browser. */
export const startMetro = ({ extraArgs = [] } = {}) => {
	const port = getPorts().app;
	return startServer({
		name: "metro",
		port,
		command: "node_modules/.bin/expo",
		args: ["start", "dev/app", "--dev-client", `--port=${port}`, ...extraArgs],
		env: EXPO_ENV,
		readyText: "Waiting on",
	});
};

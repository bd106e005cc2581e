import { getPorts, LOOPBACK_HOST } from "../addresses.js";
import { startServer } from "./childProcess.js";

export const ADMIN_VITE_ARGS = [
	"dev/admin",
	"--config=web-app/admin/vite.config.js",
];

/** Serves the back office through its dev entry point. */
export const startAdmin = () => {
	const port = getPorts().admin;
	return startServer({
		name: "admin",
		port,
		command: "node_modules/.bin/vite",
		args: [
			...ADMIN_VITE_ARGS,
			`--host=${LOOPBACK_HOST}`,
			`--port=${port}`,
			"--strictPort",
		],
		readyText: "ready in",
	});
};

import { execFile } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:http";
import { promisify } from "node:util";
import sirv from "sirv";
import { getPorts, LOOPBACK_HOST } from "../addresses.js";
import { EXPO_ENV } from "./metro.js";

/** Exports the dev app for the browser and serves it on the app's port. */
export const serveWebBuild = async () => {
	const port = getPorts().app;
	const outputDirectory = `dist/${port}`;
	await promisify(execFile)(
		"npx",
		[
			"expo",
			"export",
			"--platform=web",
			"--no-minify",
			`--output-dir=${outputDirectory}`,
		],
		{
			cwd: "dev/app",
			env: { ...process.env, ...EXPO_ENV, NODE_ENV: "production" },
		},
	);

	const server = createServer(sirv(`dev/app/${outputDirectory}`)).listen(
		port,
		LOOPBACK_HOST,
	);
	await once(server, "listening");
	return { url: `http://${LOOPBACK_HOST}:${port}`, stop: () => server.close() };
};

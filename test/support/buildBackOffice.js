import { execFileSync } from "node:child_process";
import { resolve } from "node:path";
import { getPorts } from "../../dev/addresses.js";
import { ADMIN_VITE_ARGS } from "../../dev/runner/admin.js";

export const OUTPUT_DIRECTORY = resolve(`.local/admin-${getPorts().admin}`);

/** The browser project's global setup: all of its test files serve this one build. */
const buildBackOffice = () => {
	execFileSync(
		"node_modules/.bin/vite",
		[
			"build",
			...ADMIN_VITE_ARGS,
			`--outDir=${OUTPUT_DIRECTORY}`,
			"--emptyOutDir",
		],
		{ env: { ...process.env, NODE_ENV: "production" }, stdio: "pipe" },
	);
};

export default buildBackOffice;

import { spawnSync } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:net";
import { LOOPBACK_HOST } from "../../addresses.js";
import { assertPortsFree } from "../preflight.js";

const runDevScript = (env) =>
	spawnSync(process.execPath, ["dev/start.js"], {
		env: { ...process.env, ...env },
		encoding: "utf8",
	});

test("names a missing Firebase CLI in one line", () => {
	const { stderr } = runDevScript({ PATH: "" });

	expect(stderr).toMatch(/^The Firebase CLI is not on PATH.*\n$/);
});

test("names a busy port", async () => {
	const server = createServer().listen(0, LOOPBACK_HOST).unref();
	await once(server, "listening");
	const { port } = server.address();

	const checkPromise = assertPortsFree({ app: port }).finally(() =>
		server.close(),
	);

	await expect(checkPromise).rejects.toThrow(`Port ${port} (app) is in use`);
});

import { setUpServer } from "../support/server.js";
import { getFridayTime } from "../support/time.js";

const server = setUpServer();

test("returns the server's time to a signed-out caller", async () => {
	const now = getFridayTime("21:15");
	server.setNow(now);

	const result = await server.callAs(null, "getServerTime");

	expect(result).toEqual({ nowMs: now.getTime() });
});

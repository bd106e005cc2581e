import { clearEmulatorData, connectAdminSdk } from "../../dev/adminSdk.js";
import { createFakeClock } from "../../dev/fakes/fakeClock.js";
import { createFakeServerServices } from "../../dev/fakes/fakeServerServices.js";
import { createFunctions } from "../../functions/createFunctions.js";
import { createDatabase } from "./database.js";
import { DEFAULT_NOW } from "./time.js";

// The Functions emulator does not watch this project, so a trigger runs only
// when a test runs it.
const projectId = `demo-hanjari-worker-${process.env.JEST_WORKER_ID}`;

const toAuth = ({ id, role, barId, token }) => ({
	uid: id,
	token: { role, barId, ...token },
});

/**
 * Runs the functions in the test's own process, where calls can race. Each test
 * gets an empty database, new fakes in `services` and a clock stopped at DEFAULT_NOW.
 */
export const setUpServer = () => {
	const adminSdk = connectAdminSdk(projectId);
	const server = {
		...adminSdk,
		...createDatabase(adminSdk),
		setNow: (instant) => server.services.clock.setNow(instant),
		/** Calls as `user`, or signed out when `user` is null. */
		callAs: (user, name, data) =>
			server.functions[name].run({
				data,
				auth: user ? toAuth(user) : undefined,
			}),
		runSweep: (name) => server.functions[name].run({}),
		runCreateTrigger: async (name, path) =>
			server.functions[name].run({
				data: await adminSdk.firestore.doc(path).get(),
			}),
	};

	beforeEach(async () => {
		await clearEmulatorData(projectId);
		server.services = {
			...adminSdk,
			...createFakeServerServices(),
			clock: createFakeClock(() => DEFAULT_NOW.getTime()),
		};
		server.functions = createFunctions(server.services);
	});
	afterAll(() => adminSdk.firestore.terminate());

	return server;
};

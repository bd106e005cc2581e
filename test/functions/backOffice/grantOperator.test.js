import { execFile } from "node:child_process";
import { promisify } from "node:util";
import { setUpServer } from "../../support/server.js";

const server = setUpServer();

const EMAIL = "first@hanjari.example";
const USER_ID = "user-1";

const seedSignIn = (providerId) =>
	server.adminAuth.importUsers([
		{
			uid: USER_ID,
			email: EMAIL,
			providerData: [{ providerId, uid: "subject-1" }],
		},
	]);

// setUpServer has put the emulators' addresses in process.env.
const runScript = () =>
	promisify(execFile)(process.execPath, ["scripts/grantOperator.js", EMAIL], {
		env: {
			...process.env,
			GOOGLE_CLOUD_PROJECT: server.adminAuth.app.options.projectId,
			METADATA_SERVER_DETECTION: "none",
		},
	});

test("lets a Google account that never used the app call operator functions", async () => {
	await seedSignIn("google.com");

	await runScript();

	const { customClaims } = await server.adminAuth.getUser(USER_ID);
	await expect(
		server.callAs({ id: USER_ID, ...customClaims }, "deleteFaq", {
			faqId: "faq-1",
		}),
	).resolves.toBeUndefined();
});

test("changes only the role of a registered member", async () => {
	await seedSignIn("google.com");
	const member = await server.seedUser({ id: USER_ID, pointsBalance: 250 });

	await runScript();

	expect(await server.listRecords("users")).toEqual([
		{ ...member, role: "operator" },
	]);
});

test("refuses an account of another provider", async () => {
	await seedSignIn("apple.com");

	await expect(runScript()).rejects.toMatchObject({
		stderr: expect.stringContaining(
			`email=${EMAIL} has not signed in with Google`,
		),
	});
});

import { readFileSync } from "node:fs";
import { initializeTestEnvironment } from "@firebase/rules-unit-testing";
import { mapValues } from "es-toolkit";
import { setLogLevel } from "firebase/firestore";
import { getPorts, LOOPBACK_HOST } from "../../dev/addresses.js";
import { connectAdminSdk } from "../../dev/adminSdk.js";

const projectId = `demo-hanjari-rules-${process.env.JEST_WORKER_ID}`;

export const BAR_ID = "bar-1";
export const OTHER_BAR_ID = "bar-2";

const GUEST_ROLE = { role: "guest", barId: null };
const OWNER_ROLE = { role: "owner", barId: BAR_ID };
const OTHER_OWNER_ROLE = { role: "owner", barId: OTHER_BAR_ID };
const OPERATOR_ROLE = { role: "operator", barId: null };

/** The user document agrees with the token's `claims`, except for `userFields`. */
const buildCaller = (claims, userFields) => ({
	claims,
	user: { status: "active", ...claims, ...userFields },
});

/** A caller's name is also its user id. */
const CALLERS = {
	guest: buildCaller(GUEST_ROLE),
	otherGuest: buildCaller(GUEST_ROLE),
	owner: buildCaller(OWNER_ROLE),
	otherOwner: buildCaller(OTHER_OWNER_ROLE),
	demotedOwner: buildCaller(OWNER_ROLE, GUEST_ROLE),
	reassignedOwner: buildCaller(OWNER_ROLE, OTHER_OWNER_ROLE),
	ownerWithoutClaim: buildCaller({}, OWNER_ROLE),
	operator: buildCaller(OPERATOR_ROLE),
	demotedOperator: buildCaller(OPERATOR_ROLE, GUEST_ROLE),
	withdrawnGuest: buildCaller(GUEST_ROLE, { status: "withdrawn" }),
	unregistered: { claims: {} },
	signedOut: {},
};

const CALLER_NAMES = Object.keys(CALLERS);

export const ACTIVE_CALLER_NAMES = CALLER_NAMES.filter(
	(name) => CALLERS[name].user?.status === "active",
);

const USER_DOCUMENTS = Object.fromEntries(
	Object.entries(CALLERS)
		.filter(([, { user }]) => user)
		.map(([name, { user }]) => [`users/${name}`, user]),
);

/** Resolves to false on a denial by the rules, and rejects on any other failure. */
export const isAllowed = async (requestPromise) => {
	try {
		await requestPromise;
		return true;
	} catch (error) {
		if (error.code !== "permission-denied") throw error;
		return false;
	}
};

/** Each test starts with the callers' user documents and nothing else. */
export const setUpRules = () => {
	const { firestore: adminFirestore } = connectAdminSdk(projectId);
	let environment;

	const rules = {
		seedDocuments: (fieldsByPath) => {
			const batch = adminFirestore.batch();
			for (const [path, fields] of Object.entries(fieldsByPath)) {
				batch.set(adminFirestore.doc(path), fields, { merge: true });
			}
			return batch.commit();
		},
		/** Runs `sendRequest(firestore)` as every caller, and names those that the rules admit. */
		listAllowedCallers: async (sendRequest) => {
			const results = await Promise.all(
				CALLER_NAMES.map((name) => isAllowed(sendRequest(rules.clients[name]))),
			);
			return CALLER_NAMES.filter((_, index) => results[index]);
		},
	};

	beforeAll(async () => {
		// The SDK logs each denied write.
		setLogLevel("silent");
		environment = await initializeTestEnvironment({
			projectId,
			firestore: {
				host: LOOPBACK_HOST,
				port: getPorts().firestore,
				rules: readFileSync("firestore.rules", "utf8"),
			},
		});
		rules.clients = mapValues(CALLERS, ({ claims }, name) =>
			(claims
				? environment.authenticatedContext(name, claims)
				: environment.unauthenticatedContext()
			).firestore(),
		);
	});
	beforeEach(async () => {
		await environment.clearFirestore();
		await rules.seedDocuments(USER_DOCUMENTS);
	});
	afterAll(() => environment.cleanup());

	return rules;
};

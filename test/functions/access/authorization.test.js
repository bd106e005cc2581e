import { mapValues, pickBy, zipObject } from "es-toolkit";
import { expectRefusal, getOutcome } from "../../support/refusals.js";
import {
	BAR,
	GUEST,
	OPERATOR,
	OTHER_GUEST,
	OWNER,
	setUpReservationServer,
} from "../reservations/fixture.js";
import {
	CALLS,
	findCall,
	OWNED_COLLECTIONS,
	OWNED_ID,
	PUBLIC_CALLABLE_NAMES,
} from "./callables.js";

const ACCOUNTS = [GUEST, OWNER, OPERATOR];

const server = setUpReservationServer();

const listCalls = (account) => CALLS.filter(({ caller }) => caller === account);

/** A failure lists each callable whose outcome is not `code`. */
const expectRefusals = async (caller, calls, code) => {
	const outcomes = await Promise.all(
		calls.map(({ name, payload }) =>
			getOutcome(server.callAs(caller, name, payload)),
		),
	);
	const outcomeByName = zipObject(
		calls.map(({ name }) => name),
		outcomes,
	);

	expect(outcomes).not.toHaveLength(0);
	expect(outcomeByName).toEqual(mapValues(outcomeByName, () => code));
};

// The token that callAs builds keeps the claims of `account`.
const updateUserDocument = (account, fields) =>
	server.updateRecord(`users/${account.id}`, fields);

test("CALLS names every callable that is not public", () => {
	const callables = pickBy(
		server.functions,
		({ __endpoint }) => __endpoint.callableTrigger,
	);

	const names = [...CALLS.map(({ name }) => name), ...PUBLIC_CALLABLE_NAMES];

	expect(names.sort()).toEqual(Object.keys(callables).sort());
});

test("every callable refuses a signed-out caller", async () => {
	await expectRefusals(null, CALLS, "UNAUTHENTICATED");
});

test("only registerAccount admits a caller who has not passed the age gate", async () => {
	const calls = CALLS.filter(({ name }) => name !== "registerAccount");

	await expectRefusals(
		{ id: "unregistered", role: "operator" },
		calls,
		"PERMISSION_DENIED",
	);
});

test.each(ACCOUNTS)(
	"every callable refuses the unexpired token of a withdrawn $role",
	async (account) => {
		await server.callAs(account, "withdrawAccount");

		await expectRefusals(account, CALLS, "PERMISSION_DENIED");
	},
);

describe.each([OWNER, OPERATOR])("every callable of an $role", (account) => {
	test.each(ACCOUNTS.filter((other) => other !== account))(
		"refuses role=$role",
		async (otherAccount) => {
			await expectRefusals(
				otherAccount,
				listCalls(account),
				"PERMISSION_DENIED",
			);
		},
	);

	test("refuses the unexpired token of a demoted caller", async () => {
		await updateUserDocument(account, { role: "guest", barId: null });

		await expectRefusals(account, listCalls(account), "PERMISSION_DENIED");
	});
});

describe("a document that is not the caller's", () => {
	const listOwnedIdCalls = (account) =>
		listCalls(account).filter(({ payload }) =>
			Object.values(payload).includes(OWNED_ID),
		);

	beforeEach(() =>
		Promise.all(
			OWNED_COLLECTIONS.map((collectionName) =>
				server.seedRecord(collectionName, {
					id: OWNED_ID,
					userId: GUEST.id,
					barId: BAR.id,
				}),
			),
		),
	);

	test("is not found by another guest", async () => {
		await expectRefusals(OTHER_GUEST, listOwnedIdCalls(GUEST), "NOT_FOUND");
	});

	test("is not found by an owner who moved to another bar", async () => {
		await updateUserDocument(OWNER, { barId: "otherBar" });
		const calls = [...listOwnedIdCalls(OWNER), findCall("closeTableSession")];

		await expectRefusals(OWNER, calls, "NOT_FOUND");
	});

	test("is not found by the closeTableSession of an owner without the claim", async () => {
		const caller = { ...OWNER, token: { role: "guest" } };

		await expectRefusals(caller, [findCall("closeTableSession")], "NOT_FOUND");
	});

	test("takes no new order from another guest", async () => {
		const payload = { ...findCall("payOrder").payload, orderId: "new" };

		await expectRefusal(
			server.callAs(OTHER_GUEST, "payOrder", payload),
			"NOT_FOUND",
		);
	});
});

test.each([
	"registerAccount",
	"setDisplayName",
	"setLanguage",
	"withdrawAccount",
])("%s ignores another user's id in the payload", async (name) => {
	await server.callAs(OTHER_GUEST, name, {
		...findCall(name).payload,
		userId: GUEST.id,
	});

	expect(await server.getGuest()).toEqual(GUEST);
});

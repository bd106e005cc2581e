import { pick } from "es-toolkit";
import { setUpOperatorServer } from "../../support/operatorServer.js";
import { expectRefusal } from "../../support/refusals.js";

const server = setUpOperatorServer();

const MEMBER_CODE = "ABCD2345";

const seedMember = async (fields) => {
	const member = await server.seedUser({ memberCode: MEMBER_CODE, ...fields });
	await server.adminAuth.createUser({ uid: member.id });
	return member;
};

const assignOwner = (bar, memberCode = MEMBER_CODE) =>
	server.callAsOperator("assignOwner", { barId: bar.id, memberCode });

const revokeOwner = (bar, member) =>
	server.callAsOperator("revokeOwner", { barId: bar.id, userId: member.id });

const getClaims = async (member) =>
	(await server.adminAuth.getUser(member.id)).customClaims;

const getStoredRole = async (member) =>
	pick(await server.getRecord(`users/${member.id}`), ["role", "barId"]);

test.each([MEMBER_CODE, "abcd-2345", " ABCD 2345 "])(
	"assigns an owner by the code %j",
	async (typedCode) => {
		const bar = await server.seedBar();
		const member = await seedMember();

		await assignOwner(bar, typedCode);

		const expectedRole = { role: "owner", barId: bar.id };
		expect(await getClaims(member)).toEqual(expectedRole);
		expect(await getStoredRole(member)).toEqual(expectedRole);
	},
);

test("leaves the user document unchanged when the claims cannot be set", async () => {
	const bar = await server.seedBar();
	const memberWithoutSignIn = await server.seedUser({
		memberCode: MEMBER_CODE,
	});

	await expect(assignOwner(bar)).rejects.toThrow();

	expect((await getStoredRole(memberWithoutSignIn)).role).toBe("guest");
});

test("accepts a repeated assignment", async () => {
	const bar = await server.seedBar();
	await seedMember({ role: "owner", barId: bar.id });

	await expect(assignOwner(bar)).resolves.toBeUndefined();
});

test.each([
	["an operator", { role: "operator" }, "ROLE_CONFLICT"],
	["another bar's owner", { role: "owner", barId: "bar-2" }, "ROLE_CONFLICT"],
	["a withdrawn member", { status: "withdrawn" }, "MEMBER_NOT_FOUND"],
	["an unknown code", { memberCode: "ZZZZ9999" }, "MEMBER_NOT_FOUND"],
])("refuses to assign %s", async (_description, fields, code) => {
	const bar = await server.seedBar();
	await seedMember(fields);

	await expect(assignOwner(bar)).rejects.toMatchObject({ details: { code } });
});

test("refuses an owner for a missing bar", async () => {
	await seedMember();

	await expectRefusal(assignOwner({ id: "missing" }), "NOT_FOUND");
});

test("keeps the claims equal to the document when two assignments race", async () => {
	const bars = [await server.seedBar(), await server.seedBar()];
	const member = await seedMember();

	await Promise.allSettled(bars.map((bar) => assignOwner(bar)));

	expect(await getClaims(member)).toEqual(await getStoredRole(member));
});

test("makes a revoked owner a guest", async () => {
	const bar = await server.seedBar();
	const owner = await seedMember({ role: "owner", barId: bar.id });

	await revokeOwner(bar, owner);

	const expectedRole = { role: "guest", barId: null };
	expect(await getClaims(owner)).toEqual(expectedRole);
	expect(await getStoredRole(owner)).toEqual(expectedRole);
});

test.each([
	["an operator", { role: "operator" }],
	["another bar's owner", { role: "owner", barId: "bar-2" }],
])("refuses to revoke %s", async (_description, fields) => {
	const bar = await server.seedBar();
	const member = await seedMember(fields);

	await expectRefusal(revokeOwner(bar, member), "NOT_FOUND");
});

import { difference } from "es-toolkit";
import { deleteDoc, doc, setDoc, updateDoc } from "firebase/firestore";
import { VALID_WRITES } from "./clientWrites.js";
import {
	PUBLIC_COLLECTIONS,
	READERS_BY_PRIVATE_COLLECTION,
	UNREADABLE_COLLECTIONS,
} from "./collections.js";
import { BAR_ID, isAllowed, setUpRules } from "./environment.js";

const OWNERSHIP = { userId: "guest", barId: BAR_ID };
const SERVER_WRITTEN_COLLECTIONS = difference(
	[
		"bars",
		"menuItems",
		"users",
		...PUBLIC_COLLECTIONS,
		...Object.keys(READERS_BY_PRIVATE_COLLECTION),
		...UNREADABLE_COLLECTIONS,
	],
	Object.keys(VALID_WRITES),
);

const rules = setUpRules();

test.each(SERVER_WRITTEN_COLLECTIONS)(
	"%s is not written by its guest, its owner or an operator",
	async (collectionName) => {
		const existingPath = `${collectionName}/existing`;
		await rules.seedDocuments({ [existingPath]: OWNERSHIP });
		const { guest, owner, operator } = rules.clients;

		const writePromises = [guest, owner, operator].flatMap((firestore) => [
			setDoc(doc(firestore, `${collectionName}/new`), OWNERSHIP),
			updateDoc(doc(firestore, existingPath), OWNERSHIP),
			deleteDoc(doc(firestore, existingPath)),
		]);

		expect(await Promise.all(writePromises.map(isAllowed))).not.toContain(true);
	},
);

test.each([
	["users/guest", { role: "operator" }],
	["users/guest", { barId: BAR_ID }],
	["users/guest", { pointsBalance: 1_000_000 }],
	["users/guest", { noShowCount: 0 }],
	["users/guest", { suspendedUntil: null }],
	["users/guest", { birthDate: "1990-01-01" }],
	["users/withdrawnGuest", { status: "active" }],
	["reservations/document-1", { status: "confirmed" }],
	["tableSessions/document-1", { closedAt: null }],
	["orders/document-1", { status: "paid" }],
	["pointEntries/document-1", { delta: 1_000_000 }],
	["paymentMethods/document-1", { isDefault: true }],
	["serviceCalls/document-1", { status: "done" }],
	["inquiries/document-1", { answer: "환불해 드릴게요." }],
	[`bars/${BAR_ID}`, { ratingSum: 500 }],
])("no client updates %s with %j", async (path, changedFields) => {
	await rules.seedDocuments({ [path]: OWNERSHIP });

	const callerNames = await rules.listAllowedCallers((firestore) =>
		updateDoc(doc(firestore, path), changedFields),
	);

	expect(callerNames).toEqual([]);
});

test("an unregistered caller cannot create its own user document", async () => {
	const writePromise = setDoc(
		doc(rules.clients.unregistered, "users/unregistered"),
		{ status: "active", role: "guest" },
	);

	expect(await isAllowed(writePromise)).toBe(false);
});

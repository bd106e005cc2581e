import {
	collection,
	doc,
	getDoc,
	getDocs,
	query,
	where,
} from "firebase/firestore";
import {
	PUBLIC_COLLECTIONS,
	READERS_BY_PRIVATE_COLLECTION,
	UNREADABLE_COLLECTIONS,
} from "./collections.js";
import {
	ACTIVE_CALLER_NAMES,
	BAR_ID,
	isAllowed,
	setUpRules,
} from "./environment.js";

const BY_GUEST = ["userId", "guest"];
const BY_BAR = ["barId", BAR_ID];
const OWNERSHIP = Object.fromEntries([BY_GUEST, BY_BAR]);

const rules = setUpRules();

const listReaders = (path) =>
	rules.listAllowedCallers((firestore) => getDoc(doc(firestore, path)));

const listQueryCallers = (collectionName, ...filters) =>
	rules.listAllowedCallers((firestore) =>
		getDocs(
			query(
				collection(firestore, collectionName),
				...filters.map(([fieldName, value]) => where(fieldName, "==", value)),
			),
		),
	);

const seedOwnedDocument = async (collectionName) => {
	const path = `${collectionName}/document-1`;
	await rules.seedDocuments({ [path]: OWNERSHIP });
	return path;
};

test.each(PUBLIC_COLLECTIONS)(
	"%s is read by every active user",
	async (collectionName) => {
		const path = await seedOwnedDocument(collectionName);

		expect(await listReaders(path)).toEqual(ACTIVE_CALLER_NAMES);
		expect(await listQueryCallers(collectionName)).toEqual(ACTIVE_CALLER_NAMES);
	},
);

test.each(UNREADABLE_COLLECTIONS)(
	"%s is read by nobody",
	async (collectionName) => {
		const path = await seedOwnedDocument(collectionName);

		expect(await listReaders(path)).toEqual([]);
		expect(await listQueryCallers(collectionName, BY_GUEST, BY_BAR)).toEqual(
			[],
		);
	},
);

describe.each(Object.entries(READERS_BY_PRIVATE_COLLECTION))(
	"%s",
	(collectionName, readerNames) => {
		const pickReaders = (...names) =>
			names.filter((name) => readerNames.includes(name));

		test(`is read by ${readerNames.join(", ")}`, async () => {
			const path = await seedOwnedDocument(collectionName);

			expect(await listReaders(path)).toEqual(readerNames);
		});

		test("is queried only within the caller's own documents", async () => {
			expect(await listQueryCallers(collectionName, BY_GUEST)).toEqual(
				pickReaders("guest", "operator"),
			);
			expect(await listQueryCallers(collectionName, BY_BAR)).toEqual(
				pickReaders("owner", "operator"),
			);
			expect(await listQueryCallers(collectionName)).toEqual(
				pickReaders("operator"),
			);
		});
	},
);

describe.each([
	["published", ACTIVE_CALLER_NAMES],
	["draft", ["owner", "operator"]],
])("a %s bar", (status, readerNames) => {
	beforeEach(() => rules.seedDocuments({ [`bars/${BAR_ID}`]: { status } }));

	test("has the readers that its status allows", async () => {
		expect(await listReaders(`bars/${BAR_ID}`)).toEqual(readerNames);
	});

	test("shows its menu to the same readers", async () => {
		const path = await seedOwnedDocument("menuItems");

		expect(await listReaders(path)).toEqual(readerNames);
		expect(await listQueryCallers("menuItems", BY_BAR)).toEqual(readerNames);
	});
});

test.each(["bars", "menuItems", "users"])(
	"%s is listed whole only by an operator",
	async (collectionName) => {
		expect(await listQueryCallers(collectionName)).toEqual(["operator"]);
	},
);

test("a user document is read by that user and by operators", async () => {
	expect(await listReaders("users/guest")).toEqual(["guest", "operator"]);
});

test("an unregistered caller learns that its user document is missing", async () => {
	expect(await listReaders("users/unregistered")).toEqual([
		"operator",
		"unregistered",
	]);
});

test("a withdrawn guest's token reads none of that guest's documents", async () => {
	const paths = [
		"users/guest",
		...(await Promise.all(
			Object.keys(READERS_BY_PRIVATE_COLLECTION).map(seedOwnedDocument),
		)),
	];
	await rules.seedDocuments({ "users/guest": { status: "withdrawn" } });

	const results = await Promise.all(
		paths.map((path) => isAllowed(getDoc(doc(rules.clients.guest, path)))),
	);

	expect(paths.filter((_, index) => results[index])).toEqual([]);
});

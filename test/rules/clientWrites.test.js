import { omit, without } from "es-toolkit";
import {
	deleteDoc,
	doc,
	getDoc,
	runTransaction,
	serverTimestamp,
} from "firebase/firestore";
import {
	ReservationStatus,
	ServiceCallKind,
} from "../../functions/domain/enums.js";
import {
	REFERENCED_DOCUMENTS,
	VALID_WRITES,
	writeDocument,
} from "./clientWrites.js";
import { BAR_ID, isAllowed, OTHER_BAR_ID, setUpRules } from "./environment.js";

const rules = setUpRules();

const canGuestWrite = (write, changedFields) =>
	isAllowed(writeDocument(rules.clients.guest, write, changedFields));

const listDeleters = ({ path }) =>
	rules.listAllowedCallers((firestore) => deleteDoc(doc(firestore, path)));

const createUnlessExisting = (firestore, { path, fields }) =>
	runTransaction(firestore, async (transaction) => {
		const snapshot = await transaction.get(doc(firestore, path));
		if (snapshot.exists()) return;
		transaction.set(doc(firestore, path), {
			...fields,
			createdAt: serverTimestamp(),
		});
	});

beforeEach(() => rules.seedDocuments(REFERENCED_DOCUMENTS));

describe.each(Object.entries(VALID_WRITES))("%s", (_, write) => {
	test("is created only by the guest that it names", async () => {
		const callerNames = await rules.listAllowedCallers((firestore) =>
			writeDocument(firestore, write),
		);

		expect(callerNames).toEqual(["guest"]);
	});

	test("accepts the app's transaction and its retry", async () => {
		await createUnlessExisting(rules.clients.guest, write);

		const retryPromise = createUnlessExisting(rules.clients.guest, write);

		expect(await isAllowed(retryPromise)).toBe(true);
	});

	test("is not created after the guest withdraws", async () => {
		await rules.seedDocuments({ "users/guest": { status: "withdrawn" } });

		expect(await canGuestWrite(write)).toBe(false);
	});

	test("is overwritten by nobody", async () => {
		await writeDocument(rules.clients.guest, write);

		const callerNames = await rules.listAllowedCallers((firestore) =>
			writeDocument(firestore, write),
		);

		expect(callerNames).toEqual([]);
	});

	test.each([
		["another guest's userId", { userId: "otherGuest" }],
		["a client's createdAt", { createdAt: new Date(0) }],
		["an extra field", { pointsBalance: 1000 }],
	])("denies %s", async (_, changedFields) => {
		expect(await canGuestWrite(write, changedFields)).toBe(false);
	});

	test("requires every field", async () => {
		const results = await Promise.all(
			Object.keys(write.fields).map((fieldName) =>
				canGuestWrite({ ...write, fields: omit(write.fields, [fieldName]) }),
			),
		);

		expect(results).not.toContain(true);
	});
});

test.each([
	["wishlistEntries", { barId: "draft" }],
	["serviceCalls", { sessionId: "closed" }],
	["serviceCalls", { sessionId: "other" }],
	["serviceCalls", { sessionId: "missing" }],
	["serviceCalls", { barId: OTHER_BAR_ID }],
	["serviceCalls", { seatLabel: "4" }],
	["serviceCalls", { kind: "beer" }],
	["serviceCalls", { status: "done" }],
	["reviews", { reservationId: "other" }],
	["reviews", { barId: OTHER_BAR_ID }],
	["reviews", { rating: 0 }],
	["reviews", { rating: 6 }],
	["reviews", { rating: 4.5 }],
	["reviews", { rating: "5" }],
	["reviews", { text: 1234567890 }],
	["reviews", { status: "published" }],
	["inquiries", { status: "answered" }],
	["inquiries", { answer: "환불해 드릴게요." }],
])("%s denies %j", async (collectionName, changedFields) => {
	expect(await canGuestWrite(VALID_WRITES[collectionName], changedFields)).toBe(
		false,
	);
});

test.each([
	["wishlistEntries", ["guest"]],
	["serviceCalls", []],
	["reviews", []],
	["inquiries", []],
])("%s is deleted by %j", async (collectionName, expectedNames) => {
	const write = VALID_WRITES[collectionName];
	await writeDocument(rules.clients.guest, write);

	expect(await listDeleters(write)).toEqual(expectedNames);
});

test.each([
	["wishlistEntries", ["guest"]],
	["reviews", ["guest", "operator"]],
])(
	"%s reveals that a document is missing only to %j",
	async (collectionName, expectedNames) => {
		const { path } = VALID_WRITES[collectionName];

		const callerNames = await rules.listAllowedCallers((firestore) =>
			getDoc(doc(firestore, path)),
		);

		expect(callerNames).toEqual(expectedNames);
	},
);

test("lets a guest repeat the removal of a wishlist entry", async () => {
	expect(await listDeleters(VALID_WRITES.wishlistEntries)).toEqual(["guest"]);
});

test.each([
	["of an unpublished bar", "guest_draft", "draft"],
	["of a missing bar", "guest_missing", "missing"],
	["under another guest's id", `otherGuest_${BAR_ID}`, BAR_ID],
])("denies a wishlist entry %s", async (_, id, barId) => {
	const write = {
		...VALID_WRITES.wishlistEntries,
		path: `wishlistEntries/${id}`,
	};

	expect(await canGuestWrite(write, { barId })).toBe(false);
});

test.each(Object.values(ServiceCallKind))(
	"allows a service call for %s",
	async (kind) => {
		expect(await canGuestWrite(VALID_WRITES.serviceCalls, { kind })).toBe(true);
	},
);

test("denies a review of another guest's visit", async () => {
	const write = { ...VALID_WRITES.reviews, path: "reviews/other" };

	expect(await canGuestWrite(write, { reservationId: "other" })).toBe(false);
});

test.each(
	without(Object.values(ReservationStatus), ReservationStatus.COMPLETED),
)("denies a review of a %s reservation", async (status) => {
	await rules.seedDocuments({ "reservations/completed": { status } });

	expect(await canGuestWrite(VALID_WRITES.reviews)).toBe(false);
});

import { pick, range } from "es-toolkit";
import { buildBar } from "../../../dev/seed/builders.js";
import { barSchema } from "../../../functions/domain/bars.js";
import { addDays } from "../../../functions/domain/seoulTime.js";
import { setUpOperatorServer } from "../../support/operatorServer.js";
import { expectRefusal } from "../../support/refusals.js";
import { FRIDAY, getFridayTime } from "../../support/time.js";

const server = setUpOperatorServer();

const NEW_BAR_VALUES = pick(buildBar(), Object.keys(barSchema.fields));

const createBar = (changes = NEW_BAR_VALUES) =>
	server.callAsOperator("saveBar", { barId: "bar-1", isNew: true, changes });

const editBar = (bar, changes, closedDateChanges) =>
	server.callAsOperator("saveBar", {
		barId: bar.id,
		changes,
		...closedDateChanges,
	});

const getBar = ({ id }) => server.getRecord(`bars/${id}`);

test("creates a bar with every field that the app reads", async () => {
	await createBar();

	const bar = await server.getRecord("bars/bar-1");
	expect(Object.keys(bar).sort()).toEqual(Object.keys(buildBar()).sort());
});

test("keeps a new bar out of the catalog", async () => {
	await createBar();

	expect(await server.applyCatalogUpdates()).toEqual([]);
});

test("applies a repeated creation to the same bar", async () => {
	await createBar();

	await createBar({ ...NEW_BAR_VALUES, seats: 4 });

	expect(await server.listRecords("bars")).toMatchObject([{ seats: 4 }]);
});

test("refuses a new bar with missing fields", async () => {
	await expectRefusal(createBar({ name: "달빛한잔" }), "INVALID_PAYLOAD");
});

test("refuses a bar before the stations are imported", async () => {
	await server.firestore.doc("catalog/stations").delete();

	await expectRefusal(createBar(), "NOT_FOUND", { reason: "stations" });
});

test("refuses to edit a missing bar", async () => {
	await expectRefusal(editBar({ id: "missing" }, { seats: 4 }), "NOT_FOUND");
});

test("adds a bar to the catalog when it is published", async () => {
	const bar = await server.seedBar({ status: "draft" });

	await editBar(bar, { status: "published" });

	expect(await server.applyCatalogUpdates()).toMatchObject([{ id: bar.id }]);
});

test("removes a bar from the catalog when it is unpublished", async () => {
	const bar = await server.seedBar();

	await editBar(bar, { status: "draft" });

	expect(await server.applyCatalogUpdates()).toEqual([]);
});

test("derives the nearest station from the position", async () => {
	const bar = await server.seedBar();

	await editBar(bar, { lat: 37.498, lng: 127.0277 });

	expect((await getBar(bar)).nearestStationId).toBe("gangnam");
});

test("keeps every field that the edit does not name", async () => {
	const bar = await server.seedBar({
		description: "조용한 카운터",
		ratingSum: 9,
		reviewCount: 2,
		photos: ["photo-1"],
		isAcceptingRequests: false,
		closedDates: ["2027-01-20"],
	});

	await editBar(bar, { seats: 4 });

	expect(await getBar(bar)).toEqual({
		...bar,
		seats: 4,
		updatedAt: expect.any(Date),
	});
});

test("ignores fields that only the server writes", async () => {
	const bar = await server.seedBar();

	await editBar(bar, { ratingSum: 500, photos: ["photo-1"] });

	expect(await getBar(bar)).toMatchObject({ ratingSum: 0, photos: [] });
});

test("clears the mood and the cover charge", async () => {
	const bar = await server.seedBar();

	await editBar(bar, { mood: null, coverChargeKrw: null });

	expect(await getBar(bar)).toMatchObject({ mood: null, coverChargeKrw: null });
});

test("merges closed dates with those that the owner added", async () => {
	const bar = await server.seedBar({
		closedDates: ["2027-01-20", "2027-01-25"],
	});

	await editBar(
		bar,
		{},
		{ addedClosedDates: ["2027-01-22"], removedClosedDates: ["2027-01-20"] },
	);

	expect((await getBar(bar)).closedDates).toEqual(["2027-01-22", "2027-01-25"]);
});

test("refuses a 61st closed date", async () => {
	const bar = await server.seedBar({
		closedDates: range(60).map((dayCount) => addDays(FRIDAY, dayCount)),
	});

	const savePromise = editBar(bar, {}, { addedClosedDates: ["2027-12-25"] });

	await expectRefusal(savePromise, "CLOSED_DATE_LIMIT_REACHED", { limit: 60 });
});

const MONDAY_HOURS = { weekday: 1, opens: "18:00", closes: "02:00" };

test.each([
	{ name: " " },
	{ seats: 0 },
	{ seats: null },
	{ lat: 126.99, lng: 37.56 },
	{ mood: "loud" },
	{ status: null },
	{ openingHours: [] },
	{ openingHours: [null] },
	{ openingHours: [MONDAY_HOURS, MONDAY_HOURS] },
	{ openingHours: [{ ...MONDAY_HOURS, closes: "26:00" }] },
])("refuses the change %j", async (changes) => {
	const bar = await server.seedBar();

	await expectRefusal(editBar(bar, changes), "INVALID_PAYLOAD");
});

test("sends a seat alert when added seats free its time", async () => {
	const bar = await server.seedBar({ seats: 1 });
	const startAt = getFridayTime("20:00");
	const waitingGuest = await server.seedGuest();
	await server.seedReservation(await server.seedGuest(), bar, { startAt });
	await server.seedRecord("seatAlerts", {
		id: "alert-1",
		userId: waitingGuest.id,
		barId: bar.id,
		startAt,
		partySize: 1,
	});

	await editBar(bar, { seats: 2 });

	expect(await server.listRecords("notifications")).toMatchObject([
		{ userId: waitingGuest.id, type: "seatFreed" },
	]);
});

import { range } from "es-toolkit";
import { decodeShard, getShardId } from "../../../functions/domain/catalog.js";
import { addDays } from "../../../functions/domain/seoulTime.js";
import { expectRefusal, getOutcome } from "../../support/refusals.js";
import { DEFAULT_NOW, FRIDAY, getSaturdayTime } from "../../support/time.js";
import { BAR, OWNER, setUpReservationServer } from "./fixture.js";

const server = setUpReservationServer();

const pauseRequests = (extraFields) =>
	server.callAs(OWNER, "setAcceptingRequests", {
		isAcceptingRequests: false,
		...extraFields,
	});

const setClosedDate = (date, isClosed) =>
	server.callAs(OWNER, "setClosedDate", { date, isClosed });

const getBar = () => server.getRecord(`bars/${BAR.id}`);

test("refuses new requests while paused", async () => {
	await pauseRequests();

	await expectRefusal(server.sendRequest(), "REQUESTS_PAUSED");
});

test("lets the owner confirm an earlier request while paused", async () => {
	const reservation = await server.seedGuestReservation("requested");
	await pauseRequests();

	expect(await server.runAction("confirmReservation", reservation)).toEqual({
		status: "confirmed",
	});
});

test("writes no other field of the payload to the bar", async () => {
	await pauseRequests({ ratingSum: 500 });

	expect(await getBar()).toEqual({
		...BAR,
		isAcceptingRequests: false,
		updatedAt: DEFAULT_NOW,
	});
});

test.each([
	["00:30", "SLOT_UNAVAILABLE"],
	["18:00", "OK"],
])(
	"with Friday closed, a request for Saturday %s gets %s",
	async (time, expected) => {
		await setClosedDate(FRIDAY, true);

		const requestPromise = server.sendRequest({
			startAt: getSaturdayTime(time),
		});

		expect(await getOutcome(requestPromise)).toBe(expected);
	},
);

test("reopens a closed date", async () => {
	await setClosedDate(FRIDAY, true);

	await setClosedDate(FRIDAY, false);

	expect(await getOutcome(server.sendRequest())).toBe("OK");
});

test("keeps each closed date from yesterday on, once and in order", async () => {
	await server.updateBar({
		closedDates: ["2027-01-13", "2027-01-14", FRIDAY, "2027-01-20"],
	});

	await setClosedDate(FRIDAY, true);

	expect((await getBar()).closedDates).toEqual([
		"2027-01-14",
		FRIDAY,
		"2027-01-20",
	]);
});

test("names the limit of 60 closed dates", async () => {
	await server.updateBar({
		closedDates: range(1, 61).map((dayCount) => addDays(FRIDAY, dayCount)),
	});

	await expectRefusal(
		setClosedDate(FRIDAY, true),
		"CLOSED_DATE_LIMIT_REACHED",
		{ limit: 60 },
	);
});

test("marks a menu item as sold out", async () => {
	const { id } = await server.seedMenuItem(BAR);

	await server.callAs(OWNER, "setMenuItemAvailability", {
		menuItemId: id,
		available: false,
	});

	expect(await server.getRecord(`menuItems/${id}`)).toMatchObject({
		available: false,
	});
});

describe("a queued catalog update", () => {
	// An anagram of BAR's id, so both bars share a shard.
	const OTHER_BAR_ID = "rab";

	const applyCatalogUpdate = async () => {
		const [{ id }] = await server.listRecords("catalogUpdates");
		await server.runCreateTrigger("applyCatalogUpdate", `catalogUpdates/${id}`);
	};
	const listSummaries = async () =>
		decodeShard((await server.getRecord(`catalog/${getShardId(BAR.id)}`)).json);

	beforeEach(async () => {
		await server.seedBar({ id: OTHER_BAR_ID });
		await server.seedBar({ id: BAR.id });
		await pauseRequests();
	});

	test("replaces the changed bar and keeps the rest of its shard", async () => {
		await applyCatalogUpdate();

		expect(await listSummaries()).toMatchObject([
			{ id: OTHER_BAR_ID, isAcceptingRequests: true },
			{ id: BAR.id, isAcceptingRequests: false },
		]);
	});

	test("drops a bar that was unpublished after the update was queued", async () => {
		await server.updateBar({ status: "draft" });

		await applyCatalogUpdate();

		expect(await listSummaries()).toMatchObject([{ id: OTHER_BAR_ID }]);
	});

	test("leaves the queue once applied", async () => {
		await applyCatalogUpdate();

		expect(await server.listRecords("catalogUpdates")).toEqual([]);
	});
});

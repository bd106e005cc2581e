import { countBy, range } from "es-toolkit";
import { sweepQuery } from "../../../functions/repositories/sweep.js";
import { captureServerLogs } from "../../support/serverLogs.js";
import { getFridayTime } from "../../support/time.js";
import { BAR, GUEST, OTHER_GUEST, setUpReservationServer } from "./fixture.js";

// One more than a page.
const DOCUMENT_COUNT = 51;

const server = setUpReservationServer();
const logs = captureServerLogs();

test("expires more requests than one page holds", async () => {
	await Promise.all(
		range(DOCUMENT_COUNT).map((index) =>
			server.seedReservation(GUEST, { ...BAR, id: `bar-${index}` }),
		),
	);
	server.setNow(getFridayTime("17:30"));

	await server.runSweep("expireReservationRequests");

	const reservations = await server.listRecords("reservations");
	expect(countBy(reservations, ({ status }) => status)).toEqual({
		expired: DOCUMENT_COUNT,
	});
});

test("visits each document once when a whole page fails", async () => {
	await Promise.all(
		range(DOCUMENT_COUNT).map((index) => server.seedRecord("jobs", { index })),
	);
	const processRecord = jest.fn().mockRejectedValue(new Error("job failed"));

	await sweepQuery(server.firestore.collection("jobs"), processRecord);

	expect(processRecord).toHaveBeenCalledTimes(DOCUMENT_COUNT);
});

describe("with an earlier reservation whose bar is missing", () => {
	beforeEach(async () => {
		await server.seedReservation(
			OTHER_GUEST,
			{ ...BAR, id: "missing" },
			{ id: "corrupt", status: "confirmed", startAt: getFridayTime("19:00") },
		);
		server.setNow(getFridayTime("20:30"));
	});

	test("the sweep still processes the others", async () => {
		const reservation = await server.seedGuestReservation("confirmed");

		await server.runSweep("markNoShows");

		expect(await server.getStatus(reservation)).toBe("noShow");
	});

	test("the sweep logs its path", async () => {
		await server.runSweep("markNoShows");

		expect(logs.lines).toEqual([
			expect.stringContaining("activeReservations/corrupt"),
		]);
	});
});

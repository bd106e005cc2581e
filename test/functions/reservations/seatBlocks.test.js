import { getOutcome } from "../../support/refusals.js";
import { getFridayTime } from "../../support/time.js";
import { OWNER, setUpReservationServer } from "./fixture.js";

const server = setUpReservationServer();

/** Blocks all 8 seats from 20:10 to 21:10. */
const blockSeats = () =>
	server.callAs(OWNER, "blockSeats", {
		seatBlockId: "block",
		startAtMs: getFridayTime("20:10").getTime(),
		durationMinutes: 60,
		seatCount: 8,
	});

const unblockSeats = () =>
	server.callAs(OWNER, "unblockSeats", { seatBlockId: "block" });

test.each([
	["18:00", "OK"],
	["18:30", "SLOT_FULL"],
	["21:00", "SLOT_FULL"],
	["21:30", "OK"],
])(
	"with 20:10-21:10 blocked, a request for %s gets %s",
	async (time, expected) => {
		await blockSeats();

		const requestPromise = server.sendRequest({ startAt: getFridayTime(time) });

		expect(await getOutcome(requestPromise)).toBe(expected);
	},
);

test("accepts a block on top of an existing reservation", async () => {
	await server.seedGuestReservation("confirmed");

	await blockSeats();

	expect(await server.countTakenSeats()).toBe(9);
});

test("blocks once when the same id arrives twice", async () => {
	await blockSeats();

	await blockSeats();

	expect(await server.countTakenSeats()).toBe(8);
});

test("frees the seats of a removed block", async () => {
	await blockSeats();

	await unblockSeats();

	expect(await getOutcome(server.sendRequest())).toBe("OK");
});

test("frees the seats once when the removal arrives twice", async () => {
	await blockSeats();
	await unblockSeats();

	await getOutcome(unblockSeats());

	expect(await server.countTakenSeats()).toBe(0);
});

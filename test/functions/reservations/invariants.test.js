import { countBy, identity, pickBy } from "es-toolkit";
import {
	addMinutes,
	toSeoulTime,
} from "../../../functions/domain/seoulTime.js";
import { setUpReservationServer } from "./fixture.js";
import { runRandomActions, SEAT_COUNT } from "./randomActions.js";

// Deliberately not derived from the transition table that it checks.
const NEXT_STATUSES = {
	none: ["requested"],
	requested: ["confirmed", "rejected", "expired", "cancelled"],
	confirmed: ["cancelled", "cancelRequested", "checkedIn", "noShow"],
	cancelRequested: ["cancelled", "checkedIn", "noShow"],
	checkedIn: ["seated", "cancelled"],
	seated: ["completed"],
	rejected: [],
	expired: [],
	cancelled: [],
	completed: [],
	noShow: [],
};
const STATUS_COUNT = 10;
const HELD_MINUTE_OFFSETS = [0, 30, 60, 90];

const server = setUpReservationServer();

const isActive = ({ status }) => NEXT_STATUSES[status].length > 0;

const countActiveSeatsByTime = (reservations) => {
	const seatTimes = reservations
		.filter(isActive)
		.flatMap(({ startAt, partySize }) => Array(partySize).fill(startAt))
		.flatMap((startAt) =>
			HELD_MINUTE_OFFSETS.map((offset) =>
				toSeoulTime(addMinutes(startAt, offset)),
			),
		);
	return countBy(seatTimes, identity);
};

const readHeldSeatsByTime = async () => {
	const seatDays = await server.listRecords("seatAvailability");
	return Object.assign(
		{},
		...seatDays.map(({ heldSeats }) =>
			pickBy(heldSeats, (seatCount) => seatCount !== 0),
		),
	);
};

test("no transition is illegal", async () => {
	const statusById = {};
	const reachedStatuses = new Set();

	for await (const reservations of runRandomActions(server, { seed: 1 })) {
		for (const { id, status } of reservations) {
			const previousStatus = statusById[id] ?? "none";
			expect([previousStatus, ...NEXT_STATUSES[previousStatus]]).toContain(
				status,
			);
			statusById[id] = status;
			reachedStatuses.add(status);
		}
	}

	// Guards against a sequence that exercises too little.
	expect(reachedStatuses.size).toBe(STATUS_COUNT);
});

test("held seats equal those of the active reservations", async () => {
	for await (const reservations of runRandomActions(server, { seed: 2 })) {
		expect(await readHeldSeatsByTime()).toEqual(
			countActiveSeatsByTime(reservations),
		);
	}
});

test("active reservations fill the bar but never exceed its seats", async () => {
	const seatCounts = [];

	for await (const reservations of runRandomActions(server, { seed: 3 })) {
		seatCounts.push(...Object.values(countActiveSeatsByTime(reservations)));
	}

	expect(Math.max(...seatCounts)).toBe(SEAT_COUNT);
});

test("activeReservations holds an exact copy of each active reservation", async () => {
	for await (const reservations of runRandomActions(server, { seed: 4 })) {
		expect(await server.listRecords("activeReservations")).toEqual(
			reservations.filter(isActive),
		);
	}
});

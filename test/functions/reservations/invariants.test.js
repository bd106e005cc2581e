import { countBy, identity, once, pickBy } from "es-toolkit";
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
const SEED = 1;
const HELD_MINUTE_OFFSETS = [0, 30, 60, 90];

const server = setUpReservationServer();

// The database is cleared before each test, so all of them read one recorded run.
const getStates = once(() => runRandomActions(server, SEED));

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

const getHeldSeatsByTime = (seatDays) =>
	Object.assign(
		{},
		...seatDays.map(({ heldSeats }) =>
			pickBy(heldSeats, (seatCount) => seatCount !== 0),
		),
	);

test("the run reaches every status", async () => {
	const statuses = (await getStates()).flatMap(({ reservations }) =>
		reservations.map(({ status }) => status),
	);

	expect(new Set(["none", ...statuses])).toEqual(
		new Set(Object.keys(NEXT_STATUSES)),
	);
});

test("no transition is illegal", async () => {
	const statusById = {};

	for (const { reservations } of await getStates()) {
		for (const { id, status } of reservations) {
			const previousStatus = statusById[id] ?? "none";
			expect([previousStatus, ...NEXT_STATUSES[previousStatus]]).toContain(
				status,
			);
			statusById[id] = status;
		}
	}
});

test("held seats equal those of the active reservations", async () => {
	for (const { reservations, seatDays } of await getStates()) {
		expect(getHeldSeatsByTime(seatDays)).toEqual(
			countActiveSeatsByTime(reservations),
		);
	}
});

test("the most seats that active reservations hold is the bar's capacity", async () => {
	const seatCounts = (await getStates()).flatMap(({ reservations }) =>
		Object.values(countActiveSeatsByTime(reservations)),
	);

	expect(Math.max(...seatCounts)).toBe(SEAT_COUNT);
});

test("activeReservations holds an exact copy of each active reservation", async () => {
	for (const { reservations, activeReservations } of await getStates()) {
		expect(activeReservations).toEqual(reservations.filter(isActive));
	}
});

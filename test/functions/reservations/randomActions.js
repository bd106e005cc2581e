import { range } from "es-toolkit";
import { createRandom } from "../../../dev/random.js";
import { buildDailyHours } from "../../../dev/seed/builders.js";
import { addMinutes } from "../../../functions/domain/seoulTime.js";
import { floorToSlot } from "../../../functions/domain/slots.js";
import { getOutcome } from "../../support/refusals.js";
import { getFridayTime } from "../../support/time.js";
import { buildGuest, GUEST, RESERVATION_ACTIONS } from "./fixture.js";

export const SEAT_COUNT = 5;

const GUEST_COUNT = 12;
const STEP_COUNT = 120;
const SWEEP_NAMES = [
	"expireReservationRequests",
	"markNoShows",
	"closeOverdueTableSessions",
];

// Uniformly chosen actions would nearly all be refused, and reach few statuses.
const LIKELY_ACTIONS_BY_STATUS = {
	requested: [
		"confirmReservation",
		"confirmReservation",
		"confirmReservation",
		"rejectReservation",
	],
	confirmed: ["requestCancellation", "checkInReservation"],
	cancelRequested: [
		"acceptCancellation",
		"rejectCancellation",
		"checkInGuestAsOwner",
	],
	checkedIn: ["openTableSession"],
	seated: ["closeTableSession"],
};

const getNow = (server) => server.services.clock.getNow();

const sendRequest = ({ server, random, guests, stepIndex }) =>
	server.sendRequest({
		reservationId: `reservation-${stepIndex}`,
		guest: random.pickItem(guests),
		startAt: addMinutes(
			floorToSlot(getNow(server)),
			random.pickItem([30, 30, 60]),
		),
		partySize: random.getInteger(1, 2),
	});

/** Can call any action in any status, but prefers reservations that have not ended. */
const changeReservation = async (step) => {
	const { server, random, reservations } = step;
	const candidates =
		random.getFraction() < 0.9
			? reservations.filter(({ endedAt }) => !endedAt)
			: reservations;
	if (candidates.length === 0) return sendRequest(step);

	const { id, userId, status } = random.pickItem(candidates);
	const likelyNames = LIKELY_ACTIONS_BY_STATUS[status];
	const name = random.pickItem(
		likelyNames && random.getFraction() < 0.7
			? likelyNames
			: Object.keys(RESERVATION_ACTIONS),
	);
	const { caller, payload } = RESERVATION_ACTIONS[name];
	return server.callAs(caller === GUEST ? { id: userId } : caller, name, {
		reservationId: id,
		...payload,
	});
};

const advanceClock = async ({ server, random }) =>
	server.setNow(addMinutes(getNow(server), random.pickItem([5, 15, 30])));

const runSweep = ({ server, random }) =>
	server.runSweep(random.pickItem(SWEEP_NAMES));

const WEIGHTED_ACTIONS = [
	[sendRequest, 2],
	[changeReservation, 7],
	[advanceClock, 1],
	[runSweep, 1],
].flatMap(([action, weight]) => Array(weight).fill(action));

const readState = async ({ listRecords }) => {
	const [reservations, activeReservations, seatDays] = await Promise.all(
		["reservations", "activeReservations", "seatAvailability"].map(listRecords),
	);
	return { reservations, activeReservations, seatDays };
};

/**
 * Runs a sequence that depends on `seed` alone through the real handlers, and
 * resolves to the state after each step. The night crosses the 06:00 cut.
 */
export const runRandomActions = async (server, seed) => {
	const random = createRandom(seed);
	const guests = await Promise.all(
		range(GUEST_COUNT).map(() => server.seedRecord("users", buildGuest())),
	);
	await server.updateBar({
		seats: SEAT_COUNT,
		openingHours: buildDailyHours("18:00", "09:00"),
	});
	server.setNow(getFridayTime("03:45"));

	const states = [];
	for (const stepIndex of range(STEP_COUNT)) {
		const reservations = states.at(-1)?.reservations ?? [];
		const runAction = random.pickItem(WEIGHTED_ACTIONS);
		await getOutcome(
			runAction({ server, random, guests, reservations, stepIndex }),
		);
		states.push(await readState(server));
	}
	return states;
};

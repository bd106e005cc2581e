import { difference } from "es-toolkit";
import { getOutcome } from "../../support/refusals.js";
import { RESERVATION_ACTIONS, setUpReservationServer } from "./fixture.js";

// The last two are the specific codes of an expired request and of a no-show.
const WRONG_STATUS_CODES = [
	"ILLEGAL_TRANSITION",
	"REQUEST_EXPIRED",
	"CHECK_IN_TOO_LATE",
];
const CHECK_IN_ACTIONS = ["checkInReservation", "checkInGuestAsOwner"];
const LEGAL_ACTIONS_BY_STATUS = {
	requested: ["confirmReservation", "rejectReservation", "cancelReservation"],
	confirmed: [
		"cancelReservation",
		"requestCancellation",
		"cancelReservationAsOwner",
		...CHECK_IN_ACTIONS,
	],
	cancelRequested: [
		"acceptCancellation",
		"rejectCancellation",
		"cancelReservationAsOwner",
		...CHECK_IN_ACTIONS,
	],
	checkedIn: ["openTableSession", "cancelReservationAsOwner"],
	seated: ["closeTableSession"],
	rejected: [],
	expired: [],
	cancelled: [],
	completed: [],
	noShow: [],
};

const server = setUpReservationServer();

test.each(Object.entries(LEGAL_ACTIONS_BY_STATUS))(
	"a %s reservation refuses every action except %j",
	async (status, legalActions) => {
		const reservation = await server.seedGuestReservation(status);
		const actions = difference(Object.keys(RESERVATION_ACTIONS), legalActions);

		const outcomes = await Promise.all(
			actions.map((action) =>
				getOutcome(server.runAction(action, reservation)),
			),
		);

		expect(
			actions.filter(
				(_, index) => !WRONG_STATUS_CODES.includes(outcomes[index]),
			),
		).toEqual([]);
	},
);

import {
	addMinutes,
	DAY_MINUTES,
} from "../../../functions/domain/seoulTime.js";
import { NO_PENALTY } from "../../../functions/domain/suspension.js";
import { DEFAULT_NOW, getFridayTime } from "../../support/time.js";
import { BAR, setUpVisitServer } from "../../support/visitServer.js";
import { PROVIDER_SUBJECT, signUpWith } from "./identities.js";

const PENALTY = { noShowCount: 10, suspendedIndefinitely: true };

const server = setUpVisitServer();

const withdrawAccount = (user) => server.callAs(user, "withdrawAccount");

const withdrawWithPenalty = async (provider) => {
	const user = await signUpWith(server, provider);
	await server.seedPoints(500, user);
	await server.updateRecord(`users/${user.id}`, PENALTY);
	await withdrawAccount(user);
};

test.each(["kakao", "google"])(
	"signing up again with %s gives an empty account with the earlier penalty",
	async (provider) => {
		await withdrawWithPenalty(provider);

		expect(await signUpWith(server, provider)).toMatchObject({
			...PENALTY,
			status: "active",
			pointsBalance: 0,
		});
	},
);

test.each([
	[364, 10],
	[365, 0],
])(
	"signing up again after %i days starts with noShowCount=%i",
	async (dayCount, noShowCount) => {
		await withdrawWithPenalty("google");
		server.setNow(addMinutes(DEFAULT_NOW, dayCount * DAY_MINUTES));

		expect(await signUpWith(server, "google")).toMatchObject({ noShowCount });
	},
);

test("the carry-over needs no stored provider id", async () => {
	await withdrawWithPenalty("kakao");

	expect(await server.dumpDatabase()).not.toContain(PROVIDER_SUBJECT);
});

describe("after a withdrawal with a no-show that no sweep had recorded", () => {
	let reservation;

	const callAsOperator = async (name, payload) =>
		server.callAs(await server.seedOperator(), name, payload);

	const voidNoShow = () =>
		callAsOperator("voidNoShow", { reservationId: reservation.id });

	beforeEach(async () => {
		const user = await signUpWith(server, "google");
		reservation = await server.seedReservation(user, BAR, {
			status: "confirmed",
		});
		server.setNow(getFridayTime("20:30"));
		await withdrawAccount(user);
	});

	test("the next account inherits it", async () => {
		expect(await signUpWith(server, "google")).toMatchObject({
			noShowCount: 1,
		});
	});

	test("voiding it clears the carry-over", async () => {
		await voidNoShow();

		expect(await signUpWith(server, "google")).toMatchObject(NO_PENALTY);
	});

	test("voiding it clears an account that inherited it through another", async () => {
		await withdrawAccount(await signUpWith(server, "google"));
		const { id } = await signUpWith(server, "google");

		await voidNoShow();

		expect(await server.getRecord(`users/${id}`)).toMatchObject(NO_PENALTY);
	});

	test("lifting its suspension clears that of the carry-over", async () => {
		await callAsOperator("liftSuspension", { userId: reservation.userId });

		expect(await signUpWith(server, "google")).toMatchObject({
			...NO_PENALTY,
			noShowCount: 1,
		});
	});
});

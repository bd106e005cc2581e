import { randomUUID } from "node:crypto";
import { buildBar, buildUser } from "../../../dev/seed/builders.js";
import { addRecord } from "../../../dev/seed/seedWriter.js";
import { Role } from "../../../functions/domain/enums.js";
import { getTakenSeatCount } from "../../../functions/domain/seats.js";
import { setUpServer } from "../../support/server.js";
import { getFridayTime } from "../../support/time.js";

export const buildGuest = (fields) =>
	buildUser({ defaultPaymentMethodId: "card", ...fields });

/** Has 8 seats and opens 18:00-02:00. */
export const BAR = buildBar({ id: "bar" });
export const GUEST = buildGuest({ id: "guest" });
export const OTHER_GUEST = buildGuest({ id: "otherGuest" });
export const OWNER = buildUser({
	id: "owner",
	role: Role.OWNER,
	barId: BAR.id,
});
export const OPERATOR = buildUser({ id: "operator", role: Role.OPERATOR });

/** The start of a seeded or requested reservation, unless a test names another. */
export const START_AT = getFridayTime("20:00");
export const BAR_POSITION = {
	lat: BAR.lat,
	lng: BAR.lng,
	accuracyMeters: 10,
	ageMs: 0,
};

/** Each callable that changes a reservation: its caller, and a valid rest of its payload. */
export const RESERVATION_ACTIONS = {
	confirmReservation: { caller: OWNER },
	rejectReservation: { caller: OWNER },
	cancelReservation: { caller: GUEST },
	requestCancellation: { caller: GUEST },
	acceptCancellation: { caller: OWNER },
	rejectCancellation: { caller: OWNER },
	cancelReservationAsOwner: { caller: OWNER, payload: { reason: "noSeat" } },
	checkInReservation: { caller: GUEST, payload: { position: BAR_POSITION } },
	checkInGuestAsOwner: { caller: OWNER },
	openTableSession: { caller: OWNER, payload: { seatLabel: "3" } },
	closeTableSession: { caller: GUEST },
};

/** Extends setUpServer: each test starts with BAR and the four accounts above. */
export const setUpReservationServer = () => {
	const server = setUpServer();

	beforeEach(() => {
		const seed = {
			firestore: server.firestore,
			batch: server.firestore.batch(),
		};
		addRecord(seed, "bars", BAR);
		for (const user of [GUEST, OTHER_GUEST, OWNER, OPERATOR])
			addRecord(seed, "users", user);
		return seed.batch.commit();
	});

	const getReservation = ({ id }) => server.getRecord(`reservations/${id}`);

	return Object.assign(server, {
		getReservation,
		getStatus: async (reservation) =>
			(await getReservation(reservation)).status,
		getGuest: () => server.getRecord(`users/${GUEST.id}`),
		updateGuest: (fields) => server.updateRecord(`users/${GUEST.id}`, fields),
		updateBar: (fields) => server.updateRecord(`bars/${BAR.id}`, fields),
		seedGuestReservation: (status, fields) =>
			status === "seated"
				? server.seedTableSession(GUEST, BAR, fields)
				: server.seedReservation(GUEST, BAR, { status, ...fields }),
		sendRequest: ({ guest = GUEST, startAt = START_AT, ...payload } = {}) =>
			server.callAs(guest, "requestReservation", {
				reservationId: randomUUID(),
				barId: BAR.id,
				startAtMs: startAt.getTime(),
				partySize: 1,
				...payload,
			}),
		runAction: (name, { id }, changedPayload) => {
			const { caller, payload } = RESERVATION_ACTIONS[name];
			return server.callAs(caller, name, {
				reservationId: id,
				...payload,
				...changedPayload,
			});
		},
		countTakenSeats: async (slot = START_AT) =>
			getTakenSeatCount(
				BAR.id,
				await server.listRecords("seatAvailability"),
				slot,
			),
		/** Resolves to a sorted "recipientId:type" for each notification of a user or a bar. */
		listNotifications: async () => {
			const notifications = await Promise.all(
				["notifications", "barNotifications"].map(server.listRecords),
			);
			return notifications
				.flat()
				.map(({ userId, barId, type }) => `${userId ?? barId}:${type}`)
				.sort();
		},
	});
};

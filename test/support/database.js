import { randomUUID } from "node:crypto";
import { omit } from "es-toolkit";
import stations from "../../data/stations.json" with { type: "json" };
import {
	buildBar,
	buildGatewayToken,
	buildMenuItem,
	buildOrder,
	buildPaymentMethod,
	buildReservation,
	buildTableSession,
	buildUser,
} from "../../dev/seed/builders.js";
import { seedBarPhotos } from "../../dev/seed/photos.js";
import {
	encodeStations,
	STATIONS_DOCUMENT_ID,
} from "../../functions/domain/catalog.js";
import {
	ACTIVE_RESERVATION_STATUSES,
	ReservationStatus,
	Role,
} from "../../functions/domain/enums.js";
import { toRecord, toRecords } from "../../functions/domain/records.js";
import { listHeldSlots } from "../../functions/domain/seats.js";
import { updateCatalog } from "../../functions/repositories/catalog.js";
import { incrementSeats } from "../../functions/repositories/seatDays.js";

/** Reads and arranges test data with the Admin SDK, past the rules and handlers. */
export const createDatabase = ({ firestore }) => {
	const seedRecord = async (collectionName, record) => {
		await firestore
			.doc(`${collectionName}/${record.id}`)
			.set(omit(record, ["id"]));
		return record;
	};

	/** Writes an account with no card. */
	const seedUser = (fields) => seedRecord("users", buildUser(fields));

	/** Writes an account with a default card. */
	const seedGuest = async (fields) => {
		const guest = await seedUser({
			defaultPaymentMethodId: randomUUID(),
			...fields,
		});
		const card = await seedRecord("paymentMethods", buildPaymentMethod(guest));
		await seedRecord("gatewayTokens", buildGatewayToken(card));
		return guest;
	};

	const seedBar = async ({ photoCount = 0, ...fields } = {}) => {
		const bar = buildBar(fields);
		bar.photos.push(...(await seedBarPhotos(firestore, bar, photoCount)));
		await seedRecord("bars", bar);
		await updateCatalog(firestore, [bar.id]);
		return bar;
	};

	const seedReservation = async (user, bar, fields) => {
		const reservation = buildReservation(user, bar, fields);
		if (ACTIVE_RESERVATION_STATUSES.includes(reservation.status)) {
			const batch = firestore.batch();
			incrementSeats({ firestore }, batch, {
				barId: bar.id,
				fieldName: "heldSeats",
				slots: listHeldSlots(reservation.startAt),
				delta: reservation.partySize,
			});
			await batch.commit();
		}
		return seedRecord("reservations", reservation);
	};

	/** Writes a reservation, seated unless `reservationFields` says otherwise, and its table session. */
	const seedTableSession = async (user, bar, reservationFields) => {
		const reservation = await seedReservation(user, bar, {
			status: ReservationStatus.SEATED,
			...reservationFields,
		});
		return seedRecord("tableSessions", buildTableSession(reservation));
	};

	return {
		seedRecord,
		seedUser,
		seedGuest,
		seedBar,
		seedReservation,
		seedTableSession,
		seedOwner: (bar, fields) =>
			seedUser({ role: Role.OWNER, barId: bar.id, ...fields }),
		seedStations: () =>
			seedRecord("catalog", {
				id: STATIONS_DOCUMENT_ID,
				json: encodeStations(stations),
			}),
		seedOperator: () => seedUser({ role: Role.OPERATOR }),
		seedMenuItem: (bar, fields) =>
			seedRecord("menuItems", buildMenuItem(bar, fields)),
		seedOrder: (session, menuItems, fields) =>
			seedRecord("orders", buildOrder(session, menuItems, fields)),
		updateRecord: async (path, fields) => {
			await firestore.doc(path).update(fields);
		},
		getRecord: async (path) => toRecord(await firestore.doc(path).get()),
		listRecords: async (collectionName) =>
			toRecords(await firestore.collection(collectionName).get()),
	};
};

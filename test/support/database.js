import { randomUUID } from "node:crypto";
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
	addBar,
	addOrder,
	addRecord,
	addReservation,
} from "../../dev/seed/seedWriter.js";
import {
	encodeStations,
	STATIONS_DOCUMENT_ID,
} from "../../functions/domain/catalog.js";
import { ReservationStatus, Role } from "../../functions/domain/enums.js";
import { toRecord, toRecords } from "../../functions/domain/records.js";
import { updateCatalog } from "../../functions/repositories/catalog.js";

/** Reads and arranges test data with the Admin SDK, past the rules and handlers. */
export const createDatabase = ({ firestore }) => {
	const commitSeed = async (addRecords) => {
		const batch = firestore.batch();
		const record = addRecords({ firestore, batch });
		await batch.commit();
		return record;
	};

	const seedRecord = (collectionName, record) =>
		commitSeed((seed) => addRecord(seed, collectionName, record));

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
		await commitSeed((seed) => addBar(seed, bar));
		await updateCatalog(firestore, [bar.id]);
		return bar;
	};

	const seedReservation = (user, bar, fields) =>
		commitSeed((seed) =>
			addReservation(seed, buildReservation(user, bar, fields)),
		);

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
			commitSeed((seed) =>
				addOrder(seed, buildOrder(session, menuItems, fields)),
			),
		updateRecord: async (path, fields) => {
			await firestore.doc(path).update(fields);
		},
		getRecord: async (path) => toRecord(await firestore.doc(path).get()),
		listRecords: async (collectionName) =>
			toRecords(await firestore.collection(collectionName).get()),
	};
};

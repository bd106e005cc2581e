import {
	decodeStations,
	encodeStations,
	STATIONS_DOCUMENT_ID,
} from "../domain/catalog.js";
import { DomainError, ErrorCode } from "../domain/errors.js";

/** Replaces the `stations` collection and the catalog's copy of it. */
export const replaceStations = async (firestore, stations) => {
	const stationIds = new Set(stations.map(({ id }) => id));
	const batch = firestore.batch();

	for (const ref of await firestore.collection("stations").listDocuments()) {
		if (!stationIds.has(ref.id)) batch.delete(ref);
	}
	for (const { id, ...fields } of stations) {
		batch.set(firestore.doc(`stations/${id}`), fields);
	}
	batch.set(firestore.doc(`catalog/${STATIONS_DOCUMENT_ID}`), {
		json: encodeStations(stations),
	});
	await batch.commit();
};

/** Returns the stations that a bar's nearest one is chosen from. */
export const requireStations = async (firestore) => {
	const snapshot = await firestore.doc(`catalog/${STATIONS_DOCUMENT_ID}`).get();
	if (!snapshot.exists) {
		throw new DomainError(
			ErrorCode.NOT_FOUND,
			`path=${snapshot.ref.path} does not exist; import the stations first`,
			{ reason: "stations" },
		);
	}
	return decodeStations(snapshot.get("json"));
};

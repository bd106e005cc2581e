import { createHash } from "node:crypto";
import { getNaturalKey } from "../domain/bars.js";
import { decodeStations, STATIONS_DOCUMENT_ID } from "../domain/catalog.js";
import { DomainError, ErrorCode } from "../domain/errors.js";

/**
 * A `barKeys` document marks a name and address that a bar has or once had, so
 * an import recognizes the bar even after it was renamed.
 */
export const getBarKeyRef = (firestore, bar) =>
	firestore.doc(
		`barKeys/${createHash("sha256").update(getNaturalKey(bar)).digest("hex")}`,
	);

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

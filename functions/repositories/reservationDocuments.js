import { compact } from "es-toolkit";
import { FieldValue } from "firebase-admin/firestore";
import { ACTIVE_RESERVATION_STATUSES } from "../domain/enums.js";
import { toRecord } from "../domain/records.js";
import { getSnapshots } from "./records.js";

/**
 * Stores a whole reservation. While its status is active it also has a copy in
 * `activeReservations`, so that tonight's queries never touch the history, and
 * is listed in its guest's `activeReservationIds`, so that a request needs no query.
 */
export const writeReservation = ({ firestore }, writer, { id, ...fields }) => {
	const copyRef = firestore.doc(`activeReservations/${id}`);
	const idsRef = firestore.doc(`activeReservationIds/${fields.userId}`);
	writer.set(firestore.doc(`reservations/${id}`), fields);
	if (ACTIVE_RESERVATION_STATUSES.includes(fields.status)) {
		writer.set(copyRef, fields);
		writer.set(idsRef, { ids: FieldValue.arrayUnion(id) }, { merge: true });
	} else {
		writer.delete(copyRef);
		writer.set(idsRef, { ids: FieldValue.arrayRemove(id) }, { merge: true });
	}
};

/** Resolves to those of `reservationIds` that are still active. */
export const readActiveReservations = async ({ firestore }, reservationIds) => {
	if (reservationIds.length === 0) return [];
	const paths = reservationIds.map((id) => `activeReservations/${id}`);
	return compact(
		(await getSnapshots(firestore, firestore, paths)).map(toRecord),
	);
};

/** Resolves to null once the reservation has ended. */
export const readActiveReservation = async (
	{ firestore },
	transaction,
	reservationId,
) =>
	toRecord(
		await transaction.get(firestore.doc(`activeReservations/${reservationId}`)),
	);

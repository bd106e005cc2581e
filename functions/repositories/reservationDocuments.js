import { ACTIVE_RESERVATION_STATUSES } from "../domain/enums.js";
import { toRecord } from "../domain/records.js";

/**
 * Stores a whole reservation. While its status is active it also has a copy in
 * `activeReservations`, so that tonight's queries never touch the history.
 */
export const writeReservation = ({ firestore }, writer, { id, ...fields }) => {
	const copyRef = firestore.doc(`activeReservations/${id}`);
	writer.set(firestore.doc(`reservations/${id}`), fields);
	if (ACTIVE_RESERVATION_STATUSES.includes(fields.status)) {
		writer.set(copyRef, fields);
	} else {
		writer.delete(copyRef);
	}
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

import { randomUUID } from "node:crypto";
import { ACTIVE_RESERVATION_STATUSES } from "../../functions/domain/enums.js";
import { listHeldSlots } from "../../functions/domain/seats.js";
import { writeBar } from "../../functions/repositories/bars.js";
import { writeOrder } from "../../functions/repositories/orders.js";
import { writeReservation } from "../../functions/repositories/reservationDocuments.js";
import { incrementSeats } from "../../functions/repositories/seatDays.js";

// `seed` is `{ firestore, batch, now }`, which also serves as a repository's context.

/** Adds a record to the seed's batch and returns it, with a new id if it had none. */
export const addRecord = (
	{ firestore, batch },
	collectionName,
	{ id = randomUUID(), ...fields },
) => {
	batch.set(firestore.doc(`${collectionName}/${id}`), fields);
	return { id, ...fields };
};

/** Adds a reservation with the seats that it holds. */
export const addReservation = (seed, reservation) => {
	const { barId, status, startAt, partySize } = reservation;
	if (ACTIVE_RESERVATION_STATUSES.includes(status)) {
		incrementSeats(seed, seed.batch, {
			barId,
			fieldName: "heldSeats",
			slots: listHeldSlots(startAt),
			delta: partySize,
		});
	}
	writeReservation(seed, seed.batch, reservation);
	return reservation;
};

export const addOrder = (seed, order) => {
	writeOrder(seed, seed.batch, order);
	return order;
};

export const addBar = (seed, bar) => {
	writeBar(seed, seed.batch, bar);
	return bar;
};

import { number, object } from "yup";
import { requireGuest } from "./access.js";
import { defineCallable } from "./defineFunction.js";
import { BarStatus, Mood, NotificationType } from "./domain/enums.js";
import { toRecord, toRecords } from "./domain/records.js";
import {
	assertRequestAllowed,
	createReservationFields,
} from "./domain/reservationRequest.js";
import { getOverdueTransition } from "./domain/reservationTransitions.js";
import { createEnumSchema, epochMsSchema, idSchema } from "./domain/schemas.js";
import { listHeldSlots, PARTY_SIZES } from "./domain/seats.js";
import {
	addBarNotification,
	toReservationParams,
} from "./repositories/notifications.js";
import {
	requireUnchanged,
	retryOnConflict,
} from "./repositories/optimisticLock.js";
import { getSnapshots, requireRecord } from "./repositories/records.js";
import {
	enforceDeadline,
	queryActiveReservations,
} from "./repositories/reservations.js";
import {
	incrementSeats,
	listSeatDayPaths,
	toSeatDays,
} from "./repositories/seatDays.js";

const commitRequest = async (context) => {
	const { firestore, user, payload, now } = context;
	const { reservationId, barId, partySize, moodPreference } = payload;
	const startAt = new Date(payload.startAtMs);

	const [reservationSnapshot, userSnapshot, barSnapshot, ...seatDaySnapshots] =
		await getSnapshots(firestore, firestore, [
			`reservations/${reservationId}`,
			`users/${user.id}`,
			`bars/${barId}`,
			...listSeatDayPaths(barId, [startAt]),
		]);
	if (reservationSnapshot.exists) {
		requireRecord(reservationSnapshot, { userId: user.id });
		return;
	}

	// Read after the user document: a request that this query misses has changed
	// that document since, and fails the batch below.
	const activeReservations = toRecords(
		await queryActiveReservations(firestore, user.id).get(),
	);
	if (activeReservations.some(({ id }) => id === reservationId)) return;

	const overdueReservation = activeReservations.find((reservation) =>
		getOverdueTransition(reservation, now),
	);
	if (overdueReservation) {
		await enforceDeadline(context, overdueReservation.id);
		return commitRequest(context);
	}

	const request = {
		user: toRecord(userSnapshot),
		bar: requireRecord(barSnapshot, { status: BarStatus.PUBLISHED }),
		startAt,
		partySize,
		moodPreference,
		now,
	};
	assertRequestAllowed({
		...request,
		activeReservations,
		seatDays: toSeatDays(seatDaySnapshots),
	});

	const batch = firestore.batch();
	for (const snapshot of [userSnapshot, ...seatDaySnapshots])
		requireUnchanged(batch, snapshot);
	incrementSeats(context, batch, {
		barId,
		fieldName: "heldSeats",
		slots: listHeldSlots(startAt),
		delta: partySize,
	});
	const fields = createReservationFields(request);
	batch.create(reservationSnapshot.ref, fields);
	addBarNotification(context, batch, {
		barId,
		type: NotificationType.RESERVATION_REQUESTED,
		params: toReservationParams({ id: reservationId, ...fields }),
	});
	await batch.commit();
};

export const requestReservation = defineCallable({
	authorize: requireGuest,
	schema: object({
		reservationId: idSchema,
		barId: idSchema,
		startAtMs: epochMsSchema,
		partySize: number().required().oneOf(PARTY_SIZES),
		moodPreference: createEnumSchema(Mood).nullable().default(null),
	}),
	handler: async (context) => {
		await retryOnConflict(() => commitRequest(context));
		return { reservationId: context.payload.reservationId };
	},
});

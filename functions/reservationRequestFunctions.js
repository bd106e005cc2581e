import { requireGuest } from "./access.js";
import { defineCallable } from "./defineFunction.js";
import { BarStatus, Mood, NotificationType } from "./domain/enums.js";
import { toRecord, toRecords } from "./domain/records.js";
import {
	assertRequestAllowed,
	createReservationFields,
	slotRequestSchema,
} from "./domain/reservationRequest.js";
import { getOverdueTransition } from "./domain/reservationTransitions.js";
import { createEnumSchema, idSchema } from "./domain/schemas.js";
import { listHeldSlots } from "./domain/seats.js";
import {
	addBarNotification,
	toReservationParams,
} from "./repositories/notifications.js";
import {
	addPrecondition,
	retryOnConflict,
} from "./repositories/optimisticLock.js";
import { getSnapshots, requireRecord } from "./repositories/records.js";
import { writeReservation } from "./repositories/reservationDocuments.js";
import {
	enforceDeadline,
	queryActiveReservations,
} from "./repositories/reservations.js";
import {
	incrementSeats,
	listSeatDayPaths,
	toSeatDays,
} from "./repositories/seatDays.js";

const storeRequest = (context, request, unchangedSnapshots) => {
	const { firestore, payload } = context;
	const { reservationId, barId } = payload;
	const reservation = {
		id: reservationId,
		...createReservationFields(request),
	};

	const batch = firestore.batch();
	for (const snapshot of unchangedSnapshots) addPrecondition(batch, snapshot);
	writeReservation(context, batch, reservation);
	incrementSeats(context, batch, {
		barId,
		fieldName: "heldSeats",
		slots: listHeldSlots(request.startAt),
		delta: request.partySize,
	});
	addBarNotification(context, batch, {
		barId,
		type: NotificationType.RESERVATION_REQUESTED,
		params: toReservationParams(reservation),
	});
	return batch.commit();
};

/**
 * `userSnapshot` must predate the reads here: a request of the same guest that
 * they miss has then changed the user document, and fails the batch.
 */
const attemptRequest = async (context, userSnapshot) => {
	const { firestore, user, payload, now } = context;
	const { reservationId, barId, partySize, moodPreference } = payload;
	const startAt = new Date(payload.startAtMs);

	const [snapshots, activeReservations] = await Promise.all([
		getSnapshots(firestore, firestore, [
			`reservations/${reservationId}`,
			`bars/${barId}`,
			...listSeatDayPaths(barId, [startAt]),
		]),
		queryActiveReservations(firestore, user.id).get().then(toRecords),
	]);
	const [reservationSnapshot, barSnapshot, ...seatDaySnapshots] = snapshots;
	// A repeated swipe can show in either read first.
	if (activeReservations.some(({ id }) => id === reservationId)) return;
	if (reservationSnapshot.exists) {
		requireRecord(reservationSnapshot, { userId: user.id });
		return;
	}

	const overdueReservation = activeReservations.find((reservation) =>
		getOverdueTransition(reservation, now),
	);
	if (overdueReservation) {
		await enforceDeadline(context, overdueReservation.id);
		return attemptRequest(context, await userSnapshot.ref.get());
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
	await storeRequest(context, request, [
		userSnapshot,
		reservationSnapshot,
		...seatDaySnapshots,
	]);
};

export const requestReservation = defineCallable({
	authorize: requireGuest,
	schema: slotRequestSchema.shape({
		reservationId: idSchema,
		moodPreference: createEnumSchema(Mood).nullable().default(null),
	}),
	handler: async (context) => {
		const { userSnapshot, payload } = context;
		await retryOnConflict(async ({ isRetry }) =>
			attemptRequest(
				context,
				isRetry ? await userSnapshot.ref.get() : userSnapshot,
			),
		);
		return { reservationId: payload.reservationId };
	},
});

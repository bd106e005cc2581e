import { requireSignIn } from "./access.js";
import { defineCallable } from "./defineFunction.js";
import { BarStatus, Mood, NotificationType } from "./domain/enums.js";
import { toRecord } from "./domain/records.js";
import {
	assertRequestAllowed,
	createReservationFields,
	slotRequestSchema,
} from "./domain/reservationRequest.js";
import { getOverdueTransition } from "./domain/reservationTransitions.js";
import { createEnumSchema, idSchema } from "./domain/schemas.js";
import { listHeldSlots } from "./domain/seats.js";
import { assertActiveUser } from "./domain/users.js";
import {
	addBarNotification,
	toReservationParams,
} from "./repositories/notifications.js";
import {
	addPrecondition,
	retryOnConflict,
} from "./repositories/optimisticLock.js";
import { getSnapshots, requireRecord } from "./repositories/records.js";
import {
	readActiveReservations,
	writeReservation,
} from "./repositories/reservationDocuments.js";
import { enforceDeadline } from "./repositories/reservations.js";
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

// Every request writes its guest's user document, so a request that these reads
// miss makes the batch fail.
const attemptRequest = async (context) => {
	const { firestore, auth, payload, now } = context;
	const { reservationId, barId, partySize, moodPreference } = payload;
	const startAt = new Date(payload.startAtMs);

	const [
		userSnapshot,
		activeIdsSnapshot,
		reservationSnapshot,
		barSnapshot,
		...seatDaySnapshots
	] = await getSnapshots(firestore, firestore, [
		`users/${auth.uid}`,
		`activeReservationIds/${auth.uid}`,
		`reservations/${reservationId}`,
		`bars/${barId}`,
		...listSeatDayPaths(barId, [startAt]),
	]);
	const user = toRecord(userSnapshot);
	assertActiveUser(user);
	if (reservationSnapshot.exists) {
		requireRecord(reservationSnapshot, { userId: user.id });
		return;
	}

	const activeReservations = await readActiveReservations(
		context,
		activeIdsSnapshot.get("ids") ?? [],
	);
	const overdueReservation = activeReservations.find((reservation) =>
		getOverdueTransition(reservation, now),
	);
	if (overdueReservation) {
		await enforceDeadline(context, overdueReservation.id);
		return attemptRequest(context);
	}

	const request = {
		user,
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
	// attemptRequest checks the account, from the same read as everything else.
	authorize: requireSignIn,
	schema: slotRequestSchema.shape({
		reservationId: idSchema,
		moodPreference: createEnumSchema(Mood).nullable().default(null),
	}),
	handler: async (context) => {
		await retryOnConflict(() => attemptRequest(context));
		return { reservationId: context.payload.reservationId };
	},
});

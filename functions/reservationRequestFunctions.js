import { requireSignIn } from "./access.js";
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
 * Reads all that a request depends on in one round trip. Every request writes
 * its guest's user document, so one that these reads miss fails the batch.
 */
const readRequestState = async (context, startAt) => {
	const { firestore, auth, payload } = context;
	const [snapshots, activeSnapshot] = await Promise.all([
		getSnapshots(firestore, firestore, [
			`users/${auth.uid}`,
			`reservations/${payload.reservationId}`,
			`bars/${payload.barId}`,
			...listSeatDayPaths(payload.barId, [startAt]),
		]),
		queryActiveReservations(firestore, auth.uid).get(),
	]);
	const [userSnapshot] = snapshots;
	const isQueryOutdated =
		userSnapshot.exists && userSnapshot.updateTime > activeSnapshot.readTime;
	if (isQueryOutdated) return readRequestState(context, startAt);

	return { snapshots, activeReservations: toRecords(activeSnapshot) };
};

const attemptRequest = async (context) => {
	const { payload, now } = context;
	const { reservationId, partySize, moodPreference } = payload;
	const startAt = new Date(payload.startAtMs);

	const { snapshots, activeReservations } = await readRequestState(
		context,
		startAt,
	);
	const [userSnapshot, reservationSnapshot, barSnapshot, ...seatDaySnapshots] =
		snapshots;
	const user = toRecord(userSnapshot);
	assertActiveUser(user);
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

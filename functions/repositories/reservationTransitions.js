import {
	FINAL_RESERVATION_STATUSES,
	NotificationType,
} from "../domain/enums.js";
import { toRecord } from "../domain/records.js";
import {
	assertLegalTransition,
	Transition,
} from "../domain/reservationTransitions.js";
import { listHeldSlots } from "../domain/seats.js";
import { addNoShow, getSuspensionStep } from "../domain/suspension.js";
import { incrementDailyNoShows } from "./dailySales.js";
import {
	addBarNotification,
	addUserNotification,
	toReservationParams,
} from "./notifications.js";
import { writeReservation } from "./reservationDocuments.js";
import { incrementSeats } from "./seatDays.js";

const applyNoShowPenalty = async (context, transaction, reservation) => {
	const userRef = context.firestore.doc(`users/${reservation.userId}`);
	const user = toRecord(await transaction.get(userRef));
	const penalty = addNoShow(user, reservation.id, context.now);

	transaction.update(userRef, penalty);
	incrementDailyNoShows(context, transaction, reservation, 1);
	if (getSuspensionStep(penalty.noShowCount)) {
		const untilMs = penalty.suspendedIndefinitely
			? null
			: penalty.suspendedUntil.getTime();
		addUserNotification(context, transaction, {
			userId: user.id,
			type: NotificationType.SUSPENDED,
			params: { noShowCount: penalty.noShowCount, untilMs },
		});
	}
};

const addTransitionNotification = (
	context,
	transaction,
	reservation,
	{ guestNotification, barNotification },
) => {
	const { userId, barId } = reservation;
	const params = toReservationParams(reservation);
	if (guestNotification)
		addUserNotification(context, transaction, {
			userId,
			type: guestNotification,
			params,
		});
	if (barNotification)
		addBarNotification(context, transaction, {
			barId,
			type: barNotification,
			params,
		});
};

/**
 * The only writer of a reservation's status: applies `transition` with its seat
 * release, penalty and notification, and returns the updated reservation.
 */
export const applyTransition = async (
	context,
	transaction,
	{ reservation, transition, fields },
) => {
	const { firestore, now } = context;
	assertLegalTransition(reservation, transition);

	// The penalty comes first because it reads, and reads must precede writes.
	if (transition === Transition.MARK_NO_SHOW)
		await applyNoShowPenalty(context, transaction, reservation);
	if (transition === Transition.COMPLETE)
		transaction.update(firestore.doc(`tableSessions/${reservation.id}`), {
			closedAt: now,
		});
	if (FINAL_RESERVATION_STATUSES.includes(transition.to)) {
		incrementSeats(context, transaction, {
			barId: reservation.barId,
			fieldName: "heldSeats",
			slots: listHeldSlots(reservation.startAt),
			delta: -reservation.partySize,
		});
	}
	addTransitionNotification(context, transaction, reservation, transition);

	const updatedReservation = {
		...reservation,
		status: transition.to,
		[transition.timestampField]: now,
		remindAt: null,
		...fields,
	};
	writeReservation(context, transaction, updatedReservation);
	return updatedReservation;
};

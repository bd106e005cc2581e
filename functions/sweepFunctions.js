import { defineSweep } from "./defineFunction.js";
import { canCancelFreely, NO_SHOW_MINUTES } from "./domain/deadlines.js";
import { NotificationType, VISIT_STATUSES } from "./domain/enums.js";
import { Transition } from "./domain/reservationTransitions.js";
import { addMinutes } from "./domain/seoulTime.js";
import {
	addUserNotification,
	toReservationParams,
} from "./repositories/notifications.js";
import {
	readActiveReservation,
	writeReservation,
} from "./repositories/reservationDocuments.js";
import { enforceDeadline } from "./repositories/reservations.js";
import { sweepQuery } from "./repositories/sweep.js";

const enforceDeadlines = (context, { statuses, timeField, cutoff }) =>
	sweepQuery(
		context.firestore
			.collection("activeReservations")
			.where("status", "in", statuses)
			.where(timeField, "<=", cutoff)
			.orderBy(timeField),
		({ id }) => enforceDeadline(context, id),
	);

export const expireReservationRequests = defineSweep({
	handler: (context) =>
		enforceDeadlines(context, {
			statuses: Transition.EXPIRE.from,
			timeField: "confirmDeadlineAt",
			cutoff: context.now,
		}),
});

export const markNoShows = defineSweep({
	handler: (context) =>
		enforceDeadlines(context, {
			statuses: Transition.MARK_NO_SHOW.from,
			timeField: "startAt",
			cutoff: addMinutes(context.now, -NO_SHOW_MINUTES),
		}),
});

export const closeOverdueTableSessions = defineSweep({
	handler: (context) =>
		enforceDeadlines(context, {
			statuses: VISIT_STATUSES,
			timeField: "closeDeadlineAt",
			cutoff: context.now,
		}),
});

const sendReminder = (context, reservationId) =>
	context.firestore.runTransaction(async (transaction) => {
		const reservation = await readActiveReservation(
			context,
			transaction,
			reservationId,
		);
		if (!reservation?.remindAt) return;

		writeReservation(context, transaction, { ...reservation, remindAt: null });
		if (!canCancelFreely(reservation, context.now)) return;
		addUserNotification(context, transaction, {
			userId: reservation.userId,
			type: NotificationType.FREE_CANCELLATION_ENDING,
			params: toReservationParams(reservation),
		});
	});

export const sendCancellationReminders = defineSweep({
	handler: (context) =>
		sweepQuery(
			context.firestore
				.collection("activeReservations")
				.where("remindAt", "<=", context.now)
				.orderBy("remindAt"),
			({ id }) => sendReminder(context, id),
		),
});

import { boolean, number, object, string } from "yup";
import { requireGuest, requireOwner } from "./access.js";
import { defineCallable } from "./defineFunction.js";
import {
	findCheckInPositionError,
	findCheckInTimeError,
} from "./domain/checkIn.js";
import {
	canCancelFreely,
	getCloseDeadline,
	getReminderTime,
} from "./domain/deadlines.js";
import { CancelReason, OWNER_CANCEL_REASONS } from "./domain/enums.js";
import { DomainError, ErrorCode } from "./domain/errors.js";
import {
	isAwaitingCancellationAnswer,
	Transition,
} from "./domain/reservationTransitions.js";
import { idSchema } from "./domain/schemas.js";
import {
	changeReservation,
	getReservedBar,
} from "./repositories/reservations.js";

const schema = object({ reservationId: idSchema });

const positionSchema = object({
	lat: number().required().min(-90).max(90),
	lng: number().required().min(-180).max(180),
	accuracyMeters: number().nullable().default(null),
	ageMs: number().required(),
	isMocked: boolean().default(false),
});

const runGuestTransition = (context, transition, prepareFields) =>
	changeReservation(context, {
		ownership: { userId: context.user.id },
		transition,
		prepareFields,
	});

const runOwnerTransition = (context, transition, prepareFields) =>
	changeReservation(context, {
		ownership: { barId: context.user.barId },
		transition,
		prepareFields,
	});

export const confirmReservation = defineCallable({
	authorize: requireOwner,
	schema,
	handler: (context) =>
		runOwnerTransition(context, Transition.CONFIRM, ({ startAt }) => ({
			remindAt: getReminderTime(startAt, context.now),
		})),
});

export const rejectReservation = defineCallable({
	authorize: requireOwner,
	schema,
	handler: (context) => runOwnerTransition(context, Transition.REJECT),
});

export const cancelReservation = defineCallable({
	authorize: requireGuest,
	schema,
	handler: (context) =>
		runGuestTransition(context, Transition.CANCEL_BY_GUEST, (reservation) => {
			if (!canCancelFreely(reservation, context.now)) {
				throw new DomainError(
					ErrorCode.FREE_CANCELLATION_ENDED,
					`reservationId=${reservation.id} is past its free cancellation deadline`,
				);
			}
			return { cancelReason: CancelReason.GUEST_CANCELLED };
		}),
});

export const requestCancellation = defineCallable({
	authorize: requireGuest,
	schema,
	handler: (context) =>
		runGuestTransition(
			context,
			Transition.REQUEST_CANCELLATION,
			(reservation) => {
				if (canCancelFreely(reservation, context.now)) {
					throw new DomainError(
						ErrorCode.FREE_CANCELLATION_OPEN,
						`reservationId=${reservation.id} can still be cancelled directly`,
					);
				}
			},
		),
});

const assertAwaitingAnswer = (reservation) => {
	if (!isAwaitingCancellationAnswer(reservation)) {
		throw new DomainError(
			ErrorCode.ILLEGAL_TRANSITION,
			`the cancellation request of reservationId=${reservation.id} was already rejected`,
		);
	}
};

export const acceptCancellation = defineCallable({
	authorize: requireOwner,
	schema,
	handler: (context) =>
		runOwnerTransition(
			context,
			Transition.ACCEPT_CANCELLATION,
			(reservation) => {
				assertAwaitingAnswer(reservation);
				return { cancelReason: CancelReason.REQUEST_ACCEPTED };
			},
		),
});

export const rejectCancellation = defineCallable({
	authorize: requireOwner,
	schema,
	handler: (context) =>
		runOwnerTransition(
			context,
			Transition.REJECT_CANCELLATION,
			assertAwaitingAnswer,
		),
});

export const cancelReservationAsOwner = defineCallable({
	authorize: requireOwner,
	schema: schema.shape({
		reason: string().required().oneOf(OWNER_CANCEL_REASONS),
	}),
	handler: (context) =>
		runOwnerTransition(context, Transition.CANCEL_BY_BAR, () => ({
			cancelReason: context.payload.reason,
		})),
});

// Staff, who see the guest, send no position. The position is never stored.
const prepareCheckIn = async ({ firestore, payload, now }, reservation) => {
	const bar = await getReservedBar(firestore, reservation);
	const error =
		findCheckInTimeError(reservation.startAt, now) ??
		(payload.position && findCheckInPositionError(bar, payload.position));
	if (error) throw error;
	// The hours may have changed since the request.
	return { closeDeadlineAt: getCloseDeadline(bar, reservation.startAt) };
};

export const checkInReservation = defineCallable({
	authorize: requireGuest,
	schema: schema.shape({ position: positionSchema.required() }),
	handler: (context) =>
		runGuestTransition(context, Transition.CHECK_IN, (reservation) =>
			prepareCheckIn(context, reservation),
		),
});

export const checkInGuestAsOwner = defineCallable({
	authorize: requireOwner,
	schema,
	handler: (context) =>
		runOwnerTransition(context, Transition.CHECK_IN_BY_STAFF, (reservation) =>
			prepareCheckIn(context, reservation),
		),
});

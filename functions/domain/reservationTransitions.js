import { getNoShowDeadline } from "./deadlines.js";
import { NotificationType, ReservationStatus } from "./enums.js";
import { DomainError, ErrorCode } from "./errors.js";

const {
	REQUESTED,
	CONFIRMED,
	REJECTED,
	EXPIRED,
	CANCELLED,
	CANCEL_REQUESTED,
	CHECKED_IN,
	SEATED,
	COMPLETED,
	NO_SHOW,
} = ReservationStatus;

/** Every legal change of a reservation, with who is told of it. */
export const Transition = {
	CONFIRM: {
		from: [REQUESTED],
		to: CONFIRMED,
		timestampField: "confirmedAt",
		guestNotification: NotificationType.RESERVATION_CONFIRMED,
	},
	REJECT: {
		from: [REQUESTED],
		to: REJECTED,
		timestampField: "endedAt",
		guestNotification: NotificationType.RESERVATION_REJECTED,
	},
	EXPIRE: {
		from: [REQUESTED],
		to: EXPIRED,
		timestampField: "endedAt",
		guestNotification: NotificationType.RESERVATION_EXPIRED,
	},
	CANCEL_BY_GUEST: {
		from: [REQUESTED, CONFIRMED],
		to: CANCELLED,
		timestampField: "endedAt",
		barNotification: NotificationType.RESERVATION_CANCELLED_BY_GUEST,
	},
	CANCEL_BY_BAR: {
		from: [CONFIRMED, CANCEL_REQUESTED, CHECKED_IN],
		to: CANCELLED,
		timestampField: "endedAt",
		guestNotification: NotificationType.RESERVATION_CANCELLED_BY_BAR,
	},
	REQUEST_CANCELLATION: {
		from: [CONFIRMED],
		to: CANCEL_REQUESTED,
		timestampField: "cancelRequestedAt",
		barNotification: NotificationType.CANCELLATION_REQUESTED,
	},
	ACCEPT_CANCELLATION: {
		from: [CANCEL_REQUESTED],
		to: CANCELLED,
		timestampField: "endedAt",
		guestNotification: NotificationType.CANCELLATION_ACCEPTED,
	},
	REJECT_CANCELLATION: {
		from: [CANCEL_REQUESTED],
		to: CANCEL_REQUESTED,
		timestampField: "cancelRejectedAt",
		guestNotification: NotificationType.CANCELLATION_REJECTED,
	},
	CHECK_IN: {
		from: [CONFIRMED, CANCEL_REQUESTED],
		to: CHECKED_IN,
		timestampField: "checkedInAt",
		barNotification: NotificationType.GUEST_CHECKED_IN,
	},
	CHECK_IN_BY_STAFF: {
		from: [CONFIRMED, CANCEL_REQUESTED],
		to: CHECKED_IN,
		timestampField: "checkedInAt",
	},
	SEAT: { from: [CHECKED_IN], to: SEATED, timestampField: "seatedAt" },
	COMPLETE: { from: [SEATED], to: COMPLETED, timestampField: "endedAt" },
	MARK_NO_SHOW: {
		from: [CONFIRMED, CANCEL_REQUESTED],
		to: NO_SHOW,
		timestampField: "endedAt",
		guestNotification: NotificationType.NO_SHOW,
	},
};

export const canApplyTransition = (reservation, transition) =>
	transition.from.includes(reservation.status);

export const assertLegalTransition = (reservation, transition) => {
	if (canApplyTransition(reservation, transition)) return;

	const message = `reservationId=${reservation.id} cannot go from status=${reservation.status} to status=${transition.to}`;
	if (reservation.status === EXPIRED)
		throw new DomainError(ErrorCode.REQUEST_EXPIRED, message);
	if (reservation.status === NO_SHOW && transition.to === CHECKED_IN)
		throw new DomainError(ErrorCode.CHECK_IN_TOO_LATE, message);
	throw new DomainError(ErrorCode.ILLEGAL_TRANSITION, message);
};

/** Returns the transition that a passed deadline calls for, or null. */
export const getOverdueTransition = (reservation, now) => {
	switch (reservation.status) {
		case REQUESTED:
			return now >= reservation.confirmDeadlineAt ? Transition.EXPIRE : null;
		case CONFIRMED:
		case CANCEL_REQUESTED:
			return now >= getNoShowDeadline(reservation.startAt)
				? Transition.MARK_NO_SHOW
				: null;
		case CHECKED_IN:
			return now >= reservation.closeDeadlineAt
				? Transition.CANCEL_BY_BAR
				: null;
		case SEATED:
			return now >= reservation.closeDeadlineAt ? Transition.COMPLETE : null;
		default:
			return null;
	}
};

export const isAwaitingCancellationAnswer = (reservation) =>
	reservation.status === CANCEL_REQUESTED &&
	reservation.cancelRejectedAt === null;

import { ReservationStatus } from "@hanjari/functions/domain/enums";
import { getOverdueTransition } from "@hanjari/functions/domain/reservationTransitions";

/** What a guest is shown: a status, or a case that the status alone would misreport. */
export const ReservationPhase = {
	...ReservationStatus,
	CANCEL_REJECTED: "cancelRejected",
	NO_SHOW_VOIDED: "noShowVoided",
	/** A deadline has passed, and the server has not recorded the outcome yet. */
	OVERDUE: "overdue",
};

export const PHASE_APPEARANCES = {
	[ReservationPhase.REQUESTED]: { tone: "warning", icon: "hourglass-outline" },
	[ReservationPhase.CONFIRMED]: { tone: "success", icon: "checkmark-circle" },
	[ReservationPhase.CANCEL_REQUESTED]: {
		tone: "warning",
		icon: "hourglass-outline",
	},
	[ReservationPhase.CANCEL_REJECTED]: { tone: "error", icon: "alert-circle" },
	[ReservationPhase.CHECKED_IN]: { tone: "success", icon: "id-card" },
	[ReservationPhase.SEATED]: { tone: "success", icon: "wine" },
	[ReservationPhase.COMPLETED]: { tone: "primary", icon: "checkmark-circle" },
	[ReservationPhase.REJECTED]: { tone: "neutral", icon: "information-circle" },
	[ReservationPhase.EXPIRED]: { tone: "neutral", icon: "time" },
	[ReservationPhase.CANCELLED]: { tone: "neutral", icon: "information-circle" },
	[ReservationPhase.NO_SHOW]: { tone: "error", icon: "alert-circle" },
	[ReservationPhase.NO_SHOW_VOIDED]: {
		tone: "neutral",
		icon: "checkmark-circle",
	},
	[ReservationPhase.OVERDUE]: { tone: "neutral", icon: "sync" },
};

export const getReservationPhase = (reservation, now) => {
	const { status, cancelRejectedAt, noShowVoidedAt } = reservation;
	if (getOverdueTransition(reservation, now)) return ReservationPhase.OVERDUE;
	if (noShowVoidedAt) return ReservationPhase.NO_SHOW_VOIDED;
	if (status === ReservationStatus.CANCEL_REQUESTED && cancelRejectedAt)
		return ReservationPhase.CANCEL_REJECTED;
	return status;
};

export const isAwaitingCheckIn = (phase) =>
	[
		ReservationPhase.CONFIRMED,
		ReservationPhase.CANCEL_REQUESTED,
		ReservationPhase.CANCEL_REJECTED,
	].includes(phase);

export const isActivePhase = (phase) =>
	isAwaitingCheckIn(phase) ||
	[
		ReservationPhase.REQUESTED,
		ReservationPhase.CHECKED_IN,
		ReservationPhase.SEATED,
	].includes(phase);

export const omitOverdueReservations = (reservations, now) =>
	reservations.filter((reservation) => !getOverdueTransition(reservation, now));

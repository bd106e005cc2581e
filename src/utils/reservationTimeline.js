import {
	FINAL_RESERVATION_STATUSES,
	ReservationStatus,
} from "@hanjari/functions/domain/enums";
import { ReservationPhase } from "./reservationPhase";

export const StepState = {
	DONE: "done",
	CURRENT: "current",
	UPCOMING: "upcoming",
	ABORTED: "aborted",
};

const EVENTS = [
	{ phase: ReservationPhase.REQUESTED, fieldName: "requestedAt" },
	{ phase: ReservationPhase.CONFIRMED, fieldName: "confirmedAt" },
	{ phase: ReservationPhase.CANCEL_REQUESTED, fieldName: "cancelRequestedAt" },
	{ phase: ReservationPhase.CANCEL_REJECTED, fieldName: "cancelRejectedAt" },
	{ phase: ReservationPhase.CHECKED_IN, fieldName: "checkedInAt" },
	{ phase: ReservationPhase.SEATED, fieldName: "seatedAt" },
];

const EXPECTED_PHASES = [
	ReservationPhase.CONFIRMED,
	ReservationPhase.CHECKED_IN,
	ReservationPhase.SEATED,
	ReservationPhase.COMPLETED,
];

/** Returns `{ phase, state, occurredAt }` for each past step, then for each one ahead. */
export const listTimelineSteps = (reservation, currentPhase) => {
	const { status, endedAt } = reservation;
	const doneSteps = EVENTS.map(({ phase, fieldName }) => ({
		phase,
		state: StepState.DONE,
		occurredAt: reservation[fieldName],
	})).filter(({ occurredAt }) => occurredAt);

	if (FINAL_RESERVATION_STATUSES.includes(status)) {
		const state =
			status === ReservationStatus.COMPLETED
				? StepState.DONE
				: StepState.ABORTED;
		return [...doneSteps, { phase: status, state, occurredAt: endedAt }];
	}
	if (currentPhase === ReservationPhase.OVERDUE) return doneSteps;

	const remainingSteps = EXPECTED_PHASES.filter(
		(phase) => !doneSteps.some((step) => step.phase === phase),
	).map((phase, index) => ({
		phase,
		state: index === 0 ? StepState.CURRENT : StepState.UPCOMING,
		occurredAt: null,
	}));
	return [...doneSteps, ...remainingSteps];
};

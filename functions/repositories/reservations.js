import { BarStatus, CancelReason } from "../domain/enums.js";
import { findOpeningPeriod } from "../domain/openingHours.js";
import {
	assertLegalTransition,
	getOverdueTransition,
	Transition,
} from "../domain/reservationTransitions.js";
import { requireRecord } from "./records.js";
import { readActiveReservation } from "./reservationDocuments.js";
import { applyTransition } from "./reservationTransitions.js";

export const queryActiveReservations = (firestore, userId) =>
	firestore.collection("activeReservations").where("userId", "==", userId);

export const getReservedBar = async (firestore, reservation) =>
	requireRecord(await firestore.doc(`bars/${reservation.barId}`).get());

const isBarOpenFor = async (firestore, reservation) => {
	const bar = await getReservedBar(firestore, reservation);
	return (
		bar.status === BarStatus.PUBLISHED &&
		findOpeningPeriod(bar, reservation.startAt) !== null
	);
};

const getOverdueChange = async ({ firestore, now }, reservation) => {
	const transition = getOverdueTransition(reservation, now);
	if (transition === Transition.CANCEL_BY_BAR) {
		return { transition, fields: { cancelReason: CancelReason.NEVER_SEATED } };
	}
	// A bar's own closure never causes a no-show.
	if (
		transition === Transition.MARK_NO_SHOW &&
		!(await isBarOpenFor(firestore, reservation))
	) {
		return {
			transition: Transition.CANCEL_BY_BAR,
			fields: { cancelReason: CancelReason.BAR_CLOSED },
		};
	}
	return transition && { transition };
};

/** Ends the reservation if one of its deadlines has passed. */
export const enforceDeadline = (context, reservationId) =>
	context.firestore.runTransaction(async (transaction) => {
		const reservation = await readActiveReservation(
			context,
			transaction,
			reservationId,
		);
		const change =
			reservation && (await getOverdueChange(context, reservation));
		if (change)
			await applyTransition(context, transaction, { reservation, ...change });
	});

/**
 * Applies a caller's `transition` to `payload.reservationId`. `prepareFields`
 * receives the reservation and the transaction; it may throw a refusal or
 * return more fields to write. A passed deadline takes effect first, whether or
 * not a sweep has run, and the caller is then refused.
 */
export const changeReservation = async (
	context,
	{ ownership, transition, prepareFields },
) => {
	const { firestore, payload } = context;
	const reservationRef = firestore.doc(`reservations/${payload.reservationId}`);

	const result = await firestore.runTransaction(async (transaction) => {
		const reservation = requireRecord(
			await transaction.get(reservationRef),
			ownership,
		);
		const overdueChange = await getOverdueChange(context, reservation);
		if (overdueChange)
			return applyTransition(context, transaction, {
				reservation,
				...overdueChange,
			});

		assertLegalTransition(reservation, transition);
		const fields = await prepareFields?.(reservation, transaction);
		return applyTransition(context, transaction, {
			reservation,
			transition,
			fields,
		});
	});

	// Thrown after the commit, so that the refusal does not undo the deadline.
	if (result.status !== transition.to)
		assertLegalTransition(result, transition);
	return { status: result.status };
};

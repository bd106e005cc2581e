import { partition, sortBy, sumBy } from "es-toolkit";
import { getNoShowDeadline } from "./deadlines.js";
import { OrderStatus, ReservationStatus, ServiceCallKind } from "./enums.js";
import { isAwaitingCancellationAnswer } from "./reservationTransitions.js";

// `reservations` are one bar's active reservations, soonest first.

const { REQUESTED, CONFIRMED, CANCEL_REQUESTED, CHECKED_IN, SEATED } =
	ReservationStatus;

const filterByStatus = (reservations, statuses) =>
	reservations.filter(({ status }) => statuses.includes(status));

/** Returns when a request expires, or when a cancellation request becomes a no-show. */
export const getAnswerDeadline = ({ status, confirmDeadlineAt, startAt }) =>
	status === REQUESTED ? confirmDeadlineAt : getNoShowDeadline(startAt);

/** Returns the requests and cancellation requests to answer, nearest deadline first. */
export const listUnansweredRequests = (reservations) =>
	sortBy(
		reservations.filter(
			(reservation) =>
				reservation.status === REQUESTED ||
				isAwaitingCancellationAnswer(reservation),
		),
		[getAnswerDeadline],
	);

export const listCheckedInReservations = (reservations) =>
	filterByStatus(reservations, [CHECKED_IN]);

export const listSeatedReservations = (reservations) =>
	sortBy(filterByStatus(reservations, [SEATED]), ["seatedAt"]);

/**
 * Returns `{ today, seated, upcoming }`. Guests who wait for an ID check lead
 * `today`. A guest who asked to cancel is listed too, and can still check in.
 */
export const groupArrivals = (reservations, businessDate) => {
	const [expected, upcoming] = partition(
		filterByStatus(reservations, [CONFIRMED, CANCEL_REQUESTED]),
		(reservation) => reservation.businessDate <= businessDate,
	);
	return {
		today: [...listCheckedInReservations(reservations), ...expected],
		seated: listSeatedReservations(reservations),
		upcoming,
	};
};

export const isRefundable = ({ status, refundRequestedAt }) =>
	status === OrderStatus.PAID && refundRequestedAt === null;

/** An order whose refund has started is not served. */
export const isAwaitingService = (order) =>
	isRefundable(order) && order.servedAt === null;

export const isHelpCall = ({ kind }) => kind === ServiceCallKind.HELP;

/** Moves the calls for help to the front, and otherwise keeps the order. */
export const prioritizeServiceCalls = (serviceCalls) =>
	partition(serviceCalls, isHelpCall).flat();

/** Counts seated guests and walk-ins. A block may overlap them, so the count stops at `bar.seats`. */
export const countSeatsInUse = ({ bar, reservations, seatBlocks, now }) => {
	const guestCount = sumBy(
		listSeatedReservations(reservations),
		({ partySize }) => partySize,
	);
	const walkInCount = sumBy(
		seatBlocks.filter(({ startAt, endAt }) => startAt <= now && now < endAt),
		({ seatCount }) => seatCount,
	);
	return Math.min(bar.seats, guestCount + walkInCount);
};

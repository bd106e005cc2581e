import { FINAL_RESERVATION_STATUSES } from "@hanjari/functions/domain/enums";
import { collection, doc, orderBy, query, where } from "firebase/firestore";
import { queryClient } from "../config/queryClient";
import { useUserId } from "../context/AccountContext";
import { useServices } from "../context/ServicesContext";
import { useLiveQuery, usePagedLiveQuery, waitForLiveData } from "./liveQuery";
import { callFunction, useCallable, useIdempotentMutation } from "./writes";

const DETAIL_KEY = ["reservations", "detail"];
const ACTIVE_LIST_KEY = ["reservations", "active"];
const PAST_LIST_KEY = ["reservations", "past"];

// The past list comes first, because a final status is always the newer one.
const findListedReservation = (reservationId) =>
	[PAST_LIST_KEY, ACTIVE_LIST_KEY]
		.flatMap((queryKey) => queryClient.getQueriesData({ queryKey }))
		.flatMap(([, reservations]) => reservations ?? [])
		.find(({ id }) => id === reservationId);

/** Starts from the cached lists, so a listed reservation opens at once and offline. */
export const useReservation = (reservationId) =>
	useLiveQuery({
		queryKey: [...DETAIL_KEY, reservationId],
		getSource: (firestore) => doc(firestore, "reservations", reservationId),
		initialData: () => findListedReservation(reservationId),
		// An entry kept without its listener would be older than the lists.
		gcTime: 0,
	});

/** The guest's own reservations that hold seats, soonest first. */
export const useActiveReservations = () => {
	const userId = useUserId();
	return useLiveQuery({
		queryKey: [...ACTIVE_LIST_KEY, userId],
		getSource: (firestore) =>
			query(
				collection(firestore, "activeReservations"),
				where("userId", "==", userId),
				orderBy("startAt"),
			),
		isPersisted: true,
	});
};

export const usePastReservations = () => {
	const userId = useUserId();
	return usePagedLiveQuery({
		queryKey: [...PAST_LIST_KEY, userId],
		getSource: (firestore) =>
			query(
				collection(firestore, "reservations"),
				where("userId", "==", userId),
				where("status", "in", FINAL_RESERVATION_STATUSES),
				orderBy("startAt", "desc"),
			),
		isPersisted: true,
	});
};

export const useRequestReservation = (options) => {
	const { functions } = useServices();
	return useIdempotentMutation(
		(request, reservationId) =>
			callFunction(functions, "requestReservation", {
				...request,
				reservationId,
			}),
		options,
	);
};

/** Keeps an action busy until Reservation detail shows its `status`, since a second tap would be refused. */
export const waitForReservationStatus = (reservationId, status) =>
	waitForLiveData(
		[...DETAIL_KEY, reservationId],
		(reservation) => reservation.status === status,
	);

const useStatusChange = (callableName) =>
	useCallable(callableName, {
		onSuccess: ({ status }, { reservationId }) =>
			waitForReservationStatus(reservationId, status),
	});

export const useCancelReservation = () => useStatusChange("cancelReservation");

export const useRequestCancellation = () =>
	useStatusChange("requestCancellation");

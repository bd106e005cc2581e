import { MINUTE_MS } from "@hanjari/functions/domain/seoulTime";
import { useMutationState } from "@tanstack/react-query";
import { orderBy } from "firebase/firestore";
import { useOwnBarRecords } from "./ownBar";
import { useCallable } from "./writes";

const STAFF_CHECK_IN_KEY = ["staffCheckIn"];

/** The bar's reservations that hold seats, soonest first. Every `select` shares one listener. */
export const useBarReservations = (select) =>
	useOwnBarRecords({
		collectionName: "activeReservations",
		constraints: [orderBy("startAt")],
		select,
	});

export const useConfirmReservation = (options) =>
	useCallable("confirmReservation", options);

export const useRejectReservation = () => useCallable("rejectReservation");

export const useAcceptCancellation = (options) =>
	useCallable("acceptCancellation", options);

export const useRejectCancellation = () => useCallable("rejectCancellation");

export const useCancelReservationAsOwner = () =>
	useCallable("cancelReservationAsOwner");

export const useCheckInGuest = () =>
	useCallable("checkInGuestAsOwner", {
		mutationKey: STAFF_CHECK_IN_KEY,
		gcTime: MINUTE_MS,
	});

/** Returns the ids of the reservations that staff have just checked in on this phone. */
export const useStaffCheckInIds = () =>
	useMutationState({
		filters: { mutationKey: STAFF_CHECK_IN_KEY },
		select: ({ state }) => state.variables?.reservationId,
	});

export const useOpenTableSession = (options) =>
	useCallable("openTableSession", options);

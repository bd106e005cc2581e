import { ACTIVE_RESERVATION_STATUSES } from "@hanjari/functions/domain/enums";
import { MINUTE_MS } from "@hanjari/functions/domain/seoulTime";
import { useMutationState } from "@tanstack/react-query";
import { orderBy, where } from "firebase/firestore";
import { useOwnBarRecords } from "./ownBar";
import { useCallable } from "./writes";

const STAFF_CHECK_IN_KEY = ["staffCheckIn"];

/** The bar's reservations that hold seats, soonest first. Every `select` shares one listener. */
export const useBarReservations = (select) =>
	useOwnBarRecords({
		collectionName: "reservations",
		keyParts: ["active"],
		constraints: [
			where("status", "in", ACTIVE_RESERVATION_STATUSES),
			orderBy("startAt"),
		],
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

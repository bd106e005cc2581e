import { floorToSlot } from "@hanjari/functions/domain/slots";
import { keepPreviousData } from "@tanstack/react-query";
import { collection, orderBy, query, where } from "firebase/firestore";
import { useUserId } from "../context/AccountContext";
import { useNow } from "./clock";
import { useLiveQuery } from "./liveQuery";
import { useCallable } from "./writes";

/** The guest's alerts for times that are still ahead, soonest first. */
export const useSeatAlerts = () => {
	const userId = useUserId();
	const currentSlot = floorToSlot(useNow());
	return useLiveQuery({
		queryKey: ["seatAlerts", userId, currentSlot],
		getSource: (firestore) =>
			query(
				collection(firestore, "seatAlerts"),
				where("userId", "==", userId),
				where("startAt", ">", currentSlot),
				orderBy("startAt"),
			),
		placeholderData: keepPreviousData,
	});
};

export const useCreateSeatAlert = (options) =>
	useCallable("createSeatAlert", options);

export const useDeleteSeatAlert = () => useCallable("deleteSeatAlert");

import { floorToSlot } from "@hanjari/functions/domain/slots";
import { keepPreviousData } from "@tanstack/react-query";
import { orderBy, where } from "firebase/firestore";
import { useNow } from "./clock";
import { useLiveQuery, waitForLiveData } from "./liveQuery";
import { useUserQueryOptions } from "./userRecords";
import { useCallable } from "./writes";

/** The guest's alerts for times that are still ahead, soonest first. */
export const useSeatAlerts = () => {
	const currentSlot = floorToSlot(useNow());
	return useLiveQuery(
		useUserQueryOptions({
			collectionName: "seatAlerts",
			keyParts: [currentSlot],
			constraints: [where("startAt", ">", currentSlot), orderBy("startAt")],
			placeholderData: keepPreviousData,
		}),
	);
};

export const useCreateSeatAlert = (options) =>
	useCallable("createSeatAlert", options);

export const useDeleteSeatAlert = () =>
	useCallable("deleteSeatAlert", {
		onSuccess: (_result, { seatAlertId }) =>
			waitForLiveData(["seatAlerts"], (alerts) =>
				alerts.every(({ id }) => id !== seatAlertId),
			),
	});

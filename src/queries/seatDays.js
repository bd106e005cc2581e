import { MINUTE_MS } from "@hanjari/functions/domain/seoulTime";
import { collection, documentId, query, where } from "firebase/firestore";
import { queryClient } from "../config/queryClient";
import { useLiveQuery } from "./liveQuery";

/** Returns the seat days that exist among `seatDayIds`, of which Firestore allows 1 to 30. */
export const useSeatDays = (seatDayIds) =>
	useLiveQuery({
		queryKey: ["seatAvailability", seatDayIds],
		getSource: (firestore) =>
			query(
				collection(firestore, "seatAvailability"),
				where(documentId(), "in", seatDayIds),
			),
		enabled: seatDayIds.length > 0,
		// Every filter and page has its own key, and unobserved seat counts go stale.
		gcTime: MINUTE_MS,
	});

export const refetchSeatDays = () =>
	queryClient.refetchQueries({
		queryKey: ["seatAvailability"],
		type: "active",
	});

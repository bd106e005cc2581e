import { collection, documentId, query, where } from "firebase/firestore";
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
	});

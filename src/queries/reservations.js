import { ACTIVE_RESERVATION_STATUSES } from "@hanjari/functions/domain/enums";
import { collection, doc, orderBy, query, where } from "firebase/firestore";
import { useUserId } from "../context/AccountContext";
import { useLiveQuery } from "./liveQuery";

export const useReservation = (reservationId) =>
	useLiveQuery({
		queryKey: ["reservations", "detail", reservationId],
		getSource: (firestore) => doc(firestore, "reservations", reservationId),
	});

/** The guest's own reservations that hold seats, soonest first. */
export const useActiveReservations = () => {
	const userId = useUserId();
	return useLiveQuery({
		queryKey: ["reservations", "active", userId],
		getSource: (firestore) =>
			query(
				collection(firestore, "reservations"),
				where("userId", "==", userId),
				where("status", "in", ACTIVE_RESERVATION_STATUSES),
				orderBy("startAt"),
			),
		isPersisted: true,
	});
};

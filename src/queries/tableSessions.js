import { isTableSessionOpen } from "@hanjari/functions/domain/deadlines";
import { doc } from "firebase/firestore";
import { useNow } from "./clock";
import { useLiveQuery } from "./liveQuery";
import { useCallable } from "./writes";

/** A table session has its reservation's id. */
export const useTableSession = (reservationId) =>
	useLiveQuery({
		queryKey: ["tableSessions", reservationId],
		getSource: (firestore) => doc(firestore, "tableSessions", reservationId),
	});

/** False while `session` is undefined. */
export const useIsTableOpen = (session) => {
	const now = useNow();
	return Boolean(session) && isTableSessionOpen(session, now);
};

export const useCloseTableSession = () => useCallable("closeTableSession");

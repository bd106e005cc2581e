import { collection, limit, orderBy, query, where } from "firebase/firestore";
import { useUserId } from "../context/AccountContext";
import { useLiveQuery } from "./liveQuery";
import { useUserHistory } from "./userRecords";
import { useCallable } from "./writes";

export const useNotifications = () => useUserHistory("notifications");

/** Reads one document. Returns undefined while it loads, and when there is none. */
export const useLatestNotification = () => {
	const userId = useUserId();
	return useLiveQuery({
		queryKey: ["notifications", "latest", userId],
		getSource: (firestore) =>
			query(
				collection(firestore, "notifications"),
				where("userId", "==", userId),
				orderBy("createdAt", "desc"),
				limit(1),
			),
	}).data?.[0];
};

export const useMarkNotificationsRead = () =>
	useCallable("markNotificationsRead", { meta: { handlesOwnErrors: true } });

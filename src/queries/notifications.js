import { limit, orderBy } from "firebase/firestore";
import { useLiveQuery } from "./liveQuery";
import { useUserHistory, useUserQueryOptions } from "./userRecords";
import { useCallable } from "./writes";

export const useNotifications = () => useUserHistory("notifications");

/** Reads one document. Returns undefined while it loads, and when there is none. */
export const useLatestNotification = () =>
	useLiveQuery(
		useUserQueryOptions({
			collectionName: "notifications",
			keyParts: ["latest"],
			constraints: [orderBy("createdAt", "desc"), limit(1)],
		}),
	).data?.[0];

export const useMarkNotificationsRead = () =>
	useCallable("markNotificationsRead", { meta: { handlesOwnErrors: true } });

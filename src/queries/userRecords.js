import { collection, orderBy, query, where } from "firebase/firestore";
import { useUserId } from "../context/AccountContext";
import { useLiveQuery, usePagedLiveQuery } from "./liveQuery";

// The rules allow a guest's query only if it filters on their own `userId`.

/** The user's records in `collectionName` whose fields equal those of `filters`. */
export const useUserRecords = (collectionName, filters, options) => {
	const fields = { userId: useUserId(), ...filters };
	return useLiveQuery({
		queryKey: [collectionName, fields],
		getSource: (firestore) =>
			query(
				collection(firestore, collectionName),
				...Object.entries(fields).map(([fieldName, value]) =>
					where(fieldName, "==", value),
				),
			),
		...options,
	});
};

/** The user's records in `collectionName`, newest first, paged and kept for offline use. */
export const useUserHistory = (collectionName) => {
	const userId = useUserId();
	return usePagedLiveQuery({
		queryKey: [collectionName, "history", userId],
		getSource: (firestore) =>
			query(
				collection(firestore, collectionName),
				where("userId", "==", userId),
				orderBy("createdAt", "desc"),
			),
		isPersisted: true,
	});
};

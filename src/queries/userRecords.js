import { collection, orderBy, query, where } from "firebase/firestore";
import { useUserId } from "../context/AccountContext";
import { useLiveQuery, usePagedLiveQuery } from "./liveQuery";

/**
 * Returns live query options for the user's records that meet `constraints`. The
 * rules allow a guest's query only if it filters on their own `userId`.
 */
export const useUserQueryOptions = ({
	collectionName,
	keyParts = [],
	constraints,
	...options
}) => {
	const userId = useUserId();
	return {
		queryKey: [collectionName, ...keyParts, userId],
		getSource: (firestore) =>
			query(
				collection(firestore, collectionName),
				where("userId", "==", userId),
				...constraints,
			),
		...options,
	};
};

/** The user's records in `collectionName` whose fields equal those of `filters`. */
export const useUserRecords = (collectionName, filters, options) =>
	useLiveQuery(
		useUserQueryOptions({
			collectionName,
			keyParts: [filters],
			constraints: Object.entries(filters).map(([fieldName, value]) =>
				where(fieldName, "==", value),
			),
			...options,
		}),
	);

/** The user's records in `collectionName`, newest first, paged and kept for offline use. */
export const useUserHistory = (collectionName) =>
	usePagedLiveQuery(
		useUserQueryOptions({
			collectionName,
			keyParts: ["history"],
			constraints: [orderBy("createdAt", "desc")],
			isPersisted: true,
		}),
	);

import { useMutation } from "@tanstack/react-query";
import { collection, doc, orderBy, query, where } from "firebase/firestore";
import { queryClient } from "../config/queryClient";
import { useUserId } from "../context/AccountContext";
import { useServices } from "../context/ServicesContext";
import { useLiveQuery } from "./liveQuery";
import { createDocumentOnce, runClientTransaction } from "./writes";

const getQueryKey = (userId) => ["wishlistEntries", userId];

/** The guest's entries, newest first. */
export const useWishlistEntries = (options) => {
	const userId = useUserId();
	return useLiveQuery({
		queryKey: getQueryKey(userId),
		getSource: (firestore) =>
			query(
				collection(firestore, "wishlistEntries"),
				where("userId", "==", userId),
				orderBy("createdAt", "desc"),
			),
		isPersisted: true,
		...options,
	});
};

const deleteDocument = (firestore, path) =>
	runClientTransaction(firestore, async (transaction) => {
		transaction.delete(doc(firestore, path));
	});

/** `isSaved` shows a change at once, and reverts if its write fails. */
export const useWishlistToggle = (barId) => {
	const { firestore } = useServices();
	const userId = useUserId();
	const entryId = `${userId}_${barId}`;
	const path = `wishlistEntries/${entryId}`;

	const { data: hasEntry = false } = useWishlistEntries({
		select: (entries) => entries.some(({ id }) => id === entryId),
	});
	const { mutate, isPending, variables } = useMutation({
		// A scope runs the writes of a double tap in order.
		scope: { id: path },
		mutationFn: (shouldSave) =>
			shouldSave
				? createDocumentOnce(firestore, path, { userId, barId })
				: deleteDocument(firestore, path),
		// The listener reports a transaction later than its commit, and the heart would flicker.
		onSuccess: (_result, shouldSave) =>
			queryClient.setQueryData(getQueryKey(userId), (entries) => {
				if (!entries) return undefined;
				const otherEntries = entries.filter(({ id }) => id !== entryId);
				return shouldSave
					? [{ id: entryId, userId, barId }, ...otherEntries]
					: otherEntries;
			}),
	});

	const isSaved = isPending ? variables : hasEntry;
	return { isSaved, toggleSaved: () => mutate(!isSaved) };
};

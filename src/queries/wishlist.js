import { useMutation } from "@tanstack/react-query";
import { collection, doc, orderBy, query, where } from "firebase/firestore";
import { useUserId } from "../context/AccountContext";
import { useServices } from "../context/ServicesContext";
import { useLiveQuery, waitForLiveData } from "./liveQuery";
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
	const includesEntry = (entries) => entries.some(({ id }) => id === entryId);

	const { data: hasEntry = false } = useWishlistEntries({
		select: includesEntry,
	});
	const { mutate, isPending, variables } = useMutation({
		// A scope runs the writes of a double tap in order.
		scope: { id: path },
		mutationFn: (shouldSave) =>
			shouldSave
				? createDocumentOnce(firestore, path, { userId, barId })
				: deleteDocument(firestore, path),
		onSuccess: (_result, shouldSave) =>
			waitForLiveData(
				getQueryKey(userId),
				(entries) => includesEntry(entries) === shouldSave,
			),
	});

	const isSaved = isPending ? variables : hasEntry;
	return { isSaved, toggleSaved: () => mutate(!isSaved) };
};

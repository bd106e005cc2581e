import { sortBy } from "es-toolkit";
import { reorderIds } from "../domain/edits.js";

// `query` selects a short list, such as one menu, whose documents have an `order`.

const listSnapshotsInOrder = async (transaction, query) => {
	const { docs } = await transaction.get(query);
	return sortBy(docs, [(snapshot) => snapshot.get("order")]);
};

/** Returns the `order` that puts a new document last. */
export const getNextOrder = async (transaction, query) => {
	const snapshots = await listSnapshotsInOrder(transaction, query);
	return snapshots.length > 0 ? snapshots.at(-1).get("order") + 1 : 0;
};

export const reorderDocuments = (query, requestedIds) =>
	query.firestore.runTransaction(async (transaction) => {
		const snapshots = await listSnapshotsInOrder(transaction, query);
		const orderedIds = reorderIds(
			snapshots.map(({ id }) => id),
			requestedIds,
		);
		for (const { id, ref } of snapshots)
			transaction.update(ref, { order: orderedIds.indexOf(id) });
	});

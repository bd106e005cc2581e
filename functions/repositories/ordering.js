import { sortBy } from "es-toolkit";
import { reorderIds } from "../domain/edits.js";
import { requireRecord } from "./records.js";

// `query` selects a short list, such as one menu, whose documents have an `order`.

const listSnapshotsInOrder = async (transaction, query) => {
	const { docs } = await transaction.get(query);
	return sortBy(docs, [(snapshot) => snapshot.get("order")]);
};

const getNextOrder = async (transaction, query) => {
	const snapshots = await listSnapshotsInOrder(transaction, query);
	return snapshots.length > 0 ? snapshots.at(-1).get("order") + 1 : 0;
};

/**
 * Applies an edit (see createEditSchema) to `ref`. A new document goes last in
 * `query` and gets the `ownership` fields, which an existing one must have.
 */
export const saveOrderedDocument = (
	{ query, ref, ownership },
	{ isNew, changes },
) =>
	query.firestore.runTransaction(async (transaction) => {
		const snapshot = await transaction.get(ref);
		if (isNew && !snapshot.exists) {
			const order = await getNextOrder(transaction, query);
			transaction.create(ref, { ...changes, ...ownership, order });
		} else {
			requireRecord(snapshot, ownership);
			transaction.set(ref, changes, { merge: true });
		}
	});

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

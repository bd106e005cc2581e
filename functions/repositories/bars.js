import { createHash } from "node:crypto";
import { getNaturalKey } from "../domain/bars.js";
import { queueCatalogUpdate } from "./catalog.js";
import { requireRecord } from "./records.js";

export const getBarKeyRef = (firestore, bar) =>
	firestore.doc(
		`barKeys/${createHash("sha256").update(getNaturalKey(bar)).digest("hex")}`,
	);

/**
 * Stores a whole bar, and marks its name and address in `barKeys`. Earlier
 * markers stay, so an import recognizes the bar even after it was renamed.
 */
export const writeBar = ({ firestore }, writer, { id, ...fields }) => {
	writer.set(firestore.doc(`bars/${id}`), fields);
	writer.set(getBarKeyRef(firestore, fields), { barId: id });
};

/** Applies `getChanges(bar, transaction)`, which must change neither the name nor the address. */
export const updateBar = (context, barId, getChanges) =>
	context.firestore.runTransaction(async (transaction) => {
		const barRef = context.firestore.doc(`bars/${barId}`);
		const bar = requireRecord(await transaction.get(barRef));
		transaction.update(barRef, {
			...getChanges(bar, transaction),
			updatedAt: context.now,
		});
		queueCatalogUpdate(context, transaction, [barId]);
	});

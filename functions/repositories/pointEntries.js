import { FieldValue } from "firebase-admin/firestore";

/**
 * Adds a ledger entry and moves the balance with it; nothing else changes
 * `pointsBalance`. The id derives from `reason` and `refId`, so a second entry
 * for one event fails the whole write. `barName` labels the row in My Page.
 */
export const addPointEntry = (
	{ firestore, now },
	writer,
	{ userId, delta, reason, refId, barName = null },
) => {
	if (delta === 0) return;
	writer.create(firestore.doc(`pointEntries/${reason}_${refId}`), {
		userId,
		delta,
		reason,
		refId,
		barName,
		createdAt: now,
	});
	writer.update(firestore.doc(`users/${userId}`), {
		pointsBalance: FieldValue.increment(delta),
	});
};

import { mapValues } from "es-toolkit";

/**
 * Converts a document snapshot of either Firestore SDK to the record that the
 * rules take: `{ id, ...fields }`, with top-level timestamps as Dates.
 * Returns null for a missing document.
 */
export const toRecord = (snapshot) => {
	const fields = snapshot.data();
	if (!fields) return null;
	return {
		...mapValues(fields, (value) => value?.toDate?.() ?? value),
		id: snapshot.id,
	};
};

export const toRecords = (querySnapshot) => querySnapshot.docs.map(toRecord);

import { uniqBy } from "es-toolkit";
import { array, boolean, object } from "yup";
import { requireOperator } from "./access.js";
import { defineCallable } from "./defineFunction.js";
import {
	addDerivedBarFields,
	createInitialBarFields,
	getNaturalKey,
	IMPORT_CHUNK_SIZE,
	importedBarSchema,
} from "./domain/bars.js";
import { BarStatus } from "./domain/enums.js";
import { createEnumSchema } from "./domain/schemas.js";
import { getBarKeyRef, requireStations } from "./repositories/bars.js";
import { queueCatalogUpdate } from "./repositories/catalog.js";

/** Returns the new bar's id. */
const createImportedBar = (
	{ firestore, payload, now },
	transaction,
	bar,
	stations,
) => {
	const barRef = firestore.collection("bars").doc();
	const fields = {
		...createInitialBarFields(now),
		...bar,
		status: payload.status,
	};
	transaction.create(barRef, addDerivedBarFields(fields, stations, now));
	transaction.create(getBarKeyRef(firestore, bar), { barId: barRef.id });
	return barRef.id;
};

/**
 * Creates those of `bars` that do not exist, and leaves the others as they are.
 * A file arrives in chunks. `barImports` collects their ids until a last chunk,
 * of this run or of the next, so that each catalog shard is rebuilt once.
 */
export const importBars = defineCallable({
	authorize: requireOperator,
	schema: object({
		bars: array(importedBarSchema.required())
			.required()
			.min(1)
			.max(IMPORT_CHUNK_SIZE),
		status: createEnumSchema(BarStatus),
		isLastChunk: boolean().required(),
	}),
	handler: async (context) => {
		const { firestore, user, payload } = context;
		const stations = await requireStations(firestore);
		const bars = uniqBy(payload.bars, getNaturalKey);
		const importRef = firestore.doc(`barImports/${user.id}`);

		return firestore.runTransaction(async (transaction) => {
			const [importSnapshot, ...keySnapshots] = await transaction.getAll(
				importRef,
				...bars.map((bar) => getBarKeyRef(firestore, bar)),
			);
			const createdIds = bars
				.filter((_bar, index) => !keySnapshots[index].exists)
				.map((bar) => createImportedBar(context, transaction, bar, stations));
			const barIds = [...(importSnapshot.get("barIds") ?? []), ...createdIds];

			if (payload.isLastChunk) {
				queueCatalogUpdate(context, transaction, barIds);
				transaction.delete(importRef);
			} else {
				transaction.set(importRef, { barIds });
			}
			return { createdCount: createdIds.length };
		});
	},
});

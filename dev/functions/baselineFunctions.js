import { range } from "es-toolkit";
import { object } from "yup";
import { requireSignIn } from "../../functions/access.js";
import { defineCallable } from "../../functions/defineFunction.js";
import { idSchema } from "../../functions/domain/schemas.js";

/**
 * The benchmark's unit of latency: one transaction with four reads and three
 * writes. `collectionName` should have no trigger.
 */
export const devRunBaselineTransaction = defineCallable({
	authorize: requireSignIn,
	schema: object({ collectionName: idSchema, sampleId: idSchema }),
	handler: ({ firestore, payload }) =>
		firestore.runTransaction(async (transaction) => {
			const refs = range(4).map((index) =>
				firestore.doc(`${payload.collectionName}/baseline-${index}`),
			);
			await transaction.getAll(...refs);
			for (const ref of refs.slice(0, 3)) transaction.set(ref, payload);
		}),
});

import { range } from "es-toolkit";
import { object } from "yup";
import { requireSignIn } from "../../functions/access.js";
import { defineCallable } from "../../functions/defineFunction.js";
import { idSchema } from "../../functions/domain/schemas.js";

/**
 * The benchmark's unit of latency: one transaction with four reads and three
 * writes. It uses `faqs`, which has no trigger and the cheapest read rule.
 */
export const devRunBaselineTransaction = defineCallable({
	authorize: requireSignIn,
	schema: object({ sampleId: idSchema }),
	handler: ({ firestore, payload }) =>
		firestore.runTransaction(async (transaction) => {
			const refs = range(4).map((index) =>
				firestore.doc(`faqs/baseline-${index}`),
			);
			await transaction.getAll(...refs);
			for (const ref of refs.slice(0, 3)) transaction.set(ref, payload);
		}),
});

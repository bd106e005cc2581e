import { object } from "yup";
import { requireOperator } from "./access.js";
import { defineCallable } from "./defineFunction.js";
import { createEditSchema, idOrderSchema } from "./domain/edits.js";
import { menuItemSchema } from "./domain/menuItems.js";
import { idSchema } from "./domain/schemas.js";
import { getNextOrder, reorderDocuments } from "./repositories/ordering.js";
import { getSnapshots, requireRecord } from "./repositories/records.js";

const queryMenuItems = (firestore, barId) =>
	firestore.collection("menuItems").where("barId", "==", barId);

export const saveMenuItem = defineCallable({
	authorize: requireOperator,
	schema: createEditSchema(menuItemSchema).shape({
		barId: idSchema,
		menuItemId: idSchema,
	}),
	handler: ({ firestore, payload: { barId, menuItemId, isNew, changes } }) =>
		firestore.runTransaction(async (transaction) => {
			const [barSnapshot, itemSnapshot] = await getSnapshots(
				firestore,
				transaction,
				[`bars/${barId}`, `menuItems/${menuItemId}`],
			);
			requireRecord(barSnapshot);

			if (isNew && !itemSnapshot.exists) {
				const order = await getNextOrder(
					transaction,
					queryMenuItems(firestore, barId),
				);
				transaction.create(itemSnapshot.ref, { ...changes, barId, order });
			} else {
				requireRecord(itemSnapshot, { barId });
				transaction.set(itemSnapshot.ref, changes, { merge: true });
			}
		}),
});

export const removeMenuItem = defineCallable({
	authorize: requireOperator,
	schema: object({ menuItemId: idSchema }),
	handler: async ({ firestore, payload }) => {
		await firestore.doc(`menuItems/${payload.menuItemId}`).delete();
	},
});

export const reorderMenuItems = defineCallable({
	authorize: requireOperator,
	schema: object({ barId: idSchema, menuItemIds: idOrderSchema }),
	handler: ({ firestore, payload: { barId, menuItemIds } }) =>
		reorderDocuments(queryMenuItems(firestore, barId), menuItemIds),
});

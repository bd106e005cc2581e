import { boolean, object } from "yup";
import { requireOperator, requireOwner } from "./access.js";
import { defineCallable } from "./defineFunction.js";
import { createEditSchema, idOrderSchema } from "./domain/edits.js";
import { menuItemSchema } from "./domain/menuItems.js";
import { idSchema } from "./domain/schemas.js";
import {
	reorderDocuments,
	saveOrderedDocument,
} from "./repositories/ordering.js";
import { requireRecord } from "./repositories/records.js";

const queryMenuItems = (firestore, barId) =>
	firestore.collection("menuItems").where("barId", "==", barId);

export const saveMenuItem = defineCallable({
	authorize: requireOperator,
	schema: createEditSchema(menuItemSchema).shape({
		barId: idSchema,
		menuItemId: idSchema,
	}),
	handler: async ({ firestore, payload: { barId, menuItemId, ...edit } }) => {
		requireRecord(await firestore.doc(`bars/${barId}`).get());
		await saveOrderedDocument(
			{
				query: queryMenuItems(firestore, barId),
				ref: firestore.doc(`menuItems/${menuItemId}`),
				ownership: { barId },
			},
			edit,
		);
	},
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

export const setMenuItemAvailability = defineCallable({
	authorize: requireOwner,
	schema: object({ menuItemId: idSchema, available: boolean().required() }),
	handler: async ({ firestore, user, payload }) => {
		const menuItemRef = firestore.doc(`menuItems/${payload.menuItemId}`);
		requireRecord(await menuItemRef.get(), { barId: user.barId });
		await menuItemRef.update({ available: payload.available });
	},
});

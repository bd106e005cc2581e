import { without } from "es-toolkit";
import { boolean, object } from "yup";
import { requireOwner } from "./access.js";
import { defineCallable } from "./defineFunction.js";
import { dropPastClosedDates } from "./domain/bars.js";
import { assertBelowLimit, ErrorCode } from "./domain/errors.js";
import { MAX_CLOSED_DATE_COUNT } from "./domain/limits.js";
import { dateSchema, idSchema } from "./domain/schemas.js";
import { queueCatalogUpdate } from "./repositories/catalog.js";
import { requireRecord } from "./repositories/records.js";
import { sendDueSeatAlerts } from "./repositories/seatAlerts.js";

const updateOwnBar = async (context, getChanges) => {
	const { firestore, user } = context;
	const barRef = firestore.doc(`bars/${user.barId}`);
	await firestore.runTransaction(async (transaction) => {
		transaction.update(
			barRef,
			getChanges(requireRecord(await transaction.get(barRef))),
		);
		queueCatalogUpdate(context, transaction, [user.barId]);
	});
	await sendDueSeatAlerts(context, user.barId);
};

export const setAcceptingRequests = defineCallable({
	authorize: requireOwner,
	schema: object({ isAcceptingRequests: boolean().required() }),
	handler: (context) => updateOwnBar(context, () => context.payload),
});

export const setClosedDate = defineCallable({
	authorize: requireOwner,
	schema: object({ date: dateSchema, isClosed: boolean().required() }),
	handler: (context) =>
		updateOwnBar(context, (bar) => {
			const { date, isClosed } = context.payload;
			const otherDates = dropPastClosedDates(
				without(bar.closedDates, date),
				context.now,
			);
			if (!isClosed) return { closedDates: otherDates };

			assertBelowLimit(
				ErrorCode.CLOSED_DATE_LIMIT_REACHED,
				otherDates.length,
				MAX_CLOSED_DATE_COUNT,
			);
			return { closedDates: [...otherDates, date].sort() };
		}),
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

import { requireOperator } from "./access.js";
import { defineCallable } from "./defineFunction.js";
import {
	addDerivedBarFields,
	barSchema,
	closedDatesSchema,
	createInitialBarFields,
	mergeClosedDates,
} from "./domain/bars.js";
import { createEditSchema } from "./domain/edits.js";
import { BarStatus } from "./domain/enums.js";
import { createEnumSchema, idSchema } from "./domain/schemas.js";
import { writeBar } from "./repositories/bars.js";
import { queueCatalogUpdate } from "./repositories/catalog.js";
import { requireRecord } from "./repositories/records.js";
import { sendDueSeatAlerts } from "./repositories/seatAlerts.js";
import { requireStations } from "./repositories/stations.js";

export const saveBar = defineCallable({
	authorize: requireOperator,
	schema: createEditSchema(
		barSchema.shape({ status: createEnumSchema(BarStatus).optional() }),
	).shape({
		barId: idSchema,
		addedClosedDates: closedDatesSchema,
		removedClosedDates: closedDatesSchema,
	}),
	handler: async (context) => {
		const { firestore, payload, now } = context;
		const { barId, isNew, changes } = payload;
		const stations = await requireStations(firestore);

		await firestore.runTransaction(async (transaction) => {
			const snapshot = await transaction.get(firestore.doc(`bars/${barId}`));
			if (!isNew) requireRecord(snapshot);

			const currentFields = snapshot.data() ?? createInitialBarFields(now);
			const closedDates = mergeClosedDates(
				currentFields.closedDates,
				{
					addedDates: payload.addedClosedDates,
					removedDates: payload.removedClosedDates,
				},
				now,
			);
			const bar = { id: barId, ...currentFields, ...changes, closedDates };
			writeBar(context, transaction, addDerivedBarFields(bar, stations, now));
			queueCatalogUpdate(context, transaction, [barId]);
		});
		await sendDueSeatAlerts(context, barId);
	},
});

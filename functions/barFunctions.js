import { difference, union } from "es-toolkit";
import { requireOperator } from "./access.js";
import { defineCallable } from "./defineFunction.js";
import {
	addDerivedBarFields,
	barSchema,
	closedDatesSchema,
	createInitialBarFields,
	dropPastClosedDates,
} from "./domain/bars.js";
import { createEditSchema } from "./domain/edits.js";
import { BarStatus } from "./domain/enums.js";
import { DomainError, ErrorCode } from "./domain/errors.js";
import { MAX_CLOSED_DATE_COUNT } from "./domain/limits.js";
import { createEnumSchema, idSchema } from "./domain/schemas.js";
import { getBarKeyRef, requireStations } from "./repositories/bars.js";
import { queueCatalogUpdate } from "./repositories/catalog.js";
import { requireRecord } from "./repositories/records.js";
import { sendDueSeatAlerts } from "./repositories/seatAlerts.js";

// The owner edits closed dates too, so they arrive as additions and removals.
const mergeClosedDates = ({ payload, now }, currentDates) => {
	const keptDates = difference(currentDates, payload.removedClosedDates);
	const dates = dropPastClosedDates(
		union(keptDates, payload.addedClosedDates),
		now,
	);
	if (dates.length > MAX_CLOSED_DATE_COUNT) {
		throw new DomainError(
			ErrorCode.CLOSED_DATE_LIMIT_REACHED,
			`closedDates count=${dates.length} exceeds limit=${MAX_CLOSED_DATE_COUNT}`,
			{ limit: MAX_CLOSED_DATE_COUNT },
		);
	}
	return dates.sort();
};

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
			const fields = {
				...currentFields,
				...changes,
				closedDates: mergeClosedDates(context, currentFields.closedDates),
			};

			transaction.set(snapshot.ref, addDerivedBarFields(fields, stations, now));
			transaction.set(getBarKeyRef(firestore, fields), { barId });
			queueCatalogUpdate(context, transaction, [barId]);
		});
		await sendDueSeatAlerts(context, barId);
	},
});

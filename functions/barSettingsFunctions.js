import { boolean, object } from "yup";
import { requireOwner } from "./access.js";
import { defineCallable } from "./defineFunction.js";
import { mergeClosedDates } from "./domain/bars.js";
import { dateSchema } from "./domain/schemas.js";
import { updateBar } from "./repositories/bars.js";
import { sendDueSeatAlerts } from "./repositories/seatAlerts.js";

const updateOwnBar = async (context, getChanges) => {
	await updateBar(context, context.user.barId, getChanges);
	await sendDueSeatAlerts(context, context.user.barId);
};

export const setAcceptingRequests = defineCallable({
	authorize: requireOwner,
	schema: object({ isAcceptingRequests: boolean().required() }),
	handler: (context) => updateOwnBar(context, () => context.payload),
});

export const setClosedDate = defineCallable({
	authorize: requireOwner,
	schema: object({ date: dateSchema, isClosed: boolean().required() }),
	handler: (context) => {
		const { date, isClosed } = context.payload;
		const change = isClosed ? { addedDates: [date] } : { removedDates: [date] };
		return updateOwnBar(context, (bar) => ({
			closedDates: mergeClosedDates(bar.closedDates, change, context.now),
		}));
	},
});

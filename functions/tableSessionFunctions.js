import { object } from "yup";
import { hasRole, requireGuest, requireOwner } from "./access.js";
import { defineCallable } from "./defineFunction.js";
import { Role, ServiceCallStatus } from "./domain/enums.js";
import { assertPaidOrder } from "./domain/orders.js";
import { Transition } from "./domain/reservationTransitions.js";
import { idSchema } from "./domain/schemas.js";
import { addMinutes, DAY_MINUTES } from "./domain/seoulTime.js";
import {
	createTableSessionFields,
	seatLabelSchema,
} from "./domain/tableSessions.js";
import { writeOrder } from "./repositories/orders.js";
import { requireRecord } from "./repositories/records.js";
import { changeReservation } from "./repositories/reservations.js";

const RESOLVED_CALL_RETENTION_MINUTES = 2 * DAY_MINUTES;

export const openTableSession = defineCallable({
	authorize: requireOwner,
	schema: object({ reservationId: idSchema, seatLabel: seatLabelSchema }),
	handler: (context) => {
		const { firestore, user, payload, now } = context;
		const { seatLabel } = payload;
		return changeReservation(context, {
			ownership: { barId: user.barId },
			transition: Transition.SEAT,
			prepareFields: (reservation, transaction) => {
				transaction.create(
					firestore.doc(`tableSessions/${reservation.id}`),
					createTableSessionFields({
						reservation,
						seatLabel,
						verifiedByStaffId: user.id,
						now,
					}),
				);
				return { seatLabel };
			},
		});
	},
});

/** The guest or the bar's staff can close a table. */
export const closeTableSession = defineCallable({
	authorize: requireGuest,
	schema: object({ reservationId: idSchema }),
	handler: (context) => {
		const { id: userId, barId } = context.user;
		return changeReservation(context, {
			ownership: hasRole(context, Role.OWNER) ? { userId, barId } : { userId },
			transition: Transition.COMPLETE,
		});
	},
});

export const markOrderServed = defineCallable({
	authorize: requireOwner,
	schema: object({ orderId: idSchema }),
	handler: (context) =>
		context.firestore.runTransaction(async (transaction) => {
			const { firestore, user, payload, now } = context;
			const orderRef = firestore.doc(`orders/${payload.orderId}`);
			const order = requireRecord(await transaction.get(orderRef), {
				barId: user.barId,
			});
			assertPaidOrder(order);
			writeOrder(context, transaction, {
				...order,
				servedAt: order.servedAt ?? now,
			});
		}),
});

export const resolveServiceCall = defineCallable({
	authorize: requireOwner,
	schema: object({ serviceCallId: idSchema }),
	handler: async ({ firestore, user, payload, now }) => {
		const serviceCallRef = firestore.doc(
			`serviceCalls/${payload.serviceCallId}`,
		);
		requireRecord(await serviceCallRef.get(), { barId: user.barId });
		await serviceCallRef.update({
			status: ServiceCallStatus.DONE,
			// A TTL policy deletes the document after this time.
			expiresAt: addMinutes(now, RESOLVED_CALL_RETENTION_MINUTES),
		});
	},
});

import {
	NotificationType,
	OrderStatus,
	PointReason,
	UserStatus,
} from "../domain/enums.js";
import { ErrorCode } from "../domain/errors.js";
import { getReconciliationDeadline } from "../domain/orders.js";
import { toRecord } from "../domain/records.js";
import { recordRefund, recordSale } from "./dailySales.js";
import { addBarNotification, addUserNotification } from "./notifications.js";
import { addPointEntry } from "./pointEntries.js";

/**
 * Replaces an order with the full record `order`, and keeps its copy in
 * `unservedOrders`, the owner's queue, which does not grow with history.
 */
export const writeOrder = ({ firestore }, writer, order) => {
	const { id, ...fields } = order;
	const copyRef = firestore.doc(`unservedOrders/${id}`);
	writer.set(firestore.doc(`orders/${id}`), fields);
	if (order.status === OrderStatus.PAID && order.servedAt === null)
		writer.set(copyRef, fields);
	else writer.delete(copyRef);
};

// A callable and a sweep can settle one order at the same moment. Each
// settlement applies only if the status is still the one that its caller read,
// and resolves to the order as it then stands.
const settleOrder = (context, order, { changes, addSideEffects }) =>
	context.firestore.runTransaction(async (transaction) => {
		const orderRef = context.firestore.doc(`orders/${order.id}`);
		const currentOrder = toRecord(await transaction.get(orderRef));
		if (currentOrder.status !== order.status) return currentOrder;

		await addSideEffects(transaction);
		const settledOrder = { ...currentOrder, ...changes };
		writeOrder(context, transaction, settledOrder);
		return settledOrder;
	});

export const addOrderPointEntry = (
	context,
	transaction,
	order,
	{ reason, delta },
) =>
	addPointEntry(context, transaction, {
		userId: order.userId,
		refId: order.id,
		barName: order.barName,
		reason,
		delta,
	});

export const settleOrderAsPaid = (context, order, paymentRef) =>
	settleOrder(context, order, {
		changes: {
			status: OrderStatus.PAID,
			paymentRef,
			paidAt: context.now,
			reconcileAt: null,
		},
		addSideEffects: (transaction) => {
			addOrderPointEntry(context, transaction, order, {
				reason: PointReason.PAYMENT,
				delta: order.pointsEarned,
			});
			recordSale(context, transaction, order);
			addBarNotification(context, transaction, {
				barId: order.barId,
				type: NotificationType.ORDER_PAID,
				params: { seatLabel: order.seatLabel, totalKrw: order.totalKrw },
			});
		},
	});

const settleOrderAsFailed = (context, order, changes) =>
	settleOrder(context, order, {
		changes: { status: OrderStatus.FAILED, ...changes },
		addSideEffects: (transaction) =>
			addOrderPointEntry(context, transaction, order, {
				reason: PointReason.REFUND,
				delta: order.pointsUsed,
			}),
	});

export const settleOrderAsDeclined = (context, order) =>
	settleOrderAsFailed(context, order, {
		failureCode: ErrorCode.CARD_DECLINED,
		reconcileAt: null,
	});

/** The gateway may yet capture the charge, so the order keeps its `reconcileAt`. */
export const settleOrderAsTimedOut = (context, order) =>
	settleOrderAsFailed(context, order, {
		failureCode: ErrorCode.GATEWAY_UNAVAILABLE,
		reconcileUntil: getReconciliationDeadline(context.now),
	});

export const settleOrderAsRefunded = (context, order) =>
	settleOrder(context, order, {
		changes: {
			status: OrderStatus.REFUNDED,
			refundedAt: context.now,
			reconcileAt: null,
		},
		addSideEffects: async (transaction) => {
			const guestSnapshot = await transaction.get(
				context.firestore.doc(`users/${order.userId}`),
			);
			recordRefund(context, transaction, order);
			// A withdrawn guest's ledger ends with its forfeit entry.
			if (guestSnapshot.get("status") === UserStatus.WITHDRAWN) return;

			addOrderPointEntry(context, transaction, order, {
				reason: PointReason.REFUND,
				delta: order.pointsUsed - order.pointsEarned,
			});
			addUserNotification(context, transaction, {
				userId: order.userId,
				type: NotificationType.ORDER_REFUNDED,
				params: {
					reservationId: order.sessionId,
					barName: order.barName,
					totalKrw: order.totalKrw,
				},
			});
		},
	});

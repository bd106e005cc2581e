import { compact, pick } from "es-toolkit";
import { logger } from "firebase-functions/logger";
import { object } from "yup";
import { requireGuest, requireOwner } from "./access.js";
import { defineCallable, defineSweep } from "./defineFunction.js";
import { isTableSessionOpen } from "./domain/deadlines.js";
import { OrderStatus, PointReason } from "./domain/enums.js";
import { DomainError, ErrorCode } from "./domain/errors.js";
import {
	assertPaidOrder,
	createOrderFields,
	getReconciliationTime,
	orderRequestSchema,
} from "./domain/orders.js";
import { toRecord } from "./domain/records.js";
import { idSchema } from "./domain/schemas.js";
import { assertHasCard } from "./domain/users.js";
import {
	addOrderPointEntry,
	settleOrderAsDeclined,
	settleOrderAsPaid,
	settleOrderAsRefunded,
	settleOrderAsTimedOut,
	writeOrder,
} from "./repositories/orders.js";
import { getSnapshots, requireRecord } from "./repositories/records.js";
import { sweepQuery } from "./repositories/sweep.js";

// Money moves in three steps: record the intent with a `reconcileAt`, call the
// gateway, settle. Whatever stops in between, reconcileOrders finishes.

/** Stores the pending order and holds its points. A repeated `orderId` stores nothing. */
const storePendingOrder = (context) =>
	context.firestore.runTransaction(async (transaction) => {
		const { firestore, user, payload, now } = context;
		const ownership = { userId: user.id };
		const [
			orderSnapshot,
			sessionSnapshot,
			userSnapshot,
			tokenSnapshot,
			...menuItemSnapshots
		] = await getSnapshots(firestore, transaction, [
			`orders/${payload.orderId}`,
			`tableSessions/${payload.sessionId}`,
			`users/${user.id}`,
			`gatewayTokens/${user.defaultPaymentMethodId}`,
			...payload.items.map(({ menuItemId }) => `menuItems/${menuItemId}`),
		]);
		if (orderSnapshot.exists)
			return {
				order: requireRecord(orderSnapshot, ownership),
				isRepeated: true,
			};

		const session = requireRecord(sessionSnapshot, ownership);
		if (!isTableSessionOpen(session, now)) {
			throw new DomainError(
				ErrorCode.TABLE_SESSION_CLOSED,
				`sessionId=${session.id} is closed`,
			);
		}
		assertHasCard(user);
		const { gatewayToken } = requireRecord(tokenSnapshot, ownership);
		const fields = createOrderFields({
			request: payload,
			session,
			menuItems: compact(menuItemSnapshots.map(toRecord)),
			pointsBalance: userSnapshot.get("pointsBalance"),
			now,
		});
		const order = { id: payload.orderId, ...fields };

		transaction.create(orderSnapshot.ref, fields);
		transaction.update(sessionSnapshot.ref, { orderCount: order.orderNumber });
		addOrderPointEntry(context, transaction, order, {
			reason: PointReason.SPEND,
			delta: -order.pointsUsed,
		});
		return { order, gatewayToken, isRepeated: false };
	});

const settleOrderFromLookup = async (context, order) => {
	const charge = await context.paymentGateway.findCharge({ orderId: order.id });
	return charge
		? settleOrderAsPaid(context, order, charge.paymentRef)
		: settleOrderAsTimedOut(context, order);
};

const chargeOrder = async (context, order, gatewayToken) => {
	if (order.cardChargedKrw === 0)
		return settleOrderAsPaid(context, order, null);

	let charge;
	try {
		charge = await context.paymentGateway.chargeCard({
			orderId: order.id,
			gatewayToken,
			amountKrw: order.cardChargedKrw,
		});
	} catch (error) {
		logger.warn(`Charge result is unknown for orderId=${order.id}`, error);
		return settleOrderFromLookup(context, order);
	}
	return charge.isDeclined
		? settleOrderAsDeclined(context, order)
		: settleOrderAsPaid(context, order, charge.paymentRef);
};

const completeRefund = async (context, order) => {
	if (order.paymentRef)
		await context.paymentGateway.refundCharge({ paymentRef: order.paymentRef });
	return settleOrderAsRefunded(context, order);
};

/** Resolves to the settled order, or to `order` unchanged when `settlement` fails. */
const deferFailedSettlement = (order, settlement) =>
	settlement.catch((error) => {
		logger.error(
			`Settlement of orderId=${order.id} is deferred to reconcileOrders`,
			error,
		);
		return order;
	});

const toOrderResult = (order) => pick(order, ["status", "failureCode"]);

export const payOrder = defineCallable({
	authorize: requireGuest,
	schema: orderRequestSchema,
	handler: async (context) => {
		const { order, gatewayToken, isRepeated } =
			await storePendingOrder(context);
		if (isRepeated) return toOrderResult(order);
		return toOrderResult(
			await deferFailedSettlement(
				order,
				chargeOrder(context, order, gatewayToken),
			),
		);
	},
});

export const refundOrder = defineCallable({
	authorize: requireOwner,
	schema: object({ orderId: idSchema }),
	handler: async (context) => {
		const { firestore, user, payload, now } = context;
		const orderRef = firestore.doc(`orders/${payload.orderId}`);
		const { order, isRepeated } = await firestore.runTransaction(
			async (transaction) => {
				const order = requireRecord(await transaction.get(orderRef), {
					barId: user.barId,
				});
				if (order.refundRequestedAt) return { order, isRepeated: true };

				assertPaidOrder(order);
				writeOrder(context, transaction, {
					...order,
					refundRequestedAt: now,
					reconcileAt: getReconciliationTime(now),
				});
				return { order, isRepeated: false };
			},
		);
		if (isRepeated) return toOrderResult(order);
		return toOrderResult(
			await deferFailedSettlement(order, completeRefund(context, order)),
		);
	},
});

// The guest was told that the order failed, so a capture that arrives late goes back.
const refundLateCapture = async ({ firestore, paymentGateway, now }, order) => {
	const orderRef = firestore.doc(`orders/${order.id}`);
	const charge = await paymentGateway.findCharge({ orderId: order.id });
	if (charge) {
		const { paymentRef } = charge;
		await paymentGateway.refundCharge({ paymentRef });
		await orderRef.update({ paymentRef, refundedAt: now, reconcileAt: null });
	} else if (now >= order.reconcileUntil) {
		await orderRef.update({ reconcileAt: null });
	}
};

const RECONCILER_BY_STATUS = {
	[OrderStatus.PENDING]: settleOrderFromLookup,
	[OrderStatus.FAILED]: refundLateCapture,
	[OrderStatus.PAID]: completeRefund,
};

export const reconcileOrders = defineSweep({
	handler: (context) =>
		sweepQuery(
			context.firestore
				.collection("orders")
				.where("reconcileAt", "<=", context.now)
				.orderBy("reconcileAt"),
			(order) => RECONCILER_BY_STATUS[order.status](context, order),
		),
});

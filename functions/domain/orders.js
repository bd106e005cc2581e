import { sumBy, uniqBy } from "es-toolkit";
import { array, number, object } from "yup";
import { OrderStatus } from "./enums.js";
import { DomainError, ErrorCode } from "./errors.js";
import {
	MAX_LINE_QUANTITY,
	MAX_ORDER_LINE_COUNT,
	MAX_ORDER_NOTE_LENGTH,
} from "./limits.js";
import { calculateOrderPayment } from "./points.js";
import { createTextSchema, idSchema } from "./schemas.js";
import { addMinutes, DAY_MINUTES } from "./seoulTime.js";

// Longer than a callable's 60 s timeout, so reconciliation meets no charge in flight.
const RECONCILIATION_DELAY_MINUTES = 2;

const orderLineSchema = object({
	menuItemId: idSchema,
	qty: number().required().integer().min(1).max(MAX_LINE_QUANTITY),
	unitPrice: number().required().integer(),
});

export const orderNoteSchema = createTextSchema({
	minLength: 0,
	maxLength: MAX_ORDER_NOTE_LENGTH,
});

/** `unitPrice` and `pointsUsed` are what the guest saw; the server checks both. */
export const orderRequestSchema = object({
	orderId: idSchema,
	sessionId: idSchema,
	items: array(orderLineSchema.required())
		.required()
		.min(1)
		.max(MAX_ORDER_LINE_COUNT)
		.test(
			"unique",
			"${path} must list each menu item once",
			(lines) =>
				uniqBy(lines, (line) => line?.menuItemId).length === lines.length,
		),
	note: orderNoteSchema,
	pointsUsed: number().integer().min(0).default(0),
});

export const calculateTotalKrw = (lines) =>
	sumBy(lines, ({ qty, unitPrice }) => qty * unitPrice);

export const calculatePaidTotalKrw = (orders) =>
	sumBy(
		orders.filter(({ status }) => status === OrderStatus.PAID),
		(order) => order.totalKrw,
	);

export const getReconciliationTime = (now) =>
	addMinutes(now, RECONCILIATION_DELAY_MINUTES);

/** Returns until when a charge that timed out is watched for a late capture. */
export const getReconciliationDeadline = (now) => addMinutes(now, DAY_MINUTES);

const createOrderLine = ({ menuItemId, qty, unitPrice }, barMenuItems) => {
	const menuItem = barMenuItems.find(({ id }) => id === menuItemId);
	const details = { menuItemId, itemName: menuItem?.name ?? null };
	if (!menuItem?.available) {
		throw new DomainError(
			ErrorCode.MENU_ITEM_UNAVAILABLE,
			`menuItemId=${menuItemId} is not available at this bar`,
			details,
		);
	}
	if (menuItem.priceKrw !== unitPrice) {
		throw new DomainError(
			ErrorCode.PRICE_CHANGED,
			`unitPrice=${unitPrice} differs from priceKrw=${menuItem.priceKrw} of menuItemId=${menuItemId}`,
			details,
		);
	}
	return { menuItemId, name: menuItem.name, qty, unitPrice };
};

/** Returns the fields of a new `orders` document, or throws if `request` is out of date. */
export const createOrderFields = ({
	request,
	session,
	menuItems,
	pointsBalance,
	now,
}) => {
	const barMenuItems = menuItems.filter(({ barId }) => barId === session.barId);
	const items = request.items.map((line) =>
		createOrderLine(line, barMenuItems),
	);
	const totalKrw = calculateTotalKrw(items);
	const payment = calculateOrderPayment({
		totalKrw,
		pointsBalance,
		shouldSpendPoints: request.pointsUsed > 0,
	});
	if (payment.pointsUsed !== request.pointsUsed) {
		throw new DomainError(
			ErrorCode.POINTS_CHANGED,
			`pointsUsed=${request.pointsUsed} does not match pointsBalance=${pointsBalance}`,
		);
	}

	return {
		sessionId: session.id,
		userId: session.userId,
		barId: session.barId,
		barName: session.barName,
		businessDate: session.businessDate,
		seatLabel: session.seatLabel,
		orderNumber: session.orderCount + 1,
		items,
		note: request.note,
		totalKrw,
		...payment,
		paymentRef: null,
		status: OrderStatus.PENDING,
		failureCode: null,
		reconcileAt: getReconciliationTime(now),
		reconcileUntil: null,
		createdAt: now,
		paidAt: null,
		servedAt: null,
		refundRequestedAt: null,
		refundedAt: null,
	};
};

export const assertPaidOrder = (order) => {
	if (order.status !== OrderStatus.PAID) {
		throw new DomainError(
			ErrorCode.ORDER_NOT_PAID,
			`orderId=${order.id} has status=${order.status}`,
		);
	}
};

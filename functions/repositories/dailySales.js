import { FieldValue } from "firebase-admin/firestore";

// One document per bar and business date, so that a report costs one read a
// day however many orders there were. Sales are net of refunds.

const { increment } = FieldValue;

const updateDailySales = (
	{ firestore },
	writer,
	{ barId, businessDate },
	increments,
) =>
	writer.set(
		firestore.doc(`dailySales/${barId}_${businessDate}`),
		{ barId, businessDate, ...increments },
		{ merge: true },
	);

const createOrderIncrements = (order, sign) => ({
	orderCount: increment(sign),
	salesKrw: increment(sign * order.totalKrw),
	cardChargedKrw: increment(sign * order.cardChargedKrw),
	pointsUsed: increment(sign * order.pointsUsed),
	items: Object.fromEntries(
		order.items.map(({ menuItemId, name, qty, unitPrice }) => [
			menuItemId,
			{
				name,
				qty: increment(sign * qty),
				salesKrw: increment(sign * qty * unitPrice),
			},
		]),
	),
});

export const recordSale = (context, writer, order) =>
	updateDailySales(context, writer, order, createOrderIncrements(order, 1));

export const recordRefund = (context, writer, order) =>
	updateDailySales(context, writer, order, {
		...createOrderIncrements(order, -1),
		refundCount: increment(1),
		refundedKrw: increment(order.totalKrw),
	});

export const incrementDailyNoShows = (context, writer, reservation, delta) =>
	updateDailySales(context, writer, reservation, {
		noShowCount: increment(delta),
	});

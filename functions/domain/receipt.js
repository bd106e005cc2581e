import { sumBy } from "es-toolkit";
import { OrderStatus } from "./enums.js";
import { calculatePaidTotalKrw } from "./orders.js";

/** Totals a table session's orders. Only `refundedKrw` counts any that are not paid. */
export const summarizeOrders = (orders) => {
	const listOrders = (status) =>
		orders.filter((order) => order.status === status);
	const paidOrders = listOrders(OrderStatus.PAID);
	return {
		orderCount: paidOrders.length,
		totalKrw: calculatePaidTotalKrw(orders),
		cardChargedKrw: sumBy(paidOrders, (order) => order.cardChargedKrw),
		pointsUsed: sumBy(paidOrders, (order) => order.pointsUsed),
		pointsEarned: sumBy(paidOrders, (order) => order.pointsEarned),
		refundedKrw: sumBy(
			listOrders(OrderStatus.REFUNDED),
			(order) => order.totalKrw,
		),
	};
};

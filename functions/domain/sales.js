import { groupBy, orderBy, range, sumBy } from "es-toolkit";
import { addDays } from "./seoulTime.js";

// `dailySales` is an array of records in date order. A record holds only the
// counters that changed on its date, and a date without activity has no record.

const REPORT_DAY_COUNT = 14;
const TOP_ITEM_COUNT = 5;

/** Returns the business dates of the report that ends on `lastDate`, oldest first. */
export const listReportDates = (lastDate) =>
	range(1 - REPORT_DAY_COUNT, 1).map((offset) => addDays(lastDate, offset));

/** Returns the totals of `dailySales`. Sales and orders are net of refunds. */
export const summarizeSales = (dailySales) => {
	const sumCounter = (name) => sumBy(dailySales, (record) => record[name] ?? 0);
	const salesKrw = sumCounter("salesKrw");
	const orderCount = sumCounter("orderCount");
	return {
		salesKrw,
		orderCount,
		averageOrderKrw: orderCount > 0 ? Math.round(salesKrw / orderCount) : 0,
		cardChargedKrw: sumCounter("cardChargedKrw"),
		pointsUsed: sumCounter("pointsUsed"),
		refundCount: sumCounter("refundCount"),
		refundedKrw: sumCounter("refundedKrw"),
		noShowCount: sumCounter("noShowCount"),
	};
};

/** Returns one summary for each of `businessDates`, with its `businessDate`. */
export const summarizeSalesByDate = (dailySales, businessDates) =>
	businessDates.map((businessDate) => ({
		businessDate,
		...summarizeSales(
			dailySales.filter((record) => record.businessDate === businessDate),
		),
	}));

/** Returns the best sellers by quantity. A renamed item has its latest name. */
export const listTopItems = (dailySales) => {
	const dailyItems = dailySales.flatMap(({ items = {} }) =>
		Object.entries(items).map(([menuItemId, item]) => ({
			menuItemId,
			...item,
		})),
	);
	const soldItems = Object.values(
		groupBy(dailyItems, (item) => item.menuItemId),
	)
		.map((entries) => ({
			...entries.at(-1),
			qty: sumBy(entries, (entry) => entry.qty),
			salesKrw: sumBy(entries, (entry) => entry.salesKrw),
		}))
		.filter(({ qty }) => qty > 0);
	return orderBy(soldItems, ["qty", "salesKrw"], ["desc", "desc"]).slice(
		0,
		TOP_ITEM_COUNT,
	);
};

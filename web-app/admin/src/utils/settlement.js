import { summarizeSales } from "@hanjari/functions/domain/sales";
import { addDays } from "@hanjari/functions/domain/seoulTime";
import { sumBy } from "es-toolkit";

export const MAX_PERIOD_DAY_COUNT = 366;

export const SETTLEMENT_FIELDS = [
	"paidCount",
	"grossKrw",
	"refundCount",
	"refundedKrw",
	"netKrw",
	"cardKrw",
	"pointsKrw",
];

export const isValidPeriod = ({ startDate, endDate }) =>
	startDate <= endDate && endDate < addDays(startDate, MAX_PERIOD_DAY_COUNT);

/** Returns the period from the first of the month to `endDate`. */
export const getMonthToDate = (endDate) => ({
	startDate: `${endDate.slice(0, 7)}-01`,
	endDate,
});

export const getPreviousMonth = (date) =>
	getMonthToDate(addDays(getMonthToDate(date).startDate, -1));

const toSettlementDay = (record) => {
	const sales = summarizeSales([record]);
	return {
		businessDate: record.businessDate,
		paidCount: sales.orderCount + sales.refundCount,
		grossKrw: sales.salesKrw + sales.refundedKrw,
		refundCount: sales.refundCount,
		refundedKrw: sales.refundedKrw,
		netKrw: sales.salesKrw,
		cardKrw: sales.cardChargedKrw,
		pointsKrw: sales.pointsUsed,
	};
};

/** Leaves out the business dates that had no payment. */
export const listSettlementDays = (dailySales) =>
	dailySales.map(toSettlementDay).filter(({ paidCount }) => paidCount > 0);

export const sumSettlementDays = (days) =>
	Object.fromEntries(
		SETTLEMENT_FIELDS.map((name) => [name, sumBy(days, (day) => day[name])]),
	);

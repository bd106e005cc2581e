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

// `dailySales` is net of refunds, and lacks each counter that was never incremented.
const toSettlementDay = ({
	businessDate,
	orderCount = 0,
	salesKrw = 0,
	cardChargedKrw = 0,
	pointsUsed = 0,
	refundCount = 0,
	refundedKrw = 0,
}) => ({
	businessDate,
	paidCount: orderCount + refundCount,
	grossKrw: salesKrw + refundedKrw,
	refundCount,
	refundedKrw,
	netKrw: salesKrw,
	cardKrw: cardChargedKrw,
	pointsKrw: pointsUsed,
});

/** Leaves out the business dates that had no payment. */
export const listSettlementDays = (dailySales) =>
	dailySales.map(toSettlementDay).filter(({ paidCount }) => paidCount > 0);

export const sumSettlementDays = (days) =>
	Object.fromEntries(
		SETTLEMENT_FIELDS.map((name) => [name, sumBy(days, (day) => day[name])]),
	);

import { collection, orderBy, query, where } from "firebase/firestore";
import { listSettlementDays } from "../utils/settlement.js";
import { usePagedRecords, useRecordCount, useRecords } from "./reads.js";

const UNSETTLED_ORDER_OPTIONS = {
	queryKey: ["orders", "unsettled"],
	getSource: (firestore) =>
		query(
			collection(firestore, "orders"),
			where("reconcileAt", "!=", null),
			orderBy("reconcileAt"),
		),
};

/** Lists the orders whose charge or refund the gateway has not confirmed. */
export const useUnsettledOrders = () =>
	usePagedRecords(UNSETTLED_ORDER_OPTIONS);

export const useUnsettledOrderCount = () =>
	useRecordCount(UNSETTLED_ORDER_OPTIONS);

export const useSettlementDays = (barId, { startDate, endDate }) =>
	useRecords({
		queryKey: ["dailySales", { barId, startDate, endDate }],
		getSource: (firestore) =>
			query(
				collection(firestore, "dailySales"),
				where("barId", "==", barId),
				where("businessDate", ">=", startDate),
				where("businessDate", "<=", endDate),
				orderBy("businessDate"),
			),
		select: listSettlementDays,
	});

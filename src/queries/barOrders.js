import { OrderStatus } from "@hanjari/functions/domain/enums";
import { orderBy, where } from "firebase/firestore";
import { useLiveQuery, usePagedLiveQuery } from "./liveQuery";
import { useOwnBarQueryOptions, useOwnBarRecords } from "./ownBar";
import { useCallable } from "./writes";

/** Paid orders to serve, oldest first, including those of closed tables. */
export const useUnservedOrders = () =>
	useOwnBarRecords({
		collectionName: "unservedOrders",
		constraints: [orderBy("paidAt")],
	});

/** The orders that took money, newest first. */
const useChargedOrderOptions = (fieldName, value) =>
	useOwnBarQueryOptions({
		collectionName: "orders",
		keyParts: [fieldName, value],
		constraints: [
			where(fieldName, "==", value),
			where("status", "in", [OrderStatus.PAID, OrderStatus.REFUNDED]),
			orderBy("createdAt", "desc"),
		],
	});

export const useOrdersOfTable = (sessionId) =>
	useLiveQuery(useChargedOrderOptions("sessionId", sessionId));

export const useOrdersOfDate = (businessDate) =>
	usePagedLiveQuery(useChargedOrderOptions("businessDate", businessDate));

export const useMarkOrderServed = () => useCallable("markOrderServed");

export const useRefundOrder = (options) => useCallable("refundOrder", options);

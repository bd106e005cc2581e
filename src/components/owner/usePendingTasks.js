import {
	isAwaitingService,
	listCheckedInReservations,
	listUnansweredRequests,
} from "@hanjari/functions/domain/ownerQueues";
import { useUnservedOrders } from "../../queries/barOrders";
import { useBarReservations } from "../../queries/barReservations";
import { useBarServiceCalls } from "../../queries/barServiceCalls";

/** Returns the records that wait for staff. Each list is undefined until it loads. */
export const usePendingTasks = () => ({
	requests: useBarReservations(listUnansweredRequests).data,
	checkIns: useBarReservations(listCheckedInReservations).data,
	serviceCalls: useBarServiceCalls().data,
	orders: useUnservedOrders().data?.filter(isAwaitingService),
});

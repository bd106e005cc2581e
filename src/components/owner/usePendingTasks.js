import {
	isAwaitingService,
	isHelpCall,
	listCheckedInReservations,
	listUnansweredRequests,
} from "@hanjari/functions/domain/ownerQueues";
import { differenceBy } from "es-toolkit";
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { useEffect, useRef } from "react";
import { useServices } from "../../context/ServicesContext";
import { useUnservedOrders } from "../../queries/barOrders";
import {
	useBarReservations,
	useStaffCheckInIds,
} from "../../queries/barReservations";
import { useBarServiceCalls } from "../../queries/barServiceCalls";

/**
 * Vibrates when a record joins `records` after their first load, and also plays
 * the chime unless `isSilent(record)`.
 */
const useNewRecordAlert = (records, isSilent) => {
	const { orderSound } = useServices();
	const previousRecords = useRef(null);

	useEffect(() => {
		if (!records) return;
		const newRecords = differenceBy(
			records,
			previousRecords.current ?? records,
			({ id }) => id,
		);
		previousRecords.current = records;

		if (newRecords.length > 0)
			notificationAsync(NotificationFeedbackType.Warning);
		if (newRecords.some((record) => !isSilent?.(record)))
			orderSound.playChime();
	}, [records, isSilent, orderSound]);
};

/** Returns the records that wait for staff. Each list is undefined until it loads. */
export const usePendingTasks = () => ({
	requests: useBarReservations(listUnansweredRequests).data,
	checkIns: useBarReservations(listCheckedInReservations).data,
	serviceCalls: useBarServiceCalls().data,
	orders: useUnservedOrders().data?.filter(isAwaitingService),
});

/** Takes the result of usePendingTasks. */
export const useNewTaskAlerts = ({
	requests,
	checkIns,
	serviceCalls,
	orders,
}) => {
	const staffCheckInIds = useStaffCheckInIds();
	useNewRecordAlert(requests);
	useNewRecordAlert(checkIns, ({ id }) => staffCheckInIds.includes(id));
	useNewRecordAlert(serviceCalls, isHelpCall);
	useNewRecordAlert(orders);
};

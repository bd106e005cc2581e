import { isHelpCall } from "@hanjari/functions/domain/ownerQueues";
import { differenceBy } from "es-toolkit";
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { useEffect, useRef } from "react";
import { useServices } from "../../context/ServicesContext";
import { useStaffCheckInIds } from "../../queries/barReservations";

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

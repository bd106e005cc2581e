import { addDays, toInstant } from "@hanjari/functions/domain/seoulTime";
import { collection, orderBy, query, where } from "firebase/firestore";
import { usePagedRecords, useRecordCount, useRecords } from "./reads.js";

const createDayOptions = (date) => ({
	queryKey: ["reservations", { date }],
	getSource: (firestore) =>
		query(
			collection(firestore, "reservations"),
			where("startAt", ">=", toInstant(date, "00:00")),
			where("startAt", "<", toInstant(addDays(date, 1), "00:00")),
			orderBy("startAt"),
		),
});

export const useDayReservations = (date) =>
	usePagedRecords(createDayOptions(date));

export const useDayReservationCount = (date) =>
	useRecordCount(createDayOptions(date));

export const useMemberReservations = (userId) =>
	usePagedRecords({
		queryKey: ["reservations", { userId }],
		getSource: (firestore) =>
			query(
				collection(firestore, "reservations"),
				where("userId", "==", userId),
				orderBy("startAt", "desc"),
			),
	});

export const useActiveReservations = (barId) =>
	useRecords({
		queryKey: ["activeReservations", { barId }],
		getSource: (firestore) =>
			query(
				collection(firestore, "activeReservations"),
				where("barId", "==", barId),
			),
	});

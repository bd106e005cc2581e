import { ReviewReportStatus } from "@hanjari/functions/domain/enums";
import { collection, orderBy, query, where } from "firebase/firestore";
import { usePagedRecords, useRecordCount } from "./reads.js";
import { useCallable } from "./writes.js";

const createStatusOptions = (status) => ({
	queryKey: ["reviewReports", { status }],
	getSource: (firestore) =>
		query(
			collection(firestore, "reviewReports"),
			where("status", "==", status),
			orderBy("reportedAt", "desc"),
		),
});

export const useReviewReports = (status) =>
	usePagedRecords(createStatusOptions(status));

export const useOpenReviewReportCount = () =>
	useRecordCount(createStatusOptions(ReviewReportStatus.OPEN));

export const useResolveReviewReport = () => useCallable("resolveReviewReport");

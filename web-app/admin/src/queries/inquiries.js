import { InquiryStatus } from "@hanjari/functions/domain/enums";
import { collection, orderBy, query, where } from "firebase/firestore";
import { usePagedRecords, useRecordCount } from "./reads.js";
import { useCallable } from "./writes.js";

// Open inquiries are a queue, so the oldest comes first.
const createStatusOptions = (status) => ({
	queryKey: ["inquiries", { status }],
	getSource: (firestore) =>
		query(
			collection(firestore, "inquiries"),
			where("status", "==", status),
			orderBy("createdAt", status === InquiryStatus.OPEN ? "asc" : "desc"),
		),
});

export const useInquiries = (status) =>
	usePagedRecords(createStatusOptions(status));

export const useOpenInquiryCount = () =>
	useRecordCount(createStatusOptions(InquiryStatus.OPEN));

export const useAnswerInquiry = () => useCallable("answerInquiry");

import { InquiryStatus } from "@hanjari/functions/domain/enums";
import { inquirySchema } from "@hanjari/functions/domain/inquiries";
import { collection, orderBy, query } from "firebase/firestore";
import { useUserId } from "../context/AccountContext";
import { useServices } from "../context/ServicesContext";
import { useLiveQuery } from "./liveQuery";
import { useUserHistory } from "./userRecords";
import { createDocumentOnce, useIdempotentMutation } from "./writes";

export const useFaqs = () =>
	useLiveQuery({
		queryKey: ["faqs"],
		getSource: (firestore) =>
			query(collection(firestore, "faqs"), orderBy("order")),
		isPersisted: true,
	});

export const useInquiries = () => useUserHistory("inquiries");

export const useSendInquiry = () => {
	const { firestore } = useServices();
	const userId = useUserId();
	return useIdempotentMutation((values, inquiryId) =>
		createDocumentOnce(firestore, `inquiries/${inquiryId}`, {
			...inquirySchema.cast(values),
			userId,
			answer: null,
			status: InquiryStatus.OPEN,
		}),
	);
};

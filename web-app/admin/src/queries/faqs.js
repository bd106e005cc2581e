import { collection, orderBy, query } from "firebase/firestore";
import { useRecords } from "./reads.js";
import { useCallable } from "./writes.js";

export const useFaqs = () =>
	useRecords({
		queryKey: ["faqs"],
		getSource: (firestore) =>
			query(collection(firestore, "faqs"), orderBy("order")),
	});

export const useSaveFaq = () => useCallable("saveFaq");

export const useDeleteFaq = () =>
	useCallable("deleteFaq", (faqId) => ({ faqId }));

export const useReorderFaqs = () =>
	useCallable("reorderFaqs", (faqIds) => ({ faqIds }));

import { collection, orderBy, query, where } from "firebase/firestore";
import { usePagedLiveQuery } from "./liveQuery";
import { useCallable } from "./writes";

export const usePublicReviews = (barId, { enabled } = {}) =>
	usePagedLiveQuery({
		queryKey: ["publicReviews", barId],
		enabled,
		getSource: (firestore) =>
			query(
				collection(firestore, "publicReviews"),
				where("barId", "==", barId),
				orderBy("createdAt", "desc"),
			),
	});

export const useReportReview = () => useCallable("reportReview");

export const useReplyToReview = () => useCallable("replyToReview");

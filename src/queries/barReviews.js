import { doc } from "firebase/firestore";
import { useLiveQuery } from "./liveQuery";

/** The data is null once an operator has hidden the review. */
export const usePublicReview = (publicReviewId) =>
	useLiveQuery({
		queryKey: ["publicReviews", "detail", publicReviewId],
		getSource: (firestore) => doc(firestore, "publicReviews", publicReviewId),
		// The reply form starts from this data, so it must not be an earlier copy.
		gcTime: 0,
	});

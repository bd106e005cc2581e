import { DomainError, ErrorCode } from "@hanjari/functions/domain/errors";
import { reviewSchema } from "@hanjari/functions/domain/reviews";
import { useMutation } from "@tanstack/react-query";
import { doc } from "firebase/firestore";
import { useServices } from "../context/ServicesContext";
import { useLiveQuery } from "./liveQuery";
import { useUserHistory } from "./userRecords";
import { createDocumentOnce } from "./writes";

/** The data is null while the guest has not reviewed the visit. */
export const useOwnReview = (reservationId) =>
	useLiveQuery({
		queryKey: ["reviews", "detail", reservationId],
		getSource: (firestore) => doc(firestore, "reviews", reservationId),
	});

export const useOwnReviews = () => useUserHistory("reviews");

export const useSubmitReview = () => {
	const { firestore } = useServices();
	return useMutation({
		mutationFn: async ({ reservation: { id, userId, barId }, values }) => {
			const isCreated = await createDocumentOnce(firestore, `reviews/${id}`, {
				...reviewSchema.cast(values),
				reservationId: id,
				userId,
				barId,
			});
			if (!isCreated) {
				throw new DomainError(
					ErrorCode.REVIEW_EXISTS,
					`reservationId=${id} already has a review`,
				);
			}
		},
	});
};

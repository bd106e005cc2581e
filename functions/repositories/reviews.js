import { FieldValue } from "firebase-admin/firestore";
import { queueCatalogUpdate } from "./catalog.js";

/** `sign` is 1 to count the review in its bar's rating and -1 to take it out. */
export const updateBarRating = (
	context,
	transaction,
	{ barId, rating },
	sign,
) => {
	transaction.update(context.firestore.doc(`bars/${barId}`), {
		ratingSum: FieldValue.increment(sign * rating),
		reviewCount: FieldValue.increment(sign),
	});
	queueCatalogUpdate(context, transaction, [barId]);
};

/** Returns undefined once the author has withdrawn. */
export const findPrivateReviewRef = async (
	firestore,
	transaction,
	publicReviewId,
) => {
	const { docs } = await transaction.get(
		firestore
			.collection("reviews")
			.where("publicReviewId", "==", publicReviewId),
	);
	return docs[0]?.ref;
};

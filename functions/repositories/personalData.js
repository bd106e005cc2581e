import { getSnapshots } from "./records.js";

const deleteDocument = ({ ref }) => ref.delete();

const eraseOrderNote = ({ ref }) => ref.update({ note: "" });

// The private review is the only link between the public one and its author.
const anonymizeReview = (review) => {
	const { firestore } = review.ref;
	const publicReviewId = review.get("publicReviewId");
	if (!publicReviewId) return deleteDocument(review);

	return firestore.runTransaction(async (transaction) => {
		const copies = await getSnapshots(firestore, transaction, [
			`publicReviews/${publicReviewId}`,
			`reviewReports/${publicReviewId}`,
		]);
		for (const { ref } of copies.filter(({ exists }) => exists))
			transaction.update(ref, { authorName: null });
		transaction.delete(review.ref);
	});
};

const ERASER_BY_COLLECTION = {
	wishlistEntries: deleteDocument,
	pushTokens: deleteDocument,
	seatAlerts: deleteDocument,
	notifications: deleteDocument,
	inquiries: deleteDocument,
	orders: eraseOrderNote,
	unservedOrders: eraseOrderNote,
	reservations: ({ ref }) => ref.update({ guestName: null }),
	reviews: anonymizeReview,
};

/** Erases what other collections hold about a withdrawn user. Idempotent. */
export const erasePersonalData = async (firestore, userId) => {
	for (const [name, eraseDocument] of Object.entries(ERASER_BY_COLLECTION)) {
		const { docs } = await firestore
			.collection(name)
			.where("userId", "==", userId)
			.get();
		await Promise.all(docs.map(eraseDocument));
	}
};

import { object } from "yup";
import { requireOwner } from "./access.js";
import { defineCallable, defineCreateTrigger } from "./defineFunction.js";
import {
	PointReason,
	ReservationStatus,
	ReviewStatus,
	UserStatus,
} from "./domain/enums.js";
import { REVIEW_BONUS_POINTS } from "./domain/points.js";
import { toRecord } from "./domain/records.js";
import { maskName, reviewReplySchema, reviewSchema } from "./domain/reviews.js";
import { idSchema } from "./domain/schemas.js";
import { normalizeText } from "./domain/text.js";
import { addPointEntry } from "./repositories/pointEntries.js";
import { getSnapshots, requireRecord } from "./repositories/records.js";
import {
	findPrivateReviewRef,
	updateBarRating,
} from "./repositories/reviews.js";

const isPublishable = (review, reservation, author) =>
	reservation?.status === ReservationStatus.COMPLETED &&
	reservation.userId === review.userId &&
	reservation.barId === review.barId &&
	author?.status === UserStatus.ACTIVE &&
	reviewSchema.isValidSync(review);

export const publishReview = defineCreateTrigger({
	collectionName: "reviews",
	handler: (context) =>
		context.firestore.runTransaction(async (transaction) => {
			const { firestore, snapshot, now } = context;
			const snapshots = await getSnapshots(firestore, transaction, [
				snapshot.ref.path,
				`reservations/${snapshot.id}`,
				`users/${snapshot.get("userId")}`,
			]);
			const [review, reservation, author] = snapshots.map(toRecord);
			if (!review || review.publicReviewId) return;

			const reviewRef = snapshots[0].ref;
			if (!isPublishable(review, reservation, author)) {
				transaction.delete(reviewRef);
				return;
			}

			const { barId, barName } = reservation;
			const text = normalizeText(review.text);
			const publicReviewRef = firestore.collection("publicReviews").doc();
			transaction.create(publicReviewRef, {
				barId,
				authorName: maskName(author.displayName),
				rating: review.rating,
				text,
				reply: null,
				createdAt: now,
			});
			transaction.update(reviewRef, {
				publicReviewId: publicReviewRef.id,
				status: ReviewStatus.PUBLISHED,
				barName,
				text,
				reply: null,
			});
			updateBarRating(context, transaction, review, 1);
			addPointEntry(context, transaction, {
				userId: author.id,
				delta: REVIEW_BONUS_POINTS,
				reason: PointReason.REVIEW,
				refId: reservation.id,
				barName,
			});
		}),
});

export const replyToReview = defineCallable({
	authorize: requireOwner,
	schema: object({ publicReviewId: idSchema, reply: reviewReplySchema }),
	handler: ({ firestore, user, payload: { publicReviewId, reply } }) =>
		firestore.runTransaction(async (transaction) => {
			const publicReviewRef = firestore.doc(`publicReviews/${publicReviewId}`);
			requireRecord(await transaction.get(publicReviewRef), {
				barId: user.barId,
			});
			const privateReviewRef = await findPrivateReviewRef(
				firestore,
				transaction,
				publicReviewId,
			);

			transaction.update(publicReviewRef, { reply });
			if (privateReviewRef) transaction.update(privateReviewRef, { reply });
		}),
});

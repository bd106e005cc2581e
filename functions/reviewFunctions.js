import { FieldValue } from "firebase-admin/firestore";
import { boolean, object } from "yup";
import { requireGuest, requireOperator, requireOwner } from "./access.js";
import { defineCallable, defineCreateTrigger } from "./defineFunction.js";
import {
	PointReason,
	ReservationStatus,
	ReviewReportReason,
	ReviewReportStatus,
	ReviewStatus,
	UserStatus,
} from "./domain/enums.js";
import { REVIEW_BONUS_POINTS } from "./domain/points.js";
import { toRecord } from "./domain/records.js";
import { maskName, reviewReplySchema, reviewSchema } from "./domain/reviews.js";
import { createEnumSchema, idSchema } from "./domain/schemas.js";
import { normalizeText } from "./domain/text.js";
import { queueCatalogUpdate } from "./repositories/catalog.js";
import { addPointEntry } from "./repositories/pointEntries.js";
import { getSnapshots, requireRecord } from "./repositories/records.js";

const schema = object({ publicReviewId: idSchema });

/** `sign` is 1 to count the review in its bar's rating and -1 to take it out. */
const updateBarRating = (context, transaction, { barId, rating }, sign) => {
	transaction.update(context.firestore.doc(`bars/${barId}`), {
		ratingSum: FieldValue.increment(sign * rating),
		reviewCount: FieldValue.increment(sign),
	});
	queueCatalogUpdate(context, transaction, [barId]);
};

/** Returns undefined once the author has withdrawn. */
const findPrivateReviewRef = async (firestore, transaction, publicReviewId) =>
	(
		await transaction.get(
			firestore
				.collection("reviews")
				.where("publicReviewId", "==", publicReviewId),
		)
	).docs[0]?.ref;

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
	schema: schema.shape({ reply: reviewReplySchema }),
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

/** All reports of one review share a document. A new reporter reopens a kept review. */
export const reportReview = defineCallable({
	authorize: requireGuest,
	schema: schema.shape({ reason: createEnumSchema(ReviewReportReason) }),
	handler: ({ firestore, user, payload: { publicReviewId, reason }, now }) =>
		firestore.runTransaction(async (transaction) => {
			const [reviewSnapshot, reportSnapshot] = await getSnapshots(
				firestore,
				transaction,
				[`publicReviews/${publicReviewId}`, `reviewReports/${publicReviewId}`],
			);
			const { barId, authorName, rating, text } = requireRecord(reviewSnapshot);
			const reports = reportSnapshot.get("reports") ?? [];
			if (reports.some(({ userId }) => userId === user.id)) return;

			const bar = requireRecord(
				await transaction.get(firestore.doc(`bars/${barId}`)),
			);
			transaction.set(reportSnapshot.ref, {
				barId,
				barName: bar.name,
				authorName,
				rating,
				text,
				reports: [...reports, { userId: user.id, reason }],
				status: ReviewReportStatus.OPEN,
				reportedAt: now,
			});
		}),
});

export const resolveReviewReport = defineCallable({
	authorize: requireOperator,
	schema: schema.shape({ shouldHide: boolean().required() }),
	handler: (context) =>
		context.firestore.runTransaction(async (transaction) => {
			const { firestore, payload } = context;
			const { publicReviewId, shouldHide } = payload;
			const [reviewSnapshot, reportSnapshot] = await getSnapshots(
				firestore,
				transaction,
				[`publicReviews/${publicReviewId}`, `reviewReports/${publicReviewId}`],
			);
			if (requireRecord(reportSnapshot).status === ReviewReportStatus.HIDDEN)
				return;
			if (!shouldHide) {
				transaction.update(reportSnapshot.ref, {
					status: ReviewReportStatus.KEPT,
				});
				return;
			}

			const privateReviewRef = await findPrivateReviewRef(
				firestore,
				transaction,
				publicReviewId,
			);
			updateBarRating(context, transaction, requireRecord(reviewSnapshot), -1);
			transaction.delete(reviewSnapshot.ref);
			transaction.update(reportSnapshot.ref, {
				status: ReviewReportStatus.HIDDEN,
			});
			if (privateReviewRef)
				transaction.update(privateReviewRef, { status: ReviewStatus.HIDDEN });
		}),
});

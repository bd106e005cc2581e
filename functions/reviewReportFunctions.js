import { boolean, object } from "yup";
import { requireGuest, requireOperator } from "./access.js";
import { defineCallable } from "./defineFunction.js";
import {
	ReviewReportReason,
	ReviewReportStatus,
	ReviewStatus,
} from "./domain/enums.js";
import { createEnumSchema, idSchema } from "./domain/schemas.js";
import { getSnapshots, requireRecord } from "./repositories/records.js";
import {
	findPrivateReviewRef,
	updateBarRating,
} from "./repositories/reviews.js";

const schema = object({ publicReviewId: idSchema });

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

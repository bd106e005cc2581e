import { object } from "yup";
import { requireOperator } from "./access.js";
import { defineCallable } from "./defineFunction.js";
import { createEditSchema, idOrderSchema } from "./domain/edits.js";
import { InquiryStatus, NotificationType, UserStatus } from "./domain/enums.js";
import { DomainError, ErrorCode } from "./domain/errors.js";
import { faqSchema } from "./domain/faqs.js";
import { inquiryTextSchema } from "./domain/inquiries.js";
import { idSchema } from "./domain/schemas.js";
import { addUserNotification } from "./repositories/notifications.js";
import {
	reorderDocuments,
	saveOrderedDocument,
} from "./repositories/ordering.js";
import { requireRecord } from "./repositories/records.js";

export const answerInquiry = defineCallable({
	authorize: requireOperator,
	schema: object({ inquiryId: idSchema, answer: inquiryTextSchema }),
	handler: (context) =>
		context.firestore.runTransaction(async (transaction) => {
			const { firestore, now } = context;
			const { inquiryId, answer } = context.payload;
			const inquiryRef = firestore.doc(`inquiries/${inquiryId}`);
			const inquiry = requireRecord(await transaction.get(inquiryRef));
			if (inquiry.answer === answer) return;
			if (inquiry.status !== InquiryStatus.OPEN) {
				throw new DomainError(
					ErrorCode.ILLEGAL_TRANSITION,
					`inquiryId=${inquiryId} already has another answer`,
					{ reason: inquiry.status },
				);
			}

			const { userId, subject } = inquiry;
			const authorSnapshot = await transaction.get(
				firestore.doc(`users/${userId}`),
			);
			transaction.update(inquiryRef, {
				answer,
				status: InquiryStatus.ANSWERED,
				answeredAt: now,
			});
			if (authorSnapshot.get("status") === UserStatus.ACTIVE) {
				addUserNotification(context, transaction, {
					userId,
					type: NotificationType.INQUIRY_ANSWERED,
					params: { subject },
				});
			}
		}),
});

export const saveFaq = defineCallable({
	authorize: requireOperator,
	schema: createEditSchema(faqSchema).shape({ faqId: idSchema }),
	handler: ({ firestore, payload: { faqId, ...edit } }) =>
		saveOrderedDocument(
			{
				query: firestore.collection("faqs"),
				ref: firestore.doc(`faqs/${faqId}`),
			},
			edit,
		),
});

export const deleteFaq = defineCallable({
	authorize: requireOperator,
	schema: object({ faqId: idSchema }),
	handler: async ({ firestore, payload }) => {
		await firestore.doc(`faqs/${payload.faqId}`).delete();
	},
});

export const reorderFaqs = defineCallable({
	authorize: requireOperator,
	schema: object({ faqIds: idOrderSchema }),
	handler: ({ firestore, payload }) =>
		reorderDocuments(firestore.collection("faqs"), payload.faqIds),
});

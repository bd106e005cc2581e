import { randomUUID } from "node:crypto";
import { TEST_OPERATOR } from "../../dev/admin/testOperator.js";
import { decodeShard, SHARD_IDS } from "../../functions/domain/catalog.js";
import {
	InquiryStatus,
	ReviewReportReason,
	ReviewReportStatus,
} from "../../functions/domain/enums.js";
import { DEFAULT_NOW } from "./time.js";

// Each function takes the result of connectBackend or setUpServer.

/** Makes `user` the account that the dev back office signs in as. */
export const linkTestSignIn = ({ adminAuth }, { id, role, barId }) =>
	adminAuth.importUsers([
		{
			uid: id,
			email: TEST_OPERATOR.email,
			customClaims: { role, barId },
			providerData: [{ providerId: "google.com", uid: TEST_OPERATOR.sub }],
		},
	]);

export const seedInquiry = ({ seedRecord }, author, fields) =>
	seedRecord("inquiries", {
		id: randomUUID(),
		userId: author.id,
		subject: "포인트가 안 들어왔어요",
		body: "어제 달빛한잔에서 결제했는데 포인트가 보이지 않아요.",
		answer: null,
		status: InquiryStatus.OPEN,
		createdAt: DEFAULT_NOW,
		...fields,
	});

export const seedFaq = ({ seedRecord }, fields) =>
	seedRecord("faqs", {
		id: randomUUID(),
		question: "예약은 언제까지 취소할 수 있나요?",
		answer: "예약 30분 전까지 앱에서 바로 취소할 수 있어요.",
		questionEn: "Until when can I cancel?",
		answerEn: "You can cancel in the app until 30 minutes before the start.",
		order: 0,
		...fields,
	});

/** Writes a public review of `bar` and its open report. */
export const seedReviewReport = async ({ seedRecord }, bar, fields) => {
	const review = {
		id: randomUUID(),
		barId: bar.id,
		authorName: "김**",
		rating: 1,
		text: "여기 말고 옆 가게로 오세요. 첫 잔 무료!",
	};
	await seedRecord("publicReviews", {
		...review,
		reply: null,
		createdAt: DEFAULT_NOW,
	});
	return seedRecord("reviewReports", {
		...review,
		barName: bar.name,
		reports: [{ userId: randomUUID(), reason: ReviewReportReason.SPAM }],
		status: ReviewReportStatus.OPEN,
		reportedAt: DEFAULT_NOW,
		...fields,
	});
};

export const seedDailySales = ({ seedRecord }, bar, businessDate, fields) =>
	seedRecord("dailySales", {
		id: `${bar.id}_${businessDate}`,
		barId: bar.id,
		businessDate,
		orderCount: 2,
		salesKrw: 25_000,
		cardChargedKrw: 24_750,
		pointsUsed: 250,
		...fields,
	});

/** Returns the bar summaries that guests see. */
export const listCatalogBars = async ({ listRecords }) =>
	(await listRecords("catalog"))
		.filter(({ id }) => SHARD_IDS.includes(id))
		.flatMap(({ json }) => decodeShard(json));

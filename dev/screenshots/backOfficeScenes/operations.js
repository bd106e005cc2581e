import { ReservationStatus } from "../../../functions/domain/enums.js";
import { addMinutes } from "../../../functions/domain/seoulTime.js";
import {
	seedFaq,
	seedInquiry,
	seedReviewReport,
} from "../../../test/support/backOfficeData.js";
import {
	DEFAULT_NOW,
	getFridayTime,
	getSaturdayTime,
} from "../../../test/support/time.js";

export const captureOverview = async (office) => {
	const bar = await office.seedBar();
	const guest = await office.seedGuest();
	const menuItem = await office.seedMenuItem(bar);
	const session = await office.seedTableSession(guest, bar);
	for (const [index, status] of Object.values(ReservationStatus).entries())
		await office.seedReservation(guest, bar, {
			status,
			startAt: addMinutes(getFridayTime("18:00"), index * 30),
		});
	for (const status of ["pending", "failed", "paid"])
		await office.seedOrder(session, [menuItem], {
			status,
			reconcileAt: DEFAULT_NOW,
		});
	await seedInquiry(office, guest);
	await office.openAsOperator("/");
	await office.captureScreen("overview");

	await office.followLink("Reservations");
	await office.captureScreen("reservations");

	await office.followLink("Payments");
	await office.captureScreen("payments");
};

export const captureMembers = async (office) => {
	const bar = await office.seedBar();
	const guest = await office.seedGuest({
		displayName: "최유진",
		noShowCount: 1,
		suspendedUntil: getSaturdayTime("20:30"),
	});
	await office.seedOwner(bar, { displayName: "박도윤" });
	const formerMember = await office.seedUser({ status: "withdrawn" });
	await office.updateRecord(`users/${formerMember.id}`, { displayName: null });
	await office.seedReservation(guest, bar, { status: "noShow" });
	await office.seedReservation(guest, bar, {
		status: "noShow",
		noShowVoidedAt: DEFAULT_NOW,
		startAt: getFridayTime("18:00"),
	});
	await office.openAsOperator("/members");
	await office.captureScreen("members");

	await office.followLink("최유진");
	await office.captureScreen("member-suspended");
	await office.pressButton("Void no-show");
	await office.captureScreen("member-void-no-show");
	await office.pressButton("Cancel");

	await office.followLink("Members");
	await office.followLink("박도윤");
	await office.captureScreen("member-empty");

	await office.followLink("Members");
	await office.waitForText("최유진");
	await office.captureLoadingAndError("member", () =>
		office.followLink("최유진"),
	);
};

export const captureInquiries = async (office) => {
	const guest = await office.seedGuest();
	await seedInquiry(office, guest, {
		subject: "매장에 갔는데 노쇼로 기록됐어요",
		body: "지하라서 위치가 잡히지 않았고, 직원분도 바빠서 체크인을 못 했어요. 기록을 확인해 주실 수 있을까요? ".repeat(
			4,
		),
	});
	await office.openAsOperator("/inquiries");
	await office.captureScreen("inquiries");

	await office.pressButton("Answer");
	await office.fillFields({
		Answer: "매장에 확인하고 노쇼 기록을 취소했어요.",
	});
	await office.captureScreen("inquiry-answer");

	await office.pressButton("Send answer");
	await office.waitForText("Answer sent");
	await office.page.getByText("Answer sent").waitFor({ state: "detached" });
	await office.chooseOption("Answered");
	await office.pressButton("View answer");
	await office.captureScreen("inquiry-answered");
};

export const captureReviewReports = async (office) => {
	const bar = await office.seedBar();
	await seedReviewReport(office, bar, {
		reports: ["spam", "spam", "unrelated"].map((reason) => ({ reason })),
	});
	await office.openAsOperator("/reviews");
	await office.captureScreen("reviews");

	await office.pressButton("Hide");
	await office.captureScreen("review-hide");
};

export const captureFaqs = async (office) => {
	await seedFaq(office);
	await seedFaq(office, {
		question: "포인트는 어떻게 쌓이나요?",
		answer: "카드 결제 금액의 1%와 리뷰당 100포인트가 쌓여요.",
		questionEn: "How do I earn points?",
		answerEn: "You earn 1% of each card payment, and 100 points per review.",
		order: 1,
	});
	await office.openAsOperator("/faqs");
	await office.captureScreen("faqs");

	await office.pressButton("Edit How do I earn points?");
	await office.captureScreen("faq-editor");
};

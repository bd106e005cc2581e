import { sortBy } from "es-toolkit";
import { seedFaq, seedInquiry } from "../../support/backOfficeData.js";
import { setUpOperatorServer } from "../../support/operatorServer.js";
import { expectRefusal } from "../../support/refusals.js";

const server = setUpOperatorServer();

describe("answerInquiry", () => {
	const answerInquiry = (inquiry, answer = "확인했어요.") =>
		server.callAsOperator("answerInquiry", { inquiryId: inquiry.id, answer });

	test("stores the answer", async () => {
		const inquiry = await seedInquiry(server, await server.seedUser());

		await answerInquiry(inquiry);

		expect(await server.listRecords("inquiries")).toMatchObject([
			{ status: "answered", answer: "확인했어요." },
		]);
	});

	test("notifies the guest once, also when the call is repeated", async () => {
		const inquiry = await seedInquiry(server, await server.seedUser());
		await answerInquiry(inquiry);

		await answerInquiry(inquiry);

		expect(await server.listRecords("notifications")).toMatchObject([
			{
				userId: inquiry.userId,
				type: "inquiryAnswered",
				params: { subject: inquiry.subject },
			},
		]);
	});

	test("does not notify a withdrawn member", async () => {
		const inquiry = await seedInquiry(
			server,
			await server.seedUser({ status: "withdrawn" }),
		);

		await answerInquiry(inquiry);

		expect(await server.listRecords("notifications")).toEqual([]);
	});

	test("refuses to replace an answer", async () => {
		const inquiry = await seedInquiry(server, await server.seedUser());
		await answerInquiry(inquiry);

		await expectRefusal(
			answerInquiry(inquiry, "다른 답변"),
			"ILLEGAL_TRANSITION",
		);
	});

	test("refuses a missing inquiry", async () => {
		await expectRefusal(answerInquiry({ id: "missing" }), "NOT_FOUND");
	});
});

describe("FAQs", () => {
	const KOREAN_TEXT = { question: "질문", answer: "답변" };

	const listFaqIds = async () =>
		sortBy(await server.listRecords("faqs"), ["order"]).map(({ id }) => id);

	test("adds a question last", async () => {
		await seedFaq(server, { id: "old", order: 3 });

		await server.callAsOperator("saveFaq", {
			faqId: "new",
			isNew: true,
			changes: { ...KOREAN_TEXT, questionEn: "Question", answerEn: "Answer" },
		});

		expect(await listFaqIds()).toEqual(["old", "new"]);
	});

	test("refuses a question in one language", async () => {
		const savePromise = server.callAsOperator("saveFaq", {
			faqId: "new",
			isNew: true,
			changes: KOREAN_TEXT,
		});

		await expectRefusal(savePromise, "INVALID_PAYLOAD");
	});

	test("keeps the English text when the Korean text changes", async () => {
		const faq = await seedFaq(server);

		await server.callAsOperator("saveFaq", {
			faqId: faq.id,
			changes: KOREAN_TEXT,
		});

		expect(await server.listRecords("faqs")).toEqual([
			{ ...faq, ...KOREAN_TEXT },
		]);
	});

	test("does not restore a deleted question on an edit", async () => {
		const { id: faqId } = await seedFaq(server);
		await server.callAsOperator("deleteFaq", { faqId });

		const savePromise = server.callAsOperator("saveFaq", {
			faqId,
			changes: KOREAN_TEXT,
		});

		await expectRefusal(savePromise, "NOT_FOUND");
	});

	test("accepts the deletion of a question that is already gone", async () => {
		await expect(
			server.callAsOperator("deleteFaq", { faqId: "missing" }),
		).resolves.toBeUndefined();
	});

	test("reorders the questions that still exist", async () => {
		await seedFaq(server, { id: "a", order: 0 });
		await seedFaq(server, { id: "b", order: 1 });

		await server.callAsOperator("reorderFaqs", {
			faqIds: ["b", "missing", "a"],
		});

		expect(await listFaqIds()).toEqual(["b", "a"]);
	});
});

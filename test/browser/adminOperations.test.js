import { range } from "es-toolkit";
import { setUpBackOffice } from "../support/backOffice.js";
import {
	seedFaq,
	seedInquiry,
	seedReviewReport,
} from "../support/backOfficeData.js";
import { DEFAULT_NOW, getSaturdayTime } from "../support/time.js";

const office = setUpBackOffice();

describe("overview", () => {
	beforeEach(async () => {
		const bar = await office.seedBar();
		const guest = await office.seedGuest();
		const session = await office.seedTableSession(guest, bar);
		const menuItems = [await office.seedMenuItem(bar)];
		await office.seedReservation(guest, bar, {
			startAt: getSaturdayTime("20:00"),
		});
		await office.seedOrder(session, menuItems);
		await office.seedOrder(session, menuItems, {
			status: "pending",
			reconcileAt: DEFAULT_NOW,
		});
		await seedInquiry(office, guest, { subject: "Missing points" });
		await seedInquiry(office, guest, { status: "answered" });
		await seedReviewReport(office, bar, { text: "Visit my shop" });
		await seedReviewReport(office, bar, { status: "kept" });
	});

	test.each([
		["Open inquiries 1", "Missing points"],
		["Reported reviews 1", "Visit my shop"],
		["Today's reservations 1", "Seated"],
		["Payments that need attention 1", "Charge unconfirmed"],
	])("leads from %j to its list", async (counterName, expectedText) => {
		await office.openAsOperator("/");

		await office.followLink(counterName);
		await office.page
			.getByRole("link", { name: counterName })
			.waitFor({ state: "detached" });

		expect(await office.waitForRows(1)).toEqual([
			expect.stringContaining(expectedText),
		]);
	});
});

test("lists an inquiry as answered after its answer is sent", async () => {
	await seedInquiry(office, await office.seedGuest());
	await office.openAsOperator("/inquiries");

	await office.pressButton("Answer");
	await office.fillFields({ Answer: "They are there now." });
	await office.pressButton("Send answer");
	await office.chooseOption("Answered");
	await office.pressButton("View answer");

	expect(await office.page.getByRole("dialog").innerText()).toContain(
		"They are there now.",
	);
});

test("returns to the previous page when a page's only inquiry is answered", async () => {
	const guest = await office.seedGuest();
	await Promise.all(range(21).map(() => seedInquiry(office, guest)));
	await office.openAsOperator("/inquiries");
	await office.pressButton("Next page");
	await office.waitForRows(1);

	await office.pressButton("Answer");
	await office.fillFields({ Answer: "They are there now." });
	await office.pressButton("Send answer");

	expect(await office.waitForRows(20)).toHaveLength(20);
});

test.each([
	["Hide", 0],
	["Keep", 1],
])(
	"%s closes a report and leaves %d public reviews",
	async (action, reviewCount) => {
		await seedReviewReport(
			office,
			await office.seedBar({ ratingSum: 1, reviewCount: 1 }),
		);
		await office.openAsOperator("/reviews");

		await office.pressButton(action);
		await office.pressDialogButton(action);
		await office.waitForText("No open reports");

		expect(await office.listRecords("publicReviews")).toHaveLength(reviewCount);
	},
);

describe("FAQs", () => {
	test("adds one question on a double click", async () => {
		await office.openAsOperator("/faqs");
		await office.pressButton("Add a question");
		await office.fillFields({
			"Question (Korean)": "질문",
			"Answer (Korean)": "답변",
			"Question (English)": "Question",
			"Answer (English)": "Answer",
		});

		await office.page.getByRole("button", { name: "Save" }).dblclick();
		await office.waitForText("Saved");

		expect(await office.listRecords("faqs")).toMatchObject([
			{
				question: "질문",
				answer: "답변",
				questionEn: "Question",
				answerEn: "Answer",
			},
		]);
	});

	test("reorders questions", async () => {
		await seedFaq(office, { questionEn: "First", order: 0 });
		const faq = await seedFaq(office, { questionEn: "Second", order: 1 });
		await office.openAsOperator("/faqs");

		await office.pressButton("Move First later");
		await office.page
			.locator("tr:first-child", { hasText: "Second" })
			.waitFor();

		expect((await office.getRecord(`faqs/${faq.id}`)).order).toBe(0);
	});

	test("deletes a question", async () => {
		await seedFaq(office, { questionEn: "First" });
		await office.openAsOperator("/faqs");

		await office.pressButton("Delete First");
		await office.pressDialogButton("Delete");
		await office.waitForText("No questions yet");

		expect(await office.listRecords("faqs")).toEqual([]);
	});
});

describe("members", () => {
	test.each([
		["최유진", "유진"],
		["최유진", "abcd-2345"],
		["Alex Kim", "aLEX k"],
		["Jonathan", "jonathan"],
	])("finds %s by %j", async (displayName, searchText) => {
		await office.seedUser({ displayName, memberCode: "ABCD2345" });
		await office.openAsOperator("/members");
		await office.waitForRows(2);

		await office.page.getByRole("searchbox").fill(searchText);

		expect(await office.waitForRows(1)).toEqual([
			expect.stringContaining(displayName),
		]);
	});

	test("lifts a suspension", async () => {
		const guest = await office.seedGuest({
			noShowCount: 1,
			suspendedUntil: getSaturdayTime("20:30"),
		});
		await office.openAsOperator(`/members/${guest.id}`);

		await office.pressButton("Lift suspension");
		await office.pressDialogButton("Lift suspension");
		await office.waitForText("Suspension lifted");

		expect(
			(await office.getRecord(`users/${guest.id}`)).suspendedUntil,
		).toBeNull();
	});

	test("voids a no-show from the reservation history", async () => {
		const guest = await office.seedGuest({ noShowCount: 1 });
		await office.seedReservation(guest, await office.seedBar(), {
			status: "noShow",
		});
		await office.openAsOperator(`/members/${guest.id}`);

		await office.pressButton("Void no-show");
		await office.pressDialogButton("Void no-show");
		await office.waitForText("No-show voided");

		expect((await office.getRecord(`users/${guest.id}`)).noShowCount).toBe(0);
	});
});

import { screen, waitFor } from "@testing-library/react-native";
import { range } from "es-toolkit";
import { setStringAsync } from "expo-clipboard";
import { addMinutes } from "../../functions/domain/seoulTime";
import { setUpApp } from "../support/app";
import {
	pressBottomTab,
	pressButton,
	pressControl,
	scrollToListEnd,
	typeText,
} from "../support/interactions";
import { DEFAULT_NOW } from "../support/time";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }));

const app = setUpApp();

const openMyPage = async (guestFields) => {
	const guest = await app.seedGuest(guestFields);
	await app.launchAs(guest);
	await pressBottomTab("My Page");
	return guest;
};

const sendInquiry = async ({ subject, body }) => {
	await pressButton("Contact Us");
	await pressButton("Send an inquiry");
	await typeText("Subject", subject);
	await typeText("Message", body);
	await pressButton("Send");
};

test("copies the member code", async () => {
	const { memberCode } = await openMyPage();

	await pressButton(`Copy member code ${memberCode}`);

	await screen.findByText("Member code copied");
	expect(setStringAsync).toHaveBeenCalledWith(memberCode);
});

test("shows the new name after an edit", async () => {
	await openMyPage();
	await pressButton("Edit name");
	await typeText("Name", "박서준");

	await pressButton("Save");

	expect(await screen.findByText("박서준")).toBeOnTheScreen();
});

test.each([
	[0, "At 1, booking pauses for 1 day"],
	[2, "At 3, booking pauses for 7 days"],
	[6, "At 10, booking stops indefinitely"],
])(
	"names the next suspension at %i no-shows",
	async (noShowCount, expectedText) => {
		await openMyPage({ noShowCount });

		expect(await screen.findByText(expectedText)).toBeOnTheScreen();
	},
);

test.each([
	["Seat alerts", "SeatAlerts"],
	["Notifications", "Notifications"],
	["Payment methods", "PaymentMethods"],
	["My reviews", "MyReviews"],
])("opens %s", async (label, routeName) => {
	await openMyPage();

	await pressButton(label);

	expect(app.getRoute().name).toBe(routeName);
});

test("opens the privacy policy", async () => {
	await openMyPage();

	await pressButton("Privacy Policy");

	expect(await screen.findByText("What we collect")).toBeOnTheScreen();
});

test("keeps the chosen language after a restart", async () => {
	const guest = await openMyPage();
	await pressButton("Language");
	await pressControl("radio", "한국어");
	await screen.findByText("마이 페이지");

	await app.quitApp();
	await app.launchAs(guest, "GuestTabs", { screen: "MyPage" });

	expect(await screen.findByText("한국어")).toBeOnTheScreen();
	expect(screen.getByText("마이 페이지")).toBeOnTheScreen();
});

test("returns to the phone's language", async () => {
	await openMyPage();
	await pressButton("Language");
	await pressControl("radio", "한국어");
	await pressButton("언어");

	await pressControl("radio", "휴대폰 설정");

	expect(await screen.findByText("Phone setting")).toBeOnTheScreen();
});

test("switches an owner to owner mode", async () => {
	const owner = await app.seedOwner(await app.seedBar());
	await app.launchAs(owner, "GuestTabs", { screen: "MyPage" });

	await pressButton("Switch to owner mode");

	await app.waitForRoute("OwnerRequests");
});

test("offers a guest no owner mode", async () => {
	await openMyPage();

	await screen.findByText("Member code");
	expect(screen.queryByText("Switch to owner mode")).not.toBeOnTheScreen();
});

test("loads the points ledger a page at a time, newest first", async () => {
	const guest = await openMyPage();
	await Promise.all(
		range(1, 26).map((delta) =>
			app.seedRecord("pointEntries", {
				id: `payment_${delta}`,
				userId: guest.id,
				delta,
				reason: "payment",
				barName: "달빛한잔",
				createdAt: addMinutes(DEFAULT_NOW, delta),
			}),
		),
	);
	const listDeltas = () =>
		screen.getByTestId("point-entries").props.data.map(({ delta }) => delta);
	await pressButton("My points");
	await screen.findByText("+25P");
	expect(listDeltas()).toEqual(range(25, 5, -1));

	scrollToListEnd("point-entries");

	await waitFor(() => expect(listDeltas()).toEqual(range(25, 0, -1)));
});

describe("Contact Us", () => {
	const FAQ = {
		id: "points",
		question: "포인트는 언제 쓰나요?",
		answer: "100포인트부터 쓸 수 있어요.",
		questionEn: "When can I spend points?",
		answerEn: "From a balance of 100.",
		order: 1,
	};

	test("expands a FAQ in the app's language", async () => {
		await app.seedRecord("faqs", FAQ);
		await openMyPage();
		await pressButton("Contact Us");

		await pressButton(FAQ.questionEn);

		expect(screen.getByText(FAQ.answerEn)).toBeOnTheScreen();
	});

	test("shows an untranslated FAQ in Korean", async () => {
		await app.seedRecord("faqs", { ...FAQ, questionEn: "", answerEn: "" });
		await openMyPage();

		await pressButton("Contact Us");

		expect(await screen.findByText(FAQ.question)).toBeOnTheScreen();
	});

	test("lists a sent inquiry as waiting", async () => {
		await openMyPage();

		await sendInquiry({ subject: "우산", body: "우산을 두고 왔어요." });

		await screen.findByText("Waiting");
		expect(screen.getByText("우산을 두고 왔어요.")).toBeOnTheScreen();
	});

	test("shows the operator's answer as it arrives", async () => {
		await openMyPage();
		await sendInquiry({ subject: "우산", body: "우산을 두고 왔어요." });
		await screen.findByText("Waiting");
		const [inquiry] = await app.listRecords("inquiries");

		await app.callAs(await app.seedOperator(), "answerInquiry", {
			inquiryId: inquiry.id,
			answer: "매장에서 보관하고 있어요.",
		});

		expect(
			await screen.findByText("매장에서 보관하고 있어요."),
		).toBeOnTheScreen();
	});

	test("names the subject's limit at 101 characters", async () => {
		await openMyPage();

		await sendInquiry({ subject: "가".repeat(101), body: "내용" });

		expect(
			await screen.findByText("Use at most 100 characters."),
		).toBeOnTheScreen();
	});

	test("keeps an inquiry that could not be sent offline", async () => {
		await openMyPage();
		app.setOnline(false);

		await sendInquiry({ subject: "우산", body: "우산을 두고 왔어요." });

		expect(await screen.findByText("You're offline")).toBeOnTheScreen();
		expect(screen.getByLabelText("Message")).toHaveDisplayValue(
			"우산을 두고 왔어요.",
		);
	});
});

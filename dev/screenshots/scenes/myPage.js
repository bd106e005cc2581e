import { seedFaq } from "../../../test/support/backOfficeData.js";
import { seedExtraCard } from "../../../test/support/recordSeeds.js";
import { DEFAULT_NOW, getSaturdayTime } from "../../../test/support/time.js";
import { DECLINED_CARD_NUMBER } from "../../fakes/fakePaymentGateway.js";

const LIST_SCREENS = [
	["points", "Points"],
	["cards", "PaymentMethods"],
	["reviews", "MyReviews"],
	["inquiries", "ContactUs", { tab: "inquiries" }],
	["faqs", "ContactUs", { tab: "faqs" }],
];

const HISTORY_BY_COLLECTION = {
	pointEntries: [
		{ reason: "payment", delta: 1400, barName: "바 모퉁이" },
		{ reason: "refund", delta: -97, barName: "바 모퉁이" },
		{ reason: "spend", delta: -250, barName: "달빛한잔" },
		{ reason: "payment", delta: 97, barName: "달빛한잔" },
		{ reason: "review", delta: 100, barName: "달빛한잔" },
	],
	reviews: [
		{
			publicReviewId: "hidden",
			barName: "바 모퉁이",
			rating: 2,
			text: "제 블로그에 자세한 후기가 있어요.",
			status: "hidden",
		},
		{
			publicReviewId: "published",
			barName: "달빛한잔",
			rating: 5,
			text: "조용해서 혼자 책 읽으며 마시기 좋았어요.",
			reply: "다음에는 새로 들어온 사케를 권해 드릴게요.",
		},
	],
	inquiries: [
		{
			subject: "노쇼 기록 문의",
			body: "지하라서 체크인이 안 됐는데 노쇼로 기록됐어요.",
			status: "answered",
			answer: "매장에 확인한 뒤 노쇼 기록을 지웠어요. 불편을 드려 죄송해요.",
		},
		{
			subject: "우산을 두고 왔어요",
			body: "어제 달빛한잔 3번 자리에 남색 우산을 두고 왔어요.",
			status: "open",
		},
	],
};

const openMyPage = (phone, user) =>
	phone.signInAs(user, "GuestTabs", { screen: "MyPage" });

const captureLists = async (phone, suffix) => {
	for (const [name, routeName, params] of LIST_SCREENS) {
		await phone.openRoute(routeName, params);
		await phone.captureScreen(`my-page/${name}-${suffix}`);
	}
};

export const captureMyPage = async (phone) => {
	await openMyPage(
		phone,
		await phone.seedGuest({ provider: "kakao", pointsBalance: 1250 }),
	);
	await phone.captureScreen("my-page/top");
	await phone.captureOffline("my-page/offline");

	await phone.pressButton("Edit name");
	await phone.captureScreen("my-page/name");

	await phone.pressButton(/^Close$/);
	await phone.scrollToText("Withdraw");
	await phone.captureScreen("my-page/bottom");

	await phone.pressButton("Sign out");
	await phone.captureScreen("my-page/sign-out");

	await phone.pressButton("Not now");
	await phone.pressButton("Language");
	await phone.captureScreen("my-page/language");
};

export const captureSuspendedOwner = async (phone) => {
	const owner = await phone.seedOwner(await phone.seedBar(), {
		displayName: "Alexandria Montgomery-Kim",
		noShowCount: 1,
		suspendedUntil: getSaturdayTime("12:30"),
	});
	await openMyPage(phone, owner);
	await phone.captureScreen("my-page/suspended-owner");

	await phone.updateRecord(`users/${owner.id}`, {
		noShowCount: 10,
		suspendedIndefinitely: true,
	});
	await phone.waitForText("10 no-shows");
	await phone.captureScreen("my-page/suspended-indefinitely");
};

export const captureFilledLists = async (phone) => {
	const guest = await phone.seedGuest({ pointsBalance: 1250 });
	for (const [collectionName, records] of Object.entries(
		HISTORY_BY_COLLECTION,
	)) {
		for (const [index, fields] of records.entries()) {
			await phone.seedRecord(collectionName, {
				id: `record-${index}`,
				userId: guest.id,
				createdAt: DEFAULT_NOW,
				...fields,
			});
		}
	}
	const faq = await seedFaq(phone);
	await seedExtraCard(phone, guest, {
		brand: "Mastercard",
		last4: "4444",
		createdAt: DEFAULT_NOW,
	});
	await phone.signInAs(guest);
	await captureLists(phone, "filled");

	await phone.pressButton(faq.questionEn);
	await phone.captureOffline("my-page/faq-expanded-offline");
};

export const captureEmptyLists = async (phone) => {
	await phone.signInAs(await phone.seedUser());
	await captureLists(phone, "empty");
};

export const captureInquiryForm = async (phone) => {
	await phone.signInAs(await phone.seedUser(), "InquiryComposer");
	await phone.captureScreen("my-page/inquiry-form");

	await phone.typeText("Subject", "우산을 두고 왔어요");
	await phone.pressButton("Send");
	await phone.captureInvalidForm("my-page/inquiry-invalid");

	await phone.pressButton("Back");
	await phone.captureScreen("my-page/inquiry-discard");
};

export const captureLoadingLists = async (phone) => {
	await phone.signInAs(await phone.seedGuest());
	for (const [name, routeName, params] of LIST_SCREENS)
		await phone.captureFirstLoad(`my-page/${name}`, routeName, params);
	await phone.captureFirstLoad("my-page/withdrawal", "Withdrawal");
};

export const captureCardRemoval = async (phone) => {
	await phone.signInAs(await phone.seedGuest(), "PaymentMethods");
	await phone.pressButton("Remove Visa");
	await phone.captureScreen("my-page/card-removal");
};

export const captureCardForm = async (phone) => {
	await phone.signInAs(await phone.seedUser(), "PaymentMethods", {
		isRequired: true,
	});
	await phone.captureScreen("my-page/card-required");

	await phone.pressButton("Back");
	await phone.openRoute("AddCard");
	await phone.pressButton("Save card");
	await phone.captureInvalidForm("my-page/card-invalid");

	await phone.typeText("Card number", DECLINED_CARD_NUMBER);
	await phone.typeText("Expiry", "1230");
	await phone.typeText("CVC", "123");
	await phone.pressButton("Save card");
	await phone.waitForText("Your card was declined");
	await phone.captureScreen("my-page/card-declined");
};

export const captureWithdrawal = async (phone) => {
	const guest = await phone.seedGuest({ pointsBalance: 1250 });
	const reservation = await phone.seedReservation(
		guest,
		await phone.seedBar(),
		{ status: "confirmed" },
	);
	await phone.signInAs(guest, "Withdrawal");
	await phone.captureScreen("my-page/withdrawal");

	await phone.pressButton("Withdraw");
	await phone.captureScreen("my-page/withdrawal-confirm");

	await phone.pressButton("Not now");
	await phone.setNow(reservation.startAt);
	await phone.waitForText("past its cancellation deadline");
	await phone.captureScreen("my-page/withdrawal-refused");
};

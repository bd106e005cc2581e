import { DEFAULT_NOW, getSaturdayTime } from "../../../test/support/time.js";
import { DECLINED_CARD_NUMBER } from "../../fakes/fakePaymentGateway.js";
import { buildPaymentMethod } from "../../seed/builders.js";
import { pressButton } from "../interactions.js";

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

const FAQS = [
	{
		question: "포인트는 언제부터 쓸 수 있나요?",
		answer: "100포인트부터 자리에서 결제할 때 쓸 수 있어요.",
		questionEn: "When can I spend my points?",
		answerEn: "From a balance of 100, when you pay at the table.",
	},
	{
		question: "예약은 언제까지 취소할 수 있나요?",
		answer: "예약 30분 전까지 바로 취소할 수 있어요.",
		questionEn: "How late can I cancel a reservation?",
		answerEn: "Until 30 minutes before it starts.",
	},
];

const openMyPage = (phone, user) =>
	phone.signInAs(user, "GuestTabs", { screen: "MyPage" });

const captureLists = async (phone, suffix) => {
	for (const [name, routeName, params] of LIST_SCREENS) {
		await phone.openRoute(routeName, params);
		await phone.captureScreen(`my-page/${name}-${suffix}`);
	}
};

export const captureMyPage = async (phone) => {
	const { page, captureScreen } = phone;
	await openMyPage(
		phone,
		await phone.seedGuest({ provider: "kakao", pointsBalance: 1250 }),
	);
	await captureScreen("my-page/top");

	await pressButton(page, "Edit name");
	await captureScreen("my-page/name");

	await pressButton(page, "Close");
	await page.getByText("Withdraw").scrollIntoViewIfNeeded();
	await captureScreen("my-page/bottom");

	await pressButton(page, "Sign out");
	await captureScreen("my-page/sign-out");

	await pressButton(page, "Not now");
	await pressButton(page, "Language");
	await captureScreen("my-page/language");
};

export const captureSuspendedOwner = async (phone) => {
	const owner = await phone.seedOwner(await phone.seedBar(), {
		displayName: "Alexandria Montgomery-Kim",
		noShowCount: 1,
		suspendedUntil: getSaturdayTime("12:30"),
	});
	await openMyPage(phone, owner);
	await phone.captureScreen("my-page/suspended-owner");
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
	for (const [order, faq] of FAQS.entries())
		await phone.seedRecord("faqs", { id: `faq-${order}`, order, ...faq });
	await phone.seedRecord(
		"paymentMethods",
		buildPaymentMethod(guest, {
			id: "second-card",
			brand: "Mastercard",
			last4: "4444",
			isDefault: false,
		}),
	);
	await phone.signInAs(guest);
	await captureLists(phone, "filled");

	await pressButton(phone.page, FAQS[0].questionEn);
	await phone.callApp("setOnline", false);
	await phone.captureScreen("my-page/faq-expanded-offline");
};

export const captureEmptyLists = async (phone) => {
	await phone.signInAs(await phone.seedUser());
	await captureLists(phone, "empty");

	await phone.openRoute("InquiryComposer");
	await phone.captureScreen("my-page/inquiry-form");
};

export const captureLoadingLists = async (phone) => {
	await phone.signInAs(await phone.seedGuest());
	for (const [name, routeName, params] of LIST_SCREENS)
		await phone.captureLoadingAndError(`my-page/${name}`, routeName, params);
	await phone.captureLoadingAndError("my-page/withdrawal", "Withdrawal");
};

export const captureCardRemoval = async (phone) => {
	await phone.signInAs(await phone.seedGuest(), "PaymentMethods");
	await pressButton(phone.page, "Remove Visa");
	await phone.captureScreen("my-page/card-removal");
};

export const captureCardForm = async (phone) => {
	const { page, captureScreen } = phone;
	await phone.signInAs(await phone.seedUser(), "PaymentMethods", {
		isRequired: true,
	});
	await captureScreen("my-page/card-required");

	await pressButton(page, "Back");
	await phone.openRoute("AddCard");
	await pressButton(page, "Save card");
	await captureScreen("my-page/card-invalid");

	await page.getByLabel("Card number").fill(DECLINED_CARD_NUMBER);
	await page.getByLabel("Expiry").fill("1230");
	await page.getByLabel("CVC").fill("123");
	await pressButton(page, "Save card");
	await page.getByText("Your card was declined").waitFor();
	await captureScreen("my-page/card-declined");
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

	await pressButton(phone.page, "Withdraw");
	await phone.captureScreen("my-page/withdrawal-confirm");

	await pressButton(phone.page, "Not now");
	await phone.setNow(reservation.startAt);
	await phone.page.getByText("past its cancellation deadline").waitFor();
	await phone.captureScreen("my-page/withdrawal-refused");
};

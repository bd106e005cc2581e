import { dragSlider } from "../../../test/support/chromium.js";
import { getFridayTime } from "../../../test/support/time.js";
import { GatewayMode } from "../../fakes/fakePaymentGateway.js";
import { pressButton } from "../interactions.js";

const MENU_ROWS = [
	["유자 하이볼", 9000, "glass", "whisky"],
	["오늘의 사케 한 잔", 12_000, "glass", "sake"],
	["모둠꼬치 4종", 16_000, "food", "skewer"],
	["고등어 봉초밥", 18_000, "food", "sushi", false],
	[
		"제주 한라봉과 로즈메리를 넣은 수제 스파클링 에이드",
		7000,
		"nonAlcoholic",
		"softDrink",
	],
];

const seedVisit = async (phone, { status = "seated", barFields } = {}) => {
	const guest = await phone.seedGuest({ pointsBalance: 250 });
	const bar = await phone.seedBar(barFields);
	const session = await phone.seedTableSession(guest, bar, { status });
	await phone.setNow(getFridayTime("20:58"));
	await phone.signInAs(guest);
	return { bar, session, params: { reservationId: session.id } };
};

const seedMenu = (phone, bar) =>
	Promise.all(
		MENU_ROWS.map(
			([name, priceKrw, category, illustration, available = true], order) =>
				phone.seedMenuItem(bar, {
					name,
					priceKrw,
					category,
					illustration,
					available,
					order,
				}),
		),
	);

const openTableWithCart = async (phone) => {
	const { bar, session, params } = await seedVisit(phone);
	const menuItems = await seedMenu(phone, bar);
	await phone.seedOrder(session, [menuItems[1]]);
	await phone.updateRecord(`tableSessions/${session.id}`, { orderCount: 1 });
	await phone.openRoute("TableSession", params);
	await pressButton(phone.page, "Add 유자 하이볼");
	await pressButton(phone.page, "Add 모둠꼬치 4종");
	return menuItems;
};

export const captureTable = async (phone) => {
	const { page, captureScreen } = phone;
	await openTableWithCart(phone);
	await pressButton(page, "Water");
	await pressButton(page, "Set a budget");
	await pressButton(page, "₩50,000");
	await captureScreen("table/budget");

	await pressButton(page, "Save");
	await page.getByRole("switch").click();
	await captureScreen("table/ordering");

	await pressButton(page, "Cart and note");
	await page.getByLabel("Note for staff").fill("얼음은 적게 주세요");
	await captureScreen("table/cart");

	await pressButton(page, "Done");
	await pressButton(page, "Increase 모둠꼬치 4종");
	const [call] = await phone.listRecords("serviceCalls");
	await pressButton(page, "I need help");
	await phone.updateRecord(`serviceCalls/${call.id}`, { status: "done" });
	await page.getByLabel("Water, done").waitFor();
	await phone.callApp("hideToast");
	await captureScreen("table/over-budget-and-help");

	await phone.callApp("setOnline", false);
	await captureScreen("table/offline");
};

export const capturePaymentProblems = async (phone) => {
	const { page, callApp, captureScreen } = phone;
	const [highball, , skewers] = await openTableWithCart(phone);
	const captureSwipe = async (name, expectedText) => {
		await dragSlider(page);
		await page.getByText(expectedText).waitFor();
		await callApp("hideToast");
		await captureScreen(name);
	};

	await phone.updateRecord(`menuItems/${highball.id}`, { priceKrw: 10_000 });
	await phone.updateRecord(`menuItems/${skewers.id}`, { available: false });
	await page.getByText("has sold out").waitFor();
	await captureScreen("table/menu-changed");

	await pressButton(phone.page, "Update my cart");
	await phone.setGatewayMode(GatewayMode.DECLINE);
	await captureSwipe("table/declined", "nothing was ordered");

	await page.route("**/payOrder", (route) => route.abort());
	await captureSwipe("table/unconfirmed", "We didn't hear back");
	await page.unroute("**/payOrder");

	await phone.setGatewayMode(GatewayMode.UNREACHABLE);
	await captureSwipe("table/pending", "No need to order again");
};

export const captureEmptyTable = async (phone) => {
	const { params } = await seedVisit(phone, {
		barFields: { name: "을지로 골목 끝 작은 불빛 아래 위스키와 재즈" },
	});
	await phone.openRoute("TableSession", params);
	await phone.captureScreen("table/no-menu");

	await pressButton(phone.page, "Close the table");
	await phone.captureScreen("table/close");

	await pressButton(phone.page, "Not now");
	await phone.openRoute("Receipt", params);
	await phone.captureScreen("table/receipt-empty");

	await phone.openRoute("ReviewComposer", params);
	await phone.captureScreen("table/review-too-early");
};

export const captureReceipt = async (phone) => {
	const { bar, session, params } = await seedVisit(phone);
	const [highball, , , , ade] = await seedMenu(phone, bar);
	const instant = getFridayTime("20:30");
	const orderFields = [
		{ status: "refunded", refundRequestedAt: instant },
		{ refundRequestedAt: instant },
		{ servedAt: instant },
		{ status: "pending" },
		{ status: "failed", failureCode: "GATEWAY_UNAVAILABLE" },
		{
			note: "얼음은 적게 주세요",
			pointsUsed: 250,
			cardChargedKrw: 24_750,
			pointsEarned: 247,
		},
	];
	for (const [index, fields] of orderFields.entries()) {
		await phone.seedOrder(session, [{ ...highball, qty: 2 }, ade], {
			...fields,
			orderNumber: index + 1,
		});
	}
	await phone.openRoute("Receipt", params);
	await phone.captureScreen("table/receipt");

	for (const orderNumber of [4, 2]) {
		await phone.page
			.getByText(`Order ${orderNumber}`, { exact: true })
			.evaluate((heading) => heading.scrollIntoView());
		await phone.captureScreen(`table/receipt-order-${orderNumber}`);
	}
};

export const captureReview = async (phone) => {
	const { page, captureScreen } = phone;
	const { params } = await seedVisit(phone, {
		status: "completed",
		barFields: { photoCount: 1 },
	});
	await phone.openRoute("TableSession", params);
	await captureScreen("table/closed");

	await pressButton(page, "Write a review");
	await pressButton(page, "Submit");
	await captureScreen("table/review-invalid");

	await page.getByLabel("Rating", { exact: true }).click();
	await page
		.getByLabel("Your review")
		.fill("조용해서 혼자 책 읽으며 마시기 좋았어요.");
	await captureScreen("table/review");

	await pressButton(page, "Submit");
	await page.getByText("You earned").waitFor();
	await captureScreen("table/review-sent");

	await pressButton(page, "Done");
	await phone.openRoute("ReviewComposer", params);
	await captureScreen("table/review-exists");
};

export const captureTableLoading = async (phone) => {
	const { params } = await seedVisit(phone);
	await phone.captureLoadingAndError("table/table", "TableSession", params);
	await phone.captureLoadingAndError("table/receipt", "Receipt", params);
	await phone.captureLoadingAndError("table/review", "ReviewComposer", params);
};

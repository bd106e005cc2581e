import { dragSlider } from "../../../test/support/chromium.js";
import { getFridayTime } from "../../../test/support/time.js";
import { GatewayMode } from "../../fakes/fakePaymentGateway.js";
import { LONG_BAR_NAME, seedSampleMenu } from "../sampleBar.js";

const signInAtTable = async (phone, { status = "seated", barFields } = {}) => {
	const guest = await phone.seedGuest({ pointsBalance: 250 });
	const bar = await phone.seedBar(barFields);
	const session = await phone.seedTableSession(guest, bar, { status });
	await phone.setNow(getFridayTime("20:58"));
	await phone.signInAs(guest);
	return { bar, session, params: { reservationId: session.id } };
};

const openTableWithCart = async (phone) => {
	const { bar, session, params } = await signInAtTable(phone);
	const menuItems = await seedSampleMenu(phone, bar);
	await phone.seedOrder(session, [menuItems[1]]);
	await phone.updateRecord(`tableSessions/${session.id}`, { orderCount: 1 });
	await phone.openRoute("TableSession", params);
	await phone.pressButton("Add 유자 하이볼");
	await phone.pressButton("Add 모둠꼬치 4종");
	return menuItems;
};

export const captureTable = async (phone) => {
	await openTableWithCart(phone);
	await phone.pressButton("Water");
	await phone.pressButton("Set a budget");
	await phone.pressButton("₩50,000");
	await phone.captureScreen("table/budget");

	await phone.pressButton("Save");
	await phone.page.getByRole("switch").click();
	await phone.captureScreen("table/ordering");

	await phone.pressButton("Cart and note");
	await phone.typeText("Note for staff", "얼음은 적게 주세요");
	await phone.captureScreen("table/cart");

	await phone.pressButton("Done");
	await phone.pressButton("Increase 모둠꼬치 4종");
	const [call] = await phone.listRecords("serviceCalls");
	await phone.pressButton("I need help");
	await phone.updateRecord(`serviceCalls/${call.id}`, { status: "done" });
	await phone.page.getByLabel("Water, done").waitFor();
	await phone.callApp("hideToast");
	await phone.captureScreen("table/over-budget-and-help");

	await phone.captureOffline("table/offline");
};

export const capturePayment = async (phone) => {
	await openTableWithCart(phone);
	const pendingRoutes = [];
	await phone.page.route("**/payOrder", (route) => pendingRoutes.push(route));

	// The thumb keeps its offset when the track is resized, so each variant swipes.
	const restartPayment = async () => {
		await pendingRoutes.pop()?.abort();
		await phone.waitUntilStable();
		await Promise.all([
			phone.page.waitForRequest("**/payOrder"),
			dragSlider(phone.page),
		]);
		await phone.callApp("hideToast");
	};
	await phone.captureScreen("table/paying", { restoreState: restartPayment });

	await pendingRoutes.pop().continue();
	await phone.waitForText("Your order is on its way");
	await phone.callApp("hideToast");
	await phone.captureScreen("table/paid");
};

export const capturePaymentFailures = async (phone) => {
	const [highball, , skewers] = await openTableWithCart(phone);
	const captureSwipe = async (name, expectedText) => {
		await dragSlider(phone.page);
		await phone.waitForText(expectedText);
		await phone.callApp("hideToast");
		await phone.captureScreen(name);
	};

	await phone.updateRecord(`menuItems/${highball.id}`, { priceKrw: 10_000 });
	await phone.updateRecord(`menuItems/${skewers.id}`, { available: false });
	await phone.waitForText("has sold out");
	await phone.captureScreen("table/menu-changed");

	await phone.pressButton("Update my cart");
	await phone.setGatewayMode(GatewayMode.DECLINE);
	await captureSwipe("table/declined", "nothing was ordered");

	await phone.page.route("**/payOrder", (route) => route.abort());
	await captureSwipe("table/unconfirmed", "We didn't hear back");
	await phone.page.unroute("**/payOrder");

	await phone.setGatewayMode(GatewayMode.UNREACHABLE);
	await captureSwipe("table/pending", "No need to order again");
};

export const captureEmptyTable = async (phone) => {
	const { params } = await signInAtTable(phone, {
		barFields: { name: LONG_BAR_NAME },
	});
	await phone.openRoute("TableSession", params);
	await phone.captureScreen("table/no-menu");

	await phone.pressButton("Close the table");
	await phone.captureScreen("table/close");

	await phone.pressButton("Not now");
	await phone.openRoute("Receipt", params);
	await phone.captureScreen("table/receipt-empty");

	await phone.openRoute("ReviewComposer", params);
	await phone.captureScreen("table/review-too-early");
};

export const captureReceipt = async (phone) => {
	const { bar, session, params } = await signInAtTable(phone);
	const [highball, , , , soda] = await seedSampleMenu(phone, bar);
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
		await phone.seedOrder(session, [{ ...highball, qty: 2 }, soda], {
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
	const { params } = await signInAtTable(phone, {
		status: "completed",
		barFields: { photoCount: 1 },
	});
	await phone.openRoute("TableSession", params);
	await phone.captureScreen("table/closed");

	await phone.pressButton("Write a review");
	await phone.pressButton("Submit");
	await phone.captureInvalidForm("table/review-invalid");

	await phone.page.getByLabel("Rating", { exact: true }).click();
	await phone.typeText(
		"Your review",
		"조용해서 혼자 책 읽으며 마시기 좋았어요.",
	);
	await phone.captureScreen("table/review");

	await phone.pressButton("Submit");
	await phone.waitForText("You earned");
	await phone.captureScreen("table/review-sent");

	await phone.pressButton("Done");
	await phone.openRoute("ReviewComposer", params);
	await phone.captureScreen("table/review-exists");
};

export const captureTableLoading = async (phone) => {
	const { params } = await signInAtTable(phone);
	await phone.captureFirstLoad("table/table", "TableSession", params);
	await phone.openRoute("Receipt", params);
	await phone.captureReload("table/receipt", ["orders"]);
	await phone.captureFirstLoad("table/review", "ReviewComposer", {
		reservationId: "stalled",
	});
};

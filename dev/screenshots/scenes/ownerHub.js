import { seedOwnedBar } from "../../../test/support/ownerSeeds.js";
import { FRIDAY, getFridayTime } from "../../../test/support/time.js";
import {
	captureFallbacks,
	seedBusyNight,
	seedSalesHistory,
} from "../ownerNight.js";

const EMPTY_SCREENS = [
	{ name: "menu", routeName: "OwnerMenu", queryKey: ["menuItems"] },
	{ name: "reviews", routeName: "OwnerReviews", queryKey: ["publicReviews"] },
	{ name: "closed-dates", routeName: "OwnerClosedDates" },
	{ name: "sales", routeName: "OwnerSales" },
	{
		name: "sales-day",
		routeName: "OwnerSalesDay",
		params: { businessDate: FRIDAY },
	},
	{ name: "walk-ins", routeName: "OwnerWalkIns" },
];

export const captureHubAndWalkIns = async (phone) => {
	const { page, callApp, captureScreen } = phone;
	const { owner } = await seedBusyNight(phone);
	await phone.signInAs(owner, "OwnerTabs", { screen: "OwnerHub" });
	await captureScreen("owner/hub");

	await phone.openRoute("OwnerMenu");
	await captureScreen("owner/menu");

	await phone.openRoute("OwnerWalkIns");
	await page.getByRole("button", { name: "Block 2 seats" }).click();
	await page
		.getByRole("button", { name: "Block 2 seats", disabled: false })
		.waitFor();
	await page.getByRole("button", { name: "Release" }).waitFor();
	await callApp("hideToast");
	await captureScreen("owner/walk-ins");
};

export const captureClosedDates = async (phone) => {
	const { page, captureScreen } = phone;
	const { owner } = await seedBusyNight(phone);
	await phone.signInAs(owner, "OwnerClosedDates");
	await page.getByRole("button", { name: "Sat, Jan 16" }).click();
	await captureScreen("owner/closed-dates");

	await page.getByRole("button", { name: "Close on" }).click();
	await captureScreen("owner/closed-dates-confirm");

	await page.getByRole("button", { name: "Close anyway" }).click();
	await page.getByText("Close anyway").waitFor({ state: "detached" });
	await page.getByText("2 reservations stand").scrollIntoViewIfNeeded();
	await captureScreen("owner/closed-dates-standing");
};

export const captureReviewReplies = async (phone) => {
	const { page, captureScreen } = phone;
	const { owner, seedPublicReview } = await seedOwnedBar(phone, {
		ratingSum: 14,
		reviewCount: 3,
	});
	const review = await seedPublicReview();
	await seedPublicReview({
		authorName: "박**",
		text: "책 한 권 들고 가서 두 시간 조용히 있다 왔어요. 사케를 잔으로 팔아서 좋아요.",
		reply: "편히 계셨다니 기뻐요. 다음 주에는 새 사케가 들어와요.",
		createdAt: getFridayTime("01:30"),
	});
	await seedPublicReview({
		authorName: null,
		rating: 4,
		text: "꼬치가 맛있어요. 금요일은 조금 붐벼요.",
		createdAt: getFridayTime("00:30"),
	});
	await phone.signInAs(owner, "OwnerReviews");
	await captureScreen("owner/reviews");

	await phone.openRoute("OwnerReviewReply", { publicReviewId: review.id });
	await captureScreen("owner/reply");
	await page.getByRole("button", { name: "Post reply" }).click();
	await captureScreen("owner/reply-invalid");
	await captureFallbacks(phone, "reply", ["publicReviews"]);

	await phone.firestore.doc(`publicReviews/${review.id}`).delete();
	await page.getByText("This review has been hidden").waitFor();
	await captureScreen("owner/reply-hidden");
};

export const captureSales = async (phone) => {
	const { page, captureScreen } = phone;
	const night = await seedBusyNight(phone);
	await seedSalesHistory(night);
	await phone.callAs(night.owner, "refundOrder", { orderId: night.order.id });
	await phone.signInAs(night.owner, "OwnerSales");
	await captureScreen("owner/sales");
	await page.getByText("Thu, Jan 14").scrollIntoViewIfNeeded();
	await captureScreen("owner/sales-dates");

	await phone.openRoute("OwnerSalesDay", { businessDate: FRIDAY });
	await captureScreen("owner/sales-day");
	await page.getByText("Refunded").scrollIntoViewIfNeeded();
	await captureScreen("owner/sales-day-orders");
};

export const captureEmptyHub = async (phone) => {
	const { page, captureScreen } = phone;
	const { bar, owner } = await seedOwnedBar(phone);
	await phone.signInAs(owner, "OwnerTabs", { screen: "OwnerHub" });
	await captureScreen("owner/hub-empty");

	for (const { name, routeName, params, queryKey } of EMPTY_SCREENS) {
		await phone.openRoute(routeName, params);
		await captureScreen(`owner/${name}-empty`);
		await captureFallbacks(phone, name, queryKey);
	}

	await phone.updateRecord(`bars/${bar.id}`, { closedDates: [FRIDAY] });
	await page.getByText("No opening hours left today").waitFor();
	await captureScreen("owner/walk-ins-closed");
};

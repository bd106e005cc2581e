import { seedOwnedBar } from "../../../test/support/ownerSeeds.js";
import { FRIDAY } from "../../../test/support/time.js";
import { seedBusyNight, seedSalesHistory } from "../ownerNight.js";
import { SAMPLE_BAR_FIELDS, seedSampleReviews } from "../sampleBar.js";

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
	const { owner } = await seedBusyNight(phone);
	await phone.signInAs(owner, "OwnerTabs", { screen: "OwnerHub" });
	await phone.captureScreen("owner/hub");
	await phone.captureOffline("owner/hub-offline");

	await phone.openRoute("OwnerMenu");
	await phone.captureScreen("owner/menu");

	await phone.openRoute("OwnerWalkIns");
	await phone.pressButton("Block 2 seats");
	await phone.page
		.getByRole("button", { name: "Block 2 seats", disabled: false })
		.waitFor();
	await phone.page.getByRole("button", { name: "Release" }).waitFor();
	await phone.callApp("hideToast");
	await phone.captureScreen("owner/walk-ins");
};

export const captureClosedDates = async (phone) => {
	const { owner } = await seedBusyNight(phone);
	await phone.signInAs(owner, "OwnerClosedDates");
	await phone.pressButton("Sat, Jan 16");
	await phone.captureScreen("owner/closed-dates");

	await phone.pressButton("Close on");
	await phone.captureScreen("owner/closed-dates-confirm");

	await phone.pressButton("Close anyway");
	await phone.page.getByText("Close anyway").waitFor({ state: "detached" });
	await phone.scrollToText("2 reservations stand");
	await phone.captureScreen("owner/closed-dates-standing");
};

export const captureReviewReplies = async (phone) => {
	const { bar, owner } = await seedOwnedBar(phone, SAMPLE_BAR_FIELDS);
	const [review] = await seedSampleReviews(phone, bar);
	await phone.signInAs(owner, "OwnerReviews");
	await phone.captureScreen("owner/reviews");

	await phone.openRoute("OwnerReviewReply", { publicReviewId: review.id });
	await phone.captureScreen("owner/reply");
	await phone.pressButton("Post reply");
	await phone.captureInvalidForm("owner/reply-invalid");
	await phone.captureReload("owner/reply", ["publicReviews"]);

	await phone.firestore.doc(`publicReviews/${review.id}`).delete();
	await phone.waitForText("This review has been hidden");
	await phone.captureScreen("owner/reply-hidden");
};

export const captureSales = async (phone) => {
	const night = await seedBusyNight(phone);
	await seedSalesHistory(night);
	await phone.callAs(night.owner, "refundOrder", { orderId: night.order.id });
	await phone.signInAs(night.owner, "OwnerSales");
	await phone.captureScreen("owner/sales");
	await phone.scrollToText("Thu, Jan 14");
	await phone.captureScreen("owner/sales-dates");

	await phone.openRoute("OwnerSalesDay", { businessDate: FRIDAY });
	await phone.captureScreen("owner/sales-day");
	await phone.scrollToText("Refunded");
	await phone.captureScreen("owner/sales-day-orders");
};

export const captureEmptyHub = async (phone) => {
	const { bar, owner } = await seedOwnedBar(phone);
	await phone.signInAs(owner, "OwnerTabs", { screen: "OwnerHub" });
	await phone.captureScreen("owner/hub-empty");

	for (const {
		name,
		routeName,
		params,
		queryKey = ["ownBar"],
	} of EMPTY_SCREENS) {
		await phone.openRoute(routeName, params);
		await phone.captureScreen(`owner/${name}-empty`);
		await phone.captureReload(`owner/${name}`, queryKey);
	}

	await phone.updateRecord(`bars/${bar.id}`, { closedDates: [FRIDAY] });
	await phone.waitForText("No opening hours left today");
	await phone.captureScreen("owner/walk-ins-closed");
};

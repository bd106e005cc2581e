import { fireEvent, screen } from "@testing-library/react-native";
import { range } from "es-toolkit";
import { Dimensions, Linking } from "react-native";
import { setUpApp } from "../support/app";
import {
	chooseOption,
	pressButton,
	pressControl,
	scrollToListEnd,
	waitForRowCount,
} from "../support/interactions";
import { seedPublicReview } from "../support/recordSeeds";

const app = setUpApp();

const openBar = async (bar, tabName) => {
	await app.launchAs(await app.seedGuest(), "BarDetail", { barId: bar.id });
	if (tabName) await pressControl("tab", tabName);
};

test("shows the distance from the bar's station", async () => {
	await openBar(await app.seedBar());

	expect(
		await screen.findByText(/^Japanese · \d+m from Euljiro 3/),
	).toBeOnTheScreen();
});

test("counts the photos as the guest pages through them", async () => {
	await openBar(await app.seedBar({ photos: ["first", "second", "third"] }));
	const { width } = Dimensions.get("window");

	fireEvent.scroll(await screen.findByTestId("photo-pager"), {
		nativeEvent: {
			contentOffset: { x: width, y: 0 },
			contentSize: { width: 3 * width },
			layoutMeasurement: { width },
		},
	});

	expect(await screen.findByLabelText("Photo 2 of 3")).toBeOnTheScreen();
});

test("says so when the bar is unpublished while it is shown", async () => {
	const bar = await app.seedBar();
	await openBar(bar, "Info");

	await app.updateRecord(`bars/${bar.id}`, { status: "draft" });

	expect(
		await screen.findByText("This bar is no longer listed"),
	).toBeOnTheScreen();
});

test("marks a sold-out menu item", async () => {
	const bar = await app.seedBar();
	await app.seedMenuItem(bar, { available: false });

	await openBar(bar, "Menu");

	expect(await screen.findByText("Sold out")).toBeOnTheScreen();
});

describe("Reviews", () => {
	test("shows the owner's reply", async () => {
		const bar = await app.seedBar();
		await seedPublicReview(app, bar, { reply: "또 들러 주세요." });

		await openBar(bar, "Reviews");

		expect(await screen.findByText("또 들러 주세요.")).toBeOnTheScreen();
	});

	test("loads the second page at the end of the first", async () => {
		const bar = await app.seedBar();
		await Promise.all(range(25).map(() => seedPublicReview(app, bar)));
		await openBar(bar, "Reviews");
		await waitForRowCount("bar-detail-list", 20);

		scrollToListEnd("bar-detail-list");

		await waitForRowCount("bar-detail-list", 25);
	});

	test("reports a review with a reason", async () => {
		const bar = await app.seedBar();
		const review = await seedPublicReview(app, bar);
		await openBar(bar, "Reviews");

		await pressButton("Report this review");
		await chooseOption("Spam or advertising");

		await screen.findByText("Reported. We'll take a look.");
		expect(await app.listRecords("reviewReports")).toMatchObject([
			{ id: review.id, reports: [{ reason: "spam" }] },
		]);
	});
});

describe("Info", () => {
	test("shows the cover charge", async () => {
		await openBar(await app.seedBar({ coverChargeKrw: 3000 }), "Info");

		expect(await screen.findByText("₩3,000")).toBeOnTheScreen();
	});

	test("omits a cover charge that the bar has not stated", async () => {
		await openBar(
			await app.seedBar({ coverChargeKrw: null, mood: null }),
			"Info",
		);

		await screen.findByText("Counter seats");
		expect(screen.queryByText("Cover charge")).not.toBeOnTheScreen();
	});

	test("lists only the closed dates that are still ahead, in order", async () => {
		const closedDates = ["2027-02-07", "2027-01-01", "2027-01-20"];

		await openBar(await app.seedBar({ closedDates }), "Info");

		expect(
			await screen.findByText("Wed, Jan 20 · Sun, Feb 7"),
		).toBeOnTheScreen();
	});

	test("opens the maps app at the bar's position", async () => {
		await openBar(await app.seedBar({ lat: 37.561, lng: 126.99 }), "Info");

		await pressButton("Directions");

		expect(Linking.openURL).toHaveBeenLastCalledWith(
			expect.stringContaining("37.561,126.99"),
		);
	});

	test("opens the dialer with the bar's number", async () => {
		await openBar(await app.seedBar({ phone: "02-000-1234" }), "Info");

		await pressButton("Call 02-000-1234");

		expect(Linking.openURL).toHaveBeenLastCalledWith("tel:020001234");
	});
});

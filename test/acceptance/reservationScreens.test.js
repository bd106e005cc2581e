import { screen } from "@testing-library/react-native";
import { range } from "es-toolkit";
import { addMinutes, DAY_MINUTES } from "../../functions/domain/seoulTime";
import { setUpApp } from "../support/app";
import {
	findButton,
	pressBottomTab,
	pressButton,
	pressControl,
	scrollToListEnd,
	waitForRowCount,
} from "../support/interactions";
import { seedReview } from "../support/recordSeeds";
import { getFridayTime } from "../support/time";

const app = setUpApp();

let guest;
let bar;

beforeEach(async () => {
	[guest, bar] = await Promise.all([app.seedGuest(), app.seedBar()]);
});

const openReservation = async (fields) => {
	const reservation = await app.seedReservation(guest, bar, fields);
	await app.launchAs(guest, "ReservationDetail", {
		reservationId: reservation.id,
	});
	return reservation;
};

describe("Reservation detail", () => {
	test.each([
		[{ status: "requested" }, "Waiting for the bar", "Cancel"],
		[{ status: "confirmed" }, "See you in 3 hours", "Cancel"],
		[{ status: "rejected" }, "No seat this time", "Book again"],
		[{ status: "expired" }, "Your request expired", "Book again"],
		[{ status: "cancelled" }, "Reservation cancelled", "Book again"],
		[{ status: "cancelRequested" }, "The bar is deciding", /^Check-in/],
		[
			{ status: "cancelRequested", cancelRejectedAt: getFridayTime("19:40") },
			"Your reservation stands",
			/^Check-in/,
		],
		[{ status: "checkedIn" }, "Show your ID to staff", /ID check/],
		[{ status: "seated" }, "Your table is open", "Go to your table"],
		[{ status: "completed" }, "Thanks for coming", /Write a review.*100P/],
		[{ status: "noShow" }, "We missed you", "Contact Us"],
		[
			{ status: "noShow", noShowVoidedAt: getFridayTime("22:00") },
			"This one doesn't count",
			"Book again",
		],
	])(
		"shows %j with its action",
		async (fields, expectedHeadline, expectedAction) => {
			await openReservation(fields);

			await screen.findByRole("heading", { name: expectedHeadline });
			expect(await findButton(expectedAction)).toBeOnTheScreen();
		},
	);

	test.each([
		["requested", getFridayTime("17:30"), "The bar's time is up"],
		["confirmed", getFridayTime("20:30"), "Check-in has closed"],
	])(
		"offers no action for a %s reservation between its deadline and the sweep",
		async (status, deadline, expectedHeadline) => {
			await openReservation({ status });
			await findButton("Cancel");

			await app.setNow(deadline);

			await screen.findByText(expectedHeadline);
			expect(
				screen.queryAllByRole("button", { name: /cancel|check-in/i }),
			).toHaveLength(0);
		},
	);

	test("shows the guest's review in place of the offer to write one", async () => {
		const reservation = await openReservation({ status: "completed" });
		await findButton(/Write a review/);

		const review = await seedReview(app, reservation);

		await screen.findByText(review.text);
		expect(
			screen.queryByRole("button", { name: /Write a review/ }),
		).not.toBeOnTheScreen();
	});

	test("opens the receipt of a completed visit", async () => {
		const { id } = await app.seedTableSession(guest, bar, {
			status: "completed",
		});
		await app.launchAs(guest, "ReservationDetail", { reservationId: id });

		await pressButton("View receipt");

		expect(app.getRoute()).toMatchObject({
			name: "Receipt",
			params: { reservationId: id },
		});
	});
});

describe("Reservations", () => {
	test("moves a reservation to Past when the bar rejects it", async () => {
		const { id } = await app.seedReservation(guest, bar);
		await app.launchAs(guest, "GuestTabs", { screen: "Reservations" });
		await screen.findByText("Requested");

		await app.callAs(await app.seedOwner(bar), "rejectReservation", {
			reservationId: id,
		});

		await screen.findByText("No upcoming reservations");
		await pressControl("tab", "Past");
		expect(await screen.findByText("Rejected")).toBeOnTheScreen();
	});

	test("loads the second page of past reservations at the end of the first", async () => {
		await Promise.all(
			range(1, 24).map((dayCount) =>
				app.seedReservation(guest, bar, {
					status: "completed",
					startAt: addMinutes(getFridayTime("20:00"), -dayCount * DAY_MINUTES),
				}),
			),
		);
		await app.launchAs(guest, "GuestTabs", { screen: "Reservations" });
		await pressControl("tab", "Past");
		await waitForRowCount("reservation-list", 20);

		scrollToListEnd("reservation-list");

		await waitForRowCount("reservation-list", 23);
	});

	test.each([
		["confirmed", "Upcoming", /Confirmed/, "See you in 3 hours"],
		["completed", "Past", /Completed/, "Thanks for coming"],
	])(
		"opens a %s reservation after a restart without a network",
		async (status, tabName, rowName, expectedHeadline) => {
			await app.seedReservation(guest, bar, { status });
			await app.launchAs(guest, "GuestTabs", { screen: "Reservations" });
			await pressControl("tab", tabName);
			await findButton(rowName);
			await app.quitApp();
			app.services.network.setOnline(false);

			app.launchApp();
			await pressBottomTab("Reservations");
			await pressControl("tab", tabName);
			await pressButton(rowName);

			expect(
				await screen.findByRole("heading", { name: expectedHeadline }),
			).toBeOnTheScreen();
		},
	);
});

describe("Home", () => {
	test("opens the next reservation with one tap", async () => {
		const { id } = await app.seedReservation(guest, bar);
		await app.launchAs(guest);

		await pressButton(/Waiting for the bar/);

		expect(app.getRoute()).toMatchObject({
			name: "ReservationDetail",
			params: { reservationId: id },
		});
	});

	test("opens the guest's table with one tap", async () => {
		const { id } = await app.seedTableSession(guest, bar);
		await app.launchAs(guest);

		await pressButton(/Your table is open/);

		expect(app.getRoute()).toMatchObject({
			name: "TableSession",
			params: { reservationId: id },
		});
	});
});

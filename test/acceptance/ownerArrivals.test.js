import { screen } from "@testing-library/react-native";
import { pressButton, pressControl, typeText } from "../support/interactions";
import { setUpOwnerApp } from "../support/ownerApp";
import { getFridayTime, getSaturdayTime } from "../support/time";

const app = setUpOwnerApp();

describe("arrivals", () => {
	test("shows a guest's mood preference", async () => {
		await app.seedReservationOf("이서준", "20:00", {
			status: "confirmed",
			moodPreference: "quiet",
		});

		await app.launchTabAt("OwnerArrivals", "19:00");

		expect(await screen.findByText("I'd like quiet")).toBeOnTheScreen();
	});

	test.each([
		["Today 1", "00:30"],
		["Upcoming 1", "19:00"],
	])(
		"on Friday, lists under %s the guest of Saturday %s",
		async (tabLabel, expectedTime) => {
			for (const time of ["00:30", "19:00"]) {
				await app.seedReservation(await app.seedGuest(), app.bar, {
					status: "confirmed",
					startAt: getSaturdayTime(time),
				});
			}
			await app.launchTabAt("OwnerArrivals", "23:00");

			await pressControl("tab", tabLabel);

			expect(await screen.findByText(expectedTime)).toBeOnTheScreen();
		},
	);

	test("checks in a guest whose GPS fails", async () => {
		await app.seedReservationOf("이서준", "20:00", { status: "confirmed" });
		await app.launchTabAt("OwnerArrivals", "19:45");

		await pressButton("Check in for the guest");

		expect(await screen.findByText("Verify ID & open table")).toBeOnTheScreen();
	});

	test.each([
		["19:40", "Check-in opens at 19:45."],
		["20:30", "Check-in closed at 20:30."],
	])(
		"at %s replaces staff check-in with its reason",
		async (time, expectedReason) => {
			await app.seedReservationOf("이서준", "20:00", { status: "confirmed" });

			await app.launchTabAt("OwnerArrivals", time);

			await screen.findByText(expectedReason);
			expect(
				screen.queryByText("Check in for the guest"),
			).not.toBeOnTheScreen();
		},
	);

	test("cancels a reservation with the chosen reason", async () => {
		const reservation = await app.seedReservationOf("이서준", "20:00", {
			status: "confirmed",
		});
		await app.launchTabAt("OwnerArrivals", "19:00");

		await pressButton("Cancel 이서준's reservation");
		await pressControl("radio", /The bar is closed/);
		await pressButton("Cancel reservation");

		await app.waitForRecord(`reservations/${reservation.id}`, {
			status: "cancelled",
			cancelReason: "barClosed",
		});
	});
});

describe("opening a table", () => {
	let reservation;

	beforeEach(async () => {
		await app.seedTableOf("박지우", "3");
		reservation = await app.seedReservationOf("이서준", "20:00", {
			status: "checkedIn",
		});
		await app.launchTabAt("OwnerArrivals", "20:00");
		await pressButton("Verify ID & open table");
	});

	test("names the latest birth year of an adult", async () => {
		expect(
			await screen.findByText("Born in 2008 or earlier"),
		).toBeOnTheScreen();
	});

	test("seats the guest at a chosen seat number", async () => {
		await pressControl("radio", "Seat 5");
		await pressButton("Open table");

		await app.waitForRecord(`reservations/${reservation.id}`, {
			status: "seated",
			seatLabel: "5",
		});
	});

	test("seats the guest at a typed label", async () => {
		await typeText("Seat label", " 창가1 ");
		await pressButton("Open table");

		await app.waitForRecord(`reservations/${reservation.id}`, {
			status: "seated",
			seatLabel: "창가1",
		});
	});

	test("warns about a seat that is in use", async () => {
		await pressControl("radio", "Seat 3, in use");

		expect(
			await screen.findByText("Another open table has this seat."),
		).toBeOnTheScreen();
	});

	test("explains a label that is too long", async () => {
		await typeText("Seat label", "1234567");
		await pressButton("Open table");

		expect(
			await screen.findByText("Use at most 6 characters."),
		).toBeOnTheScreen();
	});
});

describe("open tables", () => {
	let session;

	beforeEach(async () => {
		session = await app.seedTableOf("박지우", "3");
		const highball = await app.seedMenuItem(app.bar);
		await app.seedOrder(session, [{ ...highball, qty: 2 }]);
		await app.seedOrder(session, [highball], { status: "refunded" });
		await app.launchTabAt("OwnerArrivals", "21:10");
		await pressControl("tab", "Tables 1");
	});

	test("shows a table's total after refunds", async () => {
		expect(await screen.findByText("₩18,000")).toBeOnTheScreen();
	});

	test("shows a table's elapsed time", async () => {
		await app.setNow(getFridayTime("21:30"));

		expect(await screen.findByText("1 guest · 1 h 30 min")).toBeOnTheScreen();
	});

	test("lists a table's orders", async () => {
		await pressButton(/박지우/);

		expect(await screen.findAllByText("유자 하이볼")).toHaveLength(2);
	});

	test("closes a table after asking", async () => {
		await pressButton(/박지우/);

		await pressButton("Close table");
		await screen.findByText("Close this table?");
		await pressButton("Close table");

		await screen.findByText("No open tables");
		await app.waitForRecord(`reservations/${session.id}`, {
			status: "completed",
		});
	});
});

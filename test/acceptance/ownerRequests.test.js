import { screen, waitFor } from "@testing-library/react-native";
import {
	pressBottomTab,
	pressButton,
	setSwitch,
	waitForTextRemoval,
} from "../support/interactions";
import { setUpOwnerApp } from "../support/ownerApp";
import { getFridayTime } from "../support/time";

const app = setUpOwnerApp();

describe("owner role", () => {
	test("opens owner mode to a guest who is assigned while signed in", async () => {
		const guest = await app.seedGuest({ memberCode: "ABCD2345" });
		await app.seedReservationOf("이서준", "20:00");
		await app.launchAs(guest, "GuestTabs", { screen: "MyPage" });

		await app.callAs(await app.seedOperator(), "assignOwner", {
			barId: app.bar.id,
			memberCode: guest.memberCode,
		});
		await pressButton(/owner mode/i);

		expect(await screen.findByText("이서준")).toBeOnTheScreen();
	});

	test("returns a revoked owner to guest mode", async () => {
		await app.launchAs(app.owner, "OwnerSales");
		await screen.findByText("No sales in the last 14 days");

		await app.callAs(await app.seedOperator(), "revokeOwner", {
			barId: app.bar.id,
			userId: app.owner.id,
		});

		await app.waitForRoute("Home");
	});

	test("switches to guest mode and back", async () => {
		await app.launchTabAt("OwnerHub", "17:00");

		await pressButton("Switch to guest mode");
		await pressBottomTab("My Page");
		await pressButton(/owner mode/i);

		expect(await screen.findByText("No requests to answer")).toBeOnTheScreen();
	});
});

describe("requests", () => {
	test("confirms a request", async () => {
		const reservation = await app.seedReservationOf("이서준", "20:00");
		await app.launchTabAt("OwnerRequests", "17:00");

		await pressButton("Confirm");

		await screen.findByText("No requests to answer");
		await app.waitForRecord(`reservations/${reservation.id}`, {
			status: "confirmed",
		});
	});

	test("rejects a request after asking", async () => {
		const reservation = await app.seedReservationOf("이서준", "20:00");
		await app.launchTabAt("OwnerRequests", "17:00");

		await pressButton("Reject");
		await pressButton("Reject request");

		await app.waitForRecord(`reservations/${reservation.id}`, {
			status: "rejected",
		});
	});

	test("counts down to the confirmation deadline", async () => {
		await app.seedReservationOf("이서준", "20:00");
		await app.launchTabAt("OwnerRequests", "17:00");

		await app.setNow(getFridayTime("17:20:01"));

		expect(await screen.findByText(/^9m \d+s left$/)).toBeOnTheScreen();
	});

	test("ends the countdown at the deadline", async () => {
		await app.seedReservationOf("이서준", "20:00");
		await app.launchTabAt("OwnerRequests", "17:00");
		await screen.findByText(/ left$/);

		await app.setNow(getFridayTime("17:30"));

		expect(await screen.findByText("Time is up")).toBeOnTheScreen();
	});

	test("renders only the countdown on each second", async () => {
		const renderCard = jest.spyOn(
			jest.requireActual("../../src/components/owner/RequestCard"),
			"default",
		);
		await app.seedReservationOf("이서준", "20:00");
		await app.launchTabAt("OwnerRequests", "17:00");
		const timer = await screen.findByRole("timer");
		const waitForTick = () => {
			const text = timer.props.children;
			return waitFor(() => expect(timer).not.toHaveTextContent(text));
		};
		await waitForTick();
		const renderCount = renderCard.mock.calls.length;

		await waitForTick();
		await waitForTick();

		expect(renderCount).toBeGreaterThan(0);
		expect(renderCard).toHaveBeenCalledTimes(renderCount);
	});

	test("closes the rejection sheet when the guest cancels first", async () => {
		const { id, userId } = await app.seedReservationOf("이서준", "20:00");
		await app.launchTabAt("OwnerRequests", "17:00");
		await pressButton("Reject");
		await screen.findByText("Reject this request?");

		await app.callAs({ id: userId }, "cancelReservation", {
			reservationId: id,
		});

		await waitForTextRemoval("Reject this request?");
	});

	test("confirms on a second tap after the first failed offline", async () => {
		const reservation = await app.seedReservationOf("이서준", "20:00");
		await app.launchTabAt("OwnerRequests", "17:00");
		await screen.findByText("이서준");
		app.setOnline(false);
		await pressButton("Confirm");
		await screen.findByText("You're offline");
		app.setOnline(true);

		await pressButton("Confirm");

		await app.waitForRecord(`reservations/${reservation.id}`, {
			status: "confirmed",
		});
	});

	test("makes the server refuse requests while the switch is off", async () => {
		await app.launchTabAt("OwnerRequests", "17:00");

		await setSwitch("Accept requests", false);

		await screen.findByText("Requests are paused");
		await expect(app.requestSeat("20:00")).rejects.toThrow("REQUESTS_PAUSED");
	});
});

describe("cancellation requests", () => {
	let reservation;

	beforeEach(async () => {
		reservation = await app.seedReservationOf("이서준", "20:00", {
			status: "cancelRequested",
		});
		await app.launchTabAt("OwnerRequests", "19:40");
	});

	test("cancels the reservation on Accept", async () => {
		await pressButton("Accept");

		await app.waitForRecord(`reservations/${reservation.id}`, {
			status: "cancelled",
		});
	});

	test("names the cost to the guest before a rejection", async () => {
		await pressButton("Reject");

		expect(
			await screen.findByText(/checks in by 20:30, they get a no-show/),
		).toBeOnTheScreen();
	});

	test("removes a rejected one from the inbox", async () => {
		await pressButton("Reject");
		await pressButton("Reject request");

		await screen.findByText("No requests to answer");
		await app.waitForRecord(`reservations/${reservation.id}`, {
			status: "cancelRequested",
			cancelRejectedAt: expect.anything(),
		});
	});
});

import { screen, within } from "@testing-library/react-native";
import { disableNetwork } from "firebase/firestore";
import { setUpApp } from "../support/app";
import { sendReservationRequest } from "../support/guestRequest";
import {
	findButton,
	pressButton,
	pressControl,
	swipeSlider,
	waitForTextRemoval,
} from "../support/interactions";
import {
	tapPushMessage,
	waitForPushMessage,
	waitForPushToken,
} from "../support/pushMessages";
import {
	FRIDAY,
	getFridayTime,
	getSaturdayTime,
	SATURDAY,
} from "../support/time";

const app = setUpApp();

const START_AT = getFridayTime("20:00");

const openBarAtStartTime = (guest, bar) =>
	app.launchAs(guest, "BarDetail", {
		barId: bar.id,
		startAtMs: START_AT.getTime(),
	});

/** Another guest takes a seat at START_AT. */
const seedOtherReservation = async (bar) =>
	app.seedReservation(await app.seedGuest(), bar, { status: "confirmed" });

const findDisabledButton = (name) => findButton(name, { disabled: true });

describe("a request", () => {
	test("carries the chosen date, time and party size", async () => {
		const bar = await app.seedBar();
		await app.launchAs(await app.seedGuest(), "BarDetail", { barId: bar.id });
		await pressControl("radio", "Sat, Jan 16");
		await pressControl("radio", "21:30");
		await pressControl("radio", "For 2");

		await sendReservationRequest(app);

		expect(await app.listRecords("reservations")).toMatchObject([
			{
				status: "requested",
				startAt: getSaturdayTime("21:30"),
				partySize: 2,
				moodPreference: null,
			},
		]);
	});

	test("carries the mood preference", async () => {
		await openBarAtStartTime(await app.seedGuest(), await app.seedBar());
		await pressButton("I'd like quiet");

		await swipeSlider();

		await screen.findByText("Staff will see this");
		expect(await app.listRecords("reservations")).toMatchObject([
			{ startAt: START_AT, moodPreference: "quiet" },
		]);
	});

	test("for 00:30 under Friday reads as Saturday", async () => {
		await openBarAtStartTime(await app.seedGuest(), await app.seedBar());
		await pressControl("radio", "00:30");

		await swipeSlider();

		await screen.findByText("Sat, Jan 16, 00:30 · 1 guest");
		expect(await app.listRecords("reservations")).toMatchObject([
			{ startAt: getSaturdayTime("00:30"), businessDate: FRIDAY },
		]);
	});

	test("for a time that just filled up is refused, and the slider resets", async () => {
		const bar = await app.seedBar({ seats: 1 });
		await openBarAtStartTime(await app.seedGuest(), bar);
		await screen.findByRole("radio", { name: "20:00" });
		// The listener must not report the other reservation before the swipe.
		await disableNetwork(app.services.firestore);
		await seedOtherReservation(bar);

		await swipeSlider();

		await screen.findByText("That time just filled up. Try another.");
		expect(await findButton("Swipe to Request")).toBeEnabled();
	});
});

describe("without a card", () => {
	test("acceptance check 2: the swipe opens Payment methods and creates nothing", async () => {
		await openBarAtStartTime(await app.seedUser(), await app.seedBar());

		await swipeSlider();

		await screen.findByRole("heading", { name: "Payment methods" });
		expect(await app.listRecords("reservations")).toEqual([]);
	});

	test("the selection is still there on return from Payment methods", async () => {
		await openBarAtStartTime(await app.seedUser(), await app.seedBar());
		await pressControl("radio", "22:00");
		await swipeSlider();
		await screen.findByRole("heading", { name: "Payment methods" });

		await pressButton("Back");

		expect(await screen.findByRole("radio", { name: "22:00" })).toBeChecked();
	});
});

describe("before the swipe", () => {
	test("acceptance check 3: only a party of 1 or 2 can be selected", async () => {
		await openBarAtStartTime(await app.seedGuest(), await app.seedBar());

		const partySizeControl = await screen.findByLabelText("Party size");

		expect(within(partySizeControl).getAllByRole("radio")).toHaveLength(2);
		expect(partySizeControl).toHaveTextContent("For 1For 2");
	});

	test("the cancellation deadline is shown", async () => {
		await openBarAtStartTime(await app.seedGuest(), await app.seedBar());

		expect(
			await screen.findByText("Cancel freely before 19:30"),
		).toBeOnTheScreen();
	});

	test("a closed date cannot be selected", async () => {
		await openBarAtStartTime(
			await app.seedGuest(),
			await app.seedBar({ closedDates: [SATURDAY] }),
		);

		expect(
			await screen.findByRole("radio", { name: "Sat, Jan 16, closed" }),
		).toBeDisabled();
	});

	test("a selected time is dropped once it has passed", async () => {
		await openBarAtStartTime(await app.seedGuest(), await app.seedBar());
		await screen.findByText("Today 20:00");

		await app.setNow(START_AT);

		expect(await findDisabledButton("Choose a time")).toBeOnTheScreen();
	});

	test("the slider is disabled offline", async () => {
		await openBarAtStartTime(await app.seedGuest(), await app.seedBar());
		await screen.findByText("Today 20:00");

		app.setOnline(false);

		expect(await findDisabledButton("You're offline")).toBeOnTheScreen();
	});

	test("paused requests are explained", async () => {
		await openBarAtStartTime(
			await app.seedGuest(),
			await app.seedBar({ isAcceptingRequests: false }),
		);

		expect(await findDisabledButton("Requests are paused")).toBeOnTheScreen();
	});

	test("an indefinite suspension is explained", async () => {
		const guest = await app.seedGuest({
			noShowCount: 10,
			suspendedIndefinitely: true,
		});

		await openBarAtStartTime(guest, await app.seedBar());

		expect(
			await findDisabledButton("Suspended indefinitely"),
		).toBeOnTheScreen();
	});

	test("an overlap with the guest's reservation at another bar is explained", async () => {
		const guest = await app.seedGuest();
		await app.seedReservation(guest, await app.seedBar(), {
			status: "confirmed",
			startAt: getFridayTime("21:30"),
		});

		await openBarAtStartTime(guest, await app.seedBar());

		expect(
			await findDisabledButton("Within 2 hours of your 21:30 reservation"),
		).toBeOnTheScreen();
	});

	test("a time turns full when another guest takes its last seat", async () => {
		const bar = await app.seedBar({ seats: 1 });
		await openBarAtStartTime(await app.seedGuest(), bar);
		await screen.findByRole("radio", { name: "20:00" });

		await seedOtherReservation(bar);

		expect(
			await screen.findByRole("radio", { name: "20:00, full" }),
		).toBeOnTheScreen();
	});
});

describe("a seat alert", () => {
	const seedSeatAlert = async (guest, barFields, startAt = START_AT) => {
		const bar = await app.seedBar({ seats: 1, ...barFields });
		await seedOtherReservation(bar);
		await app.callAs(guest, "createSeatAlert", {
			barId: bar.id,
			startAtMs: startAt.getTime(),
			partySize: 1,
		});
	};

	test("sends one push, which opens that time", async () => {
		const bar = await app.seedBar({ seats: 1 });
		const { id, userId } = await seedOtherReservation(bar);
		await openBarAtStartTime(await app.seedGuest(), bar);
		await waitForPushToken(app);
		await pressButton("Alert me if a seat frees up");
		await screen.findByText("Remove seat alert");
		await pressControl("radio", "23:00");

		await app.callAs({ id: userId }, "cancelReservation", {
			reservationId: id,
		});
		await tapPushMessage(
			app,
			await waitForPushMessage(app, "A seat just opened up"),
		);

		expect(await screen.findByRole("radio", { name: "20:00" })).toBeChecked();
		expect(await app.services.pushService.listMessages()).toHaveLength(1);
	});

	test("can be removed from its list", async () => {
		const guest = await app.seedGuest();
		await seedSeatAlert(guest, { name: "느린밤" });
		await app.launchAs(guest, "SeatAlerts");

		await pressButton("Remove the alert for 느린밤");

		await screen.findByText("No seat alerts");
		expect(await app.listRecords("seatAlerts")).toEqual([]);
	});

	test("leaves the list when its time passes", async () => {
		const guest = await app.seedGuest();
		await seedSeatAlert(guest, { name: "느린밤" });
		await seedSeatAlert(guest, { name: "바 모퉁이" }, getFridayTime("20:30"));
		await app.launchAs(guest, "SeatAlerts");
		await screen.findByText("느린밤");

		await app.setNow(START_AT);

		await waitForTextRemoval("느린밤");
		expect(screen.getByText("바 모퉁이")).toBeOnTheScreen();
	});
});

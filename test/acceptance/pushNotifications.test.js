import { act, screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";
import { setUpApp } from "../support/app";
import { sendReservationRequest } from "../support/guestRequest";
import {
	findButton,
	pressButton,
	pressControl,
	swipeSlider,
} from "../support/interactions";
import {
	tapPushMessage,
	waitForPushMessage,
	waitForPushToken,
} from "../support/pushMessages";
import { requestSeat } from "../support/recordSeeds";
import { getFridayTime } from "../support/time";

const app = setUpApp();

let guest;
let bar;
let owner;

beforeEach(async () => {
	[guest, bar] = await Promise.all([app.seedGuest(), app.seedBar()]);
	owner = await app.seedOwner(bar);
});

const confirmNewReservation = async () => {
	const { id } = await app.seedReservation(guest, bar);
	await app.callAs(owner, "confirmReservation", { reservationId: id });
};

const receiveConfirmation = async () => {
	await app.launchAs(guest);
	await waitForPushToken(app);
	await confirmNewReservation();
	return waitForPushMessage(app, "Your seat is confirmed");
};

describe("the push token", () => {
	test("is registered after a guest signs in, without a prompt", async () => {
		const register = jest.spyOn(app.services.pushService, "register");

		await app.launchAs(guest);

		expect(await waitForPushToken(app)).toMatchObject({ userId: guest.id });
		expect(register).not.toHaveBeenCalledWith({ shouldPrompt: true });
	});

	describe("before permission is granted", () => {
		beforeEach(() => {
			app.services.pushService.register = async ({ shouldPrompt }) =>
				shouldPrompt ? { platform: "ios", token: "granted" } : null;
		});

		test("is requested with a guest's first reservation request", async () => {
			await app.launchAs(guest, "BarDetail", { barId: bar.id });
			await pressControl("radio", "20:00");

			await swipeSlider();

			expect(await waitForPushToken(app)).toMatchObject({ token: "granted" });
		});

		test("is requested from an owner at launch", async () => {
			await app.launchAs(owner);

			expect(await waitForPushToken(app)).toMatchObject({ token: "granted" });
		});
	});

	test("is registered again when it rotates", async () => {
		const onTokenChange = jest.spyOn(app.services.pushService, "onTokenChange");
		await app.launchAs(guest);
		await waitForPushToken(app);
		const [handleTokenChange] = onTokenChange.mock.lastCall;

		act(() => handleTokenChange({ platform: "android", token: "rotated" }));

		await waitFor(async () =>
			expect(await app.listRecords("pushTokens")).toContainEqual(
				expect.objectContaining({ token: "rotated", userId: guest.id }),
			),
		);
	});
});

describe("a tap on a push", () => {
	test("opens the reservation while the app runs", async () => {
		const message = await receiveConfirmation();

		await tapPushMessage(app, message);

		expect(
			await screen.findByRole("heading", { name: /^See you in/ }),
		).toBeOnTheScreen();
	});

	test("opens the reservation from a cold start, above Home", async () => {
		const message = await receiveConfirmation();
		await app.quitApp();

		app.services.pushService.tapMessage(message);
		app.launchApp();

		await screen.findByRole("heading", { name: /^See you in/ });
		await pressButton("Back");
		expect(app.getRoute().name).toBe("Home");
	});

	test("opens an owner's tab from a cold start", async () => {
		app.services.pushService.tapMessage({
			payload: { type: "serviceCalled", params: {} },
		});

		await app.launchAs(owner);

		await app.waitForRoute("OwnerOrders");
	});

	test("returns an owner from guest mode to the request inbox", async () => {
		await app.launchAs(owner);
		await waitForPushToken(app);
		await tapPushMessage(app, { payload: { type: "suspended", params: {} } });
		await app.waitForRoute("MyPage");
		await requestSeat(app, guest, bar, getFridayTime("20:00"));

		await tapPushMessage(
			app,
			await waitForPushMessage(app, "New reservation request"),
		);

		await app.waitForRoute("OwnerRequests");
	});
});

describe("when push fails", () => {
	test("the status still updates on screen with the sender unreachable", async () => {
		const { id } = await app.seedReservation(guest, bar);
		await app.setPushReachable(false);
		await app.launchAs(guest, "ReservationDetail", { reservationId: id });
		await waitForPushToken(app);

		await app.callAs(owner, "confirmReservation", { reservationId: id });

		await screen.findByText("Confirmed");
		expect(await app.services.pushService.listMessages()).toEqual([]);
	});

	test("a request shows no error on a phone that cannot get a token", async () => {
		jest
			.spyOn(app.services.pushService, "register")
			.mockRejectedValue(new Error("SERVICE_NOT_AVAILABLE"));
		await app.launchAs(guest, "BarDetail", { barId: bar.id });
		await pressControl("radio", "20:00");

		await sendReservationRequest(app);

		expect(screen.queryByText(/Something went wrong/)).not.toBeOnTheScreen();
	});
});

describe("Notifications", () => {
	test("lists the text of the push, marked unread", async () => {
		const { title, body } = await receiveConfirmation();

		await pressButton("Notifications, unread");

		expect(
			await screen.findByLabelText(`Unread, ${title}, ${body}, Just now`),
		).toBeOnTheScreen();
	});

	test("clears the dot on the bell once it has been opened", async () => {
		await confirmNewReservation();
		await app.launchAs(guest);
		await pressButton("Notifications, unread");
		await screen.findByText("Your seat is confirmed");

		await pressButton("Back");

		expect(await findButton("Notifications")).toBeOnTheScreen();
	});

	test("opens the same screen as the push", async () => {
		await confirmNewReservation();
		await app.launchAs(guest, "Notifications");

		await pressButton(/Your seat is confirmed/);

		expect(app.getRoute().name).toBe("ReservationDetail");
	});

	test("links to Settings after the permission is refused", async () => {
		app.services.pushService.register = async () => null;
		await app.launchAs(guest, "Notifications");
		await pressButton("Turn on notifications");

		await pressButton("Open Settings");

		expect(Linking.openSettings).toHaveBeenCalledTimes(1);
	});
});

import { focusManager } from "@tanstack/react-query";
import { act, screen, waitFor } from "@testing-library/react-native";
import { queryClient } from "../../src/config/queryClient";
import { navigationRef } from "../../src/navigation/navigationRef";
import { createDocumentOnce } from "../../src/queries/writes";
import { LocationStatus } from "../../src/utils/locationStatus";
import { setUpApp } from "../support/app";
import { getPositionNearStation } from "../support/discoverySeeds";
import { pressButton, typeText } from "../support/interactions";
import { seedOwnedBar } from "../support/ownerSeeds";

const app = setUpApp();

const listStackRouteNames = () =>
	navigationRef.getRootState().routes.map(({ name }) => name);

const tapPushOfUnknownType = () =>
	act(() =>
		app.services.pushService.tapMessage({ payload: { type: "futureType" } }),
	);

const seedNotification = (user, fields) =>
	app.seedRecord("notifications", {
		id: "notification-1",
		userId: user.id,
		params: {},
		createdAt: new Date(0),
		...fields,
	});

describe("data from a newer server", () => {
	test("lists a notification of an unknown type", async () => {
		const guest = await app.seedGuest();
		await seedNotification(guest, { type: "futureType" });

		await app.launchAs(guest, "Notifications");

		expect(
			await screen.findByText("Update the app to read it."),
		).toBeOnTheScreen();
	});

	test("offers Back on a screen that cannot render it", async () => {
		// React logs each error that a boundary catches.
		console.error.mockImplementation(() => {});
		const guest = await app.seedGuest();
		const reservation = await app.seedReservation(guest, await app.seedBar(), {
			status: "expired",
		});
		await app.seedRecord("reservations", {
			...reservation,
			status: "futureStatus",
		});
		await app.launchAs(guest, "ReservationDetail", {
			reservationId: reservation.id,
		});
		await screen.findByText("Something went wrong. Please try again.");

		await pressButton("Back");

		expect(app.getRoute().name).toBe("Home");
	});
});

describe("a tap on a push", () => {
	test("closes the sheet that would cover its screen", async () => {
		await app.launchAs(await app.seedGuest(), "GuestTabs", {
			screen: "MyPage",
		});
		await pressButton("Sign out");
		await screen.findByText("Sign out?");

		tapPushOfUnknownType();

		await waitFor(() =>
			expect(
				screen.queryByText("Sign out?", { includeHiddenElements: true }),
			).toBeNull(),
		);
	});

	test("keeps its screen when a form below finishes saving", async () => {
		await app.launchAs(await app.seedGuest(), "InquiryComposer");
		await typeText("Subject", "Lost umbrella");
		await typeText("Message", "I left it at the counter.");
		await pressButton("Send");

		tapPushOfUnknownType();
		await waitFor(() =>
			expect(
				queryClient
					.getMutationCache()
					.findAll({ status: "success" })
					.map(({ state }) => state.variables?.subject),
			).toContain("Lost umbrella"),
		);
		await screen.findByText("No notifications yet");

		expect(listStackRouteNames()).toEqual([
			"GuestTabs",
			"InquiryComposer",
			"Notifications",
		]);
	});
});

test("keeps the nearest station when a later position times out", async () => {
	const { location } = app.services;
	location.setPosition(getPositionNearStation("gangnam", 100));
	await app.launchAs(await app.seedGuest());
	await screen.findByText("Gangnam");
	await pressButton("Map");
	location.setStatus(LocationStatus.TIMED_OUT);

	await pressButton("Go to my location");
	await pressButton("Close");

	expect(screen.getByText("Gangnam")).toBeOnTheScreen();
});

test("registers a missing push token on a return from the background", async () => {
	const waitForPushToken = () =>
		waitFor(async () =>
			expect(await app.listRecords("pushTokens")).toHaveLength(1),
		);
	const guest = await app.seedGuest();
	await app.launchAs(guest);
	await waitForPushToken();
	await act(async () => focusManager.setFocused(false));
	const { token } = await app.services.pushService.register();
	await app.callAs(guest, "unregisterPushToken", { token });

	await act(async () => focusManager.setFocused(true));

	await waitForPushToken();
});

test("switches an owner to guest mode to find a bar", async () => {
	const { owner } = await seedOwnedBar(app);
	await app.launchAs(owner, "Notifications");

	await pressButton("Find a bar");

	await waitFor(() => expect(listStackRouteNames()).toEqual(["GuestTabs"]));
});

describe("createDocumentOnce", () => {
	const launchGuest = async () => {
		const guest = await app.seedGuest();
		await app.launchAs(guest);
		return guest;
	};

	const createInquiry = (guest, subject) =>
		createDocumentOnce(app.services.firestore, "inquiries/inquiry-1", {
			userId: guest.id,
			subject,
			body: "I left it at the counter.",
			answer: null,
			status: "open",
		});

	test("resolves to false for a document that exists", async () => {
		const guest = await launchGuest();
		await createInquiry(guest, "Lost umbrella");

		const isCreated = await createInquiry(guest, "Lost umbrella");

		expect(isCreated).toBe(false);
	});

	test("rejects a new document that the rules deny", async () => {
		const guest = await launchGuest();

		const creation = createInquiry(guest, "");

		await expect(creation).rejects.toMatchObject({ code: "permission-denied" });
	});
});

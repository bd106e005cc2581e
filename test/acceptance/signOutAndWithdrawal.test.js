import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, waitFor } from "@testing-library/react-native";
import { ACCOUNT_STORAGE_PREFIX } from "../../src/config/queryClient";
import { setUpApp } from "../support/app";
import { openGuestTable, seedSeatedGuest } from "../support/guestTable";
import { pressButton } from "../support/interactions";

const app = setUpApp();

const openMyPage = (guest) =>
	app.launchAs(guest, "GuestTabs", { screen: "MyPage" });

const waitForSignInScreen = () => screen.findByText("Continue with Kakao");

const signOut = async () => {
	await pressButton("Sign out");
	await screen.findByText("Sign out?");
	await pressButton("Sign out");
	await waitForSignInScreen();
};

const withdrawAccount = async (guest) => {
	await app.launchAs(guest, "Withdrawal");
	await pressButton("Withdraw");
	await pressButton("Delete my account");
	await screen.findAllByText(/Your account is deleted/);
	await waitForSignInScreen();
};

const getAccountStatus = async ({ id }) =>
	(await app.getRecord(`users/${id}`)).status;

describe("sign-out", () => {
	test("unregisters the phone's push token", async () => {
		await openMyPage(await app.seedGuest());
		await waitFor(async () =>
			expect(await app.listRecords("pushTokens")).toHaveLength(1),
		);

		await signOut();

		expect(await app.listRecords("pushTokens")).toEqual([]);
	});

	test("invalidates the push token once the phone is back online", async () => {
		const { network, pushService } = app.services;
		let isTokenValid = true;
		const unregister = jest
			.spyOn(pushService, "unregister")
			.mockImplementation(async () => {
				if (!network.getIsOnline()) throw new Error("SERVICE_NOT_AVAILABLE");
				isTokenValid = false;
			});
		await openMyPage(await app.seedGuest());
		app.setOnline(false);
		await signOut();
		await waitFor(() => expect(unregister).toHaveBeenCalled());

		app.setOnline(true);

		await waitFor(() => expect(isTokenValid).toBe(false));
	});

	test("ends the session of the account's provider", async () => {
		const endKakaoSession = jest.spyOn(
			app.services.signInProviders.kakao,
			"signOut",
		);
		await openMyPage(await app.seedGuest({ provider: "kakao" }));

		await signOut();

		expect(endKakaoSession).toHaveBeenCalledTimes(1);
	});

	test("completes offline, when the provider never answers", async () => {
		jest
			.spyOn(app.services.signInProviders.google, "signOut")
			.mockReturnValue(new Promise(() => {}));
		await openMyPage(await app.seedGuest());
		app.setOnline(false);

		await signOut();

		expect(app.services.auth.currentUser).toBeNull();
	});

	test("removes the cart and the cached data from the phone", async () => {
		await openGuestTable(app);
		await pressButton("Add Highball");
		await pressButton("Back");
		app.navigateTo("GuestTabs", { screen: "MyPage" });

		await signOut();

		await waitFor(async () => {
			const storageKeys = await AsyncStorage.getAllKeys();
			expect(
				storageKeys.filter((key) => key.startsWith(ACCOUNT_STORAGE_PREFIX)),
			).toEqual([]);
		});
	});
});

describe("withdrawal", () => {
	test("names the points and reservations that will be lost", async () => {
		const guest = await app.seedGuest({ pointsBalance: 1250 });
		await app.seedReservation(guest, await app.seedBar(), {
			status: "confirmed",
		});
		await openMyPage(guest);

		await pressButton("Withdraw");

		expect(await screen.findByText("You will lose 1,250P")).toBeOnTheScreen();
		expect(
			screen.getByText("1 reservation will be cancelled"),
		).toBeOnTheScreen();
	});

	test("forfeits the points and returns to Sign-in", async () => {
		const guest = await app.seedGuest({ pointsBalance: 1250 });

		await withdrawAccount(guest);

		expect(await getAccountStatus(guest)).toBe("withdrawn");
		expect(await app.listRecords("pointEntries")).toMatchObject([
			{ reason: "forfeit", delta: -1250 },
		]);
	});

	test("revokes the provider's grant on the phone", async () => {
		const revokeAccess = jest.spyOn(
			app.services.signInProviders.google,
			"revokeAccess",
		);

		await withdrawAccount(await app.seedGuest());

		expect(revokeAccess).toHaveBeenCalledTimes(1);
	});

	test("sends a fresh authorization for an Apple account", async () => {
		app.chooseAccount.mockResolvedValue({ providerSubject: "apple-user" });
		const fetchSpy = jest.spyOn(globalThis, "fetch");

		await withdrawAccount(await app.seedGuest({ provider: "apple" }));

		const [, { body }] = fetchSpy.mock.calls.find(([url]) =>
			String(url).endsWith("/withdrawAccount"),
		);
		expect(JSON.parse(body).data).toEqual({
			appleAuthorization: { code: "test-code-apple-user", platform: "ios" },
		});
	});

	test.each([
		["is cancelled", async () => null],
		["fails", () => Promise.reject(new Error("ERR_REQUEST_FAILED"))],
	])(
		"completes when Apple's prompt %s",
		async (_description, chooseAccount) => {
			app.chooseAccount.mockImplementation(chooseAccount);
			const guest = await app.seedGuest({ provider: "apple" });

			await withdrawAccount(guest);

			expect(await getAccountStatus(guest)).toBe("withdrawn");
		},
	);

	test("is disabled, with the reason, during a visit", async () => {
		const { guest } = await seedSeatedGuest(app);

		await app.launchAs(guest, "Withdrawal");

		expect(
			await screen.findByText("You can withdraw once your visit has ended."),
		).toBeOnTheScreen();
		expect(screen.getByRole("button", { name: "Withdraw" })).toBeDisabled();
	});

	test("is disabled, with the reason, while an order is pending", async () => {
		const { guest, session, highball } = await seedSeatedGuest(app);
		await app.seedOrder(session, [highball], { status: "pending" });
		await app.callAs(guest, "closeTableSession", { reservationId: session.id });

		await app.launchAs(guest, "Withdrawal");

		expect(
			await screen.findByText(/finished checking your payment/),
		).toBeOnTheScreen();
		expect(screen.getByRole("button", { name: "Withdraw" })).toBeDisabled();
	});
});

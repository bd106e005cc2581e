import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, waitFor } from "@testing-library/react-native";
import { signOut } from "firebase/auth";
import { SHARD_IDS } from "../../functions/domain/catalog";
import { queryClient } from "../../src/config/queryClient";
import { setUpApp } from "../support/app";
import { waitForBarNames } from "../support/barListScreen";
import {
	seedBarsNearStations,
	seedWishlistEntry,
} from "../support/discoverySeeds";
import { pressBottomTab, pressButton, typeText } from "../support/interactions";

const app = setUpApp();

let guest;

// The guest has opened Home once, and no other tab.
beforeEach(async () => {
	guest = await app.seedGuest();
	const [savedBar, bookedBar] = await seedBarsNearStations(app, [
		{ name: "Saved" },
		{ name: "Booked", stationId: "gangnam" },
	]);
	await seedWishlistEntry(app, guest, savedBar.id);
	await app.seedReservation(guest, bookedBar, { status: "confirmed" });
	await app.launchAs(guest);
	await waitForBarNames(["Saved"]);
	await app.waitForQueries();
});

const restartOffline = async () => {
	await app.quitApp();
	app.setOnline(false);
	app.launchApp();
	await screen.findByText("You're offline · showing saved content");
};

describe("after a cold start with no network", () => {
	beforeEach(restartOffline);

	test("Home shows the last list, without free times", async () => {
		await waitForBarNames(["Saved"]);

		expect(screen.queryByLabelText(/^Book Saved/)).not.toBeOnTheScreen();
	});

	test("the wishlist is shown", async () => {
		await pressBottomTab("Wishlist");

		await waitForBarNames(["Saved"]);
	});

	test("the reservations are shown", async () => {
		await pressBottomTab("Reservations");

		expect(await screen.findByText("Booked")).toBeOnTheScreen();
	});

	test("the search works", async () => {
		await pressButton("AI search");

		await typeText("AI search", "강남 일식");

		await waitForBarNames(["Booked"]);
	});

	test("a second cold start still has the list", async () => {
		await restartOffline();

		await waitForBarNames(["Saved"]);
	});

	test("the list catches up when the network returns", async () => {
		await seedBarsNearStations(app, [{ name: "Added", distanceMeters: 500 }]);

		app.setOnline(true);

		expect(
			await screen.findByLabelText("Book Added at 18:00"),
		).toBeOnTheScreen();
	});

	test("a wishlist change is refused and never sent", async () => {
		await pressButton("Remove from wishlist");
		await screen.findByText("You're offline");

		app.setOnline(true);
		await screen.findByLabelText("Book Saved at 18:00");

		expect(await app.listRecords("wishlistEntries")).toHaveLength(1);
	});
});

test("stores each shard under its own key", async () => {
	const storageKeys = await AsyncStorage.getAllKeys();

	expect(storageKeys.filter((key) => key.includes("bars-"))).toHaveLength(
		SHARD_IDS.length,
	);
});

describe("sign-out", () => {
	beforeEach(async () => {
		await signOut(app.services.auth);
		await screen.findByText("Continue with Kakao");
	});

	test("empties the stored cache", async () => {
		await waitFor(async () =>
			expect(await AsyncStorage.getAllKeys()).toEqual([]),
		);
	});

	test("leaves none of the account's data in memory", () => {
		expect(JSON.stringify(queryClient.getQueriesData({}))).not.toContain(
			guest.id,
		);
	});
});

import { screen, waitFor } from "@testing-library/react-native";
import { queryClient } from "../../src/config/queryClient";
import { setUpApp } from "../support/app";
import { waitForBarNames } from "../support/barListScreen";
import {
	seedBarsNearStations,
	seedWishlistEntry,
} from "../support/discoverySeeds";
import { pressBottomTab, pressButton } from "../support/interactions";
import { setUpLoopbackServer } from "../support/loopbackServer";

const app = setUpApp();

let guest;
let bar;

beforeEach(async () => {
	guest = await app.seedGuest();
	[bar] = await seedBarsNearStations(app, [{ name: "Moon" }]);
});

const listEntriesAfterWrites = async () => {
	await waitFor(() => expect(queryClient.isMutating()).toBe(0));
	return app.listRecords("wishlistEntries");
};

const openWishlist = () =>
	app.launchAs(guest, "GuestTabs", { screen: "Wishlist" });

test("lists a bar that was saved on Home", async () => {
	await app.launchAs(guest);

	await pressButton("Save to wishlist");
	await pressBottomTab("Wishlist");

	await waitForBarNames(["Moon"]);
	expect(await listEntriesAfterWrites()).toMatchObject([
		{ id: `${guest.id}_${bar.id}` },
	]);
});

test("removes a bar", async () => {
	await seedWishlistEntry(app, guest, bar.id);
	await openWishlist();

	await pressButton("Remove from wishlist");

	expect(await screen.findByText("Nothing saved yet.")).toBeOnTheScreen();
	expect(await listEntriesAfterWrites()).toEqual([]);
});

test("ends a double tap with the bar unsaved", async () => {
	await app.launchAs(guest);

	await pressButton("Save to wishlist");
	await pressButton("Remove from wishlist");

	expect(await listEntriesAfterWrites()).toEqual([]);
	expect(await screen.findByLabelText("Save to wishlist")).toBeOnTheScreen();
});

test("names the station of a saved bar in another part of the city", async () => {
	const [farBar] = await seedBarsNearStations(app, [{ stationId: "gangnam" }]);
	await seedWishlistEntry(app, guest, farBar.id);

	await openWishlist();

	expect(await screen.findByText(/Gangnam 100m/)).toBeOnTheScreen();
});

test("removes a bar that has left the catalog", async () => {
	const draftBar = await app.seedBar({ status: "draft" });
	await seedWishlistEntry(app, guest, draftBar.id);
	await openWishlist();
	await screen.findByText("This bar is no longer listed");

	await pressButton("Remove from wishlist");

	expect(await listEntriesAfterWrites()).toEqual([]);
});

describe("with an unreachable server", () => {
	const loopback = setUpLoopbackServer();
	let openSpy;

	// Transactions use Firestore's REST endpoints, which now answer 503.
	beforeEach(async () => {
		loopback.getReply = () => ({
			status: 503,
			body: { error: { status: "UNAVAILABLE", message: "unavailable" } },
		});
		const { open: openRequest } = globalThis.XMLHttpRequest.prototype;
		openSpy = jest
			.spyOn(globalThis.XMLHttpRequest.prototype, "open")
			.mockImplementation(function (method, url, ...rest) {
				openRequest.call(
					this,
					method,
					/:(batchGet|commit)/.test(url) ? loopback.origin : url,
					...rest,
				);
			});
		await app.launchAs(guest);
		await pressButton("Save to wishlist");
		await screen.findByText(/We couldn't reach the server/);
	});
	afterEach(() => openSpy.mockRestore());

	test("reverts the heart", async () => {
		expect(await screen.findByLabelText("Save to wishlist")).toBeOnTheScreen();
	});

	test("does not send the failed write once the server is back", async () => {
		openSpy.mockRestore();
		const [laterBar] = await seedBarsNearStations(app, [
			{ name: "Later", distanceMeters: 500 },
		]);
		await waitForBarNames(["Moon", "Later"]);

		await pressButton("Save to wishlist");

		expect(await listEntriesAfterWrites()).toMatchObject([
			{ barId: laterBar.id },
		]);
	});
});

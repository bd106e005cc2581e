import { screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";
import { setUpApp } from "../support/app";
import { openHome, waitForBarNames } from "../support/barListScreen";
import { getPositionNearStation } from "../support/discoverySeeds";
import { pressButton, typeText } from "../support/interactions";

const app = setUpApp();

const TWO_STATIONS = [
	{ name: "In Euljiro" },
	{ name: "In Hongdae", stationId: "hongik-university" },
];

describe("station", () => {
	test("is the nearest one when the position is known", async () => {
		app.services.location.setPosition(
			getPositionNearStation("hongik-university", 50),
		);

		await openHome(app, TWO_STATIONS);

		await waitForBarNames(["In Hongdae"]);
	});

	test("is the default one while the position is slow", async () => {
		app.services.location.getPosition = () => new Promise(() => {});

		await openHome(app, TWO_STATIONS);

		await waitForBarNames(["In Euljiro"]);
	});

	test("is changed in the picker, by initial consonants", async () => {
		await openHome(app, TWO_STATIONS);
		await pressButton("Euljiro 3-ga, change station");

		await typeText("Search stations", "ㅎㄷㅇㄱ");
		await pressButton("Hongik University");

		await waitForBarNames(["In Hongdae"]);
	});

	test("stays as chosen when a position arrives later", async () => {
		await openHome(app, TWO_STATIONS);
		app.navigateTo("StationPicker");
		await typeText("Search stations", "hongdae");
		await pressButton("Hongik University");
		app.services.location.setPosition(getPositionNearStation("gangnam", 80));

		app.navigateTo("StationPicker");
		await pressButton("Find stations near me");
		await screen.findByText("80m");
		await pressButton("Back");

		await waitForBarNames(["In Hongdae"]);
	});

	test("is listed as recent after it was chosen", async () => {
		await app.launchAs(await app.seedGuest(), "StationPicker");
		await typeText("Search stations", "망원");
		await pressButton("Mangwon");

		await pressButton("Mangwon, change station");

		expect(await screen.findByText("Recent")).toBeOnTheScreen();
		expect(screen.getByText("망원")).toBeOnTheScreen();
	});

	test("picker links to Settings when location is denied", async () => {
		await app.launchAs(await app.seedGuest(), "StationPicker");

		await pressButton("Find stations near me");

		await waitFor(() => expect(Linking.openSettings).toHaveBeenCalled());
	});
});

import { screen } from "@testing-library/react-native";
import { setUpApp } from "../support/app";
import { waitForBarNames } from "../support/barListScreen";
import { seedBarsNearStations } from "../support/discoverySeeds";
import { chooseOption, pressButton, typeText } from "../support/interactions";
import { FRIDAY } from "../support/time";

const app = setUpApp();

const HONGDAE = { stationId: "hongik-university", reviewCount: 10 };

beforeEach(async () => {
	await seedBarsNearStations(app, [
		{ ...HONGDAE, name: "쉬는날", ratingSum: 50, closedDates: [FRIDAY] },
		{ ...HONGDAE, name: "모퉁이", ratingSum: 40 },
		{ ...HONGDAE, name: "느린밤", ratingSum: 47, distanceMeters: 600 },
		{ ...HONGDAE, name: "금고", ratingSum: 30, priceBand: 60_000 },
		{ ...HONGDAE, name: "을지로 와인", ratingSum: 45, foodType: "western" },
		{ name: "달빛한잔" },
	]);
	await app.launchAs(await app.seedGuest());
	await pressButton("AI search");
});

const typeQuery = (text) => typeText("AI search", text);

test("shows a chip for each parsed field", async () => {
	await typeQuery("홍대 3만원 이하 이자카야");

	expect(
		await screen.findByLabelText("Station: Hongik University"),
	).toBeOnTheScreen();
	expect(screen.getByLabelText("Max price: Up to ₩30,000")).toBeOnTheScreen();
	expect(screen.getByLabelText("Food type: Japanese")).toBeOnTheScreen();
});

test("ranks the matches by open state, then rating", async () => {
	await typeQuery("홍대 3만원 이하 이자카야");

	await waitForBarNames(["느린밤", "모퉁이", "쉬는날"]);
});

test("runs an example query", async () => {
	await pressButton("Izakaya in Euljiro under 30k");

	await waitForBarNames(["달빛한잔"]);
});

test("removes the price limit through its chip", async () => {
	await typeQuery("홍대 3만원 이하 이자카야");

	await pressButton(/^Max price/);
	await chooseOption("Any price");

	await waitForBarNames(["느린밤", "모퉁이", "금고", "쉬는날"]);
});

test("changes the station through its chip", async () => {
	await typeQuery("홍대 이자카야");

	await pressButton("Station: Hongik University");
	await typeText("Search stations", "을지로3");
	await pressButton("Euljiro 3-ga");

	await waitForBarNames(["달빛한잔"]);
});

describe("an edited food type", () => {
	beforeEach(async () => {
		await typeQuery("홍대 이자카야");
		await pressButton("Food type: Japanese");
		await chooseOption("Western");
	});

	test("stays while the guest types on", async () => {
		await typeQuery("홍대 이자카야 3만원");

		await screen.findByLabelText("Max price: Up to ₩30,000");
		await waitForBarNames(["을지로 와인"]);
	});

	test("gives way to another food in the text", async () => {
		await typeQuery("홍대 막걸리");

		expect(await screen.findByLabelText("Food type: Korean")).toBeOnTheScreen();
	});
});

test("searches names when the text does not parse", async () => {
	await typeQuery("달빛한쟌");

	await waitForBarNames(["달빛한잔"]);
});

test("searches names across the city when the criteria match no bar", async () => {
	await typeQuery("을지로 와인");

	await waitForBarNames(["을지로 와인"]);
});

test("searches names on request", async () => {
	await typeQuery("을지로");

	await pressButton("Search by name");

	await waitForBarNames(["을지로 와인"]);
});

test("says what to try when nothing is found", async () => {
	await typeQuery("zzzz");

	expect(await screen.findByText("No bars found")).toBeOnTheScreen();
});

test("names the limit when the text is too long", async () => {
	await typeQuery("가".repeat(201));

	expect(
		await screen.findByText("Use at most 200 characters."),
	).toBeOnTheScreen();
});

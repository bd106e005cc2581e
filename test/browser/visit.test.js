import { ACCEPTED_CARD_NUMBER } from "../../dev/fakes/fakePaymentGateway.js";
import { serveWebBuild } from "../../dev/runner/webBuild.js";
import { TOUR_BAR_NAME } from "../../dev/seed/demoBars.js";
import { seedDemoData } from "../../dev/seed/seedDemoData.js";
import { TEST_ACCOUNTS } from "../../dev/seed/testAccounts.js";
import { connectBackend } from "../support/backend.js";
import { dragSlider, launchChromium } from "../support/chromium.js";
import { getSaturdayTime } from "../support/time.js";

// The README's tour, on the demo data and with the dev menu. It starts at the
// hardest hour: the visit crosses the end of the bar's business date.
const NOW = getSaturdayTime("05:10");

const SETUP_TIMEOUT_MS = 900_000;
const VISIT_TIMEOUT_MS = 300_000;

const backend = connectBackend();
let browser;
let webBuild;

beforeAll(async () => {
	webBuild = await serveWebBuild();
	browser = await launchChromium();
	await backend.resetBackend();
	await backend.setServerNow(NOW);
	await seedDemoData(backend, NOW);
}, SETUP_TIMEOUT_MS);

afterAll(async () => {
	await browser.close();
	webBuild.stop();
});

const pressButton = (page, name) =>
	page.getByRole("button", { name }).last().click();

const signIn = async (account) => {
	const page = await browser.newPage({
		locale: "en-US",
		viewport: { width: 390, height: 844 },
	});
	await page.goto(webBuild.url);
	await pressButton(page, "Continue with Kakao");
	await pressButton(page, account.label);
	return page;
};

const openTab = (page, name) => page.getByRole("tab", { name }).click();

const passAgeGate = async (page) => {
	await page.getByLabel("Birth date").fill("19950307");
	await page.getByRole("checkbox", { name: "Agree to all" }).click();
	await pressButton(page, "Get started");
};

const requestSeat = async (page) => {
	await pressButton(page, `Book ${TOUR_BAR_NAME} at 06:00`);
	await dragSlider(page);

	await page.getByLabel("Card number").fill(ACCEPTED_CARD_NUMBER);
	await page.getByLabel("Expiry").fill("1239");
	await page.getByLabel("CVC").fill("123");
	await pressButton(page, "Save card");
	await dragSlider(page);
	await page.getByRole("button", { name: /^Cancel/ }).waitFor();
};

const checkIn = async (page) => {
	await pressButton(page, "Dev menu");
	await pressButton(page, "Arrive for check-in");
	await pressButton(page, /^(Retry check-in|Check-in)$/);
};

const openTable = async (page) => {
	await openTab(page, /^Arrivals/);
	await pressButton(page, "Verify ID & open table");
	await page.getByRole("radio", { name: "Seat 3" }).click();
	await pressButton(page, /^Open table/);
};

const orderAndCallForWater = async (page) => {
	await pressButton(page, "Go to your table");
	await pressButton(page, "Add 유자 하이볼");
	await pressButton(page, "Add 모둠꼬치 4종");
	await dragSlider(page);
	await page.getByText("Paid. Your order is on its way.").waitFor();
	await pressButton(page, "Water");
};

const answerWaterCall = async (page) => {
	await openTab(page, /^Orders/);
	await page.getByText("Water", { exact: true }).waitFor();
	await pressButton(page, "Done");
};

const closeTableAndReview = async (page) => {
	await page.getByRole("button", { name: "Water, done" }).waitFor();
	await pressButton(page, "Close the table");
	await page
		.getByRole("dialog")
		.getByRole("button", { name: "Close the table" })
		.click();
	await page.getByLabel("Rating", { exact: true }).click();
	await page
		.getByLabel("Your review")
		.fill("A calm counter and a good highball.");
	await pressButton(page, "Submit and earn 100P");
	await page.getByText("You earned 100P").waitFor();
};

test(
	"a new user and the owner walk a whole visit, which earns 350 points",
	async () => {
		const guestPage = await signIn(TEST_ACCOUNTS.newUser);
		await passAgeGate(guestPage);
		await requestSeat(guestPage);
		const ownerPage = await signIn(TEST_ACCOUNTS.owner);
		await pressButton(ownerPage, "Confirm");
		await checkIn(guestPage);
		await openTable(ownerPage);
		await orderAndCallForWater(guestPage);
		await answerWaterCall(ownerPage);
		await closeTableAndReview(guestPage);

		const user = await backend.getRecord(
			`users/${TEST_ACCOUNTS.newUser.providerSubject}`,
		);
		expect(user.pointsBalance).toBe(350);
	},
	VISIT_TIMEOUT_MS,
);

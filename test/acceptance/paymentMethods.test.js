import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, waitFor } from "@testing-library/react-native";
import {
	ACCEPTED_CARD_NUMBER,
	DECLINED_CARD_NUMBER,
} from "../../dev/fakes/fakePaymentGateway";
import { setUpApp } from "../support/app";
import { findButton, pressButton, typeText } from "../support/interactions";
import { seedExtraCard } from "../support/recordSeeds";

const app = setUpApp();

const submitCard = async ({
	number = ACCEPTED_CARD_NUMBER,
	expiry = "1230",
} = {}) => {
	await typeText("Card number", number);
	await typeText("Expiry", expiry);
	await typeText("CVC", "123");
	await pressButton("Save card");
};

const addFirstCard = async (card) => {
	await app.launchAs(await app.seedUser(), "PaymentMethods");
	await pressButton("Add a card");
	await submitCard(card);
};

/** Shows the guest's default Visa 4242 and one more card for each of `extraLast4s`. */
const openSavedCards = async (extraLast4s) => {
	const guest = await app.seedGuest();
	for (const last4 of extraLast4s) await seedExtraCard(app, guest, { last4 });
	await app.launchAs(guest, "PaymentMethods");
	return guest;
};

const waitForDefaultCard = (last4) =>
	waitFor(async () => {
		const cards = await app.listRecords("paymentMethods");
		expect(cards.filter(({ isDefault }) => isDefault)).toMatchObject([
			{ last4 },
		]);
	});

const readStorageText = async () =>
	JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

test("lists a first card as the default", async () => {
	await addFirstCard();

	expect(await screen.findByText("Visa ···· 4242")).toBeOnTheScreen();
	expect(screen.getByText("Default")).toBeOnTheScreen();
});

test("accepts a Korean domestic card number", async () => {
	await addFirstCard({ number: "9410123456789010" });

	expect(await screen.findByText("BC ···· 9010")).toBeOnTheScreen();
});

test("keeps no card number in AsyncStorage", async () => {
	await addFirstCard();

	await waitFor(async () => expect(await readStorageText()).toContain("last4"));
	expect(await readStorageText()).not.toMatch(/(4242\D?){4}/);
});

test("does not save a declined card", async () => {
	await addFirstCard({ number: DECLINED_CARD_NUMBER });

	expect(
		await screen.findByText("Your card was declined. Try another card."),
	).toBeOnTheScreen();
	expect(await app.listRecords("paymentMethods")).toEqual([]);
});

test.each([
	[{ number: "4242424242424241" }, "Check the card number."],
	[{ expiry: "1226" }, "Check the expiry date."],
])("explains %j beside its field", async (card, expectedMessage) => {
	await addFirstCard(card);

	expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test("says why a card is required", async () => {
	await app.launchAs(await app.seedUser(), "PaymentMethods", {
		isRequired: true,
	});

	expect(await screen.findByText("You need a card to book")).toBeOnTheScreen();
});

test("returns to Bar detail once the required card is added", async () => {
	const bar = await app.seedBar();
	await app.launchAs(await app.seedUser(), "BarDetail", { barId: bar.id });
	app.navigateTo("PaymentMethods", { isRequired: true });

	await submitCard();

	await app.waitForRoute("BarDetail");
});

test("makes another card the default", async () => {
	await openSavedCards(["1881"]);

	await pressButton("Make Visa ···· 1881 the default");

	await waitForDefaultCard("1881");
});

test("removing the default card makes the other one the default", async () => {
	await openSavedCards(["1881"]);
	await pressButton("Remove Visa ···· 4242");

	await pressButton("Remove card");

	await waitForDefaultCard("1881");
});

test("says why the last card cannot be removed during a reservation", async () => {
	const guest = await openSavedCards([]);
	await app.seedReservation(guest, await app.seedBar());
	await pressButton("Remove Visa ···· 4242");

	await pressButton("Remove card");

	await screen.findAllByText(/can't remove your last card/);
	expect(await app.listRecords("paymentMethods")).toHaveLength(1);
});

test("names the limit at five cards", async () => {
	await openSavedCards(["0001", "0002", "0003", "0004"]);

	expect(await findButton("You can save up to 5 cards.")).toBeDisabled();
});

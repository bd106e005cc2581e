import {
	fireEvent,
	screen,
	waitFor,
	within,
} from "@testing-library/react-native";
import { range } from "es-toolkit";
import Meter from "../../src/components/common/Meter";
import { setUpApp } from "../support/app";
import {
	launchAtTable,
	openGuestTable,
	seedSeatedGuest,
} from "../support/guestTable";
import {
	findButton,
	pressButton,
	swipeSlider,
	typeText,
} from "../support/interactions";
import { getFridayTime } from "../support/time";

const app = setUpApp();

const findBudgetMeter = () => waitFor(() => screen.UNSAFE_getByType(Meter));

const writeNote = async (note) => {
	await pressButton(/Cart and note/);
	await typeText("Note for staff", note);
	await pressButton("Done");
};

const setBudget = async (amount) => {
	await pressButton(/Set a budget/);
	await typeText("Amount (won)", amount);
	await pressButton("Save");
	await findBudgetMeter();
};

const openTableWithOrder = async (highballCount) => {
	const table = await seedSeatedGuest(app);
	await app.seedOrder(table.session, [
		{ ...table.highball, qty: highballCount },
	]);
	await launchAtTable(app, table);
	return table;
};

describe("service calls", () => {
	test("acceptance check 12: shows a Water call as open, then as resolved once the owner marks it done", async () => {
		const { bar } = await openGuestTable(app);
		const owner = await app.seedOwner(bar);
		await pressButton("Water");
		expect(await findButton("Water requested")).toBeDisabled();
		const [call] = await app.listRecords("serviceCalls");
		expect(call).toMatchObject({
			kind: "water",
			status: "open",
			barId: bar.id,
		});

		await app.callAs(owner, "resolveServiceCall", { serviceCallId: call.id });

		expect(await screen.findByText("Water: request done")).toBeOnTheScreen();
		expect(await findButton("Water, done")).toBeEnabled();
	});

	test("a double tap sends one call", async () => {
		await openGuestTable(app);
		const button = await findButton("Cutlery");

		fireEvent.press(button);
		fireEvent.press(button);

		await findButton("Cutlery requested", { busy: false });
		expect(await app.listRecords("serviceCalls")).toHaveLength(1);
	});

	test("a resolved request can be sent again", async () => {
		await openGuestTable(app);
		await pressButton("Wet wipes");
		await findButton("Wet wipes requested");
		const [call] = await app.listRecords("serviceCalls");
		await app.updateRecord(`serviceCalls/${call.id}`, { status: "done" });

		await pressButton("Wet wipes, done");

		await findButton("Wet wipes requested");
		expect(await app.listRecords("serviceCalls")).toHaveLength(2);
	});

	test("one tap sends a help call with the seat", async () => {
		await openGuestTable(app);

		await pressButton("I need help");

		expect(await findButton("Staff will come over quietly")).toBeDisabled();
		expect(await app.listRecords("serviceCalls")).toMatchObject([
			{ kind: "help", seatLabel: "3" },
		]);
	});
});

describe("menu and cart", () => {
	test("a category shows only its own items", async () => {
		await openGuestTable(app);

		await pressButton("Small plates");

		expect(screen.getByText("Skewers")).toBeOnTheScreen();
		expect(screen.queryByText("Highball")).not.toBeOnTheScreen();
	});

	test("a sold-out item cannot be added", async () => {
		const { highball } = await openGuestTable(app);

		await app.updateRecord(`menuItems/${highball.id}`, { available: false });

		await screen.findByText("Sold out");
		expect(screen.queryByLabelText("Add Highball")).not.toBeOnTheScreen();
	});

	test("the cart and its note survive a restart", async () => {
		const table = await openGuestTable(app);
		await pressButton("Add Highball");
		await pressButton("Increase Highball");
		await writeNote("얼음은 적게 주세요");

		await app.quitApp();
		await launchAtTable(app, table);
		await swipeSlider();

		await screen.findByText("Paid. Your order is on its way.");
		expect(await app.listRecords("orders")).toMatchObject([
			{ items: [{ name: "Highball", qty: 2 }], note: "얼음은 적게 주세요" },
		]);
	});

	test("another table session starts with an empty cart", async () => {
		const { guest, bar } = await openGuestTable(app);
		await pressButton("Add Highball");
		await findButton("Swipe to pay ₩10,000");
		const session = await app.seedTableSession(guest, bar);

		await app.quitApp();
		await launchAtTable(app, { guest, session });

		expect(await findButton("Choose from the menu")).toBeDisabled();
	});

	test("Same again refills the cart with the last order", async () => {
		await openTableWithOrder(2);

		await pressButton("Same again");

		expect(await findButton("Swipe to pay ₩20,000")).toBeEnabled();
	});

	test("names the quantity limit at 20", async () => {
		await openTableWithOrder(19);
		await pressButton("Same again");

		await pressButton("Increase Highball");

		expect(await screen.findByText("Up to 20 per order")).toBeOnTheScreen();
		expect(await findButton("Increase Highball")).toBeDisabled();
	});

	test("names the line limit at 31 different items", async () => {
		const table = await seedSeatedGuest(app);
		const menuItems = await Promise.all(
			range(30).map((index) =>
				app.seedMenuItem(table.bar, { name: `Item ${index}` }),
			),
		);
		await app.seedOrder(table.session, menuItems);
		await launchAtTable(app, table);
		await pressButton("Same again");

		await pressButton("Add Highball");

		expect(
			await findButton("Up to 30 different items per order"),
		).toBeDisabled();
	});

	test("names the note limit at 101 characters", async () => {
		await openGuestTable(app);
		await pressButton("Add Highball");

		await writeNote("가".repeat(101));

		expect(await findButton("Keep the note to 100 characters")).toBeDisabled();
	});
});

describe("budget", () => {
	test("the meter shows the share spent, also after a restart", async () => {
		const table = await openTableWithOrder(1);
		await setBudget("40,000");

		await app.quitApp();
		await launchAtTable(app, table);

		expect((await findBudgetMeter()).props.ratio).toBe(0.25);
	});

	test("gives notice before an order passes it, without blocking the order", async () => {
		await openTableWithOrder(1);
		await setBudget("20000");

		await pressButton("Add Skewers");

		expect(
			await screen.findByText("This order takes you ₩5,000 over your budget."),
		).toBeOnTheScreen();
		expect(await findButton("Swipe to pay ₩15,000")).toBeEnabled();
	});
});

describe("closing", () => {
	test("asks first, then opens the review", async () => {
		const { session } = await openGuestTable(app);
		await pressButton("Close the table");
		await screen.findByText("Ready to leave?");

		await pressButton("Close the table");

		await waitFor(() =>
			expect(app.getRoute()).toMatchObject({
				name: "ReviewComposer",
				params: { reservationId: session.id },
			}),
		);
	});

	test("offers the review in place of the menu when staff close the table", async () => {
		const { bar, session } = await openGuestTable(app);

		await app.callAs(await app.seedOwner(bar), "closeTableSession", {
			reservationId: session.id,
		});

		expect(await findButton("Write a review, earn 100P")).toBeEnabled();
		expect(screen.queryByTestId("swipe-track")).not.toBeOnTheScreen();
	});
});

describe("the receipt of a past visit", () => {
	const refundRequestedAt = getFridayTime("20:40");
	const FIELDS_BY_LABEL = {
		Paid: { pointsUsed: 250, cardChargedKrw: 9750, pointsEarned: 97 },
		Served: { servedAt: getFridayTime("20:15") },
		Failed: { status: "failed", failureCode: "CARD_DECLINED" },
		"Checking your payment": { status: "pending" },
		Refunding: { refundRequestedAt },
		Refunded: { status: "refunded", refundRequestedAt },
	};

	beforeEach(async () => {
		const [guest, bar] = await Promise.all([app.seedGuest(), app.seedBar()]);
		const session = await app.seedTableSession(guest, bar, {
			status: "completed",
		});
		const menuItem = await app.seedMenuItem(bar, { priceKrw: 10_000 });
		await Promise.all(
			Object.values(FIELDS_BY_LABEL).map((fields, index) =>
				app.seedOrder(session, [menuItem], {
					...fields,
					orderNumber: index + 1,
				}),
			),
		);
		await app.launchAs(guest, "Receipt", { reservationId: session.id });
	});

	test("labels each order with its state", async () => {
		for (const label of Object.keys(FIELDS_BY_LABEL))
			expect(await screen.findByText(label)).toBeOnTheScreen();
	});

	test("totals the paid orders only", async () => {
		const totals = within(await screen.findByTestId("receipt-totals"));

		for (const amount of ["₩30,000", "₩29,750", "250P", "297P", "₩10,000"])
			expect(totals.getByText(amount)).toBeOnTheScreen();
	});
});

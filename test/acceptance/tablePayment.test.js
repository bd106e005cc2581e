import { screen } from "@testing-library/react-native";
import { sortBy } from "es-toolkit";
import { GatewayMode } from "../../dev/fakes/fakePaymentGateway";
import { setUpApp } from "../support/app";
import {
	launchAtTable,
	openGuestTable,
	waitForPointsBalance,
} from "../support/guestTable";
import {
	findButton,
	pressButton,
	setSwitch,
	swipeSlider,
} from "../support/interactions";
import { getFridayTime } from "../support/time";

const PAID_MESSAGE = "Paid. Your order is on its way.";
const EMPTY_CART_LABEL = "Choose from the menu";

const app = setUpApp();
const originalFetch = globalThis.fetch;

afterEach(() => {
	globalThis.fetch = originalFetch;
});

/** `handleRequest(deliverRequest, payload)` answers the next payOrder call. */
const interceptNextPayment = (handleRequest) => {
	globalThis.fetch = (url, options) => {
		const deliverRequest = () => originalFetch(url, options);
		if (!String(url).endsWith("/payOrder")) return deliverRequest();
		globalThis.fetch = originalFetch;
		return handleRequest(deliverRequest, JSON.parse(options.body).data);
	};
};

/** Swipes on a connection that drops the request, and resolves to its payload. */
const swipeWithLostRequest = async () => {
	let lostPayload;
	interceptNextPayment(async (_deliverRequest, payload) => {
		lostPayload = payload;
		throw new TypeError("Network request failed");
	});
	await swipeSlider();
	await screen.findByText(/We didn't hear back/);
	return lostPayload;
};

const swipeUntilPaid = async () => {
	await swipeSlider();
	await screen.findByText(PAID_MESSAGE);
};

const addToCart = async (itemName, expectedTotal) => {
	await pressButton(`Add ${itemName}`);
	await screen.findByText(`Swipe to pay ${expectedTotal}`);
};

const enablePoints = () => setSwitch(/^Use [\d,]+P$/, true);

const listOrders = async () =>
	sortBy(await app.listRecords("orders"), ["orderNumber"]);

test("acceptance check 9: charges ₩25,000 to the card and earns 250 points", async () => {
	const { guest } = await openGuestTable(app);
	await addToCart("Highball", "₩10,000");
	await addToCart("Skewers", "₩25,000");

	await swipeUntilPaid();

	const [order] = await listOrders();
	expect(await app.findCharge(order.id)).toMatchObject({ amountKrw: 25_000 });
	await waitForPointsBalance(app, guest, 250);
	expect(
		await screen.findByRole("switch", { name: "Use 250P" }),
	).toBeOnTheScreen();
});

test("acceptance check 10: spends 250 points on ₩10,000, charges ₩9,750 and leaves 97", async () => {
	const { guest } = await openGuestTable(app, { pointsBalance: 250 });
	await enablePoints();
	await addToCart("Highball", "₩9,750");

	await swipeUntilPaid();

	const [order] = await listOrders();
	expect(await app.findCharge(order.id)).toMatchObject({ amountKrw: 9750 });
	await waitForPointsBalance(app, guest, 97);
});

test("offers no points toggle at a balance of 99", async () => {
	await openGuestTable(app, { pointsBalance: 99 });

	expect(screen.queryByRole("switch")).not.toBeOnTheScreen();
});

test("charges no card when points cover the order", async () => {
	const { guest } = await openGuestTable(app, { pointsBalance: 12_000 });
	await pressButton("Add Highball");
	await enablePoints();
	await screen.findByText("Swipe to pay with points");

	await swipeSlider();

	await waitForPointsBalance(app, guest, 2000);
	await screen.findByText(PAID_MESSAGE);
	const [order] = await listOrders();
	expect(await app.findCharge(order.id)).toBeUndefined();
});

describe("after a decline", () => {
	beforeEach(async () => {
		await openGuestTable(app);
		await app.setGatewayMode(GatewayMode.DECLINE);
		await addToCart("Highball", "₩10,000");
		await swipeSlider();
		await screen.findByText(/declined, so nothing was ordered/);
		await app.setGatewayMode(GatewayMode.NORMAL);
	});

	test("keeps the cart, and a second swipe makes a new order", async () => {
		await swipeUntilPaid();

		expect(await listOrders()).toMatchObject([
			{ status: "failed" },
			{ status: "paid", totalKrw: 10_000 },
		]);
	});

	test("Retry on the receipt refills the cart for a new order", async () => {
		await pressButton("Decrease Highball");
		await pressButton("Receipt");
		await screen.findByText("Order 1");

		await pressButton("Retry");
		await swipeUntilPaid();

		expect(await listOrders()).toMatchObject([
			{ status: "failed" },
			{ status: "paid", totalKrw: 10_000 },
		]);
	});
});

describe("while the gateway is unreachable", () => {
	beforeEach(async () => {
		await openGuestTable(app);
		await app.setGatewayMode(GatewayMode.UNREACHABLE);
		await addToCart("Highball", "₩10,000");
		await swipeSlider();
		await screen.findByText(/No need to order again/);
	});

	test("shows the pending order and leaves nothing to swipe again", () => {
		expect(screen.getByText("Checking your payment")).toBeOnTheScreen();
		expect(screen.getByText(EMPTY_CART_LABEL)).toBeOnTheScreen();
		expect(screen.queryByText("Same again")).not.toBeOnTheScreen();
	});

	test("offers Retry once reconciliation finds no charge", async () => {
		await app.setGatewayMode(GatewayMode.NORMAL);
		await app.setNow(getFridayTime("20:20"));

		await app.runSweeps();

		expect(await findButton("Retry")).toBeEnabled();
	});
});

describe("after a swipe with an unknown result", () => {
	let table;
	let lostPayload;

	beforeEach(async () => {
		table = await openGuestTable(app);
		await addToCart("Highball", "₩10,000");
		lostPayload = await swipeWithLostRequest();
	});

	test("a retry after a restart reuses the order id", async () => {
		await app.quitApp();
		await launchAtTable(app, table);

		await swipeUntilPaid();

		expect(await listOrders()).toMatchObject([{ id: lostPayload.orderId }]);
	});

	test("the cart clears if the order was paid while the app was closed", async () => {
		await app.quitApp();
		await app.callAs(table.guest, "payOrder", lostPayload);

		await launchAtTable(app, table);

		expect(await screen.findByText(EMPTY_CART_LABEL)).toBeOnTheScreen();
	});

	test("an item added since stays in the cart when the order arrives late", async () => {
		await addToCart("Skewers", "₩25,000");

		await app.callAs(table.guest, "payOrder", lostPayload);

		expect(await screen.findByText("Swipe to pay ₩15,000")).toBeOnTheScreen();
	});

	test("an item added since stays in the cart when the order overtakes its retry", async () => {
		await addToCart("Skewers", "₩25,000");
		interceptNextPayment(async (deliverRequest) => {
			await app.callAs(table.guest, "payOrder", lostPayload);
			return deliverRequest();
		});

		await swipeUntilPaid();

		expect(await screen.findByText("Swipe to pay ₩15,000")).toBeOnTheScreen();
		expect(await listOrders()).toMatchObject([{ totalKrw: 10_000 }]);
	});
});

describe.each([
	["a new price", { priceKrw: 12_000 }, "Highball now costs ₩12,000.", 27_000],
	["a sold-out item", { available: false }, "Highball has sold out.", 15_000],
])(
	"with %s in the cart",
	(_description, changes, message, expectedTotalKrw) => {
		beforeEach(async () => {
			const { highball } = await openGuestTable(app);
			await addToCart("Highball", "₩10,000");
			await addToCart("Skewers", "₩25,000");
			interceptNextPayment(async (deliverRequest) => {
				await app.updateRecord(`menuItems/${highball.id}`, changes);
				return deliverRequest();
			});
			await swipeSlider();
		});

		test("names the item and charges nothing", async () => {
			expect(await screen.findByText(message)).toBeOnTheScreen();
			expect(await listOrders()).toEqual([]);
		});

		test("pays the updated cart after a new swipe", async () => {
			await pressButton("Update my cart");

			await swipeUntilPaid();

			expect(await listOrders()).toMatchObject([
				{ totalKrw: expectedTotalKrw },
			]);
		});
	},
);

test("allows no second swipe after leaving and reopening the table mid-payment", async () => {
	const { session } = await openGuestTable(app);
	await addToCart("Highball", "₩10,000");
	let resumeRequest;
	const resumption = new Promise((resolve) => {
		resumeRequest = resolve;
	});
	interceptNextPayment((deliverRequest) => resumption.then(deliverRequest));
	await swipeSlider();

	await pressButton("Back");
	app.navigateTo("TableSession", { reservationId: session.id });

	expect(await findButton("Paying")).toBeDisabled();
	resumeRequest();
	await screen.findByText(EMPTY_CART_LABEL);
	expect(await listOrders()).toMatchObject([{ status: "paid" }]);
});

describe("while offline", () => {
	beforeEach(async () => {
		await openGuestTable(app);
		await addToCart("Highball", "₩10,000");
		app.setOnline(false);
	});

	test("disables the swipe", async () => {
		expect(await findButton("You're offline")).toBeDisabled();
	});

	test("keeps the cart", async () => {
		await findButton("You're offline");

		expect(screen.getByLabelText(/1 in cart, ₩10,000/)).toBeOnTheScreen();
	});
});

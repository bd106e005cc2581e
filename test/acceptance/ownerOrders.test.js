import { screen, waitFor } from "@testing-library/react-native";
import { notificationAsync } from "expo-haptics";
import { createPositionNear } from "../../dev/fakes/fakeDevice";
import { GatewayMode } from "../../dev/fakes/fakePaymentGateway";
import { LIGHT_COLORS } from "../../src/utils/styles/colors";
import { pressButton } from "../support/interactions";
import { setUpOwnerApp } from "../support/ownerApp";
import { getFridayTime } from "../support/time";

jest.mock("expo-haptics");

const app = setUpOwnerApp();
let session;
let highball;

beforeEach(async () => {
	session = await app.seedTableOf("박지우", "3");
	highball = await app.seedMenuItem(app.bar);
});

const seedOrderAt = (time, fields) =>
	app.seedOrder(session, [highball], {
		createdAt: getFridayTime(time),
		...fields,
	});

const findTexts = async (pattern) =>
	(await screen.findAllByText(pattern)).map(({ props }) => props.children);

describe("queue", () => {
	test("acceptance check 12: lists a guest's water call and marks it done", async () => {
		await app.launchTabAt("OwnerOrders", "20:10");
		await screen.findByText("All caught up");
		const call = await app.seedServiceCall(session, "water", "20:10");
		await screen.findByText("Water");

		await pressButton("Done");

		await screen.findByText("All caught up");
		await app.waitForRecord(`serviceCalls/${call.id}`, { status: "done" });
	});

	test("lists help, then other calls, then orders, each oldest first", async () => {
		await seedOrderAt("20:02", { orderNumber: 2 });
		await seedOrderAt("20:01", { orderNumber: 1 });
		await app.seedServiceCall(session, "water", "20:08");
		await app.seedServiceCall(session, "wipes", "20:07");
		await app.seedServiceCall(session, "help", "20:09");

		await app.launchTabAt("OwnerOrders", "20:10");

		expect(
			await findTexts(/^(Go here first|Water|Wet wipes|Order \d)$/),
		).toEqual(["Go here first", "Wet wipes", "Water", "Order 1", "Order 2"]);
	});

	test("marks the elapsed time as urgent after five minutes", async () => {
		await seedOrderAt("20:10");
		await app.launchTabAt("OwnerOrders", "20:10");
		await app.setNow(getFridayTime("20:12"));
		expect(await screen.findByText("2 min ago")).not.toHaveStyle({
			color: LIGHT_COLORS.error,
		});

		await app.setNow(getFridayTime("20:15"));

		expect(await screen.findByText("5 min ago")).toHaveStyle({
			color: LIGHT_COLORS.error,
		});
	});

	test("removes an order that is marked served", async () => {
		const order = await seedOrderAt("20:05");
		await app.launchTabAt("OwnerOrders", "20:10");

		await pressButton("Served");

		await screen.findByText("All caught up");
		await app.waitForRecord(`orders/${order.id}`, {
			servedAt: expect.anything(),
		});
	});

	test("omits orders that are not paid", async () => {
		await seedOrderAt("20:05", { orderNumber: 1 });
		for (const status of ["pending", "failed", "refunded"])
			await app.seedOrder(session, [highball], { status, orderNumber: 2 });

		await app.launchTabAt("OwnerOrders", "20:10");

		expect(await findTexts(/^Order \d$/)).toEqual(["Order 1"]);
	});

	test("keeps the unserved order of a table that the guest closes", async () => {
		await seedOrderAt("20:05");
		await app.launchTabAt("OwnerOrders", "20:10");

		await app.callAs({ id: session.userId }, "closeTableSession", {
			reservationId: session.id,
		});

		await screen.findByText("Table closed");
		expect(screen.getByRole("button", { name: "Served" })).toBeEnabled();
	});

	test("shows the seats in use, the expected guests and today's sales", async () => {
		await app.payForItem(session, highball);
		await app.seedReservationOf("이서준", "21:00", { status: "confirmed" });
		await app.seedReservationOf("최민준", "22:00", { status: "confirmed" });

		await app.launchTabAt("OwnerOrders", "20:10");

		for (const expectedValue of ["1 / 8", "2", "₩9,000"])
			expect(await screen.findByText(expectedValue)).toBeOnTheScreen();
	});
});

describe("refunds", () => {
	let order;

	beforeEach(async () => {
		order = await seedOrderAt("20:05");
		await app.launchTabAt("OwnerOrders", "20:10");
		await pressButton("Refund");
	});

	test("refunds the whole order after asking", async () => {
		await pressButton("Refund ₩9,000");

		await screen.findByText("All caught up");
		await app.waitForRecord(`orders/${order.id}`, { status: "refunded" });
	});

	test("shows the order as refunding while the gateway does not answer", async () => {
		await app.setGatewayMode(GatewayMode.UNREACHABLE);

		await pressButton("Refund ₩9,000");

		await screen.findByText("Refunding · don't serve");
		expect(screen.queryByText("Served")).not.toBeOnTheScreen();
	});
});

describe("alerts", () => {
	let reservation;

	beforeEach(async () => {
		reservation = await app.seedReservationOf("이서준", "20:30", {
			status: "confirmed",
		});
		await app.seedReservationOf("최민준", "23:00");
		await seedOrderAt("20:05");
		await app.seedServiceCall(session, "wipes", "20:15");
		await app.launchTabAt("OwnerArrivals", "20:20");
		await screen.findByLabelText("Requests, 1 waiting");
		await screen.findByLabelText("Orders, 2 waiting");
	});

	const callAsGuest = (name, payload) =>
		app.callAs({ id: reservation.userId }, name, {
			reservationId: reservation.id,
			...payload,
		});

	const waitForHaptic = () =>
		waitFor(() => expect(notificationAsync).toHaveBeenCalledTimes(1));

	test("stays silent for the work that waits at launch", () => {
		expect(app.services.orderSound.playChime).not.toHaveBeenCalled();
		expect(notificationAsync).not.toHaveBeenCalled();
	});

	test.each([
		["request", "Requests, 2 waiting", () => app.requestSeat("22:00")],
		[
			"cancellation request",
			"Requests, 2 waiting",
			() => callAsGuest("requestCancellation"),
		],
		[
			"check-in",
			"Arrivals, 1 waiting",
			() =>
				callAsGuest("checkInReservation", {
					position: createPositionNear(app.bar),
				}),
		],
		["order", "Orders, 3 waiting", () => app.payForItem(session, highball)],
		[
			"call",
			"Orders, 3 waiting",
			() => app.seedServiceCall(session, "water", "20:20"),
		],
	])(
		"announces a new %s with a badge, a haptic and a chime",
		async (_name, expectedLabel, addTask) => {
			await addTask();

			await screen.findByLabelText(expectedLabel);
			await waitForHaptic();
			expect(app.services.orderSound.playChime).toHaveBeenCalledTimes(1);
		},
	);

	test("plays the chime while a hub screen covers the tabs", async () => {
		app.navigateTo("OwnerMenu");
		await screen.findByText("By the glass");

		await app.payForItem(session, highball);

		await waitForHaptic();
		expect(app.services.orderSound.playChime).toHaveBeenCalledTimes(1);
	});

	test("plays the chime on reconnection for an order placed meanwhile", async () => {
		app.setOnline(false);
		await app.payForItem(session, highball);

		app.setOnline(true);

		await waitForHaptic();
		expect(app.services.orderSound.playChime).toHaveBeenCalledTimes(1);
	});

	test.each([
		["a call for help", () => app.seedServiceCall(session, "help", "20:20")],
		["the staff's own check-in", () => pressButton("Check in for the guest")],
	])("plays no chime for %s", async (_name, addTask) => {
		await addTask();

		await waitForHaptic();
		expect(app.services.orderSound.playChime).not.toHaveBeenCalled();
	});
});

import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { FlatList } from "react-native";
import {
	pressButton,
	pressControl,
	setSwitch,
	typeText,
	waitForTextRemoval,
} from "../support/interactions";
import { setUpOwnerApp } from "../support/ownerApp";
import { seedPublicReview } from "../support/recordSeeds";
import { FRIDAY, SATURDAY } from "../support/time";

const app = setUpOwnerApp();

const openTile = async (title, time = "20:10") => {
	await app.launchTabAt("OwnerHub", time);
	await pressButton(new RegExp(`^${title}`));
};

test("opens the notifications", async () => {
	await openTile("Notifications");

	await app.waitForRoute("Notifications");
});

describe("menu availability", () => {
	const SWITCH_LABEL = "유자 하이볼 is available";
	let menuItem;

	beforeEach(async () => {
		menuItem = await app.seedMenuItem(app.bar);
		await openTile("Menu");
		await screen.findByLabelText(SWITCH_LABEL);
	});

	test("marks an item sold out", async () => {
		await setSwitch(SWITCH_LABEL, false);

		await screen.findByText("Sold out");
		await app.waitForRecord(`menuItems/${menuItem.id}`, { available: false });
	});

	test("restores the switch when the change fails", async () => {
		app.setOnline(false);

		await setSwitch(SWITCH_LABEL, false);

		await screen.findByText("You're offline");
		await waitForTextRemoval("Sold out");
	});

	test("follows another phone that reverses the change", async () => {
		const path = `menuItems/${menuItem.id}`;
		await setSwitch(SWITCH_LABEL, false);
		await screen.findByText("1 sold out", { includeHiddenElements: true });

		await app.updateRecord(path, { available: true });

		await waitForTextRemoval("Sold out");
	});
});

describe("review replies", () => {
	beforeEach(async () => {
		await seedPublicReview(app, app.bar);
		await openTile("Reviews");
		await pressButton("Reply");
	});

	test("shows a posted reply under its review", async () => {
		await typeText("Your reply", "또 들러 주세요.");
		await pressButton("Post reply");

		await screen.findByText("Edit reply");
		expect(screen.getByText("또 들러 주세요.")).toBeOnTheScreen();
	});

	test("refuses a blank reply", async () => {
		await typeText("Your reply", "   ");
		await pressButton("Post reply");

		expect(await screen.findByText("Please fill this in.")).toBeOnTheScreen();
	});

	test("asks before discarding a typed reply", async () => {
		await typeText("Your reply", "또 들러 주세요.");
		await pressButton("Back");

		expect(
			await screen.findByText("Leave without finishing?"),
		).toBeOnTheScreen();
	});
});

describe("closed dates", () => {
	const waitForClosedDates = (closedDates) =>
		app.waitForRecord(`bars/${app.bar.id}`, { closedDates });

	test("closes a date in a later month", async () => {
		await openTile("Closed dates");

		await pressButton("Next month");
		await pressButton("Sun, Feb 28");
		await pressButton("Close on Sun, Feb 28");

		await waitForClosedDates(["2027-02-28"]);
	});

	test("reopens a closed date", async () => {
		await app.updateRecord(`bars/${app.bar.id}`, { closedDates: [SATURDAY] });
		await openTile("Closed dates");

		await pressButton("Sat, Jan 16, Closed");
		await pressButton("Reopen on Sat, Jan 16");

		await waitForClosedDates([]);
	});

	test("warns that reservations stand before it closes their date", async () => {
		await app.seedReservationOf("이서준", "22:00", { status: "confirmed" });
		await openTile("Closed dates");

		await pressButton("Close on Fri, Jan 15");
		await screen.findByText("1 reservation stands");
		await pressButton("Close anyway");

		await waitForClosedDates([FRIDAY]);
	});

	test("cancels a reservation on a closed date with the closure as its reason", async () => {
		const { id } = await app.seedReservationOf("이서준", "22:00", {
			status: "confirmed",
		});
		await app.updateRecord(`bars/${app.bar.id}`, { closedDates: [FRIDAY] });
		await openTile("Closed dates");

		await pressButton("Cancel 이서준's reservation");
		await pressButton("Cancel reservation");

		await app.waitForRecord(`reservations/${id}`, {
			cancelReason: "barClosed",
		});
	});
});

describe("walk-in seat blocks", () => {
	test("makes the server refuse a request for blocked seats", async () => {
		await openTile("Walk-ins");

		await pressButton("Block 8 seats");

		await screen.findByText("Release");
		await expect(app.requestSeat("21:00")).rejects.toThrow("SLOT_FULL");
	});

	test("makes released seats bookable again", async () => {
		await openTile("Walk-ins");
		await pressButton("Block 8 seats");

		await pressButton("Release");

		await screen.findByText("No seats blocked");
		await expect(app.requestSeat("21:00")).resolves.toHaveProperty(
			"reservationId",
		);
	});

	test("adds blocked seats to reserved ones in each slot", async () => {
		await app.seedReservationOf("이서준", "21:30", { status: "confirmed" });
		await openTile("Walk-ins");

		await pressButton("Block 2 seats");

		// The block covers 20:10 to 22:10, so it meets the reservation at 21:30 and 22:00.
		expect(await screen.findAllByText("3 / 8")).toHaveLength(2);
	});

	test("blocks from opening until closing before the bar opens", async () => {
		await openTile("Walk-ins", "15:00");

		await pressControl("radio", "Until closing");
		await pressButton("Block 1 seat");

		expect(await screen.findByText("18:00 – 02:00")).toBeOnTheScreen();
	});
});

describe("sales", () => {
	const seedSalesTonight = async (orderCount) => {
		const session = await app.seedTableOf("박지우", "3");
		const highball = await app.seedMenuItem(app.bar);
		for (let index = 0; index < orderCount; index += 1)
			await app.payForItem(session, highball);
	};

	test("totals the last 14 business dates and no earlier one", async () => {
		await app.seedDailySales("2027-01-01", { salesKrw: 400_000 });
		await app.seedDailySales("2027-01-02", { salesKrw: 20_000 });
		await app.seedDailySales(FRIDAY, { salesKrw: 1000 });

		await openTile("Sales");

		expect(await screen.findByText("₩21,000")).toBeOnTheScreen();
	});

	test("lists a date's refunds and no-shows", async () => {
		await app.seedDailySales(FRIDAY, { refundCount: 1, noShowCount: 2 });

		await openTile("Sales");

		expect(
			await screen.findByText("0 orders · 1 refund · 2 no-shows"),
		).toBeOnTheScreen();
	});

	test("takes a refunded order out of its date's top items", async () => {
		await seedSalesTonight(3);
		await openTile("Sales");
		await pressButton(/^Fri, Jan 15/);

		await pressButton("Refund");
		await pressButton("Refund ₩9,000");

		expect(await screen.findByText("2 sold")).toBeOnTheScreen();
	});

	test("loads a date's orders a page at a time", async () => {
		await seedSalesTonight(21);
		await app.launchRouteAt("OwnerSalesDay", "23:00", { businessDate: FRIDAY });
		await screen.findByText("Orders, newest first");
		const list = screen.UNSAFE_getAllByType(FlatList).at(-1);
		expect(list.props.data).toHaveLength(20);

		fireEvent(list, "endReached");

		await waitFor(() => expect(list.props.data).toHaveLength(21));
	});
});

import { range, sumBy } from "es-toolkit";
import { addDays, getWeekday } from "../../functions/domain/seoulTime.js";
import { recordSale } from "../../functions/repositories/dailySales.js";
import { seedOwnedBar } from "../../test/support/ownerSeeds.js";
import {
	FRIDAY,
	getFridayTime,
	getSaturdayTime,
} from "../../test/support/time.js";
import { SAMPLE_BAR_FIELDS, seedSampleMenu } from "./sampleBar.js";

const LONG_GUEST_NAME = "Alexandria Montgomery-Whitmore";
// By weekday, from Sunday, when the bar is closed.
const DEMAND_FACTORS = [0, 2, 3, 3, 4, 7, 6];

const seedReservations = async ({ seedReservationOf }) => {
	await seedReservationOf("이서준", "22:00", {
		confirmDeadlineAt: getFridayTime("21:05"),
		moodPreference: "quiet",
	});
	await seedReservationOf(LONG_GUEST_NAME, "23:30", {
		confirmDeadlineAt: getFridayTime("21:28"),
		partySize: 2,
	});
	await seedReservationOf("정하윤", "21:00", { status: "cancelRequested" });
	await seedReservationOf("최민준", "21:00", {
		status: "checkedIn",
		moodPreference: "quiet",
	});
	await seedReservationOf("한도윤", "22:30", {
		status: "confirmed",
		moodPreference: "social",
	});
	for (const [guestName, time] of [
		["오수아", "19:00"],
		["윤지호", "20:30"],
	])
		await seedReservationOf(guestName, time, {
			status: "confirmed",
			startAt: getSaturdayTime(time),
		});
};

const seedSale = async (
	{ firestore, seedOrder },
	session,
	menuItems,
	fields,
) => {
	const order = await seedOrder(session, menuItems, fields);
	const batch = firestore.batch();
	recordSale({ firestore }, batch, order);
	await batch.commit();
	return order;
};

const seedTables = async (
	phone,
	{ seedTableOf, seedServiceCall },
	[highball, sake, skewers, , soda],
) => {
	const table = await seedTableOf("김하늘", "3", {
		startAt: getFridayTime("20:30"),
		moodPreference: "quiet",
	});
	const pairTable = await seedTableOf("박지우", "6", {
		startAt: getFridayTime("19:30"),
		partySize: 2,
	});
	const closedTable = await seedTableOf("강예린", "창가끝자리1", {
		startAt: getFridayTime("19:30"),
		status: "completed",
	});
	const newTable = await seedTableOf(LONG_GUEST_NAME, "B2", {
		startAt: getFridayTime("21:00"),
	});

	await seedSale(phone, table, [sake], { servedAt: getFridayTime("20:40") });
	await seedSale(phone, pairTable, [{ ...highball, qty: 4 }, skewers], {
		servedAt: getFridayTime("19:45"),
	});
	await seedSale(phone, pairTable, [{ ...sake, qty: 2 }], {
		orderNumber: 2,
		note: "따뜻하게 부탁드려요",
		pointsUsed: 250,
		cardChargedKrw: 23_750,
		createdAt: getFridayTime("20:54"),
	});
	const order = await seedSale(phone, table, [highball, skewers], {
		orderNumber: 2,
		createdAt: getFridayTime("20:58"),
	});
	await seedSale(phone, closedTable, [soda], {
		createdAt: getFridayTime("20:59"),
	});
	await seedServiceCall(table, "water", "21:01");
	return { table, pairTable, closedTable, newTable, order };
};

export const seedSalesHistory = async ({ seedDailySales, menuItems }) => {
	for (const dayOffset of range(-13, 0)) {
		const date = addDays(FRIDAY, dayOffset);
		const demand = DEMAND_FACTORS[getWeekday(date)];
		if (demand === 0) continue;

		const items = menuItems.map(({ id, name, priceKrw }, index) => {
			const qty = demand * (menuItems.length - index) + (-dayOffset % 4);
			return [id, { name, qty, salesKrw: qty * priceKrw }];
		});
		const salesKrw = sumBy(items, ([, item]) => item.salesKrw);
		await seedDailySales(date, {
			items: Object.fromEntries(items),
			orderCount: demand * 8,
			salesKrw,
			cardChargedKrw: salesKrw - 450,
			pointsUsed: 450,
			...(demand > 5 && {
				refundCount: 1,
				refundedKrw: 12_000,
				noShowCount: 1,
			}),
		});
	}
};

/** Writes a bar at 21:01 on a busy Friday, and sets the clock to that time. */
export const seedBusyNight = async (phone) => {
	const seeds = await seedOwnedBar(phone, SAMPLE_BAR_FIELDS);
	const menuItems = await seedSampleMenu(phone, seeds.bar);
	await seedReservations(seeds);
	const tables = await seedTables(phone, seeds, menuItems);
	await phone.setNow(getFridayTime("21:01"));
	return { ...seeds, ...tables, menuItems };
};

import { buildDailyHours, buildMenuItem } from "../../../dev/seed/builders.js";
import { toInstant } from "../../../functions/domain/seoulTime.js";
import { expectRefusal } from "../../support/refusals.js";
import { getFridayTime, getSaturdayTime } from "../../support/time.js";
import {
	BAR,
	GUEST,
	OWNER,
	setUpReservationServer,
	START_AT,
} from "./fixture.js";

const server = setUpReservationServer();

const getSession = ({ id }) => server.getRecord(`tableSessions/${id}`);

const seedOrder = async (fields) =>
	server.seedOrder(
		await server.seedTableSession(GUEST, BAR),
		[buildMenuItem(BAR)],
		fields,
	);

const markOrderServed = ({ id }) =>
	server.callAs(OWNER, "markOrderServed", { orderId: id });

beforeEach(() => server.setNow(START_AT));

test("records the seat and who verified the ID", async () => {
	const reservation = await server.seedGuestReservation("checkedIn");

	await server.runAction("openTableSession", reservation, {
		seatLabel: " 창가 2 ",
	});

	expect(await getSession(reservation)).toMatchObject({
		reservationId: reservation.id,
		userId: GUEST.id,
		barId: BAR.id,
		seatLabel: "창가 2",
		verifiedByStaffId: OWNER.id,
		openedAt: START_AT,
		closedAt: null,
	});
});

test("takes the closing time from the hours at check-in", async () => {
	const reservation = await server.seedGuestReservation("confirmed");
	await server.updateBar({ openingHours: buildDailyHours("18:00", "04:00") });
	await server.runAction("checkInReservation", reservation);

	await server.runAction("openTableSession", reservation);

	expect(await getSession(reservation)).toMatchObject({
		closeDeadlineAt: getSaturdayTime("05:00"),
	});
});

test.each([GUEST, OWNER])(
	"the $role closes the table session",
	async (caller) => {
		const session = await server.seedTableSession(GUEST, BAR);

		await server.callAs(caller, "closeTableSession", {
			reservationId: session.id,
		});

		expect(await getSession(session)).toMatchObject({ closedAt: START_AT });
	},
);

test("leaves an unserved order in the owner's queue when the table closes", async () => {
	const order = await seedOrder();

	await server.runAction("closeTableSession", { id: order.sessionId });

	expect(await server.listRecords("unservedOrders")).toEqual([order]);
});

test("takes a served order out of the queue, also after the table closed", async () => {
	const order = await seedOrder();
	await server.runAction("closeTableSession", { id: order.sessionId });

	await markOrderServed(order);

	expect(await server.listRecords("unservedOrders")).toEqual([]);
});

test("keeps the first servedAt when an order is marked twice", async () => {
	const order = await seedOrder();
	await markOrderServed(order);
	server.setNow(getFridayTime("20:10"));

	await markOrderServed(order);

	expect(await server.getRecord(`orders/${order.id}`)).toMatchObject({
		servedAt: START_AT,
	});
});

test.each(["pending", "failed", "refunded"])(
	"refuses to serve a %s order",
	async (status) => {
		const order = await seedOrder({ status });

		await expectRefusal(markOrderServed(order), "ORDER_NOT_PAID");
	},
);

test("marks a service call as done, to expire in two days", async () => {
	await server.seedRecord("serviceCalls", {
		id: "call",
		barId: BAR.id,
		status: "open",
	});

	await server.callAs(OWNER, "resolveServiceCall", { serviceCallId: "call" });

	expect(await server.getRecord("serviceCalls/call")).toMatchObject({
		status: "done",
		expiresAt: toInstant("2027-01-17", "20:00"),
	});
});

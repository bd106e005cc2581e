import { buildOrderLine } from "../../dev/seed/builders.js";
import { setUpServer } from "../support/server.js";
import { getFridayTime } from "../support/time.js";

const server = setUpServer();

test("takes a reservation from its request to a completed visit", async () => {
	const bar = await server.seedBar();
	const menuItem = await server.seedMenuItem(bar);
	const owner = await server.seedOwner(bar);
	const guest = await server.seedGuest();
	const startAt = getFridayTime("20:00");
	const reservationId = "reservation-1";
	const position = { lat: bar.lat, lng: bar.lng, accuracyMeters: 10, ageMs: 0 };

	await server.callAs(guest, "requestReservation", {
		reservationId,
		barId: bar.id,
		startAtMs: startAt.getTime(),
		partySize: 1,
	});
	await server.callAs(owner, "confirmReservation", { reservationId });
	server.setNow(startAt);
	await server.callAs(guest, "checkInReservation", { reservationId, position });
	await server.callAs(owner, "openTableSession", {
		reservationId,
		seatLabel: "3",
	});
	await server.callAs(guest, "payOrder", {
		orderId: "order-1",
		sessionId: reservationId,
		items: [buildOrderLine(menuItem)],
	});
	await server.callAs(owner, "markOrderServed", { orderId: "order-1" });
	const result = await server.callAs(guest, "closeTableSession", {
		reservationId,
	});

	expect(result).toEqual({ status: "completed" });
});

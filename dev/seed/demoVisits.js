import {
	PointReason,
	ReservationStatus,
} from "../../functions/domain/enums.js";
import {
	addDays,
	addMinutes,
	toInstant,
	toSeoulDate,
} from "../../functions/domain/seoulTime.js";
import { recordSale } from "../../functions/repositories/dailySales.js";
import { addOrderPointEntry } from "../../functions/repositories/orders.js";
import { buildOrder, buildReservation, buildTableSession } from "./builders.js";
import { addOrder, addRecord, addReservation } from "./seedWriter.js";

/** Returns 20:00 in Seoul, `dayOffset` days from `now`. */
export const getEveningTime = (now, dayOffset) =>
	toInstant(addDays(toSeoulDate(now), dayOffset), "20:00");

/** Adds a visit with one paid order, its points and its sale. Returns the order. */
export const addVisit = (
	seed,
	{ guest, bar, menuItems, note = "", ...reservationFields },
) => {
	const reservation = addReservation(
		seed,
		buildReservation(guest, bar, {
			status: ReservationStatus.COMPLETED,
			...reservationFields,
		}),
	);
	const session = buildTableSession(reservation);
	addRecord(seed, "tableSessions", { ...session, orderCount: 1 });

	const servedAt = reservation.endedAt && addMinutes(session.openedAt, 10);
	const order = addOrder(
		seed,
		buildOrder(session, menuItems, { note, servedAt }),
	);
	addOrderPointEntry({ ...seed, now: order.paidAt }, seed.batch, order, {
		reason: PointReason.PAYMENT,
		delta: order.pointsEarned,
	});
	recordSale(seed, seed.batch, order);
	return order;
};

import { randomUUID } from "node:crypto";
import { pick } from "es-toolkit";
import { buildOrderLine } from "../../dev/seed/builders.js";
import { ServiceCallStatus } from "../../functions/domain/enums.js";
import { requestSeat } from "./recordSeeds.js";
import { getFridayTime } from "./time.js";

/** Writes a bar and its owner, and returns them with the seeds of that bar's Friday night. */
export const seedOwnedBar = async (backend, barFields) => {
	const { seedRecord } = backend;
	const bar = await backend.seedBar(barFields);
	const seedGuest = (displayName) => backend.seedGuest({ displayName });

	return {
		bar,
		owner: await backend.seedOwner(bar),
		/** Sends a new guest's request for one seat through the server. */
		requestSeat: async (time) =>
			requestSeat(backend, await backend.seedGuest(), bar, getFridayTime(time)),
		seedReservationOf: async (guestName, time, fields) =>
			backend.seedReservation(await seedGuest(guestName), bar, {
				startAt: getFridayTime(time),
				...fields,
			}),
		seedTableOf: async (guestName, seatLabel, fields) =>
			backend.seedTableSession(await seedGuest(guestName), bar, {
				seatLabel,
				...fields,
			}),
		/** Pays through the server, so that the order counts in the day's sales. */
		payForItem: (session, menuItem) =>
			backend.callAs({ id: session.userId }, "payOrder", {
				orderId: randomUUID(),
				sessionId: session.id,
				items: [buildOrderLine(menuItem)],
			}),
		seedServiceCall: (session, kind, time) =>
			seedRecord("serviceCalls", {
				id: randomUUID(),
				sessionId: session.id,
				...pick(session, ["userId", "barId", "seatLabel"]),
				kind,
				status: ServiceCallStatus.OPEN,
				createdAt: getFridayTime(time),
			}),
		seedDailySales: (businessDate, counters) =>
			seedRecord("dailySales", {
				id: `${bar.id}_${businessDate}`,
				barId: bar.id,
				businessDate,
				...counters,
			}),
	};
};

import { ReservationStatus } from "../../functions/domain/enums.js";
import { HOLD_MINUTES } from "../../functions/domain/seats.js";
import { addMinutes } from "../../functions/domain/seoulTime.js";
import { callEmulatedFunctionAs } from "../emulatedFunctions.js";
import { buildReservation } from "./builders.js";
import content from "./content.json" with { type: "json" };
import { addVisit, getEveningTime } from "./demoVisits.js";
import { addRecord, addReservation } from "./seedWriter.js";

// The publishReview trigger adds the public copy, the rating and the bonus.
const addReview = (seed, { sessionId, userId, barId, servedAt }) =>
	addRecord(seed, "reviews", {
		id: sessionId,
		reservationId: sessionId,
		userId,
		barId,
		rating: 5,
		text: "창가 끝자리에서 책 한 권을 다 읽고 왔어요. 또 갈게요.",
		createdAt: servedAt,
	});

export const addGuestHistory = (seed, guest, bars) => {
	const { now } = seed;
	const orders = bars.slice(0, 3).map((bar, index) =>
		addVisit(seed, {
			guest,
			bar,
			menuItems: bar.menuItems.slice(0, 3),
			startAt: getEveningTime(now, -3 - 6 * index),
		}),
	);
	addReview(seed, orders.at(-1));

	addReservation(
		seed,
		buildReservation(guest, bars[6], {
			status: ReservationStatus.CANCELLED,
			startAt: getEveningTime(now, -6),
		}),
	);
	addReservation(
		seed,
		buildReservation(guest, bars[7], {
			status: ReservationStatus.EXPIRED,
			startAt: getEveningTime(now, -12),
		}),
	);

	for (const bar of [bars[2], bars[8], bars[12]]) {
		addRecord(seed, "wishlistEntries", {
			id: `${guest.id}_${bar.id}`,
			userId: guest.id,
			barId: bar.id,
			createdAt: now,
		});
	}
	for (const inquiry of content.inquiries) {
		addRecord(seed, "inquiries", {
			...inquiry,
			userId: guest.id,
			createdAt: addMinutes(now, inquiry.answer ? -3000 : -90),
		});
	}
};

/** Makes a confirmed reservation, and a seat alert on a time that the owner has blocked. */
export const planGuestVisits = async ({ guest, owner, bar, now }) => {
	const reservationId = "demo-upcoming-reservation";
	await callEmulatedFunctionAs(guest, "requestReservation", {
		reservationId,
		barId: bar.id,
		startAtMs: getEveningTime(now, 3).getTime(),
		partySize: 1,
	});
	await callEmulatedFunctionAs(owner, "confirmReservation", { reservationId });

	const startAtMs = getEveningTime(now, 1).getTime();
	await callEmulatedFunctionAs(owner, "blockSeats", {
		seatBlockId: "demo-seat-block",
		startAtMs,
		durationMinutes: HOLD_MINUTES,
		seatCount: bar.seats,
	});
	await callEmulatedFunctionAs(guest, "createSeatAlert", {
		barId: bar.id,
		startAtMs,
		partySize: 1,
	});
};

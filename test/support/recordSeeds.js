import { randomUUID } from "node:crypto";
import { pick } from "es-toolkit";
import {
	buildGatewayToken,
	buildPaymentMethod,
} from "../../dev/seed/builders.js";
import { DEFAULT_NOW } from "./time.js";

// Each function takes the result of connectBackend or setUpApp.

/** Writes a card of `guest` that is not the default. */
export const seedExtraCard = async ({ seedRecord }, guest, fields) => {
	const card = buildPaymentMethod(guest, {
		id: randomUUID(),
		isDefault: false,
		...fields,
	});
	await seedRecord("gatewayTokens", buildGatewayToken(card));
	return seedRecord("paymentMethods", card);
};

/** Writes the guest's own review of a completed `reservation`. */
export const seedReview = ({ seedRecord }, reservation, fields) =>
	seedRecord("reviews", {
		...pick(reservation, ["id", "userId", "barId"]),
		reservationId: reservation.id,
		rating: 5,
		text: "조용해서 혼자 책 읽으며 마시기 좋았어요.",
		createdAt: reservation.endedAt,
		...fields,
	});

export const seedPublicReview = ({ seedRecord }, bar, fields) =>
	seedRecord("publicReviews", {
		id: randomUUID(),
		barId: bar.id,
		authorName: "김**",
		rating: 5,
		text: "혼자 가도 전혀 어색하지 않은 곳이에요. 하이볼이 맛있어요.",
		reply: null,
		createdAt: DEFAULT_NOW,
		...fields,
	});

/** Sends a request for one seat through the server, which may refuse it. */
export const requestSeat = ({ callAs }, guest, bar, startAt) =>
	callAs(guest, "requestReservation", {
		reservationId: randomUUID(),
		barId: bar.id,
		startAtMs: startAt.getTime(),
		partySize: 1,
	});

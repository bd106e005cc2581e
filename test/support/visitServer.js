import { randomUUID } from "node:crypto";
import { ACCEPTED_CARD_NUMBER } from "../../dev/fakes/fakePaymentGateway.js";
import {
	buildBar,
	buildGatewayToken,
	buildMenuItem,
	buildOrderLine,
	buildPaymentMethod,
	buildUser,
} from "../../dev/seed/builders.js";
import {
	PointReason,
	ReservationStatus,
	Role,
} from "../../functions/domain/enums.js";
import { addMinutes } from "../../functions/domain/seoulTime.js";
import { addPointEntry } from "../../functions/repositories/pointEntries.js";
import { setUpServer } from "./server.js";
import { captureServerLogs } from "./serverLogs.js";

export const BAR = buildBar({ id: "bar-1" });
export const MENU_ITEM = buildMenuItem(BAR, { id: "item-1", priceKrw: 10_000 });
export const GUEST = buildUser({
	id: "guest-1",
	defaultPaymentMethodId: "card-1",
});
export const CARD = buildPaymentMethod(GUEST);
export const OWNER = buildUser({
	id: "owner-1",
	displayName: "박사장",
	birthDate: "1980-01-01",
	role: Role.OWNER,
	barId: BAR.id,
});

/** The id of GUEST's reservation, table session and review. */
export const VISIT_ID = "visit-1";
export const ORDER_ID = "order-1";
export const ORDER_PAYLOAD = {
	orderId: ORDER_ID,
	sessionId: VISIT_ID,
	items: [buildOrderLine(MENU_ITEM)],
};
export const CARD_PAYLOAD = {
	paymentMethodId: "card-2",
	number: ACCEPTED_CARD_NUMBER,
	expiry: "12/30",
	cvc: "123",
};
export const REVIEW_TEXT = "혼자 마시기 좋은 조용한 곳이에요.";

const RECORDS = [
	["bars", BAR],
	["menuItems", MENU_ITEM],
	["users", GUEST],
	["users", OWNER],
	["paymentMethods", CARD],
	["gatewayTokens", buildGatewayToken(CARD)],
];

/** Extends setUpServer: each test starts with RECORDS, and logs go to `logs.lines`. */
export const setUpVisitServer = () => {
	const server = setUpServer();
	const { firestore } = server;

	beforeEach(async () => {
		const batch = firestore.batch();
		for (const [collectionName, { id, ...fields }] of RECORDS)
			batch.set(firestore.doc(`${collectionName}/${id}`), fields);
		await batch.commit();
		server.gateway = server.services.paymentGateway;
	});

	const getNow = () => server.services.clock.getNow();
	const seedVisit = (status = ReservationStatus.SEATED) =>
		server.seedTableSession(GUEST, BAR, { id: VISIT_ID, status });

	return Object.assign(server, {
		logs: captureServerLogs(),
		seedVisit,
		getGuest: () => server.getRecord(`users/${GUEST.id}`),
		getOrder: () => server.getRecord(`orders/${ORDER_ID}`),
		payOrder: (fields) =>
			server.callAs(GUEST, "payOrder", { ...ORDER_PAYLOAD, ...fields }),
		refundOrder: (orderId = ORDER_ID) =>
			server.callAs(OWNER, "refundOrder", { orderId }),
		registerCard: (fields) =>
			server.callAs(GUEST, "registerCard", { ...CARD_PAYLOAD, ...fields }),
		reconcileAfter: (minuteCount) => {
			server.setNow(addMinutes(getNow(), minuteCount));
			return server.runSweep("reconcileOrders");
		},
		/** Credits through the ledger, so that it still equals the balance. */
		seedPoints: async (delta, user = GUEST) => {
			const batch = firestore.batch();
			addPointEntry({ firestore, now: getNow() }, batch, {
				userId: user.id,
				delta,
				reason: PointReason.REVIEW,
				refId: randomUUID(),
			});
			await batch.commit();
		},
		/** Writes a review as the app does, runs its trigger and resolves to what then remains of it. */
		submitReview: async (fields) => {
			const path = `reviews/${VISIT_ID}`;
			await firestore.doc(path).set({
				userId: GUEST.id,
				barId: BAR.id,
				reservationId: VISIT_ID,
				rating: 4,
				text: REVIEW_TEXT,
				createdAt: getNow(),
				...fields,
			});
			await server.runCreateTrigger("publishReview", path);
			return server.getRecord(path);
		},
		/** Resolves to every document as one JSON string. */
		dumpDatabase: async () => {
			const collections = await firestore.listCollections();
			return JSON.stringify(
				await Promise.all(collections.map(({ id }) => server.listRecords(id))),
			);
		},
	});
};

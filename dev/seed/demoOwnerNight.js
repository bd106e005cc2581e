import { range } from "es-toolkit";
import {
	Mood,
	ReservationStatus,
	ReviewReportReason,
	ServiceCallKind,
	ServiceCallStatus,
} from "../../functions/domain/enums.js";
import { addMinutes } from "../../functions/domain/seoulTime.js";
import { floorToSlot } from "../../functions/domain/slots.js";
import { callEmulatedFunctionAs } from "../emulatedFunctions.js";
import { createRandom } from "../random.js";
import { buildReservation } from "./builders.js";
import { addVisit, getEveningTime } from "./demoVisits.js";
import { addRecord, addReservation } from "./seedWriter.js";

const SALES_DAY_COUNT = 14;

/** Adds two weeks of visits, and returns their orders. */
export const addSalesHistory = (seed, guests, bar) => {
	const random = createRandom("sales");
	// The first sweep turns this one into a no-show.
	addReservation(
		seed,
		buildReservation(guests.at(-1), bar, {
			status: ReservationStatus.CONFIRMED,
			startAt: getEveningTime(seed.now, -2),
		}),
	);

	return range(-SALES_DAY_COUNT, 0).flatMap((dayOffset) =>
		guests
			.slice(0, random.getInteger(2, guests.length - 1))
			.map((guest, index) => {
				const firstItemIndex = random.getInteger(0, bar.menuItems.length - 2);
				const menuItems = bar.menuItems
					.slice(firstItemIndex, firstItemIndex + 2)
					.map((menuItem) => ({ ...menuItem, qty: random.getInteger(1, 2) }));
				return addVisit(seed, {
					guest,
					bar,
					menuItems,
					startAt: getEveningTime(seed.now, dayOffset),
					seatLabel: String(index + 1),
				});
			}),
	);
};

/** Adds work for each of the owner's tabs: a table with an order and a call, an arrival and a request. */
export const addCurrentNight = (
	seed,
	[seatedGuest, expectedGuest, requestingGuest],
	bar,
) => {
	const { now } = seed;
	const currentSlot = floorToSlot(now);

	const { sessionId, userId, barId, seatLabel } = addVisit(seed, {
		guest: seatedGuest,
		bar,
		menuItems: [{ ...bar.menuItems[2], qty: 2 }],
		note: "따뜻하게 부탁드려요",
		status: ReservationStatus.SEATED,
		startAt: currentSlot,
		checkedInAt: addMinutes(now, -9),
		seatedAt: addMinutes(now, -8),
		seatLabel: "6",
	});
	addRecord(seed, "serviceCalls", {
		sessionId,
		userId,
		barId,
		seatLabel,
		kind: ServiceCallKind.WIPES,
		status: ServiceCallStatus.OPEN,
		createdAt: addMinutes(now, -1),
	});

	addReservation(
		seed,
		buildReservation(expectedGuest, bar, {
			status: ReservationStatus.CONFIRMED,
			startAt: addMinutes(currentSlot, 120),
			moodPreference: Mood.QUIET,
		}),
	);
	addReservation(
		seed,
		buildReservation(requestingGuest, bar, {
			startAt: addMinutes(currentSlot, 150),
			requestedAt: now,
			confirmDeadlineAt: addMinutes(now, bar.confirmWindowMin),
			partySize: 2,
			moodPreference: Mood.SOCIAL,
		}),
	);
};

/** Gives the sales report a refund, and the back office a reported review. */
export const fileComplaints = async ({ firestore, owner, order }) => {
	await callEmulatedFunctionAs(owner, "refundOrder", { orderId: order.id });

	const { docs } = await firestore
		.collection("publicReviews")
		.where("barId", "==", owner.barId)
		.limit(1)
		.get();
	await callEmulatedFunctionAs(owner, "reportReview", {
		publicReviewId: docs[0].id,
		reason: ReviewReportReason.UNRELATED,
	});
};

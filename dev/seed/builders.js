import { randomUUID } from "node:crypto";
import { range } from "es-toolkit";
import {
	BarStatus,
	CancelReason,
	FINAL_RESERVATION_STATUSES,
	FoodType,
	Language,
	MenuCategory,
	Mood,
	OrderStatus,
	Provider,
	ReservationStatus,
} from "../../functions/domain/enums.js";
import { createOrderFields } from "../../functions/domain/orders.js";
import { createReservationFields } from "../../functions/domain/reservationRequest.js";
import {
	addMinutes,
	SEOUL_TIME_ZONE,
	toInstant,
} from "../../functions/domain/seoulTime.js";
import { listSearchKeys } from "../../functions/domain/substringIndex.js";
import { createTableSessionFields } from "../../functions/domain/tableSessions.js";
import { createUserFields } from "../../functions/domain/users.js";

// Complete records for the demo data, the tests and the benchmark. `fields`
// overrides any default.

const CREATED_AT = toInstant("2026-12-01", "12:00");
const DEFAULT_START_AT = toInstant("2027-01-15", "20:00");

export const buildUser = (fields) => ({
	id: randomUUID(),
	...createUserFields({
		provider: Provider.GOOGLE,
		providerSubject: randomUUID(),
		displayName: "김하늘",
		birthDate: "1995-03-07",
		language: Language.ENGLISH,
		memberCode: randomUUID().slice(0, 8).toUpperCase(),
		now: CREATED_AT,
		...fields,
	}),
	...fields,
});

export const buildPaymentMethod = (user, fields) => ({
	id: user.defaultPaymentMethodId,
	userId: user.id,
	brand: "Visa",
	last4: "4242",
	isDefault: true,
	createdAt: CREATED_AT,
	...fields,
});

export const buildGatewayToken = ({ id, userId }) => ({
	id,
	userId,
	gatewayToken: `token-${id}`,
	isRemoved: false,
});

export const buildDailyHours = (opens, closes) =>
	range(7).map((weekday) => ({ weekday, opens, closes }));

export const buildBar = ({ name = "달빛한잔", ...fields } = {}) => ({
	id: randomUUID(),
	name,
	searchKeys: listSearchKeys(name),
	description: "",
	foodType: FoodType.JAPANESE,
	address: "서울 중구 을지로 100",
	directions: "",
	phone: "02-000-0000",
	lat: 37.5657,
	lng: 126.9912,
	nearestStationId: "euljiro-3-ga",
	priceBand: 28_000,
	photos: [],
	seats: 8,
	timezone: SEOUL_TIME_ZONE,
	confirmWindowMin: 30,
	openingHours: buildDailyHours("18:00", "02:00"),
	closedDates: [],
	status: BarStatus.PUBLISHED,
	isAcceptingRequests: true,
	mood: Mood.QUIET,
	counterSeatCount: 8,
	hasDrinksByGlass: true,
	hasSinglePortions: true,
	coverChargeKrw: 0,
	ratingSum: 0,
	reviewCount: 0,
	createdAt: CREATED_AT,
	updatedAt: CREATED_AT,
	...fields,
});

export const buildMenuItem = (bar, fields) => ({
	id: randomUUID(),
	barId: bar.id,
	name: "유자 하이볼",
	priceKrw: 9000,
	available: true,
	category: MenuCategory.GLASS,
	illustration: "whisky",
	order: 0,
	...fields,
});

const buildTimeline = (status, startAt) => {
	const confirmed = { confirmedAt: addMinutes(startAt, -178) };
	const checkedIn = { ...confirmed, checkedInAt: addMinutes(startAt, -5) };
	const seated = { ...checkedIn, seatedAt: startAt, seatLabel: "3" };
	const timelineByStatus = {
		[ReservationStatus.CONFIRMED]: confirmed,
		[ReservationStatus.CANCEL_REQUESTED]: {
			...confirmed,
			cancelRequestedAt: addMinutes(startAt, -25),
		},
		[ReservationStatus.CANCELLED]: {
			cancelReason: CancelReason.GUEST_CANCELLED,
		},
		[ReservationStatus.CHECKED_IN]: checkedIn,
		[ReservationStatus.SEATED]: seated,
		[ReservationStatus.COMPLETED]: {
			...seated,
			endedAt: addMinutes(startAt, 90),
		},
		[ReservationStatus.NO_SHOW]: {
			...confirmed,
			endedAt: addMinutes(startAt, 30),
		},
	};
	const endedAt = FINAL_RESERVATION_STATUSES.includes(status)
		? addMinutes(startAt, -150)
		: null;
	return { endedAt, ...timelineByStatus[status] };
};

/** A reservation that was requested three hours before its start. */
export const buildReservation = (
	user,
	bar,
	{
		status = ReservationStatus.REQUESTED,
		startAt = DEFAULT_START_AT,
		...fields
	} = {},
) => ({
	id: randomUUID(),
	...createReservationFields({
		user,
		bar,
		startAt,
		partySize: 1,
		moodPreference: null,
		now: addMinutes(startAt, -180),
	}),
	status,
	...buildTimeline(status, startAt),
	...fields,
});

export const buildTableSession = (reservation, fields) => ({
	id: reservation.id,
	...createTableSessionFields({
		reservation,
		seatLabel: reservation.seatLabel,
		verifiedByStaffId: randomUUID(),
		now: reservation.seatedAt,
	}),
	closedAt: reservation.endedAt,
	...fields,
});

/** A line of a payOrder payload. */
export const buildOrderLine = (menuItem, qty = 1) => ({
	menuItemId: menuItem.id,
	qty,
	unitPrice: menuItem.priceKrw,
});

/** A paid, unserved order, wholly on the card. Each of `menuItems` may carry a `qty`. */
export const buildOrder = (session, menuItems, fields) => {
	const createdAt = fields?.createdAt ?? addMinutes(session.openedAt, 5);
	const request = {
		items: menuItems.map((menuItem) => buildOrderLine(menuItem, menuItem.qty)),
		note: "",
		pointsUsed: 0,
	};
	return {
		id: randomUUID(),
		...createOrderFields({
			request,
			session,
			menuItems,
			pointsBalance: 0,
			now: createdAt,
		}),
		status: OrderStatus.PAID,
		paymentRef: randomUUID(),
		paidAt: createdAt,
		reconcileAt: null,
		...fields,
	};
};

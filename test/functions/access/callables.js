import { mapValues, pick } from "es-toolkit";
import { importedBarSchema } from "../../../functions/domain/bars.js";
import { FRIDAY } from "../../support/time.js";
import { CARD_PAYLOAD, ORDER_PAYLOAD } from "../../support/visitServer.js";
import { REGISTRATION_PAYLOAD } from "../accounts/identities.js";
import {
	BAR,
	GUEST,
	OPERATOR,
	OWNER,
	RESERVATION_ACTIONS,
	START_AT,
} from "../reservations/fixture.js";

/** In each of OWNED_COLLECTIONS, names a document of GUEST and BAR. */
export const OWNED_ID = "owned";
export const OWNED_COLLECTIONS = [
	"reservations",
	"tableSessions",
	"orders",
	"serviceCalls",
	"seatAlerts",
	"seatBlocks",
	"menuItems",
	"paymentMethods",
	"gatewayTokens",
	"publicReviews",
];

export const PUBLIC_CALLABLE_NAMES = ["exchangeKakaoToken", "getServerTime"];

const barId = BAR.id;
const startAtMs = START_AT.getTime();
const SLOT = { barId, startAtMs, partySize: 1 };

const GUEST_PAYLOADS = {
	registerAccount: REGISTRATION_PAYLOAD,
	setDisplayName: { displayName: "이서준" },
	setLanguage: { language: "ko" },
	withdrawAccount: {},
	registerCard: { ...CARD_PAYLOAD, paymentMethodId: OWNED_ID },
	setDefaultCard: { paymentMethodId: OWNED_ID },
	removeCard: { paymentMethodId: OWNED_ID },
	payOrder: { ...ORDER_PAYLOAD, orderId: OWNED_ID, sessionId: OWNED_ID },
	reportReview: { publicReviewId: "review", reason: "spam" },
	requestReservation: { reservationId: OWNED_ID, ...SLOT },
	createSeatAlert: SLOT,
	deleteSeatAlert: { seatAlertId: OWNED_ID },
	registerPushToken: { token: "phone", platform: "ios" },
	unregisterPushToken: { token: "phone" },
	markNotificationsRead: {},
};

const OWNER_PAYLOADS = {
	markOrderServed: { orderId: OWNED_ID },
	refundOrder: { orderId: OWNED_ID },
	resolveServiceCall: { serviceCallId: OWNED_ID },
	replyToReview: { publicReviewId: OWNED_ID, reply: "감사해요" },
	blockSeats: {
		seatBlockId: OWNED_ID,
		startAtMs,
		durationMinutes: 60,
		seatCount: 2,
	},
	unblockSeats: { seatBlockId: OWNED_ID },
	setAcceptingRequests: { isAcceptingRequests: false },
	setClosedDate: { date: FRIDAY, isClosed: true },
	setMenuItemAvailability: { menuItemId: OWNED_ID, available: false },
};

const OPERATOR_PAYLOADS = {
	saveBar: { barId, changes: { seats: 4 } },
	importBars: {
		bars: [pick(BAR, Object.keys(importedBarSchema.fields))],
		status: "draft",
		isLastChunk: true,
	},
	saveMenuItem: { barId, menuItemId: "item", changes: { priceKrw: 9000 } },
	removeMenuItem: { menuItemId: "item" },
	reorderMenuItems: { barId, menuItemIds: ["item"] },
	uploadBarPhoto: { barId, full: "/9j/", thumbnail: "/9j/" },
	deleteBarPhoto: { barId, photoId: "photo" },
	reorderBarPhotos: { barId, photoIds: ["photo"] },
	assignOwner: { barId, memberCode: GUEST.memberCode },
	revokeOwner: { barId, userId: OWNER.id },
	answerInquiry: { inquiryId: "inquiry", answer: "확인했어요." },
	saveFaq: { faqId: "faq", changes: { answer: "답변" } },
	deleteFaq: { faqId: "faq" },
	reorderFaqs: { faqIds: ["faq"] },
	resolveReviewReport: { publicReviewId: "review", shouldHide: true },
	liftSuspension: { userId: GUEST.id },
	voidNoShow: { reservationId: "reservation" },
};

const toCalls = (caller, payloadByName) =>
	mapValues(payloadByName, (payload) => ({ caller, payload }));

/** `{ name, caller, payload }` for each callable that is not public: an authorized caller and every required field. */
export const CALLS = Object.entries({
	...RESERVATION_ACTIONS,
	...toCalls(GUEST, GUEST_PAYLOADS),
	...toCalls(OWNER, OWNER_PAYLOADS),
	...toCalls(OPERATOR, OPERATOR_PAYLOADS),
}).map(([name, { caller, payload }]) => ({
	name,
	caller,
	payload:
		name in RESERVATION_ACTIONS
			? { reservationId: OWNED_ID, ...payload }
			: payload,
}));

export const findCall = (name) => CALLS.find((call) => call.name === name);

import { Language } from "./enums.js";
import { formatKrw } from "./numberText.js";
import { toSeoulMoment } from "./seoulTime.js";

// A push and the app's notification list show the same text, so it lives here
// and not in the app's locale files. Each template returns [title, body].

const formatKoreanTime = (epochMs) =>
	toSeoulMoment(epochMs).format("M월 D일 HH:mm");
const formatKoreanVisit = ({ barName, startAtMs }) =>
	`${barName} ${formatKoreanTime(startAtMs)}`;
const formatKoreanParty = ({ startAtMs, partySize }) =>
	`${formatKoreanTime(startAtMs)} · ${partySize}명`;
const KOREAN_CALL_KINDS = {
	water: "물",
	wipes: "물티슈",
	cutlery: "수저",
	help: "도움",
};

const KOREAN_TEMPLATES = {
	reservationConfirmed: (params) => [
		"예약이 확정됐어요",
		`${formatKoreanVisit(params)}. 신분증을 꼭 챙겨 주세요.`,
	],
	reservationRejected: (params) => [
		"이번에는 예약이 어려워요",
		`${formatKoreanVisit(params)}. 다른 시간을 골라 보세요.`,
	],
	reservationExpired: (params) => [
		"예약 요청이 만료됐어요",
		`${formatKoreanVisit(params)}. 매장이 제때 답하지 못했어요.`,
	],
	reservationCancelledByBar: (params) => [
		"매장에서 예약을 취소했어요",
		`${formatKoreanVisit(params)}. 노쇼로 기록되지 않아요.`,
	],
	cancellationAccepted: (params) => [
		"취소 요청이 수락됐어요",
		`${formatKoreanVisit(params)}. 노쇼로 기록되지 않아요.`,
	],
	cancellationRejected: (params) => [
		"취소 요청이 거절됐어요",
		`${formatKoreanVisit(params)}. 체크인하지 않으면 노쇼로 기록돼요.`,
	],
	freeCancellationEnding: (params) => [
		"곧 예약 시간이에요",
		`${formatKoreanVisit(params)}. 예약 30분 전부터는 바로 취소할 수 없어요.`,
	],
	noShow: (params) => [
		"노쇼로 기록됐어요",
		`${formatKoreanVisit(params)}. 체크인 시간이 지났어요.`,
	],
	suspended: ({ noShowCount, untilMs }) => [
		"예약이 제한됐어요",
		untilMs === null
			? `노쇼 ${noShowCount}회로 예약이 무기한 제한돼요.`
			: `노쇼 ${noShowCount}회로 ${formatKoreanTime(untilMs)}까지 예약할 수 없어요.`,
	],
	orderRefunded: ({ barName, totalKrw }) => [
		"주문이 환불됐어요",
		`${barName} · ${formatKrw(totalKrw)}`,
	],
	seatFreed: (params) => [
		"기다리던 자리가 났어요",
		`${formatKoreanVisit(params)}. 지금 요청해 보세요.`,
	],
	inquiryAnswered: ({ subject }) => ["문의에 답변이 달렸어요", subject],
	reservationRequested: (params) => [
		"새 예약 요청이 왔어요",
		formatKoreanParty(params),
	],
	reservationCancelledByGuest: (params) => [
		"손님이 예약을 취소했어요",
		formatKoreanParty(params),
	],
	cancellationRequested: (params) => [
		"취소 요청이 왔어요",
		formatKoreanParty(params),
	],
	guestCheckedIn: (params) => [
		"손님이 체크인했어요",
		`${formatKoreanParty(params)}. 신분증을 확인해 주세요.`,
	],
	orderPaid: ({ seatLabel, totalKrw }) => [
		"새 주문이 들어왔어요",
		`자리 ${seatLabel} · ${formatKrw(totalKrw)}`,
	],
	serviceCalled: ({ seatLabel, kind }) => [
		"손님이 호출했어요",
		`자리 ${seatLabel} · ${KOREAN_CALL_KINDS[kind]}`,
	],
};

const formatEnglishTime = (epochMs) =>
	toSeoulMoment(epochMs).locale("en").format("MMM D, HH:mm");
const formatEnglishVisit = ({ barName, startAtMs }) =>
	`${barName}, ${formatEnglishTime(startAtMs)}`;
const formatEnglishParty = ({ startAtMs, partySize }) =>
	`${formatEnglishTime(startAtMs)} · party of ${partySize}`;
const ENGLISH_CALL_KINDS = {
	water: "Water",
	wipes: "Wet wipes",
	cutlery: "Cutlery",
	help: "Help",
};

const ENGLISH_TEMPLATES = {
	reservationConfirmed: (params) => [
		"Your seat is confirmed",
		`${formatEnglishVisit(params)}. Remember to bring your ID.`,
	],
	reservationRejected: (params) => [
		"The bar can't seat you this time",
		`${formatEnglishVisit(params)}. Try another time.`,
	],
	reservationExpired: (params) => [
		"Your request expired",
		`${formatEnglishVisit(params)}. The bar didn't answer in time.`,
	],
	reservationCancelledByBar: (params) => [
		"The bar cancelled your reservation",
		`${formatEnglishVisit(params)}. It doesn't count as a no-show.`,
	],
	cancellationAccepted: (params) => [
		"Your cancellation was accepted",
		`${formatEnglishVisit(params)}. It doesn't count as a no-show.`,
	],
	cancellationRejected: (params) => [
		"Your cancellation was rejected",
		`${formatEnglishVisit(params)}. It counts as a no-show unless you check in.`,
	],
	freeCancellationEnding: (params) => [
		"Your reservation is coming up",
		`${formatEnglishVisit(params)}. Free cancellation ends 30 minutes before.`,
	],
	noShow: (params) => [
		"Recorded as a no-show",
		`${formatEnglishVisit(params)}. Check-in has closed.`,
	],
	suspended: ({ noShowCount, untilMs }) => [
		"Your reservations are suspended",
		untilMs === null
			? `No-shows: ${noShowCount}. The suspension has no end date.`
			: `No-shows: ${noShowCount}. You can request again from ${formatEnglishTime(untilMs)}.`,
	],
	orderRefunded: ({ barName, totalKrw }) => [
		"Your order was refunded",
		`${barName} · ${formatKrw(totalKrw)}`,
	],
	seatFreed: (params) => [
		"A seat just opened up",
		`${formatEnglishVisit(params)}. Request it now.`,
	],
	inquiryAnswered: ({ subject }) => ["We answered your inquiry", subject],
	reservationRequested: (params) => [
		"New reservation request",
		formatEnglishParty(params),
	],
	reservationCancelledByGuest: (params) => [
		"A guest cancelled",
		formatEnglishParty(params),
	],
	cancellationRequested: (params) => [
		"New cancellation request",
		formatEnglishParty(params),
	],
	guestCheckedIn: (params) => [
		"A guest checked in",
		`${formatEnglishParty(params)}. Please verify their ID.`,
	],
	orderPaid: ({ seatLabel, totalKrw }) => [
		"New order",
		`Seat ${seatLabel} · ${formatKrw(totalKrw)}`,
	],
	serviceCalled: ({ seatLabel, kind }) => [
		"A guest is calling",
		`Seat ${seatLabel} · ${ENGLISH_CALL_KINDS[kind]}`,
	],
};

export const getNotificationText = ({ type, params }, language) => {
	const templates =
		language === Language.KOREAN ? KOREAN_TEMPLATES : ENGLISH_TEMPLATES;
	const [title, body] = templates[type](params);
	return { title, body };
};

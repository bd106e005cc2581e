import { getSaturdayTime } from "../../../test/support/time.js";
import { NotificationType, ServiceCallKind } from "../enums.js";
import { getNotificationText } from "../notificationText.js";

const HANGUL = /[가-힣]/;
const UNFILLED_VALUE = /^$|undefined|null|NaN|Invalid/;
const PARAMS = {
	barName: "Moonlight",
	startAtMs: getSaturdayTime("00:30").getTime(),
	partySize: 2,
	noShowCount: 3,
	untilMs: getSaturdayTime("20:30").getTime(),
	totalKrw: 25_000,
	seatLabel: "3",
	kind: ServiceCallKind.WATER,
	subject: "Points",
};

const getText = (type, language, changedParams) =>
	getNotificationText(
		{ type, params: { ...PARAMS, ...changedParams } },
		language,
	);

describe.each(Object.values(NotificationType))("%s", (type) => {
	test("has Korean text", () => {
		const { title, body } = getText(type, "ko");

		expect(title).toMatch(HANGUL);
		expect(body).not.toMatch(UNFILLED_VALUE);
	});

	test("has English text", () => {
		const { title, body } = getText(type, "en");

		expect(title + body).not.toMatch(HANGUL);
		expect(body).not.toMatch(UNFILLED_VALUE);
	});
});

test.each([
	["ko", "1월 16일 00:30 · 2명"],
	["en", "Jan 16, 00:30 · party of 2"],
])(
	"in %s, a time after midnight has its calendar date",
	(language, expected) => {
		expect(getText(NotificationType.RESERVATION_REQUESTED, language).body).toBe(
			expected,
		);
	},
);

test.each([
	["ko", "무기한"],
	["en", "no end date"],
])("in %s, an indefinite suspension names no time", (language, expected) => {
	expect(
		getText(NotificationType.SUSPENDED, language, { untilMs: null }).body,
	).toContain(expected);
});

test.each(["ko", "en"])(
	"in %s, every kind of service call has a name",
	(language) => {
		const bodies = Object.values(ServiceCallKind).map(
			(kind) =>
				getText(NotificationType.SERVICE_CALLED, language, { kind }).body,
		);

		expect(bodies.join()).not.toMatch(UNFILLED_VALUE);
	},
);

test("formats an amount in won", () => {
	expect(getText(NotificationType.ORDER_PAID, "en").body).toBe(
		"Seat 3 · ₩25,000",
	);
});

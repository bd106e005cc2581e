import { expectRefusal } from "../../support/refusals.js";
import {
	BAR_POSITION,
	setUpReservationServer,
} from "../reservations/fixture.js";
import { CALLS, findCall } from "./callables.js";

// Yup casts this to no field's type.
const WRONG_TYPE_VALUE = [[]];

const server = setUpReservationServer();

const expectInvalidField = ({ name, caller, payload }, fieldName, value) =>
	expectRefusal(
		server.callAs(caller, name, { ...payload, [fieldName]: value }),
		"INVALID_PAYLOAD",
		{ field: expect.stringContaining(fieldName) },
	);

test("every callable refuses a payload that is not an object", async () => {
	await Promise.all(
		CALLS.map(({ name, caller }) =>
			expectRefusal(server.callAs(caller, name, "text"), "INVALID_PAYLOAD"),
		),
	);
});

test.each(CALLS.filter(({ payload }) => Object.keys(payload).length > 0))(
	"$name names each field that is missing or of the wrong type",
	async (call) => {
		await Promise.all(
			Object.keys(call.payload).flatMap((fieldName) =>
				[undefined, null, WRONG_TYPE_VALUE].map((value) =>
					expectInvalidField(call, fieldName, value),
				),
			),
		);
	},
);

test.each([
	["registerAccount", "hasConsented", false],
	["setDisplayName", "displayName", "\u3164"],
	["setLanguage", "language", "fr"],
	["withdrawAccount", "appleAuthorization", "code"],
	["registerPushToken", "platform", "web"],
	["requestReservation", "partySize", 0],
	["requestReservation", "partySize", 3],
	["requestReservation", "startAtMs", 1e20],
	["requestReservation", "moodPreference", "loud"],
	["requestReservation", "barId", "bar/menu/item"],
	["requestReservation", "reservationId", "__reserved__"],
	["cancelReservationAsOwner", "reason", "guestCancelled"],
	["checkInReservation", "position", { ...BAR_POSITION, lat: 91 }],
	["openTableSession", "seatLabel", " "],
	["openTableSession", "seatLabel", "1234567"],
	["blockSeats", "seatCount", -1],
	["blockSeats", "durationMinutes", 1441],
	["setClosedDate", "date", "2027-02-30"],
	["removeCard", "paymentMethodId", {}],
	["reportReview", "reason", "other"],
	["resolveReviewReport", "shouldHide", "yes"],
	["saveBar", "changes", "name"],
	["importBars", "bars", [null]],
	["removeMenuItem", "menuItemId", "../bars/bar"],
	["reorderBarPhotos", "photoIds", [null]],
	["assignOwner", "memberCode", "ABC"],
	["answerInquiry", "answer", " "],
])("%s refuses %s=%j", async (name, fieldName, value) => {
	await expectInvalidField(findCall(name), fieldName, value);
});

test("replyToReview refuses a reply of 501 characters", async () => {
	await expectInvalidField(
		findCall("replyToReview"),
		"reply",
		"가".repeat(501),
	);
});

test.each([{ reservationId: { toString: 1 } }, { constructor: 1 }])(
	"refuses the Object.prototype key in %j",
	async (fields) => {
		await expectRefusal(server.sendRequest(fields), "INVALID_PAYLOAD");
	},
);

test.each(["text", {}, { accessToken: "two\nlines" }])(
	"exchangeKakaoToken refuses %j",
	async (payload) => {
		await expectRefusal(
			server.callAs(null, "exchangeKakaoToken", payload),
			"INVALID_PAYLOAD",
		);
	},
);

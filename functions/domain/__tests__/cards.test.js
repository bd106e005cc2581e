import { listInvalidCardFields, parseCard } from "../cards.js";
import { toInstant } from "../seoulTime.js";

const CARD_FORM = {
	number: "4242 4242 4242 4242",
	expiry: "01/27",
	cvc: "123",
};
const NOW = toInstant("2027-01-31", "23:59:59");

test("converts the form to the gateway's format", () => {
	expect(parseCard(CARD_FORM)).toEqual({
		number: "4242424242424242",
		expiry: "2027-01",
		cvc: "123",
	});
});

test.each([
	["a card in the last second of its expiry month", {}],
	["a Korean domestic number", { number: "9410-1234-5678-9010" }],
	[
		"15 digits with a four-digit code",
		{ number: "378282246310005", cvc: "1234" },
	],
	["an expiry without a slash", { expiry: "1230" }],
])("accepts %s", (_, fields) => {
	expect(listInvalidCardFields({ ...CARD_FORM, ...fields }, NOW)).toEqual([]);
});

test.each([
	["number", "4242424242424241"],
	["number", "424242424242"],
	["number", "42424242424242424242"],
	["number", "4242abcd42424242"],
	["expiry", "13/30"],
	["expiry", "00/30"],
	["expiry", ""],
	["cvc", "12"],
	["cvc", "12345"],
])("rejects %s=%j", (fieldName, value) => {
	expect(
		listInvalidCardFields({ ...CARD_FORM, [fieldName]: value }, NOW),
	).toEqual([fieldName]);
});

test("rejects a card once its expiry month has ended in Seoul", () => {
	expect(
		listInvalidCardFields(CARD_FORM, toInstant("2027-02-01", "00:00")),
	).toEqual(["expiry"]);
});

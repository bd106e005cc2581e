import { sum } from "es-toolkit";
import { toSeoulDate } from "./seoulTime.js";

const EXPIRY = /^(0[1-9]|1[0-2])\/?(\d{2})$/;

const removeSeparators = (text) => text.replace(/[\s-]/g, "");

const hasLuhnChecksum = (cardNumber) => {
	const terms = [...cardNumber].reverse().map((digit, index) => {
		const term = index % 2 === 0 ? Number(digit) : Number(digit) * 2;
		return term > 9 ? term - 9 : term;
	});
	return sum(terms) % 10 === 0;
};

/** Converts the form's `{ number, expiry: "MM/YY", cvc }`; the expiry becomes "YYYY-MM" or null. */
export const parseCard = ({ number, expiry, cvc }) => {
	const expiryMatch = EXPIRY.exec(removeSeparators(expiry));
	return {
		number: removeSeparators(number),
		expiry: expiryMatch && `20${expiryMatch[2]}-${expiryMatch[1]}`,
		cvc,
	};
};

/**
 * Returns the names of the form fields that are invalid. The issuer prefix is
 * not checked, because Korean domestic numbers (prefix 9) belong to no network.
 */
export const listInvalidCardFields = (cardForm, now) => {
	const { number, expiry, cvc } = parseCard(cardForm);
	const currentMonth = toSeoulDate(now).slice(0, 7);
	const isValidByField = {
		number: /^\d{14,19}$/.test(number) && hasLuhnChecksum(number),
		expiry: expiry !== null && expiry >= currentMonth,
		cvc: /^\d{3,4}$/.test(cvc),
	};
	return Object.keys(isValidByField).filter((field) => !isValidByField[field]);
};

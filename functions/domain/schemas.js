import { number, string } from "yup";
import { isValidDate } from "./seoulTime.js";
import { normalizeText } from "./text.js";

// The character set excludes "/", so an id cannot address another collection.
// Firestore reserves ids of the form "__name__".
export const idSchema = string()
	.required()
	.matches(/^(?!__.*__$)[\w-]{1,128}$/);

export const dateSchema = string()
	.required()
	.test("date", "${path} must be a date as YYYY-MM-DD", isValidDate);

/** An instant in a payload: milliseconds since the Unix epoch. */
export const epochMsSchema = number()
	.required()
	.integer()
	.min(0)
	.max(Date.UTC(2100, 0, 1));

export const createEnumSchema = (enumeration) =>
	string().required().oneOf(Object.values(enumeration));

/**
 * Free text, normalized and measured in characters. A failure has the type
 * "minLength" or "maxLength" and that limit in its params.
 */
export const createTextSchema = ({ minLength = 1, maxLength }) =>
	string()
		.default("")
		.transform((value) =>
			typeof value === "string" ? normalizeText(value) : value,
		)
		.test({
			name: "minLength",
			params: { minLength },
			message: "${path} must have at least ${minLength} characters",
			test: (text) => [...text].length >= minLength,
		})
		.test({
			name: "maxLength",
			params: { maxLength },
			message: "${path} must have at most ${maxLength} characters",
			test: (text) => [...text].length <= maxLength,
		});

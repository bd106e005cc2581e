import { string } from "yup";
import { normalizeText } from "./text.js";

/** Accepts a code as it is typed: in either case, with spaces or hyphens. */
export const memberCodeSchema = string()
	.required()
	.transform((value) =>
		typeof value === "string"
			? normalizeText(value).replace(/[\s-]/g, "").toUpperCase()
			: value,
	)
	.matches(/^[0-9A-Z]{8}$/, { name: "memberCode", excludeEmptyString: true });

import { object } from "yup";
import {
	MAX_INQUIRY_BODY_LENGTH,
	MAX_INQUIRY_SUBJECT_LENGTH,
} from "./limits.js";
import { createTextSchema } from "./schemas.js";

export const inquiryTextSchema = createTextSchema({
	maxLength: MAX_INQUIRY_BODY_LENGTH,
});

export const inquirySchema = object({
	subject: createTextSchema({ maxLength: MAX_INQUIRY_SUBJECT_LENGTH }),
	body: inquiryTextSchema,
});

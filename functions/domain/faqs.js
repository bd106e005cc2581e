import { object } from "yup";
import { createTextSchema } from "./schemas.js";

const questionSchema = createTextSchema({ maxLength: 200 });
const answerSchema = createTextSchema({ maxLength: 2000 });

export const faqSchema = object({
	question: questionSchema,
	answer: answerSchema,
	questionEn: questionSchema,
	answerEn: answerSchema,
});

import { number, object } from "yup";
import { MAX_REVIEW_LENGTH, MIN_REVIEW_LENGTH } from "./limits.js";
import { createTextSchema } from "./schemas.js";

export const MAX_RATING = 5;

export const reviewSchema = object({
	rating: number().required().integer().min(1).max(MAX_RATING),
	text: createTextSchema({
		minLength: MIN_REVIEW_LENGTH,
		maxLength: MAX_REVIEW_LENGTH,
	}),
});

export const reviewReplySchema = createTextSchema({
	maxLength: MAX_REVIEW_LENGTH,
});

/** Keeps the first character only, and hides the name's length too. */
export const maskName = (displayName) => `${[...displayName][0]}**`;

/** Returns null for a bar with no review. */
export const getAverageRating = ({ ratingSum, reviewCount }) =>
	reviewCount > 0 ? ratingSum / reviewCount : null;

import { getAverageRating, maskName, reviewSchema } from "../reviews.js";

test.each([
	[9, false],
	[10, true],
	[500, true],
	[501, false],
])(
	"a review of %i decomposed syllables between spaces has isValid=%s",
	(length, isValid) => {
		const text = ` ${"한".repeat(length).normalize("NFD")} `;

		expect(reviewSchema.isValidSync({ rating: 5, text })).toBe(isValid);
	},
);

test.each([0, 6, 3.5, null])("rejects rating=%s", (rating) => {
	expect(reviewSchema.isValidSync({ rating, text: "한".repeat(10) })).toBe(
		false,
	);
});

test.each([
	["김하늘", "김**"],
	["Jane Doe", "J**"],
	["\u{20BB7}田", "\u{20BB7}**"],
])("masks %s as %s", (displayName, expected) => {
	expect(maskName(displayName)).toBe(expected);
});

test.each([
	[9, 2, 4.5],
	[0, 0, null],
])(
	"ratingSum=%i over reviewCount=%i averages %s",
	(ratingSum, reviewCount, expected) => {
		expect(getAverageRating({ ratingSum, reviewCount })).toBe(expected);
	},
);

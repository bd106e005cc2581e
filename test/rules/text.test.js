import fc from "fast-check";
import { inquirySchema } from "../../functions/domain/inquiries.js";
import { reviewSchema } from "../../functions/domain/reviews.js";
import {
	REFERENCED_DOCUMENTS,
	VALID_WRITES,
	writeDocument,
} from "./clientWrites.js";
import { isAllowed, setUpRules } from "./environment.js";

const EMOJI = "\u{1F376}";
const LENGTH_LIMITS = [
	["text", 10, 500, VALID_WRITES.reviews],
	["subject", 1, 100, VALID_WRITES.inquiries],
	["body", 1, 2000, VALID_WRITES.inquiries],
];

const rules = setUpRules();

const canGuestWrite = (write, changedFields) =>
	isAllowed(writeDocument(rules.clients.guest, write, changedFields));

beforeEach(() => rules.seedDocuments(REFERENCED_DOCUMENTS));

describe.each(LENGTH_LIMITS)(
	"%s of %i to %i characters",
	(fieldName, minLength, maxLength, write) => {
		test.each([
			[minLength - 1, EMOJI, false],
			[minLength, "술", true],
			[minLength, EMOJI, true],
			[maxLength, "술", true],
			[maxLength, EMOJI, true],
			[maxLength + 1, "술", false],
		])("%i times %s is allowed: %s", async (length, character, expected) => {
			const changedFields = { [fieldName]: character.repeat(length) };

			expect(await canGuestWrite(write, changedFields)).toBe(expected);
		});
	},
);

test.each([
	["newlines", "좋아요\n\n또\r\n올게"],
	["a joined emoji", "\u{1F9D1}\u200D\u{1F373} 최고예요 \u2764\uFE0F"],
	["pattern syntax", "$1 \\d (.*) ["],
	["control characters at both ends", "\u0001혼자가기좋은술집\u0001"],
])("allows a review with %s, as the form does", async (_, text) => {
	const review = reviewSchema.validateSync({ rating: 5, text });

	expect(await canGuestWrite(VALID_WRITES.reviews, review)).toBe(true);
});

test.each([
	["ten spaces", " ".repeat(10)],
	["ten newlines", "\n".repeat(10)],
	["ten ideographic spaces", "\u3000".repeat(10)],
	["ten Hangul fillers", "\u3164".repeat(10)],
	["ten zero-width spaces", "\u200B".repeat(10)],
	["one letter padded with spaces", "굿".padEnd(10)],
	["one letter padded with Hangul fillers", "굿".padStart(10, "\u3164")],
])("denies a review of %s", async (_, text) => {
	expect(await canGuestWrite(VALID_WRITES.reviews, { text })).toBe(false);
});

test("allows every inquiry that the form accepts", async () => {
	const character = fc.oneof(
		fc.string({ unit: "binary", minLength: 1, maxLength: 1 }),
		fc.constantFrom(..." \n\t\0\u0085\u00AD\u200B\u200D\u2028\u3164"),
	);
	const text = fc.string({ unit: character, maxLength: 3 });
	const inquiries = fc.sample(
		fc
			.record({ subject: text, body: text })
			.filter((values) => inquirySchema.isValidSync(values)),
		{ seed: 1, numRuns: 60 },
	);

	const results = await Promise.all(
		inquiries.map((values, index) =>
			canGuestWrite(
				{ ...VALID_WRITES.inquiries, path: `inquiries/${index}` },
				inquirySchema.cast(values),
			),
		),
	);

	expect(inquiries.filter((_, index) => !results[index])).toEqual([]);
});

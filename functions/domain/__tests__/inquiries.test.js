import { inquirySchema } from "../inquiries.js";

test.each([
	[100, 2000, true],
	[101, 1, false],
	[1, 2001, false],
	[0, 1, false],
	[1, 0, false],
])(
	"a subject of %i and a body of %i characters has isValid=%s",
	(subjectLength, bodyLength, isValid) => {
		const inquiry = {
			subject: "한".repeat(subjectLength),
			body: "한".repeat(bodyLength),
		};

		expect(inquirySchema.isValidSync(inquiry)).toBe(isValid);
	},
);

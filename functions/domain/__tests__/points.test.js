import fc from "fast-check";
import { calculateOrderPayment } from "../points.js";

test.each([
	[
		25_000,
		0,
		false,
		{ pointsUsed: 0, cardChargedKrw: 25_000, pointsEarned: 250 },
	],
	[
		10_000,
		250,
		true,
		{ pointsUsed: 250, cardChargedKrw: 9750, pointsEarned: 97 },
	],
	[10_000, 250, false, { pointsUsed: 0 }],
	[10_000, 99, true, { pointsUsed: 0 }],
	[10_000, 100, true, { pointsUsed: 100 }],
	[10_000, -500, true, { pointsUsed: 0, cardChargedKrw: 10_000 }],
	[
		9000,
		12_000,
		true,
		{ pointsUsed: 9000, cardChargedKrw: 0, pointsEarned: 0 },
	],
])(
	"totalKrw=%i with pointsBalance=%i and shouldSpendPoints=%s gives %j",
	(totalKrw, pointsBalance, shouldSpendPoints, expected) => {
		expect(
			calculateOrderPayment({ totalKrw, pointsBalance, shouldSpendPoints }),
		).toMatchObject(expected);
	},
);

test("splits any total into two parts that are not negative", () => {
	const inputs = fc.record({
		totalKrw: fc.integer({ min: 100, max: 100_000 }),
		pointsBalance: fc.integer({ min: -100_000, max: 100_000 }),
		shouldSpendPoints: fc.boolean(),
	});

	fc.assert(
		fc.property(inputs, (input) => {
			const { pointsUsed, cardChargedKrw } = calculateOrderPayment(input);
			return (
				pointsUsed >= 0 &&
				cardChargedKrw >= 0 &&
				pointsUsed + cardChargedKrw === input.totalKrw
			);
		}),
		{ seed: 1 },
	);
});

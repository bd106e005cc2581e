import { range } from "es-toolkit";
import {
	calculatePaidTotalKrw,
	calculateTotalKrw,
	orderRequestSchema,
} from "../orders.js";

const buildLines = (lineCount, fields) =>
	range(lineCount).map((index) => ({
		menuItemId: `item-${index}`,
		qty: 1,
		unitPrice: 9000,
		...fields,
	}));

const validateRequest = (fields) =>
	orderRequestSchema.validate({
		orderId: "order-1",
		sessionId: "visit-1",
		items: buildLines(1),
		...fields,
	});

test("accepts a request at every limit", async () => {
	const fields = {
		items: buildLines(30, { qty: 20 }),
		note: "한".repeat(100).normalize("NFD"),
	};

	await expect(validateRequest(fields)).resolves.toMatchObject({
		note: "한".repeat(100),
	});
});

test.each([
	["31 lines", { items: buildLines(31) }, { max: 30 }],
	["no line", { items: [] }, { min: 1 }],
	["a quantity of 21", { items: buildLines(1, { qty: 21 }) }, { max: 20 }],
	["a quantity of 0", { items: buildLines(1, { qty: 0 }) }, { min: 1 }],
	["a note of 101 characters", { note: "한".repeat(101) }, { maxLength: 100 }],
	["negative points", { pointsUsed: -1 }, { min: 0 }],
])("names the limit for %s", async (_, fields, params) => {
	await expect(validateRequest(fields)).rejects.toMatchObject({ params });
});

test.each([
	["a fractional quantity", buildLines(1, { qty: 1.5 }), "integer"],
	["one item on two lines", [...buildLines(1), ...buildLines(1)], "unique"],
	["a null line", [null], "nullable"],
])("rejects %s", async (_, items, type) => {
	await expect(validateRequest({ items })).rejects.toMatchObject({ type });
});

test("totals quantity times unit price", () => {
	expect(calculateTotalKrw(buildLines(2, { qty: 3 }))).toBe(54_000);
});

test("counts only paid orders in the running total", () => {
	const orders = ["paid", "pending", "failed", "refunded", "paid"].map(
		(status) => ({ status, totalKrw: 9000 }),
	);

	expect(calculatePaidTotalKrw(orders)).toBe(18_000);
});

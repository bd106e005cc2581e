import { countBy } from "es-toolkit";
import {
	buildBarSummary,
	buildCatalog,
} from "../../../test/support/barSummaries.js";
import { decodeShard, encodeShard, getShardId, SHARD_IDS } from "../catalog.js";

const MAX_DOCUMENT_BYTES = 1024 * 1024;

test.each([
	["default fields", {}],
	["quotes and emoji in the name", { name: '바 "모퉁이", \\ 🍶' }],
	["no opening hours", { openingHours: [] }],
	["closed dates and a photo", { closedDates: ["2027-01-15"], photos: ["a"] }],
])("decodes what it encoded for a bar with %s", (_, fields) => {
	const summaries = [buildBarSummary(), buildBarSummary(fields)];

	expect(decodeShard(encodeShard(summaries))).toEqual(summaries);
});

test("decodes an empty shard", () => {
	expect(decodeShard(encodeShard([]))).toEqual([]);
});

describe("with 10,000 bars", () => {
	const catalog = buildCatalog(10_000);

	test("spreads them evenly over the shards", () => {
		const barCounts = Object.values(
			countBy(catalog, ({ id }) => getShardId(id)),
		);

		expect(Math.max(...barCounts)).toBeLessThan(
			(1.2 * catalog.length) / SHARD_IDS.length,
		);
	});

	test("fills less than a quarter of a document per shard", () => {
		const shard = catalog.filter(({ id }) => getShardId(id) === SHARD_IDS[0]);

		expect(Buffer.byteLength(encodeShard(shard))).toBeLessThan(
			MAX_DOCUMENT_BYTES / 4,
		);
	});
});

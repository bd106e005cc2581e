import { pick, range } from "es-toolkit";
import { buildBar } from "../../../dev/seed/builders.js";
import {
	BAR_DEFAULTS,
	importedBarSchema,
} from "../../../functions/domain/bars.js";
import { addMinutes } from "../../../functions/domain/seoulTime.js";
import { setUpOperatorServer } from "../../support/operatorServer.js";
import { expectRefusal } from "../../support/refusals.js";
import { DEFAULT_NOW } from "../../support/time.js";

const server = setUpOperatorServer();

const buildRow = (fields) =>
	pick(buildBar(fields), Object.keys(importedBarSchema.fields));

const importBars = (bars, options) =>
	server.callAsOperator("importBars", {
		bars,
		status: "published",
		isLastChunk: true,
		...options,
	});

test("claims no solo fact for an imported bar", async () => {
	await importBars([buildRow()]);

	expect(await server.listRecords("bars")).toMatchObject([
		{
			mood: null,
			counterSeatCount: 0,
			hasDrinksByGlass: false,
			hasSinglePortions: false,
			coverChargeKrw: null,
		},
	]);
});

test("keeps imported drafts out of the catalog", async () => {
	await importBars([buildRow()], { status: "draft" });

	expect(await server.applyCatalogUpdates()).toEqual([]);
});

test("skips a bar that differs only in case and spacing", async () => {
	await importBars([buildRow({ name: "Bar Moon" })]);

	const result = await importBars([buildRow({ name: "barmoon" })]);

	expect(result).toEqual({ createdCount: 0 });
});

test("imports two bars of one name at different addresses", async () => {
	const result = await importBars([
		buildRow(),
		buildRow({ address: "서울 마포구 와우산로 21" }),
	]);

	expect(result).toEqual({ createdCount: 2 });
});

test("creates one bar for a row that a call repeats", async () => {
	expect(await importBars([buildRow(), buildRow()])).toEqual({
		createdCount: 1,
	});
});

test("creates one bar when two imports race", async () => {
	await Promise.all([importBars([buildRow()]), importBars([buildRow()])]);

	expect(await server.listRecords("bars")).toHaveLength(1);
});

test("leaves a bar that was renamed since the last import as it is", async () => {
	await importBars([buildRow()]);
	const [{ id: barId }] = await server.listRecords("bars");
	await server.callAsOperator("saveBar", {
		barId,
		changes: { name: "별빛한잔" },
	});

	await importBars([buildRow()]);

	expect(await server.listRecords("bars")).toMatchObject([
		{ name: "별빛한잔" },
	]);
});

test("skips a bar that was added in the editor", async () => {
	await server.callAsOperator("saveBar", {
		barId: "bar-1",
		isNew: true,
		changes: { ...BAR_DEFAULTS, ...buildRow() },
	});

	expect(await importBars([buildRow()])).toEqual({ createdCount: 0 });
});

test("skips a seeded bar", async () => {
	await server.seedBar();

	expect(await importBars([buildRow()])).toEqual({ createdCount: 0 });
});

test("queues one catalog update for all chunks", async () => {
	await importBars([buildRow({ name: "First" })], { isLastChunk: false });

	await importBars([buildRow({ name: "Second" })]);

	expect(await server.listRecords("catalogUpdates")).toMatchObject([
		{ barIds: [expect.any(String), expect.any(String)] },
	]);
});

test("lists the bars of an interrupted import once it is run again", async () => {
	await importBars([buildRow()], { isLastChunk: false });

	await importBars([buildRow()]);

	expect(await server.applyCatalogUpdates()).toMatchObject([
		{ name: "달빛한잔" },
	]);
});

describe("finishAbandonedImports", () => {
	const runSweepAfter = (minuteCount) => {
		server.setNow(addMinutes(DEFAULT_NOW, minuteCount));
		return server.runSweep("finishAbandonedImports");
	};

	beforeEach(() => importBars([buildRow()], { isLastChunk: false }));

	test("lists the bars of an import that stopped two minutes ago", async () => {
		await runSweepAfter(2);

		expect(await server.applyCatalogUpdates()).toMatchObject([
			{ name: "달빛한잔" },
		]);
	});

	test("leaves an import that may still be running", async () => {
		await runSweepAfter(1);

		expect(await server.listRecords("catalogUpdates")).toEqual([]);
	});

	test("finishes an import once", async () => {
		await runSweepAfter(2);

		await runSweepAfter(3);

		expect(await server.listRecords("catalogUpdates")).toHaveLength(1);
	});
});

test("refuses more than 500 bars in a call", async () => {
	const importPromise = importBars(
		range(501).map((index) => buildRow({ name: `Bar ${index}` })),
	);

	await expectRefusal(importPromise, "INVALID_PAYLOAD", { limit: 500 });
});

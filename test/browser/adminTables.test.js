import { range } from "es-toolkit";
import writeExcelFile from "write-excel-file/universal-single-thread";
import { buildBar } from "../../dev/seed/builders.js";
import { setUpBackOffice } from "../support/backOffice.js";
import { seedDailySales } from "../support/backOfficeData.js";

const office = setUpBackOffice();

describe("bar table", () => {
	const seedNumberedBars = (barCount) =>
		Promise.all(
			range(100, 100 + barCount).map((number) =>
				office.seedRecord("bars", buildBar({ name: `Bar ${number}` })),
			),
		);

	test("shows 20 bars a page", async () => {
		await seedNumberedBars(21);
		await office.openAsOperator("/bars");
		await office.waitForRows(20);

		await office.pressButton("Next page");

		expect(await office.waitForRows(1)).toEqual([
			expect.stringContaining("Bar 120"),
		]);
	});

	test("finds a bar on an earlier page by part of its name", async () => {
		await seedNumberedBars(22);
		await office.openAsOperator("/bars");
		await office.pressButton("Next page");

		await office.fillFields({ "Search by name": "R 105" });

		expect(await office.waitForRows(1)).toEqual([
			expect.stringContaining("Bar 105"),
		]);
	});

	test.each(["/bars", "/bars?search=bar"])(
		"filters %s by status",
		async (path) => {
			await seedNumberedBars(2);
			await office.seedBar({ name: "New bar", status: "draft" });
			await office.openAsOperator(path);

			await office.chooseOption("Draft");

			expect(await office.waitForRows(1)).toEqual([
				expect.stringContaining("New bar"),
			]);
		},
	);
});

describe("import", () => {
	const HEADER = "name,foodType,address,lat,lng,priceBand,seats,opens,closes";

	const formatRow = (name) =>
		`${name},Japanese,100 Eulji-ro,37.5657,126.9912,30000,8,18:00,26:00`;

	const importFile = async (contentByName, buttonName = "Import 1 bar") => {
		await office.chooseFiles(contentByName);
		await office.pressButton(buttonName);
		await office.waitForText("Import finished");
	};

	beforeEach(() => office.openAsOperator("/bars/import"));

	test("adds nothing when the template is imported a second time", async () => {
		const files = {
			"bars.csv": await office.downloadText("Download the template"),
		};
		await importFile(files);

		await importFile(files);

		await office.waitForText("0 added · 1 already existed");
		expect(await office.listRecords("bars")).toHaveLength(1);
	});

	test("publishes a file that takes two calls", async () => {
		const rows = range(501).map((index) => formatRow(`바 ${index}`));
		await office.chooseFiles({ "bars.csv": [HEADER, ...rows].join("\n") });

		await office.chooseOption("Publish now");
		await office.pressButton("Import 501 bars");

		expect(await office.waitForCatalogBars(501)).toContainEqual(
			expect.objectContaining({ name: "바 500" }),
		);
	});

	test("reads a CP949 file once its error has led to that encoding", async () => {
		// EUC-KR lacks 똠, which CP949 adds.
		const nameBytes = Buffer.from("8c63bee4b9d9", "hex");
		await office.chooseFiles({
			"bars.csv": Buffer.concat([
				Buffer.from(`${HEADER}\n`),
				nameBytes,
				Buffer.from(formatRow("")),
			]),
		});
		await office.waitForText("Choose the other CSV encoding");

		await office.chooseOption("CP949 (Korean Excel)");

		expect(await office.waitForRows(1)).toEqual([
			expect.stringContaining("똠얌바"),
		]);
	});

	test("imports a workbook with time cells", async () => {
		const times = [
			{ value: 18 / 24, format: "h:mm" },
			{ value: 26 / 24, format: "[h]:mm" },
		];
		const sheet = [
			HEADER.split(","),
			[
				"달빛한잔",
				"일식",
				"을지로 100",
				37.5657,
				126.9912,
				30_000,
				8,
				...times,
			],
		];
		const workbook = await writeExcelFile(sheet).toBlob();

		await importFile({ "bars.xlsx": await workbook.arrayBuffer() });

		const [bar] = await office.listRecords("bars");
		expect(bar.openingHours[0]).toEqual({
			weekday: 0,
			opens: "18:00",
			closes: "02:00",
		});
	});

	test("shows the row and column of an error", async () => {
		const row = formatRow("달빛한잔").replace(
			"37.5657,126.9912",
			"126.9912,37.5657",
		);

		await office.chooseFiles({ "bars.csv": `${HEADER}\n${row}` });

		expect(await office.waitForRows(1)).toEqual([
			expect.stringMatching(
				/^2\s+lat\s+126.9912\s+Latitude and longitude are swapped/,
			),
		]);
	});

	test.each([
		["bars.csv", "The file is over 5 MB", 5 * 1024 * 1024 + 1],
		["bars.xlsx", "Couldn't open the workbook", 10],
		["bars.xls", "Save the file as CSV or Excel", 10],
	])("refuses %s with %j", async (fileName, message, byteCount) => {
		await office.chooseFiles({ [fileName]: "x".repeat(byteCount) });

		expect(await office.page.getByRole("alert").innerText()).toContain(message);
	});
});

test("exports the settlement of one bar and period", async () => {
	const bar = await office.seedBar({ name: "=달빛" });
	await seedDailySales(office, bar, "2026-12-30");
	await seedDailySales(office, bar, "2026-12-31");
	await seedDailySales(office, bar, "2027-01-15", {
		refundCount: 1,
		refundedKrw: 9000,
	});
	await seedDailySales(office, await office.seedBar(), "2027-01-10");
	await office.openAsOperator(`/bars/${bar.id}/settlement`);

	await office.fillFields({ "Start date": "2026-12-31" });
	await office.waitForRows(2);
	const text = await office.downloadText("Download CSV");

	expect(text.split("\r\n")).toEqual([
		"\uFEFFBar,Business date,Orders,Gross sales,Refunds,Refunded,Net sales,Card,Points",
		`"'=달빛",2026-12-31,2,25000,0,0,25000,24750,250`,
		`"'=달빛",2027-01-15,3,34000,1,9000,25000,24750,250`,
		`"'=달빛",Total,5,59000,1,9000,50000,49500,500`,
		"",
	]);
});

import { range } from "es-toolkit";
import Papa from "papaparse";
import { parseBarCsv } from "../barCsv.js";
import { getTemplateRows } from "../barImport/template.js";
import { formatCsv } from "../csvExport.js";

const HEADER =
	"name,foodType,address,lat,lng,priceBand,seats,opens,closes,closedWeekdays,phone";
const KOREAN_HEADER =
	"상호,음식 종류,주소,위도,경도,1인 가격,좌석 수,오픈,마감,휴무일,전화";
const ROW =
	'달빛한잔,일식,"서울 중구 을지로 100, 2층",37.5657,126.9912,"30,000원",8,오후 6:00,26:00,"일,월",02-000-0000';
const CLEAN_FILE = `${HEADER}\n${ROW}\n`;
const TABLE = Papa.parse(CLEAN_FILE.trim()).data;

const EXPECTED_BAR = {
	name: "달빛한잔",
	foodType: "japanese",
	address: "서울 중구 을지로 100, 2층",
	lat: 37.5657,
	lng: 126.9912,
	priceBand: 30_000,
	seats: 8,
	phone: "02-000-0000",
	openingHours: [2, 3, 4, 5, 6].map((weekday) => ({
		weekday,
		opens: "18:00",
		closes: "02:00",
	})),
};

test.each([
	["English headers", CLEAN_FILE],
	["Korean headers", `${KOREAN_HEADER}\n${ROW}`],
	["upper-case headers", `${HEADER.toUpperCase()}\n${ROW}`],
	["a header with a unit", CLEAN_FILE.replace("priceBand", "Price band (KRW)")],
	["semicolons", Papa.unparse(TABLE, { delimiter: ";" })],
	["tabs", Papa.unparse(TABLE, { delimiter: "\t" })],
	["a byte order mark", `\uFEFF${CLEAN_FILE}`],
	["mixed line endings", `${HEADER}\r\n${ROW}\r`],
	["empty rows", `\n${HEADER}\n,,,\n\n${ROW}\n \n`],
	["a title row", `매장 목록, 1월\n${Papa.unparse(TABLE, { delimiter: ";" })}`],
	["reordered columns", Papa.unparse(TABLE.map((cells) => cells.toReversed()))],
	["an extra column", `${HEADER},memo\n${ROW},call first`],
	["a repeated header", `${CLEAN_FILE}${HEADER}`],
	["decomposed Hangul", `${KOREAN_HEADER}\n${ROW}`.normalize("NFD")],
])("reads a file with %s", (_description, text) => {
	expect(parseBarCsv(text)).toEqual({ bars: [EXPECTED_BAR], errors: [] });
});

test.each(["ko", "en"])("reads the template for language=%s", (language) => {
	expect(parseBarCsv(formatCsv(getTemplateRows(language)))).toMatchObject({
		bars: [{ priceBand: 30_000 }],
		errors: [],
	});
});

test("reads a file without the optional columns", () => {
	const { bars } = parseBarCsv(
		Papa.unparse(TABLE.map((cells) => cells.slice(0, -2))),
	);

	expect(bars).toMatchObject([{ phone: "", openingHours: { length: 7 } }]);
});

test.each([
	["nothing", "", { rule: "noHeader" }],
	["no header", ROW, { rule: "noHeader" }],
	["no rows", HEADER, { rule: "noRows" }],
	[
		"a missing column",
		CLEAN_FILE.replace("seats", ""),
		{ row: 1, column: "seats", rule: "missingColumn" },
	],
	[
		"a misspelt optional header",
		CLEAN_FILE.replace("closedWeekdays", "closedDay"),
		{ column: "closedWeekdays", rule: "missingColumn" },
	],
	[
		"a column twice",
		`${HEADER},상호\n${ROW},별빛`,
		{ column: "name", rule: "duplicateColumn" },
	],
	["an unclosed quote", `${CLEAN_FILE}"별빛`, { row: 3, rule: "quotes" }],
	[
		"an unquoted comma",
		CLEAN_FILE.replace('"30,000원"', "30,000원"),
		{ row: 2, rule: "extraCells" },
	],
	[
		"swapped coordinates",
		CLEAN_FILE.replace("37.5657,126.9912", "126.9912,37.5657"),
		{ row: 2, column: "lat", rule: "swappedCoordinates" },
	],
	[
		"5,001 rows",
		[HEADER, ...range(5001).map(() => ROW)].join("\n"),
		{ rule: "tooManyRows", params: { limit: 5000 } },
	],
])("refuses a file with %s", (_description, text, expectedError) => {
	expect(parseBarCsv(text)).toMatchObject({
		bars: [],
		errors: [expectedError],
	});
});

test("numbers rows as a spreadsheet does", () => {
	const { errors } = parseBarCsv(
		`Title\n\n${HEADER}\n\n${ROW.replace("일식", "퓨전")}`,
	);

	expect(errors).toMatchObject([{ row: 5, column: "foodType", value: "퓨전" }]);
});

test("keeps the first of two rows for one bar", () => {
	expect(parseBarCsv(CLEAN_FILE + ROW)).toMatchObject({
		bars: [EXPECTED_BAR],
		errors: [{ row: 3, rule: "duplicateRow", params: { firstRow: 2 } }],
	});
});

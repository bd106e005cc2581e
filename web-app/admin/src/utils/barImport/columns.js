import { toComparableText } from "@hanjari/functions/domain/substringIndex";
import { ImportRule } from "./importErrors.js";

/** Each column's English header, with its Korean one followed by common synonyms. */
export const HEADERS_BY_COLUMN = {
	name: ["상호", "상호명"],
	foodType: ["음식 종류"],
	address: ["주소"],
	lat: ["위도", "latitude"],
	lng: ["경도", "longitude", "lon"],
	priceBand: ["1인 가격"],
	seats: ["좌석 수", "좌석"],
	opens: ["오픈", "오픈 시간"],
	closes: ["마감", "마감 시간"],
	closedWeekdays: ["휴무일", "휴무"],
	phone: ["전화", "전화번호"],
};

export const COLUMNS = Object.keys(HEADERS_BY_COLUMN);
export const OPTIONAL_COLUMNS = ["closedWeekdays", "phone"];

// "Food Type", "food_type" and "1인 가격(원)" are headers too.
const normalizeHeader = (header) =>
	toComparableText(header).replace(/\(.*\)|[_*-]/g, "");

const COLUMN_BY_HEADER = new Map(
	COLUMNS.flatMap((column) =>
		[column, ...HEADERS_BY_COLUMN[column]].map((header) => [
			normalizeHeader(header),
			column,
		]),
	),
);

/** Returns the column of each cell, or undefined where the cell is not a known header. */
export const identifyColumns = (cells) =>
	cells.map((cell) => COLUMN_BY_HEADER.get(normalizeHeader(cell)));

export const isHeaderRow = (cells) =>
	identifyColumns(cells).filter(Boolean).length >= 3;

export const listHeaderErrors = ({ row, cells }) => {
	const columns = identifyColumns(cells);
	// An unknown header may be a misspelt optional one, whose values would be lost.
	const hasUnknownHeader = cells.some((cell, index) => cell && !columns[index]);

	return COLUMNS.flatMap((column) => {
		const count = columns.filter((other) => other === column).length;
		const isRequired = hasUnknownHeader || !OPTIONAL_COLUMNS.includes(column);
		if (count > 1) return [{ row, column, rule: ImportRule.DUPLICATE_COLUMN }];
		if (count === 0 && isRequired)
			return [{ row, column, rule: ImportRule.MISSING_COLUMN }];
		return [];
	});
};

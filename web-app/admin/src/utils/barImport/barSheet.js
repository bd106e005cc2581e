import { DAY_MINUTES } from "@hanjari/functions/domain/seoulTime";
import { round } from "es-toolkit";
import { parseBarTable } from "./barTable.js";
import { formatTime } from "./times.js";

// Excel stores a time as a fraction of a day since its epoch, 1899 or 1904.
// Depending on the cell's format, it arrives as a Date or as that number.
const LAST_EPOCH_YEAR = 1904;

const formatDateCell = (date) =>
	date.getUTCFullYear() <= LAST_EPOCH_YEAR
		? formatTime(date.getUTCHours(), date.getUTCMinutes())
		: date.toISOString();

// No other column has fractions below 2. One that is no multiple of five
// minutes was typed as a number, such as 1.30 for 01:30.
const formatNumberCell = (value) => {
	const minuteCount = round(value * DAY_MINUTES, 3);
	const isTime = value < 2 && !Number.isInteger(value) && minuteCount % 5 === 0;
	return isTime
		? formatTime(Math.floor(minuteCount / 60), minuteCount % 60)
		: String(value);
};

const formatCell = (value) => {
	if (value instanceof Date) return formatDateCell(value);
	return typeof value === "number"
		? formatNumberCell(value)
		: String(value ?? "");
};

/** `sheet` holds the typed cell values of a worksheet. */
export const parseBarSheet = (sheet) =>
	parseBarTable(sheet.map((cells) => cells.map(formatCell)));

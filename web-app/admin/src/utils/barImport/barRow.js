import {
	barPositionSchema,
	importedBarSchema,
} from "@hanjari/functions/domain/bars";
import { difference, memoize, range, uniqBy } from "es-toolkit";
import { listValidationFailures } from "../validation.js";
import {
	parseCoordinate,
	parseFoodType,
	parsePriceKrw,
	parseSeatCount,
	parseText,
} from "./cellValues.js";
import { COLUMNS, OPTIONAL_COLUMNS } from "./columns.js";
import { CellError, ImportRule } from "./importErrors.js";
import { parseClosingTime, parseOpeningTime } from "./times.js";
import { parseWeekdays } from "./weekdays.js";

// Each parser also receives the values of the columns before it. Memoized
// columns repeat a few values over thousands of rows.
const PARSER_BY_COLUMN = {
	name: parseText,
	foodType: memoize(parseFoodType),
	address: parseText,
	lat: parseCoordinate,
	lng: parseCoordinate,
	priceBand: memoize(parsePriceKrw),
	seats: memoize(parseSeatCount),
	opens: memoize(parseOpeningTime),
	closes: (text, { opens }) => parseClosingTime(text, opens),
	closedWeekdays: memoize(parseWeekdays),
	phone: parseText,
};

// The parsers return typed values and valid hours, so Yup, the slowest step,
// casts nothing and skips the hours.
const rowSchema = importedBarSchema.omit(["openingHours"]).strict();

const parseCells = (textByColumn) => {
	const values = { name: "", address: "", phone: "", closedWeekdays: [] };
	const failures = [];
	for (const column of COLUMNS) {
		const text = textByColumn[column];
		try {
			if (text) values[column] = PARSER_BY_COLUMN[column](text, values);
			else if (!OPTIONAL_COLUMNS.includes(column))
				throw new CellError(ImportRule.REQUIRED);
		} catch (error) {
			if (!(error instanceof CellError)) throw error;
			failures.push({ column, rule: error.rule, params: error.params });
		}
	}
	return { values, failures };
};

const listSchemaFailures = (fields) => {
	const failures = listValidationFailures(rowSchema, fields).map(
		({ path, ...failure }) => ({ column: path, ...failure }),
	);
	const isSwapped =
		failures.length > 0 &&
		barPositionSchema.isValidSync({ lat: fields.lng, lng: fields.lat });
	if (!isSwapped) return failures;
	return [
		{ column: "lat", rule: ImportRule.SWAPPED_COORDINATES },
		...failures.filter(({ column }) => !(column in barPositionSchema.fields)),
	];
};

/** Returns `{ bar, failures }`, with at most one failure per column. */
export const parseBarRow = (textByColumn) => {
	const { values, failures } = parseCells(textByColumn);
	const { opens, closes, closedWeekdays, ...fields } = values;
	const openingHours = difference(range(7), closedWeekdays).map((weekday) => ({
		weekday,
		opens,
		closes,
	}));
	if (openingHours.length === 0)
		failures.push({
			column: "closedWeekdays",
			rule: ImportRule.NO_OPEN_WEEKDAY,
		});

	return {
		bar: { ...fields, openingHours },
		failures: uniqBy(
			[...failures, ...listSchemaFailures(fields)],
			({ column }) => column,
		),
	};
};

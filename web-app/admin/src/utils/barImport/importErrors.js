/** Each rule has a message under `validation` in the locale files. */
export const ImportRule = {
	// The file
	FILE_TOO_LARGE: "fileTooLarge",
	FILE_TYPE: "fileType",
	ENCODING: "encoding",
	WORKBOOK: "workbook",
	QUOTES: "quotes",
	NO_HEADER: "noHeader",
	MISSING_COLUMN: "missingColumn",
	DUPLICATE_COLUMN: "duplicateColumn",
	NO_ROWS: "noRows",
	TOO_MANY_ROWS: "tooManyRows",

	// A row
	EXTRA_CELLS: "extraCells",
	DUPLICATE_ROW: "duplicateRow",
	SWAPPED_COORDINATES: "swappedCoordinates",

	// A cell
	REQUIRED: "required",
	CORRUPT_TEXT: "corruptText",
	NUMBER: "number",
	PRICE: "price",
	FOOD_TYPE: "foodType",
	CLOSED_WEEKDAYS: "closedWeekdays",
	NO_OPEN_WEEKDAY: "weekdays",
	TIME: "time",
	AMBIGUOUS_TIME: "ambiguousTime",
	OVER_24_HOURS: "over24Hours",
};

export class CellError extends Error {
	constructor(rule, params = {}) {
		super(`the cell fails rule=${rule}`);
		this.name = "CellError";
		this.rule = rule;
		this.params = params;
	}
}

/** `row` counts from 1, as a spreadsheet does. `column` is a column's English header. */
export const createImportError = ({
	row = null,
	column = null,
	value = "",
	rule,
	params = {},
}) => ({
	row,
	column,
	value,
	rule,
	params,
});

/** Returns the result for a file of which no row can be imported. */
export const rejectFile = (...errors) => ({
	bars: [],
	errors: errors.map(createImportError),
});

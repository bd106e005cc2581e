import Papa from "papaparse";
import { parseBarTable } from "./barImport/barTable.js";
import { isHeaderRow } from "./barImport/columns.js";
import { ImportRule, rejectFile } from "./barImport/importErrors.js";

const DELIMITERS = [",", ";", "\t", "|"];
const MAX_HEADER_ROW = 50;

// Papa's own guess is misled by a title row and by the commas in prices and weekdays.
const findDelimiter = (text) =>
	DELIMITERS.find((delimiter) =>
		Papa.parse(text, { delimiter, preview: MAX_HEADER_ROW }).data.some(
			isHeaderRow,
		),
	);

/**
 * Returns the `bars` of the valid rows, and `errors` of the form
 * `{ row, column, value, rule, params }` for the others.
 */
export const parseBarCsv = (text) => {
	// Papa expects one kind of line ending per file.
	const unixText = text.replace(/\r\n?/g, "\n");
	const delimiter = findDelimiter(unixText);
	if (!delimiter) return rejectFile({ rule: ImportRule.NO_HEADER });

	const { data, errors } = Papa.parse(unixText, { delimiter });
	// After an unbalanced quote, no cell boundary can be trusted.
	if (errors.length > 0)
		return rejectFile({ row: errors[0].row + 1, rule: ImportRule.QUOTES });
	return parseBarTable(data);
};

import { getNaturalKey } from "@hanjari/functions/domain/bars";
import { MAX_IMPORT_ROW_COUNT } from "@hanjari/functions/domain/limits";
import { normalizeText } from "@hanjari/functions/domain/text";
import { isEqual, zipObject } from "es-toolkit";
import { parseBarRow } from "./barRow.js";
import { identifyColumns, isHeaderRow, listHeaderErrors } from "./columns.js";
import { createImportError, ImportRule, rejectFile } from "./importErrors.js";

const parseDataRows = (header, dataRows) => {
	const columns = identifyColumns(header.cells);
	const columnCount = header.cells.findLastIndex(Boolean) + 1;
	const rowByNaturalKey = new Map();
	const bars = [];
	const errors = [];

	for (const { row, cells } of dataRows) {
		const textByColumn = zipObject(columns, cells);
		const addError = (failure) =>
			errors.push(
				createImportError({
					row,
					value: failure.column && textByColumn[failure.column],
					...failure,
				}),
			);

		// An unquoted separator, as in 30,000, shifts every later cell.
		if (cells.slice(columnCount).some(Boolean)) {
			addError({ rule: ImportRule.EXTRA_CELLS });
			continue;
		}
		const { bar, failures } = parseBarRow(textByColumn);
		if (failures.length > 0) {
			failures.forEach(addError);
			continue;
		}
		const naturalKey = getNaturalKey(bar);
		const firstRow = rowByNaturalKey.get(naturalKey);
		if (firstRow) {
			addError({
				column: "name",
				rule: ImportRule.DUPLICATE_ROW,
				params: { firstRow },
			});
			continue;
		}
		rowByNaturalKey.set(naturalKey, row);
		bars.push(bar);
	}
	return { bars, errors };
};

/** `table` holds the text of each cell. Rows above the header, such as a title, are ignored. */
export const parseBarTable = (table) => {
	const rows = table
		.map((cells, index) => ({
			row: index + 1,
			cells: cells.map(normalizeText),
		}))
		.filter(({ cells }) => cells.some(Boolean));
	const header = rows.find(({ cells }) => isHeaderRow(cells));
	if (!header) return rejectFile({ rule: ImportRule.NO_HEADER });

	const headerErrors = listHeaderErrors(header);
	if (headerErrors.length > 0) return rejectFile(...headerErrors);

	// Files that were joined together repeat their header.
	const dataRows = rows.filter(
		({ row, cells }) => row > header.row && !isEqual(cells, header.cells),
	);
	if (dataRows.length === 0) return rejectFile({ rule: ImportRule.NO_ROWS });
	if (dataRows.length > MAX_IMPORT_ROW_COUNT) {
		return rejectFile({
			rule: ImportRule.TOO_MANY_ROWS,
			params: { limit: MAX_IMPORT_ROW_COUNT },
		});
	}
	return parseDataRows(header, dataRows);
};

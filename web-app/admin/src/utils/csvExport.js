import Papa from "papaparse";

// Papa's default pattern misses a formula that contains a line break.
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

/** The byte order mark makes Excel read the file as UTF-8. */
export const formatCsv = (rows) =>
	`${Papa.BYTE_ORDER_MARK}${Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN })}\r\n`;

export const downloadCsv = (fileName, rows) => {
	const link = document.createElement("a");
	link.href = URL.createObjectURL(
		new Blob([formatCsv(rows)], { type: "text/csv" }),
	);
	link.download = fileName;
	link.click();
	URL.revokeObjectURL(link.href);
};

import { MAX_IMPORT_BYTES } from "@hanjari/functions/domain/limits";
import { attempt, attemptAsync } from "es-toolkit";
import readXlsxFile from "read-excel-file";
import { parseBarCsv } from "../barCsv.js";
import { parseBarSheet } from "./barSheet.js";
import { ImportRule, rejectFile } from "./importErrors.js";

/** TextDecoder labels. In a browser, "euc-kr" decodes all of CP949. */
export const CSV_ENCODINGS = ["utf-8", "euc-kr"];

export const MAX_IMPORT_MEGABYTES = MAX_IMPORT_BYTES / 1024 ** 2;

const readCsvFile = async (file, encoding) => {
	const bytes = await file.arrayBuffer();
	const [error, text] = attempt(() =>
		new TextDecoder(encoding, { fatal: true }).decode(bytes),
	);
	return error ? rejectFile({ rule: ImportRule.ENCODING }) : parseBarCsv(text);
};

const readWorkbookFile = async (file) => {
	const [error, sheet] = await attemptAsync(() => readXlsxFile(file));
	return error
		? rejectFile({ rule: ImportRule.WORKBOOK })
		: parseBarSheet(sheet);
};

/** Resolves to `{ bars, errors }`, as parseBarCsv returns them. */
export const readBarFile = async ({ file, encoding }) => {
	if (file.size > MAX_IMPORT_BYTES) {
		return rejectFile({
			rule: ImportRule.FILE_TOO_LARGE,
			params: { limit: MAX_IMPORT_MEGABYTES },
		});
	}
	if (/\.xlsx$/i.test(file.name)) return readWorkbookFile(file);
	if (/\.(csv|tsv|txt)$/i.test(file.name)) return readCsvFile(file, encoding);
	return rejectFile({ rule: ImportRule.FILE_TYPE });
};

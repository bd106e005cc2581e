import Papa from "papaparse";
import { formatCsv } from "../csvExport.js";

test("writes a byte order mark and CRLF line endings for Excel", () => {
	expect(formatCsv([["매장"], ["달빛한잔"]])).toBe(
		"\uFEFF매장\r\n달빛한잔\r\n",
	);
});

test.each(["=1+1", "+82 Bar", "-1 Floor", "@home", "\t=1", "=1\n+1"])(
	"keeps %j from being read as a formula",
	(text) => {
		const [[cell]] = Papa.parse(formatCsv([[text, 0]]), {
			delimiter: ",",
		}).data;

		expect(cell).toBe(`'${text}`);
	},
);

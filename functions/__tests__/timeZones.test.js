import { execFileSync } from "node:child_process";
import { join } from "node:path";
import { memoize } from "es-toolkit";

const evaluateInTimeZone = memoize((timeZone) =>
	JSON.parse(
		execFileSync(process.execPath, [join(__dirname, "printTimeRules.js")], {
			env: { TZ: timeZone },
		}),
	),
);

test.each([
	["America/Los_Angeles", 480],
	["UTC", 0],
])(
	"a process in %s gets the same results as one in Seoul",
	(timeZone, timezoneOffset) => {
		const { results } = evaluateInTimeZone("Asia/Seoul");

		expect(evaluateInTimeZone(timeZone)).toEqual({ timezoneOffset, results });
	},
);

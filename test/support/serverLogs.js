import { format } from "node:util";
import { logger } from "firebase-functions/logger";

/** Collects what the functions log in each test, in place of printing it. */
export const captureServerLogs = () => {
	const logs = { lines: [] };
	beforeEach(() => {
		logs.lines = [];
		for (const level of Object.keys(logger))
			jest
				.spyOn(logger, level)
				.mockImplementation((...args) => logs.lines.push(format(...args)));
	});
	return logs;
};

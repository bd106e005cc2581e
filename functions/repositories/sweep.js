import { logger } from "firebase-functions/logger";
import { toRecord } from "../domain/records.js";

const PAGE_SIZE = 50;

const processSnapshot = async (snapshot, processRecord) => {
	try {
		await processRecord(toRecord(snapshot));
	} catch (error) {
		logger.error(`Sweep failed for path=${snapshot.ref.path}`, error);
	}
};

/**
 * Calls `processRecord` for each result of `query`, a page at a time. A failure
 * is logged and left to the next run, so one bad document stops no other.
 */
export const sweepQuery = async (query, processRecord) => {
	let pageQuery = query.limit(PAGE_SIZE);
	while (pageQuery) {
		const { docs } = await pageQuery.get();
		await Promise.all(
			docs.map((snapshot) => processSnapshot(snapshot, processRecord)),
		);
		pageQuery =
			docs.length === PAGE_SIZE ? pageQuery.startAfter(docs.at(-1)) : null;
	}
};

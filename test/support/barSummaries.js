import { range } from "es-toolkit";
import { buildClusteredBar } from "../../bench/dataset.js";
import { createRandom } from "../../dev/random.js";
import { buildBar } from "../../dev/seed/builders.js";
import {
	decodeShard,
	encodeShard,
	toBarSummary,
} from "../../functions/domain/catalog.js";

export const buildBarSummary = (fields) => toBarSummary(buildBar(fields));

/** Returns summaries clustered at nightlife stations, as the app decodes them. */
export const buildCatalog = (barCount) => {
	const random = createRandom("catalog");
	return decodeShard(
		encodeShard(
			range(barCount).map(() => toBarSummary(buildClusteredBar(random))),
		),
	);
};

export const listNames = (records) => records.map(({ name }) => name);

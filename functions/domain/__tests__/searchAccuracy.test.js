import { isEqual } from "es-toolkit";
import stations from "../../../data/stations.json" with { type: "json" };
import { parseSearchQuery } from "../searchQuery.js";
import heldOutQueries from "./heldOutQueries.json" with { type: "json" };

// The queries are model-labelled and were written apart from the parser. Do not
// tune the parser on them: add a failing query to searchQuery.test.js instead.
test("gets all three fields right on at least 95% of held-out queries", () => {
	const correctQueries = heldOutQueries.filter(
		([text, stationId, maxPriceKrw, foodType]) =>
			isEqual(parseSearchQuery(text, stations), {
				stationId,
				maxPriceKrw,
				foodType,
			}),
	);

	expect(correctQueries.length / heldOutQueries.length).toBeGreaterThanOrEqual(
		0.95,
	);
});

import stations from "../../../data/stations.json" with { type: "json" };
import { findInitialStation } from "../nearbyStations.js";

const NEAR_GANGNAM = { lat: 37.4985, lng: 127.028 };
const BUSAN = { lat: 35.18, lng: 129.08 };

test.each([
	[
		"the nearest station",
		{ position: NEAR_GANGNAM, lastStationId: "mangwon" },
		"gangnam",
	],
	[
		"the last choice without a position",
		{ position: null, lastStationId: "mangwon" },
		"mangwon",
	],
	["the default without a position", { position: null }, "euljiro-3-ga"],
	["the default far from Seoul", { position: BUSAN }, "euljiro-3-ga"],
	[
		"the default when the last choice is gone",
		{ position: null, lastStationId: "closed" },
		"euljiro-3-ga",
	],
])("starts at %s", (_, context, expectedId) => {
	expect(findInitialStation(stations, context).id).toBe(expectedId);
});

import stations from "../../../data/stations.json" with { type: "json" };
import {
	buildBarSummary,
	buildCatalog,
	listNames,
} from "../../../test/support/barSummaries.js";
import { DEFAULT_NOW } from "../../../test/support/time.js";
import { searchBarsByCriteria, searchBarsByName } from "../barSearch.js";

describe("searchBarsByName among 10,000 bars", () => {
	const catalog = [
		...buildCatalog(10_000),
		...["해파리 수족관", "Velvet Owl", "居酒屋 たぬき"].map((name) =>
			buildBarSummary({ name }),
		),
	];

	test.each([
		["해파리수족관", "해파리 수족관"],
		["수족관", "해파리 수족관"],
		["헤파리 수족간", "해파리 수족관"],
		["해파리 숮", "해파리 수족관"],
		["해파리".normalize("NFD"), "해파리 수족관"],
		["VELVT owl", "Velvet Owl"],
		["たぬき", "居酒屋 たぬき"],
	])("ranks first for %s the bar %s", (text, expectedName) => {
		expect(searchBarsByName(catalog, text)[0].name).toBe(expectedName);
	});

	test.each(["", "?!", "zzzzqq"])("finds nothing for %j", (text) => {
		expect(searchBarsByName(catalog, text)).toEqual([]);
	});
});

describe("searchBarsByCriteria", () => {
	const gangnam = stations.find(({ id }) => id === "gangnam");
	const bars = [
		buildBarSummary({ name: "Euljiro" }),
		buildBarSummary({ name: "Gangnam", lat: gangnam.lat, lng: gangnam.lng }),
	];

	test("keeps to the surroundings of a station", () => {
		expect(
			listNames(searchBarsByCriteria(bars, { station: gangnam }, DEFAULT_NOW)),
		).toEqual(["Gangnam"]);
	});

	test("covers the city without a station, nearest to defaultOrigin first", () => {
		const results = searchBarsByCriteria(
			bars,
			{ foodType: "japanese", defaultOrigin: gangnam },
			DEFAULT_NOW,
		);

		expect(listNames(results)).toEqual(["Gangnam", "Euljiro"]);
	});
});

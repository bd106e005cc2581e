import { countBy, kebabCase, uniq, windowed } from "es-toolkit";
import { getDistanceMeters } from "../../functions/domain/distance.js";
import { findNearestStation } from "../../functions/domain/stations.js";
import { SUBWAY_LINE_COLORS } from "../../functions/domain/subwayLines.js";
import stations from "../stations.json" with { type: "json" };
import subwayRoutes from "../subwayRoutes.json" with { type: "json" };

const SEOUL_BOUNDS = { south: 37.42, north: 37.71, west: 126.76, east: 127.19 };
// Line 7 leaves Seoul for two stops, which makes the longest gap.
const MAX_STATION_GAP_METERS = 4000;

const findDuplicates = (values) =>
	Object.entries(countBy(values, (value) => value)).filter(
		([, count]) => count > 1,
	);

const findStation = (stationId) => stations.find(({ id }) => id === stationId);

test("gives each station its own id", () => {
	expect(findDuplicates(stations.map(({ id }) => id))).toEqual([]);
});

test("derives each id from the English name", () => {
	const expectedIds = stations.map(({ nameEn }) =>
		kebabCase(nameEn.replace("'", "")),
	);

	expect(stations.map(({ id }) => id)).toEqual(expectedIds);
});

test("gives each name and alias to one station", () => {
	const searchKeys = stations
		.flatMap(({ name, nameEn, aliases }) => [name, nameEn, ...aliases])
		.map((text) => text.toLowerCase().replace(/[\s-]/g, ""));

	expect(findDuplicates(searchKeys)).toEqual([]);
});

test("ends no name with 역 except 서울역", () => {
	const suffixedStations = stations.filter(({ name }) => name.endsWith("역"));

	expect(suffixedStations).toMatchObject([{ name: "서울역" }]);
});

test("positions every station inside Seoul", () => {
	const { south, north, west, east } = SEOUL_BOUNDS;

	const outliers = stations.filter(
		({ lat, lng }) => !(lat > south && lat < north && lng > west && lng < east),
	);

	expect(outliers).toEqual([]);
});

test("has a colour for exactly the lines in use", () => {
	const lines = uniq(stations.flatMap(({ subwayLines }) => subwayLines));

	expect(lines.sort()).toEqual(Object.keys(SUBWAY_LINE_COLORS));
});

test.each(Object.keys(SUBWAY_LINE_COLORS))(
	"routes line %s through exactly its stations",
	(line) => {
		const expectedIds = stations
			.filter(({ subwayLines }) => subwayLines.includes(line))
			.map(({ id }) => id);

		const routedIds = subwayRoutes
			.filter(({ subwayLine }) => subwayLine === line)
			.flatMap(({ stationIds }) => stationIds);

		expect(new Set(routedIds)).toEqual(new Set(expectedIds));
	},
);

test("keeps consecutive stations of a route close together", () => {
	const stationPairs = subwayRoutes.flatMap(({ stationIds }) =>
		windowed(stationIds.map(findStation), 2),
	);

	const distantPairs = stationPairs.filter(
		([from, to]) => getDistanceMeters(from, to) > MAX_STATION_GAP_METERS,
	);

	expect(distantPairs).toEqual([]);
});

test("finds Hongik University as the station nearest to Yeonnam-dong", () => {
	const station = findNearestStation(stations, { lat: 37.5605, lng: 126.9235 });

	expect(station.id).toBe("hongik-university");
});

import { keyBy } from "es-toolkit";
import stations from "../../data/stations.json" with { type: "json" };
import subwayRoutes from "../../data/subwayRoutes.json" with { type: "json" };
import {
	createFeature,
	createPointFeature,
	toCoordinates,
} from "../../functions/domain/map/geoJson.js";

const stationsById = keyBy(stations, ({ id }) => id);

const createRouteFeature = ({ subwayLine, stationIds }) =>
	createFeature(
		"LineString",
		stationIds.map((id) => toCoordinates(stationsById[id])),
		{ subwayLine, isCurved: true },
	);

const createStationFeature = (station) =>
	createPointFeature(station, {
		name: station.name,
		nameEn: station.nameEn,
		subwayLine: station.subwayLines[0],
		lineCount: station.subwayLines.length,
	});

/** `badgeOffset` is the distance from the middle of the station's row, in badges. */
const createBadgeFeatures = (station) =>
	station.subwayLines.map((subwayLine, index) =>
		createPointFeature(station, {
			subwayLine,
			badgeOffset: index - (station.subwayLines.length - 1) / 2,
		}),
	);

/** Returns the features that follow from the station list, by layer name. */
export const createSubwayFeatures = () => ({
	subwayLines: subwayRoutes.map(createRouteFeature),
	stations: stations.map(createStationFeature),
	stationBadges: stations.flatMap(createBadgeFeatures),
});

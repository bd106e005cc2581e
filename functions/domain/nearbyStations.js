import { sortBy } from "es-toolkit";
import { getDistanceMeters } from "./distance.js";

const DEFAULT_STATION_ID = "euljiro-3-ga";
const MAX_NEARBY_DISTANCE_METERS = 10_000;

/** Returns stations with `distanceMeters`, nearest first; none when `position` is far from Seoul. */
export const listNearbyStations = (stations, position) =>
	sortBy(
		stations.map((station) => ({
			...station,
			distanceMeters: getDistanceMeters(position, station),
		})),
		["distanceMeters"],
	).filter(
		({ distanceMeters }) => distanceMeters <= MAX_NEARBY_DISTANCE_METERS,
	);

/** Returns the station to browse until the guest chooses one. `position` may be null. */
export const findInitialStation = (stations, { position, lastStationId }) => {
	const findStation = (stationId) =>
		stations.find(({ id }) => id === stationId);
	const [nearestStation] = position
		? listNearbyStations(stations, position)
		: [];
	return (
		findStation(nearestStation?.id) ??
		findStation(lastStationId) ??
		findStation(DEFAULT_STATION_ID) ??
		stations[0]
	);
};

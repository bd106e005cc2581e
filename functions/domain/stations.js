import { minBy } from "es-toolkit";
import { getDistanceMeters } from "./distance.js";

/** Returns the station nearest to a `{ lat, lng }` position, or undefined when `stations` is empty. */
export const findNearestStation = (stations, position) =>
	minBy(stations, (station) => getDistanceMeters(position, station));

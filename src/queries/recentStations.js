import { uniq } from "es-toolkit";
import { ACCOUNT_STORAGE_PREFIX } from "../config/queryClient";
import { useStoredValue, writeStoredValue } from "./storedValue";

const STORAGE_KEY = `${ACCOUNT_STORAGE_PREFIX}recentStationIds`;
const MAX_RECENT_STATION_COUNT = 5;

/** `recentStationIds` is newest first: undefined while it is read, and null when empty. */
export const useRecentStations = () => {
	const recentStationIds = useStoredValue(STORAGE_KEY);
	const addRecentStation = (stationId) =>
		writeStoredValue(
			STORAGE_KEY,
			uniq([stationId, ...(recentStationIds ?? [])]).slice(
				0,
				MAX_RECENT_STATION_COUNT,
			),
		);
	return { recentStationIds, addRecentStation };
};

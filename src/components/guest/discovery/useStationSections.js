import { listNearbyStations } from "@hanjari/functions/domain/nearbyStations";
import { searchStations } from "@hanjari/functions/domain/stationSearch";
import { compact, sortBy } from "es-toolkit";
import { useBarFilter } from "../../../context/guest/BarFilterContext";
import { useRecentStations } from "../../../queries/recentStations";
import { formatStationName } from "../../../utils/formatters";

const NEARBY_STATION_COUNT = 3;

/** Returns the picker's non-empty SectionList sections for the typed `text`. */
export const useStationSections = (stations, text) => {
	const { position } = useBarFilter();
	const { recentStationIds } = useRecentStations();
	const findStation = (stationId) =>
		stations.find(({ id }) => id === stationId);

	const sections = text
		? [{ key: "matches", data: searchStations(text, stations) }]
		: [
				{
					key: "recent",
					data: compact((recentStationIds ?? []).map(findStation)),
				},
				{
					key: "nearby",
					data: position
						? listNearbyStations(stations, position).slice(
								0,
								NEARBY_STATION_COUNT,
							)
						: [],
				},
				{ key: "all", data: sortBy(stations, [formatStationName]) },
			];
	return sections.filter(({ data }) => data.length > 0);
};

import {
	DEFAULT_RADIUS_METERS,
	filterBars,
} from "@hanjari/functions/domain/barList";
import { findInitialStation } from "@hanjari/functions/domain/nearbyStations";
import { xor } from "es-toolkit";
import {
	createContext,
	useCallback,
	useContext,
	useMemo,
	useState,
} from "react";
import { useCatalog } from "../../queries/catalog";
import { useRecentStations } from "../../queries/recentStations";
import { useStations } from "../../queries/stations";
import { LocationStatus } from "../../utils/locationStatus";
import { useServices } from "../ServicesContext";

const BarFilterContext = createContext(null);

const usePosition = () => {
	const { location } = useServices();
	const [result, setResult] = useState({ status: null });

	/** Asks for permission if needed, and resolves to `{ status, position }`. */
	const requestPosition = useCallback(async () => {
		const nextResult = await location.getPosition({
			isPrecise: false,
			shouldPrompt: true,
		});
		// Without its last position, the list would jump to another station.
		setResult(({ position }) =>
			nextResult.status === LocationStatus.TIMED_OUT
				? { ...nextResult, position }
				: nextResult,
		);
		return nextResult;
	}, [location]);

	return {
		position: result.position ?? null,
		locationStatus: result.status,
		requestPosition,
	};
};

const useCurrentStation = (chosenStationId, position) => {
	const { data: stations } = useStations();
	const { recentStationIds } = useRecentStations();

	return useMemo(() => {
		if (!stations || recentStationIds === undefined) return undefined;
		return (
			stations.find(({ id }) => id === chosenStationId) ??
			findInitialStation(stations, {
				position,
				lastStationId: recentStationIds?.[0],
			}) ??
			null
		);
	}, [stations, chosenStationId, position, recentStationIds]);
};

export const BarFilterProvider = ({ children }) => {
	const [chosenStationId, setStationId] = useState(null);
	const [foodTypes, setFoodTypes] = useState([]);
	const [mood, setMood] = useState(null);
	const [radiusMeters, setRadiusMeters] = useState(DEFAULT_RADIUS_METERS);
	const { position, locationStatus, requestPosition } = usePosition();
	const station = useCurrentStation(chosenStationId, position);

	const barFilter = useMemo(
		() => ({
			station,
			setStationId,
			position,
			locationStatus,
			requestPosition,
			foodTypes,
			toggleFoodType: (foodType) =>
				setFoodTypes((selectedTypes) => xor(selectedTypes, [foodType])),
			mood,
			setMood,
			radiusMeters,
			setRadiusMeters,
			clearFilters: () => {
				setFoodTypes([]);
				setMood(null);
			},
		}),
		[
			station,
			position,
			locationStatus,
			requestPosition,
			foodTypes,
			mood,
			radiusMeters,
		],
	);

	return <BarFilterContext value={barFilter}>{children}</BarFilterContext>;
};

/**
 * The filter that Home and the map share. `station` is undefined until the
 * stations have loaded, and null if none has been imported.
 */
export const useBarFilter = () => useContext(BarFilterContext);

/** The data is the unsorted summaries that pass the filter, with `distanceMeters` from the station. */
export const useFilteredBars = () => {
	const { station, radiusMeters, foodTypes, mood } = useBarFilter();
	const { error: stationsError } = useStations();
	const { data: bars, error, refetch } = useCatalog();

	const data = useMemo(() => {
		if (!bars || station === undefined) return undefined;
		if (station === null) return [];
		return filterBars(bars, { origin: station, radiusMeters, foodTypes, mood });
	}, [bars, station, radiusMeters, foodTypes, mood]);
	return { data, error: error ?? stationsError, refetch };
};

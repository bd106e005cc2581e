import QueryFallback from "../../components/common/QueryFallback";
import Screen from "../../components/common/Screen";
import NoBarsState from "../../components/guest/discovery/NoBarsState";
import MapContent from "../../components/guest/map/MapContent";
import MapHeader from "../../components/guest/map/MapHeader";
import MapSkeleton from "../../components/guest/map/MapSkeleton";
import {
	useBarFilter,
	useFilteredBars,
} from "../../context/guest/BarFilterContext";

const MapBody = ({ barsQuery }) => {
	const { station } = useBarFilter();
	if (!barsQuery.data)
		return <QueryFallback query={barsQuery} skeleton={<MapSkeleton />} />;
	if (!station) return <NoBarsState />;
	return <MapContent bars={barsQuery.data} />;
};

const MapScreen = () => {
	const barsQuery = useFilteredBars();
	return (
		<Screen
			header={<MapHeader barCount={barsQuery.data?.length} />}
			background="surface"
		>
			<MapBody barsQuery={barsQuery} />
		</Screen>
	);
};

export default MapScreen;

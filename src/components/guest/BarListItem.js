import { listNextFreeSlots } from "@hanjari/functions/domain/barList";
import { memo } from "react";
import { useIsOnline } from "../../queries/connection";
import { useSeatDays } from "../../queries/seatDays";
import { useStation } from "../../queries/stations";
import BarCard from "./BarCard";

const useFreeSlots = (bar, pageSeatDayIds, now) => {
	const { data: seatDays, error } = useSeatDays(pageSeatDayIds);
	const isOnline = useIsOnline();

	// Seats that cannot be checked are not offered.
	if (!isOnline || error) return undefined;
	if (pageSeatDayIds.length === 0) return [];
	return seatDays ? listNextFreeSlots(bar, seatDays, now) : null;
};

/** A card with its free times. The cards of a page share one query on `pageSeatDayIds`. */
const BarListItem = ({ bar, pageSeatDayIds, now, isCityWide }) => {
	const nearestStation = useStation(bar.nearestStationId);
	const freeSlots = useFreeSlots(bar, pageSeatDayIds, now);
	return (
		<BarCard
			bar={bar}
			station={isCityWide ? nearestStation : undefined}
			freeSlots={freeSlots}
		/>
	);
};

export default memo(BarListItem);

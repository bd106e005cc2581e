import {
	listNextFreeSlots,
	listPageSeatDayIds,
} from "@hanjari/functions/domain/barList";
import { memo, useMemo } from "react";
import { useIsOnline } from "../../../queries/connection";
import { useSeatDays } from "../../../queries/seatDays";
import { useStation } from "../../../queries/stations";
import BarCard from "./BarCard";

const useFreeSlots = (bar, now) => {
	const seatDayIds = useMemo(() => listPageSeatDayIds([bar], now), [bar, now]);
	const { data: seatDays, error } = useSeatDays(seatDayIds);
	const isOnline = useIsOnline();

	// Seats that cannot be checked are not offered.
	if (!isOnline || error) return undefined;
	return seatDays ? listNextFreeSlots(bar, seatDays, now) : null;
};

/** A card that loads its own free times. */
const BarListItem = ({ bar, now, isCityWide }) => {
	const nearestStation = useStation(bar.nearestStationId);
	const freeSlots = useFreeSlots(bar, now);
	return (
		<BarCard
			bar={bar}
			station={isCityWide ? nearestStation : undefined}
			freeSlots={freeSlots}
		/>
	);
};

export default memo(BarListItem);

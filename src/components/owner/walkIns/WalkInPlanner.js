import { listSeatDayIds } from "@hanjari/functions/domain/seats";
import { floorToSlot, listSlotsBetween } from "@hanjari/functions/domain/slots";
import { useOwnBar } from "../../../context/owner/OwnBarContext";
import { combineQueries } from "../../../queries/combineQueries";
import { useSeatBlocks } from "../../../queries/seatBlocks";
import { useSeatDays } from "../../../queries/seatDays";
import QueryFallback from "../../common/QueryFallback";
import ScrollContent from "../../common/ScrollContent";
import BlockSeatsFooter from "./BlockSeatsFooter";
import OccupancyCard from "./OccupancyCard";
import SeatBlockList from "./SeatBlockList";

/** The seat blocks and the occupancy of today's remaining hours, from `startAt` to `closesAt`. */
const WalkInPlanner = ({ startAt, closesAt, isOpen }) => {
	const slots = listSlotsBetween(floorToSlot(startAt), closesAt);
	const query = combineQueries({
		seatBlocks: useSeatBlocks(),
		seatDays: useSeatDays(listSeatDayIds(useOwnBar().id, slots)),
	});
	if (!query.data) return <QueryFallback query={query} />;

	return (
		<>
			<ScrollContent>
				<SeatBlockList seatBlocks={query.data.seatBlocks} />
				<OccupancyCard slots={slots} seatDays={query.data.seatDays} />
			</ScrollContent>
			<BlockSeatsFooter startAt={startAt} closesAt={closesAt} isOpen={isOpen} />
		</>
	);
};

export default WalkInPlanner;

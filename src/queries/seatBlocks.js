import { toInstant } from "@hanjari/functions/domain/seoulTime";
import { orderBy, where } from "firebase/firestore";
import { useBusinessDate } from "../context/owner/OwnBarContext";
import { useServices } from "../context/ServicesContext";
import { useNow } from "./clock";
import { useOwnBarRecords } from "./ownBar";
import { callFunction, useCallable, useIdempotentMutation } from "./writes";

/** The blocks that have not ended, by their end. */
export const useSeatBlocks = () => {
	const now = useNow();
	// Bounded by the date, not by `now`, which would reopen the listener every minute.
	const businessDate = useBusinessDate();
	return useOwnBarRecords({
		collectionName: "seatBlocks",
		keyParts: [businessDate],
		constraints: [
			where("endAt", ">", toInstant(businessDate, "00:00")),
			orderBy("endAt"),
		],
		select: (seatBlocks) => seatBlocks.filter(({ endAt }) => now < endAt),
	});
};

export const useBlockSeats = (options) => {
	const { functions } = useServices();
	return useIdempotentMutation(
		(seatBlock, seatBlockId) =>
			callFunction(functions, "blockSeats", { ...seatBlock, seatBlockId }),
		options,
	);
};

export const useUnblockSeats = () => useCallable("unblockSeats");

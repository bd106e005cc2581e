import { MINUTE_MS } from "@hanjari/functions/domain/seoulTime";
import { refetchCollection, useLiveDocuments } from "./liveQuery";

/** The data is the seat days that exist among `seatDayIds`. */
export const useSeatDays = (seatDayIds) =>
	// Seat counts go stale soon after their listener closes.
	useLiveDocuments("seatAvailability", seatDayIds, { gcTime: MINUTE_MS });

export const refetchSeatDays = () => refetchCollection("seatAvailability");

import { MINUTE_MS, toSeoulDate } from "@hanjari/functions/domain/seoulTime";
import { useQuery } from "@tanstack/react-query";
import { useServices } from "../context/ServicesContext.js";
import { callFunction } from "./writes.js";

export const useServerTime = () => {
	const { functions } = useServices();
	return useQuery({
		queryKey: ["serverTime"],
		queryFn: async () =>
			new Date((await callFunction(functions, "getServerTime")).nowMs),
		staleTime: MINUTE_MS,
		refetchInterval: MINUTE_MS,
		meta: { isSessionData: true },
	});
};

/** Returns the server's time, to the minute. No page renders before it is known. */
export const useNow = () => useServerTime().data;

export const useToday = () => toSeoulDate(useNow());

import { MINUTE_MS } from "@hanjari/functions/domain/seoulTime";
import { useQuery } from "@tanstack/react-query";
import { useMemo, useSyncExternalStore } from "react";
import { useServices } from "../context/ServicesContext";
import { callFunction } from "./writes";

export const SECOND_MS = 1000;

/** Returns how far the server's clock is ahead of the device's. */
export const useClockOffsetMs = () => {
	const { functions } = useServices();
	const { data: offsetMs = 0 } = useQuery({
		queryKey: ["clockOffset"],
		queryFn: async () => {
			const { nowMs } = await callFunction(functions, "getServerTime");
			return nowMs - Date.now();
		},
		staleTime: MINUTE_MS,
		refetchOnWindowFocus: "always",
		retry: 2,
		meta: { isPersisted: true },
	});
	return offsetMs;
};

const subscribeToTicks = (onTick) => {
	const timer = setInterval(onTick, SECOND_MS / 2);
	return () => clearInterval(timer);
};

/**
 * Returns the server's time, rounded down to `resolutionMs`, and renders the
 * caller again when that value changes.
 */
export const useNow = (resolutionMs = MINUTE_MS) => {
	const offsetMs = useClockOffsetMs();
	const nowMs = useSyncExternalStore(
		subscribeToTicks,
		() => Math.floor((Date.now() + offsetMs) / resolutionMs) * resolutionMs,
	);
	return useMemo(() => new Date(nowMs), [nowMs]);
};

/** Renders the caller again only at the moment that `deadline` passes. */
export const useHasPassed = (deadline) => {
	const offsetMs = useClockOffsetMs();
	return useSyncExternalStore(
		subscribeToTicks,
		() => Date.now() + offsetMs >= deadline,
	);
};

import { MINUTE_MS } from "@hanjari/functions/domain/seoulTime";
import { useQuery } from "@tanstack/react-query";
import { withTimeout } from "es-toolkit";
import { useMemo, useState, useSyncExternalStore } from "react";
import { useServices } from "../context/ServicesContext";
import { callFunction } from "./writes";

export const SECOND_MS = 1000;
const SERVER_TIME_TIMEOUT_MS = 15_000;

const useClockOffsetQuery = () => {
	const { functions } = useServices();
	return useQuery({
		queryKey: ["clockOffset"],
		queryFn: async () => {
			const { nowMs } = await withTimeout(
				() => callFunction(functions, "getServerTime"),
				SERVER_TIME_TIMEOUT_MS,
			);
			return nowMs - Date.now();
		},
		staleTime: MINUTE_MS,
		refetchOnWindowFocus: "always",
		retry: 2,
		meta: { isPersisted: true },
	});
};

/** Returns how far the server's clock is ahead of the device's. */
const useClockOffsetMs = () => useClockOffsetQuery().data ?? 0;

/** True while a phone with no stored offset makes its first attempt to get one. */
export const useIsClockLoading = () => {
	const { isLoading, failureCount } = useClockOffsetQuery();
	// Latched, since a later attempt must not replace the screen that the user is on.
	const [isFirstAttempt, setIsFirstAttempt] = useState(true);
	if (isFirstAttempt && (!isLoading || failureCount > 0))
		setIsFirstAttempt(false);
	return isFirstAttempt;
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

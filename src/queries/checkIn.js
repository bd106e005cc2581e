import { useMutation, useQuery } from "@tanstack/react-query";
import { queryClient } from "../config/queryClient";
import { useServices } from "../context/ServicesContext";
import { findLocationFailure } from "../utils/checkInFailure";
import { waitForReservationStatus } from "./reservations";
import { callFunction } from "./writes";

const LOCATION_QUERY_KEY = ["checkInLocation"];
const LOCATION_REFRESH_MS = 20_000;

/** Returns the latest result of `location.getPosition`, read without a prompt. */
export const useCheckInLocation = ({ enabled }) => {
	const { location } = useServices();
	return useQuery({
		queryKey: LOCATION_QUERY_KEY,
		queryFn: () =>
			location.getPosition({ isPrecise: true, shouldPrompt: false }),
		enabled,
		refetchInterval: LOCATION_REFRESH_MS,
		networkMode: "always",
		gcTime: 0,
	}).data;
};

/** Takes a fresh position, which useCheckInLocation then returns, and sends it if it passes. */
export const useCheckIn = (reservationId, bar) => {
	const { functions, location } = useServices();
	return useMutation({
		mutationFn: async () => {
			const result = await location.getPosition({
				isPrecise: true,
				shouldPrompt: true,
			});
			await queryClient.cancelQueries({ queryKey: LOCATION_QUERY_KEY });
			queryClient.setQueryData(LOCATION_QUERY_KEY, result);
			if (!result.position || findLocationFailure(bar, result)) return;

			const { status } = await callFunction(functions, "checkInReservation", {
				reservationId,
				position: result.position,
			});
			await waitForReservationStatus(reservationId, status);
		},
	});
};

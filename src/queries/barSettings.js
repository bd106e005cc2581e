import { useCallable } from "./writes";

export const useSetAcceptingRequests = () =>
	useCallable("setAcceptingRequests");

export const useSetClosedDate = () => useCallable("setClosedDate");

export const useSetMenuItemAvailability = () =>
	useCallable("setMenuItemAvailability");

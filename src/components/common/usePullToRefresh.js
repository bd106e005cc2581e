import { useState } from "react";
import { useIsOnline } from "../../queries/connection";

/** Returns a list's `refreshing` and `onRefresh` props. */
export const usePullToRefresh = (refetch) => {
	const [isRefreshing, setIsRefreshing] = useState(false);
	const isOnline = useIsOnline();

	const onRefresh = async () => {
		setIsRefreshing(true);
		await refetch();
		setIsRefreshing(false);
	};
	// Offline, a refetch waits for the network, and the spinner would never stop.
	return { refreshing: isRefreshing && isOnline, onRefresh };
};

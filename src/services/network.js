import { noop } from "es-toolkit";
import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";
import { AppState } from "react-native";

// An unknown state has undefined fields, and must not disable the app.
const isOnline = ({ isConnected, isInternetReachable }) =>
	isConnected !== false && isInternetReachable !== false;

export const createNetwork = () => ({
	/** Calls `listener(isOnline)` with the current state and each change. Returns the unsubscribe function. */
	subscribe: (listener) => {
		// A read that resolves after a newer event is out of date.
		let revision = 0;

		const readState = () => {
			const readRevision = ++revision;
			getNetworkStateAsync().then((state) => {
				if (readRevision === revision) listener(isOnline(state));
			}, noop);
		};

		const networkSubscription = addNetworkStateListener((state) => {
			revision += 1;
			listener(isOnline(state));
		});
		// A suspended app misses events.
		const appStateSubscription = AppState.addEventListener(
			"change",
			(appState) => {
				if (appState === "active") readState();
			},
		);
		readState();

		return () => {
			revision += 1;
			networkSubscription.remove();
			appStateSubscription.remove();
		};
	},
});

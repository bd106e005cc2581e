import { focusManager, onlineManager } from "@tanstack/react-query";
import { disableNetwork, enableNetwork } from "firebase/firestore";
import { useEffect, useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { useServices } from "../context/ServicesContext";

export const useIsOnline = () =>
	useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());

export const useIsInForeground = () =>
	useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());

/** Tells react-query and Firestore when the app is online and in the foreground. */
export const useConnectionSync = () => {
	const { firestore, network } = useServices();
	const isOnline = useIsOnline();
	const isInForeground = useIsInForeground();
	const shouldConnect = isOnline && isInForeground;

	useEffect(
		() =>
			network.subscribe((isConnected) => onlineManager.setOnline(isConnected)),
		[network],
	);

	useEffect(() => {
		const subscription = AppState.addEventListener("change", (state) =>
			focusManager.setFocused(state !== "background"),
		);
		return () => subscription.remove();
	}, []);

	// Left to itself, Firestore backs off for up to a minute before it reconnects.
	useEffect(() => {
		if (shouldConnect) return;
		disableNetwork(firestore);
		return () => {
			enableNetwork(firestore);
		};
	}, [firestore, shouldConnect]);
};

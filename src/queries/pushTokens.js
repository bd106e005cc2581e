import { useMutation, useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { queryClient } from "../config/queryClient";
import { useServices } from "../context/ServicesContext";
import { useIsInForeground, useIsOnline } from "./connection";
import { callFunction, useCallable } from "./writes";

const DEVICE_QUERY_KEY = ["pushDevice"];

// Screens follow Firestore, not push, so a push failure shows no message.
const SILENT_OPTIONS = { meta: { handlesOwnErrors: true } };

const setPushDevice = (device) => {
	queryClient.setQueryData(DEVICE_QUERY_KEY, device);
};

/**
 * Returns `{ platform, token }`, null without permission, or undefined while
 * unknown. It never prompts, and is read again on a return from Settings.
 */
export const usePushDevice = () => {
	const { pushService } = useServices();
	return useQuery({
		queryKey: DEVICE_QUERY_KEY,
		queryFn: () => pushService.register({ shouldPrompt: false }),
	}).data;
};

/** The mutation's data is null if the user refuses. */
export const useRequestPushPermission = () => {
	const { pushService } = useServices();
	return useMutation({
		mutationFn: () => pushService.register({ shouldPrompt: true }),
		onSuccess: setPushDevice,
		...SILENT_OPTIONS,
	});
};

/** Keeps this phone's current token registered to the signed-in account. */
export const usePushTokenSync = ({ shouldPrompt }) => {
	const { pushService } = useServices();
	const device = usePushDevice();
	const isOnline = useIsOnline();
	const isInForeground = useIsInForeground();
	const { mutate: requestPermission } = useRequestPushPermission();
	const { mutate: registerToken } = useCallable(
		"registerPushToken",
		SILENT_OPTIONS,
	);

	useEffect(() => pushService.onTokenChange(setPushDevice), [pushService]);

	useEffect(() => {
		if (shouldPrompt) requestPermission();
	}, [shouldPrompt, requestPermission]);

	// Repeated on each return from the background, which also retries a failed call.
	useEffect(() => {
		if (device && isOnline && isInForeground) registerToken(device);
	}, [device, isOnline, isInForeground, registerToken]);
};

/** Returns an async function that deletes this phone's token on the server. */
export const useUnregisterPushToken = () => {
	const { functions } = useServices();
	return async () => {
		const token = queryClient.getQueryData(DEVICE_QUERY_KEY)?.token;
		if (token) await callFunction(functions, "unregisterPushToken", { token });
	};
};

/**
 * Invalidates this phone's token, retrying until the caller unmounts. After an
 * offline sign-out, the server still sends the account's pushes to it.
 */
export const usePushTokenInvalidation = () => {
	const { pushService } = useServices();
	useQuery({
		queryKey: ["pushTokenInvalidation"],
		queryFn: async () => {
			await pushService.unregister();
			return null;
		},
		// iOS needs no network for this, so the first attempt does not wait for one.
		networkMode: "offlineFirst",
		retry: true,
		staleTime: Infinity,
		gcTime: 0,
	});
};

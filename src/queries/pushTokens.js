import { useMutation, useQuery } from "@tanstack/react-query";
import { withTimeout } from "es-toolkit";
import { useEffect } from "react";
import { queryClient } from "../config/queryClient";
import { useServices } from "../context/ServicesContext";
import { useIsOnline } from "./connection";
import { callFunction, useCallable } from "./writes";

const DEVICE_QUERY_KEY = ["pushDevice"];
const UNREGISTER_TIMEOUT_MS = 5000;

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
	const { mutate: requestPermission } = useRequestPushPermission();
	const { mutate: registerToken } = useCallable(
		"registerPushToken",
		SILENT_OPTIONS,
	);

	useEffect(() => pushService.onTokenChange(setPushDevice), [pushService]);

	useEffect(() => {
		if (shouldPrompt) requestPermission();
	}, [shouldPrompt, requestPermission]);

	useEffect(() => {
		if (device && isOnline) registerToken(device);
	}, [device, isOnline, registerToken]);
};

/** Returns an async function that never rejects. */
export const useUnregisterPushToken = () => {
	const { functions } = useServices();
	return async () => {
		const device = queryClient.getQueryData(DEVICE_QUERY_KEY);
		if (!device) return;
		try {
			await withTimeout(
				() =>
					callFunction(functions, "unregisterPushToken", {
						token: device.token,
					}),
				UNREGISTER_TIMEOUT_MS,
			);
		} catch {
			// Sign-out must work without the server. The next sign-in reassigns the token.
		}
	};
};

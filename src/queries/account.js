import { Provider } from "@hanjari/functions/domain/enums";
import { useMutation } from "@tanstack/react-query";
import { withTimeout } from "es-toolkit";
import { useAccount } from "../context/AccountContext";
import { useServices } from "../context/ServicesContext";
import { useUnregisterPushToken } from "./pushTokens";
import { useEndSession } from "./session";
import { assertOnline, callFunction, useCallable } from "./writes";

const CLEANUP_TIMEOUT_MS = 5000;

// A step that fails or stalls must not keep the user signed in.
const runCleanupSteps = (steps) =>
	Promise.allSettled(
		steps.map((step) => withTimeout(step, CLEANUP_TIMEOUT_MS)),
	);

export const useSetDisplayName = () => useCallable("setDisplayName");

export const useSignOut = () => {
	const { signInProviders } = useServices();
	const { user } = useAccount();
	const unregisterPushToken = useUnregisterPushToken();
	const endSession = useEndSession();

	return useMutation({
		mutationFn: async () => {
			await runCleanupSteps([
				unregisterPushToken,
				signInProviders[user.provider].signOut,
			]);
			await endSession();
		},
	});
};

// Apple revokes its grant only with a fresh code, but a withdrawal must complete without one.
const requestAppleAuthorization = async (appleProvider) => {
	const credentials = await appleProvider
		.requestCredentials()
		.catch(() => null);
	return credentials?.authorization ?? null;
};

export const useWithdrawAccount = (options) => {
	const { functions, signInProviders } = useServices();
	const { user } = useAccount();
	const endSession = useEndSession();

	return useMutation({
		mutationFn: async () => {
			assertOnline();
			const provider = signInProviders[user.provider];
			const appleAuthorization =
				user.provider === Provider.APPLE
					? await requestAppleAuthorization(provider)
					: null;
			await callFunction(functions, "withdrawAccount", { appleAuthorization });
			await runCleanupSteps([provider.revokeAccess]);
			await endSession();
		},
		...options,
	});
};

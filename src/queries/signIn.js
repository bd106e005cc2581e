import { Provider } from "@hanjari/functions/domain/enums";
import { useMutation } from "@tanstack/react-query";
import {
	GoogleAuthProvider,
	OAuthProvider,
	signInWithCredential,
	signInWithCustomToken,
} from "firebase/auth";
import { ACCOUNT_STORAGE_PREFIX } from "../config/queryClient";
import { useServices } from "../context/ServicesContext";
import { useStoredValue, writeStoredValue } from "./storedValue";
import { assertOnline, callFunction, useCallable } from "./writes";

// Apple gives the name on the first authorization only, so it is stored at once.
const PROVIDER_NAME_KEY = `${ACCOUNT_STORAGE_PREFIX}providerDisplayName`;

export const useProviderDisplayName = () => useStoredValue(PROVIDER_NAME_KEY);

const storeDisplayName = async (displayName) => {
	if (displayName) await writeStoredValue(PROVIDER_NAME_KEY, displayName);
};

const SIGN_IN_BY_PROVIDER = {
	[Provider.KAKAO]: async ({ auth, functions }, { accessToken }) => {
		const { customToken, nickname } = await callFunction(
			functions,
			"exchangeKakaoToken",
			{ accessToken },
		);
		await storeDisplayName(nickname);
		await signInWithCustomToken(auth, customToken);
	},
	[Provider.GOOGLE]: ({ auth }, { idToken }) =>
		signInWithCredential(auth, GoogleAuthProvider.credential(idToken)),
	[Provider.APPLE]: ({ auth }, { idToken, rawNonce }) =>
		signInWithCredential(
			auth,
			new OAuthProvider("apple.com").credential({ idToken, rawNonce }),
		),
};

export const useSignIn = () => {
	const services = useServices();
	return useMutation({
		mutationFn: async (provider) => {
			assertOnline();
			const credentials =
				await services.signInProviders[provider].requestCredentials();
			const isCancelled = credentials === null;
			if (isCancelled) return;

			await storeDisplayName(credentials.displayName);
			await SIGN_IN_BY_PROVIDER[provider](services, credentials);
		},
		meta: { handlesOwnErrors: true },
	});
};

export const useRegisterAccount = () =>
	useCallable("registerAccount", { meta: { handlesOwnErrors: true } });

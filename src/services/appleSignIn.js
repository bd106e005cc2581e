import { Provider } from "@hanjari/functions/domain/enums";
import { asyncNoop, compact } from "es-toolkit";
import {
	AppleAuthenticationScope,
	signInAsync,
} from "expo-apple-authentication";
import {
	CryptoDigestAlgorithm,
	digestStringAsync,
	randomUUID,
} from "expo-crypto";
import { Platform } from "react-native";
import { authorizeInBrowser } from "./appleBrowserAuthorization";
import { toSignInError } from "./signInErrors";

const REFUSAL_CODES = ["ERR_REQUEST_FAILED", "ERR_INVALID_RESPONSE"];
const HANGUL_NAME = /^[가-힣]+$/;

const authorizeNatively = async (nonce) => {
	try {
		return await signInAsync({
			requestedScopes: [AppleAuthenticationScope.FULL_NAME],
			nonce,
		});
	} catch (error) {
		if (error.code === "ERR_REQUEST_CANCELED") return null;
		throw toSignInError(Provider.APPLE, error, REFUSAL_CODES);
	}
};

const formatDisplayName = ({ givenName, familyName }) => {
	const koreanName = compact([familyName, givenName]).join("");
	if (HANGUL_NAME.test(koreanName)) return koreanName;
	return compact([givenName, familyName]).join(" ") || null;
};

export const createAppleSignIn = ({ servicesId, functionsUrl }) => ({
	requestCredentials: async () => {
		// Apple signs the digest and Firebase demands the original, so a copied token is useless.
		const rawNonce = randomUUID();
		const nonce = await digestStringAsync(
			CryptoDigestAlgorithm.SHA256,
			rawNonce,
		);
		const result =
			Platform.OS === "ios"
				? await authorizeNatively(nonce)
				: await authorizeInBrowser({ servicesId, functionsUrl, nonce });
		if (!result) return null;

		return {
			idToken: result.identityToken,
			rawNonce,
			displayName: formatDisplayName(result.fullName ?? {}),
			authorization: { code: result.authorizationCode, platform: Platform.OS },
		};
	},
	// Apple keeps no session in the app, and withdrawAccount revokes on the server.
	signOut: asyncNoop,
	revokeAccess: asyncNoop,
});

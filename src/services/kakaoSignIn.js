import { Provider } from "@hanjari/functions/domain/enums";
import { initializeKakaoSDK } from "@react-native-kakao/core";
import {
	isKakaoTalkLoginAvailable,
	login,
	logout,
} from "@react-native-kakao/user";
import { noop } from "es-toolkit";
import { toSignInError } from "./signInErrors";

const CANCELLATION_CODES = ["Cancelled", "AccessDenied"];
const REFUSAL_CODES = [
	"InvalidClient",
	"InvalidGrant",
	"Misconfigured",
	"Unauthorized",
];

const isCancellation = (error) => CANCELLATION_CODES.includes(error.code);

const requestToken = async () => {
	try {
		return await login();
	} catch (error) {
		if (isCancellation(error) || !(await isKakaoTalkLoginAvailable()))
			throw error;
		// KakaoTalk is installed but cannot sign in, for example without an account.
		return login({ useKakaoAccountLogin: true });
	}
};

// The SDK deletes its stored token even when the request fails.
const deleteStoredToken = () => logout().catch(noop);

export const createKakaoSignIn = ({ nativeAppKey }) => {
	initializeKakaoSDK(nativeAppKey);

	return {
		requestCredentials: async () => {
			try {
				const { accessToken } = await requestToken();
				return { accessToken, displayName: null };
			} catch (error) {
				if (isCancellation(error)) return null;
				throw toSignInError(Provider.KAKAO, error, REFUSAL_CODES);
			}
		},
		signOut: deleteStoredToken,
		// withdrawAccount unlinks the Kakao account on the server.
		revokeAccess: deleteStoredToken,
	};
};

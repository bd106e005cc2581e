import { Provider } from "@hanjari/functions/domain/enums";
import { DomainError, ErrorCode } from "@hanjari/functions/domain/errors";
import { GoogleSignin } from "@react-native-google-signin/google-signin";
import { toSignInError } from "./signInErrors";

// Android's DEVELOPER_ERROR: Google does not know this package and signing key.
const REFUSAL_CODES = ["10"];

const chooseAccount = async () => {
	try {
		await GoogleSignin.hasPlayServices();
		// Otherwise Android reuses the last account and shows no chooser.
		await GoogleSignin.signOut();
		return await GoogleSignin.signIn();
	} catch (error) {
		throw toSignInError(Provider.GOOGLE, error, REFUSAL_CODES);
	}
};

export const createGoogleSignIn = ({ webClientId, iosClientId }) => {
	GoogleSignin.configure({ webClientId, iosClientId });

	return {
		requestCredentials: async () => {
			const { type, data } = await chooseAccount();
			if (type === "cancelled") return null;
			if (!data.idToken) {
				throw new DomainError(
					ErrorCode.SIGN_IN_REFUSED,
					`Google issued no idToken for webClientId=${webClientId}`,
				);
			}
			return { idToken: data.idToken, displayName: data.user.name };
		},
		signOut: () => GoogleSignin.signOut(),
		revokeAccess: () => GoogleSignin.revokeAccess(),
	};
};

import { Provider } from "../../functions/domain/enums.js";
import { createKakaoTestToken } from "./fakeProviderClients.js";

// The Auth emulator takes a JSON string as a Google or Apple ID token.
const createTestCredentials = (
	provider,
	{ providerSubject, displayName = null },
) => {
	if (provider === Provider.KAKAO)
		return { accessToken: createKakaoTestToken(providerSubject), displayName };

	const credentials = {
		idToken: JSON.stringify({ sub: providerSubject }),
		displayName,
	};
	if (provider === Provider.GOOGLE) return credentials;
	return {
		...credentials,
		rawNonce: "test-nonce",
		authorization: { code: `test-code-${providerSubject}`, platform: "ios" },
	};
};

/**
 * `chooseAccount(provider)` resolves to `{ providerSubject, displayName }`, or to
 * null when the user cancels.
 */
export const createFakeSignInProviders = (chooseAccount) =>
	Object.fromEntries(
		Object.values(Provider).map((provider) => [
			provider,
			{
				requestCredentials: async () => {
					const account = await chooseAccount(provider);
					return account && createTestCredentials(provider, account);
				},
				// A test account has no session or grant on the phone to end.
				signOut: async () => {},
				revokeAccess: async () => {},
			},
		]),
	);

import { randomUUID } from "node:crypto";
import { createKakaoTestToken } from "../../../dev/fakes/fakeProviderClients.js";

export const PROVIDER_SUBJECT = "9007199254740993";
export const REGISTRATION_PAYLOAD = {
	displayName: "이서준",
	birthDate: "19990412",
	language: "ko",
	hasConsented: true,
};

/** Resolves to the caller that a first sign-in with `provider` produces. */
export const signInWith = async (server, provider) => {
	if (provider === "kakao") {
		const { customToken } = await server.callAs(null, "exchangeKakaoToken", {
			accessToken: createKakaoTestToken(PROVIDER_SUBJECT),
		});
		const { uid, claims } = JSON.parse(
			Buffer.from(customToken.split(".")[1], "base64url"),
		);
		await server.adminAuth.importUsers([{ uid }]);
		return {
			id: uid,
			token: { ...claims, firebase: { sign_in_provider: "custom" } },
		};
	}

	const { uid } = await server.adminAuth.createUser({ uid: randomUUID() });
	const providerId = `${provider}.com`;
	return {
		id: uid,
		token: {
			firebase: {
				sign_in_provider: providerId,
				identities: { [providerId]: [PROVIDER_SUBJECT] },
			},
		},
	};
};

/** Resolves to the user document of `caller` after the age gate. */
export const registerAccount = async (server, caller, fields) => {
	await server.callAs(caller, "registerAccount", {
		...REGISTRATION_PAYLOAD,
		...fields,
	});
	return server.getRecord(`users/${caller.id}`);
};

export const signUpWith = async (server, provider, fields) =>
	registerAccount(server, await signInWith(server, provider), fields);

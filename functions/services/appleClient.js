import jwt from "jsonwebtoken";
import { APP_ID } from "../domain/appIdentity.js";

/** `getSettings` returns `{ teamId, keyId, privateKey, servicesId, callbackUrl }`. */
export const createAppleClient = ({
	origin,
	getSettings,
	timeoutMs = 10_000,
}) => {
	const createClientCredentials = (platform) => {
		const { teamId, keyId, privateKey, servicesId } = getSettings();
		// A code is valid only for the client that requested it. Android signs in through a browser.
		const clientId = platform === "ios" ? APP_ID : servicesId;
		return {
			client_id: clientId,
			client_secret: jwt.sign({}, privateKey, {
				algorithm: "ES256",
				keyid: keyId,
				issuer: teamId,
				subject: clientId,
				audience: origin,
				expiresIn: "5m",
			}),
		};
	};

	const postForm = async (path, form) => {
		const response = await fetch(origin + path, {
			method: "POST",
			body: new URLSearchParams(form),
			signal: AbortSignal.timeout(timeoutMs),
		});
		const text = await response.text();
		if (!response.ok)
			throw new Error(
				`Apple returned status=${response.status} for path=${path}: ${text}`,
			);
		return text;
	};

	return {
		revokeAuthorization: async ({ code, platform }) => {
			const credentials = createClientCredentials(platform);
			const tokenText = await postForm("/auth/token", {
				...credentials,
				code,
				grant_type: "authorization_code",
				// Apple requires the address that the browser's request named.
				...(platform === "android" && {
					redirect_uri: getSettings().callbackUrl,
				}),
			});
			await postForm("/auth/revoke", {
				...credentials,
				token: JSON.parse(tokenText).refresh_token,
				token_type_hint: "refresh_token",
			});
		},
	};
};

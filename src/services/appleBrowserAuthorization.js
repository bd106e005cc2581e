import {
	APP_SCHEME,
	APPLE_SIGN_IN_HOST,
	getAppleCallbackUrl,
} from "@hanjari/functions/domain/appIdentity";
import { Provider } from "@hanjari/functions/domain/enums";
import { DomainError, ErrorCode } from "@hanjari/functions/domain/errors";
import { randomUUID } from "expo-crypto";
import { openAuthSessionAsync } from "expo-web-browser";
import { toSignInError } from "./signInErrors";

const AUTHORIZATION_URL = "https://appleid.apple.com/auth/authorize";
const RETURN_URL = `${APP_SCHEME}://${APPLE_SIGN_IN_HOST}`;
const CANCELLATION_ERROR = "user_cancelled_authorize";

/** Resolves to Apple's response fields, or to null when the user closes the browser. */
const openAuthorizationPage = async (parameters) => {
	// Apple requires a space as %20, which URLSearchParams writes as "+".
	const query = new URLSearchParams(parameters)
		.toString()
		.replace(/\+/g, "%20");
	try {
		const { type, url } = await openAuthSessionAsync(
			`${AUTHORIZATION_URL}?${query}`,
			RETURN_URL,
		);
		return type === "success"
			? Object.fromEntries(new URL(url).searchParams)
			: null;
	} catch (error) {
		throw toSignInError(Provider.APPLE, error, []);
	}
};

/** Android's counterpart of signInAsync: resolves to the same fields, or to null when cancelled. */
export const authorizeInBrowser = async ({
	servicesId,
	functionsUrl,
	nonce,
}) => {
	const state = randomUUID();
	const response = await openAuthorizationPage({
		client_id: servicesId,
		redirect_uri: getAppleCallbackUrl(functionsUrl),
		response_type: "code id_token",
		response_mode: "form_post",
		scope: "name",
		state,
		nonce,
	});
	if (!response || response.error === CANCELLATION_ERROR) return null;

	const hasSameState = response.state === state;
	if (!hasSameState || !response.id_token) {
		throw new DomainError(
			ErrorCode.SIGN_IN_REFUSED,
			`Apple's response is unusable: error=${response.error}, hasSameState=${hasSameState}`,
		);
	}
	const { name } = JSON.parse(response.user ?? "{}");
	return {
		identityToken: response.id_token,
		authorizationCode: response.code,
		fullName: { givenName: name?.firstName, familyName: name?.lastName },
	};
};

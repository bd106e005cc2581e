import { randomUUID } from "node:crypto";
import { object, string } from "yup";
import { allowAnyone } from "./access.js";
import { defineCallable, defineHttpEndpoint } from "./defineFunction.js";
import {
	APP_ID,
	APP_SCHEME,
	APPLE_SIGN_IN_HOST,
} from "./domain/appIdentity.js";
import { Provider } from "./domain/enums.js";
import { getKakaoLinkRef } from "./repositories/identities.js";

const APPLE_RESPONSE_FIELDS = ["state", "code", "id_token", "user", "error"];

export const exchangeKakaoToken = defineCallable({
	authorize: allowAnyone,
	schema: object({
		accessToken: string()
			.required()
			.matches(/^[\w.~+/=-]{1,1024}$/),
	}),
	handler: async (context) => {
		const { firestore, adminAuth, kakaoClient, payload } = context;
		const { kakaoUserId, nickname } = await kakaoClient.verifyAccessToken(
			payload.accessToken,
		);
		const linkRef = getKakaoLinkRef(context, {
			provider: Provider.KAKAO,
			providerSubject: kakaoUserId,
		});

		const userId = await firestore.runTransaction(async (transaction) => {
			const linkedUserId =
				(await transaction.get(linkRef)).get("userId") ?? randomUUID();
			transaction.set(linkRef, { userId: linkedUserId });
			return linkedUserId;
		});
		return {
			customToken: await adminAuth.createCustomToken(userId, { kakaoUserId }),
			nickname,
		};
	},
});

/**
 * Apple posts the result of a browser sign-in only to an HTTPS address. This one
 * passes it to the Android app, which checks `state`; Firebase checks the token.
 */
export const forwardAppleSignIn = defineHttpEndpoint({
	handler: ({ request: { method, body }, response }) => {
		if (method !== "POST") return response.set("Allow", "POST").sendStatus(405);

		const query = new URLSearchParams(
			APPLE_RESPONSE_FIELDS.filter(
				(name) => typeof body?.[name] === "string",
			).map((name) => [name, body[name]]),
		);
		if (!query.has("state")) return response.sendStatus(400);

		// An intent URL names the package, so another app that claims the scheme gets nothing.
		return response
			.set("Cache-Control", "no-store")
			.redirect(
				303,
				`intent://${APPLE_SIGN_IN_HOST}?${query}#Intent;scheme=${APP_SCHEME};package=${APP_ID};end`,
			);
	},
});

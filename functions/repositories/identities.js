import { createHmac } from "node:crypto";
import { Provider } from "../domain/enums.js";
import { DomainError, ErrorCode } from "../domain/errors.js";

// An identity is `{ provider, providerSubject }`. Documents about one are named
// by its keyed hash, which cannot be traced back to the provider's account.

const hashIdentity = ({ getIdentityHashKey }, { provider, providerSubject }) =>
	createHmac("sha256", getIdentityHashKey())
		.update(`${provider}:${providerSubject}`)
		.digest("hex");

/** Maps a Kakao identity to its random user id. */
export const getKakaoLinkRef = (context, identity) =>
	context.firestore.doc(`kakaoLinks/${hashIdentity(context, identity)}`);

/** Holds a withdrawn account's no-show count and suspension. */
export const getPenaltyCarryOverRef = (context, identity) =>
	context.firestore.doc(`penaltyCarryOvers/${hashIdentity(context, identity)}`);

/**
 * An identity has one account. Otherwise an outdated token, or a sign-in that
 * its user deleted, would open a second account free of the first's suspension.
 */
export const assertRegistrableIdentity = async (context, identity, userId) => {
	const { provider, providerSubject } = identity;
	if (provider === Provider.KAKAO) {
		const link = await getKakaoLinkRef(context, identity).get();
		if (link.get("userId") !== userId) {
			throw new DomainError(
				ErrorCode.UNAUTHENTICATED,
				`uid=${userId} is no longer linked to its Kakao account`,
			);
		}
	}
	const accounts = await context.firestore
		.collection("users")
		.where("provider", "==", provider)
		.where("providerSubject", "==", providerSubject)
		.get();
	if (accounts.docs.some(({ id }) => id !== userId)) {
		throw new DomainError(
			ErrorCode.SIGN_IN_REFUSED,
			`the identity of uid=${userId} already has an account`,
		);
	}
};

export const isUserNotFoundError = (error) =>
	error.code === "auth/user-not-found";

export const deleteSignIn = async ({ adminAuth }, userId) => {
	try {
		await adminAuth.deleteUser(userId);
	} catch (error) {
		if (!isUserNotFoundError(error)) throw error;
	}
};

import { createHmac } from "node:crypto";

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

export const isUserNotFoundError = (error) =>
	error.code === "auth/user-not-found";

export const deleteSignIn = async ({ adminAuth }, userId) => {
	try {
		await adminAuth.deleteUser(userId);
	} catch (error) {
		if (!isUserNotFoundError(error)) throw error;
	}
};

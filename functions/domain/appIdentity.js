/** The iOS bundle identifier and the Android package name. */
export const APP_ID = "kr.hanjari.app";
export const APP_SCHEME = "hanjari";

/** The host of the link that ends Apple's browser sign-in on Android. */
export const APPLE_SIGN_IN_HOST = "apple-sign-in";

/** The ids of the Android notification channels. */
export const PushChannel = { AUDIBLE: "audible", SILENT: "silent" };

/** Returns the HTTPS address to which Apple posts the result of a browser sign-in. */
export const getAppleCallbackUrl = (functionsUrl) =>
	`${functionsUrl}/forwardAppleSignIn`;

/**
 * Returns the production settings, of which any may be undefined. Metro inlines
 * only variables that are spelled out. app.config.js loads this file in Node.
 */
export const readAppSettings = () => ({
	EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
	EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
	EXPO_PUBLIC_KAKAO_NATIVE_APP_KEY:
		process.env.EXPO_PUBLIC_KAKAO_NATIVE_APP_KEY,
	EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID:
		process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
	EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID:
		process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
	EXPO_PUBLIC_APPLE_SERVICES_ID: process.env.EXPO_PUBLIC_APPLE_SERVICES_ID,
});

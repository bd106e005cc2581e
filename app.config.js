import {
	APP_ID,
	APP_SCHEME,
	PushChannel,
} from "@hanjari/functions/domain/appIdentity";
import { requireSettings } from "@hanjari/functions/domain/settings";
import { compact, mapValues } from "es-toolkit";
import { withDangerousMod } from "expo/config-plugins.js";
import { readAppSettings } from "./src/config/settings.js";

const NAVY = "#0A0A3C";
const NOTIFICATION_COLOR = "#10107A";
const KAKAO_MAVEN_REPOSITORY =
	"https://devrepo.kakao.com/nexus/content/groups/public/";

const NATIVE_STRINGS = {
	en: {
		name: "Hanjari",
		locationReason:
			"Hanjari uses your location to find nearby bars and to confirm that you are at the bar when you check in.",
	},
	ko: {
		name: "한자리",
		locationReason:
			"가까운 바를 찾고, 체크인할 때 매장에 도착했는지 확인하는 데 위치를 사용해요.",
	},
};

// Expo's template and libraries declare these for features that the app does not use.
const UNUSED_ANDROID_PERMISSIONS = [
	"android.permission.ACCESS_WIFI_STATE",
	"android.permission.READ_EXTERNAL_STORAGE",
	"android.permission.RECEIVE_BOOT_COMPLETED",
	"android.permission.SYSTEM_ALERT_WINDOW",
	"android.permission.WRITE_EXTERNAL_STORAGE",
];

const createSharedPlugins = ({ imageDirectory, allowsCleartext }) => [
	"@maplibre/maplibre-react-native",
	[
		"expo-audio",
		{
			microphonePermission: false,
			recordAudioAndroid: false,
			enableBackgroundPlayback: false,
		},
	],
	[
		"expo-build-properties",
		{
			android: {
				extraMavenRepos: [KAKAO_MAVEN_REPOSITORY],
				usesCleartextTraffic: allowsCleartext,
			},
		},
	],
	["expo-localization", { supportedLocales: Object.keys(NATIVE_STRINGS) }],
	[
		"expo-location",
		{
			locationWhenInUsePermission: NATIVE_STRINGS.en.locationReason,
			locationAlwaysAndWhenInUsePermission: false,
			locationAlwaysPermission: false,
			motionUsagePermission: false,
		},
	],
	[
		"expo-notifications",
		{
			icon: `${imageDirectory}/notification-icon.png`,
			color: NOTIFICATION_COLOR,
			defaultChannel: PushChannel.AUDIBLE,
		},
	],
	[
		"expo-splash-screen",
		{
			image: `${imageDirectory}/splash.png`,
			imageWidth: 160,
			backgroundColor: NAVY,
		},
	],
];

/** Returns the part of the config that needs no keys. */
export const createBaseConfig = ({
	appId,
	scheme,
	imageDirectory,
	nameSuffix = "",
	allowsCleartext = false,
}) => ({
	name: NATIVE_STRINGS.en.name + nameSuffix,
	slug: scheme,
	scheme,
	version: "1.0.0",
	platforms: ["android", "ios"],
	orientation: "portrait",
	userInterfaceStyle: "automatic",
	icon: `${imageDirectory}/icon.png`,
	locales: mapValues(NATIVE_STRINGS, ({ name, locationReason }) => ({
		ios: {
			CFBundleDisplayName: name + nameSuffix,
			NSLocationWhenInUseUsageDescription: locationReason,
		},
		android: { app_name: name + nameSuffix },
	})),
	ios: {
		bundleIdentifier: appId,
		config: { usesNonExemptEncryption: false },
		infoPlist: {
			NSAppTransportSecurity: { NSAllowsArbitraryLoads: allowsCleartext },
		},
	},
	android: {
		package: appId,
		adaptiveIcon: {
			foregroundImage: `${imageDirectory}/adaptive-icon.png`,
			backgroundColor: NAVY,
		},
		// AsyncStorage holds the sign-in session, which must not reach a backup.
		allowBackup: false,
		blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
	},
	plugins: createSharedPlugins({ imageDirectory, allowsCleartext }),
});

// Kakao's and Google's plugins throw on an empty key whenever the config is
// read, which would stop `expo export` too. withRequiredSettings reports it.
const createSignInPlugins = ({
	EXPO_PUBLIC_KAKAO_NATIVE_APP_KEY: nativeAppKey,
	EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: iosClientId,
}) =>
	compact([
		"expo-apple-authentication",
		nativeAppKey && [
			"@react-native-kakao/core",
			{
				nativeAppKey,
				android: { authCodeHandlerActivity: true },
				ios: { handleKakaoOpenUrl: true },
			},
		],
		iosClientId && [
			"@react-native-google-signin/google-signin",
			{ iosUrlScheme: iosClientId.split(".").reverse().join(".") },
		],
	]);

/** Only `expo prebuild` runs a dangerous mod, so only a native build needs `settings`. */
const withRequiredSettings = (config, { platform, settings }) =>
	withDangerousMod(config, [
		platform,
		(modConfig) => {
			requireSettings(settings);
			return modConfig;
		},
	]);

const createProductionConfig = () => {
	const settings = readAppSettings();
	const { GOOGLE_SERVICES_FILE } = process.env;
	const config = createBaseConfig({
		appId: APP_ID,
		scheme: APP_SCHEME,
		imageDirectory: "./assets/images",
	});
	return {
		...config,
		ios: { ...config.ios, usesAppleSignIn: true },
		android: { ...config.android, googleServicesFile: GOOGLE_SERVICES_FILE },
		plugins: [
			...config.plugins,
			...createSignInPlugins(settings),
			["expo-dev-client", { addGeneratedScheme: false }],
			[withRequiredSettings, { platform: "ios", settings }],
			[
				withRequiredSettings,
				{
					platform: "android",
					settings: { ...settings, GOOGLE_SERVICES_FILE },
				},
			],
		],
	};
};

export default createProductionConfig;

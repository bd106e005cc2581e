const NAVY = "#0A0A3C";

export default {
	name: "Hanjari",
	slug: "hanjari",
	scheme: "hanjari",
	version: "1.0.0",
	platforms: ["android", "ios"],
	orientation: "portrait",
	userInterfaceStyle: "automatic",
	icon: "./assets/images/icon.png",
	ios: { bundleIdentifier: "kr.hanjari.app" },
	android: {
		package: "kr.hanjari.app",
		adaptiveIcon: {
			foregroundImage: "./assets/images/adaptive-icon.png",
			backgroundColor: NAVY,
		},
	},
	plugins: [
		[
			"expo-splash-screen",
			{
				image: "./assets/images/splash.png",
				imageWidth: 160,
				backgroundColor: NAVY,
			},
		],
	],
};

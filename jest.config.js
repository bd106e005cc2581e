import { omit } from "es-toolkit";
import androidPreset from "jest-expo/android/jest-preset.js";
import iosPreset from "jest-expo/ios/jest-preset.js";

// Packages that publish only ES modules or untranspiled React Native source.
const ES_MODULE_PACKAGES =
	"supercluster|kdbush|geojson-vt|pbf|@mapbox|superjson|copy-anything|is-what";
const REACT_NATIVE_PACKAGES =
	"@?react-native|@?expo|@react-navigation|@?firebase|@maplibre|standard-navigation";

const createNodeProject = (displayName, testMatch, options) => ({
	displayName,
	testMatch,
	transform: {
		"\\.js$": [
			"babel-jest",
			{
				configFile: false,
				plugins: ["@babel/plugin-transform-modules-commonjs"],
			},
		],
	},
	transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES})`],
	modulePathIgnorePatterns: ["<rootDir>/.local"],
	...options,
});

const createPhoneProject = (displayName, preset, options) => ({
	...omit(preset, ["watchPlugins"]),
	displayName,
	...options,
	transform: {
		...preset.transform,
		"\\.mjs$": preset.transform["\\.[jt]sx?$"],
	},
	transformIgnorePatterns: [
		`/node_modules/(?!${ES_MODULE_PACKAGES}|${REACT_NATIVE_PACKAGES})`,
		"/node_modules/(react-native-worklets/plugin|@react-native/babel-preset)/",
		"acceptanceEnvironment",
	],
	modulePathIgnorePatterns: ["<rootDir>/.local"],
	setupFiles: [
		"<rootDir>/test/support/phoneVariables.js",
		...preset.setupFiles,
		"react-native-gesture-handler/jestSetup.js",
	],
	setupFilesAfterEnv: ["<rootDir>/test/support/phoneMocks.js"],
});

const ACCEPTANCE_OPTIONS = {
	testMatch: ["<rootDir>/test/acceptance/**/*.test.js"],
	testEnvironment: "<rootDir>/test/support/acceptanceEnvironment.cjs",
};

export default {
	testTimeout: 120_000,
	projects: [
		createNodeProject("unit", [
			"<rootDir>/{functions,web-app,scripts,data,dev,bench}/**/__tests__/*.test.js",
		]),
		createPhoneProject("components", iosPreset, {
			testMatch: ["<rootDir>/src/**/__tests__/*.test.js"],
		}),
		createNodeProject("rules", ["<rootDir>/test/rules/**/*.test.js"]),
		createNodeProject("functions", ["<rootDir>/test/functions/**/*.test.js"]),
		createPhoneProject("ios", iosPreset, ACCEPTANCE_OPTIONS),
		createPhoneProject("android", androidPreset, ACCEPTANCE_OPTIONS),
		createNodeProject("browser", ["<rootDir>/test/browser/**/*.test.js"], {
			globalSetup: "<rootDir>/test/support/buildBackOffice.js",
		}),
	],
};

import { execFileSync } from "node:child_process";
import {
	copyFileSync,
	mkdtempSync,
	readFileSync,
	rmSync,
	symlinkSync,
} from "node:fs";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";
import { parseEnv } from "node:util";
import { once } from "es-toolkit";
import { readAppSettings } from "../../../src/config/settings.js";
import { EXPO_ENV } from "../../runner/metro.js";

const DEV_APP_DIRECTORY = "dev/app";
const PROVIDER_KEYS = {
	EXPO_PUBLIC_KAKAO_NATIVE_APP_KEY: "abc123",
	EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: "12-ios.apps.googleusercontent.com",
};

/** Runs an installed command with `settings` alone, whatever .env and the shell hold. */
const runCommand = (command, args, { cwd, settings } = {}) =>
	execFileSync(resolve("node_modules/.bin", command), args, {
		cwd,
		env: {
			...EXPO_ENV,
			EXPO_NO_DOTENV: "1",
			PATH: process.env.PATH,
			...settings,
		},
		encoding: "utf8",
		stdio: "pipe",
	});

const introspectConfig = (options) => {
	const config = JSON.parse(
		runCommand("expo", ["config", "--type", "introspect", "--json"], options),
	);
	const { ios, android } = config._internal.modResults;
	return { config, ...ios, manifest: android.manifest.manifest };
};

describe("the production app", () => {
	const getNativeConfig = once(() =>
		introspectConfig({ settings: PROVIDER_KEYS }),
	);

	test("declares only the Android permissions in use", () => {
		const permissionNames = getNativeConfig()
			.manifest["uses-permission"].filter(
				({ $ }) => $["tools:node"] !== "remove",
			)
			.map(({ $ }) => $["android:name"]);

		expect(permissionNames.sort()).toEqual([
			"android.permission.ACCESS_COARSE_LOCATION",
			"android.permission.ACCESS_FINE_LOCATION",
			"android.permission.INTERNET",
			"android.permission.MODIFY_AUDIO_SETTINGS",
			"android.permission.VIBRATE",
		]);
	});

	test("declares only the iOS permissions in use", () => {
		const usageKeys = Object.keys(getNativeConfig().infoPlist).filter((key) =>
			key.endsWith("UsageDescription"),
		);

		expect(usageKeys.sort()).toEqual([
			// expo-dev-launcher adds this key, and removes it from a release build.
			"NSLocalNetworkUsageDescription",
			"NSLocationWhenInUseUsageDescription",
		]);
	});

	test("declares no iOS background mode", () => {
		expect(getNativeConfig().infoPlist.UIBackgroundModes).toBeUndefined();
	});

	test.each([
		["en", "Hanjari", "check in"],
		["ko", "한자리", "체크인"],
	])("has its name and its location reason in %s", (language, name, phrase) => {
		expect(getNativeConfig().config.locales[language]).toEqual({
			android: { app_name: name },
			ios: {
				CFBundleDisplayName: name,
				NSLocationWhenInUseUsageDescription: expect.stringContaining(phrase),
			},
		});
	});

	test("registers the providers' URL schemes from its settings", () => {
		const schemes = getNativeConfig().infoPlist.CFBundleURLTypes.flatMap(
			(urlType) => urlType.CFBundleURLSchemes,
		);

		expect(schemes).toEqual(
			expect.arrayContaining([
				"kakaoabc123",
				"com.googleusercontent.apps.12-ios",
			]),
		);
	});

	test("is entitled to push and Sign in with Apple", () => {
		expect(Object.keys(getNativeConfig().entitlements).sort()).toEqual([
			"aps-environment",
			"com.apple.developer.applesignin",
		]);
	});

	test("has each of its settings in .env.example", () => {
		const exampleNames = Object.keys(
			parseEnv(readFileSync(".env.example", "utf8")),
		);

		expect(exampleNames).toEqual(
			expect.arrayContaining(Object.keys(readAppSettings())),
		);
	});
});

describe.each([
	{
		name: "the production app",
		cwd: ".",
		appId: "kr.hanjari.app",
		allowsCleartext: false,
	},
	{
		name: "the dev client",
		cwd: DEV_APP_DIRECTORY,
		appId: "kr.hanjari.app.dev",
		allowsCleartext: true,
	},
])("$name without settings", ({ cwd, appId, allowsCleartext }) => {
	const getNativeConfig = once(() => introspectConfig({ cwd }));

	test(`has appId=${appId}`, () => {
		expect(getNativeConfig().config).toMatchObject({
			ios: { bundleIdentifier: appId },
			android: { package: appId },
		});
	});

	test(`has allowsCleartext=${allowsCleartext}`, () => {
		const { infoPlist, manifest } = getNativeConfig();

		expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(
			allowsCleartext,
		);
		expect(manifest.application[0].$["android:usesCleartextTraffic"]).toBe(
			String(allowsCleartext),
		);
	});
});

describe("a production prebuild", () => {
	let projectDirectory;

	// Prebuild writes into its project, so it gets a temporary one.
	beforeEach(() => {
		projectDirectory = mkdtempSync(join(tmpdir(), "hanjari-prebuild-"));
		for (const name of ["app.config.js", "package.json"])
			copyFileSync(name, join(projectDirectory, name));
		for (const name of ["assets", "node_modules", "src"])
			symlinkSync(resolve(name), join(projectDirectory, name));
	});
	afterEach(() => rmSync(projectDirectory, { recursive: true }));

	test("fails with the names of the missing settings", () => {
		const templatePath = resolve("node_modules/expo/template.tgz");
		const runPrebuild = () =>
			runCommand(
				"expo",
				[
					"prebuild",
					"--no-install",
					"--platform",
					"android",
					"--template",
					templatePath,
				],
				{
					cwd: projectDirectory,
					settings: PROVIDER_KEYS,
				},
			);

		expect(runPrebuild).toThrow(
			/Missing settings: EXPO_PUBLIC_FIREBASE_PROJECT_ID, .*GOOGLE_SERVICES_FILE/,
		);
	});
});

describe.each([
	["resolve", ({ modules }) => modules.map(({ packageName }) => packageName)],
	["react-native-config", ({ dependencies }) => Object.keys(dependencies)],
])("expo-modules-autolinking %s", (command, listPackageNames) => {
	const listLinkedPackages = (cwd) =>
		listPackageNames(
			JSON.parse(
				runCommand(
					"expo-modules-autolinking",
					[command, "--platform", "android", "--json"],
					{ cwd },
				),
			),
		);

	test("links the production app's native modules into the dev client", () => {
		expect(listLinkedPackages(DEV_APP_DIRECTORY).sort()).toEqual(
			listLinkedPackages(".").sort(),
		);
	});
});

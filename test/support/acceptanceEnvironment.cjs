const ReactNativeEnvironment = require("@react-native/jest-preset/jest/react-native-env");

/**
 * The phone presets resolve every package to its React Native build, in which
 * the Admin SDK cannot run. This loads it outside the test's module registry.
 */
module.exports = class AcceptanceEnvironment extends ReactNativeEnvironment {
	async setup() {
		await super.setup();
		const { connectBackend } = await import("./backend.js");
		this.global.backend = connectBackend();
		// The Admin SDK recognizes a Date with instanceof.
		this.global.Date = Date;
	}
};

const { resolve } = require("node:path");
const { APP_ID, APP_SCHEME } = require("@hanjari/functions/domain/appIdentity");
const { createBaseConfig } = require("../../app.config.js");

// The dev client installs beside the production app. It signs in with test
// accounts, so it needs no provider keys, and reaches the emulators over HTTP.
const config = createBaseConfig({
	appId: `${APP_ID}.dev`,
	scheme: `${APP_SCHEME}-dev`,
	imageDirectory: resolve(__dirname, "../../assets/images"),
	nameSuffix: " Dev",
	allowsCleartext: true,
});

module.exports = {
	...config,
	platforms: [...config.platforms, "web"],
	web: { bundler: "metro", output: "single" },
};

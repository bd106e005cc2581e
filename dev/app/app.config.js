const { default: appConfig } = require("../../app.config.js");

module.exports = {
	...appConfig,
	platforms: [...appConfig.platforms, "web"],
	web: { bundler: "metro", output: "single" },
};

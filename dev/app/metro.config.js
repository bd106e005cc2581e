const { resolve } = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const rootConfig = require("../../metro.config.cjs");

const config = getDefaultConfig(__dirname);
config.watchFolders = [resolve(__dirname, "../..")];
config.resolver.assetExts = rootConfig.resolver.assetExts;

module.exports = config;

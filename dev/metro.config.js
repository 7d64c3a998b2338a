const path = require("node:path");

const { createMetroConfig } = require("../scripts/create-metro-config");

const config = createMetroConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
config.resolver.assetExts.push("woff2");

module.exports = config;

const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const REPOSITORY_ROOT = path.dirname(__dirname);

/** Creates the Metro configuration of the Expo project in `projectRoot`. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.resolver.blockList = [config.resolver.blockList, /\/server\/(\.venv|data)\//].flat();
  // React Native's own defaults. A module runs at its first use instead of at start-up, and
  // Babel's import transform makes less bytecode than Expo's.
  config.transformer.getTransformOptions = async () => ({
    transform: { inlineRequires: true, experimentalImportSupport: false },
  });
  return withNativeWind(config, {
    input: path.join(REPOSITORY_ROOT, "global.css"),
    configPath: path.join(projectRoot, "tailwind.config.js"),
    // The default of 14 would make every spacing class smaller on a phone than in the preview.
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
}

module.exports = { createMetroConfig };

const { getDefaultConfig } = require("expo/metro-config");

/** How the app is bundled, for whichever project holds its entry point. */
exports.metroConfig = (projectRoot) => {
  const config = getDefaultConfig(projectRoot);
  config.resolver.assetExts.push("wasm", "woff2");
  return config;
};

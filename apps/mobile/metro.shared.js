const { getDefaultConfig } = require("expo/metro-config");

/** How the app is bundled, for whichever project holds its entry point. */
exports.metroConfig = (projectRoot) => {
  const config = getDefaultConfig(projectRoot);
  config.resolver.assetExts.push("wasm", "woff2");
  // The browser build has the app config inlined, and Metro would keep an old one.
  config.cacheVersion = JSON.stringify(require("./app.json"));
  return config;
};

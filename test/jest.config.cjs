const path = require("node:path");

/** Packages that ship only ES modules or Flow, beside React Native's and Expo's own. */
const UNTRANSPILED = [
  "@?react-native",
  "@?expo",
  "@shopify",
  "@tanstack",
  "d3-",
  "fractional-indexing",
  "internmap",
  "its-fine",
  "lucide-react-native",
  "preact",
  "standard-navigation",
  "victory-native",
];

function project(platform) {
  const { watchPlugins: _watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const { "\\.[jt]sx?$": babel, ...assetTransforms } = preset.transform;
  return {
    ...preset,
    rootDir: path.join(__dirname, ".."),
    roots: ["<rootDir>/test/phone"],
    testMatch: ["**/*.test.{ts,tsx}"],
    testEnvironment: require.resolve("./phone/support/environment.cjs"),
    resolver: require.resolve("./phone/support/resolver.cjs"),
    setupFilesAfterEnv: [require.resolve("./phone/support/native-modules.tsx")],
    transform: {
      ...assetTransforms,
      "\\.woff2$": require.resolve("jest-expo/src/preset/assetFileTransformer"),
      "\\.m?[jt]sx?$": ["babel-jest", { ...babel[1], presets: ["babel-preset-expo"] }],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED.join("|")})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
  };
}

module.exports = { projects: ["ios", "android"].map(project), maxWorkers: 2, testTimeout: 180_000 };

module.exports = (api) => {
  // A browser runs worklets as plain functions, so it needs no second copy of their source.
  const forBrowser = api.caller((caller) => caller?.platform === "web");
  return {
    presets: [["babel-preset-expo", { worklets: false, reanimated: false }]],
    plugins: [["react-native-worklets/plugin", { omitNativeOnlyData: forBrowser }]],
  };
};

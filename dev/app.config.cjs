const { expo } = require("@fingerpost/mobile/app.json");

const inApp = (file) => `../apps/mobile/${file}`;

module.exports = {
  ...expo,
  icon: inApp(expo.icon),
  android: { ...expo.android, adaptiveIcon: undefined },
  experiments: { baseUrl: process.env.WEB_BASE_URL },
  web: { ...expo.web, favicon: inApp(expo.web.favicon) },
};

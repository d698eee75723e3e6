const { metroConfig } = require("@fingerpost/mobile/metro.shared");

module.exports = metroConfig(__dirname);

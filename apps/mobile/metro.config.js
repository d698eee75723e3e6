const { metroConfig } = require("./metro.shared");

module.exports = metroConfig(__dirname);

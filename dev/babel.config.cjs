module.exports = require("@fingerpost/mobile/babel.config");

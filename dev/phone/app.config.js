const { deriveDevConfig } = require("../appConfig");

module.exports = deriveDevConfig(require("@wrenhouse/mobile/app.config"));

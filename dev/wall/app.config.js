const { deriveDevConfig } = require("../appConfig");

// In development the wall has a port of its own, and so no base path.
module.exports = { ...deriveDevConfig(require("@wrenhouse/dashboard/app.config")), experiments: {} };

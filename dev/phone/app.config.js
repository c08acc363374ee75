const releaseConfig = require("@wrenhouse/mobile/app.config");

/** This project is one directory deeper than the release app, so each relative path needs one more "../". */
function rebasePaths(value) {
  if (typeof value === "string") return value.startsWith("../") ? `../${value}` : value;
  if (Array.isArray(value)) return value.map(rebasePaths);
  if (typeof value !== "object") return value;
  return Object.fromEntries(Object.entries(value).map(([key, entry]) => [key, rebasePaths(entry)]));
}

const config = rebasePaths(releaseConfig);

module.exports = {
  ...config,
  name: "Wrenhouse Dev",
  ios: { ...config.ios, bundleIdentifier: `${config.ios.bundleIdentifier}.dev` },
  android: { ...config.android, package: `${config.android.package}.dev` },
};

/** A dev project is one directory deeper than its release app, so each relative path needs one more "../". */
function rebasePaths(value) {
  if (typeof value === "string") return value.startsWith("../") ? `../${value}` : value;
  if (Array.isArray(value)) return value.map(rebasePaths);
  if (typeof value !== "object") return value;
  return Object.fromEntries(Object.entries(value).map(([key, entry]) => [key, rebasePaths(entry)]));
}

/** Returns the Expo config of a dev project, which installs beside the release app. */
exports.deriveDevConfig = (releaseConfig) => {
  const config = rebasePaths(releaseConfig);
  return {
    ...config,
    name: `${config.name} Dev`,
    ios: { ...config.ios, bundleIdentifier: `${config.ios.bundleIdentifier}.dev` },
    android: { ...config.android, package: `${config.android.package}.dev` },
  };
};

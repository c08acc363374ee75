const ASSET_DIRECTORY = "../ui/assets";

module.exports = {
  name: "Wrenhouse Wall",
  slug: "wrenhouse-wall",
  version: "0.1.0",
  icon: `${ASSET_DIRECTORY}/icon.png`,
  ios: { bundleIdentifier: "app.wrenhouse.wall", supportsTablet: true },
  android: {
    package: "app.wrenhouse.wall",
    adaptiveIcon: { foregroundImage: `${ASSET_DIRECTORY}/adaptive-icon.png`, backgroundColor: "#4642D0" },
  },
  web: { favicon: `${ASSET_DIRECTORY}/favicon.png` },
  experiments: { baseUrl: "/dashboard" },
  extra: { serverUrl: process.env.WRENHOUSE_SERVER_URL },
  plugins: [
    "expo-secure-store",
    [
      "expo-splash-screen",
      { image: `${ASSET_DIRECTORY}/splash-icon.png`, imageWidth: 120, backgroundColor: "#101118" },
    ],
  ],
};

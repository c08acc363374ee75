const {
  IOS_BUILD_PROPERTIES,
  SHARED_INFO_PLIST,
  UNUSED_ANDROID_PERMISSIONS,
  readServerOrigin,
  withAndroidDrawable,
} = require("@wrenhouse/client/nativeApp");
const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

const ASSET_DIRECTORY = "../ui/assets";
const PAGE_COLOR = "#101118";

/** Lists the tablet app in Android TV's launcher too. The wall has no controls, so it needs no remote-control support. */
function withAndroidTvLauncher(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const androidManifest = manifestConfig.modResults;
    androidManifest.manifest["uses-feature"] = [
      "android.hardware.touchscreen",
      "android.software.leanback",
    ].map((name) => ({ $: { "android:name": name, "android:required": "false" } }));
    AndroidConfig.Manifest.getMainApplicationOrThrow(androidManifest).$["android:banner"] =
      "@drawable/tv_banner";
    return manifestConfig;
  });
}

module.exports = {
  name: "Wrenhouse Wall",
  slug: "wrenhouse-wall",
  version: "0.2.0",
  icon: `${ASSET_DIRECTORY}/icon.png`,
  userInterfaceStyle: "dark",
  backgroundColor: PAGE_COLOR,
  ios: { bundleIdentifier: "app.wrenhouse.wall", supportsTablet: true, infoPlist: { ...SHARED_INFO_PLIST } },
  android: {
    package: "app.wrenhouse.wall",
    blockedPermissions: [
      ...UNUSED_ANDROID_PERMISSIONS,
      "android.permission.VIBRATE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ],
    intentFilters: [{ action: "MAIN", category: ["LEANBACK_LAUNCHER"] }],
    adaptiveIcon: { foregroundImage: `${ASSET_DIRECTORY}/adaptive-icon.png`, backgroundColor: "#4642D0" },
  },
  web: { favicon: `${ASSET_DIRECTORY}/favicon.png` },
  experiments: { baseUrl: "/dashboard" },
  extra: { serverUrl: readServerOrigin(process.env) },
  plugins: [
    withAndroidTvLauncher,
    [
      withAndroidDrawable,
      { imagePath: `${ASSET_DIRECTORY}/tv-banner.png`, resourcePath: "drawable-xxxhdpi/tv_banner.png" },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-splash-screen",
      { image: `${ASSET_DIRECTORY}/splash-icon.png`, imageWidth: 120, backgroundColor: PAGE_COLOR },
    ],
    ["expo-build-properties", { ios: IOS_BUILD_PROPERTIES }],
  ],
};

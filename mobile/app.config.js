const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

const ASSET_DIRECTORY = "../ui/assets";
const ASYNC_STORAGE_LIMIT_MB = "200";

/** Android caps AsyncStorage at 6 MB by default, which a large family's cache exceeds. */
function withLargerAsyncStorage(config) {
  return withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      "AsyncStorage_db_size_in_MB",
      ASYNC_STORAGE_LIMIT_MB,
    );
    return gradleConfig;
  });
}

module.exports = {
  name: "Wrenhouse",
  slug: "wrenhouse",
  scheme: "wrenhouse",
  version: "0.1.0",
  icon: `${ASSET_DIRECTORY}/icon.png`,
  userInterfaceStyle: "automatic",
  ios: {
    bundleIdentifier: "app.wrenhouse.phone",
    supportsTablet: true,
    usesAppleSignIn: true,
    infoPlist: {
      // The share sheet's Save Image action requires this key, and no plugin below adds it.
      NSPhotoLibraryAddUsageDescription: "Wrenhouse saves the album pictures that you choose to your photos.",
    },
  },
  android: {
    package: "app.wrenhouse.phone",
    permissions: ["android.permission.SCHEDULE_EXACT_ALARM"],
    adaptiveIcon: { foregroundImage: `${ASSET_DIRECTORY}/adaptive-icon.png`, backgroundColor: "#4642D0" },
  },
  web: { favicon: `${ASSET_DIRECTORY}/favicon.png` },
  extra: { serverUrl: process.env.WRENHOUSE_SERVER_URL },
  plugins: [
    withLargerAsyncStorage,
    "expo-secure-store",
    "expo-localization",
    "expo-web-browser",
    "expo-apple-authentication",
    "expo-background-task",
    "@react-native-community/datetimepicker",
    [
      "expo-splash-screen",
      {
        image: `${ASSET_DIRECTORY}/splash-icon.png`,
        imageWidth: 120,
        backgroundColor: "#F6F6FA",
        dark: { backgroundColor: "#101118" },
      },
    ],
    [
      "expo-speech-recognition",
      {
        microphonePermission: "Wrenhouse listens while you hold the mic button.",
        speechRecognitionPermission: "Wrenhouse turns what you say into drafts for you to confirm.",
      },
    ],
    [
      "expo-image-picker",
      {
        cameraPermission: "Wrenhouse reads flyers, lists and recipes that you photograph.",
        photosPermission: "Wrenhouse reads the photos that you pick, or adds them to your family's album.",
      },
    ],
    // notifee ships its Android core in its own package, which the workspace hoists to the repository root.
    [
      "expo-build-properties",
      { android: { extraMavenRepos: ["../../../node_modules/@notifee/react-native/android/libs"] } },
    ],
  ],
};

const {
  IOS_BUILD_PROPERTIES,
  SHARED_INFO_PLIST,
  UNUSED_ANDROID_PERMISSIONS,
  readServerOrigin,
  withAndroidDrawable,
} = require("@wrenhouse/client/nativeApp");
const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

const ASSET_DIRECTORY = "../ui/assets";
const ASYNC_STORAGE_LIMIT_MB = "200";

/** What the app sends to its server, by the names of Apple's privacy manifest. */
const COLLECTED_DATA_TYPES = [
  "Name",
  "EmailAddress",
  "UserID",
  "PhotosorVideos",
  "EmailsOrTextMessages",
  "OtherUserContent",
  "PurchaseHistory",
].map((name) => ({
  NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${name}`,
  NSPrivacyCollectedDataTypeLinked: true,
  NSPrivacyCollectedDataTypeTracking: false,
  NSPrivacyCollectedDataTypePurposes: ["NSPrivacyCollectedDataTypePurposeAppFunctionality"],
}));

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
  version: "0.2.0",
  icon: `${ASSET_DIRECTORY}/icon.png`,
  userInterfaceStyle: "automatic",
  ios: {
    bundleIdentifier: "app.wrenhouse.phone",
    supportsTablet: true,
    usesAppleSignIn: true,
    infoPlist: {
      ...SHARED_INFO_PLIST,
      // The share sheet's Save Image action requires this key, and no plugin below adds it.
      NSPhotoLibraryAddUsageDescription: "Wrenhouse saves the album pictures that you choose to your photos.",
    },
    privacyManifests: { NSPrivacyTracking: false, NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES },
  },
  android: {
    package: "app.wrenhouse.phone",
    permissions: ["android.permission.SCHEDULE_EXACT_ALARM"],
    // WRITE_EXTERNAL_STORAGE stays: before Android 10, expo-image-picker opens the camera only with it.
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: `${ASSET_DIRECTORY}/adaptive-icon.png`,
      monochromeImage: `${ASSET_DIRECTORY}/monochrome-icon.png`,
      backgroundColor: "#4642D0",
    },
  },
  web: { favicon: `${ASSET_DIRECTORY}/favicon.png` },
  extra: { serverUrl: readServerOrigin(process.env) },
  plugins: [
    withLargerAsyncStorage,
    [
      withAndroidDrawable,
      {
        imagePath: `${ASSET_DIRECTORY}/notification-icon.png`,
        resourcePath: "drawable-xxxhdpi/notification_icon.png",
      },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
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
    [
      "expo-build-properties",
      {
        ios: IOS_BUILD_PROPERTIES,
        // notifee ships its Android core in its own package, which the workspace hoists to the repository root.
        android: { extraMavenRepos: ["../../../node_modules/@notifee/react-native/android/libs"] },
      },
    ],
  ],
};

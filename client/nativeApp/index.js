// What the app configs of the phone app and the wall share. It runs in Node, at build time.
const { readServerOrigin } = require("./readServerOrigin");
const { withAndroidDrawable } = require("./withAndroidDrawable");

const SHARED_INFO_PLIST = {
  // The only encryption in the apps is the system's HTTPS and keychain.
  ITSAppUsesNonExemptEncryption: false,
  NSLocalNetworkUsageDescription:
    "Wrenhouse connects to your family's server when it's on your home network.",
};

/** Expo's template requests these, and neither app uses them. */
const UNUSED_ANDROID_PERMISSIONS = [
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.SYSTEM_ALERT_WINDOW",
];

/** An app that Xcode 27 builds without the scene life cycle crashes at launch. */
const IOS_BUILD_PROPERTIES = { enableSceneSupport: true };

module.exports = {
  IOS_BUILD_PROPERTIES,
  SHARED_INFO_PLIST,
  UNUSED_ANDROID_PERMISSIONS,
  readServerOrigin,
  withAndroidDrawable,
};

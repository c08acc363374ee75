const PACKAGES_SHIPPED_AS_SOURCE = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "sonner-native",
  "@shopify/flash-list",
  "@gorhom",
  "@likashefqet",
  "@notifee",
  "uuid",
  "stemmer",
];

module.exports = {
  displayName: "screens",
  preset: "jest-expo",
  testMatch: ["<rootDir>/tests/**/*.test.tsx"],
  resolver: "react-native-worklets/jest/resolver.js",
  transformIgnorePatterns: [`/node_modules/(?!(${PACKAGES_SHIPPED_AS_SOURCE.join("|")}))`],
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: ["<rootDir>/tests/support/setPhoneWindow.ts"],
  globalSetup: "<rootDir>/tests/support/startSharedServer.js",
  globalTeardown: "<rootDir>/tests/support/stopSharedServer.js",
};

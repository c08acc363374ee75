import { execFile } from "node:child_process";
import path from "node:path";
import { promisify } from "node:util";
import { readServerOrigin } from "@wrenhouse/client/nativeApp/readServerOrigin";

/** Returns the Info.plist and the Android manifest as the app's config plugins leave them. It writes no file. */
async function introspectConfig(appDirectory) {
  const { stdout } = await promisify(execFile)("npx", ["expo", "config", "--type", "introspect", "--json"], {
    cwd: path.join(__dirname, "../..", appDirectory),
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  });
  const { ios, android } = JSON.parse(stdout)._internal.modResults;
  return { infoPlist: ios.infoPlist, manifest: android.manifest.manifest };
}

describe.each([
  {
    appDirectory: "mobile",
    expectedPermissions: [
      "INTERNET",
      "RECORD_AUDIO",
      "SCHEDULE_EXACT_ALARM",
      "VIBRATE",
      "WRITE_EXTERNAL_STORAGE",
    ],
    expectedUsages: [
      "Camera",
      "LocalNetwork",
      "Microphone",
      "PhotoLibrary",
      "PhotoLibraryAdd",
      "SpeechRecognition",
    ],
  },
  { appDirectory: "dashboard", expectedPermissions: ["INTERNET"], expectedUsages: ["LocalNetwork"] },
])("the native config of $appDirectory", ({ appDirectory, expectedPermissions, expectedUsages }) => {
  let infoPlist;
  let manifest;
  beforeAll(async () => {
    ({ infoPlist, manifest } = await introspectConfig(appDirectory));
  });

  test("adopts the scene life cycle, which the iOS 27 SDK requires", () => {
    expect(infoPlist).toHaveProperty("UIApplicationSceneManifest");
  });

  test("describes only the expected iOS permissions, each in the app's own words", () => {
    const descriptions = Object.entries(infoPlist).filter(([key]) => key.endsWith("UsageDescription"));
    const expectedDescriptions = expectedUsages.map((usage) => [
      `NS${usage}UsageDescription`,
      expect.stringMatching(/^Wrenhouse /),
    ]);
    expect(Object.fromEntries(descriptions)).toEqual(Object.fromEntries(expectedDescriptions));
  });

  test("requests only the expected Android permissions", () => {
    const permissions = manifest["uses-permission"]
      .filter((permission) => permission.$["tools:node"] !== "remove")
      .map((permission) => permission.$["android:name"].replace("android.permission.", ""));
    expect(permissions.sort()).toEqual(expectedPermissions);
  });
});

describe("WRENHOUSE_SERVER_URL", () => {
  test.each(["https://family.example.com/", " HTTPS://Family.Example.com "])(
    "%j becomes its origin",
    (address) => {
      expect(readServerOrigin({ WRENHOUSE_SERVER_URL: address })).toBe("https://family.example.com");
    },
  );

  test.each(["family.example.com", "http://192.168.1.20:4000", "https://example.com/family"])(
    "%j fails the build",
    (address) => {
      expect(() => readServerOrigin({ WRENHOUSE_SERVER_URL: address })).toThrow("https:// URL with no path");
    },
  );
});

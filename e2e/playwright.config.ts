import { defineConfig } from "@playwright/test";
import { CHROMIUM_LAUNCH_OPTIONS } from "./support/chromium";

export default defineConfig({
  testMatch: "*.spec.ts",
  outputDir: "../test-results",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only on its retry is still listed, as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
    actionTimeout: 15_000,
    viewport: { width: 360, height: 780 },
    locale: "en-US",
    timezoneId: "America/Chicago",
    // Only the tests of offline reloading need the service worker, and they allow it themselves.
    serviceWorkers: "block",
    screenshot: "only-on-failure",
  },
});

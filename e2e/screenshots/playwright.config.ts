import { defineConfig } from "@playwright/test";
import testConfig from "../playwright.config";

const VIEWPORTS = {
  phone: { width: 360, height: 780 },
  portrait: { width: 820, height: 1180 },
  landscape: { width: 1180, height: 820 },
};

export default defineConfig({
  ...testConfig,
  outputDir: "../../test-results/screenshots",
  // The stops of one tour share a page.
  fullyParallel: false,
  reportSlowTests: null,
  // The viewports share the servers and their families.
  workers: 1,
  globalSetup: "./globalSetup.ts",
  projects: [
    ...Object.entries(VIEWPORTS).map(([name, viewport]) => ({
      name,
      testMatch: "tour.ts",
      use: { viewport },
    })),
    { name: "docs", testMatch: "docsImages.ts" },
  ],
});

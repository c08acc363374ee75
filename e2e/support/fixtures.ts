import AxeBuilder from "@axe-core/playwright";
import { test as base, expect } from "@playwright/test";
import { createTestClock, startTestServer, TEST_NOW } from "../../backend/tests/support/testServer";
import { WEB_ROOTS } from "./app";

export { expect };

const ANIMATION_SETTLE_MS = 400;

export const test = base.extend({
  /** Further options for startTestServer; set them with `test.use`. */
  serverOptions: [{}, { option: true }],

  /** The real server, new for each test, serving the production browser builds. */
  server: async ({ serverOptions }, provide) => {
    const server = await startTestServer({
      clock: createTestClock(TEST_NOW, true),
      webRoots: WEB_ROOTS,
      ...serverOptions,
    });
    await provide(server);
    await server.stop();
  },

  /** The API client of Dana, the parent of a new family. */
  parent: async ({ server }, provide) => provide(await server.createFamily()),

  page: async ({ page }, provide) => {
    const uncaughtErrors = [];
    page.on("pageerror", (error) => uncaughtErrors.push(error.stack));
    await provide(page);
    expect(uncaughtErrors).toEqual([]);
  },

  /** A page on another device, with its own storage and network state. */
  secondPage: async ({ browser }, provide) => {
    const context = await browser.newContext();
    await provide(await context.newPage());
    await context.close();
  },
});

/** Runs axe in both themes, saves `<pathPrefix>-light.png` and `<pathPrefix>-dark.png`, and returns the violations. */
export async function inspectScreen(page, pathPrefix) {
  await page.waitForTimeout(ANIMATION_SETTLE_MS);
  const descriptions = [];
  for (const colorScheme of ["dark", "light"]) {
    await page.emulateMedia({ colorScheme });
    await page.screenshot({ path: `${pathPrefix}-${colorScheme}.png`, animations: "disabled" });
    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .options({ resultTypes: ["violations"] })
      .withTags(["wcag2a", "wcag2aa", "wcag21a", "wcag21aa"])
      .analyze();
    for (const { id, nodes } of violations)
      descriptions.push(
        ...nodes.map((node) => `${id} (${colorScheme}): ${node.html} ${node.failureSummary}`),
      );
  }
  return descriptions;
}

/** Saves the screenshots with the test's results. */
export async function expectAccessibleScreen(page, name) {
  expect(await inspectScreen(page, test.info().outputPath(name))).toEqual([]);
}

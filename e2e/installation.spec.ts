import { execFileSync } from "node:child_process";
import { cpSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { WEB_ROOTS } from "./support/app";
import { test as base, expect } from "./support/fixtures";
import { waitForServiceWorker } from "./support/serviceWorker";

const BUILD_SCRIPT = path.join(__dirname, "../client/webApp/buildServiceWorker.ts");
const APP_PATHS = { phone: "/", dashboard: "/dashboard/" };

// The server gets copies of the builds, so that a test can publish a new release.
const test = base.extend({
  serviceWorkers: "allow",
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern here.
  serverOptions: async ({}, provide, testInfo) => {
    const webRoots = { phone: testInfo.outputPath("phone"), dashboard: testInfo.outputPath("dashboard") };
    for (const name of Object.keys(webRoots)) cpSync(WEB_ROOTS[name], webRoots[name], { recursive: true });
    await provide({ webRoots });
  },
});

function publishRelease(buildDirectory, title) {
  const pagePath = path.join(buildDirectory, "index.html");
  writeFileSync(pagePath, readFileSync(pagePath, "utf8").replace(/<title>.*</, `<title>${title}<`));
  execFileSync(process.execPath, ["--import", "tsx", BUILD_SCRIPT, buildDirectory]);
}

async function installApp(page, server, appName) {
  await page.goto(server.url + APP_PATHS[appName]);
  await waitForServiceWorker(page);
}

const listCacheNames = (page) => page.evaluate(() => caches.keys());

for (const appName of Object.keys(APP_PATHS)) {
  test(`the ${appName} build has a valid manifest with icons`, async ({ page, server }) => {
    await installApp(page, server, appName);
    const devTools = await page.context().newCDPSession(page);
    const { errors, manifest } = await devTools.send("Page.getAppManifest");
    expect([errors, manifest.startUrl]).toEqual([[], server.url + APP_PATHS[appName]]);
    for (const icon of manifest.icons) await expect(await page.request.get(icon.url)).toBeOK();
  });
}

test("the service worker never answers an API request from its cache", async ({ page, server }) => {
  const requestHealth = () => page.evaluate(async () => (await fetch("/health")).status);
  await installApp(page, server, "phone");
  expect(await requestHealth()).toBe(200);
  await page.context().setOffline(true);
  await expect(requestHealth()).rejects.toThrow("Failed to fetch");
});

test("the phone app stores a new release at one start, and runs it at the next", async ({
  page,
  server,
  serverOptions,
}) => {
  await installApp(page, server, "phone");
  const [oldCacheName] = await listCacheNames(page);
  publishRelease(serverOptions.webRoots.phone, "Second release");
  await page.reload();
  await expect.poll(() => listCacheNames(page)).not.toContain(oldCacheName);
  await page.reload();
  await expect(page).toHaveTitle("Second release");
});

test("the wall switches to a new release by itself within an hour", async ({
  page,
  server,
  serverOptions,
}) => {
  await page.clock.install();
  await installApp(page, server, "dashboard");
  publishRelease(serverOptions.webRoots.dashboard, "Second release");
  await page.clock.fastForward("01:00:00");
  await expect(page).toHaveTitle("Second release");
});

base("the phone app asks for HTTPS where the browser withholds its locks", async ({ page, server }) => {
  await page.addInitScript(() => delete Navigator.prototype.locks);
  await page.goto(server.url);
  await expect(page.getByText("Wrenhouse needs an https:// address")).toBeVisible();
});

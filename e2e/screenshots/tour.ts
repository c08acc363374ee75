// Saves screenshots/<viewport>/<tour>/<stop>-<theme>.png for every screen, and runs axe on each.
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { expect, test } from "@playwright/test";
import { openApp } from "../support/app";
import { inspectScreen } from "../support/fixtures";
import { openPairedWall, openWall, readPairingCode } from "../support/wall";
import { loadAccount } from "./accounts";
import { returnToTabs, runSteps } from "./steps";
import * as stops from "./stops";

const OUTPUT_DIRECTORY = path.join(__dirname, "../../screenshots");
const NAVIGATION_DIRECTORY = path.join(__dirname, "../../mobile/src/navigation");
const LARGE_TEXT_SCALE = 1.5;

async function openSyncedApp(page, server, client) {
  await openApp(page, server, client);
  await page.waitForLoadState("networkidle");
}

async function openOfflineApp(page, server, client) {
  await openSyncedApp(page, server, client);
  await page.context().setOffline(true);
}

async function openWithoutAiServers(page, server, client) {
  await page.route("**/ai/servers", (route) => route.abort());
  await openOfflineApp(page, server, client);
}

/** Approximates a phone's large text setting. Unlike a phone, it also scales text past its `maxFontSizeMultiplier`. */
async function openWithLargeText(page, server, client) {
  await openSyncedApp(page, server, client);
  await page.evaluate((scale) => {
    for (const { style } of [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules])) {
      for (const property of ["fontSize", "lineHeight"]) {
        if (style?.[property].endsWith("px")) style[property] = `${parseFloat(style[property]) * scale}px`;
      }
    }
  }, LARGE_TEXT_SCALE);
}

/** The free plan allows one wall screen, and each viewport pairs its own. */
async function openOnlyWall(page, server, client) {
  for (const { id } of await client.list("/dashboards")) await client.delete(`/dashboards/${id}`);
  await openPairedWall(page, server, client);
}

const openWelcome = (page, server) => openApp(page, server);

const TOURS = {
  welcome: { account: "newUser", open: openWelcome, stops: stops.WELCOME_STOPS },
  setup: { account: "newUser", open: openApp, stops: stops.SETUP_STOPS },
  empty: { account: "emptyParent", stops: stops.EMPTY_STOPS },
  crowded: { account: "crowdedParent", stops: stops.CROWDED_STOPS },
  adult: { account: "crowdedAdult", stops: stops.ADULT_STOPS },
  limit: { account: "parentAtLimit", stops: stops.FREE_LIMIT_STOPS },
  offline: { account: "crowdedParent", open: openOfflineApp, stops: stops.OFFLINE_STOPS },
  "offline-uncached": {
    account: "crowdedAdult",
    open: openWithoutAiServers,
    stops: { AiServers: stops.ACCOUNT_STOPS.AiServers },
  },
  "large-text": { account: "crowdedParent", open: openWithLargeText, stops: stops.LARGE_TEXT_STOPS },
  "child-empty": { account: "emptyChild", stops: stops.CHILD_STOPS },
  "child-crowded": { account: "crowdedChild", stops: stops.CHILD_STOPS },
  "child-mode": { account: "childMode", stops: stops.CHILD_MODE_STOPS },
  "wall-unpaired": { account: "emptyParent", open: openWall, stops: { Pairing: [readPairingCode] } },
  "wall-empty": { account: "wallParent", open: openOnlyWall, stops: { Wall: [] } },
  "wall-crowded": { account: "crowdedParent", open: openPairedWall, stops: { Wall: [] } },
};

/** Reads the registries as text, because importing them would load React Native. */
function listRouteNames() {
  const sources = readdirSync(NAVIGATION_DIRECTORY)
    .filter((fileName) => fileName.endsWith("Screens.ts"))
    .map((fileName) => readFileSync(path.join(NAVIGATION_DIRECTORY, fileName), "utf8"));
  return [...new Set(sources.join("\n").match(/(?<=^ {2})[A-Z]\w+(?=:)/gm))];
}

/** Saves the end of the topmost scrolling content, if any content scrolls. */
async function saveScrolledScreenshot(page, filePath) {
  const handle = await page.evaluateHandle(() => {
    const frames = [...document.querySelectorAll("[role=main], [role=dialog]")];
    const topmostFrame = frames.findLast(
      (frame) =>
        frame.checkVisibility({ visibilityProperty: true }) &&
        !frame.closest("[role=main][aria-hidden=true], [inert]"),
    );
    return [...(topmostFrame?.querySelectorAll("div") ?? [])].find(
      (element) =>
        element.scrollHeight > element.clientHeight + 50 && getComputedStyle(element).overflowY === "auto",
    );
  });
  const scrollView = handle.asElement();
  if (!scrollView) return;
  const scrollTo = (top) => scrollView.evaluate((element, scrollTop) => (element.scrollTop = scrollTop), top);
  const { scrollTop, scrollHeight } = await scrollView.evaluate(({ scrollTop, scrollHeight }) => ({
    scrollTop,
    scrollHeight,
  }));
  await scrollTo(scrollHeight);
  await page.screenshot({ path: filePath });
  await scrollTo(scrollTop);
}

test("every registered route has a stop", () => {
  const stopNames = Object.values(TOURS).flatMap((tour) => Object.keys(tour.stops));
  const visitedRoutes = new Set(stopNames.map((name) => name.split("-")[0]));
  const routeNames = listRouteNames();
  expect(routeNames).toContain("Tabs");
  expect(routeNames.filter((name) => !visitedRoutes.has(name))).toEqual([]);
});

for (const [tourName, tour] of Object.entries(TOURS)) {
  test.describe(tourName, () => {
    let page;

    test.beforeAll(async ({ browser }) => {
      const { server, client } = loadAccount(tour.account);
      page = await browser.newPage({ permissions: ["clipboard-write"] });
      await (tour.open ?? openSyncedApp)(page, server, client);
    });

    test.afterAll(() => page.close());

    for (const [stopName, steps] of Object.entries(tour.stops)) {
      test(stopName, async () => {
        const pathPrefix = path.join(OUTPUT_DIRECTORY, test.info().project.name, tourName, stopName);
        await returnToTabs(page);
        await runSteps(page, steps);
        // The pointer would leave a hover effect on the last control.
        await page.mouse.move(0, 0);
        const violations = await inspectScreen(page, pathPrefix);
        await saveScrolledScreenshot(page, `${pathPrefix}-scrolled.png`);
        expect(violations).toEqual([]);
        expect(await page.pageErrors()).toEqual([]);
      });
    }
  });
}

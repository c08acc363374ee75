import { HOUR_MS } from "@wrenhouse/domain";
import { pairDashboard } from "../backend/tests/support/dashboards";
import { fillField, openApp, openSettings, pressButton } from "./support/app";
import { expect, expectAccessibleScreen, test } from "./support/fixtures";
import { getPanel, openPairedWall, openWall, readPairingCode } from "./support/wall";

async function openWallScreens(page, server, client) {
  await openApp(page, server, client);
  await openSettings(page);
  await pressButton(page, /Wall screens/);
}

async function enterPairingCode(page, code) {
  await fillField(page, "Code on the screen", code);
  await pressButton(page, "Pair");
}

test("acceptance 10: an event added on the phone shows on the wall within 10 seconds", async ({
  page,
  secondPage: wall,
  server,
  parent,
}) => {
  await openPairedWall(wall, server, parent);
  await openApp(page, server, parent);
  await pressButton(page, "Add event");
  await fillField(page, "Title", "Soccer practice");
  await pressButton(page, "Save");
  await expect(getPanel(wall, "Today").getByRole("listitem")).toContainText("Soccer practice", {
    timeout: 10_000,
  });
});

test("an adult pairs a screen after mistyping its code", async ({
  page,
  secondPage: wall,
  server,
  parent,
}) => {
  await openWall(wall, server);
  await openWallScreens(page, server, parent);
  await expectAccessibleScreen(page, "screens-empty");
  await pressButton(page, "Pair a screen");
  await enterPairingCode(page, "000000");
  await expect(page.getByText("That code isn't valid.")).toBeVisible();
  await expectAccessibleScreen(page, "screens-pairing");

  await enterPairingCode(page, (await readPairingCode(wall)).toLowerCase());
  await expect(getPanel(wall, "Today")).toBeVisible();
  await expect(page.getByRole("button", { name: /Kitchen/ })).toContainText("Seen in the last few minutes");
});

test("a second screen on the free plan opens the upgrade sheet", async ({ page, server, parent }) => {
  await pairDashboard(parent);
  await openWallScreens(page, server, parent);
  await pressButton(page, "Pair a screen");
  await enterPairingCode(page, (await server.anonymous.post("/dashboards/pairing")).code);
  await expect(page.getByRole("dialog")).toContainText("The free plan includes one wall screen.");
});

test("an adult sees when a screen was last on, and removes it", async ({ page, server, parent }) => {
  const screen = await pairDashboard(parent, "The old tablet by the upstairs bathroom");
  await screen.get("/dashboards/view");
  server.clock.advance(3.5 * HOUR_MS);
  await openWallScreens(page, server, parent);
  await expectAccessibleScreen(page, "screens-list");
  await pressButton(page, /Last seen 3 hours ago/);
  await expectAccessibleScreen(page, "screens-editor");

  await pressButton(page, "Remove this screen");
  await pressButton(page, "Remove");
  await expect(page.getByText("No wall screens yet")).toBeVisible();
  expect((await screen.send("GET", "/dashboards/view")).status).toBe(401);
});

test("a removal that ends after Back closes no further screen", async ({ page, server, parent }) => {
  await pairDashboard(parent, "Kitchen");
  await openWallScreens(page, server, parent);
  await pressButton(page, /^Kitchen/);
  await page.route("**/dashboards/*", async (route) => {
    if (route.request().method() === "DELETE") await pressButton(page, "Back");
    await route.continue();
  });
  await pressButton(page, "Remove this screen");
  await pressButton(page, "Remove");
  await page.getByText("No wall screens yet").waitFor();
  await pressButton(page, "Back");

  await expect(page.getByRole("heading", { name: "Family & Settings" })).toBeVisible();
});

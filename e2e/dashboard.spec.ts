import { HOUR_MS, MINUTE_MS } from "@wrenhouse/domain";
import sharp from "sharp";
import { expect, expectAccessibleScreen, test } from "./support/fixtures";
import { waitForServiceWorker } from "./support/serviceWorker";
import {
  advanceClocks,
  getPanel,
  openPairedWall,
  openWall,
  readPairingCode,
  seedTypicalDay,
} from "./support/wall";

test.use({ viewport: { width: 1920, height: 1080 }, timezoneId: "Asia/Tokyo" });

const SCREEN_SIZES = {
  "portrait-tablet": { width: 768, height: 1024 },
  "landscape-tablet": { width: 1024, height: 768 },
  "1080p": { width: 1920, height: 1080 },
  "4k": { width: 3840, height: 2160 },
};

test("an unpaired screen replaces its code once it has expired", async ({ page, server }) => {
  await openWall(page, server);
  const firstCode = await readPairingCode(page);
  await expectAccessibleScreen(page, "pairing");
  server.clock.advance(10 * MINUTE_MS);
  await expect.poll(() => readPairingCode(page)).not.toBe(firstCode);
});

test("the wall shows the family's day in the family's zone", async ({ page, server, parent }) => {
  server.clock.set("2027-03-10T21:35:00Z");
  await seedTypicalDay(parent);
  await openPairedWall(page, server, parent);
  await expect(page.getByRole("timer")).toHaveText(/^3:3\d PM$/);
  await expect(getPanel(page, "Today")).toContainText(/4:00–5:15 PM · in 2\d minSoccer practice/);
  await expect(getPanel(page, "Today")).toContainText("DinnerBlack bean tacos");
  await expect(getPanel(page, "Friday")).toContainText("Dentist");
  await expect(getPanel(page, "Open tasks").getByRole("img", { name: "10 points" })).toBeVisible();
  await expect(getPanel(page, "Reminders")).toContainText("Today 7:00 PM");
  await expectAccessibleScreen(page, "wall");
  await page.setViewportSize(SCREEN_SIZES["portrait-tablet"]);
  await expectAccessibleScreen(page, "wall-portrait");
});

test("on every screen size, each row of a crowded day is wholly shown or counted", async ({
  page,
  server,
  parent,
}) => {
  const rowCount = 25;
  await parent.post("/members", { displayName: "Maximiliana-Josephine van der Westhuizen" });
  for (let index = 0; index < rowCount; index += 1) {
    const title =
      index % 2 ? `Swim ${index}` : `Parent-teacher conference about the spring field trip ${index}`;
    const memberIds = [parent.member.id];
    await parent.post("/events", {
      title,
      start: "2027-03-10",
      end: "2027-03-12",
      location: title,
      memberIds,
    });
    await parent.post("/tasks", { title, points: 100, dueAt: index === 0 ? "2027-03-01" : "2027-03-30" });
    await parent.post("/reminders", { title, remindAt: "2027-03-11T18:00:00Z", memberIds });
  }
  await openPairedWall(page, server, parent);

  for (const [sizeName, size] of Object.entries(SCREEN_SIZES)) {
    await page.setViewportSize(size);
    for (const panel of ["Today", "Tomorrow", "Open tasks", "Reminders"].map((name) =>
      getPanel(page, name),
    )) {
      await expect(async () => {
        const shownCount = await panel.getByRole("listitem").count();
        expect(shownCount).toBeGreaterThan(0);
        await expect(panel.getByText(`and ${rowCount - shownCount} more`)).toBeInViewport({
          ratio: 0.95,
          timeout: 500,
        });
      }).toPass();
    }
    await page.screenshot({ path: test.info().outputPath(`crowded-${sizeName}.png`) });
  }
});

test("events that have ended give way to the next one", async ({ page, server, parent }) => {
  for (let index = 0; index < 12; index += 1)
    await parent.post("/events", { title: `Early ${index}`, start: "2027-03-10T12:00:00Z" });
  await parent.post("/events", { title: "Piano lesson", start: "2027-03-10T22:00:00Z" });
  await openPairedWall(page, server, parent);
  await expect(getPanel(page, "Today").getByText(/and \d+ more/)).toBeVisible();
  await expect(getPanel(page, "Today").getByRole("listitem").last()).toContainText("Piano lesson");
});

test("the wall polls while its socket cannot connect", async ({ page, server, parent }) => {
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await page.route(/socket\.io/, (route) => route.abort());
  await openPairedWall(page, server, parent);
  await parent.post("/tasks", { title: "Feed the dog" });
  await page.clock.fastForward(10_000);
  await expect(getPanel(page, "Open tasks")).toContainText("Feed the dog");
});

test("a wall that is cut off says how old its data is, and rolls over at midnight", async ({
  page,
  server,
  parent,
}) => {
  await parent.post("/events", { title: "Field trip", start: "2027-03-11" });
  await openPairedWall(page, server, parent);
  await page.context().setOffline(true);
  await advanceClocks(page, server, 15 * HOUR_MS + 2 * MINUTE_MS);
  await expect(page.getByRole("status")).toContainText("Offline · updated 15 hours ago");
  await expect(page.getByRole("heading", { name: "Thursday, March 11" })).toBeVisible();
  await expect(getPanel(page, "Today")).toContainText("Field trip");
  await expect(getPanel(page, "Sunday")).toContainText("Needs connection");
  await page.screenshot({ path: test.info().outputPath("offline-at-night.png") });
});

test("the wall dims at 10 PM", async ({ page, server, parent }) => {
  const measurePeakBrightness = async () => (await sharp(await page.screenshot()).stats()).channels[0].max;
  server.clock.set("2027-03-11T03:55:00Z");
  await openPairedWall(page, server, parent);
  const dayBrightness = await measurePeakBrightness();
  await advanceClocks(page, server, 5 * MINUTE_MS);
  await expect.poll(measurePeakBrightness).toBeLessThan(dayBrightness / 2);
});

test("the wall asks for the wake lock again when its page returns to view", async ({ page, server }) => {
  await page.addInitScript(() => {
    window.wakeLockRequestCount = 0;
    navigator.wakeLock.request = async () => void (window.wakeLockRequestCount += 1);
  });
  await openWall(page, server);
  await readPairingCode(page);
  await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
  await expect.poll(() => page.evaluate(() => window.wakeLockRequestCount)).toBe(2);
});

test("a removed screen wipes its cache and returns to pairing", async ({ page, server, parent }) => {
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await parent.post("/tasks", { title: "Feed the dog" });
  const dashboard = await openPairedWall(page, server, parent);
  expect(await readStorage()).toContain("Feed the dog");
  await parent.delete(`/dashboards/${dashboard.id}`);
  expect(await readPairingCode(page)).toHaveLength(6);
  expect(await readStorage()).not.toContain("Feed the dog");
});

test.describe("with its service worker", () => {
  test.use({ serviceWorkers: "allow" });

  test("the wall starts from its cache with no network, and catches up later", async ({
    page,
    server,
    parent,
  }) => {
    await parent.post("/tasks", { title: "Feed the dog" });
    await openPairedWall(page, server, parent);
    await waitForServiceWorker(page);
    await page.context().setOffline(true);
    await page.reload();
    await expect(getPanel(page, "Open tasks")).toContainText("Feed the dog");
    await expect(page.getByRole("status")).toContainText("Offline");

    await parent.post("/tasks", { title: "Water the plants" });
    await page.context().setOffline(false);
    await expect(getPanel(page, "Open tasks")).toContainText("Water the plants");
  });
});

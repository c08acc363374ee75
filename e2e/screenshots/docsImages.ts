// Redraws the pictures in docs/images from the demo family.
import path from "node:path";
import { test } from "@playwright/test";
import sharp from "sharp";
import { openApp } from "../support/app";
import { openPairedWall } from "../support/wall";
import { startDemoServer } from "./demoServer";
import { runSteps, selectTab, waitForText } from "./steps";
import { ASSISTANT_EXCHANGE } from "./stops";

const IMAGE_DIRECTORY = path.join(__dirname, "../../docs/images");
const PHONE_VIEWPORT = { width: 375, height: 812 };
const WALL_VIEWPORT = { width: 1536, height: 864 };
const MARGIN = 24;
/** The demo family's fullest day. */
const FRIDAY_MORNING = "2027-03-12T13:50:00.000Z";
const RENDER_SETTLE_MS = 1500;

let server;
test.beforeAll(async () => {
  server = await startDemoServer({ startInstant: FRIDAY_MORNING });
});
test.afterAll(() => server.stop());

async function captureAfterSteps(page, steps) {
  await runSteps(page, steps);
  await page.evaluate(() => document.activeElement.blur());
  await page.waitForTimeout(RENDER_SETTLE_MS);
  return page.screenshot();
}

function roundCorners(screenshot) {
  const { width, height } = PHONE_VIEWPORT;
  const mask = `<svg width="${width}" height="${height}"><rect width="100%" height="100%" rx="${MARGIN}"/></svg>`;
  return sharp(screenshot)
    .composite([{ input: Buffer.from(mask), blend: "dest-in" }])
    .toBuffer();
}

async function arrangeInRow(screenshots) {
  const columnWidth = PHONE_VIEWPORT.width + MARGIN;
  const inputs = await Promise.all(screenshots.map(roundCorners));
  const size = { width: MARGIN + inputs.length * columnWidth, height: PHONE_VIEWPORT.height + 2 * MARGIN };
  return sharp({ create: { ...size, channels: 3, background: "#DFDFEB" } }).composite(
    inputs.map((input, index) => ({ input, left: MARGIN + index * columnWidth, top: MARGIN })),
  );
}

function saveImage(image, fileName) {
  return image.png({ palette: true }).toFile(path.join(IMAGE_DIRECTORY, fileName));
}

test("wall.png", async ({ page }) => {
  await page.setViewportSize(WALL_VIEWPORT);
  await openPairedWall(page, server, server.clients.dana);
  await saveImage(sharp(await captureAfterSteps(page, [waitForText("Live")])), "wall.png");
});

test("phone.png", async ({ page }) => {
  await page.setViewportSize(PHONE_VIEWPORT);
  await openApp(page, server, server.clients.dana);
  const today = await captureAfterSteps(page, [waitForText("Schedule")]);
  const calendar = await captureAfterSteps(page, [selectTab("Calendar")]);
  const meals = await captureAfterSteps(page, [selectTab("Meals")]);
  const assistant = await captureAfterSteps(page, ASSISTANT_EXCHANGE);
  await saveImage(await arrangeInRow([today, assistant, calendar, meals]), "phone.png");
});

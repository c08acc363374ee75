import { ARTWORK_STYLES } from "@wrenhouse/domain";
import sharp from "sharp";
import { drawScene, FRIENDS } from "../../../dev/pictures/scenes";
import { PAINT_TASK } from "../../src/services/album/renderArtwork";
import { drawStrip } from "../support/album";
import { setUpSharedWorkerPool } from "../support/testWorkerPool";

const SIDE_PIXELS = 600;
const SCENE_SCALE = 0.5;
const THUMBNAIL_SIDE_PIXELS = 96;
// Both are mean differences of a channel, out of 255.
const MIN_THUMBNAIL_DIFFERENCE = 20;
const MAX_SKIN_DIFFERENCE = 16;

const workerPool = setUpSharedWorkerPool();
const paintImage = (imageBytes, style) =>
  workerPool.run(PAINT_TASK, "", { imageBytes, style, sidePixels: SIDE_PIXELS });

let photo;
const artworks = {};
beforeAll(async () => {
  photo = await sharp(await drawScene("friends"))
    .resize(SIDE_PIXELS)
    .toBuffer();
  for (const style of ARTWORK_STYLES) artworks[style] = await paintImage(photo, style);
});

function measureMeanDifference(left, right) {
  return left.reduce((sum, value, index) => sum + Math.abs(value - right[index]), 0) / left.length;
}

function readThumbnailPixels(imageBytes) {
  return sharp(imageBytes).resize(THUMBNAIL_SIDE_PIXELS, THUMBNAIL_SIDE_PIXELS).raw().toBuffer();
}

function readCheekColor(imageBytes, face) {
  const cheek = { left: (face.x - 48) * SCENE_SCALE, top: (face.y + 14) * SCENE_SCALE, width: 8, height: 8 };
  return sharp(imageBytes).extract(cheek).resize(1, 1).raw().toBuffer();
}

const stylePairs = ARTWORK_STYLES.flatMap((style, index) =>
  ARTWORK_STYLES.slice(index + 1).map((other) => [style, other]),
);

test.each(stylePairs)("%s and %s differ as thumbnails", async (style, otherStyle) => {
  const thumbnails = await Promise.all([artworks[style], artworks[otherStyle]].map(readThumbnailPixels));
  expect(measureMeanDifference(...thumbnails)).toBeGreaterThan(MIN_THUMBNAIL_DIFFERENCE);
});

test("watercolor dilutes a dark blue", async () => {
  const navyImage = sharp({ create: { width: SIDE_PIXELS, height: 200, channels: 3, background: "navy" } });
  const artwork = await paintImage(await navyImage.png().toBuffer(), "watercolor");
  const center = { left: 100, top: 60, width: 400, height: 80 };
  const [meanRed] = await sharp(artwork).extract(center).resize(1, 1).raw().toBuffer();
  expect(meanRed).toBeGreaterThan(50);
});

test("watercolor paints a dim photo as light as a well-lit one", async () => {
  const dimArtwork = await paintImage(await sharp(photo).linear(0.5).toBuffer(), "watercolor");
  const thumbnails = await Promise.all([dimArtwork, artworks.watercolor].map(readThumbnailPixels));
  expect(measureMeanDifference(...thumbnails)).toBeLessThan(5);
});

describe.each(ARTWORK_STYLES)("%s", (style) => {
  test.each(FRIENDS)("keeps the skin tone $skin", async (face) => {
    const colors = await Promise.all([photo, artworks[style]].map((image) => readCheekColor(image, face)));
    expect(measureMeanDifference(...colors)).toBeLessThan(MAX_SKIN_DIFFERENCE);
  });

  test("paints a photo that is one pixel high", async () => {
    const artwork = await paintImage(await drawStrip(SIDE_PIXELS, 1), style);
    expect(await sharp(artwork).metadata()).toMatchObject({ width: SIDE_PIXELS, height: 1 });
  });
});

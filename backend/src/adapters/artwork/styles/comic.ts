// A framed panel with ink outlines and flat colors. Cool colors are printed as halftone dots; skin is left solid.
import { computeLuma, computeWarmMask, mapImage, quantizeSoftly, saturateCoolColors } from "../color";
import type { Color, RgbImage } from "../color";
import { traceOutlines } from "../edges";
import { mix, smoothStep, type Plane } from "../plane";
import { flattenColors } from "../smoothing";
import { measureBorderDistance } from "../textures";

const INK_COLOR: Color = [0.04, 0.03, 0.06];
const FRAME_UNITS = 24;
const TONE_LEVEL_COUNT = 12;
const DOT_SPACING_UNITS = 24;
const DOT_CONTRAST = 0.36;

/** Returns the factor that takes `luma` to a flat tone. Levels are spaced by square root, so dark tones keep their shading. */
function getFlatToneFactor(luma: number): number {
  return (quantizeSoftly(Math.sqrt(luma), TONE_LEVEL_COUNT) ** 2 + 0.01) / (luma + 0.01);
}

/** Returns 1 inside the dots of a diagonal screen, which grow as `luma` falls. */
function drawHalftone(luma: Plane): Plane {
  const frequency = (2 * Math.PI) / (DOT_SPACING_UNITS * luma.unitPixels);
  return luma.map((value, index) => {
    const screen = Math.cos(luma.getX(index) * frequency) * Math.cos(luma.getY(index) * frequency);
    return smoothStep(-0.1, 0.1, screen - value * 0.7);
  });
}

export function paintComic(photo: RgbImage): RgbImage {
  const flatColors = flattenColors(photo, 10, 0.18);
  const luma = computeLuma(flatColors);
  const warmMask = computeWarmMask(flatColors);
  const toneFactors = drawHalftone(luma).map((dot, index) => {
    const dotFactor = 1 + DOT_CONTRAST * (0.3 - dot) * (1 - warmMask.get(index));
    return getFlatToneFactor(luma.get(index)) * dotFactor;
  });
  const ink = traceOutlines(luma, 1.6, 0.013).map((opacity, index) =>
    measureBorderDistance(luma, index) < FRAME_UNITS ? 1 : opacity,
  );
  return mapImage(saturateCoolColors(flatColors, 1.9), (value, index, channel) =>
    mix(value * toneFactors.get(index), INK_COLOR[channel], ink.get(index)),
  );
}

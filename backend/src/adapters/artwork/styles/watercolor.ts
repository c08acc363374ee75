// Pale washes with dark rims inside a wide margin of paper, on the pigment model of Bousseau and others (2006).
import { computeLuma, computeWarmMask, mapImage, quantizeSoftly, saturateCoolColors } from "../color";
import type { Color, RgbImage } from "../color";
import { traceOutlines } from "../edges";
import { clamp, mix, type Plane } from "../plane";
import { blurPlane, flattenColors } from "../smoothing";
import { createMarginMask, createNoise, type Random } from "../textures";

const PAPER_COLOR: Color = [1, 0.99, 0.965];
const MARGIN_UNITS = 42;
const WASH_LEVEL_COUNT = 3;
const MAX_DILUTION = 0.75;
const RIM_DENSITY = 4;
const GRAIN_DENSITY = 0.06;
const OUTLINE_OPACITY = 0.3;

/** Returns how much paint covers each pixel. Warm and dark colors stay undiluted, so skin is neither paled nor blotched. */
function computeCoverage(washes: RgbImage, wetness: Plane): Plane {
  const luma = computeLuma(washes);
  const warmMask = computeWarmMask(washes);
  return createMarginMask(wetness, MARGIN_UNITS, 3).map((coverage, index) => {
    const water = quantizeSoftly(clamp(0.6 + wetness.get(index) * 0.2), WASH_LEVEL_COUNT);
    return coverage * (1 - MAX_DILUTION * water * luma.get(index) * (1 - warmMask.get(index)));
  });
}

export function paintWatercolor(photo: RgbImage, random: Random): RgbImage {
  const luma = computeLuma(photo);
  const washes = saturateCoolColors(flattenColors(photo, 12, 0.2), 1.5);
  const outlines = traceOutlines(luma, 0.9, 0.02);
  const grain = createNoise(luma, 0.9, random);
  const wetness = createNoise(luma, 40, random).map((value, index) => value + grain.get(index) * 0.04);
  const coverage = computeCoverage(washes, wetness);
  // Pigment collects where a wash ends, and in the grain of the paper.
  const extraDensity = blurPlane(coverage, 3).map(
    (surround, index) =>
      clamp((coverage.get(index) - surround) * RIM_DENSITY, 0, 0.6) + grain.get(index) * GRAIN_DENSITY,
  );

  return mapImage(washes, (value, index, channel) => {
    const diluted = mix(1, value * (1 - OUTLINE_OPACITY * outlines.get(index)), coverage.get(index));
    return (diluted - diluted * (1 - diluted) * extraDensity.get(index)) * PAPER_COLOR[channel];
  });
}

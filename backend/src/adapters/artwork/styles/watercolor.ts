// Pale washes with dark rims inside a wide margin of paper, on the pigment model of Bousseau and others (2006).
import { computeLuma, computeWarmMask, mapImage, quantizeSoftly, saturateCoolColors } from "../color";
import type { Color, RgbImage } from "../color";
import { traceOutlines } from "../edges";
import { clamp, mix, smoothStep, type Plane } from "../plane";
import { blurPlane, flattenColors } from "../smoothing";
import { createMarginMask, createNoise, type Random } from "../textures";

const PAPER_COLOR: Color = [1, 0.99, 0.965];
const MARGIN_UNITS = 42;
const WASH_LEVEL_COUNT = 7;
const MAX_DILUTION = 0.55;
const DISPLACEMENT_UNITS = 0.5;
const RIM_DENSITY = 4;
const GRAIN_DENSITY = 0.09;
const OUTLINE_OPACITY = 0.3;

/** Returns 1 for blues and greens, the luma for grays, and 0 for warm colors. Skin and dark hair thus keep their tone. */
function computeDilutionMask(washes: RgbImage): Plane {
  const [red, green, blue] = washes;
  const warmMask = computeWarmMask(washes);
  return computeLuma(washes).map((luma, index) => {
    const coolExcess = Math.max(green.get(index), blue.get(index)) - red.get(index);
    return mix(luma, 1, smoothStep(0.08, 0.25, coolExcess)) * (1 - warmMask.get(index));
  });
}

/** Shifts each pixel by a smooth random offset, so that edges are uneven, as if painted by hand. */
function displacePixels(image: RgbImage, random: Random): RgbImage {
  const [template] = image;
  const offsetPixels = DISPLACEMENT_UNITS * template.unitPixels;
  const noiseX = createNoise(template, 4, random);
  const noiseY = createNoise(template, 4, random);
  return mapImage(image, (_value, index, channel) =>
    image[channel].getNeighbor(index, noiseX.get(index) * offsetPixels, noiseY.get(index) * offsetPixels),
  );
}

/** Returns how much paint covers each pixel. */
function computeCoverage(washes: RgbImage, wetness: Plane): Plane {
  const dilutionMask = computeDilutionMask(washes);
  return createMarginMask(wetness, MARGIN_UNITS, 3).map((coverage, index) => {
    const water = quantizeSoftly(clamp(0.62 + wetness.get(index) * 0.08), WASH_LEVEL_COUNT);
    return coverage * (1 - MAX_DILUTION * water * dilutionMask.get(index));
  });
}

export function paintWatercolor(photo: RgbImage, random: Random): RgbImage {
  const luma = computeLuma(photo);
  const washes = saturateCoolColors(displacePixels(flattenColors(photo, 16, 0.35), random), 1.8);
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

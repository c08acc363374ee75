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
const MAX_EXPOSURE_GAIN = 2.5;
const HIGHLIGHT_UNITS = 6;
const BLOTCH_DENSITIES = { cool: 1.2, warm: 0.6 };
/** How much paper shows through black. Transparent pigment is never as dark as oil paint. */
const BLACK_DILUTION = 0.22;

/** Scales a dim photo until its highlights are as light as paper. A photo with light highlights is unchanged. */
function correctExposure(photo: RgbImage): RgbImage {
  const [red, green, blue] = photo;
  const brightness = red.map((value, index) => Math.max(value, green.get(index), blue.get(index)));
  const peak = blurPlane(brightness, HIGHLIGHT_UNITS).values.reduce((left, right) => Math.max(left, right));
  const gain = Math.min(MAX_EXPOSURE_GAIN, 1 / peak);
  return mapImage(photo, (value) => clamp(value * gain));
}

/** Returns 1 for blues and greens, about the luma for grays, and 0 for warm colors. Skin and dark hair thus keep their tone. */
function computeDilutionMask(washes: RgbImage): Plane {
  const [red, green, blue] = washes;
  const warmMask = computeWarmMask(washes);
  return computeLuma(washes).map((luma, index) => {
    const coolExcess = Math.max(green.get(index), blue.get(index)) - red.get(index);
    return (
      mix(mix(BLACK_DILUTION, 1, luma), 1, smoothStep(0.08, 0.25, coolExcess)) * (1 - warmMask.get(index))
    );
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

/** Returns uneven pigment density with a mean of 0. It is milder on warm colors, where it could look like a bruise. */
function createBlotches(washes: RgbImage, random: Random): Plane {
  const warmMask = computeWarmMask(washes);
  return createNoise(warmMask, 24, random).map(
    (value, index) =>
      quantizeSoftly(value * 0.12, 4) *
      mix(BLOTCH_DENSITIES.cool, BLOTCH_DENSITIES.warm, warmMask.get(index)),
  );
}

export function paintWatercolor(original: RgbImage, random: Random): RgbImage {
  const photo = correctExposure(original);
  const luma = computeLuma(photo);
  const washes = saturateCoolColors(displacePixels(flattenColors(photo, 16, 0.35), random), 1.8);
  const outlines = traceOutlines(luma, 0.9, 0.02);
  const grain = createNoise(luma, 0.9, random);
  const wetness = createNoise(luma, 40, random).map((value, index) => value + grain.get(index) * 0.04);
  const coverage = computeCoverage(washes, wetness);
  const blotches = createBlotches(washes, random);
  // Pigment collects where a wash ends, in blotches, and in the grain of the paper.
  const extraDensity = blurPlane(coverage, 3).map(
    (surround, index) =>
      clamp((coverage.get(index) - surround) * RIM_DENSITY, 0, 0.6) +
      blotches.get(index) +
      grain.get(index) * GRAIN_DENSITY,
  );

  return mapImage(washes, (value, index, channel) => {
    const diluted = mix(1, value * (1 - OUTLINE_OPACITY * outlines.get(index)), coverage.get(index));
    return (diluted - diluted * (1 - diluted) * extraDensity.get(index)) * PAPER_COLOR[channel];
  });
}

import { buildRgb, getColor, measureColorDistance, type RgbImage } from "./color";
import type { Plane } from "./plane";

/** Each pass is half as wide as the one before, and their variances add up to 1. */
const FLATTEN_PASS_WIDTHS = [0.873, 0.436, 0.218];

/**
 * Runs a recursive filter in place, in both directions along both axes. A weight says how strongly a pixel is tied
 * to its left or upper neighbor.
 */
function applyRecursiveFilter(plane: Plane, leftWeights: Plane, upperWeights: Plane): void {
  const { width } = plane;
  const pixelCount = plane.values.length;
  for (let rowStart = 0; rowStart < pixelCount; rowStart += width) {
    for (let index = rowStart + 1; index < rowStart + width; index++)
      plane.blend(index, plane.get(index - 1), leftWeights.get(index));
    for (let index = rowStart + width - 1; index > rowStart; index--)
      plane.blend(index - 1, plane.get(index), leftWeights.get(index));
  }
  for (let index = width; index < pixelCount; index++)
    plane.blend(index, plane.get(index - width), upperWeights.get(index));
  for (let index = pixelCount - 1; index >= width; index--)
    plane.blend(index - width, plane.get(index), upperWeights.get(index));
}

/** Approximates a Gaussian blur with two recursive passes, so its cost does not depend on `sigmaUnits`. */
export function blurPlane(plane: Plane, sigmaUnits: number): Plane {
  const passVariance = (sigmaUnits * plane.unitPixels) ** 2 / 2;
  const weights = plane.createFilled((passVariance + 1 - Math.sqrt(2 * passVariance + 1)) / passVariance);
  const result = plane.clone();
  applyRecursiveFilter(result, weights, weights);
  applyRecursiveFilter(result, weights, weights);
  return result;
}

export function blurImage(image: RgbImage, sigmaUnits: number): RgbImage {
  return buildRgb((channel) => blurPlane(image[channel], sigmaUnits));
}

/**
 * Smooths by `sigmaUnits`, but not across color differences much above `colorTolerance`. This is the domain
 * transform filter of Gastal and Oliveira (2011).
 */
export function flattenColors(image: RgbImage, sigmaUnits: number, colorTolerance: number): RgbImage {
  const { width, unitPixels } = image[0];
  const sigmaPixels = sigmaUnits * unitPixels;
  const guide = blurImage(image, 0.7);
  const computeDistances = (indexOffset: number) =>
    guide[0].map((_value, index) => {
      const colorDistance = measureColorDistance(
        guide,
        index,
        getColor(guide, Math.max(0, index - indexOffset)),
      );
      return 1 + (sigmaPixels / colorTolerance) * colorDistance;
    });
  const leftDistances = computeDistances(1);
  const upperDistances = computeDistances(width);

  const result = buildRgb((channel) => image[channel].clone());
  for (const passWidth of FLATTEN_PASS_WIDTHS) {
    const toWeight = (distance: number) => Math.exp((-Math.SQRT2 * distance) / (sigmaPixels * passWidth));
    const leftWeights = leftDistances.map(toWeight);
    const upperWeights = upperDistances.map(toWeight);
    for (const plane of result) applyRecursiveFilter(plane, leftWeights, upperWeights);
  }
  return result;
}

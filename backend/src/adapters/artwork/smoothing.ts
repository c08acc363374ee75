import { buildRgb, getColor, measureColorDistance, type RgbImage } from "./color";
import { mix, type Plane } from "./plane";

/** Each pass is half as wide as the one before, and their variances add up to 1. */
const FLATTEN_PASS_WIDTHS = [0.873, 0.436, 0.218];

// The two sweeps take most of a painting's time, so they read the arrays directly.
function sweepRows({ values, width }: Plane, leftWeights: Float32Array): void {
  for (let rowStart = 0; rowStart < values.length; rowStart += width) {
    let previous = values[rowStart] ?? 0;
    for (let index = rowStart + 1; index < rowStart + width; index++) {
      previous = mix(values[index] ?? 0, previous, leftWeights[index] ?? 0);
      values[index] = previous;
    }
    for (let index = rowStart + width - 2; index >= rowStart; index--) {
      previous = mix(values[index] ?? 0, previous, leftWeights[index + 1] ?? 0);
      values[index] = previous;
    }
  }
}

function sweepColumns({ values, width }: Plane, upperWeights: Float32Array): void {
  const pixelCount = values.length;
  for (let index = width; index < pixelCount; index++)
    values[index] = mix(values[index] ?? 0, values[index - width] ?? 0, upperWeights[index] ?? 0);
  for (let index = pixelCount - width - 1; index >= 0; index--)
    values[index] = mix(values[index] ?? 0, values[index + width] ?? 0, upperWeights[index + width] ?? 0);
}

/**
 * Runs a recursive filter in place, in both directions along both axes. A weight says how strongly a pixel is tied
 * to its left or upper neighbor.
 */
function applyRecursiveFilter(plane: Plane, leftWeights: Plane, upperWeights: Plane): void {
  sweepRows(plane, leftWeights.values);
  sweepColumns(plane, upperWeights.values);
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

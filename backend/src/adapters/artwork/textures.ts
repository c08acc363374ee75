import { smoothStep, type Plane } from "./plane";
import { blurPlane } from "./smoothing";

/** Returns a number from 0 up to 1. */
export type Random = () => number;

/** A linear congruential generator with a fixed seed, so that the same photo always gives the same artwork. */
export function createRandom(): Random {
  let state = 1;
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) | 0;
    return state / 2 ** 32 + 0.5;
  };
}

function normalizeDeviation(plane: Plane): Plane {
  let squareSum = 0;
  for (let index = 0; index < plane.values.length; index++) squareSum += plane.get(index) ** 2;
  const deviation = Math.sqrt(squareSum / plane.values.length) || 1;
  return plane.map((value) => value / deviation);
}

/** Returns the distance from the pixel at `index` to the nearest side of `plane`, in units. */
export function measureBorderDistance(plane: Plane, index: number): number {
  const x = plane.getX(index);
  const y = plane.getY(index);
  return Math.min(x, y, plane.width - 1 - x, plane.height - 1 - y) / plane.unitPixels;
}

/** Returns noise in the size of `template`, with mean 0, deviation 1 and features of about `sizeUnits`. */
export function createNoise(template: Plane, sizeUnits: number, random: Random): Plane {
  // The blur gives border pixels a large weight, so they start at the mean.
  const whiteNoise = template.map((_value, index) =>
    measureBorderDistance(template, index) === 0 ? 0 : random() - 0.5,
  );
  return normalizeDeviation(blurPlane(whiteNoise, sizeUnits));
}

/** Returns 0 in a margin of bare paper and 1 inside it. `noise` makes the boundary uneven. */
export function createMarginMask(noise: Plane, marginUnits: number, fadeUnits: number): Plane {
  return noise.map((value, index) =>
    smoothStep(
      marginUnits,
      marginUnits + fadeUnits,
      measureBorderDistance(noise, index) + value * marginUnits * 0.2,
    ),
  );
}

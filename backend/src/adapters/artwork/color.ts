import { clamp, mix, smoothStep, type Plane } from "./plane";

type Channel = 0 | 1 | 2;
export type Rgb<T> = readonly [T, T, T];
/** Red, green and blue, each from 0 to 1. */
export type Color = Rgb<number>;
export type RgbImage = Rgb<Plane>;

export function buildRgb<T>(getValue: (channel: Channel) => T): Rgb<T> {
  return [getValue(0), getValue(1), getValue(2)];
}

export function mapImage(
  image: RgbImage,
  getValue: (value: number, index: number, channel: Channel) => number,
): RgbImage {
  return buildRgb((channel) => image[channel].map((value, index) => getValue(value, index, channel)));
}

export function getColor([red, green, blue]: RgbImage, index: number): Color {
  return [red.get(index), green.get(index), blue.get(index)];
}

/** Returns the sum of the channel differences between the pixel at `index` and `color`. */
export function measureColorDistance(image: RgbImage, index: number, color: Color): number {
  return (
    Math.abs(image[0].get(index) - color[0]) +
    Math.abs(image[1].get(index) - color[1]) +
    Math.abs(image[2].get(index) - color[2])
  );
}

export function computeLuma([red, green, blue]: RgbImage): Plane {
  return red.map((value, index) => 0.3 * value + 0.59 * green.get(index) + 0.11 * blue.get(index));
}

/**
 * Returns 1 where red is the strongest channel, as in skin of every tone, and 0 for grays and cool colors. The test
 * is a ratio, so it does not depend on lightness. Styles apply their stronger color effects only outside this mask.
 */
export function computeWarmMask([red, green, blue]: RgbImage): Plane {
  return red.map((value, index) => {
    const redExcess = value - Math.max(green.get(index), blue.get(index));
    return smoothStep(0, 0.06, redExcess / (value + 0.01));
  });
}

/** Multiplies the saturation of cool colors by `factor`, and keeps their luma. Skin would turn orange. */
export function saturateCoolColors(image: RgbImage, factor: number): RgbImage {
  const luma = computeLuma(image);
  const warmMask = computeWarmMask(image);
  return mapImage(image, (value, index) =>
    clamp(mix(luma.get(index), value, mix(factor, 1, warmMask.get(index)))),
  );
}

/** Rounds `value` to a multiple of 1 / `levelCount`, with a narrow ramp between levels to avoid jagged edges. */
export function quantizeSoftly(value: number, levelCount: number): number {
  const level = Math.floor(value * levelCount);
  return (level + smoothStep(0.42, 0.58, value * levelCount - level)) / levelCount;
}

// Curved strokes from coarse to fine, after Hertzmann (1998), lit as raised paint.
import {
  buildRgb,
  computeLuma,
  computeWarmMask,
  getColor,
  mapImage,
  measureColorDistance,
  saturateCoolColors,
} from "../color";
import type { Color, RgbImage } from "../color";
import { computeEdgeAngles } from "../edges";
import { clamp, mix, type Plane } from "../plane";
import { blurImage, blurPlane } from "../smoothing";
import type { Random } from "../textures";

/** A brush paints only where the canvas differs from the photo by `minError`, so detail gets the small brushes. */
const BRUSHES = [
  { radiusUnits: 15, minError: 0, strokeDensity: 0.4 },
  { radiusUnits: 8, minError: 0.12, strokeDensity: 0.7 },
  { radiusUnits: 4.2, minError: 0.14, strokeDensity: 1 },
  { radiusUnits: 2.3, minError: 0.17, strokeDensity: 1 },
  { radiusUnits: 1.3, minError: 0.22, strokeDensity: 1.3 },
];
/** How much further paint may stray from a cool color than from a warm one. */
const COOL_TOLERANCE_FACTOR = 3;
const COLOR_JITTER = 0.1;
/** A stroke ends where the photo differs from its first color by this much. */
const MAX_COLOR_DRIFT = 0.16;
const STEP_PIXELS = 0.8;
const STEERING_RATE = 0.06;
const PAINT_OPACITY = 0.7;
const BRISTLE_COUNT = 12;
const RELIEF_CONTRAST = 0.065;

interface Canvas {
  paint: RgbImage;
  /** The thickness of the paint. */
  relief: Plane;
  edgeAngles: Plane;
  /** Scales the brushes' `minError`, the color jitter and the relief at each pixel. */
  tolerances: Plane;
}

interface Stroke {
  color: Color;
  /** The thickness that each bristle leaves. */
  bristles: number[];
}

interface StrokePoint {
  x: number;
  y: number;
  angle: number;
  radius: number;
}

/** Follows the edges from `start` for `length` pixels, backwards if negative, and tapers towards the end. */
function traceStroke(
  { edgeAngles }: Canvas,
  reference: RgbImage,
  start: StrokePoint,
  length: number,
): StrokePoint[] {
  const startColor = getColor(reference, edgeAngles.getIndex(start.x, start.y));
  const step = Math.sign(length) * STEP_PIXELS;
  const points: StrokePoint[] = [];
  let { x, y, angle } = start;
  for (let distance = 0; distance < Math.abs(length); distance += STEP_PIXELS) {
    const index = edgeAngles.getIndex(x, y);
    if (distance > start.radius / 2 && measureColorDistance(reference, index, startColor) > MAX_COLOR_DRIFT)
      break;
    points.push({ x, y, angle, radius: start.radius * Math.sqrt(1 - (distance / length) ** 4) });
    // The doubled difference treats an edge and its reverse as the same direction.
    angle += STEERING_RATE * Math.sin(2 * (edgeAngles.get(index) - angle));
    x += Math.cos(angle) * step;
    y += Math.sin(angle) * step;
  }
  return points;
}

/** Paints the line across the stroke at one of its points. */
function paintCrossSection(
  { paint, relief }: Canvas,
  { color, bristles }: Stroke,
  { x, y, angle, radius }: StrokePoint,
): void {
  const normalX = -Math.sin(angle);
  const normalY = Math.cos(angle);
  for (let offset = -radius; offset < radius; offset += STEP_PIXELS) {
    const index = relief.getIndex(x + normalX * offset, y + normalY * offset);
    const opacity = clamp(radius - Math.abs(offset) + 0.3) * PAINT_OPACITY;
    const bristleIndex = Math.floor(((offset + radius) / (2 * radius)) * BRISTLE_COUNT);
    paint[0].blend(index, color[0], opacity);
    paint[1].blend(index, color[1], opacity);
    paint[2].blend(index, color[2], opacity);
    relief.blend(index, bristles[bristleIndex] ?? 0, opacity);
  }
}

function createStroke(color: Color, jitter: number, random: Random): Stroke {
  const brightness = 1 + (random() - 0.5) * jitter;
  const thickness = random();
  return {
    color: buildRgb((channel) => clamp(color[channel] * (brightness + (random() - 0.5) * jitter * 0.4))),
    bristles: Array.from({ length: BRISTLE_COUNT }, () => thickness + random() / 2),
  };
}

function paintLayer(canvas: Canvas, image: RgbImage, brush: (typeof BRUSHES)[number], random: Random): void {
  const { paint, edgeAngles, tolerances } = canvas;
  const { width, height, unitPixels } = edgeAngles;
  const reference = blurImage(image, brush.radiusUnits / 3);
  const radius = Math.max(STEP_PIXELS, brush.radiusUnits * unitPixels);
  const attemptCount = (brush.strokeDensity * width * height) / radius ** 2;

  for (let attempt = 0; attempt < attemptCount; attempt++) {
    const x = random() * width;
    const y = random() * height;
    const index = edgeAngles.getIndex(x, y);
    const color = getColor(reference, index);
    if (measureColorDistance(paint, index, color) < brush.minError * tolerances.get(index)) continue;

    const stroke = createStroke(color, COLOR_JITTER * tolerances.get(index), random);
    const start = { x, y, angle: edgeAngles.get(index), radius };
    for (const direction of [1, -1]) {
      const points = traceStroke(canvas, reference, start, direction * radius * mix(1.5, 3.5, random()));
      for (const point of points) paintCrossSection(canvas, stroke, point);
    }
  }
}

export function paintOil(photo: RgbImage, random: Random): RgbImage {
  const image = saturateCoolColors(photo, 1.3);
  const luma = computeLuma(photo);
  const canvas: Canvas = {
    paint: blurImage(image, 10),
    relief: luma.createFilled(0),
    edgeAngles: computeEdgeAngles(luma, 5),
    // Warm tolerances shrink with luma, so that a dark face gets as much detail as a light one.
    tolerances: computeWarmMask(photo).map((warmth, index) =>
      mix(COOL_TOLERANCE_FACTOR, 0.25 + luma.get(index), warmth),
    ),
  };
  for (const brush of BRUSHES) paintLayer(canvas, image, brush, random);

  const relief = blurPlane(canvas.relief, 0.7);
  const slopes = relief.map(
    (_value, index) => relief.getNeighbor(index, 1, 1) - relief.getNeighbor(index, -1, -1),
  );
  return mapImage(
    canvas.paint,
    (value, index) => value * (1 + RELIEF_CONTRAST * (1 + canvas.tolerances.get(index)) * slopes.get(index)),
  );
}

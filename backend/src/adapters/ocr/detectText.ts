import {
  findMinimumAreaRect,
  getArea,
  getCorners,
  rotatePoint,
  type Point,
  type RotatedRect,
} from "./geometry";
import type { Network } from "./networks";
import { resizeRaster, type Raster } from "./raster";

const INPUT_SIDE_PIXELS = 960;
const INPUT_STRIDE_PIXELS = 32;
const MAX_UPSCALE = 1.5;
const NORMALIZATION = { means: [0.485, 0.456, 0.406], deviations: [0.229, 0.224, 0.225] };
const MIN_PIXEL_PROBABILITY = 0.3;
const MIN_REGION_PROBABILITY = 0.5;
const MIN_REGION_PIXELS = 12;
/** The detector marks a shrunken core of each line. This ratio of area to perimeter restores the margin. */
const UNCLIP_RATIO = 1.6;
const MIN_MERGE_HEIGHT_RATIO = 0.65;
const MAX_MERGE_OFFSET_RATIO = 0.3;

interface Region {
  outline: Point[];
  pixelCount: number;
  probabilitySum: number;
}

/** Flood-fills the text region at `startIndex`, and marks its pixels in `visited`. */
function traceRegion(probabilities: Float32Array, width: number, startIndex: number, visited: Uint8Array) {
  const region: Region = { outline: [], pixelCount: 0, probabilitySum: 0 };
  const pendingIndexes = [startIndex];
  visited[startIndex] = 1;
  for (const index of pendingIndexes) {
    const x = index % width;
    const neighbors = [x > 0 ? index - 1 : -1, x < width - 1 ? index + 1 : -1, index - width, index + width];
    const textNeighbors = neighbors.filter((other) => (probabilities[other] ?? 0) >= MIN_PIXEL_PROBABILITY);
    for (const neighbor of textNeighbors) {
      if (!visited[neighbor]) pendingIndexes.push(neighbor);
      visited[neighbor] = 1;
    }
    if (textNeighbors.length < neighbors.length) region.outline.push({ x, y: Math.floor(index / width) });
    region.pixelCount += 1;
    region.probabilitySum += probabilities[index] ?? 0;
  }
  return region;
}

function findRegions(probabilities: Float32Array, width: number): Region[] {
  const visited = new Uint8Array(probabilities.length);
  const regions: Region[] = [];
  probabilities.forEach((probability, index) => {
    if (probability >= MIN_PIXEL_PROBABILITY && !visited[index]) {
      regions.push(traceRegion(probabilities, width, index, visited));
    }
  });
  return regions.filter(
    ({ pixelCount, probabilitySum }) =>
      pixelCount >= MIN_REGION_PIXELS && probabilitySum / pixelCount >= MIN_REGION_PROBABILITY,
  );
}

function encloseRegion({ outline }: Region, scale: Point): RotatedRect {
  const core = findMinimumAreaRect(
    outline.map(({ x, y }) => ({ x: (x + 0.5) * scale.x, y: (y + 0.5) * scale.y })),
  );
  const width = core.width + scale.x;
  const height = core.height + scale.y;
  const margin = (width * height * UNCLIP_RATIO) / (width + height);
  return { ...core, width: width + margin, height: height + margin };
}

function overlapsOnOneLine(first: RotatedRect, second: RotatedRect): boolean {
  const [wide, narrow] = first.width > second.width ? [first, second] : [second, first];
  const minHeight = Math.min(wide.height, narrow.height);
  const offset = rotatePoint(
    { x: narrow.center.x - wide.center.x, y: narrow.center.y - wide.center.y },
    -wide.angle,
  );
  return (
    wide.width >= wide.height &&
    minHeight >= MIN_MERGE_HEIGHT_RATIO * Math.max(wide.height, narrow.height) &&
    Math.abs(offset.y) <= MAX_MERGE_OFFSET_RATIO * minHeight &&
    Math.abs(offset.x) <= (wide.width + narrow.width) / 2
  );
}

/** Without this, a letter in the overlap of two rectangles is read twice. */
function mergeOverlappingRects(rects: RotatedRect[]): RotatedRect[] {
  let mergedRects: RotatedRect[] = [];
  for (const rect of rects) {
    const overlapping = mergedRects.filter((other) => overlapsOnOneLine(rect, other));
    mergedRects = mergedRects.filter((other) => !overlapping.includes(other));
    mergedRects.push(findMinimumAreaRect([rect, ...overlapping].flatMap(getCorners)));
  }
  return mergedRects;
}

/** Returns a rectangle around each line of text in `raster`, largest first. */
export async function detectText(detector: Network, raster: Raster): Promise<RotatedRect[]> {
  const zoom = Math.min(MAX_UPSCALE, INPUT_SIDE_PIXELS / Math.max(raster.width, raster.height));
  const toInputSize = (size: number) =>
    Math.max(1, Math.round((size * zoom) / INPUT_STRIDE_PIXELS)) * INPUT_STRIDE_PIXELS;
  const input = await resizeRaster(raster, toInputSize(raster.width), toInputSize(raster.height));
  const probabilities = await detector({
    raster: input,
    normalization: NORMALIZATION,
    paddedWidth: input.width,
  });

  const scale = { x: raster.width / input.width, y: raster.height / input.height };
  const rects = findRegions(probabilities, input.width).map((region) => encloseRegion(region, scale));
  return mergeOverlappingRects(rects).sort((left, right) => getArea(right) - getArea(left));
}

import { createInkMask } from "./inkMask";
import type { Raster } from "./raster";

/** The part of a line's height that a stroke crosses. An underline or a ruled line lies below it. */
const BAND_TOP = 0.3;
const BAND_BOTTOM = 0.66;
/** A stroke may rise or fall one row in this many columns, which is too flat to follow the letters. */
const COLUMNS_PER_STEP = 6;
/** The letters of one short, bold word can cover most of a path by themselves, so it needs more. */
const MIN_STROKE_COVERAGE = { shortLine: 0.95, longLine: 0.87 };
const MIN_LONG_LINE_ASPECT_RATIO = 5;
const MIN_ASPECT_RATIO = 2;

/** Whether an unbroken, nearly level stroke runs through the middle of `line`, a crop of one line of text. */
export function hasStrikeThrough(line: Raster): boolean {
  const { width, height } = line;
  if (width < MIN_ASPECT_RATIO * height) return false;
  const inkMask = createInkMask(line);
  const firstRow = Math.round(height * BAND_TOP);
  // The margins hold the crop's padding, and a bullet or number that the stroke may leave out.
  const firstColumn = Math.round(Math.min(1.25 * height, width / 6));
  const stepCount = Math.floor((width - firstColumn - height / 3) / COLUMNS_PER_STEP);

  // For each row of the band, the most ink on any path that ends there.
  let pathInk = new Array<number>(Math.round(height * BAND_BOTTOM) - firstRow).fill(0);
  for (let step = 0; step < stepCount; step++) {
    pathInk = pathInk.map((ink, row, previous) => {
      const start = (firstRow + row) * width + firstColumn + step * COLUMNS_PER_STEP;
      const stepInk = inkMask.subarray(start, start + COLUMNS_PER_STEP).reduce((sum, value) => sum + value);
      return stepInk + Math.max(ink, previous[row - 1] ?? 0, previous[row + 1] ?? 0);
    });
  }
  const minCoverage =
    MIN_STROKE_COVERAGE[width < MIN_LONG_LINE_ASPECT_RATIO * height ? "shortLine" : "longLine"];
  return Math.max(...pathInk) >= minCoverage * stepCount * COLUMNS_PER_STEP;
}

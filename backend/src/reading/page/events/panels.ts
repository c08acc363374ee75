import { findMinimum, getVerticalGap, overlapsHorizontally, sharesRow } from "../layout/bounds";
import type { Segment } from "../layout/segments";

/** Beyond the first and last dates, a gap of this many line heights ends a panel. */
const MAX_OUTER_GAP = 1.5;
/** With even spacing a date is taken to start its panel, so the gap above a date counts this much more. */
const DATE_GAP_BONUS = 0.3;

/** Returns the index in `column` at which the panel of the date at `dateIndex` starts. */
function findPanelStart(column: Segment[], dateIndex: number, previousDateIndex: number | undefined): number {
  if (previousDateIndex === undefined) {
    return column.findLastIndex(
      (_, index) => index <= dateIndex && getGapAbove(column, index) > MAX_OUTER_GAP,
    );
  }
  const indexes = [...column.keys()].slice(previousDateIndex + 1, dateIndex + 1);
  const getScore = (index: number) => getGapAbove(column, index) + (index === dateIndex ? DATE_GAP_BONUS : 0);
  return findMinimum(indexes, (index) => -getScore(index)) ?? dateIndex;
}

/** In line heights. */
function getGapAbove(column: Segment[], index: number): number {
  const [upper, lower] = [column[index - 1], column[index]];
  return upper && lower ? getVerticalGap(upper, lower) / Math.min(upper.height, lower.height) : Infinity;
}

/** On a page with several dates, returns the segments that describe the event of `dateLine`. */
export function findPanel<T extends Segment>(dateLine: T, dateLines: T[], segments: T[]): T[] {
  const datesBeside = dateLines.filter((other) => other !== dateLine && sharesRow(other, dateLine));
  const column = segments.filter(
    (segment) =>
      overlapsHorizontally(segment, dateLine) &&
      !datesBeside.some((other) => overlapsHorizontally(segment, other)),
  );
  const dateIndex = column.indexOf(dateLine);
  const dateIndexes = column.flatMap((segment, index) => (dateLines.includes(segment) ? index : []));
  const previousDateIndex = dateIndexes.findLast((index) => index < dateIndex);
  const nextDateIndex = dateIndexes.find((index) => index > dateIndex);

  const startIndex = findPanelStart(column, dateIndex, previousDateIndex);
  if (nextDateIndex !== undefined)
    return column.slice(startIndex, findPanelStart(column, nextDateIndex, dateIndex));
  const endIndex = column.findIndex(
    (_, index) => index > dateIndex && getGapAbove(column, index) > MAX_OUTER_GAP,
  );
  return column.slice(startIndex, endIndex < 0 ? undefined : endIndex);
}

import type { TextBlock } from "../../prose";
import { splitWords } from "../../text";
import {
  findMinimum,
  getCenterX,
  getMedian,
  getVerticalGap,
  groupRows,
  groupStacks,
  sharesRow,
} from "../layout/bounds";
import { estimateFontSize, joinTexts, mergeSegments, type Segment } from "../layout/segments";
import { hasCalendarDate, listContentWords, type DatedSegment } from "./datedSegments";

const MIN_HEADING_PROMINENCE = 1.25;
/** In line heights. A wider gap separates paragraphs. */
const MAX_LINE_GAP = 0.6;
const MIN_WRAPPED_WORD_COUNT = 5;
/** A wrapped line is at least this fraction as wide as the line after it. */
const MIN_WRAPPED_WIDTH_RATIO = 0.8;
const MIN_TABLE_COLUMN_COUNT = 3;

function startsEntry(line: DatedSegment): boolean {
  return (
    (hasCalendarDate(line) && listContentWords(line.lead).length === 0) ||
    /^(?:[-•·*]|[\w ]{2,15}: )/.test(line.text)
  );
}

function continuesParagraph(upper: DatedSegment, lower: DatedSegment): boolean {
  const isSameSize = estimateFontSize(upper) < MIN_HEADING_PROMINENCE * estimateFontSize(lower);
  if (!isSameSize || getVerticalGap(upper, lower) > MAX_LINE_GAP * lower.height) return false;
  if (/(?:,| (?:on|at|by|the|for|of|and|is|to|in))$/.test(upper.text)) return true;
  if (startsEntry(lower) || (hasCalendarDate(upper) && hasCalendarDate(lower) && /^\p{Lu}/u.test(lower.text)))
    return false;
  return (
    splitWords(upper.text).length >= MIN_WRAPPED_WORD_COUNT &&
    upper.width >= MIN_WRAPPED_WIDTH_RATIO * lower.width
  );
}

/** A row that crosses several date lists holds one entry for each date. */
function splitRowAtDates(row: DatedSegment[]): DatedSegment[][] {
  const describedCount = row.filter(({ remainder }) => listContentWords(remainder).length > 0).length;
  if (row.filter(hasCalendarDate).length < 2 || describedCount < 2) return [row];
  const isDateFirst = row.findIndex(hasCalendarDate) === 0;
  const entries: DatedSegment[][] = [[]];
  for (const cell of row) {
    if (isDateFirst && hasCalendarDate(cell)) entries.push([]);
    entries.at(-1)?.push(cell);
    if (!isDateFirst && hasCalendarDate(cell)) entries.push([]);
  }
  return entries.filter((entry) => entry.length > 0);
}

/** Returns one text for each cell of `header`, so that an empty cell does not shift the ones after it. */
function alignCells(row: Segment[], header: Segment[]): string[] {
  const findHeaderCell = (cell: Segment) =>
    findMinimum(header, (other) =>
      Math.min(Math.abs(other.x - cell.x), Math.abs(getCenterX(other) - getCenterX(cell))),
    );
  return header.map((headerCell) => joinTexts(row.filter((cell) => findHeaderCell(cell) === headerCell)));
}

/**
 * Each paragraph keeps the bounds of its first line, so that it stays in the row of the cells beside that
 * line.
 */
function joinParagraphs(segments: DatedSegment[]): DatedSegment[] {
  const hasDateBeside = (line: DatedSegment) =>
    segments.some(
      (other) => other !== line && sharesRow(other, line) && hasCalendarDate(other) && other.remainder === "",
    );
  const paragraphs = groupStacks(
    segments,
    (upper, lower) => continuesParagraph(upper, lower) && !hasDateBeside(lower),
  );
  return paragraphs.map((lines) => {
    const { text, sourceBoxes } = mergeSegments(lines);
    return { ...lines[0], text, sourceBoxes };
  });
}

/** Turns positioned text into the paragraphs, list lines and table rows that the prose reader takes. */
export function buildTextBlocks(segments: DatedSegment[]): TextBlock[] {
  const bodySize = getMedian(segments.map(estimateFontSize));
  const headings = segments.filter(
    (segment) => estimateFontSize(segment) >= MIN_HEADING_PROMINENCE * bodySize,
  );
  const rows = groupRows(joinParagraphs(segments)).flatMap(splitRowAtDates);
  const header = rows.find(
    (row) => row.length >= MIN_TABLE_COLUMN_COUNT && !row.some(({ when }) => when.day ?? when.time),
  );

  return rows.map((row, index) => {
    const line = mergeSegments(row);
    const previous = rows[index - 1]?.[0];
    const block = {
      text: line.text,
      sourceBoxes: line.sourceBoxes,
      isAttached: previous !== undefined && getVerticalGap(previous, line) < MAX_LINE_GAP * line.height,
    };
    if (row.length === 1) return { ...block, isHeading: headings.some(({ text }) => text === line.text) };
    return { ...block, cells: header ? alignCells(row, header) : row.map(({ text }) => text) };
  });
}

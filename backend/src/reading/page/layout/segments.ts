import type { DraftWarning, Proposal, SourceBox } from "@wrenhouse/domain";
import type { Bounds, PositionedLine } from "../positionedLine";
import { getRight, getUnion, groupRows } from "./bounds";

/** A horizontal gap of more line heights than this separates cells or columns, not words. */
const MAX_WORD_GAP = 1.1;
const MIN_JOINED_HEIGHT_RATIO = 0.55;
/** Letters seem wider than this only where OCR has dropped some. */
const MAX_LETTER_ASPECT_RATIO = 0.7;
const MIN_TRUSTED_CONFIDENCE = 0.88;

/** Text that belongs together: a line, a table cell, or several lines that were merged. */
export interface Segment extends Bounds {
  text: string;
  confidence: number;
  sourceBoxes: SourceBox[];
  isCrossedOut: boolean;
  isChecked?: boolean;
}

export function toSegment({ sourceBox, isCrossedOut = false, ...line }: PositionedLine): Segment {
  return { ...line, isCrossedOut, sourceBoxes: sourceBox ? [sourceBox] : [] };
}

export function joinTexts(segments: readonly Segment[], separator = " "): string {
  return segments.map(({ text }) => text).join(separator);
}

function getLengthWeightedMean(segments: readonly Segment[], getValue: (segment: Segment) => number): number {
  const total = segments.reduce((sum, segment) => sum + getValue(segment) * segment.text.length, 0);
  return total / Math.max(1, joinTexts(segments, "").length);
}

export function mergeSegments(segments: readonly Segment[]): Segment {
  return {
    ...getUnion(segments),
    text: joinTexts(segments),
    confidence: getLengthWeightedMean(segments, ({ confidence }) => confidence),
    sourceBoxes: segments.flatMap(({ sourceBoxes }) => sourceBoxes),
    isCrossedOut: getLengthWeightedMean(segments, ({ isCrossedOut }) => Number(isCrossedOut)) > 0.5,
    // A checkbox belongs to the first words after it.
    isChecked: segments.find(({ text }) => text.length > 1)?.isChecked,
  };
}

function mergeLine(fragments: Segment[]): Segment {
  const line = mergeSegments(fragments);
  return line.sourceBoxes.length > 1 ? { ...line, sourceBoxes: [getUnion(line.sourceBoxes)] } : line;
}

function continuesLine(left: Segment, right: Segment): boolean {
  const heightRatio = Math.min(left.height, right.height) / Math.max(left.height, right.height);
  const meanHeight = (left.height + right.height) / 2;
  return heightRatio >= MIN_JOINED_HEIGHT_RATIO && right.x - getRight(left) <= MAX_WORD_GAP * meanHeight;
}

/**
 * Joins the pieces of each line that OCR found separately, and returns the segments in reading order. A piece
 * that `isIncomplete` accepts is joined to the next across any gap.
 */
export function joinFragments(
  fragments: readonly Segment[],
  isIncomplete?: (text: string) => boolean,
): Segment[] {
  return groupRows(fragments).flatMap((row) => {
    const runs: Segment[][] = [];
    row.forEach((fragment, index) => {
      const previous = row[index - 1];
      if (previous && (continuesLine(previous, fragment) || isIncomplete?.(previous.text)))
        runs.at(-1)?.push(fragment);
      else runs.push([fragment]);
    });
    return runs.map(mergeLine);
  });
}

/** A line's height depends on its ascenders and descenders, so the width of its letters is averaged in. */
export function estimateFontSize({ text, width, height }: Segment): number {
  const letterWidth = Math.min(MAX_LETTER_ASPECT_RATIO * height, width / text.length);
  return Math.sqrt(height * letterWidth);
}

/** Returns the part of a proposal that says where it came from. Low confidence becomes a warning on `field`. */
export function describeSource(
  segments: readonly Segment[],
  field: string,
  warnings: DraftWarning[] = [],
): Pick<Proposal, "rawText" | "sourceBoxes" | "warnings"> {
  const isDoubtful = segments.some(({ confidence }) => confidence < MIN_TRUSTED_CONFIDENCE);
  const doubt = { field, message: "Some words were hard to read. Check them against the photo." };
  return {
    rawText: joinTexts(segments, "\n"),
    sourceBoxes: [...new Set(segments.flatMap(({ sourceBoxes }) => sourceBoxes))],
    warnings: isDoubtful ? [...warnings, doubt] : warnings,
  };
}

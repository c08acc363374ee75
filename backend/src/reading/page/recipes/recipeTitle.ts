import { cleanTitle, splitWords } from "../../text";
import { getVerticalGap, groupStacks } from "../layout/bounds";
import { estimateFontSize, joinTexts, type Segment } from "../layout/segments";
import { hasUnit } from "./quantities";
import { classifyLine } from "./recipeLines";

const MAX_TITLE_WORD_COUNT = 9;
/** The title is among this many first lines. */
const TITLE_LINE_COUNT = 5;
const MIN_TITLE_CONFIDENCE = 0.75;
const MIN_TITLE_SIZE_RATIO = 0.8;
const MIN_TITLE_PROMINENCE = 1.3;
const TITLE_LABEL = /^(?:recipe(?: for)?|title|name)\b:? ?/i;

/** A title may start with a cooking verb, as "Roast Chicken" does. */
function canBeTitle({ text, confidence }: Segment): boolean {
  return (
    confidence >= MIN_TITLE_CONFIDENCE &&
    ["text", "step"].includes(classifyLine(text)) &&
    /\p{L}{3}/u.test(text.replace(TITLE_LABEL, "")) &&
    splitWords(text).length <= MAX_TITLE_WORD_COUNT
  );
}

export function findTitleLines(segments: Segment[]): Segment[] {
  const firstMeasuredIndex = segments.findIndex(({ text }) => /^\d/.test(text) && hasUnit(text));
  const candidates = segments.slice(0, firstMeasuredIndex).slice(0, TITLE_LINE_COUNT).filter(canBeTitle);
  const maxSize = Math.max(...candidates.map(estimateFontSize));
  const firstLine = candidates.find((segment) => estimateFontSize(segment) >= MIN_TITLE_SIZE_RATIO * maxSize);
  if (!firstLine) return [];

  // Only large type is taken to wrap, since on a card the second line is as large as the first.
  const smallestSize = Math.min(...segments.map(estimateFontSize));
  const minSize = Math.max(MIN_TITLE_SIZE_RATIO * maxSize, MIN_TITLE_PROMINENCE * smallestSize);
  const largeLines = candidates.filter(
    (segment) => segment === firstLine || estimateFontSize(segment) >= minSize,
  );
  const stacks = groupStacks(largeLines, (upper, lower) => getVerticalGap(upper, lower) < lower.height / 2);
  return stacks.find((stack) => stack.includes(firstLine)) ?? [];
}

export function formatTitle(titleLines: Segment[]): string {
  return cleanTitle(joinTexts(titleLines).replace(TITLE_LABEL, "")) || "Untitled recipe";
}

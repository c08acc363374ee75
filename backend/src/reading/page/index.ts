import { MAX_NOTES_LENGTH, type CaptureIntent, type Proposal } from "@wrenhouse/domain";
import { collapseSpaces, getReferenceDay, type ReadingContext } from "../text";
import { readEvents } from "./events";
import { isConversation } from "./events/conversation";
import { groupRows } from "./layout/bounds";
import {
  describeSource,
  joinFragments,
  joinTexts,
  mergeSegments,
  toSegment,
  type Segment,
} from "./layout/segments";
import { isList, readList } from "./lists";
import { startsWithVerb } from "./lists/listLines";
import { repairMisreadings } from "./misreadings";
import type { PageContext } from "./pageContext";
import { truncatePage } from "./pageLimits";
import type { PositionedLine } from "./positionedLine";
import { readMenu } from "./recipes/menu";
import { isRecipe, readRecipe } from "./recipes/recipe";
import { omitScreenControls } from "./screenshots";

/** Print and hand-printing score above this, and cursive scores below it. */
const MIN_LEGIBLE_CONFIDENCE = 0.83;
const NOTE_LENGTH_WARNING = {
  field: "text",
  message: "This is too long for one note, so its end is missing.",
};
const DOT_LEADER = /[.…·](?: ?[.…·]){3,}/g;

/** A PDF's text can have no-break and repeated spaces. Only recognized text has misreadings. */
function toCleanSegment(line: PositionedLine): Segment {
  const text = collapseSpaces(line.text.replace(DOT_LEADER, " - "));
  return toSegment({ ...line, text: line.confidence < 1 ? repairMisreadings(text) : text });
}

function listRows(lines: PositionedLine[]): Segment[] {
  return groupRows(lines.map(toSegment)).map(mergeSegments);
}

/** Returns the page's text exactly as it was recognized, one row to a line. */
export function getPageText(lines: PositionedLine[]): string {
  return joinTexts(listRows(lines), "\n").slice(0, MAX_NOTES_LENGTH);
}

function readNote(lines: PositionedLine[]): Proposal[] {
  const rows = listRows(lines);
  const warnings = joinTexts(rows).length > MAX_NOTES_LENGTH ? [NOTE_LENGTH_WARNING] : [];
  return [
    { kind: "memory", payload: { text: getPageText(lines) }, ...describeSource(rows, "text", warnings) },
  ];
}

function readRecipeOrMenu(fragments: Segment[], { recipes }: PageContext): Proposal[] {
  const proposals = readRecipe(fragments);
  return proposals.length > 0 ? proposals : readMenu(fragments, recipes);
}

/** Labels and cards have dates too, such as when a thing was bought or expires, but ask for nothing. */
function isPlan({ kind, payload }: Proposal, context: ReadingContext): boolean {
  const { title = "", start = "" } = payload as { title?: string; start?: string };
  return kind === "event" ? title !== "" && start >= getReferenceDay(context) : startsWithVerb(title);
}

/** Tries the kinds of page from the most distinctive to the least. */
function readAnyPage(fragments: Segment[], context: PageContext): Proposal[] {
  if (isRecipe(fragments)) return readRecipe(fragments);
  if (isList(fragments, context) && !isConversation(joinFragments(fragments)))
    return readList(fragments, context);
  const proposals = readEvents(fragments, context);
  if (proposals.some((proposal) => isPlan(proposal, context))) return proposals;
  return fragments.some(({ text }) => /\bmenu\b/i.test(text)) ? readMenu(fragments, context.recipes) : [];
}

/**
 * Reads one page as `intent` says. Returns no proposals if the page is illegible or holds nothing of that
 * kind.
 */
export function readPage(lines: PositionedLine[], intent: CaptureIntent, context: PageContext): Proposal[] {
  const segments = truncatePage(lines)
    .map(toCleanSegment)
    .filter(({ text }) => text !== "");
  const fragments = omitScreenControls(segments, context);
  const { text, confidence } = mergeSegments(fragments);
  if (confidence < MIN_LEGIBLE_CONFIDENCE || !/[\p{L}\p{N}]{2}/u.test(text)) return [];

  switch (intent) {
    case "event":
      return readEvents(fragments, context);
    case "tasks":
      return readList(fragments, context);
    case "recipe":
      return readRecipeOrMenu(fragments, context);
    case "memory":
      return readNote(lines);
    case "auto": {
      const proposals = readAnyPage(fragments, context);
      return proposals.length > 0 ? proposals : readNote(lines);
    }
  }
}

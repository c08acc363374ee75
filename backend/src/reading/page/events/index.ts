import type { Proposal } from "@wrenhouse/domain";
import { readProse } from "../../prose";
import type { ReadingContext } from "../../text";
import { describeSource, joinFragments, type Segment } from "../layout/segments";
import type { PageContext } from "../pageContext";
import { isConversation, readConversation } from "./conversation";
import {
  annotateDates,
  hasCalendarDate,
  isDeadline,
  isIncidentalDate,
  type DatedSegment,
} from "./datedSegments";
import { findFlyerDateLines } from "./dateLines";
import { readFlyer } from "./flyer";
import { findHeadline } from "./headline";
import { attachLabels } from "./labels";
import { readMonthGrid } from "./monthGrid";
import { applyMonthHeadings } from "./monthHeadings";
import { buildTextBlocks } from "./textBlocks";
import { applyWeekRange } from "./weekPlan";

function annotateRelevantDates(segments: Segment[], context: ReadingContext): DatedSegment[] {
  const datedSegments = segments.map((segment) => annotateDates(segment, context));
  return applyWeekRange(datedSegments, context).filter((segment) => !isIncidentalDate(segment, context));
}

function addConfidenceWarning(proposal: Proposal, segments: Segment[]): Proposal {
  const sources = segments.filter(({ sourceBoxes }) =>
    sourceBoxes.some((box) => proposal.sourceBoxes?.includes(box)),
  );
  return { ...proposal, warnings: describeSource(sources, "title", proposal.warnings).warnings };
}

/** A flyer's small print can hold deadlines, and events on other days. */
function readFlyerWithSmallPrint(
  segments: DatedSegment[],
  dateLines: DatedSegment[],
  context: PageContext,
): Proposal[] {
  const isOtherDay = (segment: DatedSegment) =>
    hasCalendarDate(segment) && !dateLines.some(({ when }) => when.day === segment.when.day);
  const deadlines = segments.filter(isDeadline);
  const otherEvents = segments.filter((segment) => !isDeadline(segment) && isOtherDay(segment));
  const mainText = segments.filter((segment) => !isDeadline(segment) && !isOtherDay(segment));

  const events = readFlyer(mainText, dateLines, context);
  const topic = events[0]?.payload.title as string | undefined;
  return [
    ...events,
    ...readProse(deadlines, context, { topic, senderName: context.senderName }),
    ...readProse(otherEvents, context),
  ];
}

/** Reads the events and deadlines of a month grid, a chat, a flyer, a schedule or a letter. */
export function readEvents(fragments: Segment[], context: PageContext): Proposal[] {
  const gridEvents = readMonthGrid(fragments, context);
  if (gridEvents) return gridEvents;

  const lines = applyMonthHeadings(joinFragments(fragments));
  const segments = annotateRelevantDates(lines, context);
  if (isConversation(segments)) return readConversation(segments, context);

  if (findFlyerDateLines(segments).length > 0) {
    // Only now, because a table's header cells would pass for labels.
    const labelledSegments = annotateRelevantDates(attachLabels(lines), context);
    return readFlyerWithSmallPrint(labelledSegments, findFlyerDateLines(labelledSegments), context);
  }
  const preamble = segments.slice(
    0,
    Math.max(
      0,
      segments.findIndex(({ when }) => when.day),
    ),
  );
  const source = { topic: findHeadline(preamble)?.title, senderName: context.senderName };
  const proposals = readProse(buildTextBlocks(segments), context, source);
  return proposals.map((proposal) => addConfidenceWarning(proposal, segments));
}

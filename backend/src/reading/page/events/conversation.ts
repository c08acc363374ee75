import type { Proposal } from "@wrenhouse/domain";
import { buildEventPayload, listDateWarnings } from "../../dates";
import { readProse } from "../../prose";
import type { ReadingContext } from "../../text";
import { groupRows } from "../layout/bounds";
import { describeSource, type Segment } from "../layout/segments";
import { isDeadline, type DatedSegment } from "./datedSegments";
import { buildTextBlocks } from "./textBlocks";
import { findVenue } from "./venue";

/** In line heights. */
const MAX_EDGE_OFFSET = 0.25;
const MIN_REPLY_INDENT = 3;
const MAX_MESSAGE_HEIGHT = 1.5;
const MIN_INCOMING_LINE_COUNT = 3;

/** Returns the segments from the first to the last of several that share a left edge. */
function findMessageLines(segments: Segment[]): Segment[] {
  const alignedIndexes = segments
    .map(({ x, height }) =>
      segments.flatMap((other, index) => (Math.abs(other.x - x) < MAX_EDGE_OFFSET * height ? index : [])),
    )
    .find((indexes) => indexes.length >= MIN_INCOMING_LINE_COUNT);
  return alignedIndexes ? segments.slice(Math.min(...alignedIndexes), Math.max(...alignedIndexes) + 1) : [];
}

/** A chat is one column in one type size, with a question, and with replies set against the right edge. */
export function isConversation(segments: Segment[]): boolean {
  const lines = findMessageLines(segments);
  const [first] = lines;
  return (
    first !== undefined &&
    groupRows(lines).length === lines.length &&
    lines.every(({ height }) => height < MAX_MESSAGE_HEIGHT * first.height) &&
    lines.some(({ text }) => text.includes("?")) &&
    lines.some(({ x }) => x - first.x > MIN_REPLY_INDENT * first.height)
  );
}

/** Reads the plan that a chat settles on: the last day and the last time that anyone names. */
export function readConversation(segments: DatedSegment[], context: ReadingContext): Proposal[] {
  // A line with nothing but a time is a message's timestamp.
  const messages = segments.filter(({ remainder }) => !/^(?:read|delivered|sent)?$/i.test(remainder));
  const proposals = readProse(buildTextBlocks(messages), context);
  const event = proposals.find(({ kind }) => kind === "event");
  const dayLine = messages.findLast((line) => line.when.day && !isDeadline(line));
  const timeLine = messages.findLast((line) => line.when.time && !isDeadline(line));
  if (!event || !dayLine || !timeLine) return proposals;

  const when = { ...dayLine.when, time: timeLine.when.time, endTime: timeLine.when.endTime };
  const venue = findVenue(messages, timeLine);
  const { title, location } = event.payload as { title: string; location: string | null };
  const schedule = buildEventPayload({ title, when, location: location ?? venue?.name }, context);
  const sources = [...new Set([dayLine, timeLine, ...(venue?.segments ?? [])])];
  const settledEvent = {
    ...event,
    ...describeSource(sources, "start", listDateWarnings(when, "start", context)),
    payload: { ...event.payload, ...schedule },
  };
  return [settledEvent, ...proposals.filter(({ kind }) => kind !== "event")];
}

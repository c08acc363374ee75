import type { Proposal } from "@wrenhouse/domain";
import { buildEventPayload, listDateWarnings } from "../../dates";
import { readProse } from "../../prose";
import type { ReadingContext } from "../../text";
import { describeSource } from "../layout/segments";
import { isDeadline, type DatedSegment } from "./datedSegments";
import { buildTextBlocks } from "./textBlocks";
import { findVenue } from "./venue";

/** Replies are indented by at least this many line heights, because they are set against the right edge. */
const MIN_REPLY_INDENT = 3;
const MIN_INCOMING_LINE_COUNT = 3;

/** A chat has a question, lines that share a left edge, and replies on the right between them. */
export function isConversation(segments: DatedSegment[]): boolean {
  const incoming = segments
    .map((line) => segments.filter((other) => Math.abs(other.x - line.x) < line.height / 4))
    .find((lines) => lines.length >= MIN_INCOMING_LINE_COUNT);
  const [first, last] = [incoming?.[0], incoming?.at(-1)];
  if (!first || !last) return false;
  const messages = segments.slice(segments.indexOf(first), segments.indexOf(last) + 1);
  const isUniform = messages.every(
    (line, index) =>
      line.y > (messages[index - 1]?.y ?? -Infinity) + line.height / 2 && line.height < 1.5 * first.height,
  );
  return (
    isUniform &&
    messages.some(({ text }) => text.endsWith("?")) &&
    messages.some(({ x }) => x - first.x > MIN_REPLY_INDENT * first.height)
  );
}

/** Reads the plan that a chat settles on: the last day and the last time that anyone names. */
export function readConversation(segments: DatedSegment[], context: ReadingContext): Proposal[] {
  const proposals = readProse(buildTextBlocks(segments), context);
  const event = proposals.find(({ kind }) => kind === "event");
  const planLines = segments.filter((line) => !isDeadline(line) && /\p{L}/u.test(line.remainder));
  const dayLine = planLines.findLast(({ when }) => when.day);
  const timeLine = planLines.findLast(({ when }) => when.time);
  if (!event || !dayLine || !timeLine) return proposals;

  const { time, endTime } = timeLine.when;
  const when = { ...dayLine.when, time, endTime };
  const venue = findVenue(
    segments.filter((line) => line.remainder === line.text),
    timeLine,
  );
  const { title, location } = event.payload as { title: string; location: string | null };
  const schedule = buildEventPayload({ title, when, location: location ?? venue?.name }, context);
  const sources = [...new Set([dayLine, timeLine, ...(venue?.segments ?? [])])];
  const source = describeSource(sources, "start", listDateWarnings(when, "start", context));
  return [
    { ...event, ...source, payload: { ...event.payload, ...schedule } },
    ...proposals.filter(({ kind }) => kind !== "event"),
  ];
}

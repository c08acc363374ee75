// Pure functions from a series' records to its records after an edit. The server stores the difference, and the
// phone shows the same difference while the edit waits in its outbox.
import { z } from "zod";
import { daySchema, deriveUuid, NEVER_EDITED } from "../records";
import { formatRrule, isRecurrenceDay, moveRule } from "../recurrence";
import { addDays, type Day } from "../time";
import type { CalendarEvent, EventFields } from "./event";
import { findFirstOccurrence, findSegmentDay, type SeriesOccurrence } from "./findOccurrence";
import {
  getSegmentBoundary,
  getSegmentRule,
  isSeriesSegment,
  type Series,
  type SeriesSegment,
} from "./series";
import { getWallClock, moveSpanToDay } from "./timeSpan";

export const occurrenceSelectionSchema = z.object({
  originalDay: daySchema,
  scope: z.enum(["this", "following", "all"]).default("this"),
});
export type OccurrenceSelection = z.infer<typeof occurrenceSelectionSchema>;
export type SeriesScope = OccurrenceSelection["scope"];

export interface SeriesEditTarget {
  series: Series;
  occurrence: SeriesOccurrence;
  scope: SeriesScope;
  timeZone: string;
}

function replaceRecord(series: Series, record: CalendarEvent): Series {
  return [...series.filter((event) => event.id !== record.id), record];
}

function isOnOrAfter(event: CalendarEvent, day: Day): boolean {
  return event.originalDay !== null && event.originalDay >= day;
}

function buildOverride(occurrence: SeriesOccurrence, changes: Partial<CalendarEvent>): CalendarEvent {
  const { key, segment, ...event } = occurrence;
  const id = deriveUuid(event.seriesId, event.originalDay, "this");
  return { ...event, ...changes, id, rrule: null, editedAt: NEVER_EDITED };
}

/** Returns the segment that starts with `occurrence`: its own, or a new one that continues it. */
function getSegmentStartingAt(occurrence: SeriesOccurrence, timeZone: string): SeriesSegment {
  const { segment, seriesId, originalDay, rrule } = occurrence;
  if (findSegmentDay(segment, timeZone) === originalDay || isOnOrAfter(segment, originalDay)) return segment;
  return {
    ...segment,
    ...moveSpanToDay(segment, originalDay, timeZone),
    id: deriveUuid(seriesId, originalDay, "following"),
    editedAt: NEVER_EDITED,
    seriesId,
    originalDay,
    rrule,
  };
}

function endSeriesBefore(series: Series, day: Day): Series {
  const endRule = (segment: SeriesSegment) =>
    formatRrule({ ...getSegmentRule(segment), until: addDays(day, -1), count: null });
  return series
    .filter((event) => !isOnOrAfter(event, day))
    .map((event) => (isSeriesSegment(event) ? { ...event, rrule: endRule(event) } : event));
}

/** Applies `changes` to `event`, which stays on its own day and keeps its rule. */
function applyDetails(
  event: CalendarEvent,
  target: SeriesEditTarget,
  changes: Partial<EventFields>,
): CalendarEvent {
  const { occurrence, timeZone } = target;
  const span = changes.start === undefined ? event : { ...occurrence, ...changes };
  const { start, end } = moveSpanToDay(span, getWallClock(event.start, timeZone).day, timeZone);
  return { ...event, ...changes, start, end, rrule: event.rrule };
}

/** Makes `segment` the last one from `day` on. Overrides remain only on the days that it still has. */
function replaceScheduleFrom(series: Series, day: Day, segment: SeriesSegment, timeZone: string): Series {
  const firstDay = getWallClock(segment.start, timeZone).day;
  const isStillScheduled = (event: CalendarEvent) =>
    !isSeriesSegment(event) && isRecurrenceDay(getSegmentRule(segment), firstDay, event.originalDay ?? day);
  return replaceRecord(
    series.filter((event) => !isOnOrAfter(event, day) || isStillScheduled(event)),
    segment,
  );
}

function stopRepeating(
  { series, occurrence, timeZone }: SeriesEditTarget,
  changes: Partial<EventFields>,
): Series {
  const lastEvent = buildOverride(occurrence, changes);
  return findFirstOccurrence(series, timeZone)?.key === occurrence.key
    ? [{ ...lastEvent, id: occurrence.seriesId, seriesId: null, originalDay: null }]
    : replaceRecord(endSeriesBefore(series, addDays(occurrence.originalDay, 1)), lastEvent);
}

/**
 * `changes` are those of the target occurrence, as `diffFields` gives them. Details and the time of day apply to the
 * whole scope. A new day or rule applies from the target on, so that earlier occurrences keep their days.
 */
export function changeOccurrences(target: SeriesEditTarget, changes: Partial<EventFields>): Series {
  const { series, occurrence, scope, timeZone } = target;
  if (scope === "this") return replaceRecord(series, buildOverride(occurrence, changes));
  if (changes.rrule === null) return stopRepeating(target, changes);

  const { originalDay } = occurrence;
  const startDay = getWallClock(changes.start ?? occurrence.start, timeZone).day;
  const newDay = startDay === getWallClock(occurrence.start, timeZone).day ? originalDay : startDay;
  const isRescheduled = newDay !== originalDay || changes.rrule !== undefined;
  const segment = getSegmentStartingAt(occurrence, timeZone);

  const isInScope = (event: CalendarEvent) =>
    scope === "all" || event.id === segment.id || isOnOrAfter(event, originalDay);
  const changedSeries = (scope === "following" ? replaceRecord(series, segment) : series).map((event) =>
    isInScope(event) ? applyDetails(event, target, changes) : event,
  );
  if (!isRescheduled) return changedSeries;

  const changedSegment = applyDetails(segment, target, changes);
  const rrule = changes.rrule ?? formatRrule(moveRule(getSegmentRule(segment), originalDay, newDay));
  const rescheduledSegment = { ...changedSegment, ...moveSpanToDay(changedSegment, newDay, timeZone), rrule };
  return replaceScheduleFrom(changedSeries, originalDay, rescheduledSegment, timeZone);
}

export function cancelOccurrences({ series, occurrence, scope, timeZone }: SeriesEditTarget): Series {
  if (scope === "this") return replaceRecord(series, buildOverride(occurrence, { isCancelled: true }));
  if (scope === "all" || findFirstOccurrence(series, timeZone)?.key === occurrence.key) return [];
  return endSeriesBefore(series, getSegmentBoundary(getSegmentStartingAt(occurrence, timeZone), timeZone));
}

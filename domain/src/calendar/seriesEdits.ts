// Pure functions from a series' records to its records after an edit. The server stores the difference, and the
// phone shows the same difference while the edit waits in its outbox.
import { z } from "zod";
import { daySchema, deriveUuid, NEVER_EDITED } from "../records";
import { formatRrule, moveRule, parseRrule, type RecurrenceRule } from "../recurrence";
import { addDays, countDaysBetween, getDayOf, type Day } from "../time";
import type { CalendarEvent, EventFields } from "./event";
import { findFirstOccurrence, type SeriesOccurrence } from "./findOccurrence";
import { rescheduleSeries, type DayMove } from "./rescheduleSeries";
import { getSegmentRule, type Series, type SeriesSegment } from "./series";
import { assignSegmentId, endSeriesBefore, isOnOrAfter, replaceRecord } from "./seriesSplits";
import { moveSpanToDay } from "./timeSpan";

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
  /** The day on which the edit was made. */
  today: Day;
  timeZone: string;
}

/** The changed fields of one occurrence, as `diffFields` gives them. */
type EventChanges = Partial<EventFields>;

function buildOverride(occurrence: SeriesOccurrence, changes: Partial<CalendarEvent>): CalendarEvent {
  const { key, segment, ...event } = occurrence;
  const id = deriveUuid(event.seriesId, event.originalDay, "this");
  return { ...event, ...changes, id, rrule: null, editedAt: NEVER_EDITED };
}

/** Returns a copy of the occurrence's segment that starts on `day` and has only the remaining occurrences. */
function buildRemainingSegment(
  { segment, rrule }: SeriesOccurrence,
  day: Day,
  timeZone: string,
): SeriesSegment {
  return { ...segment, ...moveSpanToDay(segment, day, timeZone), rrule, editedAt: NEVER_EDITED };
}

/** Applies `changes` to `event`, which stays on its own day and keeps its rule. */
function applyDetails<E extends CalendarEvent>(event: E, target: SeriesEditTarget, changes: EventChanges): E {
  const { occurrence, timeZone } = target;
  const span = changes.start === undefined ? event : { ...occurrence, ...changes };
  const { start, end } = moveSpanToDay(span, getDayOf(event.start, timeZone), timeZone);
  return { ...event, ...changes, start, end, rrule: event.rrule };
}

function changeDetails(target: SeriesEditTarget, changes: EventChanges): Series {
  const { series, occurrence, scope, timeZone } = target;
  if (scope === "all") return series.map((event) => applyDetails(event, target, changes));
  const { originalDay } = occurrence;
  const segment = assignSegmentId(
    series,
    buildRemainingSegment(occurrence, originalDay, timeZone),
    originalDay,
    timeZone,
  );
  return replaceRecord(series, segment).map((event) =>
    event === segment || isOnOrAfter(event, originalDay) ? applyDetails(event, target, changes) : event,
  );
}

/** Whether the rules select the same days, however long each of them runs. */
function haveSamePattern(left: RecurrenceRule, right: RecurrenceRule): boolean {
  return formatRrule({ ...left, until: right.until, count: right.count }) === formatRrule(right);
}

/** Returns the day of the first occurrence that a new schedule for all events replaces. None moves into the past. */
function findUpcomingDay({ series, occurrence, today, timeZone }: SeriesEditTarget, move: DayMove): Day {
  const fromDay = addDays(today, Math.max(0, countDaysBetween(move.to, move.from)));
  const upcomingDay = findFirstOccurrence(series, timeZone, fromDay)?.originalDay;
  return upcomingDay !== undefined && upcomingDay < occurrence.originalDay
    ? upcomingDay
    : occurrence.originalDay;
}

function changeSchedule(series: Series, target: SeriesEditTarget, changes: EventChanges): Series {
  const { occurrence, scope, timeZone } = target;
  const { originalDay } = occurrence;
  const startDay = getDayOf(changes.start ?? occurrence.start, timeZone);
  const isMoved = startDay !== getDayOf(occurrence.start, timeZone);
  if (!isMoved && changes.rrule === undefined) return series;

  const move = { from: originalDay, to: isMoved ? startDay : originalDay };
  const oldRule = getSegmentRule(occurrence);
  const rule = parseRrule(changes.rrule ?? null) ?? moveRule(oldRule, move.from, move.to);
  const includesEarlierDays = scope === "all" && (isMoved || !haveSamePattern(oldRule, rule));
  const fromDay = includesEarlierDays ? findUpcomingDay(target, move) : originalDay;
  return rescheduleSeries(series, { rule, move, fromDay }, timeZone);
}

/** The target becomes the last occurrence or, if it is also the first, a single event. */
function stopRepeating(
  series: Series,
  { occurrence, timeZone }: SeriesEditTarget,
  changes: EventChanges,
): Series {
  const { seriesId, originalDay } = occurrence;
  const lastEvent = buildOverride(occurrence, changes);
  if (endSeriesBefore(series, originalDay, timeZone).length === 0) {
    return [{ ...lastEvent, id: seriesId, seriesId: null, originalDay: null }];
  }
  return replaceRecord(endSeriesBefore(series, addDays(originalDay, 1), timeZone), lastEvent);
}

/**
 * Details and the time of day apply to the whole scope. A new day or rule leaves the past occurrences before
 * the target on their days.
 */
export function changeOccurrences(target: SeriesEditTarget, changes: EventChanges): Series {
  if (target.scope === "this") return replaceRecord(target.series, buildOverride(target.occurrence, changes));
  const series = changeDetails(target, changes);
  return changes.rrule === null
    ? stopRepeating(series, target, changes)
    : changeSchedule(series, target, changes);
}

export function cancelOccurrences({ series, occurrence, scope, timeZone }: SeriesEditTarget): Series {
  if (scope === "this") return replaceRecord(series, buildOverride(occurrence, { isCancelled: true }));
  return scope === "all" ? [] : endSeriesBefore(series, occurrence.originalDay, timeZone);
}

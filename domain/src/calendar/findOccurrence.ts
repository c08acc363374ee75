import {
  findNextRecurrenceDay,
  formatRrule,
  getDayOfMonth,
  listRecurrenceDays,
  repeatsByMonth,
} from "../recurrence";
import { addDays, getDayOf, type Day } from "../time";
import type { CalendarEvent } from "./event";
import { buildSegmentOccurrence, listOccurrences, type Occurrence } from "./occurrences";
import { getSegmentRule, getSeriesId, isSeriesSegment, listSegmentDays, selectSeries } from "./series";
import type { Series, SeriesSegment } from "./series";
import { createDayRange } from "./timeSpan";

/** One occurrence of a series, with the rule that repeats it from there on. */
export interface SeriesOccurrence extends Occurrence {
  seriesId: string;
  originalDay: Day;
  rrule: string;
  segment: SeriesSegment;
}

export function isSeriesOccurrence(occurrence: CalendarEvent): occurrence is SeriesOccurrence {
  return "segment" in occurrence;
}

/** Returns the rrule that, started on the occurrence of `day`, repeats the remainder of `segment`. */
export function getRemainingRrule(segment: SeriesSegment, day: Day, timeZone: string): string {
  const rule = getSegmentRule(segment);
  const firstDay = getDayOf(segment.start, timeZone);
  const count =
    rule.count && rule.count - listRecurrenceDays(rule, firstDay, { from: firstDay, to: day }).length;
  // A short month's last day does not imply the 31st, so the rule has to state it.
  const isShortMonth =
    repeatsByMonth(rule) && rule.weekOfMonth === null && getDayOfMonth(day) !== getDayOfMonth(firstDay);
  const dayOfMonth = rule.dayOfMonth ?? (isShortMonth ? getDayOfMonth(firstDay) : null);
  return formatRrule({ ...rule, count, dayOfMonth });
}

/** Returns undefined if the series has no occurrence on `originalDay`, or a cancelled one. */
export function findSeriesOccurrence(
  series: Series,
  originalDay: Day,
  timeZone: string,
): SeriesOccurrence | undefined {
  const segment = series
    .filter(isSeriesSegment)
    .find(
      (candidate) => listSegmentDays(series, candidate, createDayRange(originalDay), timeZone).length > 0,
    );
  const override = series.find((event) => !isSeriesSegment(event) && event.originalDay === originalDay);
  if (!segment || override?.isCancelled) return undefined;
  return {
    ...(override
      ? { ...override, key: override.id }
      : buildSegmentOccurrence(segment, originalDay, timeZone)),
    seriesId: segment.seriesId ?? segment.id,
    originalDay,
    rrule: getRemainingRrule(segment, originalDay, timeZone),
    segment,
  };
}

/** Returns the first day on or after `fromDay` that fits the rule of `segment`, ignoring later segments. */
export function findSegmentDay(segment: SeriesSegment, timeZone: string, fromDay?: Day): Day | null {
  const firstDay = getDayOf(segment.start, timeZone);
  return findNextRecurrenceDay(getSegmentRule(segment), firstDay, addDays(fromDay ?? firstDay, -1));
}

/** Returns the first occurrence on or after `fromDay` or, without `fromDay`, the first of the series. */
export function findFirstOccurrence(
  series: Series,
  timeZone: string,
  fromDay?: Day,
): SeriesOccurrence | undefined {
  const [day] = series
    .filter(isSeriesSegment)
    .flatMap((segment) => {
      const candidateDay = findSegmentDay(segment, timeZone, fromDay);
      return candidateDay === null
        ? []
        : listSegmentDays(series, segment, createDayRange(candidateDay), timeZone);
    })
    .sort();
  if (day === undefined) return undefined;
  return (
    findSeriesOccurrence(series, day, timeZone) ?? findFirstOccurrence(series, timeZone, addDays(day, 1))
  );
}

/** Returns what a calendar shows for `event`. Without `originalDay`, a series gives its next occurrence or its first. */
export function findOccurrence(
  events: readonly CalendarEvent[],
  event: CalendarEvent,
  { originalDay, today, timeZone }: { originalDay?: Day; today: Day; timeZone: string },
): Occurrence | undefined {
  const seriesId = getSeriesId(event);
  if (seriesId === null) {
    // The listed occurrence also has the members of the event's copies in other calendars.
    const range = createDayRange(getDayOf(event.start, timeZone));
    return (
      listOccurrences(events, range, timeZone).find(({ id }) => id === event.id) ?? {
        ...event,
        key: event.id,
      }
    );
  }
  const series = selectSeries(events, seriesId);
  const day = originalDay ?? (event.rrule === null ? event.originalDay : null);
  if (day !== null) return findSeriesOccurrence(series, day, timeZone);
  return findFirstOccurrence(series, timeZone, today) ?? findFirstOccurrence(series, timeZone);
}

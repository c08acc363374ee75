// A series is stored as one or more segments, which have an rrule, and any number of overrides, which have none.
// The first segment's id is the series' id. "This and following" adds a segment, and "this one" an override.
import {
  createRule,
  listRecurrenceDays,
  parseRrule,
  type DayRange,
  type RecurrenceRule,
} from "../recurrence";
import { getDayOf, memoize, type Day } from "../time";
import type { CalendarEvent } from "./event";

/** Every record of one series, in no particular order. */
export type Series = readonly CalendarEvent[];

export type SeriesSegment = CalendarEvent & { rrule: string };

// The schema stores only rules that parse; any other is treated as a single occurrence.
const getCachedRule = memoize((rrule: string) => parseRrule(rrule) ?? createRule("daily", { count: 1 }));

export function isSeriesSegment(event: CalendarEvent): event is SeriesSegment {
  return event.rrule !== null;
}

/** Returns null for an event that belongs to no series. */
export function getSeriesId(event: CalendarEvent): string | null {
  return event.seriesId ?? (isSeriesSegment(event) ? event.id : null);
}

export function selectSeries(events: readonly CalendarEvent[], seriesId: string): Series {
  return events.filter((event) => getSeriesId(event) === seriesId);
}

export function groupBySeries(events: readonly CalendarEvent[]): Map<string, Series> {
  const seriesById = new Map<string, CalendarEvent[]>();
  for (const event of events) {
    const seriesId = getSeriesId(event);
    if (seriesId === null) continue;
    const series = seriesById.get(seriesId) ?? [];
    series.push(event);
    seriesById.set(seriesId, series);
  }
  return seriesById;
}

export function getSegmentRule(segment: SeriesSegment): RecurrenceRule {
  return getCachedRule(segment.rrule);
}

/** Returns the day from which the next segment replaces `segment`, or undefined for the last segment. */
function findSegmentCutoff(series: Series, segment: SeriesSegment): Day | undefined {
  return series
    .filter(isSeriesSegment)
    .flatMap(({ originalDay }) => originalDay ?? [])
    .sort()
    .find((day) => segment.originalDay === null || day > segment.originalDay);
}

/** Lists the days in `range` on which `segment` starts an occurrence, whether overridden or not. */
export function listSegmentDays(
  series: Series,
  segment: SeriesSegment,
  range: DayRange,
  timeZone: string,
): Day[] {
  const cutoff = findSegmentCutoff(series, segment);
  const to = cutoff !== undefined && cutoff < range.to ? cutoff : range.to;
  return listRecurrenceDays(getSegmentRule(segment), getDayOf(segment.start, timeZone), {
    from: range.from,
    to,
  });
}

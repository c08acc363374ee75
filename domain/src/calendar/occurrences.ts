import { compareStrings } from "../records";
import type { DayRange } from "../recurrence";
import { addDays, countDaysBetween, getDayOf, type Day } from "../time";
import type { CalendarEvent } from "./event";
import { groupBySeries, isSeriesSegment, listSegmentDays, type Series, type SeriesSegment } from "./series";
import { createRangeFilter, getSpanDays, moveSpanToDay } from "./timeSpan";

/** An event at one time. In a series, `seriesId` and `originalDay` identify it, and `id` is shared. */
export interface Occurrence extends CalendarEvent {
  /** Unique among occurrences. */
  key: string;
  /** Set only on a birthday, whose `id` is the member's. */
  birthdayAge?: number;
}

export function buildSegmentOccurrence(segment: SeriesSegment, day: Day, timeZone: string): Occurrence {
  const { start, end } = moveSpanToDay(segment, day, timeZone);
  return {
    ...segment,
    start,
    end,
    seriesId: segment.seriesId ?? segment.id,
    originalDay: day,
    key: `${segment.id}/${day}`,
  };
}

function expandSeries(series: Series, range: DayRange, timeZone: string): Occurrence[] {
  const overriddenDays = new Set(
    series.filter((event) => !isSeriesSegment(event)).map((event) => event.originalDay),
  );
  return series.filter(isSeriesSegment).flatMap((segment) => {
    // An occurrence of several days can start before the range and reach into it.
    const { firstDay, lastDay } = getSpanDays(segment, timeZone);
    const from = addDays(range.from, -countDaysBetween(firstDay, lastDay));
    return listSegmentDays(series, segment, { from, to: range.to }, timeZone)
      .filter((day) => !overriddenDays.has(day))
      .map((day) => buildSegmentOccurrence(segment, day, timeZone));
  });
}

/**
 * Providers give one event different ids in different calendars, so copies are matched by their content. Equal events
 * of one connection are distinct: its reader has already dropped its own duplicates.
 */
function mergeExternalCopies(occurrences: Occurrence[]): Occurrence[] {
  const mergedOccurrences: Occurrence[] = [];
  const indexesByContent = new Map<string, number>();
  for (const occurrence of occurrences) {
    if (occurrence.source !== "external") {
      mergedOccurrences.push(occurrence);
      continue;
    }
    const { title, start, end, location } = occurrence;
    const contentKey = [start, end, title, location].join("|").toLowerCase();
    const index = indexesByContent.get(contentKey) ?? mergedOccurrences.length;
    indexesByContent.set(contentKey, index);
    const firstCopy = mergedOccurrences[index];
    if (!firstCopy || firstCopy.connectionId === occurrence.connectionId) {
      mergedOccurrences.push(occurrence);
    } else {
      const memberIds = [...new Set([...firstCopy.memberIds, ...occurrence.memberIds])];
      mergedOccurrences[index] = { ...firstCopy, memberIds };
    }
  }
  return mergedOccurrences;
}

/** Sorts by day, with all-day occurrences before timed ones. */
export function sortOccurrences(occurrences: readonly Occurrence[], timeZone: string): Occurrence[] {
  return occurrences
    .map((occurrence) => ({ occurrence, day: getDayOf(occurrence.start, timeZone) }))
    .sort(
      (left, right) =>
        compareStrings(left.day, right.day) ||
        Number(right.occurrence.allDay) - Number(left.occurrence.allDay) ||
        compareStrings(left.occurrence.start, right.occurrence.start) ||
        compareStrings(left.occurrence.key, right.occurrence.key),
    )
    .map(({ occurrence }) => occurrence);
}

/** Lists, in order, the occurrences of `events` that touch `range` in `timeZone`. */
export function listOccurrences(
  events: readonly CalendarEvent[],
  range: DayRange,
  timeZone: string,
): Occurrence[] {
  const isInRange = createRangeFilter(range, timeZone);
  const storedOccurrences = events
    .filter((event) => isInRange(event) && !isSeriesSegment(event) && !event.isCancelled)
    .map((event) => ({ ...event, key: event.id }));
  const expandedOccurrences = [...groupBySeries(events).values()]
    .flatMap((series) => expandSeries(series, range, timeZone))
    .filter(isInRange);
  return mergeExternalCopies(sortOccurrences([...storedOccurrences, ...expandedOccurrences], timeZone));
}

/** An event that names nobody is the whole family's, so every filter keeps it. */
export function filterOccurrencesByMembers(
  occurrences: Occurrence[],
  selectedIds: readonly string[],
): Occurrence[] {
  if (selectedIds.length === 0) return occurrences;
  return occurrences.filter(
    ({ memberIds }) => memberIds.length === 0 || memberIds.some((id) => selectedIds.includes(id)),
  );
}

// Every function here keeps two invariants: each segment has an occurrence before the next segment's originalDay,
// and each override's originalDay is a day of some segment.
import { deriveUuid } from "../records";
import { formatRrule } from "../recurrence";
import { addDays, type Day } from "../time";
import type { CalendarEvent } from "./event";
import { findSegmentDay } from "./findOccurrence";
import { getSegmentRule, isSeriesSegment, type Series, type SeriesSegment } from "./series";

export function replaceRecord(series: Series, record: CalendarEvent): Series {
  return [...series.filter((event) => event.id !== record.id), record];
}

export function isOnOrAfter(event: CalendarEvent, day: Day): boolean {
  return event.originalDay !== null && event.originalDay >= day;
}

/** Finds the segment that applies on `day` but has no occurrence before it, which a split there would leave empty. */
function findUnstartedSegment(series: Series, day: Day, timeZone: string): SeriesSegment | undefined {
  return series
    .filter(isSeriesSegment)
    .find(
      (segment) => (segment.originalDay ?? day) <= day && (findSegmentDay(segment, timeZone) ?? day) >= day,
    );
}

/** Returns `segment` as the record that applies from `day` on. Two devices derive the same id for it. */
export function assignSegmentId(
  series: Series,
  segment: SeriesSegment,
  day: Day,
  timeZone: string,
): SeriesSegment {
  const replacedSegment = findUnstartedSegment(series, day, timeZone);
  if (replacedSegment) {
    const { id, seriesId, originalDay } = replacedSegment;
    return { ...segment, id, seriesId, originalDay };
  }
  const seriesId = segment.seriesId ?? segment.id;
  return { ...segment, id: deriveUuid(seriesId, day, "following"), seriesId, originalDay: day };
}

/** Makes `segment` the only one from `day` on. Overrides remain only on the days that it has. */
export function replaceScheduleFrom(
  series: Series,
  segment: SeriesSegment,
  day: Day,
  timeZone: string,
): Series {
  const isScheduledOverride = ({ rrule, originalDay }: CalendarEvent) =>
    rrule === null && originalDay !== null && findSegmentDay(segment, timeZone, originalDay) === originalDay;
  return replaceRecord(
    series.filter((event) => !isOnOrAfter(event, day) || isScheduledOverride(event)),
    assignSegmentId(series, segment, day, timeZone),
  );
}

function endSegmentBefore(segment: SeriesSegment, day: Day, timeZone: string): SeriesSegment {
  if (findSegmentDay(segment, timeZone, day) === null) return segment;
  return {
    ...segment,
    rrule: formatRrule({ ...getSegmentRule(segment), until: addDays(day, -1), count: null }),
  };
}

/** Returns no records if the series has no occurrence before `day`. */
export function endSeriesBefore(series: Series, day: Day, timeZone: string): Series {
  const unstartedSegment = findUnstartedSegment(series, day, timeZone);
  const endDay = unstartedSegment ? unstartedSegment.originalDay : day;
  if (endDay === null) return [];
  return series
    .filter((event) => !isOnOrAfter(event, endDay))
    .map((event) => (isSeriesSegment(event) ? endSegmentBefore(event, endDay, timeZone) : event));
}

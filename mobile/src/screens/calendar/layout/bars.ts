import { countDaysBetween, DAY_MS, getSpanDays, type DayRange, type Occurrence } from "@wrenhouse/domain";

/** An occurrence drawn across the days of one row. */
export interface Bar {
  occurrence: Occurrence;
  firstDayIndex: number;
  dayCount: number;
  laneIndex: number;
}

/** Whether `occurrence` belongs above the hours instead of among them. */
export function lastsWholeDay({ start, end }: Occurrence): boolean {
  return Date.parse(end) - Date.parse(start) >= DAY_MS;
}

/** Gives each interval the lowest lane that is free at its start. `intervals` must be sorted by start. */
export function assignLanes<T extends { start: number; end: number }>(
  intervals: readonly T[],
): (T & { laneIndex: number })[] {
  const laneEnds: number[] = [];
  return intervals.map((interval) => {
    const freeLaneIndex = laneEnds.findIndex((laneEnd) => laneEnd <= interval.start);
    const laneIndex = freeLaneIndex === -1 ? laneEnds.length : freeLaneIndex;
    laneEnds[laneIndex] = interval.end;
    return { ...interval, laneIndex };
  });
}

/** Clips `occurrences` to `range` and stacks them, with longer bars above shorter ones. */
export function layOutBars(occurrences: readonly Occurrence[], range: DayRange, timeZone: string): Bar[] {
  const rangeDayCount = countDaysBetween(range.from, range.to);
  const intervals = occurrences
    .map((occurrence) => {
      const { firstDay, lastDay } = getSpanDays(occurrence, timeZone);
      return {
        occurrence,
        start: Math.max(0, countDaysBetween(range.from, firstDay)),
        end: Math.min(rangeDayCount, countDaysBetween(range.from, lastDay) + 1),
      };
    })
    .sort((left, right) => left.start - right.start || right.end - left.end);
  return assignLanes(intervals).map(({ occurrence, start, end, laneIndex }) => ({
    occurrence,
    firstDayIndex: start,
    dayCount: end - start,
    laneIndex,
  }));
}

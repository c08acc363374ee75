import type { DayRange } from "../recurrence";
import {
  addDays,
  combineDayAndTime,
  countDaysBetween,
  getDayOf,
  getDayStart,
  getWallClock,
  isDay,
  memoize,
  toInstant,
  type Day,
} from "../time";

/** Two days or two instants. `end` is exclusive. */
export interface TimeSpan {
  start: string;
  end: string;
}

const getMovedSpan = memoize((start: string, end: string, day: Day, timeZone: string): TimeSpan => {
  const [wallStart, wallEnd] = [getWallClock(start, timeZone), getWallClock(end, timeZone)];
  if (wallStart.day === day) return { start, end };
  const endDay = addDays(day, countDaysBetween(wallStart.day, wallEnd.day));
  if (isDay(start)) return { start: day, end: endDay };

  const movedStart = combineDayAndTime(day, wallStart.time, timeZone);
  const movedEnd = combineDayAndTime(endDay, wallEnd.time, timeZone);
  if (movedEnd > movedStart) return { start: movedStart, end: movedEnd };
  // A start in the hour that a clock change skips moves forward, and can pass the end.
  return { start: movedStart, end: toInstant(Date.parse(movedStart) + Date.parse(end) - Date.parse(start)) };
});

/** Returns the span that starts on `day` with the wall-clock start and end of `span`. */
export function moveSpanToDay(span: TimeSpan, day: Day, timeZone: string): TimeSpan {
  return getMovedSpan(span.start, span.end, day, timeZone);
}

/** Returns the first and the last day that `span` touches. A span that ends at midnight stops the day before. */
export function getSpanDays({ start, end }: TimeSpan, timeZone: string): { firstDay: Day; lastDay: Day } {
  const wallEnd = getWallClock(end, timeZone);
  const endsAtMidnight = wallEnd.time === "00:00" && end > start;
  return {
    firstDay: getDayOf(start, timeZone),
    lastDay: endsAtMidnight ? addDays(wallEnd.day, -1) : wallEnd.day,
  };
}

export function createDayRange(from: Day, dayCount = 1): DayRange {
  return { from, to: addDays(from, dayCount) };
}

/** Returns a predicate for the spans that touch `range`. A span of zero length counts where it starts. */
export function createRangeFilter(range: DayRange, timeZone: string): (span: TimeSpan) => boolean {
  const instantRange = {
    from: getDayStart(range.from, timeZone),
    to: getDayStart(range.to, timeZone),
  };
  return ({ start, end }) => {
    const { from, to } = isDay(start) ? range : instantRange;
    return start < to && (end > from || start === from);
  };
}

/** An all-day span never counts as ended. `now` is an instant. */
export function hasEnded({ end }: Partial<TimeSpan>, now: string): boolean {
  return end !== undefined && !isDay(end) && end <= now;
}

import { IANAZone } from "luxon";
import type { DayRange } from "../recurrence";
import {
  addDays,
  combineDayAndTime,
  countDaysBetween,
  DAY_MS,
  getDayOf,
  getWallTime,
  isDay,
  MINUTE_MS,
  toInstant,
} from "../time";
import type { Day } from "../time";
import { memoize } from "../time/memoize";

/** Two days or two instants. `end` is exclusive. */
export interface TimeSpan {
  start: string;
  end: string;
}

// A zone lookup goes through Intl and costs more than the rest of an expansion, so there is one for each day.
const getMidnightOffsetMs = memoize(
  (midnightMs: number, timeZone: string) => IANAZone.create(timeZone).offset(midnightMs) * MINUTE_MS,
);

/** Returns the zone's offset on `day`, or null if the clocks change within a day of it. */
function findConstantOffsetMs(day: Day, timeZone: string): number | null {
  const midnightMs = Date.parse(day);
  const offsetMs = getMidnightOffsetMs(midnightMs - DAY_MS, timeZone);
  return offsetMs === getMidnightOffsetMs(midnightMs + 2 * DAY_MS, timeZone) ? offsetMs : null;
}

const getCachedInstant = memoize((day: Day, wallTime: string, timeZone: string) => {
  const offsetMs = findConstantOffsetMs(day, timeZone);
  if (offsetMs === null) return combineDayAndTime(day, wallTime, timeZone);
  return toInstant(Date.parse(`${day}T${wallTime}:00Z`) - offsetMs);
});

function splitInstant(instant: string): { day: Day; time: string } {
  const [day = "", time = ""] = instant.split("T");
  return { day, time: time.slice(0, "HH:mm".length) };
}

/** Returns the day and the wall-clock time ("HH:mm") of a day or an instant. */
export const getWallClock = memoize((dayOrInstant: string, timeZone: string) => {
  if (isDay(dayOrInstant)) return { day: dayOrInstant, time: "00:00" };
  const offsetMs = findConstantOffsetMs(splitInstant(dayOrInstant).day, timeZone);
  if (offsetMs === null)
    return { day: getDayOf(dayOrInstant, timeZone), time: getWallTime(dayOrInstant, timeZone) };
  return splitInstant(toInstant(Date.parse(dayOrInstant) + offsetMs));
});

const getMovedSpan = memoize((start: string, end: string, day: Day, timeZone: string): TimeSpan => {
  const [wallStart, wallEnd] = [getWallClock(start, timeZone), getWallClock(end, timeZone)];
  if (wallStart.day === day) return { start, end };
  const endDay = addDays(day, countDaysBetween(wallStart.day, wallEnd.day));
  if (isDay(start)) return { start: day, end: endDay };

  const movedStart = getCachedInstant(day, wallStart.time, timeZone);
  const movedEnd = getCachedInstant(endDay, wallEnd.time, timeZone);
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
    firstDay: getWallClock(start, timeZone).day,
    lastDay: endsAtMidnight ? addDays(wallEnd.day, -1) : wallEnd.day,
  };
}

export function createDayRange(from: Day, dayCount = 1): DayRange {
  return { from, to: addDays(from, dayCount) };
}

/** Returns a predicate for the spans that touch `range`. A span of zero length counts where it starts. */
export function createRangeFilter(range: DayRange, timeZone: string): (span: TimeSpan) => boolean {
  const instantRange = {
    from: getCachedInstant(range.from, "00:00", timeZone),
    to: getCachedInstant(range.to, "00:00", timeZone),
  };
  return ({ start, end }) => {
    const { from, to } = isDay(start) ? range : instantRange;
    return start < to && (end > from || start === from);
  };
}

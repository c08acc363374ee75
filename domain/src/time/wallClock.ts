// Conversions between instants and the wall clock of a time zone.
import { DateTime, Info } from "luxon";
import { DAY_MS, getUtcDay, isDay, MINUTE_MS, toInstant, type Day } from "./days";
import { memoize } from "./memoize";

function lookUpOffsetMs(epochMs: number, timeZone: string): number {
  return Info.normalizeZone(timeZone).offset(epochMs) * MINUTE_MS;
}

// A lookup goes through Intl and costs more than the rest of a conversion, so there is one for each UTC midnight.
const getMidnightOffsetMs = memoize((epochDay: number, timeZone: string) =>
  lookUpOffsetMs(epochDay * DAY_MS, timeZone),
);

/** Returns the zone's offset at `epochMs`, or null if the clocks change within a day of its UTC day. */
function findConstantOffsetMs(epochMs: number, timeZone: string): number | null {
  const epochDay = Math.floor(epochMs / DAY_MS);
  const offsetMs = getMidnightOffsetMs(epochDay - 1, timeZone);
  return offsetMs === getMidnightOffsetMs(epochDay + 2, timeZone) ? offsetMs : null;
}

/** Shifts `epochMs` so that its UTC fields read as the wall clock of `timeZone`. */
function toWallMs(epochMs: number, timeZone: string): number {
  return epochMs + (findConstantOffsetMs(epochMs, timeZone) ?? lookUpOffsetMs(epochMs, timeZone));
}

export function getDayAt(epochMs: number, timeZone: string): Day {
  return getUtcDay(toWallMs(epochMs, timeZone));
}

/** Returns the day and the wall-clock time ("HH:mm") of a day or an instant. */
export const getWallClock = memoize((dayOrInstant: string, timeZone: string): { day: Day; time: string } => {
  if (isDay(dayOrInstant)) return { day: dayOrInstant, time: "00:00" };
  const [day = "", time = ""] = toInstant(toWallMs(Date.parse(dayOrInstant), timeZone)).split("T");
  return { day, time: time.slice(0, "HH:mm".length) };
});

export function getDayOf(dayOrInstant: string, timeZone: string): Day {
  return getWallClock(dayOrInstant, timeZone).day;
}

/** Returns the wall-clock time of `instant` as "HH:mm". */
export function getWallTime(instant: string, timeZone: string): string {
  return getWallClock(instant, timeZone).time;
}

/** Returns the instant of `wallTime` ("HH:mm") on `day`. A time that a clock change skips moves forward. */
export const combineDayAndTime = memoize((day: Day, wallTime: string, timeZone: string): string => {
  const wallMs = Date.parse(`${day}T${wallTime}Z`);
  const offsetMs = findConstantOffsetMs(wallMs, timeZone);
  if (offsetMs !== null) return toInstant(wallMs - offsetMs);
  return toInstant(DateTime.fromISO(`${day}T${wallTime}`, { zone: timeZone }).toMillis());
});

export function getDayStart(day: Day, timeZone: string): string {
  return combineDayAndTime(day, "00:00", timeZone);
}

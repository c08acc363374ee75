import { DateTime } from "luxon";

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** A calendar date, "YYYY-MM-DD". It has no zone. */
export type Day = string;

const DAY_LENGTH = "YYYY-MM-DD".length;

export function isDay(dayOrInstant: string): boolean {
  return dayOrInstant.length === DAY_LENGTH;
}

export function toInstant(epochMs: number): string {
  return new Date(epochMs).toISOString();
}

// Day arithmetic runs in UTC, where every day has 24 hours.
export function addDays(day: Day, dayCount: number): Day {
  return toInstant(Date.parse(day) + dayCount * DAY_MS).slice(0, DAY_LENGTH);
}

export function countDaysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

export function listDays(firstDay: Day, dayCount: number): Day[] {
  return Array.from({ length: dayCount }, (_, index) => addDays(firstDay, index));
}

/** Returns the ISO weekday: 1 is Monday and 7 is Sunday. */
export function getWeekday(day: Day): number {
  return new Date(day).getUTCDay() || 7;
}

export function getDayAt(epochMs: number, timeZone: string): Day {
  const { offset } = DateTime.fromMillis(epochMs, { zone: timeZone });
  return toInstant(epochMs + offset * MINUTE_MS).slice(0, DAY_LENGTH);
}

export function getDayOf(dayOrInstant: string, timeZone: string): Day {
  return isDay(dayOrInstant) ? dayOrInstant : getDayAt(Date.parse(dayOrInstant), timeZone);
}

/** Returns the wall-clock time of `instant` as "HH:mm". */
export function getWallTime(instant: string, timeZone: string): string {
  return DateTime.fromISO(instant, { zone: timeZone, locale: "en-US" }).toFormat("HH:mm");
}

/** Returns the instant of `wallTime` ("HH:mm") on `day`. A time that a clock change skips moves forward. */
export function combineDayAndTime(day: Day, wallTime: string, timeZone: string): string {
  return toInstant(DateTime.fromISO(`${day}T${wallTime}`, { zone: timeZone }).toMillis());
}

export function getDayStart(day: Day, timeZone: string): string {
  return combineDayAndTime(day, "00:00", timeZone);
}

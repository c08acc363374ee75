import { memoize } from "./memoize";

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

export function floorToMinute(epochMs: number): number {
  return epochMs - (epochMs % MINUTE_MS);
}

// toISOString is the slowest step of expanding a series.
const formatEpochDay = memoize((epochDay: number): Day => toInstant(epochDay * DAY_MS).slice(0, DAY_LENGTH));

export function getUtcDay(epochMs: number): Day {
  return formatEpochDay(Math.floor(epochMs / DAY_MS));
}

// Day arithmetic runs in UTC, where every day has 24 hours.
export function addDays(day: Day, dayCount: number): Day {
  return getUtcDay(Date.parse(day) + dayCount * DAY_MS);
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

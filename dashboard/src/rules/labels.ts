import {
  countDaysBetween,
  formatDay,
  formatRelativeDay,
  formatTime,
  formatTimeRange,
  getDayOf,
  getSpanDays,
  hasEnded,
  HOUR_MS,
  isDay,
  MINUTE_MS,
} from "@wrenhouse/domain";
import type { Day, RegionalSettings, TimeSpan } from "@wrenhouse/domain";

const DAYS_PER_WEEK = 7;

/** Returns "Today", "Tomorrow", a weekday within the coming week, or else a date. */
export function formatDayName(day: Day, today: Day, locale: string): string {
  const dayOffset = countDaysBetween(today, day);
  const isLaterThisWeek = dayOffset > 1 && dayOffset < DAYS_PER_WEEK;
  return isLaterThisWeek ? formatDay(day, locale, "weekday") : formatRelativeDay(day, today, locale);
}

export function formatDueTime(dueAt: string | null, today: Day, regional: RegionalSettings): string {
  if (dueAt === null) return "Any time";
  const dayName = formatDayName(getDayOf(dueAt, regional.timeZone), today, regional.locale);
  return isDay(dueAt) ? dayName : `${dayName} ${formatTime(dueAt, regional)}`;
}

/** Describes the part of `event` that falls on `day`. */
export function formatEventTime(
  event: TimeSpan,
  day: Day,
  regional: RegionalSettings,
  detail: "start" | "range",
): string {
  if (isDay(event.start)) return "All day";
  const { firstDay, lastDay } = getSpanDays(event, regional.timeZone);
  if (firstDay === lastDay)
    return detail === "range" ? formatTimeRange(event, regional) : formatTime(event.start, regional);
  if (day === firstDay) return `From ${formatTime(event.start, regional)}`;
  return day === lastDay ? `Until ${formatTime(event.end, regional)}` : "All day";
}

/** Returns "in 25 min" during the hour before a timed event, and "now" while it runs. */
export function formatCountdown(event: TimeSpan, now: string): string | undefined {
  const remainingMs = Date.parse(event.start) - Date.parse(now);
  if (isDay(event.start) || hasEnded(event, now) || remainingMs > HOUR_MS) return undefined;
  return remainingMs <= 0 ? "now" : `in ${Math.ceil(remainingMs / MINUTE_MS)} min`;
}

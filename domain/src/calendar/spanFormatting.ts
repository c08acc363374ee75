import { formatRelativeDay, formatTime, getDayOf, isDay, type Day, type RegionalSettings } from "../time";
import { getSpanDays, type TimeSpan } from "./timeSpan";

/** Returns "All day", "3:00–4:00 PM" or "11:30 AM–1:00 PM". */
export function formatTimeRange({ start, end }: TimeSpan, regional: RegionalSettings): string {
  if (isDay(start)) return "All day";
  const [startText, endText] = [formatTime(start, regional), formatTime(end, regional)];
  if (start === end) return startText;
  const dayPeriod = / \D+$/.exec(endText)?.[0] ?? "";
  return `${startText.replace(dayPeriod, "")}–${endText}`;
}

/** Returns "Fri, Mar 12 · 3:00–4:00 PM", or both days for a span that has several. */
export function formatTimeSpan(span: TimeSpan, today: Day, regional: RegionalSettings): string {
  const { timeZone, locale } = regional;
  const formatDate = (day: Day) => formatRelativeDay(day, today, locale);
  const formatDateAndTime = (instant: string) =>
    `${formatDate(getDayOf(instant, timeZone))}, ${formatTime(instant, regional)}`;

  const { firstDay, lastDay } = getSpanDays(span, timeZone);
  if (firstDay === lastDay) return `${formatDate(firstDay)} · ${formatTimeRange(span, regional)}`;
  if (isDay(span.start)) return `${formatDate(firstDay)} – ${formatDate(lastDay)}`;
  return `${formatDateAndTime(span.start)} – ${formatDateAndTime(span.end)}`;
}

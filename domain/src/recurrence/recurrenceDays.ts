import { addDays, countDaysBetween, getWeekday, type Day } from "../time";
import { getDayOfMonth, LAST_IN_MONTH, type RecurrenceRule } from "./rule";

/** `to` is exclusive. */
export interface DayRange {
  from: Day;
  to: Day;
}

/** Days compare as strings only while years have four digits, so no series runs past this day. */
const LAST_RECURRENCE_DAY = "8999-12-31";

/** Returns the first day of the month that is `monthOffset` months after the month of `day`. */
export function getMonthStart(day: Day, monthOffset = 0): Day {
  const date = new Date(day);
  date.setUTCMonth(date.getUTCMonth() + monthOffset, 1);
  return date.toISOString().slice(0, day.length);
}

export function countMonthsBetween(from: Day, to: Day): number {
  const [fromDate, toDate] = [new Date(from), new Date(to)];
  return (
    (toDate.getUTCFullYear() - fromDate.getUTCFullYear()) * 12 + toDate.getUTCMonth() - fromDate.getUTCMonth()
  );
}

function getMonday(day: Day): Day {
  return addDays(day, 1 - getWeekday(day));
}

function getWeekdayOnOrAfter(day: Day, weekday: number): Day {
  return addDays(day, (weekday - getWeekday(day) + 7) % 7);
}

function getDayInMonth(rule: RecurrenceRule, firstDay: Day, monthOffset: number): Day {
  const monthStart = getMonthStart(firstDay, monthOffset);
  const monthLength = countDaysBetween(monthStart, getMonthStart(monthStart, 1));
  if (rule.weekOfMonth !== null) {
    const weekOffset = rule.weekOfMonth === LAST_IN_MONTH ? monthLength - 7 : (rule.weekOfMonth - 1) * 7;
    return getWeekdayOnOrAfter(addDays(monthStart, weekOffset), rule.weekdays[0] ?? getWeekday(firstDay));
  }
  const dayOfMonth =
    rule.dayOfMonth === LAST_IN_MONTH ? monthLength : (rule.dayOfMonth ?? getDayOfMonth(firstDay));
  return addDays(monthStart, Math.min(dayOfMonth, monthLength) - 1);
}

/** A period is one day, week, month or year. The period of `firstDay` has index 0. */
function getPeriodIndex(rule: RecurrenceRule, firstDay: Day, day: Day): number {
  switch (rule.frequency) {
    case "daily":
      return countDaysBetween(firstDay, day);
    case "weekly":
      return Math.floor(countDaysBetween(getMonday(firstDay), day) / 7);
    case "monthly":
      return countMonthsBetween(firstDay, day);
    case "yearly":
      return Math.floor(countMonthsBetween(firstDay, day) / 12);
  }
}

function listPeriodDays(rule: RecurrenceRule, firstDay: Day, periodIndex: number): Day[] {
  switch (rule.frequency) {
    case "daily":
      return [addDays(firstDay, periodIndex)];
    case "weekly": {
      const firstWeekday = getWeekday(firstDay);
      const weekdays = rule.weekdays.length > 0 ? rule.weekdays : [firstWeekday];
      return weekdays.map((weekday) => addDays(firstDay, periodIndex * 7 + weekday - firstWeekday));
    }
    case "monthly":
      return [getDayInMonth(rule, firstDay, periodIndex)];
    case "yearly":
      return [getDayInMonth(rule, firstDay, periodIndex * 12)];
  }
}

/** Repeats events, chores and reminders alike. Yields, in order, the days of the series from `fromDay` on. */
function* generateRecurrenceDays(
  rule: RecurrenceRule,
  firstDay: Day,
  fromDay: Day,
): Generator<Day, undefined> {
  const lastDay = rule.until !== null && rule.until < LAST_RECURRENCE_DAY ? rule.until : LAST_RECURRENCE_DAY;
  if (firstDay > lastDay || fromDay > lastDay) return;
  // Only a counted series has to be walked from its start.
  const nearestIndex = rule.count === null ? Math.max(0, getPeriodIndex(rule, firstDay, fromDay)) : 0;
  let remainingCount = rule.count ?? Infinity;
  for (let periodIndex = nearestIndex - (nearestIndex % rule.interval); ; periodIndex += rule.interval) {
    for (const day of listPeriodDays(rule, firstDay, periodIndex)) {
      if (day < firstDay) continue;
      if (day > lastDay || remainingCount === 0) return;
      remainingCount -= 1;
      if (day >= fromDay) yield day;
    }
  }
}

/** `firstDay` itself is listed only if it fits `rule`. */
export function listRecurrenceDays(rule: RecurrenceRule, firstDay: Day, range: DayRange): Day[] {
  const days: Day[] = [];
  for (const day of generateRecurrenceDays(rule, firstDay, range.from)) {
    if (day >= range.to) break;
    days.push(day);
  }
  return days;
}

/** Returns the series' first day strictly after `afterDay`, or null if the series has ended by then. */
export function findNextRecurrenceDay(rule: RecurrenceRule, firstDay: Day, afterDay: Day): Day | null {
  return generateRecurrenceDays(rule, firstDay, addDays(afterDay, 1)).next().value ?? null;
}

export function isRecurrenceDay(rule: RecurrenceRule, firstDay: Day, day: Day): boolean {
  return generateRecurrenceDays(rule, firstDay, day).next().value === day;
}

import { addDays, getDayOfMonth, getMonthStart, getWeekday, type Day } from "@wrenhouse/domain";
import { parseWordList } from "../text";

const WEEKDAY_NAMES = parseWordList("monday, tuesday, wednesday, thursday, friday, saturday, sunday");
const MONTH_NAMES = parseWordList(
  "january, february, march, april, may, june, july, august, september, october, november, december",
);
const WEEK_ORDINALS = parseWordList("first, second, third, fourth");
const LEAP_CYCLE_MONTHS = 48;

export const WEEKDAY = `(?:${WEEKDAY_NAMES.join("|")})`;
export const SHORT_WEEKDAY = "(?:mon|tues?|weds?|thu(?:rs?)?|fri|sat|sun)";
export const FULL_OR_SHORT_WEEKDAY = `(?:${WEEKDAY}|${SHORT_WEEKDAY})`;
export const MONTH = `(?:${MONTH_NAMES.join("|")}|jan|feb|mar|apr|jun|jul|aug|sept?|oct|nov|dec)`;
export const ORDINAL_SUFFIX = "(?:st|nd|rd|th)";
const WEEK_ORDINAL = `(?:${WEEK_ORDINALS.join("|")}|1st|2nd|3rd|4th|last)`;
/** "Second Tuesday", in the groups `ordinal` and `name`. */
export const NTH_WEEKDAY = `(?<ordinal>${WEEK_ORDINAL}) (?<name>${WEEKDAY})`;

export function toIsoWeekday(name: string): number {
  return WEEKDAY_NAMES.findIndex((weekday) => weekday.startsWith(name.slice(0, 3))) + 1;
}

export function parseMonth(name: string): number {
  return MONTH_NAMES.findIndex((month) => month.startsWith(name.slice(0, 3))) + 1;
}

/** Returns 1 to 4, or -1 for "last". */
export function parseWeekOrdinal(ordinal: string): number {
  return parseInt(ordinal) || WEEK_ORDINALS.indexOf(ordinal) + 1 || -1;
}

export function getMonth(day: Day): number {
  return new Date(day).getUTCMonth() + 1;
}

export function getMonthEnd(day: Day): Day {
  return addDays(getMonthStart(day, 1), -1);
}

/** Returns the first day on or after `from` that falls on `weekday`. */
export function findNextWeekday(from: Day, weekday: number): Day {
  return addDays(from, (weekday - getWeekday(from) + 7) % 7);
}

/** Calls `pickDay` with the start of each month in turn, and returns its first result on or after `from`. */
export function findInComingMonths(from: Day, pickDay: (monthStart: Day) => Day | false): Day | undefined {
  for (let monthOffset = 0; monthOffset <= LEAP_CYCLE_MONTHS; monthOffset++) {
    const day = pickDay(getMonthStart(from, monthOffset));
    if (day && day >= from) return day;
  }
  return undefined;
}

/** Returns the next occurrence of a day of the month, or undefined for a date that never occurs. */
export function findNextDate(from: Day, dayOfMonth: number, month?: number): Day | undefined {
  return findInComingMonths(from, (monthStart) => {
    const day = addDays(monthStart, dayOfMonth - 1);
    return getDayOfMonth(day) === dayOfMonth && (month ?? getMonth(day)) === getMonth(day) && day;
  });
}

export function getWeekdayOfMonth(monthStart: Day, weekday: number, weekOfMonth: number): Day {
  const earliestDay =
    weekOfMonth < 0 ? addDays(getMonthEnd(monthStart), -6) : addDays(monthStart, (weekOfMonth - 1) * 7);
  return findNextWeekday(earliestDay, weekday);
}

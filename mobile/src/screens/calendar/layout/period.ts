import {
  addDays,
  countDaysBetween,
  countMonthsBetween,
  createDayRange,
  getMonthStart,
  getWeekStart,
  type Day,
  type DayRange,
} from "@wrenhouse/domain";

export type CalendarView = "day" | "week" | "month";

const EPOCH_DAY = "1970-01-01";

/** A month is shown in whole weeks. */
export function getVisibleRange(view: CalendarView, day: Day, locale: string): DayRange {
  if (view === "day") return createDayRange(day);
  if (view === "week") return createDayRange(getWeekStart(day, locale), 7);
  const lastDayOfMonth = addDays(getMonthStart(day, 1), -1);
  return {
    from: getWeekStart(getMonthStart(day), locale),
    to: addDays(getWeekStart(lastDayOfMonth, locale), 7),
  };
}

/** Numbers the days, weeks or months consecutively. */
export function getPeriodIndex(view: CalendarView, day: Day, locale: string): number {
  if (view === "day") return countDaysBetween(EPOCH_DAY, day);
  if (view === "week") return Math.floor(countDaysBetween(EPOCH_DAY, getWeekStart(day, locale)) / 7);
  return countMonthsBetween(EPOCH_DAY, day);
}

/** Returns the day to select in the period that is `offset` periods after that of `day`. */
export function shiftSelectedDay(view: CalendarView, day: Day, offset: number): Day {
  if (offset === 0) return day;
  if (view === "month") return getMonthStart(day, offset);
  return addDays(day, view === "week" ? offset * 7 : offset);
}

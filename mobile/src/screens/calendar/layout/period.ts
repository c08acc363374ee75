import {
  addDays,
  createDayRange,
  getMonthStart,
  getWeekStart,
  type Day,
  type DayRange,
} from "@wrenhouse/domain";

export type CalendarView = "day" | "week" | "month";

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

/** Returns the day to select in the next period (`direction` 1) or the previous one (-1). */
export function getAdjacentPeriodDay(view: CalendarView, day: Day, direction: number): Day {
  if (view === "month") return getMonthStart(day, direction);
  return addDays(day, view === "week" ? direction * 7 : direction);
}

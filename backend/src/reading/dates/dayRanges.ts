import { addDays, getDayOfMonth, getWeekday } from "@wrenhouse/domain";
import { findNextDate, findNextWeekday, getMonth } from "./calendarDays";
import type { When } from "./when";

/** Joins the two ends of a range of days. The less specific end takes its month or year from the other. */
export function joinDayRange(first: When, last: When): When | null {
  let [day, lastDay] = [first.day, last.day];
  if (!day || !lastDay) return null;

  if (last.daySource === "weekday") lastDay = findNextWeekday(day, getWeekday(lastDay));
  else if (last.daySource === "dayOfMonth") lastDay = findNextDate(day, getDayOfMonth(lastDay));
  else if (first.daySource === "dayOfMonth") day = findNextDate(addDays(lastDay, -27), getDayOfMonth(day));
  else if (first.daySource === "date" && !first.hasYear)
    day = findNextDate(addDays(lastDay, -364), getDayOfMonth(day), getMonth(day));
  else if (!last.hasYear) lastDay = findNextDate(day, getDayOfMonth(lastDay), getMonth(lastDay));
  if (!day || !lastDay || lastDay < day) return null;

  const times = first.time && last.time ? { endTime: last.endTime ?? last.time } : {};
  return {
    ...last,
    ...first,
    ...times,
    day,
    lastDay,
    hasYear: first.hasYear === true || last.hasYear === true,
  };
}

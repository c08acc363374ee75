import { DAY_MS } from "@wrenhouse/domain";
import type { RecurrenceRule } from "./recurrenceRule";
import type { StepBudget } from "./stepBudget";
import { floorToUnit, type WallRange } from "./wallClock";

export const WEEK_MS = 7 * DAY_MS;

/** The zero-based `index` of an item in a sequence of `length` items. */
interface Ordinal {
  index: number;
  length: number;
}

/** Positions count from 1 at the start and from -1 at the end. */
export function isAtPosition(positions: number[], { index, length }: Ordinal): boolean {
  return positions.includes(index + 1) || positions.includes(index - length);
}

export function getWeekStartMs(wallMs: number, weekStart: number): number {
  return floorToUnit(wallMs, DAY_MS) - ((new Date(wallMs).getUTCDay() - weekStart + 7) % 7) * DAY_MS;
}

function getOrdinal(date: Date, fromMs: number, toMs: number, unitMs: number): Ordinal {
  return { index: Math.floor((date.getTime() - fromMs) / unitMs), length: (toMs - fromMs) / unitMs };
}

function getDayOfMonth(date: Date): Ordinal {
  const [year, month] = [date.getUTCFullYear(), date.getUTCMonth()];
  return getOrdinal(date, Date.UTC(year, month), Date.UTC(year, month + 1), DAY_MS);
}

function getDayOfYear(date: Date): Ordinal {
  const year = date.getUTCFullYear();
  return getOrdinal(date, Date.UTC(year), Date.UTC(year + 1), DAY_MS);
}

/** A week belongs to the year of its fourth day, so week 1 is the one that contains 4 January. */
function getWeekOfYear(date: Date, weekStart: number): Ordinal {
  const weekYear = new Date(getWeekStartMs(date.getTime(), weekStart) + 3 * DAY_MS).getUTCFullYear();
  const getFirstWeekMs = (year: number) => getWeekStartMs(Date.UTC(year, 0, 4), weekStart);
  return getOrdinal(date, getFirstWeekMs(weekYear), getFirstWeekMs(weekYear + 1), WEEK_MS);
}

/** Counts among the days with the same weekday, as in "the second Tuesday". */
function getWeekdayOrdinal(date: Date, rule: RecurrenceRule): Ordinal {
  const day = rule.frequency === "YEARLY" && !rule.months ? getDayOfYear(date) : getDayOfMonth(date);
  const index = Math.floor(day.index / 7);
  return { index, length: index + Math.ceil((day.length - day.index) / 7) };
}

function matchesDayParts(rule: RecurrenceRule, date: Date): boolean {
  const { monthDays, yearDays, weekNumbers, weekdays } = rule;
  if (monthDays && !isAtPosition(monthDays, getDayOfMonth(date))) return false;
  if (yearDays && !isAtPosition(yearDays, getDayOfYear(date))) return false;
  if (weekNumbers && !isAtPosition(weekNumbers, getWeekOfYear(date, rule.weekStart))) return false;
  if (!weekdays) return true;
  return weekdays.some(
    ({ weekday, position }) =>
      weekday === date.getUTCDay() &&
      (position === 0 || isAtPosition([position], getWeekdayOrdinal(date, rule))),
  );
}

/** Lists the midnights of the days that overlap `period` and that `rule` selects. */
export function listRuleDays(rule: RecurrenceRule, period: WallRange, budget: StepBudget): number[] {
  const daysMs: number[] = [];
  const date = new Date(floorToUnit(period.fromMs, DAY_MS));
  while (date.getTime() < period.toMs) {
    budget.consumeSteps(1);
    const isRuleMonth = rule.months?.includes(date.getUTCMonth() + 1) ?? true;
    if (isRuleMonth && matchesDayParts(rule, date)) daysMs.push(date.getTime());
    if (isRuleMonth) date.setTime(date.getTime() + DAY_MS);
    else date.setUTCMonth(date.getUTCMonth() + 1, 1);
  }
  return daysMs;
}

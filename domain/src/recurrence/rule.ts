import { getWeekday, type Day, type Repeat } from "../time";

export type Frequency = Exclude<Repeat, "none">;

/** As `weekOfMonth` or `dayOfMonth`, the month's last. */
export const LAST_IN_MONTH = -1;

/** Which days a series falls on, counted from its first day. */
export interface RecurrenceRule {
  frequency: Frequency;
  /** Every `interval` days, weeks, months or years. Weeks start on Monday, so that a weekend stays together. */
  interval: number;
  /** Sorted ISO weekdays. Empty means the weekday of the first day. */
  weekdays: readonly number[];
  /** With one weekday, makes a monthly rule "the second Tuesday": 1 to 4, or LAST_IN_MONTH. */
  weekOfMonth: number | null;
  /** Null means the first day's. A month that is too short uses its last day. */
  dayOfMonth: number | null;
  /** The last day that can occur. */
  until: Day | null;
  count: number | null;
}

export function createRule(frequency: Frequency, options: Partial<RecurrenceRule> = {}): RecurrenceRule {
  return {
    frequency,
    interval: 1,
    weekdays: [],
    weekOfMonth: null,
    dayOfMonth: null,
    until: null,
    count: null,
    ...options,
  };
}

/** Returns the rule of a task or a reminder, or null if it does not repeat. */
export function getRepeatRule(record: {
  repeat: Repeat;
  weekdays?: readonly number[];
}): RecurrenceRule | null {
  const { repeat, weekdays = [] } = record;
  if (repeat === "none") return null;
  const hasChosenWeekdays = weekdays.length > 0 && (repeat === "daily" || repeat === "weekly");
  return hasChosenWeekdays ? createRule("weekly", { weekdays }) : createRule(repeat);
}

export function repeatsByMonth({ frequency }: RecurrenceRule): boolean {
  return frequency === "monthly" || frequency === "yearly";
}

export function getDayOfMonth(day: Day): number {
  return new Date(day).getUTCDate();
}

/** A fifth weekday counts as the last, because most months have no fifth. */
export function getWeekOfMonth(day: Day): number {
  const weekOfMonth = Math.ceil(getDayOfMonth(day) / 7);
  return weekOfMonth === 5 ? LAST_IN_MONTH : weekOfMonth;
}

/** Returns `rule` with the occurrences that fell on days like `oldDay` moved to days like `newDay`. */
export function moveRule(rule: RecurrenceRule, oldDay: Day, newDay: Day): RecurrenceRule {
  if (oldDay === newDay) return rule;
  const newWeekday = getWeekday(newDay);
  if (rule.weekOfMonth !== null)
    return { ...rule, weekdays: [newWeekday], weekOfMonth: getWeekOfMonth(newDay) };
  if (rule.weekdays.includes(newWeekday)) return rule;
  const weekdays = rule.weekdays.map((weekday) => (weekday === getWeekday(oldDay) ? newWeekday : weekday));
  return { ...rule, weekdays: weekdays.sort(), dayOfMonth: null };
}

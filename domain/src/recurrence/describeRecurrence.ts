import { formatCount } from "../text";
import { addDays, formatDay } from "../time";
import { LAST_IN_MONTH, type Frequency, type RecurrenceRule } from "./rule";

const REFERENCE_SUNDAY = "2023-12-31";

export const FREQUENCY_WORDS: Record<Frequency, { adverb: string; unit: string }> = {
  daily: { adverb: "Daily", unit: "day" },
  weekly: { adverb: "Weekly", unit: "week" },
  monthly: { adverb: "Monthly", unit: "month" },
  yearly: { adverb: "Yearly", unit: "year" },
};

const WEEKDAY_SET_NAMES: Record<string, string> = {
  "12345": "Weekdays",
  "67": "Weekends",
  "1234567": "Daily",
};

const WEEK_ORDINALS: Record<number, string> = {
  1: "first",
  2: "second",
  3: "third",
  4: "fourth",
  [LAST_IN_MONTH]: "last",
};

function formatWeekdays(weekdays: readonly number[], locale: string): string {
  const style = weekdays.length === 1 ? "weekday" : "shortWeekday";
  return weekdays.map((weekday) => formatDay(addDays(REFERENCE_SUNDAY, weekday), locale, style)).join(", ");
}

/** Returns "the second Tuesday". */
export function describeMonthlyWeekday(
  weekOfMonth: number,
  weekdays: readonly number[],
  locale: string,
): string {
  return `the ${WEEK_ORDINALS[weekOfMonth]} ${formatWeekdays(weekdays, locale)}`;
}

function describePattern(
  { frequency, interval, weekdays, weekOfMonth }: RecurrenceRule,
  locale: string,
): string {
  const { adverb, unit } = FREQUENCY_WORDS[frequency];
  const periodText = interval === 1 ? adverb : `Every ${formatCount(interval, unit)}`;
  if (weekdays.length === 0) return periodText;
  if (weekOfMonth !== null)
    return `${periodText} on ${describeMonthlyWeekday(weekOfMonth, weekdays, locale)}`;
  const weekdaysText = formatWeekdays(weekdays, locale);
  if (interval > 1) return `${periodText} on ${weekdaysText}`;
  return WEEKDAY_SET_NAMES[weekdays.join("")] ?? `Every ${weekdaysText}`;
}

/** Returns a phrase for users, such as "Weekdays" or "Every 2 weeks on Tuesday, 6 times". */
export function describeRecurrence(rule: RecurrenceRule, locale: string): string {
  const pattern = describePattern(rule, locale);
  if (rule.until !== null) return `${pattern} until ${formatDay(rule.until, locale, "withYear")}`;
  return rule.count === null ? pattern : `${pattern}, ${formatCount(rule.count, "time")}`;
}

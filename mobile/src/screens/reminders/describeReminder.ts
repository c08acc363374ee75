import { describeRecurrence, formatDayOrInstant, getRepeatRule, joinDetails } from "@wrenhouse/domain";
import type { Day, RegionalSettings, ReminderSchedule } from "@wrenhouse/domain";

/** Returns, for example, "Tomorrow · 7:00 PM · Weekly". */
export function describeReminder(
  reminder: ReminderSchedule,
  dueAt: string | null,
  today: Day,
  regional: RegionalSettings,
): string {
  if (dueAt === null) return "No date";
  const rule = getRepeatRule(reminder);
  const isSnoozed = dueAt === reminder.snoozedUntil;
  return joinDetails(
    isSnoozed && "Snoozed",
    formatDayOrInstant(dueAt, today, regional),
    rule && describeRecurrence(rule, regional.locale),
  );
}

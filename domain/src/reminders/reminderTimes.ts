import { isAdult, type Member } from "../family";
import { compareByCreation, compareStrings } from "../records";
import { findNextRecurrenceDay, getRepeatRule } from "../recurrence";
import {
  addDays,
  combineDayAndTime,
  getDayOf,
  getDayStart,
  getWallTime,
  isDay,
  toInstant,
  type Day,
} from "../time";
import type { Reminder } from "./reminder";

export type ReminderSchedule = Pick<Reminder, "remindAt" | "repeat" | "weekdays" | "doneAt" | "snoozedUntil">;

/** A repeating reminder is done only for the day on which it was ticked. */
export function isReminderDone(
  { doneAt, repeat, remindAt }: ReminderSchedule,
  today: Day,
  timeZone: string,
): boolean {
  return doneAt !== null && (repeat === "none" || remindAt === null || getDayOf(doneAt, timeZone) === today);
}

/** Returns the first day or instant of a repeating reminder after `afterDay`, or null if it does not repeat. */
export function findNextRepeat(reminder: ReminderSchedule, afterDay: Day, timeZone: string): string | null {
  const { remindAt } = reminder;
  const rule = getRepeatRule(reminder);
  if (!rule || remindAt === null) return null;
  const day = findNextRecurrenceDay(rule, getDayOf(remindAt, timeZone), afterDay);
  return day === null || isDay(remindAt)
    ? day
    : combineDayAndTime(day, getWallTime(remindAt, timeZone), timeZone);
}

/**
 * Returns the day or instant at which a reminder is due, seen from `today`. A one-off stays due until it is done,
 * but a repeat that was missed gives way to the next one.
 */
export function getReminderDueAt(reminder: ReminderSchedule, today: Day, timeZone: string): string | null {
  const { snoozedUntil, remindAt } = reminder;
  const nextRepeat = findNextRepeat(reminder, addDays(today, -1), timeZone);
  const isSnoozeCurrent =
    snoozedUntil !== null && (nextRepeat === null || getDayOf(snoozedUntil, timeZone) >= today);
  return isSnoozeCurrent ? snoozedUntil : (nextRepeat ?? remindAt);
}

export interface ScheduledReminder extends Reminder {
  dueAt: string | null;
  isDone: boolean;
}

/** Returns `reminders` in the order in which they are due, with undated ones last. */
export function scheduleReminders(
  reminders: readonly Reminder[],
  today: Day,
  timeZone: string,
): ScheduledReminder[] {
  const getSortKey = (dueAt: string | null) =>
    dueAt !== null && isDay(dueAt) ? getDayStart(dueAt, timeZone) : (dueAt ?? "undated");
  return reminders
    .map((reminder) => ({
      ...reminder,
      dueAt: getReminderDueAt(reminder, today, timeZone),
      isDone: isReminderDone(reminder, today, timeZone),
    }))
    .sort(
      (left, right) =>
        compareStrings(getSortKey(left.dueAt), getSortKey(right.dueAt)) || compareByCreation(left, right),
    );
}

/** Whether Today lists the reminder: it is due, overdue or undated, or it was ticked today. */
export function isReminderForToday(
  { dueAt, doneAt, isDone }: ScheduledReminder,
  today: Day,
  timeZone: string,
): boolean {
  if (isDone) return doneAt !== null && getDayOf(doneAt, timeZone) === today;
  return dueAt === null || getDayOf(dueAt, timeZone) <= today;
}

/** A reminder that names only a day is on time until that day ends in `timeZone`. */
export function isReminderOverdue(
  { dueAt, isDone }: ScheduledReminder,
  nowMs: number,
  timeZone: string,
): boolean {
  if (isDone || dueAt === null) return false;
  const now = toInstant(nowMs);
  return dueAt < (isDay(dueAt) ? getDayOf(now, timeZone) : now);
}

/** A repeating reminder is done for one day at a time, so it can be completed only on a day that it is due. */
export function canCompleteReminder(
  member: Member,
  reminder: ScheduledReminder,
  today: Day,
  timeZone: string,
): boolean {
  return isAdult(member) && (reminder.repeat === "none" || isReminderForToday(reminder, today, timeZone));
}

/** Counts from the due time while that is still ahead, so that a snooze never makes a reminder earlier. */
export function getSnoozeEnd(dueAt: string | null, nowMs: number, durationMs: number): string {
  const dueAtMs = dueAt === null || isDay(dueAt) ? nowMs : Date.parse(dueAt);
  return toInstant(Math.max(nowMs, dueAtMs) + durationMs);
}

import {
  getSnoozeEnd,
  isReminderForToday,
  reminderCollection,
  scheduleReminders,
  toInstant,
  type ScheduledReminder,
} from "@wrenhouse/domain";
import { useMemo } from "react";
import { useDevice } from "./useDevice";
import { useHousehold } from "./useHousehold";
import { useToday } from "./useNow";
import { useRecords } from "./useRecords";
import { useSyncEngine } from "./useSyncEngine";

export function useScheduledReminders(): ScheduledReminder[] {
  const reminders = useRecords(reminderCollection);
  const today = useToday();
  const { timeZone } = useHousehold().family;
  return useMemo(() => scheduleReminders(reminders, today, timeZone), [reminders, today, timeZone]);
}

export function useRemindersForToday(): ScheduledReminder[] {
  const today = useToday();
  const { timeZone } = useHousehold().family;
  return useScheduledReminders().filter((reminder) => isReminderForToday(reminder, today, timeZone));
}

export function useReminderActions({ id, dueAt, isDone }: ScheduledReminder) {
  const { writer } = useSyncEngine();
  const { clock } = useDevice();
  return {
    toggleDone: () =>
      writer.editRecord(reminderCollection, id, {
        doneAt: isDone ? null : toInstant(clock.now()),
        snoozedUntil: null,
      }),
    snoozeFor: (durationMs: number) =>
      writer.editRecord(reminderCollection, id, {
        snoozedUntil: getSnoozeEnd(dueAt, clock.now(), durationMs),
      }),
  };
}

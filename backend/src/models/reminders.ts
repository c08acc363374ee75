import type { Reminder } from "@wrenhouse/domain";
import type { Database } from "./database";
import { RecordTable } from "./recordTable";

export const reminderTable = new RecordTable<Reminder>("reminders", {
  title: "scalar",
  remindAt: "scalar",
  memberIds: "json",
  repeat: "scalar",
  weekdays: "json",
  snoozedUntil: "scalar",
  doneAt: "scalar",
  source: "scalar",
  createdBy: "scalar",
});

/** Leaves out the one-off reminders that are done, which are most of a family's reminders. */
export function listActiveReminders(database: Database, familyId: string): Reminder[] {
  const clauses = "WHERE family_id = ? AND (done_at IS NULL OR repeat != 'none') ORDER BY rowid";
  return reminderTable.select(database, clauses, familyId);
}

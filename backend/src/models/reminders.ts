import type { Reminder } from "@wrenhouse/domain";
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

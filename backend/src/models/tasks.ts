import type { Task, TaskFields } from "@wrenhouse/domain";
import type { Database } from "./database";
import { RecordTable } from "./recordTable";

export const taskTable = new RecordTable<Task>("tasks", {
  title: "scalar",
  assigneeId: "scalar",
  dueAt: "scalar",
  points: "scalar",
  repeat: "scalar",
  weekdays: "json",
  rotation: "json",
  requiresApproval: "boolean",
  status: "scalar",
  completedAt: "scalar",
  rejectionReason: "scalar",
  seriesStart: "scalar",
  availableFrom: "scalar",
  nextInstanceId: "scalar",
  source: "scalar",
  createdBy: "scalar",
});

/** Looks in every family. A day sorts before its own instants, so tasks due later on that day are included. */
export function listOutstandingRepeatingTasks(database: Database, dueBefore: string): Task[] {
  const clauses = "WHERE repeat != 'none' AND status IN ('open', 'rejected') AND due_at < ?";
  return taskTable.select(database, clauses, dueBefore);
}

export function findOutstandingDuplicate(
  database: Database,
  familyId: string,
  fields: TaskFields,
): Task | undefined {
  const clauses = `WHERE family_id = ? AND status IN ('open', 'rejected')
    AND title = ? COLLATE NOCASE AND due_at IS ? AND assignee_id IS ?`;
  return taskTable.select(database, clauses, familyId, fields.title, fields.dueAt, fields.assigneeId)[0];
}

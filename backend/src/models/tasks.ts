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

// Left to itself, the planner picks tasks_by_change, and reads the family's whole task history.
export const OUTSTANDING_TASK_CLAUSES =
  "INDEXED BY outstanding_tasks WHERE family_id = :familyId AND status IN ('open', 'rejected')";

/** Looks in every family. A day sorts before its own instants, so tasks due later on that day are included. */
export function listOutstandingRepeatingTaskKeys(database: Database, dueBefore: string) {
  const sql = `SELECT id, family_id AS familyId FROM tasks
    WHERE repeat != 'none' AND status IN ('open', 'rejected') AND due_at < ?`;
  return database.prepare<Pick<Task, "id" | "familyId">>(sql).all(dueBefore);
}

export function listOutstandingRepeatingTaskIds(database: Database, familyId: string): string[] {
  const sql = `SELECT id FROM tasks ${OUTSTANDING_TASK_CLAUSES} AND repeat != 'none'`;
  return database.prepare<string>(sql).pluck().all({ familyId });
}

export function findOutstandingDuplicate(
  database: Database,
  familyId: string,
  fields: TaskFields,
): Task | undefined {
  const clauses = `${OUTSTANDING_TASK_CLAUSES}
    AND title = :title COLLATE NOCASE AND due_at IS :dueAt AND assignee_id IS :assigneeId`;
  return taskTable.select(database, clauses, { ...fields, familyId })[0];
}

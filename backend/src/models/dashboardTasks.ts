import type { Day, Task } from "@wrenhouse/domain";
import type { Database } from "./database";
import { OUTSTANDING_TASK_CLAUSES, taskTable } from "./tasks";

// The SQL form of isTaskOutstanding and isTaskAvailable, so that a poll does not load a family's task history.
const OPEN_TASK_CLAUSE = `${OUTSTANDING_TASK_CLAUSES}
  AND (available_from IS NULL OR available_from <= :today)`;

export function countOpenTasks(database: Database, familyId: string, today: Day): number {
  const sql = `SELECT count(*) FROM tasks ${OPEN_TASK_CLAUSE}`;
  return database.prepare<number>(sql).pluck().get({ familyId, today }) ?? 0;
}

/** Lists the open tasks that are due by the end of `today`, then the undated ones, then the later ones. */
export function listMostUrgentTasks(
  database: Database,
  parameters: { familyId: string; today: Day; tomorrowStart: string; limit: number },
): Task[] {
  const isDueLater =
    "iif(length(due_at) = length(:today), due_at > :today, due_at >= :tomorrowStart) IS TRUE";
  const clauses = `${OPEN_TASK_CLAUSE} ORDER BY ${isDueLater}, due_at NULLS LAST, rowid LIMIT ${parameters.limit}`;
  return taskTable.select(database, clauses, parameters);
}

import type { Task } from "@wrenhouse/domain";
import type { Database } from "./database";
import { taskTable } from "./tasks";

/** Lists, from every family, the closed instances of daily and weekly tasks that were due and done before `cutoff`. */
export function listInstancesEndedBefore(database: Database, cutoff: string, limit: number): Task[] {
  // The first line matches the partial index past_task_instances.
  const clauses = `WHERE repeat IN ('daily', 'weekly') AND status IN ('done', 'missed', 'skipped')
    AND due_at < @cutoff AND coalesce(completed_at, due_at) < @cutoff AND next_instance_id IS NOT NULL
    LIMIT @limit`;
  return taskTable.select(database, clauses, { cutoff, limit });
}

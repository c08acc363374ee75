import { getDayAt, isInstanceMissed, isTaskOutstanding, toInstant, type Task } from "@wrenhouse/domain";
import type { AppContext } from "../../context";
import { listOutstandingRepeatingTaskKeys, taskTable } from "../../models/tasks";
import { writeInBatches } from "../records/batchedWrites";
import { updateRecord } from "../records/recordStore";
import { createFamilyScope } from "../scopes";
import { choreRules, reconcileNextInstance } from "./choreRules";

const TASKS_PER_BATCH = 10;

function advanceTask(context: AppContext, task: Task): void {
  const scope = createFamilyScope(context, task.familyId);
  const { timeZone } = scope.family;
  if (isInstanceMissed(task, getDayAt(scope.clock.now(), timeZone), timeZone)) {
    updateRecord(scope, choreRules, task, { status: "missed" });
  } else if (task.nextInstanceId === null) {
    reconcileNextInstance(scope, task);
  }
}

/**
 * Gives each overdue instance its successor, and marks it missed once the successor's day has begun. At midnight
 * that is most daily chores of a time zone, so the work is done in batches.
 */
export function advanceRepeatingTasks(context: AppContext): Promise<void> {
  const { database, clock } = context;
  const taskKeys = listOutstandingRepeatingTaskKeys(database, toInstant(clock.now()));
  return writeInBatches(database, taskKeys, TASKS_PER_BATCH, (batch) => {
    for (const { id, familyId } of batch) {
      // A request, or the reconciling of an earlier instance, may have changed the task since it was listed.
      const task = taskTable.find(database, familyId, id);
      if (task && isTaskOutstanding(task)) advanceTask(context, task);
    }
  });
}

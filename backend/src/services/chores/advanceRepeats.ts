import { getDayAt, isInstanceMissed, isTaskOutstanding, toInstant } from "@wrenhouse/domain";
import type { AppContext, FamilyScope } from "../../context";
import {
  listOutstandingRepeatingTaskIds,
  listOutstandingRepeatingTaskKeys,
  taskTable,
} from "../../models/tasks";
import { writeInBatches } from "../records/batchedWrites";
import { updateRecord } from "../records/recordStore";
import { createFamilyScope } from "../scopes";
import { choreRules, reconcileNextInstance } from "./choreRules";

const TASKS_PER_BATCH = 10;

function advanceTask(context: AppContext, familyId: string, id: string): void {
  // A request, or the reconciling of an earlier instance, may have changed the task since it was listed.
  const task = taskTable.find(context.database, familyId, id);
  if (!task || task.repeat === "none" || !isTaskOutstanding(task)) return;
  const scope = createFamilyScope(context, familyId);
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
    for (const { id, familyId } of batch) advanceTask(context, familyId, id);
  });
}

/**
 * Advances the series of `taskId` ahead of the job, because a device can write to an instance before the job has
 * created it. An id that is not stored yet could belong to any of the family's series.
 */
export function catchUpSeries(scope: FamilyScope, taskId: string): void {
  const { database, family } = scope;
  const isStored = taskTable.findFamilyId(database, taskId) !== undefined;
  const taskIds = isStored ? [taskId] : listOutstandingRepeatingTaskIds(database, family.id);
  for (const id of taskIds) advanceTask(scope, family.id, id);
}

import {
  applySeriesDefaults,
  buildNextInstance,
  canReadTask,
  diffFields,
  getDayAt,
  isTaskOutstanding,
  isTaskOverdue,
  listSuccessors,
  memberCollection,
  NEVER_EDITED,
  taskCollection,
  type Task,
} from "@wrenhouse/domain";
import type { FamilyScope } from "../../context";
import { findOutstandingDuplicate, taskTable } from "../../models/tasks";
import type { CollectionRules } from "../records/collectionRules";
import { insertRecord, removeRecord, updateRecord } from "../records/recordStore";
import { creditTask, reverseTaskCredit } from "./ledger";

// Points and repeats follow from each stored change, so no command, draft or job can leave them out.
export const choreRules: CollectionRules<typeof taskCollection> = {
  collection: taskCollection,
  table: taskTable,
  references: [
    { field: "assigneeId", target: memberCollection },
    { field: "rotation", target: memberCollection },
    { field: "createdBy", target: memberCollection },
  ],
  canRead: canReadTask,

  afterSave(scope, after, before) {
    if (after.status === "done" && before?.status !== "done") creditTask(scope, after);
    if (after.status !== "done" && before?.status === "done") reverseTaskCredit(scope, after);
    if (after.repeat === "none" && after.nextInstanceId === null) return;

    const today = getDayAt(scope.clock.now(), scope.family.timeZone);
    const defaults = diffFields(
      taskCollection,
      after,
      applySeriesDefaults(after, today, before === undefined),
    );
    // Storing the defaults runs this hook again.
    if (Object.keys(defaults).length > 0) updateRecord(scope, choreRules, after, defaults);
    else reconcileNextInstance(scope, after);
  },

  beforeDelete: removeOutstandingSuccessors,

  findDuplicateId: ({ database, family }, fields) =>
    findOutstandingDuplicate(database, family.id, fields)?.id,
};

export function listStoredSuccessors({ database, family }: FamilyScope, task: Task): Task[] {
  return listSuccessors(task, (id) => taskTable.find(database, family.id, id));
}

export function removeOutstandingSuccessors(scope: FamilyScope, task: Task): void {
  // Removing the first runs `beforeDelete` for the rest.
  const successor = listStoredSuccessors(scope, task).find(isTaskOutstanding);
  if (successor) removeRecord(scope, choreRules, successor);
}

function isUnusedInstance({ clock, family }: FamilyScope, task: Task): boolean {
  return (
    task.status === "open" &&
    task.editedAt === NEVER_EDITED &&
    !isTaskOverdue(task, clock.now(), family.timeZone)
  );
}

/**
 * An instance that came due while the server was off is stored as missed. It adds nothing to do, and a completion
 * that a device made meanwhile still finds it.
 */
function buildInstanceToStore({ clock, family }: FamilyScope, previous: Task): Task | undefined {
  const instance = buildNextInstance(previous, clock.now(), family.timeZone);
  const hasPassed = instance && isTaskOverdue(instance, clock.now(), family.timeZone);
  return hasPassed ? { ...instance, status: "missed" } : instance;
}

/**
 * Creates the instance that follows `task`. Until someone uses or deletes that instance, it also takes over
 * edits of `task`, and is removed if `task` is reopened in time.
 */
export function reconcileNextInstance(scope: FamilyScope, task: Task): void {
  const { database, family } = scope;
  const expected = buildInstanceToStore(scope, task);
  if (task.nextInstanceId === null) {
    if (!expected) return;
    insertRecord(scope, choreRules, expected);
    updateRecord(scope, choreRules, task, { nextInstanceId: expected.id });
    return;
  }

  const stored = taskTable.find(database, family.id, task.nextInstanceId);
  if (!stored || !isUnusedInstance(scope, stored)) return;
  if (expected) {
    const changes = diffFields(taskCollection, stored, { ...expected, createdAt: stored.createdAt });
    if (Object.keys(changes).length > 0) updateRecord(scope, choreRules, stored, changes);
  } else {
    removeRecord(scope, choreRules, stored);
    updateRecord(scope, choreRules, task, { nextInstanceId: null });
  }
}

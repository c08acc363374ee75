import {
  buildNextInstance,
  diffFields,
  findFirstDueDay,
  getDayAt,
  isAdult,
  isTaskOverdue,
  listOutstandingSuccessors,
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
  canRead: (member, task) => isAdult(member) || task.assigneeId === member.id,

  afterSave(scope, after, before) {
    if (after.status === "done" && before?.status !== "done") creditTask(scope, after);
    if (after.status !== "done" && before?.status === "done") reverseTaskCredit(scope, after);
    if (after.repeat === "none" && after.nextInstanceId === null) return;

    const defaults = getSeriesDefaults(scope, after, before === undefined);
    // Storing the defaults runs this hook again.
    if (Object.keys(defaults).length > 0) updateRecord(scope, choreRules, after, defaults);
    else reconcileNextInstance(scope, after);
  },

  beforeDelete(scope, task) {
    const findTask = (id: string) => taskTable.find(scope.database, scope.family.id, id);
    // Removing the first runs this hook again for the rest.
    const [successor] = listOutstandingSuccessors(task, findTask);
    if (successor) removeRecord(scope, choreRules, successor);
  },

  findDuplicateId: ({ database, family }, fields) =>
    findOutstandingDuplicate(database, family.id, fields)?.id,
};

/** A series needs a date to count from, and a new rotation starts with its first member. */
function getSeriesDefaults({ clock, family }: FamilyScope, task: Task, isNew: boolean): Partial<Task> {
  return diffFields<Partial<Task>>(taskCollection, task, {
    dueAt: task.dueAt ?? findFirstDueDay(task, getDayAt(clock.now(), family.timeZone)),
    assigneeId: task.assigneeId ?? (isNew ? (task.rotation[0] ?? null) : null),
  });
}

function isUnusedInstance({ clock, family }: FamilyScope, task: Task): boolean {
  return (
    task.status === "open" &&
    task.editedAt === NEVER_EDITED &&
    !isTaskOverdue(task, clock.now(), family.timeZone)
  );
}

/**
 * Creates the instance that follows `task`. Until someone uses or deletes that instance, it also takes over
 * edits of `task`, and is removed if `task` is reopened in time.
 */
export function reconcileNextInstance(scope: FamilyScope, task: Task): void {
  const { database, family, clock } = scope;
  const expected = buildNextInstance(task, clock.now(), family.timeZone);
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

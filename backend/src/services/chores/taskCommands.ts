import {
  canReadTask,
  canReopenTask,
  getDayAt,
  getDayOf,
  getDeadlineMs,
  getProgressAfterCompletion,
  getProgressAfterReopening,
  isAdult,
  isTaskAvailable,
  isTaskFinished,
  isTaskOutstanding,
  MAX_CATCH_UP_MS,
  MINUTE_MS,
  toInstant,
  type Day,
  type Task,
} from "@wrenhouse/domain";
import type { Caller } from "../../context";
import { ConflictError, ForbiddenError } from "../../errors";
import { taskTable } from "../../models/tasks";
import { createRecord, deleteRecord, editRecord, isLatestEdit, storeEdit } from "../records/recordCommands";
import { getRecord } from "../records/recordQueries";
import { updateRecord } from "../records/recordStore";
import { catchUpSeries } from "./advanceRepeats";
import { choreRules, listStoredSuccessors } from "./choreRules";
import { propagateEdit } from "./propagateEdit";

/** A request that arrives this long after its edit time has waited in an outbox. */
const MIN_OFFLINE_DELAY_MS = MINUTE_MS;

/**
 * A missed instance still accepts a completion that was made offline. So does the one just before the current
 * instance, because a phone that has not pulled yet shows it as open.
 */
function isCompletionTooLate({ database, family, clock, editedAtMs }: Caller, task: Task): boolean {
  if (task.status !== "missed" || clock.now() - editedAtMs >= MIN_OFFLINE_DELAY_MS) return false;
  const successor = task.nextInstanceId && taskTable.find(database, family.id, task.nextInstanceId);
  return !successor || !isTaskOutstanding(successor);
}

/** A move of the due date that was made after the caller's edit does not count. */
function wasDueOn(caller: Caller, task: Task, dueDay: Day): boolean {
  const isDueOnDay = task.dueAt !== null && getDayOf(task.dueAt, caller.family.timeZone) === dueDay;
  return isDueOnDay || !isLatestEdit(caller, choreRules, task.id, "dueAt");
}

/** With `dueDay`, throws unless `id` still names the instance that the caller's device showed for that day. */
function getTransitionTarget(caller: Caller, id: string, dueDay: Day | undefined): Task {
  catchUpSeries(caller, id);
  if (dueDay === undefined) return getRecord(caller, choreRules, id);
  const task = taskTable.find(caller.database, caller.family.id, id);
  if (task && canReadTask(caller.member, task) && wasDueOn(caller, task, dueDay)) return task;
  throw new ConflictError(
    "task_changed",
    "This didn't count, because the chore was changed or deleted in the meantime.",
  );
}

/** Creates the task as of its edit time, so that a series added offline gets the instances that the device showed. */
export function createTask(caller: Caller, body: object): Task {
  // An older time comes from a clock that was reset, and would fill the history with missed days.
  const isEditTimePlausible = caller.clock.now() - caller.editedAtMs <= MAX_CATCH_UP_MS;
  const clock = isEditTimePlausible ? { now: () => caller.editedAtMs } : caller.clock;
  return createRecord({ ...caller, clock }, choreRules, body);
}

export function editTask(caller: Caller, id: string, body: object): Task {
  catchUpSeries(caller, id);
  const taskBeforeEdit = getRecord(caller, choreRules, id);
  editRecord(caller, choreRules, id, body);
  propagateEdit(caller, taskBeforeEdit, Object.keys(body));
  return getRecord(caller, choreRules, id);
}

/** A delete that waited in an outbox also removes the instances that were missed after it was made. */
export function deleteTask(caller: Caller, id: string): void {
  const { database, family, editedAtMs } = caller;
  catchUpSeries(caller, id);
  const task = taskTable.find(database, family.id, id);
  const successors = task ? listStoredSuccessors(caller, task) : [];
  deleteRecord(caller, choreRules, id);
  for (const successor of successors) {
    if (successor.status === "missed" && getDeadlineMs(successor, family.timeZone) >= editedAtMs)
      deleteRecord(caller, choreRules, successor.id);
  }
}

export function completeTask(caller: Caller, id: string, dueDay?: Day): Task {
  const { member, family, clock, editedAtMs } = caller;
  const task = getTransitionTarget(caller, id, dueDay);
  if (!isLatestEdit(caller, choreRules, id, "status")) return task;
  // Each completion creates the next instance, so a child who could work ahead could earn without limit.
  if (!isAdult(member) && !isTaskAvailable(task, getDayAt(clock.now(), family.timeZone))) {
    throw new ConflictError("task_not_available", "It isn't time for this job yet.");
  }
  if (!isAdult(member) && isCompletionTooLate(caller, task)) {
    throw new ConflictError("task_missed", "If you did this one, ask a grown-up to check it off.");
  }
  return storeEdit(caller, choreRules, task, getProgressAfterCompletion(task, member, toInstant(editedAtMs)));
}

export function reopenTask(caller: Caller, id: string, dueDay?: Day): Task {
  const task = getTransitionTarget(caller, id, dueDay);
  if (!isLatestEdit(caller, choreRules, id, "status")) return task;
  if (!canReopenTask(caller.member, task)) throw new ForbiddenError("Only a grown-up can undo this now.");
  return storeEdit(caller, choreRules, task, getProgressAfterReopening(task));
}

/** A skip advances no edit time and leaves a finished task alone, so a completion wins in either order. */
export function skipTask(caller: Caller, id: string, dueDay?: Day): Task {
  const task = getTransitionTarget(caller, id, dueDay);
  if (task.repeat === "none")
    throw new ConflictError("task_not_repeating", "Only a repeating task can be skipped.");
  if (isTaskFinished(task) || !isLatestEdit(caller, choreRules, id, "status")) return task;
  return updateRecord(caller, choreRules, task, { status: "skipped", rejectionReason: null });
}

/** The same decision again changes nothing, so that two adults who both approve cause one credit. */
function decideTask(caller: Caller, id: string, decision: Partial<Task>): Task {
  const task = getRecord(caller, choreRules, id);
  if (task.status === decision.status) return task;
  if (task.status !== "awaiting_approval") {
    throw new ConflictError("task_not_awaiting_approval", "This task isn't waiting for approval.");
  }
  return storeEdit(caller, choreRules, task, decision);
}

export function approveTask(caller: Caller, id: string): Task {
  return decideTask(caller, id, { status: "done" });
}

export function rejectTask(caller: Caller, id: string, rejectionReason: string | null): Task {
  return decideTask(caller, id, { status: "rejected", completedAt: null, rejectionReason });
}

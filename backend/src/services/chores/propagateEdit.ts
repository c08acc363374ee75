// An edit can wait in an outbox while its series advances. It must then reach the instances that were added meanwhile.
import {
  diffFields,
  findUpcomingDueAt,
  getDayAt,
  getDayStart,
  getDeadlineMs,
  getNextAssigneeId,
  isInstanceMissed,
  isTaskFinished,
  isTaskOutstanding,
  pickFields,
  TASK_SCHEDULE_FIELDS,
  taskCollection,
  type Task,
  type TaskFields,
} from "@wrenhouse/domain";
import type { Caller } from "../../context";
import { ConflictError } from "../../errors";
import { deleteRecord, editRecord, isLatestEdit } from "../records/recordCommands";
import { getRecord } from "../records/recordQueries";
import { updateRecord } from "../records/recordStore";
import { choreRules, listStoredSuccessors, removeOutstandingSuccessors } from "./choreRules";

type Changes = Partial<TaskFields>;

/** The fields that have the same value in each instance, and do not affect its day. */
const SHARED_FIELDS = ["title", "points", "requiresApproval", "rotation"];
const ASSIGNMENT_FIELDS = ["assigneeId", "rotation"];

function isOpenOrMissed({ status }: Task): boolean {
  return status === "open" || status === "missed";
}

/** An edit of an old instance, such as one that still awaits approval, is meant for that instance alone. */
function isSeriesEdit({ family, editedAtMs }: Caller, task: Task, next: Task | undefined): boolean {
  // The app offers no edit of a missed instance, so its sender saw it as open.
  if (isOpenOrMissed(task) || !next) return true;
  const wasNextCompleted = next.completedAt !== null && Date.parse(next.completedAt) <= editedAtMs;
  return !wasNextCompleted && getDeadlineMs(next, family.timeZone) >= editedAtMs;
}

/** Skips equal values, because an instance that counts as edited is no longer removed by an undo. */
function editInstance(caller: Caller, id: string, changes: Changes): void {
  const differences = diffFields(taskCollection, getRecord(caller, choreRules, id), changes);
  editRecord(caller, choreRules, id, differences);
}

function propagateSharedFields(caller: Caller, successors: Task[], changes: Changes): void {
  const sharedChanges = pickFields(changes, (field) => SHARED_FIELDS.includes(field));
  for (const successor of successors) {
    if (!isTaskFinished(successor)) editInstance(caller, successor.id, sharedChanges);
  }
}

function propagateAssignee(caller: Caller, task: Task, successors: Task[]): void {
  let { assigneeId } = task;
  for (const successor of successors) {
    assigneeId = getNextAssigneeId({ assigneeId, rotation: task.rotation });
    if (!isTaskFinished(successor)) editInstance(caller, successor.id, { assigneeId });
  }
}

/** Whether `successor` holds nothing that would be lost by building it again from `task`. */
function isReplaceable({ family, editedAtMs }: Caller, task: Task, successor: Task): boolean {
  const differences = diffFields(taskCollection, task, successor);
  return (
    isOpenOrMissed(successor) &&
    getDeadlineMs(successor, family.timeZone) >= editedAtMs &&
    Date.parse(successor.editedAt) <= editedAtMs &&
    !SHARED_FIELDS.some((field) => field in differences)
  );
}

/** Gives each id the day that the sender's device showed, so that the rest of its outbox finds its instances. */
function rebuildSuccessors(caller: Caller, task: Task, successors: Task[]): void {
  for (const successor of successors) deleteRecord(caller, choreRules, successor.id);
  updateRecord(caller, choreRules, task, { nextInstanceId: null });
}

function moveLatestInstance(caller: Caller, task: Task, latest: Task, changes: Changes): void {
  const { repeat = latest.repeat, weekdays = latest.weekdays } = changes;
  if (repeat === "none") return removeOutstandingSuccessors(caller, task);

  const { timeZone } = caller.family;
  const today = getDayAt(caller.clock.now(), timeZone);
  const earliestDay =
    latest.availableFrom !== null && latest.availableFrom > today ? latest.availableFrom : today;
  const earliestMs = Math.max(Date.parse(getDayStart(earliestDay, timeZone)), caller.editedAtMs);
  const dueAt = findUpcomingDueAt({ ...task, repeat, weekdays }, earliestMs, timeZone);
  editInstance(caller, latest.id, { dueAt, repeat, weekdays });
}

function propagateSchedule(caller: Caller, task: Task, changes: Changes): void {
  const successors = listStoredSuccessors(caller, task);
  const latest = successors.at(-1);
  if (!latest || latest.repeat === "none") return;
  const removesAllSuccessors = changes.repeat === "none" && successors.every(isTaskOutstanding);
  if (removesAllSuccessors || successors.every((successor) => isReplaceable(caller, task, successor))) {
    rebuildSuccessors(caller, task, successors);
  } else {
    moveLatestInstance(caller, task, latest, changes);
  }
}

/** Reopens an instance that was missed only under its old schedule, unless a later one has covered its day. */
function reopenRescheduledInstance(caller: Caller, id: string): void {
  const task = getRecord(caller, choreRules, id);
  const { timeZone } = caller.family;
  const today = getDayAt(caller.clock.now(), timeZone);
  if (task.status !== "missed" || isInstanceMissed(task, today, timeZone)) return;
  const unmovedSuccessors = listStoredSuccessors(caller, task).filter(
    ({ nextInstanceId }) => nextInstanceId !== null,
  );
  const isCovered = unmovedSuccessors.some(
    (successor) =>
      successor.status !== "missed" && getDeadlineMs(successor, timeZone) >= getDeadlineMs(task, timeZone),
  );
  if (!isCovered) updateRecord(caller, choreRules, task, { status: "open" });
}

/**
 * Applies the caller's stored edit of `editedFields` to the later instances. A finished instance keeps its values,
 * and a field that has a more recent edit in any of the instances is left out.
 */
export function propagateEdit(caller: Caller, taskBeforeEdit: Task, editedFields: string[]): void {
  const task = getRecord(caller, choreRules, taskBeforeEdit.id);
  const successors = listStoredSuccessors(caller, task);
  const isSeriesDeleted = (successors.at(-1) ?? task).nextInstanceId !== null;
  if (isSeriesDeleted && taskBeforeEdit.repeat === "none" && task.repeat !== "none")
    throw new ConflictError("task_series_ended", "This chore has stopped repeating. Add it as a new one.");
  if (isSeriesDeleted || !isSeriesEdit(caller, task, successors[0])) return;

  const isLatestInSeries = (field: string) =>
    [task, ...successors].every((instance) =>
      isLatestEdit(caller, choreRules, instance.id, field as keyof Task),
    );
  const changes = pickFields(task, (field) => editedFields.includes(field) && isLatestInSeries(field));
  const isLatestGroupEdit = (fields: readonly string[]) =>
    fields.some((field) => field in changes) && fields.every(isLatestInSeries);

  propagateSharedFields(caller, successors, changes);
  if (isLatestGroupEdit(ASSIGNMENT_FIELDS)) propagateAssignee(caller, task, successors);
  if (isLatestGroupEdit(TASK_SCHEDULE_FIELDS)) {
    propagateSchedule(caller, task, changes);
    reopenRescheduledInstance(caller, task.id);
  }
}

import { compareStrings } from "../records";
import { combineDayAndTime, getDayStart, isDay, MINUTE_MS, type Day } from "../time";
import type { Task } from "./task";
import { isTaskOutstanding } from "./taskTransitions";

const NO_DEADLINE_MS = Number.MAX_SAFE_INTEGER;

function getDayEndMs(day: Day, timeZone: string): number {
  return Date.parse(combineDayAndTime(day, "23:59", timeZone)) + MINUTE_MS - 1;
}

/** A task that names only a day is on time until that day ends in `timeZone`. */
export function getDeadlineMs({ dueAt }: Pick<Task, "dueAt">, timeZone: string): number {
  if (dueAt === null) return NO_DEADLINE_MS;
  return isDay(dueAt) ? getDayEndMs(dueAt, timeZone) : Date.parse(dueAt);
}

export function isTaskOverdue(
  task: Pick<Task, "dueAt" | "status">,
  nowMs: number,
  timeZone: string,
): boolean {
  return isTaskOutstanding(task) && getDeadlineMs(task, timeZone) < nowMs;
}

/** Whether the task is due on `day` or earlier, whatever its status. */
export function isTaskDueBy(task: Task, day: Day, timeZone: string): boolean {
  return getDeadlineMs(task, timeZone) <= getDayEndMs(day, timeZone);
}

/** Earliest first and undated last. The order ignores status, so that a row stays where it is when ticked. */
export function sortTasksByDeadline(tasks: readonly Task[], timeZone: string): Task[] {
  return tasks
    .map((task) => ({ task, deadlineMs: getDeadlineMs(task, timeZone) }))
    .sort(
      (left, right) =>
        left.deadlineMs - right.deadlineMs ||
        compareStrings(left.task.title, right.task.title) ||
        compareStrings(left.task.id, right.task.id),
    )
    .map(({ task }) => task);
}

function isOutstandingOrCompletedToday(task: Task, today: Day, timeZone: string): boolean {
  if (isTaskOutstanding(task)) return true;
  return task.completedAt !== null && task.completedAt >= getDayStart(today, timeZone);
}

/** Whether the task is outstanding, awaits approval, or was completed `today`. All others are history. */
export function isTaskCurrent(task: Task, today: Day, timeZone: string): boolean {
  return task.status === "awaiting_approval" || isOutstandingOrCompletedToday(task, today, timeZone);
}

/**
 * Lists the tasks that are overdue or due today, earliest first, including those already ticked today.
 * What has awaited approval since an earlier day is left to the approval queue.
 */
export function listTasksDueToday(tasks: readonly Task[], today: Day, timeZone: string): Task[] {
  const isListed = (task: Task) =>
    isOutstandingOrCompletedToday(task, today, timeZone) && isTaskDueBy(task, today, timeZone);
  return sortTasksByDeadline(tasks.filter(isListed), timeZone);
}

/**
 * Like `listTasksDueToday`, plus undated tasks and those that an adult has sent back.
 * What has awaited approval since an earlier day comes last.
 */
export function listChildTasksForToday(tasks: readonly Task[], today: Day, timeZone: string): Task[] {
  const isListed = (task: Task) =>
    isTaskCurrent(task, today, timeZone) &&
    (task.dueAt === null || task.status !== "open" || isTaskDueBy(task, today, timeZone));
  const isForToday = (task: Task) => isOutstandingOrCompletedToday(task, today, timeZone);
  const listedTasks = sortTasksByDeadline(tasks.filter(isListed), timeZone);
  return [...listedTasks.filter(isForToday), ...listedTasks.filter((task) => !isForToday(task))];
}

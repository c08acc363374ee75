// A repeating task is a chain of instances. Each is an ordinary task, built from the one before it.
import { deriveUuid, NEVER_EDITED } from "../records";
import { findNextRecurrenceDay, getRepeatRule, isRecurrenceDay, type RecurrenceRule } from "../recurrence";
import {
  addDays,
  combineDayAndTime,
  DAY_MS,
  getDayAt,
  getDayOf,
  getWallTime,
  isDay,
  toInstant,
} from "../time";
import type { Day } from "../time";
import type { Task, TaskFields } from "./task";
import { getDeadlineMs, isTaskOverdue } from "./taskDeadlines";
import { isTaskOutstanding } from "./taskTransitions";

/** Limits the instances that are built after a long outage or a jump of the clock. */
export const MAX_CATCH_UP_MS = 90 * DAY_MS;

export const TASK_SCHEDULE_FIELDS = ["dueAt", "repeat", "weekdays"] as const;
export type TaskSchedule = Pick<TaskFields, (typeof TASK_SCHEDULE_FIELDS)[number]>;

interface Series {
  rule: RecurrenceRule;
  start: string;
  dueDay: Day;
  timeZone: string;
}

function getDueAtOn({ start, timeZone }: Pick<Series, "start" | "timeZone">, day: Day): string {
  return isDay(start) ? day : combineDayAndTime(day, getWallTime(start, timeZone), timeZone);
}

function findDayAfter({ rule, start, timeZone }: Series, day: Day): Day | null {
  return findNextRecurrenceDay(rule, getDayOf(start, timeZone), day);
}

/** An instance that was edited off its schedule starts a new schedule from its own `dueAt`. */
function findSeries(task: Task, timeZone: string): Series | undefined {
  const rule = getRepeatRule(task);
  if (rule === null || task.dueAt === null) return undefined;
  const series = {
    rule,
    start: task.seriesStart ?? task.dueAt,
    dueDay: getDayOf(task.dueAt, timeZone),
    timeZone,
  };
  const isOnSchedule =
    isRecurrenceDay(rule, getDayOf(series.start, timeZone), series.dueDay) &&
    getDueAtOn(series, series.dueDay) === task.dueAt;
  return isOnSchedule ? series : { ...series, start: task.dueAt };
}

function findNextDueAt(series: Series, nowMs: number): string | null {
  const yesterday = addDays(getDayAt(nowMs, series.timeZone), -1);
  const day = findDayAfter(series, series.dueDay > yesterday ? series.dueDay : yesterday);
  if (day === null) return null;
  const dueAt = getDueAtOn(series, day);
  const hasPassed = isTaskOverdue({ dueAt, status: "open" }, nowMs, series.timeZone);
  return hasPassed ? findNextDueAt({ ...series, dueDay: day }, nowMs) : dueAt;
}

/** Returns the first `dueAt` on the schedule of `task` that follows its own and has not passed at `timeMs`. */
export function findUpcomingDueAt(task: Task, timeMs: number, timeZone: string): string | null {
  const series = findSeries(task, timeZone);
  return series ? findNextDueAt(series, timeMs) : null;
}

export function getNextAssigneeId({
  assigneeId,
  rotation,
}: Pick<Task, "assigneeId" | "rotation">): string | null {
  const currentIndex = rotation.findIndex((memberId) => memberId === assigneeId);
  return rotation[currentIndex + 1] ?? rotation[0] ?? assigneeId;
}

/** Returns the day on which a repeating task with no date starts, or null if the task does not repeat. */
function findFirstDueDay(task: TaskSchedule, today: Day): Day | null {
  const rule = getRepeatRule(task);
  return rule && findNextRecurrenceDay(rule, today, addDays(today, -1));
}

/** A series needs a date to count from, and a new rotation starts with its first member. */
export function applySeriesDefaults<T extends TaskFields>(task: T, today: Day, isNew: boolean): T {
  return {
    ...task,
    dueAt: task.dueAt ?? findFirstDueDay(task, today),
    assigneeId: task.assigneeId ?? (isNew ? (task.rotation[0] ?? null) : null),
  };
}

/** Returns `dueAt`, moved forward to the first of the chosen weekdays. Its wall-clock time stays. */
export function alignDueAtToWeekdays(task: TaskSchedule, timeZone: string): string | null {
  if (task.dueAt === null || task.repeat !== "weekly") return task.dueAt;
  const firstDay = findFirstDueDay(task, getDayOf(task.dueAt, timeZone));
  return firstDay === null ? task.dueAt : getDueAtOn({ start: task.dueAt, timeZone }, firstDay);
}

/**
 * Returns when a server that never stopped would have built the instance after `task`. Building as of that time
 * gives each id the same day and assignee on that server, on one that was off, and on an offline device.
 */
function getSuccessorCreationMs(task: Task, nowMs: number, timeZone: string): number {
  const lastWriteMs = Math.max(Date.parse(task.createdAt), Date.parse(task.editedAt));
  return Math.min(nowMs, Math.max(getDeadlineMs(task, timeZone), lastWriteMs, nowMs - MAX_CATCH_UP_MS));
}

/** Returns the instance that should follow `task` at `nowMs`: none while `task` is outstanding and on time. */
export function buildNextInstance(task: Task, nowMs: number, timeZone: string): Task | undefined {
  if (isTaskOutstanding(task) && !isTaskOverdue(task, nowMs, timeZone)) return undefined;
  const series = findSeries(task, timeZone);
  const createdAtMs = getSuccessorCreationMs(task, nowMs, timeZone);
  const dueAt = series && findNextDueAt(series, createdAtMs);
  if (!series || !dueAt) return undefined;
  return {
    ...task,
    id: deriveUuid(task.id, "next instance"),
    createdAt: toInstant(createdAtMs),
    editedAt: NEVER_EDITED,
    assigneeId: getNextAssigneeId(task),
    dueAt,
    status: "open",
    completedAt: null,
    rejectionReason: null,
    seriesStart: series.start,
    availableFrom: addDays(series.dueDay, 1),
    nextInstanceId: null,
  };
}

/** Yields, without end, the instances that will follow `task` unless the series is edited. */
export function* generateFutureInstances(task: Task, timeZone: string): Generator<Task, undefined> {
  const buildSuccessor = (instance: Task) =>
    buildNextInstance(instance, getDeadlineMs(instance, timeZone) + 1, timeZone);
  for (let next = buildSuccessor(task); next; next = buildSuccessor(next)) yield next;
}

/** Returns the first instance after `task` that its rotation gives to `memberId`. */
export function findNextTurn(task: Task, memberId: string, timeZone: string): Task | undefined {
  if (!task.rotation.includes(memberId)) return undefined;
  for (const instance of generateFutureInstances(task, timeZone)) {
    if (instance.assigneeId === memberId) return instance;
  }
  return undefined;
}

/** Whether an outstanding instance has reached the day of the next one. */
export function isInstanceMissed(task: Task, today: Day, timeZone: string): boolean {
  // The child keeps the rest of the day of a rejection to read the reason and try again.
  if (task.status === "rejected" && getDayOf(task.editedAt, timeZone) === today) return false;
  const series = findSeries(task, timeZone);
  const nextDay = series ? findDayAfter(series, series.dueDay) : null;
  return nextDay !== null && nextDay <= today;
}

/** Lists the later instances in order, up to the first one that was deleted. */
export function listSuccessors(task: Task, findTask: (id: string) => Task | undefined): Task[] {
  const findNext = ({ nextInstanceId }: Task) =>
    nextInstanceId === null ? undefined : findTask(nextInstanceId);
  const successors: Task[] = [];
  for (let next = findNext(task); next; next = findNext(next)) successors.push(next);
  return successors;
}

/** Lists the later instances that are deleted together with `task`. */
export function listOutstandingSuccessors(task: Task, findTask: (id: string) => Task | undefined): Task[] {
  return listSuccessors(task, findTask).filter(isTaskOutstanding);
}

/** Leaves out each instance that is no longer outstanding and whose successor is among `tasks`. */
export function omitPastInstances(tasks: readonly Task[]): Task[] {
  const taskIds = new Set<string | null>(tasks.map(({ id }) => id));
  return tasks.filter((task) => isTaskOutstanding(task) || !taskIds.has(task.nextInstanceId));
}

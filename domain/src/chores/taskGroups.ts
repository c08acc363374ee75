import { compareStrings, groupBy } from "../records";
import { addDays, getDayStart, isDay, type Day } from "../time";
import type { Task } from "./task";
import { isTaskCurrent, isTaskDueBy, sortTasksByDeadline } from "./taskDeadlines";

/** `lastDayOffset` is the period's last day, counted from today. */
const DATED_PERIODS = [
  { period: "overdue", lastDayOffset: -1 },
  { period: "today", lastDayOffset: 0 },
  { period: "tomorrow", lastDayOffset: 1 },
  { period: "week", lastDayOffset: 7 },
] as const;

export type TaskPeriod = (typeof DATED_PERIODS)[number]["period"] | "later" | "undated" | "history";

function listCurrentTasks(tasks: readonly Task[], today: Day, timeZone: string): Task[] {
  const currentTasks = tasks.filter((task) => isTaskCurrent(task, today, timeZone));
  return sortTasksByDeadline(currentTasks, timeZone);
}

/** Leaves out an upcoming instance while the one before it is listed, so that a tick does not add a row. */
export function groupTasksByAssignee(tasks: readonly Task[], today: Day, timeZone: string) {
  const currentTasks = listCurrentTasks(tasks, today, timeZone);
  const successorIds = new Set(currentTasks.map((task) => task.nextInstanceId));
  const isListed = (task: Task) =>
    !successorIds.has(task.id) || task.status !== "open" || isTaskDueBy(task, today, timeZone);
  return groupBy(currentTasks.filter(isListed), (task) => task.assigneeId);
}

/** Always an instant, because a day and an evening's instant do not sort together as strings. */
function getEndTime({ completedAt, dueAt, createdAt }: Task, timeZone: string): string {
  const dayOrInstant = completedAt ?? dueAt ?? createdAt;
  return isDay(dayOrInstant) ? getDayStart(dayOrInstant, timeZone) : dayOrInstant;
}

/** Returns the non-empty periods in display order. History is last, and its most recent task is first. */
export function groupTasksByPeriod(tasks: readonly Task[], today: Day, timeZone: string) {
  const periodEnds = DATED_PERIODS.map(({ period, lastDayOffset }) => ({
    period,
    lastDay: addDays(today, lastDayOffset),
  }));
  const groups: Map<TaskPeriod, Task[]> = groupBy(listCurrentTasks(tasks, today, timeZone), (task) => {
    if (task.dueAt === null) return "undated";
    return periodEnds.find(({ lastDay }) => isTaskDueBy(task, lastDay, timeZone))?.period ?? "later";
  });

  const history = tasks
    .filter((task) => !isTaskCurrent(task, today, timeZone))
    .map((task) => ({ task, endTime: getEndTime(task, timeZone) }))
    .sort((left, right) => compareStrings(right.endTime, left.endTime))
    .map(({ task }) => task);
  return history.length === 0 ? groups : groups.set("history", history);
}

// The server applies these transitions, and the phone predicts them while its outbox entry waits.
import { isAdult, type Member } from "../family";
import type { Day } from "../time";
import type { Task } from "./task";

type TaskProgress = Pick<Task, "status" | "completedAt" | "rejectionReason">;

/** Whether the assignee still has to do the task. */
export function isTaskOutstanding({ status }: Pick<Task, "status">): boolean {
  return status === "open" || status === "rejected";
}

/** Whether the task has been ticked, with or without approval so far. */
export function isTaskFinished({ status }: Pick<Task, "status">): boolean {
  return status === "done" || status === "awaiting_approval";
}

/** False while the previous instance of the series is still the current one. */
export function isTaskAvailable({ availableFrom }: Task, today: Day): boolean {
  return availableFrom === null || availableFrom <= today;
}

export function canReadTask(member: Member, task: Task): boolean {
  return isAdult(member) || task.assigneeId === member.id;
}

/** Whether the app offers the tick. The server also accepts a child's tick of a missed task, made offline. */
export function canCompleteTask(member: Member, task: Task, today: Day): boolean {
  return isAdult(member) || (task.status !== "missed" && isTaskAvailable(task, today));
}

export function canReopenTask(member: Member, task: Task): boolean {
  const isAdultDecision = task.status === "skipped" || (task.status === "done" && task.requiresApproval);
  return isAdult(member) || !isAdultDecision;
}

/** An adult's completion is also the approval. */
export function getProgressAfterCompletion(task: Task, member: Member, instant: string): TaskProgress {
  const needsApproval = task.requiresApproval && !isAdult(member) && task.status !== "done";
  return {
    status: needsApproval ? "awaiting_approval" : "done",
    completedAt: task.completedAt ?? instant,
    rejectionReason: null,
  };
}

export function getProgressAfterReopening(task: Task): TaskProgress {
  const status = isTaskFinished(task) || task.status === "skipped" ? "open" : task.status;
  return { status, completedAt: null, rejectionReason: task.rejectionReason };
}

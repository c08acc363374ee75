import {
  formatDay,
  getDayOf,
  getProgressAfterCompletion,
  getProgressAfterReopening,
  taskCollection,
  toInstant,
} from "@wrenhouse/domain";
import type { Family, Member, Task } from "@wrenhouse/domain";
import { buildUpdateEffect, type Command } from "./outboxEntry";

const ACTION_VERBS = { complete: "Finish", reopen: "Reopen", skip: "Skip" };

/** An instance of a series is sent with its due day, which the server checks against its own schedule. */
function buildTransitionCommand(
  task: Task,
  family: Family,
  action: keyof typeof ACTION_VERBS,
  changes: Partial<Task>,
): Command {
  const command: Command = {
    method: "POST",
    path: `/tasks/${task.id}/${action}`,
    label: `${ACTION_VERBS[action]} ${task.title}`,
    effects: [buildUpdateEffect(taskCollection, task.id, changes)],
  };
  if (task.repeat === "none" || task.dueAt === null) return command;
  const dueDay = getDayOf(task.dueAt, family.timeZone);
  return { ...command, body: { dueDay }, label: `${command.label} (${formatDay(dueDay, family.locale)})` };
}

export function buildCompleteCommand(task: Task, family: Family, member: Member, nowMs: number): Command {
  const progress = getProgressAfterCompletion(task, member, toInstant(nowMs));
  return buildTransitionCommand(task, family, "complete", progress);
}

export function buildReopenCommand(task: Task, family: Family): Command {
  return buildTransitionCommand(task, family, "reopen", getProgressAfterReopening(task));
}

export function buildSkipCommand(task: Task, family: Family): Command {
  return buildTransitionCommand(task, family, "skip", { status: "skipped" });
}

import { canReadTask, findNextTurn, type PulledTask, type PullPage, type Task } from "@wrenhouse/domain";
import type { Caller } from "../../context";
import { pullChanges } from "../records/pullChanges";
import { choreRules } from "./choreRules";

/** Returns the caller's next turn if `task` is a series' latest instance, and is hidden from the caller. */
function buildTurn({ member, family }: Caller, task: Task): PulledTask | undefined {
  if (task.nextInstanceId !== null || canReadTask(member, task)) return undefined;
  const turn = findNextTurn(task, member.id, family.timeZone);
  return turn && { ...turn, id: task.id, turnId: turn.id };
}

/**
 * Pulls the tasks, with a child's own next turn in place of a sibling's instance. Without it, the child's device
 * could not tell offline when the series returns to the child, or whether it has ended.
 */
export function pullTasksWithTurns(caller: Caller, cursor: string | undefined): PullPage<PulledTask> {
  const rulesWithTurns: typeof choreRules = {
    ...choreRules,
    canRead: (member, task) => canReadTask(member, task) || buildTurn(caller, task) !== undefined,
    redact: (_member, task) => buildTurn(caller, task) ?? task,
  };
  return pullChanges(caller, rulesWithTurns, cursor);
}

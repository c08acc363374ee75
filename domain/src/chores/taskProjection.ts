// A device applies the rules of taskSeries.ts to its cached tasks, so that repeats advance without the server.
import type { Member } from "../family";
import { getDayAt } from "../time";
import type { Task } from "./task";
import { buildNextInstance, findNextTurn, isInstanceMissed } from "./taskSeries";
import { canReadTask, isTaskOutstanding } from "./taskTransitions";

/**
 * With `turnId`, this is a child's next turn, whose id will be `turnId`. Its `id` is that of the series' latest
 * instance, which the child may not read, so that a pull replaces or removes the turn whenever that instance changes.
 */
export type PulledTask = Task & { turnId?: string };

interface ProjectionContext {
  member: Member;
  nowMs: number;
  timeZone: string;
  /** Applies the device's unsent edits to an instance that is not cached. Returns undefined if they delete it. */
  applyPendingEdits: (instance: Task) => Task | undefined;
  /** The times of the device's unsent edits of a schedule, by task id. */
  scheduleEditTimes: ReadonlyMap<string, string>;
}

/** Returns `task` as it is at `nowMs`, followed by the later instances that `member` may read. */
function advanceInstance(task: Task, context: ProjectionContext): Task[] {
  if (task.repeat === "none") return [task];
  const { member, nowMs, timeZone } = context;
  const isMissed = isTaskOutstanding(task) && isInstanceMissed(task, getDayAt(nowMs, timeZone), timeZone);
  const current: Task = isMissed ? { ...task, status: "missed" } : task;
  if (task.nextInstanceId !== null) return [current];

  // As on the server, a new schedule has no instances before the time of its edit.
  const editedAt = context.scheduleEditTimes.get(task.id) ?? task.editedAt;
  const next = buildNextInstance({ ...task, editedAt }, nowMs, timeZone);
  if (!next) return [current];

  const nextReadable = canReadTask(member, next) ? next : findNextTurn(next, member.id, timeZone);
  const laterInstances = nextReadable ? advanceUncachedInstance(nextReadable, context) : [];
  return [{ ...current, nextInstanceId: next.id }, ...laterInstances];
}

function advanceUncachedInstance(instance: Task, context: ProjectionContext): Task[] {
  const editedInstance = context.applyPendingEdits(instance);
  return editedInstance ? advanceInstance(editedInstance, context) : [];
}

/** Returns `tasks` with the instances that their series have gained and missed by `nowMs`. */
export function projectTasks(tasks: readonly PulledTask[], context: ProjectionContext): Task[] {
  return tasks.flatMap((task) => {
    if (task.turnId === undefined) return advanceInstance(task, context);
    const { turnId, ...turn } = task;
    return advanceUncachedInstance({ ...turn, id: turnId }, context);
  });
}

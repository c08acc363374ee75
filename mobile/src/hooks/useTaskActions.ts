import {
  getProgressAfterCompletion,
  getProgressAfterReopening,
  listOutstandingSuccessors,
  taskCollection,
  toInstant,
  type Task,
} from "@wrenhouse/domain";
import { showUndoToast } from "../toasts";
import { buildDeleteEffect, buildUpdateEffect } from "../offline/outboxEntry";
import { useHousehold } from "./useHousehold";
import { useSyncEngine } from "./useSyncEngine";

/** The task commands that go through the outbox. For those that need the server, see `useApprovalActions`. */
export function useTaskActions() {
  const { writer, views, connection } = useSyncEngine();
  const { currentMember } = useHousehold();

  function enqueueTransition(task: Task, action: string, verb: string, changes: Partial<Task>) {
    return writer.enqueueCommand({
      method: "POST",
      path: `/tasks/${task.id}/${action}`,
      label: `${verb} ${task.title}`,
      effects: [buildUpdateEffect(taskCollection, task.id, changes)],
    });
  }

  return {
    completeTask: (task: Task) => {
      const progress = getProgressAfterCompletion(task, currentMember, toInstant(connection.getServerTime()));
      return enqueueTransition(task, "complete", "Finish", progress);
    },

    reopenTask: (task: Task) => enqueueTransition(task, "reopen", "Reopen", getProgressAfterReopening(task)),

    skipTask: (task: Task) => enqueueTransition(task, "skip", "Skip", { status: "skipped" }),

    deleteTaskWithSuccessors: async (task: Task): Promise<void> => {
      const { recordsById } = views.getView(taskCollection);
      const deletedTasks = [task, ...listOutstandingSuccessors(task, (id) => recordsById.get(id))];
      const undoDelete = await writer.enqueueUndoableCommand({
        method: "DELETE",
        path: `/tasks/${task.id}`,
        label: `Delete ${task.title}`,
        effects: deletedTasks.map(({ id }) => buildDeleteEffect(taskCollection, id)),
      });
      showUndoToast(
        task.repeat === "none" ? "Deleted the task" : "Deleted the task and its repeats",
        undoDelete,
      );
    },
  };
}

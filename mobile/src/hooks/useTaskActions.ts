import { listOutstandingSuccessors, taskCollection, type Task } from "@wrenhouse/domain";
import { showUndoToast } from "../toasts";
import { buildDeleteEffect } from "../offline/outboxEntry";
import { buildCompleteCommand, buildReopenCommand, buildSkipCommand } from "../offline/taskCommands";
import { useHousehold } from "./useHousehold";
import { useSyncEngine } from "./useSyncEngine";

/** The task commands that go through the outbox. For those that need the server, see `useApprovalActions`. */
export function useTaskActions() {
  const { writer, views, connection } = useSyncEngine();
  const { family, currentMember } = useHousehold();

  return {
    completeTask: (task: Task) =>
      writer.enqueueCommand(buildCompleteCommand(task, family, currentMember, connection.getServerTime())),

    reopenTask: (task: Task) => writer.enqueueCommand(buildReopenCommand(task, family)),

    skipTask: (task: Task) => writer.enqueueCommand(buildSkipCommand(task, family)),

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

import { formatCount, formatDayOrInstant, joinDetails, type TaskFields } from "@wrenhouse/domain";
import { defineDraftPresenter, type DraftPresenters } from "./draftPresenter";
import { describeTaskRepeat } from "../../tasks/describeTask";
import { TaskForm } from "../../tasks/TaskForm";

export const taskDraftPresenters: DraftPresenters = {
  task: defineDraftPresenter<TaskFields>({
    noun: "task",
    icon: "checkbox",
    summarize: (task, { today, family }) => ({
      title: task.title,
      detail:
        joinDetails(
          task.dueAt !== null && `Due ${formatDayOrInstant(task.dueAt, today, family)}`,
          describeTaskRepeat(task, family),
          task.points > 0 && formatCount(task.points, "point"),
        ) || "No date",
      memberIds: [task.assigneeId, ...task.rotation],
    }),
    Form: TaskForm,
  }),
};

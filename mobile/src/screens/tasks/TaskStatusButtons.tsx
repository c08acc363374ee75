import {
  canCompleteTask,
  canReopenTask,
  isAdult,
  isTaskFinished,
  isTaskOutstanding,
} from "@wrenhouse/domain";
import type { Task } from "@wrenhouse/domain";
import { Button } from "../../controls/Button";
import { Row } from "../../components/layout";
import { Notice } from "../../components/Notice";
import { useHousehold } from "../../hooks/useHousehold";
import { useToday } from "../../hooks/useNow";
import { useTaskActions } from "../../hooks/useTaskActions";
import { TaskDecisionButtons } from "./TaskDecisionButtons";

/** The transitions that the current member may make from the task's status. */
export function TaskStatusButtons({ task }: { task: Task }) {
  const { currentMember } = useHousehold();
  const { completeTask, reopenTask, skipTask } = useTaskActions();
  const today = useToday();

  if (task.status === "awaiting_approval" && isAdult(currentMember))
    return <TaskDecisionButtons task={task} />;
  if (!canReopenTask(currentMember, task)) {
    return <Notice tone="neutral" icon="lock-closed" message="Only a grown-up can change this now." />;
  }
  if (isTaskFinished(task) || task.status === "skipped") {
    return (
      <Button label="Mark as to do" icon="arrow-undo" variant="secondary" onPress={() => reopenTask(task)} />
    );
  }
  if (!canCompleteTask(currentMember, task, today)) {
    const message =
      task.status === "missed"
        ? "If you did this one, ask a grown-up to check it off."
        : "It isn't time for this job yet.";
    return <Notice tone="neutral" icon="time" message={message} />;
  }
  return (
    <Row>
      {task.repeat !== "none" && isTaskOutstanding(task) && isAdult(currentMember) && (
        <Button label="Skip this time" variant="secondary" isFlexible onPress={() => skipTask(task)} />
      )}
      <Button label="Mark as done" isFlexible onPress={() => completeTask(task)} />
    </Row>
  );
}

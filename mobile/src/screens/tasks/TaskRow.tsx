import { useNavigation } from "@react-navigation/native";
import {
  canCompleteTask,
  canReopenTask,
  isAdult,
  isTaskFinished,
  isTaskOverdue,
  type Task,
} from "@wrenhouse/domain";
import { Pill } from "@wrenhouse/ui";
import { memo } from "react";
import { Checkbox } from "../../controls/Checkbox";
import { ChecklistIcon, ChecklistRow } from "../../components/ChecklistRow";
import { MemberAvatars } from "../../components/MemberAvatars";
import { useDevice } from "../../hooks/useDevice";
import { useHousehold } from "../../hooks/useHousehold";
import { useNow, useToday } from "../../hooks/useNow";
import { useTaskActions } from "../../hooks/useTaskActions";
import { describeTaskState } from "./describeTask";
import { PointsPill } from "./PointsPill";

function TaskCheckbox({ task }: { task: Task }) {
  const { currentMember } = useHousehold();
  const { haptics } = useDevice();
  const { completeTask, reopenTask } = useTaskActions();
  const today = useToday();
  const isFinished = isTaskFinished(task);

  if (task.status === "awaiting_approval") return <ChecklistIcon name="hourglass-outline" color="warning" />;
  if (isFinished && !canReopenTask(currentMember, task))
    return <ChecklistIcon name="checkmark-circle" color="success" />;
  if (!canCompleteTask(currentMember, task, today))
    return <ChecklistIcon name="time-outline" color="outline" />;

  function toggleCompletion() {
    haptics.playTick();
    return isFinished ? reopenTask(task) : completeTask(task);
  }
  return <Checkbox label={task.title} isChecked={isFinished} onPress={toggleCompletion} />;
}

interface Props {
  task: Task;
  /** For a list whose heading names the assignee. */
  hidesAssignee?: boolean;
  /** For a list whose heading names the day. An overdue task still says when it was due. */
  hidesDay?: boolean;
}

export const TaskRow = memo(function TaskRow({ task, hidesAssignee, hidesDay }: Props) {
  const navigation = useNavigation();
  const household = useHousehold();
  const today = useToday();
  const isOverdue = isTaskOverdue(task, useNow(), household.family.timeZone);
  return (
    <ChecklistRow
      leading={<TaskCheckbox task={task} />}
      title={task.title}
      detail={describeTaskState(task, { ...household, today, hidesDay })}
      isDone={task.status === "done"}
      needsAttention={isOverdue || task.status === "rejected"}
      onPress={() => navigation.navigate("TaskDetail", { taskId: task.id })}
    >
      {hidesAssignee && task.source === "email" && <Pill label="Email" icon="mail" />}
      <PointsPill points={task.points} />
      {!hidesAssignee && isAdult(household.currentMember) && <MemberAvatars memberIds={[task.assigneeId]} />}
    </ChecklistRow>
  );
});

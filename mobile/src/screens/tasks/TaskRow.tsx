import { useNavigation } from "@react-navigation/native";
import {
  canCompleteTask,
  canReopenTask,
  isAdult,
  isTaskFinished,
  isTaskOverdue,
  type Task,
} from "@wrenhouse/domain";
import { Icon, MIN_TOUCH_SIZE, Pill, SPACING, Text, type ColorName, type IconName } from "@wrenhouse/ui";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { Checkbox } from "../../components/Checkbox";
import { Column, Row } from "../../components/layout";
import { MemberAvatars } from "../../components/MemberAvatars";
import { Touchable } from "../../components/Touchable";
import { useDevice } from "../../hooks/useDevice";
import { useHousehold } from "../../hooks/useHousehold";
import { useNow, useToday } from "../../hooks/useNow";
import { useTaskActions } from "../../hooks/useTaskActions";
import { describeTaskState } from "./describeTask";
import { PointsPill } from "./PointsPill";

function StatusIcon({ name, color }: { name: IconName; color: ColorName }) {
  return (
    <View style={styles.statusIcon}>
      <Icon name={name} size={26} color={color} />
    </View>
  );
}

function TaskCheckbox({ task }: { task: Task }) {
  const { currentMember } = useHousehold();
  const { haptics } = useDevice();
  const { completeTask, reopenTask } = useTaskActions();
  const today = useToday();
  const isFinished = isTaskFinished(task);

  if (task.status === "awaiting_approval") return <StatusIcon name="hourglass-outline" color="warning" />;
  if (isFinished && !canReopenTask(currentMember, task))
    return <StatusIcon name="checkmark-circle" color="success" />;
  if (!canCompleteTask(currentMember, task, today)) return <StatusIcon name="time-outline" color="outline" />;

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
  const isDone = task.status === "done";
  const detail = describeTaskState(task, { ...household, today, hidesDay });
  return (
    <Row gap="xs" style={styles.row}>
      <TaskCheckbox task={task} />
      <Touchable
        onPress={() => navigation.navigate("TaskDetail", { taskId: task.id })}
        style={styles.content}
      >
        <Column isFlexible>
          <Text
            variant="label"
            color={isDone ? "secondary" : "text"}
            numberOfLines={2}
            style={isDone && styles.done}
          >
            {task.title}
          </Text>
          {detail !== "" && (
            <Text
              variant="caption"
              color={isOverdue || task.status === "rejected" ? "danger" : "secondary"}
              numberOfLines={2}
            >
              {detail}
            </Text>
          )}
        </Column>
        {hidesAssignee && task.source === "email" && <Pill label="Email" icon="mail" />}
        <PointsPill points={task.points} />
        {!hidesAssignee && isAdult(household.currentMember) && (
          <MemberAvatars memberIds={[task.assigneeId]} />
        )}
      </Touchable>
    </Row>
  );
});

const styles = StyleSheet.create({
  row: { paddingLeft: SPACING.xs },
  content: {
    flex: 1,
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingRight: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  statusIcon: { width: MIN_TOUCH_SIZE, alignItems: "center" },
  done: { textDecorationLine: "line-through" },
});

import { canReopenTask, isTaskOutstanding, isTaskOverdue, type Task } from "@wrenhouse/domain";
import { createThemedStyles, Icon, RADIUS, SPACING, Text } from "@wrenhouse/ui";
import { IconButton } from "../../components/IconButton";
import { Column, Row } from "../../components/layout";
import { ListRow } from "../../components/ListCard";
import { Touchable } from "../../components/Touchable";
import type { PressHandler } from "../../hooks/useAsyncPress";
import { useHousehold } from "../../hooks/useHousehold";
import { useNow, useToday } from "../../hooks/useNow";
import { useTaskActions } from "../../hooks/useTaskActions";
import { describeTaskState } from "../tasks/describeTask";
import { PointsPill } from "../tasks/PointsPill";

function FinishedTaskRow({ task, detail }: { task: Task; detail: string }) {
  const { currentMember } = useHousehold();
  const { reopenTask } = useTaskActions();
  const isDone = task.status === "done";
  return (
    <ListRow
      title={task.title}
      detail={detail}
      leading={
        <Icon
          name={isDone ? "checkmark-circle" : "hourglass-outline"}
          size={26}
          color={isDone ? "success" : "warning"}
        />
      }
      trailing={
        <Row gap="xs">
          <PointsPill points={task.points} />
          {canReopenTask(currentMember, task) && (
            <IconButton
              icon="arrow-undo-outline"
              color="secondary"
              label={`Undo ${task.title}`}
              onPress={() => reopenTask(task)}
            />
          )}
        </Row>
      }
    />
  );
}

export function ChildTaskRow({ task, onComplete }: { task: Task; onComplete: PressHandler }) {
  const styles = useStyles();
  const household = useHousehold();
  const detail = describeTaskState(task, { ...household, today: useToday(), hidesDay: true });
  const needsAttention =
    isTaskOverdue(task, useNow(), household.family.timeZone) || task.status === "rejected";
  if (!isTaskOutstanding(task)) return <FinishedTaskRow task={task} detail={detail} />;

  return (
    <Row gap="md" style={styles.row}>
      <Column gap="xs" isFlexible>
        <Text variant="heading">{task.title}</Text>
        <Row isWrapping>
          <PointsPill points={task.points} />
          <Text variant="caption" color={needsAttention ? "danger" : "secondary"}>
            {detail}
          </Text>
        </Row>
      </Column>
      <Touchable aria-label={`Done: ${task.title}`} onPress={onComplete} style={styles.doneButton}>
        <Text variant="heading" color="onAccent">
          Done
        </Text>
      </Touchable>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { padding: SPACING.lg },
  doneButton: {
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.accent,
  },
}));

import { canReopenTask, isTaskOutstanding, isTaskOverdue, type Task } from "@wrenhouse/domain";
import { createThemedStyles, Icon, RADIUS, SPACING, Text } from "@wrenhouse/ui";
import { Column, Row } from "../../components/layout";
import { Touchable } from "../../controls/Touchable";
import type { PressHandler } from "../../controls/useAsyncPress";
import { useHousehold } from "../../hooks/useHousehold";
import { useNow, useToday } from "../../hooks/useNow";
import { useTaskActions } from "../../hooks/useTaskActions";
import { describeTaskState } from "../tasks/describeTask";
import { PointsPill } from "../tasks/PointsPill";

/** Undo is on the side opposite to Done, so that a double tap does not undo the task. */
function FinishedTaskRow({ task, detail }: { task: Task; detail: string }) {
  const styles = useStyles();
  const { currentMember } = useHousehold();
  const { reopenTask } = useTaskActions();
  const isDone = task.status === "done";
  return (
    <Row gap="xs" style={styles.finishedRow}>
      <Touchable
        aria-label={`Undo ${task.title}`}
        disabled={!canReopenTask(currentMember, task)}
        onPress={() => reopenTask(task)}
        style={styles.undoButton}
      >
        <Icon
          name={isDone ? "checkmark-circle" : "hourglass-outline"}
          size={26}
          color={isDone ? "success" : "warning"}
        />
      </Touchable>
      <Column isFlexible>
        <Text variant="label">{task.title}</Text>
        <Text variant="caption" color="secondary">
          {detail}
        </Text>
      </Column>
      <PointsPill points={task.points} />
    </Row>
  );
}

export function ChildTaskRow({ task, onComplete }: { task: Task; onComplete: PressHandler }) {
  const styles = useStyles();
  const household = useHousehold();
  const detail = describeTaskState(task, {
    ...household,
    today: useToday(),
    hidesDay: true,
    hidesCadence: true,
  });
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
  finishedRow: { paddingVertical: SPACING.sm, paddingRight: SPACING.lg },
  undoButton: { padding: SPACING.md },
  doneButton: {
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.accent,
  },
}));

import {
  formatCount,
  formatDayOrInstant,
  isAdult,
  isTaskCurrent,
  isTaskOverdue,
  listOutstandingSuccessors,
  taskCollection,
} from "@wrenhouse/domain";
import type { RecordSource, Task } from "@wrenhouse/domain";
import { Avatar, Pill, Text, type Tone } from "@wrenhouse/ui";
import { IconButton } from "../../controls/IconButton";
import { IconTile } from "../../components/IconTile";
import { Column, Row } from "../../components/layout";
import { ListCard, ListRow } from "../../components/ListCard";
import { MissingRecordScreen } from "../../components/MissingRecordScreen";
import { Notice } from "../../components/Notice";
import { Screen } from "../../components/Screen";
import { useCloseScreen } from "../../hooks/useCloseScreen";
import { useHousehold } from "../../hooks/useHousehold";
import { useNow, useToday } from "../../hooks/useNow";
import { useRecord, useRecords } from "../../hooks/useRecords";
import { useTaskActions } from "../../hooks/useTaskActions";
import type { ScreenProps } from "../../routeParams";
import { describeTaskRepeat, describeTurnOrder, UNASSIGNED_LABEL } from "./describeTask";
import { TaskStatusButtons } from "./TaskStatusButtons";

const STATUS_PILLS: Record<Task["status"], { label: string; tone: Tone }> = {
  open: { label: "To do", tone: "accent" },
  awaiting_approval: { label: "Waiting for approval", tone: "warning" },
  done: { label: "Done", tone: "success" },
  rejected: { label: "Sent back", tone: "danger" },
  missed: { label: "Missed", tone: "neutral" },
  skipped: { label: "Skipped", tone: "neutral" },
};

const SOURCE_LABELS: Partial<Record<RecordSource, string>> = {
  voice: "From the assistant",
  photo: "From a photo",
  email: "From an email",
};

function TaskFacts({ task }: { task: Task }) {
  const { family, members } = useHousehold();
  const today = useToday();
  const assignee = members.find((member) => member.id === task.assigneeId);
  return (
    <ListCard>
      <ListRow
        title={assignee?.displayName ?? UNASSIGNED_LABEL}
        detail={
          task.rotation.length > 1 ? `Taking turns: ${describeTurnOrder(task.rotation, members)}` : undefined
        }
        leading={assignee ? <Avatar member={assignee} size={40} /> : <IconTile icon="people" />}
      />
      <ListRow
        title={task.dueAt === null ? "No date" : formatDayOrInstant(task.dueAt, today, family)}
        detail={describeTaskRepeat(task, family)}
        leading={<IconTile icon={task.repeat === "none" ? "calendar" : "repeat"} />}
      />
      {(task.points > 0 || task.requiresApproval) && (
        <ListRow
          title={formatCount(task.points, "point")}
          detail={task.requiresApproval ? "A grown-up checks it first" : undefined}
          leading={<IconTile icon="star" />}
        />
      )}
      {task.completedAt !== null && (
        <ListRow
          title="Finished"
          detail={formatDayOrInstant(task.completedAt, today, family)}
          leading={<IconTile icon="checkmark" tone="success" />}
        />
      )}
    </ListCard>
  );
}

/** Returns the series' next outstanding instance if `task` belongs to the history. */
function useReplacingInstance(task: Task | undefined): Task | undefined {
  const { timeZone } = useHousehold().family;
  const today = useToday();
  const tasks = useRecords(taskCollection);
  if (!task || isTaskCurrent(task, today, timeZone)) return undefined;
  const tasksById = new Map(tasks.map((instance) => [instance.id, instance]));
  return listOutstandingSuccessors(task, (id) => tasksById.get(id))[0];
}

export function TaskDetailScreen({ route, navigation }: ScreenProps<"TaskDetail">) {
  const { family, currentMember } = useHousehold();
  const { deleteTaskWithSuccessors } = useTaskActions();
  const closeScreen = useCloseScreen();
  const nowMs = useNow();
  const task = useRecord(taskCollection, route.params.taskId);
  const replacingInstance = useReplacingInstance(task);
  if (!task) return <MissingRecordScreen noun="task" />;

  const sourceLabel = SOURCE_LABELS[task.source];
  // A series is edited at its current instance, and deleting a past one would end it.
  const headerActions = isAdult(currentMember) && !replacingInstance && (
    <>
      <IconButton
        icon="create-outline"
        label="Edit task"
        onPress={() => navigation.navigate("TaskEditor", { taskId: task.id })}
      />
      <IconButton
        icon="trash-outline"
        color="danger"
        label="Delete task"
        onPress={() => deleteTaskWithSuccessors(task).then(closeScreen)}
      />
    </>
  );
  return (
    <Screen title="Task" headerActions={headerActions} footer={<TaskStatusButtons task={task} />}>
      <Column gap="sm">
        <Text variant="largeTitle" role="heading" aria-level={2} selectable>
          {task.title}
        </Text>
        <Row isWrapping>
          <Pill {...STATUS_PILLS[task.status]} />
          {isTaskOverdue(task, nowMs, family.timeZone) && <Pill label="Overdue" tone="danger" />}
          {sourceLabel !== undefined && <Pill label={sourceLabel} />}
        </Row>
      </Column>
      {task.rejectionReason !== null && <Notice icon="chatbubble-ellipses" message={task.rejectionReason} />}
      <TaskFacts task={task} />
      {replacingInstance && (
        <Notice
          tone="accent"
          icon="repeat"
          message="This one is in the past. Open the current one."
          onPress={() => navigation.setParams({ taskId: replacingInstance.id })}
        />
      )}
    </Screen>
  );
}

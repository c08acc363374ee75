import { formatCount, getDayOf, type DashboardTask } from "@wrenhouse/domain";
import { AvatarGroup, Icon } from "@wrenhouse/ui";
import { StyleSheet, View } from "react-native";
import { FittedList } from "../../components/FittedList";
import { Panel } from "../../components/Panel";
import { WallText } from "../../components/WallText";
import { useIsPortrait } from "../../hooks/useIsPortrait";
import { formatDayName } from "../../rules/labels";
import { AVATAR_SIZES, WALL_SPACING } from "../../theme";
import type { PanelProps } from "./panelProps";

function OpenTaskRow({ view: { family, members }, today, task }: PanelProps & { task: DashboardTask }) {
  const isPortrait = useIsPortrait();
  const assignee = members.find((member) => member.id === task.assigneeId);
  const dueDay = task.dueAt === null ? today : getDayOf(task.dueAt, family.timeZone);
  const isOverdue = dueDay < today;
  return (
    <View style={styles.row}>
      {assignee ? (
        <AvatarGroup members={[assignee]} size={AVATAR_SIZES.regular} />
      ) : (
        <Icon name="people-circle-outline" size={AVATAR_SIZES.regular} color="secondary" />
      )}
      <View style={[styles.description, !isPortrait && styles.row]}>
        <WallText variant="body" numberOfLines={2} style={styles.title}>
          {task.title}
        </WallText>
        {dueDay !== today && (
          <WallText variant="caption" color={isOverdue ? "danger" : "secondary"} style={styles.dueDay}>
            {isOverdue ? "Overdue" : formatDayName(dueDay, today, family.locale)}
          </WallText>
        )}
      </View>
      {task.points > 0 && (
        <View accessible role="img" aria-label={formatCount(task.points, "point")} style={styles.points}>
          <Icon name="star" size={24} color="warning" />
          <WallText variant="title" color="warning">
            {task.points}
          </WallText>
        </View>
      )}
    </View>
  );
}

export function TasksPanel(panelProps: PanelProps) {
  return (
    <Panel title="Open tasks" flex={1.4}>
      <FittedList
        {...panelProps.view.tasks}
        emptyMessage="All done"
        rowGap={WALL_SPACING.sm}
        renderItem={(task) => <OpenTaskRow {...panelProps} task={task} />}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: WALL_SPACING.sm },
  description: { flex: 1, justifyContent: "space-between" },
  title: { flexShrink: 1 },
  dueDay: { flexShrink: 0 },
  points: { flexDirection: "row", alignItems: "center", gap: WALL_SPACING.xs },
});

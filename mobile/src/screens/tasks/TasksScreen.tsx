import { useNavigation } from "@react-navigation/native";
import { isAdult, taskCollection } from "@wrenhouse/domain";
import { SPACING, useIsWideWindow } from "@wrenhouse/ui";
import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../../controls/Button";
import { EmptyView, LoadingView } from "../../components/EmptyView";
import { FloatingButton } from "../../controls/FloatingButton";
import { Column } from "../../components/layout";
import { Screen } from "../../components/Screen";
import { SegmentedControl, type Option } from "../../controls/SegmentedControl";
import { useHousehold } from "../../hooks/useHousehold";
import { useToday } from "../../hooks/useNow";
import { useIsLoaded, useRecords } from "../../hooks/useRecords";
import { ApprovalQueue } from "./ApprovalQueue";
import { TaskSectionList } from "./TaskSectionList";
import { buildSectionsByDate, buildSectionsByPerson } from "./taskSections";
import { TasksSidebar } from "./TasksSidebar";

type Grouping = "person" | "date";

const GROUPING_OPTIONS: Option<Grouping>[] = [
  { value: "person", label: "By person" },
  { value: "date", label: "By date" },
];
const SECTION_BUILDERS = { person: buildSectionsByPerson, date: buildSectionsByDate };

function EmptyTasksView({ canManage, hasHistory }: { canManage: boolean; hasHistory: boolean }) {
  if (!useIsLoaded(taskCollection)) return <LoadingView />;
  if (hasHistory) {
    return (
      <EmptyView
        icon="checkmark-done"
        title="Nothing left to do"
        message="Finished tasks are under By date."
      />
    );
  }
  const message = canManage
    ? "Tap + to add a to-do, or a chore that repeats and earns points."
    : "When a grown-up gives you a job, it shows up here.";
  return <EmptyView icon="checkbox" title="No tasks yet" message={message} />;
}

export function TasksScreen() {
  const navigation = useNavigation();
  const household = useHousehold();
  const today = useToday();
  const tasks = useRecords(taskCollection);
  const canManage = isAdult(household.currentMember);
  const hasSidebar = useIsWideWindow() && !household.members.every(isAdult);
  const [grouping, setGrouping] = useState<Grouping>(canManage ? "person" : "date");
  const sections = useMemo(
    () => SECTION_BUILDERS[grouping](tasks, household, today),
    [grouping, tasks, household, today],
  );

  const groupingControl = canManage && (
    <SegmentedControl
      label="Group tasks"
      options={GROUPING_OPTIONS}
      value={grouping}
      onChange={setGrouping}
    />
  );
  const taskList = (
    <TaskSectionList
      key={grouping}
      sections={sections}
      isInPane={hasSidebar}
      header={hasSidebar ? undefined : <ApprovalQueue collapsedCount={1} />}
      emptyView={<EmptyTasksView canManage={canManage} hasHistory={tasks.length > 0} />}
    />
  );
  return (
    <Screen
      title="Tasks"
      isTab
      isFullWidth={hasSidebar}
      isScrollable={false}
      list={!hasSidebar && taskList}
      headerActions={
        <Button
          label="Rewards"
          icon="gift-outline"
          variant="secondary"
          isCompact
          onPress={() => navigation.navigate("Rewards")}
        />
      }
      floatingButtons={
        canManage && (
          <FloatingButton icon="add" label="Add task" onPress={() => navigation.navigate("TaskEditor", {})} />
        )
      }
    >
      {hasSidebar ? (
        <View style={styles.body}>
          <Column isFlexible gap="lg">
            {groupingControl}
            {taskList}
          </Column>
          <TasksSidebar />
        </View>
      ) : (
        groupingControl
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ body: { flex: 1, flexDirection: "row", gap: SPACING.xl } });

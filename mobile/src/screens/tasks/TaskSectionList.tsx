import type { Task } from "@wrenhouse/domain";
import { Avatar, SPACING, Text } from "@wrenhouse/ui";
import { useMemo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { CardSegment } from "../../components/CardSegment";
import { FLOATING_BUTTON_CLEARANCE } from "../../controls/FloatingButton";
import { ScreenList } from "../../components/ScreenList";
import { Section } from "../../components/Section";
import { TaskRow } from "./TaskRow";
import type { TaskSection } from "./taskSections";

/** A section's heading if `task` is absent. */
interface ListItem {
  section: TaskSection;
  task?: Task;
}

function renderListItem({ item: { section, task } }: { item: ListItem }) {
  const { title, summary, assignee, tasks, isSingleDay } = section;
  if (task) {
    return (
      <CardSegment isFirst={task === tasks[0]} isLast={task === tasks.at(-1)}>
        <TaskRow task={task} hidesAssignee={assignee !== undefined} hidesDay={isSingleDay} />
      </CardSegment>
    );
  }
  return (
    <View style={styles.heading}>
      <Section
        title={title}
        leading={assignee && <Avatar member={assignee} size={28} />}
        trailing={
          <Text variant="caption" color="secondary">
            {summary}
          </Text>
        }
      />
    </View>
  );
}

interface Props {
  sections: TaskSection[];
  isInPane: boolean;
  header?: ReactElement;
  emptyView: ReactElement;
}

export function TaskSectionList({ sections, isInPane, header, emptyView }: Props) {
  const items = useMemo(
    () =>
      sections.flatMap((section): ListItem[] => [
        { section },
        ...section.tasks.map((task) => ({ section, task })),
      ]),
    [sections],
  );
  return (
    <ScreenList
      data={items}
      renderItem={renderListItem}
      keyExtractor={({ section, task }) => task?.id ?? section.key}
      getItemType={({ task }) => (task ? "task" : "heading")}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyView}
      showsVerticalScrollIndicator={false}
      isInPane={isInPane}
      paddingBottom={FLOATING_BUTTON_CLEARANCE}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
});

import { FlashList } from "@shopify/flash-list";
import type { Task } from "@wrenhouse/domain";
import { Avatar, SPACING, Text } from "@wrenhouse/ui";
import { useMemo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { CardSegment } from "../../components/CardSegment";
import { FLOATING_BUTTON_CLEARANCE } from "../../controls/FloatingButton";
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
  header?: ReactElement;
  emptyView: ReactElement;
}

export function TaskSectionList({ sections, header, emptyView }: Props) {
  const items = useMemo(
    () =>
      sections.flatMap((section): ListItem[] => [
        { section },
        ...section.tasks.map((task) => ({ section, task })),
      ]),
    [sections],
  );
  return (
    <FlashList
      data={items}
      renderItem={renderListItem}
      keyExtractor={({ section, task }) => task?.id ?? section.key}
      getItemType={({ task }) => (task ? "task" : "heading")}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyView}
      // By default the list would scroll past a section or an approval that arrives at its top.
      maintainVisibleContentPosition={{ disabled: true }}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
  content: { flexGrow: 1, paddingBottom: FLOATING_BUTTON_CLEARANCE },
});

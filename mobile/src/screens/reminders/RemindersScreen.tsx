import { isAdult, reminderCollection } from "@wrenhouse/domain";
import { CardSegment } from "../../components/CardSegment";
import { EmptyView, LoadingView } from "../../components/EmptyView";
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from "../../controls/FloatingButton";
import { Screen } from "../../components/Screen";
import { ScreenList } from "../../components/ScreenList";
import { useHousehold } from "../../hooks/useHousehold";
import { useIsLoaded } from "../../hooks/useRecords";
import { useScheduledReminders } from "../../hooks/useReminders";
import type { ScreenProps } from "../../routeParams";
import { ReminderRow } from "./ReminderRow";

export function RemindersScreen({ navigation }: ScreenProps<"Reminders">) {
  const canAdd = isAdult(useHousehold().currentMember);
  const isLoaded = useIsLoaded(reminderCollection);
  const scheduledReminders = useScheduledReminders();
  const reminders = [
    ...scheduledReminders.filter(({ isDone }) => !isDone),
    ...scheduledReminders.filter(({ isDone }) => isDone).reverse(),
  ];
  const emptyMessage = canAdd
    ? "Add one here, or tell the assistant “remind me to…”."
    : "Reminders for you will show here.";

  const list = (
    <ScreenList
      data={reminders}
      keyExtractor={(reminder) => reminder.id}
      paddingBottom={FLOATING_BUTTON_CLEARANCE}
      ListEmptyComponent={
        isLoaded ? (
          <EmptyView icon="notifications" title="No reminders" message={emptyMessage} />
        ) : (
          <LoadingView />
        )
      }
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === reminders.length - 1}>
          <ReminderRow reminder={item} />
        </CardSegment>
      )}
    />
  );

  return (
    <Screen
      title="Reminders"
      list={list}
      floatingButtons={
        canAdd && (
          <FloatingButton
            icon="add"
            label="Add reminder"
            onPress={() => navigation.navigate("ReminderEditor", {})}
          />
        )
      }
    />
  );
}

import { FlashList } from "@shopify/flash-list";
import { isAdult, reminderCollection } from "@wrenhouse/domain";
import { CardSegment } from "../../components/CardSegment";
import { EmptyView, LoadingView } from "../../components/EmptyView";
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from "../../controls/FloatingButton";
import { Screen } from "../../components/Screen";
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

  return (
    <Screen
      title="Reminders"
      isScrollable={false}
      floatingButtons={
        canAdd && (
          <FloatingButton
            icon="add"
            label="Add reminder"
            onPress={() => navigation.navigate("ReminderEditor", {})}
          />
        )
      }
    >
      <FlashList
        data={reminders}
        keyExtractor={(reminder) => reminder.id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ flexGrow: 1, paddingBottom: FLOATING_BUTTON_CLEARANCE }}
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
    </Screen>
  );
}

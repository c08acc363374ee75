import {
  canCompleteReminder,
  DAY_MS,
  HOUR_MS,
  isAdult,
  isReminderForToday,
  listMemberNames,
  MINUTE_MS,
  reminderCollection,
  type ScheduledReminder,
} from "@wrenhouse/domain";
import { Card, Pill, Text } from "@wrenhouse/ui";
import { Button } from "../../controls/Button";
import { Chip } from "../../controls/Chip";
import { IconButton } from "../../controls/IconButton";
import { Row } from "../../components/layout";
import { MissingRecordScreen } from "../../components/MissingRecordScreen";
import { Screen } from "../../components/Screen";
import { Section } from "../../components/Section";
import { useDeleteWithUndo } from "../../hooks/useDeleteWithUndo";
import { useHousehold } from "../../hooks/useHousehold";
import { useToday } from "../../hooks/useNow";
import { useReminderActions, useScheduledReminders } from "../../hooks/useReminders";
import type { ScreenProps } from "../../routeParams";
import { describeReminder } from "./describeReminder";

const SNOOZE_OPTIONS = [
  { label: "10 minutes", durationMs: 10 * MINUTE_MS },
  { label: "1 hour", durationMs: HOUR_MS },
  { label: "1 day", durationMs: DAY_MS },
];

function ReminderButtons({ reminder, canSnooze }: { reminder: ScheduledReminder; canSnooze: boolean }) {
  const { toggleDone, snoozeFor } = useReminderActions(reminder);
  if (reminder.isDone) return <Button label="Mark as not done" variant="secondary" onPress={toggleDone} />;
  return (
    <>
      <Button label="Mark as done" icon="checkmark" onPress={toggleDone} />
      {canSnooze && (
        <Section title="Snooze for">
          <Row isWrapping>
            {SNOOZE_OPTIONS.map(({ label, durationMs }) => (
              <Chip key={label} role="button" label={label} onPress={() => snoozeFor(durationMs)} />
            ))}
          </Row>
        </Section>
      )}
    </>
  );
}

export function ReminderDetailScreen({ navigation, route }: ScreenProps<"ReminderDetail">) {
  const { reminderId } = route.params;
  const { family, members, currentMember } = useHousehold();
  const today = useToday();
  const deleteWithUndo = useDeleteWithUndo();
  const reminder = useScheduledReminders().find(({ id }) => id === reminderId);
  if (!reminder) return <MissingRecordScreen noun="reminder" />;

  async function deleteReminder() {
    navigation.goBack();
    await deleteWithUndo(reminderCollection, reminderId, "Deleted the reminder");
  }

  const canEdit = isAdult(currentMember);
  const isCurrent = isReminderForToday(reminder, today, family.timeZone);
  const memberNames = listMemberNames(members, reminder.memberIds);
  const headerActions = canEdit && (
    <>
      <IconButton
        icon="create-outline"
        label="Edit reminder"
        onPress={() => navigation.navigate("ReminderEditor", { reminderId })}
      />
      <IconButton icon="trash-outline" color="danger" label="Delete reminder" onPress={deleteReminder} />
    </>
  );
  return (
    <Screen title="Reminder" headerActions={headerActions}>
      <Card>
        <Text variant="title" selectable>
          {reminder.title}
        </Text>
        <Row isWrapping>
          <Text color="secondary">{describeReminder(reminder, reminder.dueAt, today, family)}</Text>
          {reminder.isDone && <Pill tone="success" icon="checkmark" label="Done" />}
        </Row>
        <Text>For {memberNames.join(", ") || "the grown-ups"}</Text>
      </Card>
      {canCompleteReminder(currentMember, reminder, today, family.timeZone) && (
        <ReminderButtons reminder={reminder} canSnooze={isCurrent} />
      )}
    </Screen>
  );
}

import { useNavigation } from "@react-navigation/native";
import { canCompleteReminder, isReminderOverdue, type ScheduledReminder } from "@wrenhouse/domain";
import { Icon } from "@wrenhouse/ui";
import { Checkbox } from "../../controls/Checkbox";
import { ChecklistIcon, ChecklistRow } from "../../components/ChecklistRow";
import { MemberAvatars } from "../../components/MemberAvatars";
import { useHousehold } from "../../hooks/useHousehold";
import { useNow, useToday } from "../../hooks/useNow";
import { useReminderActions } from "../../hooks/useReminders";
import { describeReminder } from "./describeReminder";

export function ReminderRow({ reminder }: { reminder: ScheduledReminder }) {
  const navigation = useNavigation();
  const { family, currentMember } = useHousehold();
  const today = useToday();
  const isOverdue = isReminderOverdue(reminder, useNow(), family.timeZone);
  const { toggleDone } = useReminderActions(reminder);
  const { title, isDone } = reminder;
  const canComplete = canCompleteReminder(currentMember, reminder, today, family.timeZone);
  return (
    <ChecklistRow
      leading={
        canComplete ? (
          <Checkbox label={title} isChecked={isDone} onPress={toggleDone} />
        ) : (
          <ChecklistIcon name="notifications-outline" color="accent" />
        )
      }
      title={title}
      detail={isDone ? "Done" : describeReminder(reminder, reminder.dueAt, today, family)}
      isDone={isDone}
      needsAttention={isOverdue}
      onPress={() => navigation.navigate("ReminderDetail", { reminderId: reminder.id })}
    >
      {canComplete && <Icon name="notifications-outline" size={18} />}
      <MemberAvatars memberIds={reminder.memberIds} />
    </ChecklistRow>
  );
}

import { useNavigation } from "@react-navigation/native";
import type { ScheduledReminder } from "@wrenhouse/domain";
import { Icon } from "@wrenhouse/ui";
import { ListRow } from "../../components/ListCard";
import { MemberAvatars } from "../../components/MemberAvatars";
import { useHousehold } from "../../hooks/useHousehold";
import { useToday } from "../../hooks/useNow";
import { describeReminder } from "./describeReminder";

export function ReminderRow({ reminder }: { reminder: ScheduledReminder }) {
  const navigation = useNavigation();
  const detail = describeReminder(reminder, reminder.dueAt, useToday(), useHousehold().family);
  return (
    <ListRow
      title={reminder.title}
      detail={reminder.isDone ? "Done" : detail}
      leading={
        reminder.isDone ? (
          <Icon name="checkmark-circle" color="success" size={24} />
        ) : (
          <Icon name="notifications-outline" size={24} />
        )
      }
      trailing={<MemberAvatars memberIds={reminder.memberIds} />}
      onPress={() => navigation.navigate("ReminderDetail", { reminderId: reminder.id })}
    />
  );
}

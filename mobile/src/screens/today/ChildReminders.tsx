import { ListCard } from "../../components/ListCard";
import { Section } from "../../components/Section";
import { useRemindersForToday } from "../../hooks/useReminders";
import { ReminderRow } from "../reminders/ReminderRow";

export function ChildReminders() {
  const reminders = useRemindersForToday();
  if (reminders.length === 0) return null;
  return (
    <Section title="Don't forget">
      <ListCard>
        {reminders.map((reminder) => (
          <ReminderRow key={reminder.id} reminder={reminder} />
        ))}
      </ListCard>
    </Section>
  );
}

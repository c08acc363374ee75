import { connectionCollection, type CalendarConnection } from "@wrenhouse/domain";
import { Card, Text } from "@wrenhouse/ui";
import { Column } from "../../components/layout";
import { Section } from "../../components/Section";
import { SwitchRow } from "../../components/SwitchRow";
import { showErrorToast } from "../../toasts";
import { useSyncEngine } from "../../hooks/useSyncEngine";

export function CalendarPicker({
  connection: { id, calendars, calendarIds },
}: {
  connection: CalendarConnection;
}) {
  const { writer } = useSyncEngine();

  function setCalendarShown(calendarId: string, isShown: boolean) {
    const otherIds = calendarIds.filter((otherId) => otherId !== calendarId);
    const changes = { calendarIds: isShown ? [...otherIds, calendarId] : otherIds };
    writer.editRecord(connectionCollection, id, changes).catch(showErrorToast);
  }

  return (
    <Section title="Calendars to show">
      <Card>
        <Column>
          {calendars.map((calendar) => (
            <SwitchRow
              key={calendar.id}
              label={calendar.name}
              value={calendarIds.includes(calendar.id)}
              onChange={(isShown) => setCalendarShown(calendar.id, isShown)}
            />
          ))}
        </Column>
      </Card>
      <Text variant="caption" color="secondary">
        Private events always show as “Busy”.
      </Text>
    </Section>
  );
}

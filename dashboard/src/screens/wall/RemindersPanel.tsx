import { FittedList } from "../../components/FittedList";
import { Panel } from "../../components/Panel";
import { formatDueTime } from "../../rules/labels";
import { WALL_SPACING } from "../../theme";
import { AgendaRow } from "./AgendaRow";
import type { PanelProps } from "./panelProps";

export function RemindersPanel({ view, today }: PanelProps) {
  return (
    <Panel title="Reminders">
      <FittedList
        {...view.reminders}
        emptyMessage="Nothing to remember"
        rowGap={WALL_SPACING.sm}
        renderItem={(reminder) => (
          <AgendaRow
            entry={reminder}
            familyMembers={view.members}
            time={formatDueTime(reminder.dueAt, today, view.family)}
          />
        )}
      />
    </Panel>
  );
}

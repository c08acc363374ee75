import { formatElapsed, type CalendarConnection } from "@wrenhouse/domain";
import { Pill, Text, type IconName, type Tone } from "@wrenhouse/ui";
import { IconTile } from "../../components/IconTile";
import { Column, Row } from "../../components/layout";
import { useNow } from "../../hooks/useNow";
import { PROVIDERS } from "./providers";

interface Status {
  label: string;
  tone: Tone;
  icon: IconName;
}

const STATUS_BY_STATE: Record<CalendarConnection["state"], Status> = {
  active: { label: "Connected", tone: "success", icon: "checkmark-circle" },
  syncing: { label: "Syncing", tone: "accent", icon: "sync" },
  error: { label: "Couldn't sync", tone: "warning", icon: "alert-circle" },
  revoked: { label: "Needs reconnecting", tone: "danger", icon: "alert-circle" },
};
const NO_CALENDAR_STATUS: Status = { label: "No calendar chosen", tone: "warning", icon: "alert-circle" };

function getStatus({ state, calendars, calendarIds }: CalendarConnection): Status {
  const hasChosenCalendar = calendars.some(({ id }) => calendarIds.includes(id));
  return state === "active" && !hasChosenCalendar ? NO_CALENDAR_STATUS : STATUS_BY_STATE[state];
}

/** The provider's icon beside `title`, the last sync and the state. It goes inside a row. */
export function ConnectionSummary({ connection, title }: { connection: CalendarConnection; title: string }) {
  const nowMs = useNow();
  const { provider, lastSyncAt } = connection;
  return (
    <>
      <IconTile icon={PROVIDERS[provider].icon} />
      <Column isFlexible gap="xs">
        <Column>
          <Text variant="label" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" color="secondary">
            {lastSyncAt ? `Synced ${formatElapsed(lastSyncAt, nowMs)}` : "Not synced yet"}
          </Text>
        </Column>
        <Row>
          <Pill {...getStatus(connection)} />
        </Row>
      </Column>
    </>
  );
}

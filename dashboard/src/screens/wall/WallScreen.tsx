import { addDays, DASHBOARD_DAY_COUNT, getDayOf, listDays, toInstant, type Clock } from "@wrenhouse/domain";
import { StyleSheet, View } from "react-native";
import { useCurrentMinute } from "../../hooks/useCurrentMinute";
import { useIsPortrait } from "../../hooks/useIsPortrait";
import { isNight } from "../../rules/wallClock";
import type { PairedState } from "../../state/wallState";
import { ClockFace } from "./ClockFace";
import { ConnectionStatus } from "./ConnectionStatus";
import { DayPanel } from "./DayPanel";
import { LandscapeLayout, PortraitLayout } from "./layouts";
import { MemberLegend } from "./MemberLegend";
import { RemindersPanel } from "./RemindersPanel";
import { TasksPanel } from "./TasksPanel";

interface Props {
  state: PairedState;
  clock: Clock;
  /** Whether the latest request for the view succeeded. */
  isLive: boolean;
}

export function WallScreen({ state: { view, updatedAt, clockOffsetMs }, clock, isLive }: Props) {
  // A device with no clock battery can restart at a time before its cached view.
  const now = toInstant(Math.max(useCurrentMinute(clock, clockOffsetMs), Date.parse(updatedAt)));
  const today = getDayOf(now, view.family.timeZone);
  const panelProps = { view, now, today };
  const Layout = useIsPortrait() ? PortraitLayout : LandscapeLayout;
  return (
    <>
      <Layout
        clock={<ClockFace {...panelProps} />}
        legend={<MemberLegend members={view.members} />}
        status={<ConnectionStatus isLive={isLive} updatedAt={updatedAt} now={now} />}
        today={<DayPanel {...panelProps} day={today} />}
        nextDays={listDays(addDays(today, 1), DASHBOARD_DAY_COUNT - 1).map((day) => (
          <DayPanel key={day} {...panelProps} day={day} />
        ))}
        tasks={<TasksPanel {...panelProps} />}
        reminders={<RemindersPanel {...panelProps} />}
      />
      {isNight(now, view.family.timeZone) && <View style={[StyleSheet.absoluteFill, styles.nightOverlay]} />}
    </>
  );
}

const styles = StyleSheet.create({
  nightOverlay: { backgroundColor: "black", opacity: 0.55, pointerEvents: "none" },
});

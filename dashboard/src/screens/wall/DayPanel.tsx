import { NEEDS_CONNECTION } from "@wrenhouse/client";
import { hasEnded, type DashboardEvent, type Day } from "@wrenhouse/domain";
import { createThemedStyles, Icon } from "@wrenhouse/ui";
import { View } from "react-native";
import { FittedList } from "../../components/FittedList";
import { Panel } from "../../components/Panel";
import { WallText } from "../../components/WallText";
import { formatCountdown, formatDayName, formatEventTime } from "../../rules/labels";
import { WALL_SPACING } from "../../theme";
import { AgendaRow } from "./AgendaRow";
import type { PanelProps } from "./panelProps";

function TodayEventRow({ view, now, today, event }: PanelProps & { event: DashboardEvent }) {
  const isPast = hasEnded(event, now);
  return (
    <AgendaRow
      isLarge
      isMuted={isPast}
      entry={event}
      familyMembers={view.members}
      time={formatEventTime(event, today, view.family, isPast ? "start" : "range")}
      countdown={formatCountdown(event, now)}
      location={isPast ? null : event.location}
    />
  );
}

function DinnerRow({ dinner }: { dinner: string }) {
  const styles = useStyles();
  return (
    <View style={styles.dinner}>
      <Icon name="restaurant-outline" size={44} />
      <View style={styles.dinnerText}>
        <WallText variant="caption" color="secondary">
          Dinner
        </WallText>
        <WallText variant="largeTitle" numberOfLines={2}>
          {dinner}
        </WallText>
      </View>
    </View>
  );
}

export function DayPanel({ day, ...panelProps }: PanelProps & { day: Day }) {
  const { view, now, today } = panelProps;
  // Absent once a screen that is cut off has rolled over to a day beyond its cached view.
  const dayPlan = view.days.find((candidate) => candidate.day === day);
  const isToday = day === today;

  function renderEvent(event: DashboardEvent) {
    if (isToday) return <TodayEventRow {...panelProps} event={event} />;
    return (
      <AgendaRow
        entry={event}
        familyMembers={view.members}
        time={formatEventTime(event, day, view.family, "start")}
      />
    );
  }

  return (
    <Panel title={formatDayName(day, today, view.family.locale)}>
      <FittedList
        items={dayPlan?.events ?? []}
        isLowPriority={(event) => hasEnded(event, now)}
        emptyMessage={dayPlan ? "Nothing planned" : NEEDS_CONNECTION}
        rowGap={isToday ? WALL_SPACING.card : WALL_SPACING.lg}
        renderItem={renderEvent}
      />
      {isToday && dayPlan?.dinner && <DinnerRow dinner={dayPlan.dinner} />}
    </Panel>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dinner: {
    flexDirection: "row",
    alignItems: "center",
    gap: WALL_SPACING.md,
    paddingTop: WALL_SPACING.lg,
    borderTopColor: colors.edge,
    borderTopWidth: 1,
  },
  dinnerText: { flex: 1 },
}));

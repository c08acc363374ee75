import {
  countDaysBetween,
  createDayRange,
  createRangeFilter,
  listDays,
  toInstant,
  uses24HourClock,
} from "@wrenhouse/domain";
import type { Day, DayRange, Occurrence } from "@wrenhouse/domain";
import { Card, SPACING, TYPOGRAPHY } from "@wrenhouse/ui";
import { memo, useRef } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { FLOATING_BUTTON_CLEARANCE } from "../../../components/FloatingButton";
import { useDevice } from "../../../hooks/useDevice";
import { useHousehold } from "../../../hooks/useHousehold";
import { useToday } from "../../../hooks/useNow";
import { lastsWholeDay } from "../layout/bars";
import { getMinuteOfDay } from "../layout/blocks";
import { AllDayBars } from "./AllDayBars";
import { DayColumn } from "./DayColumn";
import { formatWallHour, GRID_METRICS, GUTTER_WIDTH, HOURS, type GridView } from "./gridMetrics";
import { GridText } from "./GridText";
import { WeekHeader } from "./WeekHeader";

const EARLIEST_INITIAL_HOUR = 7.75;
const HOURS_SHOWN_BEFORE_NOW = 3;

function formatHourLabel(hour: number, is24Hour: boolean): string {
  return is24Hour ? formatWallHour(hour) : `${hour % 12 || 12}${hour < 12 ? "am" : "pm"}`;
}

const HourLabels = memo(function HourLabels({ hourHeight }: { hourHeight: number }) {
  const is24Hour = uses24HourClock(useHousehold().family.locale);
  return (
    <View aria-hidden style={styles.gutter}>
      {HOURS.map((hour) => (
        <GridText
          key={hour}
          color="secondary"
          align="right"
          allowFontScaling={false}
          style={[styles.hourLabel, { height: hourHeight }]}
        >
          {formatHourLabel(hour, is24Hour)}
        </GridText>
      ))}
    </View>
  );
});

interface Props {
  view: GridView;
  range: DayRange;
  selectedDay: Day;
  occurrences: readonly Occurrence[];
  onOpenDay: (day: Day) => void;
  /** Absent for a member who cannot add events. */
  onPressHour?: (day: Day, hour: number) => void;
}

/** The day view and the week view: one column of hours for each day of `range`. */
export function TimeGrid({ view, range, selectedDay, occurrences, onOpenDay, onPressHour }: Props) {
  const { timeZone } = useHousehold().family;
  const { clock } = useDevice();
  const today = useToday();
  const scrollViewRef = useRef<ScrollView>(null);
  const scrolledViewRef = useRef<GridView>(null);
  const { hourHeight } = GRID_METRICS[view];
  const days = listDays(range.from, countDaysBetween(range.from, range.to));
  const timedOccurrences = occurrences.filter((occurrence) => !lastsWholeDay(occurrence));

  /** Runs once for each view, so that paging through days keeps the user's position. */
  function scrollToInitialHour() {
    if (scrolledViewRef.current === view) return;
    scrolledViewRef.current = view;
    const currentHour = days.includes(today)
      ? getMinuteOfDay(toInstant(clock.now()), today, timeZone) / 60
      : 0;
    const hour = Math.max(EARLIEST_INITIAL_HOUR, currentHour - HOURS_SHOWN_BEFORE_NOW);
    scrollViewRef.current?.scrollTo({ y: hour * hourHeight, animated: false });
  }

  return (
    <Card style={styles.card}>
      <WeekHeader view={view} selectedDay={selectedDay} onOpenDay={onOpenDay} />
      <AllDayBars occurrences={occurrences.filter(lastsWholeDay)} range={range} />
      <ScrollView
        ref={scrollViewRef}
        tabIndex={0}
        showsVerticalScrollIndicator={false}
        onContentSizeChange={scrollToInitialHour}
        contentContainerStyle={styles.hours}
      >
        <HourLabels hourHeight={hourHeight} />
        {/* Keyed by position, so that paging updates the views instead of mounting new ones. */}
        {days.map((day, columnIndex) => (
          <DayColumn
            key={columnIndex}
            day={day}
            isToday={day === today}
            view={view}
            occurrences={timedOccurrences.filter(createRangeFilter(createDayRange(day), timeZone))}
            onPressHour={onPressHour}
            onOpenDay={onOpenDay}
          />
        ))}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    padding: 0,
    paddingRight: 2,
    gap: 0,
    overflow: "hidden",
    borderBottomWidth: 0,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
  hours: { flexDirection: "row", paddingTop: SPACING.sm, paddingBottom: FLOATING_BUTTON_CLEARANCE },
  gutter: { width: GUTTER_WIDTH, top: -TYPOGRAPHY.grid.lineHeight / 2 },
  hourLabel: { paddingRight: SPACING.xs, fontWeight: "400" },
});

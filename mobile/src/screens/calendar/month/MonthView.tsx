import {
  addDays,
  createDayRange,
  createRangeFilter,
  formatDay,
  getFirstWeekday,
  getMonthStart,
  getWeekStart,
  listDays,
} from "@wrenhouse/domain";
import type { Day, DayRange, Occurrence } from "@wrenhouse/domain";
import { Card, SPACING } from "@wrenhouse/ui";
import { useDeferredValue, useMemo } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Calendar } from "react-native-calendars";
import { FLOATING_BUTTON_CLEARANCE } from "../../../components/FloatingButton";
import { useHousehold } from "../../../hooks/useHousehold";
import { useToday } from "../../../hooks/useNow";
import { GridText } from "../grid/GridText";
import { layOutBars } from "../layout/bars";
import { DaySchedule } from "./DaySchedule";
import { MonthCell, MonthContext, type MonthCellContent } from "./MonthCell";

const CALENDAR_THEME = { calendarBackground: "transparent", weekVerticalMargin: 0 };

function buildCellContents(
  occurrences: readonly Occurrence[],
  range: DayRange,
  timeZone: string,
): Map<Day, MonthCellContent> {
  const contentByDay = new Map<Day, MonthCellContent>();
  for (let weekStart = range.from; weekStart < range.to; weekStart = addDays(weekStart, 7)) {
    const week = createDayRange(weekStart, 7);
    const bars = layOutBars(occurrences.filter(createRangeFilter(week, timeZone)), week, timeZone);
    listDays(weekStart, 7).forEach((day, index) => {
      contentByDay.set(day, {
        startingBars: bars.filter((bar) => bar.firstDayIndex === index),
        coveringBars: bars.filter(
          (bar) => bar.firstDayIndex <= index && index < bar.firstDayIndex + bar.dayCount,
        ),
      });
    });
  }
  return contentByDay;
}

function WeekdayNames() {
  const { locale } = useHousehold().family;
  return (
    <View aria-hidden style={styles.weekdayNames}>
      {listDays(getWeekStart(useToday(), locale), 7).map((day) => (
        <GridText key={day} variant="caption" color="secondary" align="center" style={styles.weekdayName}>
          {formatDay(day, locale, "narrowWeekday")}
        </GridText>
      ))}
    </View>
  );
}

interface Props {
  range: DayRange;
  selectedDay: Day;
  occurrences: readonly Occurrence[];
  onSelectDay: (day: Day) => void;
}

/** The month's grid, with the schedule of the selected day under it. */
export function MonthView({ range, selectedDay, occurrences, onSelectDay }: Props) {
  const { locale, timeZone } = useHousehold().family;
  const today = useToday();
  const monthStart = getMonthStart(selectedDay);
  const contentByDay = useMemo(
    () => buildCellContents(occurrences, range, timeZone),
    [occurrences, range, timeZone],
  );
  // The grid is painted first, because most of the schedule is off screen.
  const scheduleDay = useDeferredValue(selectedDay);
  const scheduleOccurrences = useDeferredValue(occurrences);

  return (
    <ScrollView tabIndex={0} showsVerticalScrollIndicator={false} contentContainerStyle={styles.content}>
      <Card style={styles.card}>
        <MonthContext value={{ today, selectedDay, contentByDay, onSelectDay }}>
          <Calendar
            key={monthStart}
            current={monthStart}
            firstDay={getFirstWeekday(locale) % 7}
            customHeader={WeekdayNames}
            dayComponent={MonthCell}
            theme={CALENDAR_THEME}
          />
        </MonthContext>
      </Card>
      <DaySchedule key={scheduleDay} day={scheduleDay} occurrences={scheduleOccurrences} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, paddingBottom: FLOATING_BUTTON_CLEARANCE },
  card: { padding: 0, paddingBottom: SPACING.xs, overflow: "hidden" },
  weekdayNames: { flexDirection: "row", paddingVertical: SPACING.xs },
  weekdayName: { flex: 1 },
});

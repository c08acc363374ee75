import { formatDay, getWeekStart, listDays } from "@wrenhouse/domain";
import { Card, SPACING } from "@wrenhouse/ui";
import { memo, useDeferredValue } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { FLOATING_BUTTON_CLEARANCE } from "../../../controls/FloatingButton";
import { useHousehold } from "../../../hooks/useHousehold";
import { useToday } from "../../../hooks/useNow";
import { GridText } from "../grid/GridText";
import { shiftSelectedDay } from "../layout/period";
import { PageTrack } from "../pager/PageTrack";
import { DaySchedule } from "./DaySchedule";
import { MonthGrid, type MonthProps } from "./MonthGrid";

const SIDE_BY_SIDE_MIN_WIDTH = 1000;

const WeekdayNames = memo(function WeekdayNames() {
  const { locale } = useHousehold().family;
  return (
    <View aria-hidden style={styles.weekdayNames}>
      {listDays(getWeekStart(useToday(), locale), 7).map((day) => (
        <GridText key={day} variant="caption" color="secondary" align="center" style={styles.flexible}>
          {formatDay(day, locale, "narrowWeekday")}
        </GridText>
      ))}
    </View>
  );
});

/** The month's grid, with the schedule of the selected day under or beside it. */
export function MonthView(props: MonthProps) {
  const { selectedDay, listOccurrences } = props;
  const isSideBySide = useWindowDimensions().width >= SIDE_BY_SIDE_MIN_WIDTH;
  // The grid is painted first, because on a phone most of the schedule is off screen.
  const scheduleDay = useDeferredValue(selectedDay);

  return (
    <ScrollView
      tabIndex={0}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={[styles.content, isSideBySide && styles.sideBySide]}
    >
      <Card style={[styles.card, isSideBySide && styles.flexible]}>
        <WeekdayNames />
        <PageTrack
          renderPage={(offset) => (
            <MonthGrid {...props} selectedDay={shiftSelectedDay("month", selectedDay, offset)} />
          )}
        />
      </Card>
      <View style={isSideBySide && styles.sidePane}>
        <DaySchedule key={scheduleDay} day={scheduleDay} listOccurrences={listOccurrences} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, paddingBottom: FLOATING_BUTTON_CLEARANCE },
  sideBySide: { flexDirection: "row", alignItems: "flex-start" },
  sidePane: { width: 340 },
  flexible: { flex: 1 },
  card: { padding: 2, paddingBottom: SPACING.xs, gap: 0, overflow: "hidden" },
  weekdayNames: { flexDirection: "row", paddingVertical: SPACING.xs },
});

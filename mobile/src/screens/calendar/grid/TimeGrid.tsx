import { countDaysBetween, createDayRange, createRangeFilter, listDays } from "@wrenhouse/domain";
import { Card, SPACING } from "@wrenhouse/ui";
import { memo } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { FLOATING_BUTTON_CLEARANCE } from "../../../controls/FloatingButton";
import { useHousehold } from "../../../hooks/useHousehold";
import { useToday } from "../../../hooks/useNow";
import { lastsWholeDay } from "../layout/bars";
import { getVisibleRange, shiftSelectedDay } from "../layout/period";
import { PageTrack } from "../pager/PageTrack";
import { AllDayBars } from "./AllDayBars";
import { DayColumn } from "./DayColumn";
import { GRID_METRICS, GUTTER_WIDTH, HOURS } from "./gridMetrics";
import type { GridProps } from "./gridProps";
import { HourRuler } from "./HourRuler";
import { useInitialScroll } from "./useInitialScroll";
import { WeekHeader } from "./WeekHeader";

const HeaderPage = memo(function HeaderPage({ view, selectedDay, listOccurrences, onOpenDay }: GridProps) {
  const range = getVisibleRange(view, selectedDay, useHousehold().family.locale);
  const allDayOccurrences = listOccurrences(range).filter(lastsWholeDay);
  return (
    <>
      {view === "week" && <WeekHeader view={view} selectedDay={selectedDay} onOpenDay={onOpenDay} />}
      {allDayOccurrences.length > 0 && <AllDayBars occurrences={allDayOccurrences} range={range} />}
    </>
  );
});

const ColumnsPage = memo(function ColumnsPage({ selectedDay, listOccurrences, ...columnProps }: GridProps) {
  const { locale, timeZone } = useHousehold().family;
  const today = useToday();
  const { view } = columnProps;
  const range = getVisibleRange(view, selectedDay, locale);
  const timedOccurrences = listOccurrences(range).filter((occurrence) => !lastsWholeDay(occurrence));
  return (
    <View style={[styles.columns, { height: HOURS.length * GRID_METRICS[view].hourHeight }]}>
      {listDays(range.from, countDaysBetween(range.from, range.to)).map((day) => (
        <DayColumn
          key={day}
          {...columnProps}
          day={day}
          isToday={day === today}
          occurrences={timedOccurrences.filter(createRangeFilter(createDayRange(day), timeZone))}
        />
      ))}
    </View>
  );
});

/** The day view and the week view: one column of hours for each day. */
export function TimeGrid(props: GridProps) {
  const { view, selectedDay, onOpenDay } = props;
  const initialScrollProps = useInitialScroll(view, selectedDay);
  const getPageProps = (offset: number) => ({
    ...props,
    selectedDay: shiftSelectedDay(view, selectedDay, offset),
  });
  return (
    <Card style={styles.card}>
      {view === "day" && <WeekHeader view={view} selectedDay={selectedDay} onOpenDay={onOpenDay} />}
      <PageTrack renderPage={(offset) => <HeaderPage {...getPageProps(offset)} />} style={styles.track} />
      <ScrollView
        {...initialScrollProps}
        tabIndex={0}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.hours}
      >
        <View>
          <HourRuler />
          <PageTrack
            renderPage={(offset) => <ColumnsPage {...getPageProps(offset)} />}
            style={styles.track}
          />
        </View>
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
  hours: { paddingTop: SPACING.sm, paddingBottom: FLOATING_BUTTON_CLEARANCE },
  track: { marginLeft: GUTTER_WIDTH },
  columns: { flexDirection: "row" },
});

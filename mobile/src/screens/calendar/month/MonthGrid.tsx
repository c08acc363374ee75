import {
  addDays,
  createDayRange,
  createRangeFilter,
  getFirstWeekday,
  getMonthStart,
  listDays,
} from "@wrenhouse/domain";
import type { Day, DayRange, Occurrence } from "@wrenhouse/domain";
import { memo, useMemo } from "react";
import { Calendar } from "react-native-calendars";
import { useHousehold } from "../../../hooks/useHousehold";
import { useToday } from "../../../hooks/useNow";
import { layOutBars } from "../layout/bars";
import { getVisibleRange } from "../layout/period";
import type { OccurrenceSource } from "../occurrences/useOccurrenceSource";
import { MonthCell, MonthContext, type MonthCellContent } from "./MonthCell";

const CALENDAR_THEME = { calendarBackground: "transparent", weekVerticalMargin: 0 };
const CALENDAR_STYLE = { paddingLeft: 0, paddingRight: 0 };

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

/** The month's name and the weekday names are outside the pages. */
function EmptyHeader() {
  return null;
}

export interface MonthProps {
  selectedDay: Day;
  listOccurrences: OccurrenceSource;
  onSelectDay: (day: Day) => void;
}

/** The cells of the month of `selectedDay`. */
export const MonthGrid = memo(function MonthGrid({ selectedDay, listOccurrences, onSelectDay }: MonthProps) {
  const { locale, timeZone } = useHousehold().family;
  const today = useToday();
  const monthStart = getMonthStart(selectedDay);
  const contentByDay = useMemo(() => {
    const range = getVisibleRange("month", monthStart, locale);
    return buildCellContents(listOccurrences(range), range, timeZone);
  }, [listOccurrences, monthStart, locale, timeZone]);

  return (
    <MonthContext value={{ today, selectedDay, contentByDay, onSelectDay }}>
      <Calendar
        current={monthStart}
        firstDay={getFirstWeekday(locale) % 7}
        customHeader={EmptyHeader}
        dayComponent={MonthCell}
        theme={CALENDAR_THEME}
        style={CALENDAR_STYLE}
      />
    </MonthContext>
  );
});

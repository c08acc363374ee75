import { formatDay, getWeekStart, listDays, type Day } from "@wrenhouse/domain";
import { SPACING } from "@wrenhouse/ui";
import { StyleSheet, View } from "react-native";
import { Touchable } from "../../../controls/Touchable";
import { useHousehold } from "../../../hooks/useHousehold";
import { useToday } from "../../../hooks/useNow";
import { DayNumber } from "./DayNumber";
import type { GridView } from "./gridMetrics";
import { GridText } from "./GridText";

interface Props {
  view: GridView;
  selectedDay: Day;
  onOpenDay: (day: Day) => void;
}

export function WeekHeader({ view, selectedDay, onOpenDay }: Props) {
  const { locale } = useHousehold().family;
  const today = useToday();
  const highlightedDay = view === "day" ? selectedDay : today;
  return (
    <View style={styles.header}>
      {listDays(getWeekStart(selectedDay, locale), 7).map((day, columnIndex) => (
        <Touchable
          key={columnIndex}
          aria-label={formatDay(day, locale, "long")}
          onPress={() => onOpenDay(day)}
          style={styles.day}
        >
          <GridText variant="caption" color="secondary">
            {formatDay(day, locale, "narrowWeekday")}
          </GridText>
          <DayNumber day={day} isToday={day === today} isSelected={day === highlightedDay} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row" },
  day: { flex: 1, alignItems: "center", gap: 2, paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
});

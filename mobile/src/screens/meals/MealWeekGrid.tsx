import {
  addDays,
  countMonthsBetween,
  formatDay,
  getDayOfMonth,
  getWeekStart,
  listDays,
  MEALS,
  WEEK_DAY_COUNT,
} from "@wrenhouse/domain";
import type { Day, SlotKey } from "@wrenhouse/domain";
import { MAX_COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, SPACING, Text } from "@wrenhouse/ui";
import { StyleSheet, View } from "react-native";
import { IconButton } from "../../controls/IconButton";
import { Column, Row } from "../../components/layout";
import { Touchable } from "../../controls/Touchable";
import { useHousehold } from "../../hooks/useHousehold";
import { useToday } from "../../hooks/useNow";
import { MealCell, type MealCellActions } from "./MealCell";
import { MEAL_LABELS } from "./mealLabels";

interface WeekProps {
  weekStart: Day;
  onChangeWeek: (weekStart: Day) => void;
}

/** Returns "March 7 – 13" or "7 – 13 March". Hermes has no Intl formatRange. */
function formatWeekRange(weekStart: Day, locale: string): string {
  const lastDay = addDays(weekStart, WEEK_DAY_COUNT - 1);
  const firstText = formatDay(weekStart, locale, "monthAndDay");
  return countMonthsBetween(weekStart, lastDay) === 0
    ? firstText.replace(String(getDayOfMonth(weekStart)), (day) => `${day} – ${getDayOfMonth(lastDay)}`)
    : `${firstText} – ${formatDay(lastDay, locale, "monthAndDay")}`;
}

function WeekSwitcher({ weekStart, onChangeWeek }: WeekProps) {
  const { locale } = useHousehold().family;
  const currentWeekStart = getWeekStart(useToday(), locale);
  const shiftWeek = (weekCount: number) => onChangeWeek(addDays(weekStart, weekCount * WEEK_DAY_COUNT));
  const range = (
    <Text variant="label" align="center" aria-live="polite">
      {formatWeekRange(weekStart, locale)}
    </Text>
  );
  return (
    <Row style={styles.switcher}>
      <IconButton icon="chevron-back" label="Previous week" onPress={() => shiftWeek(-1)} />
      {weekStart === currentWeekStart ? (
        <View style={styles.range}>{range}</View>
      ) : (
        <Touchable onPress={() => onChangeWeek(currentWeekStart)} style={styles.range}>
          {range}
          <Text variant="caption" color="accent" align="center">
            Back to this week
          </Text>
        </Touchable>
      )}
      <IconButton icon="chevron-forward" label="Next week" onPress={() => shiftWeek(1)} />
    </Row>
  );
}

export function MealWeekGrid({
  weekStart,
  onChangeWeek,
  selectedSlot,
  ...cellActions
}: WeekProps & MealCellActions & { selectedSlot?: SlotKey }) {
  const { locale } = useHousehold().family;
  const today = useToday();
  return (
    <Column gap="xs" style={styles.grid}>
      <View>
        <WeekSwitcher weekStart={weekStart} onChangeWeek={onChangeWeek} />
        <Row gap="xs" aria-hidden>
          <View style={styles.dayLabel} />
          {MEALS.map((meal) => (
            <Text
              key={meal}
              variant="grid"
              color="secondary"
              align="center"
              style={styles.mealLabel}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {MEAL_LABELS[meal]}
            </Text>
          ))}
        </Row>
      </View>
      {listDays(weekStart, WEEK_DAY_COUNT).map((date) => (
        <Row key={date} gap="xs" style={styles.dayRow}>
          <View aria-hidden style={styles.dayLabel}>
            <Text
              variant="caption"
              color={date === today ? "accent" : "secondary"}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {formatDay(date, locale, "shortWeekday")}
            </Text>
            <Text variant="label" color={date === today ? "accent" : "secondary"}>
              {getDayOfMonth(date)}
            </Text>
          </View>
          {MEALS.map((meal) => (
            <MealCell
              key={meal}
              slotKey={{ date, meal }}
              isToday={date === today}
              isSelected={date === selectedSlot?.date && meal === selectedSlot.meal}
              {...cellActions}
            />
          ))}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  grid: { flexGrow: 1 },
  switcher: { marginHorizontal: -SPACING.sm },
  range: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
  mealLabel: { flex: 1 },
  dayRow: { flexGrow: 1, alignItems: "stretch" },
  dayLabel: { width: 34, alignItems: "center", justifyContent: "center" },
});

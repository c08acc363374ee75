import type { SlotKey } from "@wrenhouse/domain";
import {
  createThemedStyles,
  Icon,
  MAX_COMPACT_FONT_SCALE,
  RADIUS,
  SPACING,
  Text,
  useIsWideWindow,
} from "@wrenhouse/ui";
import { View } from "react-native";
import { Touchable } from "../../controls/Touchable";
import { useHousehold } from "../../hooks/useHousehold";
import { formatSlotName, hyphenateLongWords } from "./mealLabels";
import { usePlannedMeal, type PlannedMeal } from "./useMealPlan";

export interface MealCellActions {
  /** Only slots that hold a recipe can be pressed. */
  isReadOnly?: boolean;
  onPressSlot: (slotKey: SlotKey, plannedMeal: PlannedMeal | undefined) => unknown;
}

interface Props extends MealCellActions {
  slotKey: SlotKey;
  isToday: boolean;
  isSelected: boolean;
}

export function MealCell({ slotKey, isToday, isSelected, isReadOnly, onPressSlot }: Props) {
  const styles = useStyles();
  const isWideWindow = useIsWideWindow();
  const { locale } = useHousehold().family;
  const plannedMeal = usePlannedMeal(slotKey);
  const label = `${formatSlotName(slotKey, locale)}: ${plannedMeal?.title ?? "nothing planned"}`;
  const style = [
    styles.cell,
    isWideWindow && styles.wide,
    plannedMeal ? styles.filled : styles.empty,
    plannedMeal && isToday && styles.today,
    isSelected && styles.selected,
  ];
  const title = plannedMeal && (
    <Text
      variant={isWideWindow ? "label" : "grid"}
      numberOfLines={3}
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      android_hyphenationFrequency="normal"
    >
      {isWideWindow ? plannedMeal.title : hyphenateLongWords(plannedMeal.title)}
    </Text>
  );

  return isReadOnly && !plannedMeal?.recipe ? (
    <View accessible role="group" aria-label={label} style={style}>
      {title}
    </View>
  ) : (
    <Touchable aria-label={label} onPress={() => onPressSlot(slotKey, plannedMeal)} style={style}>
      {title ?? <Icon name="add" size={18} color="outline" />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: { flex: 1, minHeight: 52, padding: SPACING.xs, borderRadius: RADIUS.small, borderWidth: 1 },
  wide: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm, borderRadius: RADIUS.control },
  empty: {
    alignItems: "center",
    justifyContent: "center",
    borderStyle: "dashed",
    borderColor: `${colors.outline}66`,
  },
  filled: { backgroundColor: colors.card, borderColor: colors.edge },
  today: { backgroundColor: colors.accentTint },
  selected: { borderColor: colors.accent },
}));

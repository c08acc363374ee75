import { useNavigation } from "@react-navigation/native";
import {
  formatDay,
  formatShoppingItem,
  isAdult,
  joinDetails,
  recipeCollection,
  type Day,
  type MergedItem,
} from "@wrenhouse/domain";
import { SPACING, Text } from "@wrenhouse/ui";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { Checkbox } from "../../controls/Checkbox";
import { Touchable } from "../../controls/Touchable";
import { useHousehold } from "../../hooks/useHousehold";
import { useRecords } from "../../hooks/useRecords";
import { useShoppingActions } from "./useShoppingActions";

interface Props {
  item: MergedItem;
  currentWeekStart: Day;
}

/** Names the recipes that need `item`, and their weeks unless all are the current one. */
function ItemSource({ item: { plan, parts, fromRecipeIds }, currentWeekStart }: Props) {
  const { locale } = useHousehold().family;
  const recipes = useRecords(recipeCollection);
  const titles = fromRecipeIds.flatMap((id) => recipes.find((recipe) => recipe.id === id)?.title ?? []);
  const weekStarts = [...new Set(parts.flatMap((part) => part.plan?.weekStart ?? []))].sort();
  const weekNames = weekStarts.map((weekStart) => formatDay(weekStart, locale, "monthAndDay"));
  const source = joinDetails(
    weekStarts.some((weekStart) => weekStart !== currentWeekStart) && `Week of ${weekNames.join(" and ")}`,
    titles.join(", "),
    plan === null && weekStarts.length > 0 && "Also added by hand",
  );
  return source === "" ? null : (
    <Text variant="caption" color="secondary" numberOfLines={2}>
      {source}
    </Text>
  );
}

export const ShoppingItemRow = memo(function ShoppingItemRow({ item, currentWeekStart }: Props) {
  const navigation = useNavigation();
  const { toggleTick } = useShoppingActions();
  const canEdit = isAdult(useHousehold().currentMember);
  const label = formatShoppingItem(item);
  const text = (
    <>
      <Text
        variant="label"
        color={item.checked ? "secondary" : "text"}
        style={item.checked && styles.checked}
      >
        {label}
      </Text>
      {!item.checked && <ItemSource item={item} currentWeekStart={currentWeekStart} />}
    </>
  );
  if (!canEdit) return <View style={[styles.text, styles.readOnly]}>{text}</View>;

  return (
    <View style={styles.row}>
      <Checkbox label={label} isChecked={item.checked} onPress={() => toggleTick(item)} />
      <Touchable
        accessibilityHint="Edits the item"
        onPress={() => navigation.navigate("ShoppingItemEditor", { itemId: item.id })}
        style={[styles.text, styles.flexible]}
      >
        {text}
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingLeft: SPACING.xs },
  text: { minHeight: 48, justifyContent: "center", paddingVertical: SPACING.sm, paddingRight: SPACING.lg },
  flexible: { flex: 1 },
  readOnly: { paddingLeft: SPACING.lg },
  checked: { textDecorationLine: "line-through" },
});

import { formatScaledIngredient, isIngredientHeading, type Ingredient } from "@wrenhouse/domain";
import { Icon, MIN_TOUCH_SIZE, SPACING, Text } from "@wrenhouse/ui";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { ListCard } from "../../components/ListCard";
import { Touchable } from "../../controls/Touchable";

/** The tick only helps the cook keep track, so it is not stored. */
function IngredientRow({ line }: { line: string }) {
  const [isChecked, setIsChecked] = useState(false);
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => setIsChecked(!isChecked)}
      style={styles.row}
    >
      <Icon
        name={isChecked ? "checkmark-circle" : "ellipse-outline"}
        color={isChecked ? "success" : "outline"}
      />
      <Text color={isChecked ? "secondary" : "text"} style={styles.text}>
        {line}
      </Text>
    </Touchable>
  );
}

export function IngredientChecklist({ ingredients, factor }: { ingredients: Ingredient[]; factor: number }) {
  return (
    <ListCard>
      {ingredients.map((ingredient, index) =>
        isIngredientHeading(ingredient) ? (
          <View key={index} style={styles.row}>
            <Text variant="smallLabel" color="secondary" style={styles.text}>
              {ingredient.text}
            </Text>
          </View>
        ) : (
          <IngredientRow key={index} line={formatScaledIngredient(ingredient, factor)} />
        ),
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
});

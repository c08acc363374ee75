import { useNavigation } from "@react-navigation/native";
import {
  formatCount,
  isAdult,
  listWeekSlots,
  mealSlotCollection,
  recipeCollection,
  type Day,
  type SlotKey,
} from "@wrenhouse/domain";
import { Button } from "../../controls/Button";
import { LoadingView } from "../../components/EmptyView";
import { Notice } from "../../components/Notice";
import { Screen } from "../../components/Screen";
import { useHousehold } from "../../hooks/useHousehold";
import { useIsLoaded, useRecords } from "../../hooks/useRecords";
import { useShoppingList } from "../shopping/useShoppingList";
import { MealWeekGrid } from "./MealWeekGrid";
import type { PlannedMeal } from "./useMealPlan";
import { useVisibleWeek } from "./useVisibleWeek";
import { CopyLastWeekButton, WeekActions } from "./WeekActions";

function HeaderButtons() {
  const navigation = useNavigation();
  const openItemCount = useShoppingList().openItems.length;
  return (
    <>
      <Button
        label="Recipes"
        icon="book-outline"
        variant="secondary"
        isCompact
        onPress={() => navigation.navigate("Recipes")}
      />
      <Button
        label={String(openItemCount)}
        accessibilityLabel={`Shopping list, ${formatCount(openItemCount, "item")}`}
        icon="cart-outline"
        variant="secondary"
        isCompact
        onPress={() => navigation.navigate("ShoppingList")}
      />
    </>
  );
}

/** For a member who cannot plan, and whose empty slots have no plus sign to explain them. */
function EmptyWeekNotice({ weekStart }: { weekStart: Day }) {
  if (listWeekSlots(useRecords(mealSlotCollection), weekStart).length > 0) return null;
  return <Notice tone="neutral" icon="restaurant" message="Nothing is planned for this week yet." />;
}

export function MealsScreen() {
  const navigation = useNavigation();
  const canPlan = isAdult(useHousehold().currentMember);
  const isLoaded = useIsLoaded(mealSlotCollection, recipeCollection);
  const week = useVisibleWeek();

  function openSlot(slotKey: SlotKey, plannedMeal: PlannedMeal | undefined) {
    if (canPlan) navigation.navigate("MealSlot", slotKey);
    else if (plannedMeal?.recipe)
      navigation.navigate("RecipeDetail", {
        recipeId: plannedMeal.recipe.id,
        servings: plannedMeal.slot.servings,
      });
  }

  return (
    <Screen
      title="Meals"
      isTab
      headerActions={<HeaderButtons />}
      footer={canPlan && isLoaded && <WeekActions weekStart={week.weekStart} />}
    >
      {isLoaded && !canPlan && <EmptyWeekNotice weekStart={week.weekStart} />}
      {isLoaded ? <MealWeekGrid {...week} isReadOnly={!canPlan} onPressSlot={openSlot} /> : <LoadingView />}
      {canPlan && <CopyLastWeekButton weekStart={week.weekStart} />}
    </Screen>
  );
}

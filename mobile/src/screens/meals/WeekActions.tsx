import { useNavigation } from "@react-navigation/native";
import { EMPTY_DISH, formatCount, listWeekSlots, mealSlotCollection, type Day } from "@wrenhouse/domain";
import { Button } from "../../components/Button";
import { Row } from "../../components/layout";
import { showToast, showUndoToast } from "../../components/toasts";
import { useRecords } from "../../hooks/useRecords";
import { useShoppingActions } from "../shopping/useShoppingActions";
import { useCopiesOfLastWeek, useMealPlanActions } from "./useMealPlan";

export function WeekActions({ weekStart }: { weekStart: Day }) {
  const navigation = useNavigation();
  const { makeListFromWeek } = useShoppingActions();
  const hasRecipes = listWeekSlots(useRecords(mealSlotCollection), weekStart).some((slot) => slot.recipeId);

  async function makeAndOpenList() {
    await makeListFromWeek(weekStart);
    if (hasRecipes) navigation.navigate("ShoppingList");
    else showToast("Nothing to buy. Plan a recipe for this week first.");
  }

  return (
    <Row>
      <Button
        label="Ideas"
        icon="sparkles"
        variant="secondary"
        onPress={() => navigation.navigate("MealIdeas")}
      />
      <Button label="Make shopping list" icon="cart" isFlexible onPress={makeAndOpenList} />
    </Row>
  );
}

export function CopyLastWeekButton({ weekStart }: { weekStart: Day }) {
  const { setDish } = useMealPlanActions();
  const copies = useCopiesOfLastWeek(weekStart);
  if (copies.length === 0) return null;

  async function copyLastWeek() {
    await Promise.all(copies.map((copy) => setDish(copy, copy)));
    showUndoToast(`Copied ${formatCount(copies.length, "meal")}`, async () => {
      await Promise.all(copies.map((copy) => setDish(copy, EMPTY_DISH)));
      return true;
    });
  }

  return <Button label="Copy last week" icon="copy-outline" variant="link" onPress={copyLastWeek} />;
}

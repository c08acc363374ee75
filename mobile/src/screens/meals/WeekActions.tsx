import { useNavigation } from "@react-navigation/native";
import {
  EMPTY_DISH,
  findFirstListedDay,
  formatCount,
  listWeekSlots,
  mealSlotCollection,
  shoppingItemCollection,
  type Day,
} from "@wrenhouse/domain";
import { Button } from "../../controls/Button";
import { Row } from "../../components/layout";
import { showToast, showUndoToast } from "../../toasts";
import { useHousehold } from "../../hooks/useHousehold";
import { useToday } from "../../hooks/useNow";
import { useRecords } from "../../hooks/useRecords";
import { useShoppingActions } from "../shopping/useShoppingActions";
import { useCopiesOfLastWeek, useMealPlanActions } from "./useMealPlan";

export function WeekActions({ weekStart }: { weekStart: Day }) {
  const navigation = useNavigation();
  const { makeListFromWeek } = useShoppingActions();
  const { timeZone } = useHousehold().family;
  const today = useToday();
  const items = useRecords(shoppingItemCollection);
  const recipeSlots = listWeekSlots(useRecords(mealSlotCollection), weekStart).filter(
    (slot) => slot.recipeId,
  );

  async function makeAndOpenList() {
    const firstDay = findFirstListedDay(recipeSlots, items, { weekStart, today, timeZone });
    await makeListFromWeek(weekStart, firstDay);

    const skippedCount = recipeSlots.filter(({ date }) => date < firstDay).length;
    if (skippedCount > 0) showToast(`Left out ${formatCount(skippedCount, "meal")} from earlier in the week`);
    if (recipeSlots.length > 0) navigation.navigate("ShoppingList");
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

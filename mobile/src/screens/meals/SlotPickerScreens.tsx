import { recipeCollection, type SlotKey } from "@wrenhouse/domain";
import { MissingRecordScreen } from "../../components/MissingRecordScreen";
import { Notice } from "../../components/Notice";
import { Screen } from "../../components/Screen";
import { showToast } from "../../toasts";
import { useCloseScreen } from "../../hooks/useCloseScreen";
import { useDevice } from "../../hooks/useDevice";
import { useHousehold } from "../../hooks/useHousehold";
import { useRecord } from "../../hooks/useRecords";
import type { ScreenProps } from "../../routeParams";
import { formatSlotName } from "./mealLabels";
import { MealWeekGrid } from "./MealWeekGrid";
import { useMealPlanActions } from "./useMealPlan";
import { useVisibleWeek } from "./useVisibleWeek";

export function MoveMealScreen({ route: { params: source } }: ScreenProps<"MoveMeal">) {
  const closeScreen = useCloseScreen();
  const { swapDishes } = useMealPlanActions();
  const week = useVisibleWeek(source.date);

  async function moveMeal(target: SlotKey) {
    await swapDishes(source, target);
    closeScreen();
  }

  return (
    <Screen isFullWidth title="Move meal">
      <Notice
        tone="accent"
        icon="swap-horizontal"
        message="Tap where it should go. A meal that is there swaps with it."
      />
      <MealWeekGrid {...week} selectedSlot={source} onPressSlot={moveMeal} />
    </Screen>
  );
}

export function PlanRecipeScreen({ route }: ScreenProps<"PlanRecipe">) {
  const { recipeId, servings } = route.params;
  const closeScreen = useCloseScreen();
  const { dialogs } = useDevice();
  const { locale } = useHousehold().family;
  const { setDish } = useMealPlanActions();
  const recipe = useRecord(recipeCollection, recipeId);
  const week = useVisibleWeek();
  if (!recipe) return <MissingRecordScreen noun="recipe" />;

  async function planRecipe(target: SlotKey, replacedMeal: { title: string } | undefined) {
    const slotName = formatSlotName(target, locale);
    if (replacedMeal) {
      const title = `Replace ${replacedMeal.title}?`;
      if (
        !(await dialogs.confirm({
          title,
          message: `It is planned for ${slotName}.`,
          confirmLabel: "Replace",
        }))
      )
        return;
    }
    await setDish(target, { recipeId, note: null, servings });
    showToast(`Planned for ${slotName}`);
    closeScreen();
  }

  return (
    <Screen isFullWidth title="Add to plan">
      <Notice tone="accent" icon="restaurant" message={`Tap a meal for ${recipe.title}.`} />
      <MealWeekGrid {...week} onPressSlot={planRecipe} />
    </Screen>
  );
}

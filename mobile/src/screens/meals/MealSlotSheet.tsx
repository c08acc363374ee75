import { EMPTY_DISH, formatDay, MAX_SERVINGS, mealSlotCollection, type Dish } from "@wrenhouse/domain";
import { Pill } from "@wrenhouse/ui";
import { useState } from "react";
import { Button } from "../../controls/Button";
import { CountStepper } from "../../controls/CountStepper";
import { IconTile } from "../../components/IconTile";
import { Row } from "../../components/layout";
import { ListCard, ListRow } from "../../components/ListCard";
import { SheetScreen } from "../../components/SheetScreen";
import { showUndoToast } from "../../toasts";
import { useCloseScreen } from "../../hooks/useCloseScreen";
import { useHousehold } from "../../hooks/useHousehold";
import { useSyncEngine } from "../../hooks/useSyncEngine";
import type { ScreenProps } from "../../routeParams";
import { DishPicker } from "./DishPicker";
import { formatSlotName } from "./mealLabels";
import { useMealPlanActions, usePlannedMeal, type PlannedMeal } from "./useMealPlan";

function PlannedMealOptions({
  plannedMeal: { slot, recipe, title },
  navigation,
  onChangeDish,
}: Pick<ScreenProps<"MealSlot">, "navigation"> & { plannedMeal: PlannedMeal; onChangeDish: () => void }) {
  const { writer } = useSyncEngine();
  const { setDish } = useMealPlanActions();

  async function removeMeal() {
    navigation.goBack();
    await setDish(slot, EMPTY_DISH);
    showUndoToast(`Removed ${title}`, () => setDish(slot, slot).then(() => true));
  }

  return (
    <>
      <ListCard>
        <ListRow
          title={title}
          detail={recipe ? "Open the recipe" : "A note, with nothing to shop for"}
          leading={<IconTile icon={recipe ? "restaurant" : "create"} />}
          onPress={
            recipe &&
            (() => navigation.replace("RecipeDetail", { recipeId: recipe.id, servings: slot.servings }))
          }
        />
        {recipe && (
          <ListRow
            title="Shop for"
            trailing={
              <CountStepper
                noun="serving"
                max={MAX_SERVINGS}
                value={slot.servings ?? recipe.servings}
                onChange={(servings) => writer.editRecord(mealSlotCollection, slot.id, { servings })}
              />
            }
          />
        )}
      </ListCard>
      <Row>
        <Button label="Change" variant="secondary" isFlexible onPress={onChangeDish} />
        <Button
          label="Move"
          variant="secondary"
          isFlexible
          onPress={() => navigation.replace("MoveMeal", { date: slot.date, meal: slot.meal })}
        />
        <Button label="Remove" variant="danger" isFlexible onPress={removeMeal} />
      </Row>
    </>
  );
}

export function MealSlotSheet({ route: { params: slotKey }, navigation }: ScreenProps<"MealSlot">) {
  const closeScreen = useCloseScreen();
  const { locale } = useHousehold().family;
  const { setDish } = useMealPlanActions();
  const plannedMeal = usePlannedMeal(slotKey);
  const [isPicking, setIsPicking] = useState(!plannedMeal);

  async function pickDish(dish: Dish) {
    await setDish(slotKey, dish);
    closeScreen();
  }

  return (
    <SheetScreen
      title={formatSlotName(slotKey, locale)}
      headerActions={<Pill label={formatDay(slotKey.date, locale, "monthAndDay")} />}
      isFitted={!isPicking}
    >
      {plannedMeal && !isPicking ? (
        <PlannedMealOptions
          plannedMeal={plannedMeal}
          navigation={navigation}
          onChangeDish={() => setIsPicking(true)}
        />
      ) : (
        <DishPicker isInSheet onPick={pickDish} />
      )}
    </SheetScreen>
  );
}

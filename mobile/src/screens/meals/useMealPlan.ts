import {
  addDays,
  deriveMealSlotId,
  EMPTY_DISH,
  getDishTitle,
  hasDish,
  listWeekSlots,
  mealSlotCollection,
  recipeCollection,
  WEEK_DAY_COUNT,
} from "@wrenhouse/domain";
import type { Day, Dish, SlotKey } from "@wrenhouse/domain";
import { useMemo } from "react";
import { useHousehold } from "../../hooks/useHousehold";
import { useRecord, useRecords } from "../../hooks/useRecords";
import { useSyncEngine } from "../../hooks/useSyncEngine";

/** Returns undefined for an empty slot. */
export function usePlannedMeal({ date, meal }: SlotKey) {
  const familyId = useHousehold().family.id;
  const slotId = useMemo(() => deriveMealSlotId(familyId, date, meal), [familyId, date, meal]);
  const slot = useRecord(mealSlotCollection, slotId);
  const recipe = useRecord(recipeCollection, slot?.recipeId);
  const title = getDishTitle(slot, recipe);
  return slot && title !== null ? { slot, recipe, title } : undefined;
}

export type PlannedMeal = NonNullable<ReturnType<typeof usePlannedMeal>>;

/** Returns last week's meals, moved a week on, for the slots that are still empty. */
export function useCopiesOfLastWeek(weekStart: Day): (SlotKey & Dish)[] {
  const slots = useRecords(mealSlotCollection);
  const filledSlots = listWeekSlots(slots, weekStart);
  return listWeekSlots(slots, addDays(weekStart, -WEEK_DAY_COUNT))
    .map((slot) => ({ ...slot, date: addDays(slot.date, WEEK_DAY_COUNT) }))
    .filter((copy) => !filledSlots.some(({ date, meal }) => date === copy.date && meal === copy.meal));
}

export function useMealPlanActions() {
  const { writer, views, identity } = useSyncEngine();

  function findDish({ date, meal }: SlotKey): Dish | undefined {
    const slot = views
      .getView(mealSlotCollection)
      .recordsById.get(deriveMealSlotId(identity.familyId, date, meal));
    return hasDish(slot) ? slot : undefined;
  }

  async function setDish({ date, meal }: SlotKey, { recipeId, note, servings }: Dish): Promise<void> {
    await writer.createRecord(mealSlotCollection, { date, meal, recipeId, note, servings });
  }

  async function swapDishes(source: SlotKey, target: SlotKey): Promise<void> {
    const targetDish = findDish(target) ?? EMPTY_DISH;
    await setDish(target, findDish(source) ?? EMPTY_DISH);
    await setDish(source, targetDish);
  }

  return { setDish, swapDishes };
}

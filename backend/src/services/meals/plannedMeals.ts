import { getDishTitle, type Day, type MealSlot } from "@wrenhouse/domain";
import type { FamilyScope } from "../../context";
import { listMealSlotsBetween, recipeTable } from "../../models/meals";

/** Lists the filled slots from `from` up to `to` (exclusive), each with the name of its dish. */
export function listPlannedMeals(
  { database, family }: FamilyScope,
  from: Day,
  to: Day,
): (MealSlot & { title: string })[] {
  return listMealSlotsBetween(database, family.id, from, to).flatMap((slot) => {
    const recipe = slot.recipeId ? recipeTable.find(database, family.id, slot.recipeId) : undefined;
    const title = getDishTitle(slot, recipe);
    return title === null ? [] : { ...slot, title };
  });
}

import { getDayOf, type Day } from "../../time";
import type { MealSlot } from "../mealSlot";
import type { ShoppingItem } from "./shoppingItem";

interface WeekContext {
  weekStart: Day;
  today: Day;
  timeZone: string;
}

/**
 * Returns the first day whose meals a week's list covers: the day on which that list was first made. A later day would
 * count food that has been eaten toward the remaining meals. A week with no recipe from that day on is covered whole.
 */
export function findFirstListedDay(
  recipeSlots: readonly MealSlot[],
  items: readonly ShoppingItem[],
  { weekStart, today, timeZone }: WeekContext,
): Day {
  const [creationDay = today] = items
    .filter(({ plan }) => plan?.weekStart === weekStart)
    .map(({ createdAt }) => getDayOf(createdAt, timeZone))
    .sort();
  const hasRemainingRecipe = recipeSlots.some(({ date }) => date >= creationDay);
  return hasRemainingRecipe && creationDay > weekStart ? creationDay : weekStart;
}

import { Notice } from "../../components/Notice";
import type { MealSlotFields } from "./MealSlotForm";
import { usePlannedMeal } from "./useMealPlan";

/** Warns that a draft's slot already holds another dish. */
export function ReplacedMealNotice({ fields }: { fields: MealSlotFields }) {
  const plannedMeal = usePlannedMeal(fields);
  if (!plannedMeal) return null;
  const { slot, title } = plannedMeal;
  const isSameDish = slot.recipeId === fields.recipeId && slot.note === fields.note;
  return isSameDish ? null : <Notice message={`This replaces ${title}.`} />;
}

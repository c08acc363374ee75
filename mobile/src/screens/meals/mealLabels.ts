import { formatDay, type Meal, type SlotKey } from "@wrenhouse/domain";

export const MEAL_LABELS: Record<Meal, string> = {
  breakfast: "Breakfast",
  lunch: "Lunch",
  dinner: "Dinner",
  snack: "Snack",
};

/** Returns "Wednesday dinner". */
export function formatSlotName({ date, meal }: SlotKey, locale: string): string {
  return `${formatDay(date, locale, "weekday")} ${meal}`;
}

import { z } from "zod";
import {
  createOptionalLineSchema,
  daySchema,
  defineCollection,
  deriveUuid,
  idSchema,
  type RecordOf,
} from "../records";
import { addDays, type Day } from "../time";
import { servingsSchema } from "./recipe";

export const WEEK_DAY_COUNT = 7;

export const MEALS = ["breakfast", "lunch", "dinner", "snack"] as const;
export type Meal = (typeof MEALS)[number];

export function deriveMealSlotId(familyId: string, date: Day, meal: Meal): string {
  return deriveUuid(familyId, "meal-slot", date, meal);
}

/** A slot is made by its first write, and emptied by setting `recipeId` and `note` to null. */
export const mealSlotCollection = defineCollection({
  name: "meal-slots",
  entity: "meal-slot",
  draftKind: "meal",
  fieldsSchema: z.object({
    date: daySchema,
    meal: z.enum(MEALS, "Choose a meal").default("dinner"),
    recipeId: idSchema.nullable().default(null),
    note: createOptionalLineSchema(),
    /** Null means as many as the recipe serves. */
    servings: servingsSchema.nullable().default(null),
  }),
  getInitialState: () => ({}),
  fieldGroups: [["recipeId", "note"]],
  deriveId: ({ date, meal }, familyId) => deriveMealSlotId(familyId, date, meal),
});
export type MealSlot = RecordOf<typeof mealSlotCollection>;

export type SlotKey = Pick<MealSlot, "date" | "meal">;
export type Dish = Pick<MealSlot, "recipeId" | "note" | "servings">;

export const EMPTY_DISH: Dish = { recipeId: null, note: null, servings: null };

export function hasDish<Slot extends Dish>(slot: Slot | undefined): slot is Slot {
  return slot !== undefined && (slot.recipeId !== null || slot.note !== null);
}

/** Lists the filled slots of the seven days from `weekStart`. */
export function listWeekSlots(slots: readonly MealSlot[], weekStart: Day): MealSlot[] {
  const weekEnd = addDays(weekStart, WEEK_DAY_COUNT);
  return slots.filter((slot) => slot.date >= weekStart && slot.date < weekEnd && hasDish(slot));
}

/** Returns null for an empty slot. `recipe` is the one that `slot.recipeId` names. */
export function getDishTitle(
  slot: Pick<Dish, "note"> | undefined,
  recipe: { title: string } | undefined,
): string | null {
  return recipe?.title ?? slot?.note ?? null;
}

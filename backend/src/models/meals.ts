import type { AisleCorrection, Day, MealSlot, Recipe, ShoppingItem } from "@wrenhouse/domain";
import type { Database } from "./database";
import { RecordTable } from "./recordTable";

export const recipeTable = new RecordTable<Recipe>("recipes", {
  title: "scalar",
  servings: "scalar",
  ingredients: "json",
  steps: "json",
  sourceUrl: "scalar",
  origin: "scalar",
  photoPath: "scalar",
});

export const mealSlotTable = new RecordTable<MealSlot>("meal_slots", {
  date: "scalar",
  meal: "scalar",
  recipeId: "scalar",
  note: "scalar",
  servings: "scalar",
});

export const shoppingItemTable = new RecordTable<ShoppingItem>("shopping_items", {
  name: "scalar",
  qty: "scalar",
  unit: "scalar",
  aisle: "scalar",
  checked: "boolean",
  cleared: "boolean",
  fromRecipeIds: "json",
  plan: "json",
});

export const aisleCorrectionTable = new RecordTable<AisleCorrection>("aisle_corrections", {
  foodKey: "scalar",
  aisle: "scalar",
});

export function listItemsByMergeKey(database: Database, familyId: string, mergeKey: string): ShoppingItem[] {
  return shoppingItemTable.select(
    database,
    "WHERE family_id = ? AND plan ->> 'mergeKey' = ?",
    familyId,
    mergeKey,
  );
}

/** `to` is exclusive. Emptied slots are included. */
export function listMealSlotsBetween(database: Database, familyId: string, from: Day, to: Day): MealSlot[] {
  const clauses = "WHERE family_id = ? AND date >= ? AND date < ? ORDER BY date";
  return mealSlotTable.select(database, clauses, familyId, from, to);
}

export function listRecipesByTitle(database: Database, familyId: string, title: string): Recipe[] {
  return recipeTable.select(database, "WHERE family_id = ? AND title = ? COLLATE NOCASE", familyId, title);
}

export function listRecipeTitles(database: Database, familyId: string): Pick<Recipe, "id" | "title">[] {
  const sql = "SELECT id, title FROM recipes WHERE family_id = ? ORDER BY rowid";
  return database.prepare<Pick<Recipe, "id" | "title">>(sql).all(familyId);
}

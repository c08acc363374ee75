import pluralize from "pluralize";
import { compareStrings, groupBy } from "../../records";
import { formatAmount } from "../ingredients/formatAmount";
import { isIngredientHeading, type Ingredient, type NamedAmount } from "../ingredients/parseIngredient";
import { splitLine } from "../ingredients/splitLine";
import { parseMeasurement } from "../ingredients/splitUnit";
import { MEALS, type MealSlot } from "../mealSlot";
import type { Recipe } from "../recipe";
import { getMergeKey } from "./shoppingItem";

/** The total of one ingredient, in one unit, over some planned meals. */
export interface Requirement extends NamedAmount {
  mergeKey: string;
  fromRecipeIds: string[];
}

interface IngredientUse extends NamedAmount {
  recipeId: string;
  scaledQty: number | null;
}

/** Removes floating-point noise, so that three thirds make exactly one. */
const QTY_DECIMAL_COUNT = 6;

/** Returns null if no quantity is given. */
export function sumQuantities(quantities: (number | null)[]): number | null {
  const numbers = quantities.filter((qty) => qty !== null);
  if (numbers.length === 0) return null;
  return Number(numbers.reduce((sum, qty) => sum + qty).toFixed(QTY_DECIMAL_COUNT));
}

function compareSlots(left: MealSlot, right: MealSlot): number {
  return compareStrings(left.date, right.date) || MEALS.indexOf(left.meal) - MEALS.indexOf(right.meal);
}

/** Adds the package's size, because the sum of a 14 oz and a 28 oz can would read as two of either. */
function getProductName({ name, text }: Ingredient): string {
  const packageSize = parseMeasurement(splitLine(text).size.replace("(", ""))?.value;
  return packageSize ? `${name} (${formatAmount(packageSize)})` : name;
}

function listIngredientUses(slot: MealSlot, recipe: Recipe): IngredientUse[] {
  const factor = (slot.servings ?? recipe.servings) / recipe.servings;
  return recipe.ingredients
    .filter((ingredient) => !isIngredientHeading(ingredient))
    .map((ingredient) => ({ ...ingredient, name: getProductName(ingredient) }))
    .map(({ name, qty, unit }) => ({ name, qty, unit, recipeId: recipe.id, scaledQty: qty && qty * factor }));
}

function mergeUses(mergeKey: string, uses: [IngredientUse, ...IngredientUse[]]): Requirement {
  const [{ name, unit, qty: writtenQty }] = uses;
  const qty = sumQuantities(uses.map((use) => use.scaledQty)) || null;
  const becomesPlural = unit === null && (qty ?? 0) > 1 && writtenQty !== null && writtenQty <= 1;
  return {
    mergeKey,
    name: becomesPlural ? pluralize.plural(name) : name,
    qty,
    unit,
    fromRecipeIds: [...new Set(uses.map((use) => use.recipeId))],
  };
}

/** Scales each planned recipe by its servings, and adds up the ingredients that share a name and a unit. */
export function computeRequirements(
  slots: readonly MealSlot[],
  findRecipe: (id: string) => Recipe | undefined,
): Requirement[] {
  const uses = [...slots].sort(compareSlots).flatMap((slot) => {
    const recipe = slot.recipeId ? findRecipe(slot.recipeId) : undefined;
    return recipe ? listIngredientUses(slot, recipe) : [];
  });
  return [...groupBy(uses, getMergeKey)].map(([mergeKey, group]) => mergeUses(mergeKey, group));
}

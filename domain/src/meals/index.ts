import { mealSlotCollection } from "./mealSlot";
import { recipeCollection } from "./recipe";
import { shoppingItemCollection } from "./shopping/shoppingItem";

export * from "./ingredients/formatAmount";
export * from "./ingredients/parseIngredient";
export * from "./matchRecipes";
export * from "./mealSlot";
export * from "./recipe";
export * from "./shopping/shoppingItem";
export { toFoodKey } from "./words";

export const mealCollections = [recipeCollection, mealSlotCollection, shoppingItemCollection];

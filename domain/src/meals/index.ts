import { mealSlotCollection } from "./mealSlot";
import { recipeCollection } from "./recipe";
import { aisleCorrectionCollection } from "./shopping/aisles";
import { shoppingItemCollection } from "./shopping/shoppingItem";

export * from "./ingredients/formatAmount";
export * from "./ingredients/parseIngredient";
export { foodNameSchema } from "./ingredients/schemas";
export * from "./limits";
export * from "./matchRecipes";
export * from "./mealSlot";
export * from "./recipe";
export * from "./recipeRequests";
export * from "./recipeText";
export * from "./shopping/aisles";
export * from "./shopping/firstListedDay";
export * from "./shopping/listChanges";
export * from "./shopping/listText";
export * from "./shopping/mergedItems";
export * from "./shopping/requirements";
export * from "./shopping/shoppingItem";
export * from "./words";

export const mealCollections = [
  recipeCollection,
  mealSlotCollection,
  shoppingItemCollection,
  aisleCorrectionCollection,
];

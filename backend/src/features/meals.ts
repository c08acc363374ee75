import { mealSlotEndpoints } from "../routes/mealSlots";
import { recipeEndpoints } from "../routes/recipes";
import { shoppingItemEndpoints } from "../routes/shoppingItems";
import { aisleCorrectionRules } from "../services/meals/aisleCorrections";
import { mealSlotRules } from "../services/meals/mealSlotRules";
import { recipeRules } from "../services/meals/recipeRules";
import { shoppingItemRules } from "../services/meals/shoppingItemRules";
import type { Feature } from "./feature";

export const mealsFeature: Feature = {
  collections: [recipeRules, mealSlotRules, shoppingItemRules, aisleCorrectionRules],
  routes: [...recipeEndpoints, ...mealSlotEndpoints, ...shoppingItemEndpoints],
};

import type { SlotKey } from "@wrenhouse/domain";
import { MealSlotSheet } from "../screens/meals/MealSlotSheet";
import { MoveMealScreen, PlanRecipeScreen } from "../screens/meals/SlotPickerScreens";
import { AddRecipeSheet } from "../screens/recipes/AddRecipeSheet";
import { MealIdeasScreen } from "../screens/recipes/MealIdeasScreen";
import { RecipeDetailScreen } from "../screens/recipes/RecipeDetailScreen";
import { RecipeEditorScreen } from "../screens/recipes/RecipeEditorScreen";
import { RecipeImportScreen } from "../screens/recipes/RecipeImportScreen";
import { RecipesScreen } from "../screens/recipes/RecipesScreen";
import { GroceryItemsSheet } from "../screens/shopping/GroceryItemsSheet";
import { GroceryServiceScreen } from "../screens/shopping/GroceryServiceScreen";
import { ShoppingItemEditorScreen } from "../screens/shopping/ShoppingItemEditorScreen";
import { ShoppingScreen } from "../screens/shopping/ShoppingScreen";
import type { ScreenRegistry } from "./screenRegistry";

export type MealRouteParams = {
  MealSlot: SlotKey;
  MoveMeal: SlotKey;
  PlanRecipe: { recipeId: string; servings: number };
  Recipes: undefined;
  RecipeDetail: { recipeId: string; servings?: number | null };
  AddRecipe: undefined;
  RecipeEditor: { recipeId?: string; isPasting?: boolean; sourceUrl?: string };
  RecipeImport: undefined;
  MealIdeas: undefined;
  ShoppingList: undefined;
  ShoppingItemEditor: { itemId: string };
  GroceryService: undefined;
  GroceryItems: undefined;
};

export const mealScreens: ScreenRegistry<MealRouteParams> = {
  MealSlot: { getComponent: () => MealSlotSheet, isSheet: true, isAdultsOnly: true },
  MoveMeal: { getComponent: () => MoveMealScreen, isAdultsOnly: true },
  PlanRecipe: { getComponent: () => PlanRecipeScreen, isAdultsOnly: true },
  Recipes: { getComponent: () => RecipesScreen },
  RecipeDetail: { getComponent: () => RecipeDetailScreen },
  AddRecipe: { getComponent: () => AddRecipeSheet, isSheet: true, isAdultsOnly: true },
  RecipeEditor: { getComponent: () => RecipeEditorScreen, isAdultsOnly: true },
  RecipeImport: { getComponent: () => RecipeImportScreen, isAdultsOnly: true },
  MealIdeas: { getComponent: () => MealIdeasScreen, isAdultsOnly: true },
  ShoppingList: { getComponent: () => ShoppingScreen },
  ShoppingItemEditor: { getComponent: () => ShoppingItemEditorScreen, isAdultsOnly: true },
  GroceryService: { getComponent: () => GroceryServiceScreen, isAdultsOnly: true },
  GroceryItems: { getComponent: () => GroceryItemsSheet, isSheet: true, isAdultsOnly: true },
};

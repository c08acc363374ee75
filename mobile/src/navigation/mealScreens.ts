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
  MealSlot: { component: MealSlotSheet, isSheet: true, isAdultsOnly: true },
  MoveMeal: { component: MoveMealScreen, isAdultsOnly: true },
  PlanRecipe: { component: PlanRecipeScreen, isAdultsOnly: true },
  Recipes: { component: RecipesScreen },
  RecipeDetail: { component: RecipeDetailScreen },
  AddRecipe: { component: AddRecipeSheet, isSheet: true, isAdultsOnly: true },
  RecipeEditor: { component: RecipeEditorScreen, isAdultsOnly: true },
  RecipeImport: { component: RecipeImportScreen, isAdultsOnly: true },
  MealIdeas: { component: MealIdeasScreen, isAdultsOnly: true },
  ShoppingList: { component: ShoppingScreen },
  ShoppingItemEditor: { component: ShoppingItemEditorScreen, isAdultsOnly: true },
  GroceryService: { component: GroceryServiceScreen, isAdultsOnly: true },
  GroceryItems: { component: GroceryItemsSheet, isSheet: true, isAdultsOnly: true },
};

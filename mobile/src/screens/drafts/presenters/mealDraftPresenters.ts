import {
  formatRelativeDay,
  formatShoppingItem,
  getDishTitle,
  recipeCollection,
  type RecipeFields,
} from "@wrenhouse/domain";
import { defineDraftPresenter, type DraftPresenters } from "./draftPresenter";
import { describeRecipe } from "../../recipes/describeRecipe";
import { RecipeDraftDetails } from "../../recipes/RecipeDraftDetails";
import { RecipeForm } from "../../recipes/RecipeForm";
import { ShoppingItemForm, type ShoppingItemFields } from "../../shopping/ShoppingItemForm";
import { MEAL_LABELS } from "../../meals/mealLabels";
import { MealSlotForm, type MealSlotFields } from "../../meals/MealSlotForm";
import { ReplacedMealNotice } from "../../meals/ReplacedMealNotice";

export const mealDraftPresenters: DraftPresenters = {
  recipe: defineDraftPresenter<RecipeFields>({
    noun: "recipe",
    icon: "book",
    summarize: (recipe) => ({ title: recipe.title, detail: describeRecipe(recipe) }),
    Form: RecipeForm,
    CardDetails: RecipeDraftDetails,
  }),
  meal: defineDraftPresenter<MealSlotFields>({
    noun: "meal",
    icon: "restaurant",
    summarize(slot, { today, family, views }) {
      const recipe = views.getView(recipeCollection).recordsById.get(slot.recipeId ?? "");
      return {
        title: getDishTitle(slot, recipe) ?? "Nothing planned",
        detail: `${MEAL_LABELS[slot.meal]} · ${formatRelativeDay(slot.date, today, family.locale)}`,
      };
    },
    Form: MealSlotForm,
    CardDetails: ReplacedMealNotice,
  }),
  shopping: defineDraftPresenter<ShoppingItemFields>({
    noun: "item",
    icon: "cart",
    summarize: (item) => ({
      title: formatShoppingItem(item),
      detail: item.checked ? "In the cart" : "Shopping list",
    }),
    Form: ShoppingItemForm,
  }),
};

import { formatCount, isIngredientHeading, type RecipeFields } from "@wrenhouse/domain";

export function listIngredientNames({ ingredients }: RecipeFields): string[] {
  return ingredients.filter((ingredient) => !isIngredientHeading(ingredient)).map(({ name }) => name);
}

/** Returns "4 servings · 7 ingredients". */
export function describeRecipe(recipe: RecipeFields): string {
  return `${formatCount(recipe.servings, "serving")} · ${formatCount(listIngredientNames(recipe).length, "ingredient")}`;
}

import { compareStrings } from "../records";
import { createRecordSearch } from "../search";
import type { Recipe } from "./recipe";
import { splitList, toFoodTerms } from "./words";

/** Words that do not change which dish a title names. */
const FILLER_WORDS = new Set(
  splitList(
    "a, an, the, and, with, of, in, on, our, my, some, easy, quick, simple, best, classic, homemade, night, recipe",
  ),
);

const getDishTerms = (title: string) => toFoodTerms(title).filter((term) => !FILLER_WORDS.has(term));

/** The noun that says what a dish is: "soup" in "Chicken soup with rice". */
const getHeadTerm = (title: string) => getDishTerms(title.replace(/ (?:with|in|on) .*|\(.*/i, "")).at(-1);

/**
 * Returns the recipes that `dishName` can mean, closest first. "Tacos" fits "Black bean tacos", but neither
 * "fish tacos" nor "beans" does.
 */
export function findRecipesForDish<R extends { title: string }>(
  dishName: string,
  recipes: readonly R[],
): R[] {
  const dishTerms = getDishTerms(dishName);
  return recipes
    .map((recipe) => ({ recipe, titleTerms: getDishTerms(recipe.title) }))
    .filter(({ titleTerms }) => dishTerms.every((term) => titleTerms.includes(term)))
    .filter(({ recipe }) => dishTerms.includes(getHeadTerm(recipe.title) ?? ""))
    .sort((left, right) => left.titleTerms.length - right.titleTerms.length)
    .map(({ recipe }) => recipe);
}

const searchTitles = createRecordSearch<Recipe>(({ title }) => [title]);
export const searchRecipes = createRecordSearch<Recipe>(({ title, ingredients }) => [
  title,
  ...ingredients.map(({ name }) => name),
]);

/** Returns the matches for `query` in alphabetical order: those by title first, then those by ingredient. */
export function filterRecipes(recipes: readonly Recipe[], query: string): Recipe[] {
  const sortedRecipes = [...recipes].sort((left, right) =>
    compareStrings(left.title.toLowerCase(), right.title.toLowerCase()),
  );
  return [...new Set([...searchTitles(sortedRecipes, query), ...searchRecipes(sortedRecipes, query)])];
}

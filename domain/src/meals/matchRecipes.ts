import { compareStrings } from "../records";
import type { RecipeFields } from "./recipe";
import { splitList, toFoodKey, toFoodTerms } from "./words";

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

const searchTextCache = new WeakMap<RecipeFields, { title: string; all: string }>();

function getSearchText(recipe: RecipeFields) {
  const toSearchText = (text: string) => ` ${text.toLowerCase()} ${toFoodKey(text)}`;
  const searchText = searchTextCache.get(recipe) ?? {
    title: toSearchText(recipe.title),
    all: toSearchText([recipe.title, ...recipe.ingredients.map(({ name }) => name)].join(" ")),
  };
  searchTextCache.set(recipe, searchText);
  return searchText;
}

/** Returns the recipes in which every word of `query` starts a word: title matches first, then by ingredients. */
export function filterRecipes<R extends RecipeFields>(recipes: readonly R[], query: string): R[] {
  const sortedRecipes = [...recipes].sort((left, right) =>
    compareStrings(left.title.toLowerCase(), right.title.toLowerCase()),
  );
  const terms = toFoodTerms(query);
  if (terms.length === 0) return sortedRecipes;
  const findMatches = (scope: "title" | "all") =>
    sortedRecipes.filter((recipe) =>
      terms.every((term) => getSearchText(recipe)[scope].includes(` ${term}`)),
    );
  return [...new Set([...findMatches("title"), ...findMatches("all")])];
}

import { isKnownProduct, listPhrases, splitList, toFoodKey, toFoodTerms } from "@wrenhouse/domain";
import { toSearchableText } from "./excludedFoods";
import { FOOD_GROUPS } from "./foodGroups";

interface RankedRecipe {
  title: string;
  ingredients: { name: string }[];
}

/** Groups whose members can stand in for each other in a dish. */
const INTERCHANGEABLE_GROUPS = ["pasta", "cheese", "fish"];

/** Returns, for each food in `pantry`, the phrases that name it in a recipe. */
function listPantryFoods(pantry: string): string[][] {
  const foodKeys = pantry.split(/[,;\n]|\band\b/i).flatMap((entry) => {
    const knownPhrases = listPhrases(toFoodTerms(entry)).filter(isKnownProduct);
    return knownPhrases.length > 0 ? knownPhrases : toFoodKey(entry.trim()) || [];
  });
  return [...new Set(foodKeys)].map((foodKey) => {
    const members = INTERCHANGEABLE_GROUPS.includes(foodKey)
      ? splitList(FOOD_GROUPS[foodKey]?.members ?? "")
      : [];
    return [foodKey, ...members].map(toSearchableText);
  });
}

function scoreRecipe({ title, ingredients }: RankedRecipe, pantryFoods: string[][]): number {
  const names = ingredients.map(({ name }) => toSearchableText(name));
  const titleText = toSearchableText(title);
  const countFoodsIn = (text: string) =>
    pantryFoods.filter((phrases) => phrases.some((phrase) => text.includes(phrase))).length;
  // A food in the title is the heart of the dish, unlike the chicken in "chicken broth".
  return countFoodsIn(names.join("|")) + countFoodsIn(titleText) / 2;
}

/** Puts the recipes that use the most of what is in the house first. Ties keep their order. */
export function rankByPantry<R extends RankedRecipe>(recipes: R[], pantry: string): R[] {
  const pantryFoods = listPantryFoods(pantry);
  if (pantryFoods.length === 0) return recipes;
  return recipes
    .map((recipe) => ({ recipe, score: scoreRecipe(recipe, pantryFoods) }))
    .sort((left, right) => right.score - left.score)
    .map(({ recipe }) => recipe);
}

import { computeOnce, recipeCollection, toFoodKey } from "@wrenhouse/domain";
import type { IdeaRequest, Recipe, RecipeFields } from "@wrenhouse/domain";
import { readDietaryNotes } from "./dietaryNotes";
import { createExcludedFoodFinder } from "./excludedFoods";
import { rankByPantry } from "./rankByPantry";
import starterCookbook from "./starterCookbook.json";

const IDEA_COUNT = 5;
const MAX_FAMILY_IDEA_COUNT = 2;

export const getStarterRecipes = computeOnce(() =>
  starterCookbook.map((recipe) => recipeCollection.fieldsSchema.parse({ ...recipe, origin: "ai" })),
);

interface IdeaContext {
  familyRecipes: Recipe[];
  memberNames: string[];
  /** Moves the start of each list, so that equally good recipes take turns from day to day. */
  dayNumber: number;
}

function rotateList<T>(values: T[], offset: number): T[] {
  const startIndex = offset % values.length;
  return [...values.slice(startIndex), ...values.slice(0, startIndex)];
}

/** Picks ideas from the family's recipes and the starter cookbook. */
export function selectIdeas(request: IdeaRequest, { familyRecipes, memberNames, dayNumber }: IdeaContext) {
  const notes = readDietaryNotes(request.dietaryNotes, memberNames);
  const findExcludedFood = createExcludedFoodFinder(notes);
  const familyTitles = new Set(familyRecipes.map(({ title }) => toFoodKey(title)));
  const newRecipes = getStarterRecipes().filter(({ title }) => !familyTitles.has(toFoodKey(title)));
  // A recipe with no ingredients cannot be checked against the notes.
  const candidates = [familyRecipes, newRecipes]
    .flatMap((recipes) => rotateList<Recipe | RecipeFields>(recipes, dayNumber * IDEA_COUNT))
    .filter(({ title, ingredients }) => ingredients.length > 0 && !request.excludedTitles.includes(title));

  const familyIdeas: Recipe[] = [];
  const starterIdeas: RecipeFields[] = [];
  for (const recipe of rankByPantry(candidates, request.pantry)) {
    if (familyIdeas.length + starterIdeas.length === IDEA_COUNT) break;
    if ("id" in recipe && familyIdeas.length === MAX_FAMILY_IDEA_COUNT) continue;
    if (findExcludedFood(recipe)) continue;
    if ("id" in recipe) familyIdeas.push(recipe);
    else starterIdeas.push(recipe);
  }
  return { notes, familyIdeas, starterIdeas };
}

import { splitList, toFoodKey } from "@wrenhouse/domain";
import type { DietaryNotes } from "./dietaryNotes";
import { FOOD_GROUPS } from "./foodGroups";

interface CheckedRecipe {
  title: string;
  ingredients: { text: string }[];
  steps: string[];
}

interface FoodPhrases {
  members: string[];
  exceptions: string[];
}

/** Surrounds each word with spaces, so that `includes` matches only whole words. */
export function toSearchableText(text: string): string {
  return ` ${toFoodKey(text)} `;
}

function listFoodPhrases(food: string): FoodPhrases[] {
  const { aliases, members, exceptions, subgroups = [] } = FOOD_GROUPS[food] ?? {};
  const toPhrases = (...lists: (string | undefined)[]) =>
    lists.flatMap((list) => (list ? splitList(list) : [])).map(toSearchableText);
  const memberPhrases = toPhrases(food, aliases, members);
  const freeFromPhrase = toSearchableText(`${food} free`);
  const freeFromMembers = memberPhrases.map((phrase) => freeFromPhrase.trimEnd() + phrase);
  return [
    { members: memberPhrases, exceptions: [...freeFromMembers, freeFromPhrase, ...toPhrases(exceptions)] },
    ...subgroups.flatMap(listFoodPhrases),
  ];
}

function containsFood(
  ingredientText: string,
  otherText: string,
  { members, exceptions }: FoodPhrases,
): boolean {
  const removeExceptions = (text: string) =>
    exceptions.reduce((result, phrase) => result.replaceAll(phrase, " | "), text);
  // "The tortillas" in a step are the "corn tortillas" of the ingredients, so the ingredients decide where they can.
  return members.some((phrase) => {
    const text = [ingredientText, otherText].find((candidate) => candidate.includes(phrase));
    return text !== undefined && removeExceptions(text).includes(phrase);
  });
}

/**
 * Returns a function that finds a food that the notes exclude in a recipe's title, ingredients or steps. Every suggestion
 * must pass it, whatever its source.
 */
export function createExcludedFoodFinder({
  excludedFoods,
  excludedWords,
}: DietaryNotes): (recipe: CheckedRecipe) => string | undefined {
  const checks = [...excludedFoods, ...excludedWords].flatMap((food) =>
    listFoodPhrases(food).map((phrases) => ({ food, phrases })),
  );
  return ({ title, ingredients, steps }) => {
    const ingredientText = ingredients.map(({ text }) => toSearchableText(text)).join("|");
    const otherText = [title, ...steps].map(toSearchableText).join("|");
    return checks.find(({ phrases }) => containsFood(ingredientText, otherText, phrases))?.food;
  };
}

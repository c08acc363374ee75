import { findServings, removeListMarker, type Proposal } from "@wrenhouse/domain";
import { groupColumns } from "../layout/bounds";
import { describeSource, joinFragments, type Segment } from "../layout/segments";
import { correctFoodName } from "./foodNames";
import { hasUnit, isAmountCell, listFractionWarnings, removeFractionMark } from "./quantities";
import { groupRecipeLines, removeStepNumber, type RecipeLine } from "./recipeLines";
import { findTitleLines, formatTitle } from "./recipeTitle";

const MIN_INGREDIENT_COUNT = 2;

function listTexts(lines: RecipeLine[], role: RecipeLine["role"]): string[] {
  return groupColumns(lines.filter((line) => line.role === role)).flatMap((column) =>
    column.map(({ text }) => text),
  );
}

function parseRecipePage(segments: Segment[]) {
  const titleLines = findTitleLines(segments);
  // What comes before the title is a running head, or the end of another recipe.
  const body = segments.slice(segments.findIndex((segment) => segment === titleLines[0]) + 1);
  const lines = groupRecipeLines(body.filter((segment) => !titleLines.includes(segment)));
  return {
    title: formatTitle(titleLines),
    servings: segments.map(({ text }) => findServings(text)).find(Boolean),
    ingredients: listTexts(lines, "ingredient").map((text) =>
      removeListMarker(text.replace(/^\.(?!\d)/, "")),
    ),
    steps: listTexts(lines, "step").map(removeStepNumber),
    hasHeading: lines.some(({ role }) => role === "heading"),
  };
}

function areMeasured(ingredients: string[]): boolean {
  return ingredients.filter(hasUnit).length >= MIN_INGREDIENT_COUNT;
}

/** Whether the page has measured ingredients, and either steps or a recipe's headings. */
export function isRecipe(fragments: Segment[]): boolean {
  const { ingredients, steps, hasHeading } = parseRecipePage(joinFragments(fragments, isAmountCell));
  return areMeasured(ingredients) && (steps.length > 0 || hasHeading);
}

/** Reads a cookbook page or a recipe card, whose ingredients and steps may be in several columns. */
export function readRecipe(fragments: Segment[]): Proposal[] {
  const segments = joinFragments(fragments, isAmountCell);
  const { title, servings, ingredients, steps } = parseRecipePage(segments);
  // The numbered dishes of a menu look like ingredients, but have neither units nor steps.
  if (ingredients.length < MIN_INGREDIENT_COUNT || (steps.length === 0 && !areMeasured(ingredients)))
    return [];
  const payload = {
    title,
    servings,
    ingredients: ingredients.map(removeFractionMark).map(correctFoodName),
    steps,
  };
  return [
    {
      kind: "recipe",
      payload,
      ...describeSource(segments, "ingredients", listFractionWarnings(ingredients)),
    },
  ];
}

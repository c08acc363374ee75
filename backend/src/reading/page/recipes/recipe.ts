import { findServings, parseIngredient, removeListMarker, type Proposal } from "@wrenhouse/domain";
import { cleanTitle, splitWords } from "../../text";
import { findMinimum, getVerticalGap, groupColumns, groupStacks } from "../layout/bounds";
import { describeSource, estimateFontSize, joinFragments, joinTexts, type Segment } from "../layout/segments";
import { isBareAmount, listFractionWarnings, removeFractionMark } from "./quantities";
import { classifyLine, groupRecipeLines, removeStepNumber, type RecipeLine } from "./recipeLines";

const MIN_MEASURED_INGREDIENT_COUNT = 2;
const MAX_TITLE_WORD_COUNT = 9;
/** The title is among this many first lines. */
const TITLE_LINE_COUNT = 5;
const MIN_TITLE_CONFIDENCE = 0.75;
const MIN_TITLE_SIZE_RATIO = 0.85;
const MIN_TITLE_PROMINENCE = 1.3;
const TITLE_LABEL = /^(?:recipe(?: for)?|title|name)\b:? ?/i;

/** Books set "fl" as one glyph, which the OCR alphabet lacks. */
const MISREAD_FLOUR = /(?<=\w )f[i1]?our(?=,|$)|(?<=the )(?:fi)?our\b/g;

function findTitleLines(segments: Segment[]): Segment[] {
  const roles = segments.map(({ text }) => classifyLine(text));
  const candidates = segments.filter(
    ({ text, confidence }, index) =>
      index < TITLE_LINE_COUNT &&
      confidence >= MIN_TITLE_CONFIDENCE &&
      index < roles.indexOf("ingredient") &&
      (roles[index] === "text" || roles[index] === "step") &&
      /\p{L}{3}/u.test(text.replace(TITLE_LABEL, "")) &&
      splitWords(text).length <= MAX_TITLE_WORD_COUNT,
  );
  const largest = findMinimum(candidates, (segment) => -estimateFontSize(segment));
  if (!largest) return [];

  // Only large type is taken to wrap, since on a card the second line is as large as the first.
  const smallestSize = Math.min(...segments.map(estimateFontSize));
  const minSize = Math.max(
    MIN_TITLE_SIZE_RATIO * estimateFontSize(largest),
    MIN_TITLE_PROMINENCE * smallestSize,
  );
  const largeLines = candidates.filter(
    (segment) => segment === largest || estimateFontSize(segment) >= minSize,
  );
  const stacks = groupStacks(largeLines, (upper, lower) => getVerticalGap(upper, lower) < lower.height / 2);
  return stacks.find((stack) => stack.includes(largest)) ?? [];
}

function listTexts(lines: RecipeLine[], role: RecipeLine["role"]): string[] {
  return groupColumns(lines.filter((line) => line.role === role)).flatMap((column) =>
    column.map(({ text }) => text.replace(MISREAD_FLOUR, "flour")),
  );
}

function parseRecipePage(segments: Segment[]) {
  const titleLines = findTitleLines(segments);
  const lines = groupRecipeLines(segments.filter((segment) => !titleLines.includes(segment)));
  return {
    title: cleanTitle(joinTexts(titleLines).replace(TITLE_LABEL, "")),
    servings: segments.map(({ text }) => findServings(text)).find(Boolean),
    ingredients: listTexts(lines, "ingredient").map((text) =>
      removeListMarker(text.replace(/^\.(?!\d)/, "")),
    ),
    steps: listTexts(lines, "step").map(removeStepNumber),
    hasHeading: lines.some(({ role }) => role === "heading"),
  };
}

/** Whether the page has measured ingredients, and either steps or a recipe's headings. */
export function isRecipe(fragments: Segment[]): boolean {
  const { ingredients, steps, hasHeading } = parseRecipePage(joinFragments(fragments, isBareAmount));
  const measuredCount = ingredients.filter((line) => parseIngredient(line).unit !== null).length;
  return measuredCount >= MIN_MEASURED_INGREDIENT_COUNT && (steps.length > 0 || hasHeading);
}

/** Reads a cookbook page or a recipe card, whose ingredients and steps may be in several columns. */
export function readRecipe(fragments: Segment[]): Proposal[] {
  const segments = joinFragments(fragments, isBareAmount);
  const { title, servings, ingredients, steps } = parseRecipePage(segments);
  if (ingredients.length < MIN_MEASURED_INGREDIENT_COUNT) return [];
  const payload = {
    title: title || "Untitled recipe",
    servings,
    ingredients: ingredients.map(removeFractionMark),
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

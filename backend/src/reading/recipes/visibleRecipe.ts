import { findServings, isLikelyStep, removeListMarker, type RecipeText } from "@wrenhouse/domain";
import {
  buildBlock,
  listHeadedBlocks,
  listNamedBlocks,
  listSectionLines,
  type ContentBlock,
  type Entry,
} from "./contentBlocks";
import { findEnclosingBlock, listHtmlLines, type HtmlLine } from "./htmlLines";
import { findPageTitle } from "./pageTitle";
import type { HtmlPage } from "./parseHtml";
import { findIngredientBlocks, listIngredientTexts } from "./visibleIngredients";

const MAX_LABEL_LENGTH = 80;
const MAX_SERVINGS_DISTANCE_LINES = 300;
const SERVINGS_OPENING_LENGTH = "Makes about twenty servings".length;
/** A count that is no duration. */
const SERVINGS_VALUE = /^\d+\b(?! ?(?:min|h))/i;
const NUTRITION_BASIS = /\b1 ?serving\b.|\bserving(?: size)?:/i;
const STEPS_ELEMENT_NAME = /instructions|directions|method|preparation|steps/i;

function listStepEntries({ entries, listTag }: ContentBlock): Entry[] {
  const isStep = ({ text }: Entry) => text.length > MAX_LABEL_LENGTH || isLikelyStep(text);
  return listTag === "ol" || (listTag && entries.some(isStep)) ? entries : entries.filter(isStep);
}

/** Steps with no heading or class of their own are what follows the ingredients. */
function findFollowingBlock(lines: HtmlLine[], { entries }: ContentBlock): ContentBlock | undefined {
  const lastLine = entries.at(-1)?.line;
  return lastLine && buildBlock(listSectionLines(lines, lastLine, "steps"), lastLine.index);
}

function findSteps(lines: HtmlLine[], ingredientBlocks: ContentBlock[]): string[] {
  const hasSteps = (block: ContentBlock) => listStepEntries(block).length > 0;
  const headedBlocks = listHeadedBlocks(lines, "steps").filter(hasSteps);
  const candidates =
    headedBlocks.length > 0 ? headedBlocks : listNamedBlocks(lines, STEPS_ELEMENT_NAME).filter(hasSteps);
  const blocks = ingredientBlocks.flatMap(
    (ingredients) =>
      candidates.find(({ lineIndex }) => lineIndex > ingredients.lineIndex) ??
      headedBlocks[0] ??
      findFollowingBlock(lines, ingredients) ??
      [],
  );
  const entries = (ingredientBlocks.length > 0 ? blocks : candidates.slice(0, 1)).flatMap(listStepEntries);
  // The blocks of two parts can be the same or overlap.
  const textsByLine = new Map(entries.map(({ line, text }) => [line, removeListMarker(text)]));
  return [...textsByLine.values()].filter(Boolean);
}

/** A label and its value are often two elements, in either order. A wrapper of just the two settles which. */
function listLabelValues(lines: HtmlLine[], { index, block }: HtmlLine): string[] {
  const wrapper = findEnclosingBlock(block, ({ startIndex, endIndex }) => endIndex - startIndex > 1);
  const valueIndexes = wrapper?.endIndex === index + 1 ? [index - 1, index + 1] : [index + 1, index - 1];
  return valueIndexes.flatMap((valueIndex) => lines[valueIndex]?.text.match(SERVINGS_VALUE) ?? []);
}

function readServings(lines: HtmlLine[], line: HtmlLine | undefined): number | undefined {
  if (!line || NUTRITION_BASIS.test(line.text)) return undefined;
  const { text } = line;
  if (text.length > MAX_LABEL_LENGTH || text.endsWith("."))
    return findServings(text.slice(0, SERVINGS_OPENING_LENGTH));
  return findServings(`${text} ${listLabelValues(lines, line)[0] ?? ""}`);
}

/** Teasers for other recipes state servings too, so the count nearest to the ingredients wins. */
function findNearestServings(lines: HtmlLine[], ingredientsIndex: number): number | undefined {
  for (let distance = 0; distance <= MAX_SERVINGS_DISTANCE_LINES; distance++) {
    const servings =
      readServings(lines, lines[ingredientsIndex - distance]) ??
      readServings(lines, lines[ingredientsIndex + distance]);
    if (servings) return servings;
  }
  return undefined;
}

/** Reads a recipe as a person would: from the page's own headings and lists. */
export function readVisibleRecipe(page: HtmlPage): RecipeText {
  const lines = listHtmlLines(page.document);
  const ingredientBlocks = findIngredientBlocks(lines);
  const ingredientsIndex = ingredientBlocks[0]?.lineIndex;
  return {
    title: findPageTitle(page, lines, ingredientsIndex ?? 0),
    servings: ingredientsIndex === undefined ? undefined : findNearestServings(lines, ingredientsIndex),
    ingredients: ingredientBlocks.flatMap(listIngredientTexts),
    steps: findSteps(lines, ingredientBlocks),
  };
}

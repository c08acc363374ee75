import {
  findRecipeSection,
  findServings,
  findUnit,
  parseAmount,
  parseIngredient,
  removeListMarker,
} from "@wrenhouse/domain";
import type { RecipeText } from "@wrenhouse/domain";
import type { Document } from "domhandler";
import { listHtmlLines, type HtmlLine } from "./htmlLines";
import {
  listHeadedBlocks,
  listBulletedAndNumberedBlocks,
  listNamedBlocks,
  listParagraphBlocks,
  type ContentBlock,
} from "./contentBlocks";
import { findPageTitle } from "./pageTitle";

const MIN_UNHEADED_INGREDIENT_COUNT = 2;
/** Longer text under the ingredients is prose. */
const MAX_ENTRY_LENGTH = 200;
const MAX_LABEL_LENGTH = 80;
const INGREDIENTS_ELEMENT_NAME = /ingredients/i;
const STEPS_ELEMENT_NAME = /instructions|directions|method|preparation|steps/i;

const isSentence = (text: string) => /[.!]\)?$/.test(text) || text.length > MAX_LABEL_LENGTH;
const startsWithAmount = (text: string) =>
  parseIngredient(removeListMarker(text).slice(0, MAX_ENTRY_LENGTH)).qty !== null;

function countAmounts({ entries }: ContentBlock, field: "qty" | "unit"): number {
  return entries.filter((text) => text.length <= MAX_ENTRY_LENGTH && parseIngredient(text)[field]).length;
}

/** An article may discuss ingredients under such a heading too, so the block with the most amounts wins. */
function findIngredientBlock(lines: HtmlLine[]): ContentBlock | undefined {
  const findBest = (blocks: ContentBlock[], field: "qty" | "unit", minCount: number) =>
    blocks
      .filter(({ entries }) => entries.length >= minCount)
      .map((block) => ({ block, amountCount: countAmounts(block, field) }))
      .filter(({ amountCount }) => amountCount >= minCount)
      .sort((left, right) => right.amountCount - left.amountCount)[0]?.block;
  const headedBlocks = listHeadedBlocks(lines, "ingredients");
  return (
    findBest(headedBlocks, "qty", 1) ??
    findBest(listNamedBlocks(lines, INGREDIENTS_ELEMENT_NAME), "qty", MIN_UNHEADED_INGREDIENT_COUNT) ??
    findBest(listBulletedAndNumberedBlocks(lines), "unit", MIN_UNHEADED_INGREDIENT_COUNT) ??
    findBest(listParagraphBlocks(lines), "unit", MIN_UNHEADED_INGREDIENT_COUNT) ??
    headedBlocks.find((block) => block.listTag)
  );
}

/** Returns the first unbroken run of sentences in `lines`. One that starts with an amount is an ingredient. */
function listFirstSentences(lines: HtmlLine[]): string[] {
  const sentences: string[] = [];
  for (const { text } of lines) {
    if (isSentence(text) && !startsWithAmount(text)) sentences.push(text);
    else if (sentences.length > 0 || findRecipeSection(text) === "other") break;
  }
  return sentences;
}

function findStepEntries(lines: HtmlLine[], ingredientsIndex: number): string[] | undefined {
  const hasSteps = (block: ContentBlock) => block.listTag === "ol" || block.entries.some(isSentence);
  const headedBlocks = listHeadedBlocks(lines, "steps").filter(hasSteps);
  const isAfterIngredients = (block: ContentBlock) => block.lineIndex > ingredientsIndex;
  const block =
    headedBlocks.find(isAfterIngredients) ??
    headedBlocks[0] ??
    listNamedBlocks(lines, STEPS_ELEMENT_NAME).filter(hasSteps).find(isAfterIngredients) ??
    listBulletedAndNumberedBlocks(lines).find((list) => list.listTag === "ol" && isAfterIngredients(list));
  return block?.listTag ? block.entries : block?.entries.filter(isSentence);
}

/** Teasers for other recipes state servings too, so the count nearest to the ingredients wins. */
function findNearestServings(lines: HtmlLine[], ingredientsIndex: number): number | undefined {
  const candidates = lines.flatMap(({ text }, index) => {
    if (text.length > MAX_LABEL_LENGTH) return [];
    // A label and its value are often two elements.
    const servings = findServings(text.includes(" ") ? text : `${text} ${lines[index + 1]?.text ?? ""}`);
    return servings ? { servings, distance: Math.abs(index - ingredientsIndex) } : [];
  });
  return candidates.sort((left, right) => left.distance - right.distance)[0]?.servings;
}

/** A grid of ingredients puts each amount in an element of its own, before the name. */
function joinSeparatedAmounts(entries: string[]): string[] {
  const isAmount = (text = "") => {
    const amount = parseAmount(text);
    return Boolean(amount?.qty && (amount.unit === null || findUnit(amount.unit)));
  };
  return entries.flatMap((text, index) => {
    if (isAmount(text)) return [];
    return isAmount(entries[index - 1]) ? `${entries[index - 1]} ${text}` : text;
  });
}

/** Reads a recipe as a person would: from the page's own headings and lists. */
export function readVisibleRecipe(document: Document): RecipeText {
  const lines = listHtmlLines(document);
  const ingredientBlock = findIngredientBlock(lines);
  const { entries = [], lineIndex = 0 } = ingredientBlock ?? {};
  const steps =
    findStepEntries(lines, lineIndex) ?? (ingredientBlock ? listFirstSentences(lines.slice(lineIndex)) : []);
  return {
    title: findPageTitle(document, lines),
    servings: findNearestServings(lines, lineIndex),
    ingredients: joinSeparatedAmounts(entries)
      .filter((text) => text.length <= MAX_ENTRY_LENGTH && !findServings(text) && !steps.includes(text))
      .map(removeListMarker),
    steps: steps.map(removeListMarker).filter(Boolean),
  };
}

import { findServings, findUnit, parseAmount, parseIngredient, removeListMarker } from "@wrenhouse/domain";
import type { RecipeText } from "@wrenhouse/domain";
import { selectOne } from "css-select";
import type { Document } from "domhandler";
import { textContent } from "domutils";
import { listHtmlLines, type HtmlLine } from "./htmlLines";
import { listHeadedBlocks, listBulletedAndNumberedBlocks, type ContentBlock } from "./contentBlocks";

const MIN_UNHEADED_INGREDIENT_COUNT = 2;
/** Longer text under the ingredients is prose. */
const MAX_ENTRY_LENGTH = 200;
const MAX_LABEL_LENGTH = 80;

const isSentence = (text: string) => /[.!]\)?$/.test(text) || text.length > MAX_LABEL_LENGTH;

function countAmounts({ entries }: ContentBlock, field: "qty" | "unit"): number {
  return entries.filter((text) => text.length <= MAX_ENTRY_LENGTH && parseIngredient(text)[field]).length;
}

/** An article may discuss ingredients under such a heading too, so the block with the most amounts wins. */
function findIngredientBlock(lines: HtmlLine[]): ContentBlock | undefined {
  const findBest = (blocks: ContentBlock[], field: "qty" | "unit", minCount: number) =>
    blocks
      .map((block) => ({ block, amountCount: countAmounts(block, field) }))
      .filter(({ amountCount }) => amountCount >= minCount)
      .sort((left, right) => right.amountCount - left.amountCount)[0]?.block;
  const headedBlocks = listHeadedBlocks(lines, "ingredients");
  return (
    findBest(headedBlocks, "qty", 1) ??
    findBest(listBulletedAndNumberedBlocks(lines), "unit", MIN_UNHEADED_INGREDIENT_COUNT) ??
    headedBlocks.find((block) => block.listTag)
  );
}

function findSteps(lines: HtmlLine[], ingredientsIndex: number): string[] {
  const headedBlocks = listHeadedBlocks(lines, "steps").filter(
    (block) => block.listTag === "ol" || block.entries.some(isSentence),
  );
  const isAfterIngredients = (block: ContentBlock) => block.lineIndex > ingredientsIndex;
  const block =
    headedBlocks.find(isAfterIngredients) ??
    headedBlocks[0] ??
    listBulletedAndNumberedBlocks(lines).find((list) => list.listTag === "ol" && isAfterIngredients(list));
  const entries = block?.listTag ? block.entries : (block?.entries.filter(isSentence) ?? []);
  return entries.map(removeListMarker).filter(Boolean);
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

/** The window's title repeats the recipe's heading, usually followed by the site's name. */
function findTitle(document: Document, lines: HtmlLine[]): string {
  const windowTitle = textContent(selectOne("title", document.children) ?? []).trim();
  const [pageName = ""] = windowTitle.split(/ [|–—·-] /);
  const listHeadings = (tagName: string) =>
    lines.filter(({ ancestry }) => ancestry.headingTag === tagName).map(({ text }) => text);
  const isRepeated = (heading: string) => pageName.toLowerCase().includes(heading.toLowerCase());
  const mainHeadings = listHeadings("h1");
  return [...mainHeadings, ...listHeadings("h2")].find(isRepeated) ?? mainHeadings[0] ?? pageName;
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
  const { entries = [], lineIndex = 0 } = findIngredientBlock(lines) ?? {};
  return {
    title: findTitle(document, lines),
    servings: findNearestServings(lines, lineIndex),
    ingredients: joinSeparatedAmounts(entries)
      .filter((text) => text.length <= MAX_ENTRY_LENGTH && !findServings(text))
      .map(removeListMarker),
    steps: findSteps(lines, lineIndex),
  };
}

import {
  findRecipeSection,
  findServings,
  isBareAmount,
  isLikelyStep,
  removeListMarker,
} from "@wrenhouse/domain";
import {
  buildBlock,
  hasAmount,
  listHeadedBlocks,
  listNamedBlocks,
  MAX_ENTRY_LENGTH,
  readAmount,
} from "./contentBlocks";
import type { ContentBlock, Entry } from "./contentBlocks";
import type { HtmlLine } from "./htmlLines";

const MIN_UNHEADED_AMOUNT_COUNT = 2;
/** Without a heading or a class to go by, every line is parsed, so only the first ones of a page are. */
const MAX_SEARCHED_LINE_COUNT = 3000;
const MAX_PART_DISTANCE_LINES = 60;
const NUTRIENT = /\b(?:calories|kcal|carb(?:s|ohydrates?)|protein|fat|fib(?:er|re)|sodium|cholesterol)$/i;

/** Lists each run of short lines that starts with an amount, or with the list that has one. */
function listAmountRuns(lines: HtmlLine[]): ContentBlock[] {
  const runs: HtmlLine[][] = [[]];
  for (const line of lines.slice(0, MAX_SEARCHED_LINE_COUNT)) {
    const endsRun =
      line.text.length > MAX_ENTRY_LENGTH || isLikelyStep(line.text) || findRecipeSection(line.text);
    if (endsRun) runs.push([]);
    else runs.at(-1)?.push(line);
  }
  return runs.flatMap((run) => {
    const firstMeasure = run.find(({ text }) => readAmount(text).unit);
    if (!firstMeasure) return [];
    const { list } = firstMeasure.block;
    const isPartOfRun = (line: HtmlLine) =>
      list ? line.block.list === list : !line.block.list && hasAmount(line);
    const previousIndex = run.findLastIndex((line) => line.index < firstMeasure.index && !isPartOfRun(line));
    const runLines = run.slice(previousIndex + 1).filter(({ block }) => block.list?.name === list?.name);
    return buildBlock(runLines, firstMeasure.index);
  });
}

/** An article may discuss ingredients under such a heading too, so the block with the most amounts wins. */
function findBestBlock(
  blocks: ContentBlock[],
  field: "qty" | "unit",
  minCount: number,
): ContentBlock | undefined {
  const countAmounts = ({ entries }: ContentBlock) =>
    entries
      .map(({ text }) => readAmount(text))
      .filter((amount) => amount[field] && !NUTRIENT.test(amount.name)).length;
  return blocks
    .map((block) => ({ block, amountCount: countAmounts(block) }))
    .filter(({ amountCount }) => amountCount >= minCount)
    .sort((left, right) => right.amountCount - left.amountCount)[0]?.block;
}

/** A grid of ingredients puts each amount, and sometimes each unit, in an element of its own. */
function joinSeparatedAmounts(entries: Entry[]): Entry[] {
  const joinedEntries: Entry[] = [];
  for (const { text, line } of entries) {
    const previous = joinedEntries.at(-1);
    if (previous && isBareAmount(previous.text)) previous.text = `${previous.text} ${text}`;
    // In a definition list, the amount comes after its name.
    else if (previous && line.block.element?.name === "dd" && isBareAmount(text))
      previous.text = `${text} ${previous.text}`;
    else joinedEntries.push({ text, line });
  }
  return joinedEntries;
}

/** Outside a list, nothing marks the end: it is the first step, heading or link after the last amount. */
function trimBlock(block: ContentBlock): ContentBlock {
  const entries = joinSeparatedAmounts(block.entries.filter(({ text }) => text.length <= MAX_ENTRY_LENGTH));
  const lastAmountIndex = block.listTag ? entries.length : entries.findLastIndex(hasAmount);
  const endIndex = entries.findIndex(
    ({ text, line }, index) =>
      index > lastAmountIndex &&
      (isLikelyStep(text) || line.isLink || (line.block.headingTag && !text.endsWith(":"))),
  );
  return { ...block, entries: endIndex === -1 ? entries : entries.slice(0, endIndex) };
}

/** A recipe in parts has several lists near each other. A copy for other screens or units repeats the names. */
function listParts(mainBlock: ContentBlock, blocks: ContentBlock[]): ContentBlock[] {
  const parts = [mainBlock];
  for (const block of blocks) {
    const knownNames = new Set(
      parts.flatMap(({ entries }) => entries.map(({ text }) => readAmount(text).name)),
    );
    const newEntries = block.entries.filter(
      (entry) => hasAmount(entry) && !knownNames.has(readAmount(entry.text).name),
    );
    const isNear = Math.abs(block.lineIndex - mainBlock.lineIndex) <= MAX_PART_DISTANCE_LINES;
    if (isNear && newEntries.length > block.entries.length / 2) parts.push(block);
  }
  return parts.sort((left, right) => left.lineIndex - right.lineIndex);
}

/** Returns the ingredients of each part of the page's recipe, in the order of the page. */
export function findIngredientBlocks(lines: HtmlLine[]): ContentBlock[] {
  const headedBlocks = listHeadedBlocks(lines, "ingredients").map(trimBlock);
  const headedBlock = findBestBlock(headedBlocks, "qty", 1);
  if (headedBlock) return listParts(headedBlock, headedBlocks);
  const block =
    findBestBlock(listNamedBlocks(lines, /ingredients/i).map(trimBlock), "qty", MIN_UNHEADED_AMOUNT_COUNT) ??
    headedBlocks.find(({ listTag, entries }) => listTag && entries.every(({ text }) => /\d/.test(text))) ??
    findBestBlock(listAmountRuns(lines).map(trimBlock), "unit", MIN_UNHEADED_AMOUNT_COUNT) ??
    headedBlocks.find(({ listTag }) => listTag);
  return block ? [block] : [];
}

export function listIngredientTexts({ entries }: ContentBlock): string[] {
  return entries.flatMap(({ text }) => (findServings(text) ? [] : removeListMarker(text)));
}

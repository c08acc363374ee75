import {
  findRecipeSection,
  groupBy,
  isLikelyStep,
  parseIngredient,
  removeListMarker,
} from "@wrenhouse/domain";
import type { RecipeSection } from "@wrenhouse/domain";
import type { Element } from "domhandler";
import { findEnclosingBlock, type HtmlBlock, type HtmlLine } from "./htmlLines";

/** A list item, or a line outside any list. */
export interface Entry {
  text: string;
  /** Its last line. */
  line: HtmlLine;
}

/** A part of a page that may be a recipe's ingredients or steps. */
export interface ContentBlock {
  /** The index of its heading, or else of its first line. */
  lineIndex: number;
  entries: Entry[];
  /** "ul" or "ol" if the entries are list items. */
  listTag?: string;
}

/** Longer text is prose, not an ingredient. */
export const MAX_ENTRY_LENGTH = 200;
const MAX_SECTION_LINE_COUNT = 300;
/** Bounds the work on a page that repeats a heading or a class without end. */
const MAX_BLOCK_COUNT = 50;
const MIN_LIST_SHARE = 1 / 3;
const SUBHEADING = /^(?:for|to|step|\d+)\b|:$/i;

export function readAmount(text: string) {
  return parseIngredient(text.length <= MAX_ENTRY_LENGTH ? removeListMarker(text) : "");
}

export function hasAmount({ text }: { text: string }): boolean {
  return readAmount(text).qty !== null && !isLikelyStep(text);
}

function countContentLines(lines: HtmlLine[]): number {
  return lines.filter((line) => hasAmount(line) || isLikelyStep(line.text)).length;
}

/** Leaves out menus, share buttons and switches, which are lists of links, and hidden copies of what is shown. */
function omitControls(lines: HtmlLine[]): HtmlLine[] {
  const contentLists = new Set(
    lines.filter(({ isLink, text }) => !isLink || readAmount(text).unit).map(({ block }) => block.list),
  );
  const contentLines = lines.filter(({ block }) => !block.list || contentLists.has(block.list));
  const shownLines = contentLines.filter(({ block }) => !block.isHidden);
  return countContentLines(shownLines) > 0 ? shownLines : contentLines;
}

/** Where list items other than `outerListItem` hold a fair part of the content, the text around them is left out. */
export function buildBlock(allLines: HtmlLine[], lineIndex: number, outerListItem?: Element): ContentBlock {
  const lines = omitControls(allLines);
  const itemLines = lines.filter(({ block }) => ![undefined, outerListItem].includes(block.listItem));
  const isList = countContentLines(itemLines) >= Math.floor(MIN_LIST_SHARE * countContentLines(lines));
  if (!itemLines[0] || !isList)
    return { lineIndex, entries: lines.map((line) => ({ text: line.text, line })) };
  const entries = [...groupBy(itemLines, ({ block }) => block.listItem).values()].map((group) => ({
    text: group.map(({ text }) => text).join(" "),
    line: group.at(-1) ?? group[0],
  }));
  return { lineIndex, entries, listTag: itemLines[0].block.list?.name };
}

/** A subheading such as "Sauce" is followed by more of its section: an amount, or a numbered list. */
function isSubheading(line: HtmlLine, nextLine: HtmlLine | undefined, section: RecipeSection): boolean {
  if (line.block.listItem ?? SUBHEADING.test(line.text)) return true;
  if (!nextLine || nextLine.isLink) return false;
  return section === "ingredients" ? hasAmount(nextLine) : nextLine.block.list?.name === "ol";
}

/** Returns the lines after `heading`, up to the next section or the end of the element that wraps its content. */
export function listSectionLines(
  pageLines: HtmlLine[],
  heading: HtmlLine,
  section: RecipeSection,
): HtmlLine[] {
  const lines: HtmlLine[] = [];
  for (const line of pageLines.slice(heading.index + 1, heading.index + MAX_SECTION_LINE_COUNT)) {
    const lineSection = findRecipeSection(line.text);
    // Directly after the heading, "Nutrition" or "Video" is the label of another tab.
    if (
      lineSection === section ||
      (lineSection === "other" && lines.length === 0 && findRecipeSection(heading.text))
    )
      continue;
    const { headingTag } = line.block;
    const isPeerHeading =
      lines.length > 0 && headingTag !== undefined && headingTag <= (heading.block.headingTag ?? "h2");
    if (lineSection ?? (isPeerHeading && !isSubheading(line, pageLines[line.index + 1], section))) break;
    lines.push(line);
  }
  // A heading often shares a wrapper with a few labels, such as a switch of units, and content starts after them.
  const firstContentLine = lines.find(({ block, text }) => block.listItem ?? text.split(" ").length > 2);
  const wrapper = findEnclosingBlock(
    heading.block,
    ({ element, endIndex }) => element?.name !== "p" && endIndex > (firstContentLine?.index ?? Infinity),
  );
  return wrapper ? lines.filter(({ index }) => index < wrapper.endIndex) : lines;
}

/** Lists what stands under each heading of `section`. */
export function listHeadedBlocks(lines: HtmlLine[], section: RecipeSection): ContentBlock[] {
  return lines
    .filter(({ text, block }) => findRecipeSection(text, block.headingTag !== undefined) === section)
    .slice(0, MAX_BLOCK_COUNT)
    .map((heading) =>
      buildBlock(listSectionLines(lines, heading, section), heading.index, heading.block.listItem),
    );
}

function hasName({ element }: HtmlBlock, namePattern: RegExp): boolean {
  return element !== undefined && namePattern.test(`${element.attribs.class} ${element.attribs.id}`);
}

/** Lists the outermost elements whose class or id matches `namePattern`, without the nutrition facts in them. */
export function listNamedBlocks(lines: HtmlLine[], namePattern: RegExp): ContentBlock[] {
  const containers: HtmlBlock[] = [];
  for (const line of lines) {
    if (line.index < (containers.at(-1)?.endIndex ?? 0)) continue;
    let container: HtmlBlock | undefined;
    for (
      let block: HtmlBlock | undefined = line.block;
      block?.startIndex === line.index;
      block = block.parent
    ) {
      if (block.endIndex - line.index <= MAX_SECTION_LINE_COUNT && hasName(block, namePattern))
        container = block;
    }
    if (container) containers.push(container);
  }
  return containers.slice(0, MAX_BLOCK_COUNT).map(({ startIndex, endIndex }) => {
    const isNutrition = (block: HtmlBlock) => block.startIndex >= startIndex && hasName(block, /nutrition/i);
    const contentLines = lines
      .slice(startIndex, endIndex)
      .filter(({ block }) => !findEnclosingBlock(block, isNutrition));
    return buildBlock(contentLines, startIndex);
  });
}

import { findRecipeSection, groupBy, type RecipeSection } from "@wrenhouse/domain";
import type { Element } from "domhandler";
import type { HtmlLine } from "./htmlLines";

/** A part of a page that may be a recipe's ingredients or steps. */
export interface ContentBlock {
  /** The index of its first line in the page. */
  lineIndex: number;
  entries: string[];
  /** "ul" or "ol" if the entries are list items. */
  listTag?: string;
}

const MAX_SECTION_LINE_COUNT = 300;
const SUBHEADING = /^(?:for|to|step|\d+)\b|:$/i;

function findInnermost({ blocks }: HtmlLine, tagPattern: RegExp): Element | undefined {
  return blocks.filter(({ name }) => tagPattern.test(name)).at(-1);
}

const findList = (line: HtmlLine) => findInnermost(line, /^[ou]l$/);
const findListItem = (line: HtmlLine) => findInnermost(line, /^li$/);
const findHeadingTag = (line: HtmlLine) => findInnermost(line, /^h\d$/)?.name;

function joinListItems(lines: HtmlLine[]): string[] {
  return [...groupBy(lines, findListItem).values()].map((itemLines) =>
    itemLines.map(({ text }) => text).join(" "),
  );
}

function endsSection(heading: HtmlLine, line: HtmlLine): boolean {
  const section = findRecipeSection(line.text);
  if (section) return section !== findRecipeSection(heading.text);
  const [headingTag, lineTag] = [findHeadingTag(heading) ?? "h2", findHeadingTag(line)];
  return lineTag !== undefined && lineTag <= headingTag && !findListItem(line) && !SUBHEADING.test(line.text);
}

/** Returns the lines after `heading`, up to the next heading or the end of the element that wraps its content. */
function listSectionLines(heading: HtmlLine, followingLines: HtmlLine[]): HtmlLine[] {
  const endIndex = followingLines.findIndex((line) => endsSection(heading, line));
  const lines = (endIndex === -1 ? followingLines : followingLines.slice(0, endIndex)).filter(
    ({ text }) => !findRecipeSection(text),
  );
  // A heading often shares a wrapper with a few labels, such as a switch of units, and content starts after them.
  const firstContentLine = lines.find((line) => findListItem(line) ?? line.text.split(" ").length > 2);
  const wrapper = heading.blocks
    .filter((block) => block.name !== "p" && firstContentLine?.blocks.includes(block))
    .at(-1);
  return wrapper ? lines.filter((line) => line.blocks.includes(wrapper)) : lines;
}

/** Lists what stands under each heading of `section`. Where that has list items, the text around them is left out. */
export function listHeadedBlocks(lines: HtmlLine[], section: RecipeSection): ContentBlock[] {
  return lines.flatMap((heading, lineIndex): ContentBlock | [] => {
    if (findRecipeSection(heading.text) !== section) return [];
    const sectionLines = listSectionLines(
      heading,
      lines.slice(lineIndex + 1, lineIndex + MAX_SECTION_LINE_COUNT),
    );
    const itemLines = sectionLines.filter(
      (line) => ![undefined, findListItem(heading)].includes(findListItem(line)),
    );
    return itemLines[0]
      ? { lineIndex, entries: joinListItems(itemLines), listTag: findList(itemLines[0])?.name }
      : { lineIndex, entries: sectionLines.map(({ text }) => text) };
  });
}

export function listBulletedAndNumberedBlocks(lines: HtmlLine[]): ContentBlock[] {
  const itemLines = lines.map((line, lineIndex) => ({ ...line, lineIndex })).filter(findListItem);
  return [...groupBy(itemLines, findList)].map(([list, listLines]) => ({
    lineIndex: listLines[0].lineIndex,
    entries: joinListItems(listLines),
    listTag: list?.name,
  }));
}

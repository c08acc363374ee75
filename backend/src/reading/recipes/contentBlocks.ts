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

function joinListItems(lines: HtmlLine[]): string[] {
  return [...groupBy(lines, (line) => line.ancestry.listItem).values()].map((itemLines) =>
    itemLines.map(({ text }) => text).join(" "),
  );
}

function endsSection(heading: HtmlLine, line: HtmlLine): boolean {
  const section = findRecipeSection(line.text);
  if (section) return section !== findRecipeSection(heading.text);
  const [headingTag, lineTag] = [heading.ancestry.headingTag ?? "h2", line.ancestry.headingTag];
  return (
    lineTag !== undefined && lineTag <= headingTag && !line.ancestry.listItem && !SUBHEADING.test(line.text)
  );
}

/** Returns the lines after `heading`, up to the next heading or the end of the element that wraps its content. */
function listSectionLines(heading: HtmlLine, followingLines: HtmlLine[]): HtmlLine[] {
  const endIndex = followingLines.findIndex((line) => endsSection(heading, line));
  const lines = (endIndex === -1 ? followingLines : followingLines.slice(0, endIndex)).filter(
    ({ text }) => !findRecipeSection(text),
  );
  // A heading often shares a wrapper with a few labels, such as a switch of units, and content starts after them.
  const firstContentLine = lines.find((line) => line.ancestry.listItem ?? line.text.split(" ").length > 2);
  const wrapper = heading.ancestry.blocks
    .filter((block) => block.name !== "p" && firstContentLine?.ancestry.blocks.includes(block))
    .at(-1);
  return wrapper ? lines.filter((line) => line.ancestry.blocks.includes(wrapper)) : lines;
}

/** Where `lines` has list items other than `outerListItem`, the text around them is left out. */
function buildBlock(lines: HtmlLine[], lineIndex: number, outerListItem?: Element): ContentBlock {
  const itemLines = lines.filter((line) => ![undefined, outerListItem].includes(line.ancestry.listItem));
  return itemLines[0]
    ? { lineIndex, entries: joinListItems(itemLines), listTag: itemLines[0].ancestry.list?.name }
    : { lineIndex, entries: lines.map(({ text }) => text) };
}

/** Lists what stands under each heading of `section`. */
export function listHeadedBlocks(lines: HtmlLine[], section: RecipeSection): ContentBlock[] {
  const headings = lines.filter(({ text }) => findRecipeSection(text) === section);
  return headings.map((heading) => {
    const lineIndex = heading.index;
    const sectionLines = listSectionLines(
      heading,
      lines.slice(lineIndex + 1, lineIndex + MAX_SECTION_LINE_COUNT),
    );
    return buildBlock(sectionLines, lineIndex, heading.ancestry.listItem);
  });
}

/** Gives one block for each element that `findContainer` returns. */
function listContainerBlocks(
  lines: HtmlLine[],
  findContainer: (line: HtmlLine) => Element | undefined,
): ContentBlock[] {
  return [...groupBy(lines, findContainer)].flatMap(([container, blockLines]) =>
    container && blockLines.length <= MAX_SECTION_LINE_COUNT
      ? buildBlock(blockLines, blockLines[0].index)
      : [],
  );
}

/** A list that follows another of its kind under a subheading, such as "For the sauce", continues that list. */
export function listBulletedAndNumberedBlocks(lines: HtmlLine[]): ContentBlock[] {
  const firstLists = new Map<Element | undefined, Element>();
  for (const { text, index, ancestry } of lines) {
    const [previousList, nextList] = [lines[index - 1]?.ancestry.list, lines[index + 1]?.ancestry.list];
    if (!ancestry.list && previousList && previousList.name === nextList?.name && SUBHEADING.test(text))
      firstLists.set(nextList, firstLists.get(previousList) ?? previousList);
  }
  return listContainerBlocks(lines, ({ ancestry }) => firstLists.get(ancestry.list) ?? ancestry.list);
}

function findNamedAncestor({ ancestry }: HtmlLine, namePattern: RegExp): Element | undefined {
  return ancestry.blocks.find(({ attribs }) => namePattern.test(`${attribs.class} ${attribs.id}`));
}

/** Lists the outermost elements whose class or id matches `namePattern`, without the nutrition facts in them. */
export function listNamedBlocks(lines: HtmlLine[], namePattern: RegExp): ContentBlock[] {
  return listContainerBlocks(lines, (line) => {
    const container = findNamedAncestor(line, namePattern);
    return container && !findNamedAncestor(line, /nutrition/i) ? container : undefined;
  });
}

/** Lists the paragraphs, each with one entry for each of its line breaks. */
export function listParagraphBlocks(lines: HtmlLine[]): ContentBlock[] {
  return listContainerBlocks(lines, (line) => line.ancestry.blocks.at(-1));
}

import { isTag, isText, type AnyNode, type Element, type ParentNode } from "domhandler";
import { parseHtml } from "./parseHtml";

/** A block element, with what it inherits from the blocks around it. */
export interface HtmlBlock {
  element?: Element;
  parent?: HtmlBlock;
  /** Its lines are those from `startIndex` up to, but not including, `endIndex`. */
  startIndex: number;
  endIndex: number;
  list?: Element;
  listItem?: Element;
  /** Such as "h2". */
  headingTag?: string;
  /** As a closed tab or the list in other units is. */
  isHidden: boolean;
}

/** A run of text that a browser would draw as one paragraph. */
export interface HtmlLine {
  text: string;
  index: number;
  block: HtmlBlock;
  /** Whether all of its text is inside links. */
  isLink: boolean;
}

const createTagSet = (names: string) => new Set(names.split(/\s+/));
const HEADING_TAGS = createTagSet("h1 h2 h3 h4 h5 h6");
const BLOCK_TAGS =
  createTagSet(`article aside blockquote body caption center dd details div dl dt fieldset form
  h1 h2 h3 h4 h5 h6 header hr legend li main ol p pre section summary table tr ul`);
const SKIPPED_TAGS = createTagSet(
  "figcaption footer iframe nav noscript script select style svg template textarea title",
);
const SCREEN_READER_CLASS = /(?:^| )(?:sr-only|visually-hidden|screen-reader-text)(?: |$)/;
const HIDING_CLASS = /(?:^| )(?:hide|hidden)(?: |$)/;
const HIDING_STYLE = /display: ?none/i;
/** Shows a hidden element on wide screens: "hidden md:block". */
const RESPONSIVE_DISPLAY_CLASS = /:(?:block|flex|grid)\b/;
/** Matches no single space, because replacing every one of them is most of the cost of a long page. */
const IRREGULAR_WHITESPACE = /[\s\u200b]{2,}|[^\S ]|\u200b/g;

function isHiddenElement({ attribs }: Element): boolean {
  const { class: classNames, style, hidden } = attribs;
  if (hidden !== undefined || (style && HIDING_STYLE.test(style))) return true;
  return (
    classNames !== undefined && HIDING_CLASS.test(classNames) && !RESPONSIVE_DISPLAY_CLASS.test(classNames)
  );
}

function isSkippedElement({ name, attribs, parent }: Element): boolean {
  // The heading of an accordion has its text in a button.
  if (name === "button") return !(parent && isTag(parent) && HEADING_TAGS.has(parent.name));
  return SKIPPED_TAGS.has(name) || (attribs.class !== undefined && SCREEN_READER_CLASS.test(attribs.class));
}

/** A table cell with line breaks is a column of the page's layout, not a part of its row's text. */
function isBlockElement({ name, children }: Element): boolean {
  return (
    BLOCK_TAGS.has(name) || (name === "td" && children.some((child) => isTag(child) && child.name === "br"))
  );
}

function createBlock(element: Element, parent: HtmlBlock, startIndex: number): HtmlBlock {
  const { name } = element;
  return {
    element,
    parent,
    startIndex,
    endIndex: startIndex,
    list: name === "ul" || name === "ol" ? element : parent.list,
    listItem: name === "li" ? element : parent.listItem,
    headingTag: HEADING_TAGS.has(name) ? name : parent.headingTag,
    isHidden: parent.isHidden || isHiddenElement(element),
  };
}

export function listHtmlLines(root: ParentNode): HtmlLine[] {
  const lines: HtmlLine[] = [];
  let pendingText = "";
  let hasUnlinkedText = false;

  function endLine(block: HtmlBlock) {
    const text = pendingText && pendingText.replace(IRREGULAR_WHITESPACE, " ").trim();
    if (text) lines.push({ text, index: lines.length, block, isLink: !hasUnlinkedText });
    pendingText = "";
    hasUnlinkedText = false;
  }

  function appendText(text: string, isInLink: boolean) {
    pendingText += text;
    hasUnlinkedText ||= !isInLink && text.trim() !== "";
  }

  function visitElement(element: Element, block: HtmlBlock, isInLink: boolean) {
    // In a list to tick off, each checkbox starts a line.
    if (element.name === "br" || element.attribs.type === "checkbox") {
      endLine(block);
    } else if (isBlockElement(element)) {
      endLine(block);
      const innerBlock = createBlock(element, block, lines.length);
      for (const child of element.children) visitNode(child, innerBlock, isInLink);
      endLine(innerBlock);
      innerBlock.endIndex = lines.length;
    } else if (!isHiddenElement(element)) {
      // Adjacent elements, such as table cells, are set apart by style alone.
      if (element.prev && isTag(element.prev)) pendingText += " ";
      // A page that scales its amounts shows the servings in a field.
      if (element.attribs.type === "number") appendText(` ${element.attribs.value ?? ""} `, isInLink);
      for (const child of element.children) visitNode(child, block, isInLink || element.name === "a");
    }
  }

  function visitNode(node: AnyNode, block: HtmlBlock, isInLink: boolean) {
    if (isTag(node) && !isSkippedElement(node)) visitElement(node, block, isInLink);
    if (!isText(node)) return;
    if (block.element?.name !== "pre") return appendText(node.data, isInLink);
    for (const [index, segment] of node.data.split("\n").entries()) {
      if (index > 0) endLine(block);
      appendText(segment, isInLink);
    }
  }

  const rootBlock = { startIndex: 0, endIndex: Infinity, isHidden: false };
  for (const child of root.children) visitNode(child, rootBlock, false);
  endLine(rootBlock);
  return lines;
}

/** Returns the innermost of `block` and the blocks around it that `predicate` accepts. */
export function findEnclosingBlock(
  block: HtmlBlock | undefined,
  predicate: (block: HtmlBlock) => boolean,
): HtmlBlock | undefined {
  return !block || predicate(block) ? block : findEnclosingBlock(block.parent, predicate);
}

/** Returns the lines of a metadata string, which may hold tags, entities and line breaks. */
export function splitMarkupLines(markup: string): string[] {
  const { document } = parseHtml(markup.replace(/[\r\n]+/g, "<br>"));
  return listHtmlLines(document).map(({ text }) => text);
}

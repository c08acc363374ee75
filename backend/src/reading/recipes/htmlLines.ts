import { hasChildren, isTag, isText, type AnyNode, type Element } from "domhandler";
import { parseDocument } from "htmlparser2";

/** The block elements around some text. */
interface Ancestry {
  /** Outermost first. */
  blocks: Element[];
  list?: Element;
  listItem?: Element;
  /** Such as "h2". */
  headingTag?: string;
}

/** A run of text that a browser would draw as one paragraph. */
export interface HtmlLine {
  text: string;
  index: number;
  ancestry: Ancestry;
}

const BLOCK_TAGS = new Set(
  "article blockquote body br dd div dl dt fieldset form h1 h2 h3 h4 h5 h6 header li main ol p pre section summary table tr ul".split(
    " ",
  ),
);
const SKIPPED_TAGS = new Set(
  "button figcaption footer iframe nav noscript script select style svg template textarea title".split(" "),
);
const HIDING_CLASS = /(?:^| )(?:hide|hidden|sr-only|visually-hidden|screen-reader-text)(?: |$)/;
/** Shows a hidden element on wide screens: "hidden md:block". */
const RESPONSIVE_DISPLAY_CLASS = /:(?:block|flex|grid)\b/;
/** Matches no single space, because replacing every one of them is most of the cost of a long page. */
const IRREGULAR_WHITESPACE = /\s{2,}|[^\S ]|\u200b/g;

function isSkipped({ name, attribs }: Element): boolean {
  const classNames = attribs.class ?? "";
  return (
    SKIPPED_TAGS.has(name) || (HIDING_CLASS.test(classNames) && !RESPONSIVE_DISPLAY_CLASS.test(classNames))
  );
}

/** A table cell with line breaks is a column of the page's layout, not a part of its row's text. */
function isBlockElement({ name, children }: Element): boolean {
  return (
    BLOCK_TAGS.has(name) || (name === "td" && children.some((child) => isTag(child) && child.name === "br"))
  );
}

function enterBlock({ blocks, list, listItem, headingTag }: Ancestry, block: Element): Ancestry {
  return {
    blocks: [...blocks, block],
    list: block.name === "ul" || block.name === "ol" ? block : list,
    listItem: block.name === "li" ? block : listItem,
    headingTag: /^h\d$/.test(block.name) ? block.name : headingTag,
  };
}

export function listHtmlLines(root: AnyNode): HtmlLine[] {
  const lines: HtmlLine[] = [];
  let pendingText = "";

  function endLine(ancestry: Ancestry) {
    const text = pendingText && pendingText.replace(IRREGULAR_WHITESPACE, " ").trim();
    if (text) lines.push({ text, index: lines.length, ancestry });
    pendingText = "";
  }

  function appendText(text: string, ancestry: Ancestry) {
    const segments = ancestry.blocks.at(-1)?.name === "pre" ? text.split("\n") : [text];
    for (const [index, segment] of segments.entries()) {
      if (index > 0) endLine(ancestry);
      pendingText += segment;
    }
  }

  function visitNode(node: AnyNode, ancestry: Ancestry) {
    if (isText(node)) appendText(node.data, ancestry);
    // A page that scales its amounts shows the servings in a field.
    if (isTag(node) && node.attribs.type === "number") pendingText += ` ${node.attribs.value ?? ""} `;
    if (!hasChildren(node) || (node !== root && isTag(node) && isSkipped(node))) return;
    const isBlock = isTag(node) && isBlockElement(node);
    const innerAncestry = isBlock ? enterBlock(ancestry, node) : ancestry;
    if (isBlock) endLine(ancestry);
    // Adjacent elements, such as table cells, are set apart by style alone.
    else if (node.prev && isTag(node.prev)) pendingText += " ";
    for (const child of node.children) visitNode(child, innerAncestry);
    if (isBlock) endLine(innerAncestry);
  }

  visitNode(root, { blocks: [] });
  endLine({ blocks: [] });
  return lines;
}

/** Returns the lines of a metadata string, which may hold tags, entities and line breaks. */
export function splitMarkupLines(markup: string): string[] {
  return listHtmlLines(parseDocument(markup.replace(/[\r\n]+/g, "<br>"))).map(({ text }) => text);
}

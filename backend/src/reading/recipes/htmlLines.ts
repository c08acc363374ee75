import { hasChildren, isTag, isText, type AnyNode, type Element } from "domhandler";
import { parseDocument } from "htmlparser2";

/** A run of text that a browser would draw as one paragraph. */
export interface HtmlLine {
  text: string;
  /** The block elements around the text, outermost first. */
  blocks: Element[];
}

const BLOCK_TAGS = new Set(
  "article blockquote body br dd div dl dt fieldset form h1 h2 h3 h4 h5 h6 header li main ol p pre section summary table tr ul".split(
    " ",
  ),
);
const SKIPPED_TAGS = new Set(
  "button figcaption footer iframe nav noscript script select style svg template textarea title".split(" "),
);
const HIDING_CLASSES = new Set(["hide", "hidden", "sr-only", "visually-hidden", "screen-reader-text"]);

function isSkipped({ name, attribs }: Element): boolean {
  const classNames = attribs.class?.split(" ") ?? [];
  return SKIPPED_TAGS.has(name) || classNames.some((className) => HIDING_CLASSES.has(className));
}

export function listHtmlLines(root: AnyNode): HtmlLine[] {
  const lines: HtmlLine[] = [];
  let pendingText = "";

  function endLine(blocks: Element[]) {
    const text = pendingText.replace(/[\s\u200b]+/g, " ").trim();
    if (text) lines.push({ text, blocks });
    pendingText = "";
  }

  function visitNode(node: AnyNode, blocks: Element[]) {
    if (isText(node)) pendingText += node.data;
    if (!hasChildren(node) || (node !== root && isTag(node) && isSkipped(node))) return;
    const isBlock = isTag(node) && BLOCK_TAGS.has(node.name);
    const innerBlocks = isBlock ? [...blocks, node] : blocks;
    if (isBlock) endLine(blocks);
    // Adjacent elements, such as table cells, are set apart by style alone.
    else if (node.prev && isTag(node.prev)) pendingText += " ";
    for (const child of node.children) visitNode(child, innerBlocks);
    if (isBlock) endLine(innerBlocks);
  }

  visitNode(root, []);
  endLine([]);
  return lines;
}

/** Returns the lines of a metadata string, which may hold tags, entities and line breaks. */
export function splitMarkupLines(markup: string): string[] {
  return listHtmlLines(parseDocument(markup.replace(/[\r\n]+/g, "<br>"))).map(({ text }) => text);
}

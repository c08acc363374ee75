import { Parser } from "htmlparser2";
import type { TextBlock } from "../prose/textBlock";
import { cleanLine } from "../text";

const MAX_HTML_LENGTH = 1_000_000;
const MAX_DEPTH = 2000;
const CHUNK_LENGTH = 10_000;

const HEADING_TAGS = ["h1", "h2", "h3", "h4", "h5", "h6"];
const PARAGRAPH_TAGS = new Set([
  ...HEADING_TAGS,
  "p",
  "ul",
  "ol",
  "dl",
  "table",
  "td",
  "th",
  "blockquote",
  "hr",
]);
const LINE_TAGS = new Set(["div", "li", "dt", "dd", "tr", "caption", "section", "article", "center", "pre"]);
const EMPHASIS_TAGS = new Set([...HEADING_TAGS, "b", "strong", "th", "caption"]);
// Struck-through text is a date or detail that no longer applies.
const OMITTED_TAGS = new Set(["title", "style", "script", "template", "s", "strike", "del"]);
const OMITTED_STYLE = /display\s*:\s*none|line-through/i;

interface OpenElement {
  isOmitted: boolean;
  isEmphasized: boolean;
  isJsonLd: boolean;
  /** The tag whose line breaks the element has. */
  layoutTag: string;
  table?: { hasDataRow: boolean };
  /** `cellIndexes` holds the index of each cell's first block. */
  row?: { cellIndexes: number[]; hasNestedTable: boolean };
}

const ROOT_ELEMENT: OpenElement = { isOmitted: false, isEmphasized: false, isJsonLd: false, layoutTag: "" };

/** Works on parser events, not on a tree, so that deeply nested markup cannot overflow the stack. */
class BlockCollector {
  readonly blocks: TextBlock[] = [];
  readonly jsonLdScripts: string[] = [];
  readonly openElements: OpenElement[] = [];
  private lineText = "";
  private scriptText = "";
  private isHeading = true;
  private isAttached = false;

  private get currentElement(): OpenElement {
    return this.openElements.at(-1) ?? ROOT_ELEMENT;
  }

  onopentag(tag: string, attributes: Record<string, string>): void {
    // Outlook writes each line as a paragraph with no margin.
    const layoutTag = tag === "p" && /Mso/.test(attributes.class ?? "") ? "div" : tag;
    this.breakAt(layoutTag);
    const { isOmitted, isEmphasized, table, row } = this.currentElement;
    if (tag === "br" && !this.endLine()) this.isAttached = false;
    if (tag === "td" || tag === "th") row?.cellIndexes.push(this.blocks.length);
    if (tag === "table" && row) row.hasNestedTable = true;
    this.openElements.push({
      isOmitted: isOmitted || OMITTED_TAGS.has(tag) || OMITTED_STYLE.test(attributes.style ?? ""),
      isEmphasized: isEmphasized || EMPHASIS_TAGS.has(tag),
      layoutTag,
      isJsonLd: attributes.type === "application/ld+json",
      table: tag === "table" ? { hasDataRow: false } : table,
      row: tag === "tr" ? { cellIndexes: [], hasNestedTable: false } : row,
    });
  }

  ontext(text: string): void {
    const { isJsonLd, isOmitted, isEmphasized } = this.currentElement;
    if (isJsonLd) this.scriptText += text;
    if (isOmitted) return;
    this.lineText += text;
    if (!isEmphasized && /\w/.test(text)) this.isHeading = false;
  }

  onclosetag(tag: string): void {
    this.breakAt(this.currentElement.layoutTag);
    if (tag === "tr") this.mergeDataRow();
    if (this.openElements.pop()?.isJsonLd) this.jsonLdScripts.push(this.scriptText);
    this.scriptText = "";
  }

  onend(): void {
    this.endLine();
  }

  private breakAt(tag: string): void {
    if (PARAGRAPH_TAGS.has(tag) || LINE_TAGS.has(tag)) this.endLine();
    if (PARAGRAPH_TAGS.has(tag)) this.isAttached = false;
  }

  /** Returns whether the line had any text. */
  private endLine(): boolean {
    const text = cleanLine(this.lineText);
    if (text) this.blocks.push({ text, isHeading: this.isHeading, isAttached: this.isAttached });
    // A line that holds only a no-break space is a blank line.
    this.isAttached = text !== "" || (this.isAttached && !this.lineText.includes("\u00a0"));
    this.lineText = "";
    this.isHeading = true;
    return text !== "";
  }

  /** Turns a row of data into one block. The cells of a row that only lays out the page stay as paragraphs. */
  private mergeDataRow(): void {
    const { table, row } = this.currentElement;
    if (!table || !row || row.hasNestedTable) return;
    const cellBlocks = row.cellIndexes.map((start, index) =>
      this.blocks.slice(start, row.cellIndexes[index + 1]),
    );
    const [firstCell, secondCell] = cellBlocks.filter((blocks) => blocks.length > 0);
    if (!firstCell || !secondCell || (firstCell.length > 1 && !table.hasDataRow)) return;

    const cells = cellBlocks.map((blocks) => blocks.map(({ text }) => text).join(", "));
    this.blocks.splice(-cellBlocks.flat().length);
    this.blocks.push({ text: cleanLine(cells.join(" ")), cells, isAttached: table.hasDataRow });
    table.hasDataRow = true;
  }
}

/** Stops at markup that is nested too deeply, which htmlparser2 parses in quadratic time. */
export function parseHtmlBody(html: string) {
  const collector = new BlockCollector();
  const parser = new Parser(collector);
  let parsedLength = 0;
  while (parsedLength < Math.min(html.length, MAX_HTML_LENGTH) && collector.openElements.length < MAX_DEPTH) {
    parser.write(html.slice(parsedLength, parsedLength + CHUNK_LENGTH));
    parsedLength += CHUNK_LENGTH;
  }
  parser.end();
  return {
    blocks: collector.blocks,
    jsonLdScripts: collector.jsonLdScripts,
    isTruncated: parsedLength < html.length,
  };
}

import { DomHandler, type Document, type Element } from "domhandler";
import { Parser } from "htmlparser2";

/** Browsers have the same limit. It bounds the parser's time for each tag, and the recursion of the readers. */
const MAX_ELEMENT_DEPTH = 512;
const METADATA_TAGS = new Set(["meta", "script", "title"]);

export interface HtmlPage {
  document: Document;
  /** The titles, meta tags, scripts and typed items, in document order. */
  metadataElements: Element[];
}

/** Collects the metadata while parsing, which saves a walk over the whole page for each kind. */
class PageHandler extends DomHandler {
  readonly metadataElements: Element[] = [];

  constructor(private readonly onDepthLimit: () => void) {
    super();
  }

  override onopentag(name: string, attributes: Record<string, string>): void {
    super.onopentag(name, attributes);
    if (METADATA_TAGS.has(name) || (attributes.itemtype ?? attributes.typeof))
      this.metadataElements.push(this.tagStack.at(-1) as Element);
    if (this.tagStack.length > MAX_ELEMENT_DEPTH) this.onDepthLimit();
  }
}

/** Parses `html` up to the first element that is nested too deeply. */
export function parseHtml(html: string): HtmlPage {
  const handler = new PageHandler(() => parser.pause());
  const parser: Parser = new Parser(handler);
  parser.end(html);
  return { document: handler.root, metadataElements: handler.metadataElements };
}

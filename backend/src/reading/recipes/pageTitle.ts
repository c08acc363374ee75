import { textContent } from "domutils";
import { collapseSpaces } from "../text/spans";
import type { HtmlLine } from "./htmlLines";
import type { HtmlPage } from "./parseHtml";

const TITLE_SEPARATOR = / [|–—·»-] |: /;
const MAX_WINDOW_TITLE_LENGTH = 300;

function getMetaContent({ metadataElements }: HtmlPage, property: string): string | undefined {
  return metadataElements.find(({ attribs }) => attribs.property === property)?.attribs.content?.trim();
}

export function getWindowTitle({ metadataElements }: HtmlPage): string {
  const text = textContent(metadataElements.find(({ name }) => name === "title") ?? []);
  return collapseSpaces(text).slice(0, MAX_WINDOW_TITLE_LENGTH);
}

/** The window's title repeats the recipe's heading, as "Recipe | Site" or as "Site: Recipe". */
export function findPageTitle(page: HtmlPage, lines: HtmlLine[], ingredientsIndex: number): string {
  const siteName = getMetaContent(page, "og:site_name");
  const titleParts = getWindowTitle(page)
    .split(TITLE_SEPARATOR)
    .filter((part) => part !== siteName);
  const [pageName = ""] = titleParts;
  const headings = lines.filter(({ block, text }) => block.headingTag && text !== siteName);
  const listHeadings = (tagName: string) => headings.filter(({ block }) => block.headingTag === tagName);
  const heading =
    headings.findLast(({ text, index }) => index < ingredientsIndex && titleParts.includes(text)) ??
    ["h1", "h2"]
      .flatMap(listHeadings)
      .find(({ text }) => pageName.toLowerCase().includes(text.toLowerCase())) ??
    listHeadings("h1")[0];
  return heading?.text ?? pageName;
}

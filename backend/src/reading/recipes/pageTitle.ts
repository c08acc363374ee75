import { selectOne } from "css-select";
import type { Document } from "domhandler";
import { textContent } from "domutils";
import type { HtmlLine } from "./htmlLines";

/** The window's title repeats the recipe's heading, as "Recipe | Site" or as "Site: Recipe". */
export function findPageTitle(document: Document, lines: HtmlLine[]): string {
  const windowTitle = textContent(selectOne("title", document.children) ?? []).trim();
  const [pageName = ""] = windowTitle.split(/ [|–—·-] /);
  const listHeadings = (tagName: string) =>
    lines.filter(({ ancestry }) => ancestry.headingTag === tagName).map(({ text }) => text);
  const [mainHeading] = listHeadings("h1");
  const followsSiteName = (heading: string) => windowTitle === `${mainHeading}: ${heading}`;
  const isRepeated = (heading: string) => pageName.toLowerCase().includes(heading.toLowerCase());
  return (
    ["h2", "h3"].flatMap(listHeadings).find(followsSiteName) ??
    ["h1", "h2"].flatMap(listHeadings).find(isRepeated) ??
    mainHeading ??
    pageName
  );
}

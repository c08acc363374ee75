import { selectAll } from "css-select";
import { isTag, type AnyNode, type Document, type Element } from "domhandler";
import { listHtmlLines } from "./htmlLines";
import type { SchemaItem } from "./schemaRecipe";

const isItemScope = ({ attribs }: Element) => "itemscope" in attribs || "itemtype" in attribs;

/** Lists the elements that hold properties of `scope` itself, not those of an item nested in it. */
function listPropertyElements(scope: Element): Element[] {
  return scope.children
    .filter(isTag)
    .flatMap((child) => [
      ...(child.attribs.itemprop ? [child] : []),
      ...(isItemScope(child) ? [] : listPropertyElements(child)),
    ]);
}

function readPropertyValue(element: Element, propertyName: string): unknown {
  if (isItemScope(element) && listPropertyElements(element).length > 0) return readItem(element);
  const separator =
    propertyName === "recipeInstructions" || selectAll("li, br", element).length > 1 ? "\n" : " ";
  return (
    element.attribs.content ??
    listHtmlLines(element)
      .map(({ text }) => text)
      .join(separator)
  );
}

function readItem(scope: Element): SchemaItem {
  const properties = new Map<string, unknown[]>();
  for (const element of listPropertyElements(scope)) {
    for (const name of element.attribs.itemprop?.split(" ") ?? []) {
      properties.set(name, [...(properties.get(name) ?? []), readPropertyValue(element, name)]);
    }
  }
  return Object.fromEntries(properties);
}

export function findMicrodataRecipes(document: Document): SchemaItem[] {
  return selectAll<AnyNode, Element>('[itemtype*="/recipe" i]', document.children).map(readItem);
}

// Reads microdata and RDFa, which differ only in the names of their attributes.
import { groupBy } from "@wrenhouse/domain";
import { isTag, type Element } from "domhandler";
import { findAll } from "domutils";
import { listHtmlLines } from "./htmlLines";
import type { HtmlPage } from "./parseHtml";
import { getPropertyName, isRecipeType, type SchemaItem } from "./schemaRecipe";

interface Property {
  name: string;
  element: Element;
}

/** The main recipe comes before most teasers. Each is read in full, also where they are nested in each other. */
const MAX_RECIPE_COUNT = 20;
/** A recipe has sections, a section has steps, and a step has directions. */
const MAX_PROPERTY_DEPTH = 4;

const isItemScope = ({ attribs }: Element) =>
  ["itemscope", "itemtype", "typeof"].some((name) => name in attribs);

/** Lists the properties of `parent`'s item, not those of an item nested in it. */
function listProperties(parent: Element, outerNames: string[] = []): Property[] {
  if (outerNames.length >= MAX_PROPERTY_DEPTH) return [];
  return parent.children.filter(isTag).flatMap((element) => {
    const statedNames =
      (element.attribs.itemprop ?? element.attribs.property)?.split(" ", MAX_PROPERTY_DEPTH) ?? [];
    // Inside another property, such as the author, a name belongs to that one, and its own name repeats it.
    const ownedNames = outerNames.length > 0 ? [...outerNames, "name"] : [];
    const names = statedNames.map(getPropertyName).filter((name) => !ownedNames.includes(name));
    const innerProperties = isItemScope(element) ? [] : listProperties(element, [...outerNames, ...names]);
    return [...names.map((name) => ({ name, element })), ...innerProperties];
  });
}

function readText({ name, element }: Property): string {
  const isList = findAll((child) => child.name === "li" || child.name === "br", element.children).length > 1;
  const texts = listHtmlLines(element).map(({ text }) => text);
  return texts.join(name === "instructions" || isList ? "\n" : " ");
}

function readPropertyValue(property: Property, depth: number): unknown {
  const { element } = property;
  const item = isItemScope(element) && depth < MAX_PROPERTY_DEPTH ? readItem(element, depth + 1) : {};
  const hasContent = ["text", "name", "itemlistelement"].some((name) => name in item);
  return hasContent ? item : (element.attribs.content ?? readText(property));
}

function readItem(scope: Element, depth = 0): SchemaItem {
  const propertiesByName = [...groupBy(listProperties(scope), ({ name }) => name)];
  return Object.fromEntries(
    propertiesByName.map(([name, properties]) => [
      name,
      properties.map((property) => readPropertyValue(property, depth)),
    ]),
  );
}

export function findMicrodataRecipes({ metadataElements }: HtmlPage): SchemaItem[] {
  return metadataElements
    .filter(({ attribs }) => isRecipeType(attribs.itemtype ?? attribs.typeof))
    .slice(0, MAX_RECIPE_COUNT)
    .map((scope) => readItem(scope));
}

import { groupBy } from "@wrenhouse/domain";
import { textContent } from "domutils";
import type { HtmlPage } from "./parseHtml";
import { parseJsonLd } from "./parseJsonLd";
import { getPropertyName, isRecipeType, isSchemaItem, type SchemaItem } from "./schemaRecipe";

const MAX_VALUE_DEPTH = 32;
/** A type's value, such as "Recipe" or "schema:Recipe". Its quotes are escaped inside another string. */
const RECIPE_TYPE_LITERAL = /["':/]recipe\\*["']/i;

const mayHoldRecipe = (text: string) => text.includes("@type") && RECIPE_TYPE_LITERAL.test(text);

/** Frameworks serialize metadata into a string of their own data, which can hold one value to a line. */
function parseEmbeddedValues(text: string): unknown {
  if (!mayHoldRecipe(text)) return undefined;
  return parseJsonLd(text) ?? text.split("\n").filter(mayHoldRecipe).map(parseJsonLd);
}

function listNestedItems(value: unknown, depth = 0): SchemaItem[] {
  const item = typeof value === "string" ? parseEmbeddedValues(value) : value;
  if (!isSchemaItem(item) || depth > MAX_VALUE_DEPTH) return [];
  return [item, ...Object.values(item).flatMap((child) => listNestedItems(child, depth + 1))];
}

/** Normalizes property names, and turns empty values into undefined. */
function normalizeValue(value: unknown, depth = 0): unknown {
  if (!isSchemaItem(value)) return value === "" ? undefined : value;
  const entries = depth > MAX_VALUE_DEPTH ? [] : Object.entries(value);
  if (entries.length === 0) return undefined;
  // PHP writes a list with gaps as an object with numeric keys.
  const isList = entries.every(([key]) => /^\d+$/.test(key));
  return isList
    ? entries.map(([, child]) => normalizeValue(child, depth + 1))
    : Object.fromEntries(
        entries.map(([key, child]) => [getPropertyName(key), normalizeValue(child, depth + 1)]),
      );
}

function findRecipes(scripts: string[]): SchemaItem[] {
  const items = scripts.flatMap((script) => listNestedItems(script));
  const stepsById = new Map(
    items.filter((item) => item["@id"] && item.text).map((item) => [item["@id"], normalizeValue(item)]),
  );
  const resolveStep = (step: unknown) =>
    (isSchemaItem(step) && !step.text && stepsById.get(step["@id"])) || step;

  // Items with one @id describe one recipe, as when a ratings plugin adds its own script.
  const descriptions = groupBy(
    items.filter((item) => [item["@type"]].flat().some(isRecipeType)),
    (item) => item["@id"] ?? item,
  );
  return [...descriptions.values()].map((parts) => {
    const recipe: SchemaItem = {};
    for (const [name, value] of parts.flatMap((part) => Object.entries(normalizeValue(part) as SchemaItem)))
      recipe[name] ??= value;
    if (recipe.instructions)
      recipe.instructions = [...new Set([recipe.instructions].flat().map(resolveStep))];
    return recipe;
  });
}

function listScripts({ metadataElements }: HtmlPage, isJsonLd: boolean): string[] {
  return metadataElements
    .filter(({ name, attribs }) => name === "script" && /ld\+json/i.test(attribs.type ?? "") === isJsonLd)
    .map(textContent);
}

/** Finds recipes at any depth: alone, in a list, in a @graph or as a page's main entity. */
export function findJsonLdRecipes(page: HtmlPage): SchemaItem[] {
  return findRecipes(listScripts(page, true));
}

/** A page that is rendered in the browser ships its metadata inside the framework's data. */
export function findFrameworkRecipes(page: HtmlPage): SchemaItem[] {
  return findRecipes(listScripts(page, false));
}

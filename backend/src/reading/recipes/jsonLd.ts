import { selectAll } from "css-select";
import type { Document } from "domhandler";
import { textContent } from "domutils";
import { parseJsonLd } from "./parseJsonLd";
import { isSchemaItem, type SchemaItem } from "./schemaRecipe";

function listNestedItems(value: unknown): SchemaItem[] {
  return isSchemaItem(value) ? [value, ...Object.values(value).flatMap(listNestedItems)] : [];
}

function isRecipe(item: SchemaItem): boolean {
  return [item["@type"]].flat().some((type) => typeof type === "string" && /\brecipe$/i.test(type));
}

/** Finds recipes at any depth: alone, in a list, in a @graph or as a page's main entity. */
export function findJsonLdRecipes(document: Document): SchemaItem[] {
  const scripts = selectAll('script[type*="ld+json" i]', document.children);
  const items = scripts.flatMap((script) => listNestedItems(parseJsonLd(textContent(script))));
  const stepsById = new Map(
    items.filter((item) => item["@id"] && item.text).map((item) => [item["@id"], item]),
  );
  const resolveStep = (step: unknown) =>
    (isSchemaItem(step) && !step.text && stepsById.get(step["@id"])) || step;

  return items.filter(isRecipe).map((recipe) => ({
    ...recipe,
    recipeInstructions: [recipe.recipeInstructions ?? recipe.step].flat().map(resolveStep),
  }));
}

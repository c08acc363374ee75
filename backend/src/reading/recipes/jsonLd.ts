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

/** Hand-written metadata often capitalizes its properties: "RecipeIngredient". */
function uncapitalizeKeys(item: SchemaItem): SchemaItem {
  return Object.fromEntries(
    Object.entries(item).map(([key, value]) => [key.charAt(0).toLowerCase() + key.slice(1), value]),
  );
}

/** Finds recipes at any depth: alone, in a list, in a @graph or as a page's main entity. */
export function findJsonLdRecipes(document: Document, scriptType: string): SchemaItem[] {
  const scripts = selectAll(`script[type*="${scriptType}" i]`, document.children);
  const items = scripts.flatMap((script) => listNestedItems(parseJsonLd(textContent(script))));
  const stepsById = new Map(
    items.filter((item) => item["@id"] && item.text).map((item) => [item["@id"], item]),
  );
  const resolveStep = (step: unknown) =>
    (isSchemaItem(step) && !step.text && stepsById.get(step["@id"])) || step;

  return items
    .filter(isRecipe)
    .map(uncapitalizeKeys)
    .map((recipe) => ({
      ...recipe,
      recipeInstructions: [recipe.recipeInstructions ?? recipe.step].flat().map(resolveStep),
    }));
}
